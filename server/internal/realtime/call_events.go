package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"anbu/server/internal/model"
)

// addListeners subscribes to the call events of an authenticated socket.
func (c *callRegistry) addListeners(client *socket.Socket) {
	addCallListener(c, client, model.EventCallJoin, c.join)
	addCallListener(c, client, model.EventCallLeave, c.leave)
	addCallListener(c, client, model.EventCallSignal, c.forwardSignal)
	addCallListener(c, client, model.EventCallMedia, c.setMediaState)
	// Listeners run in order, so this one follows the acknowledgement. It writes to the database,
	// which must not happen under the registry's mutex.
	_ = client.On(model.EventCallJoin, func(...any) { c.markLessonLive(client) })
	_ = client.On("disconnect", func(...any) {
		// An emit under the mutex can be what closes the socket, so this must not block.
		go c.removeDisconnected(client)
	})
}

// addCallListener runs handle and acknowledges under the registry's mutex, so that a client
// receives acknowledgements and events in the order of the state changes.
func addCallListener[Input any](
	c *callRegistry, client *socket.Socket, event string, handle func(*socket.Socket, Input) (*model.CallDetails, error),
) {
	// On fails only for a nil listener.
	_ = client.On(event, func(arguments ...any) {
		if len(arguments) == 0 {
			return
		}
		input, err := decodePayload[Input](arguments[0])
		c.mutex.Lock()
		defer c.mutex.Unlock()
		var details *model.CallDetails
		if err == nil {
			details, err = handle(client, input)
		}
		result := model.CallAck{Call: details, Error: c.convertError(err)}
		if acknowledge, isRequested := arguments[len(arguments)-1].(socket.Ack); isRequested {
			acknowledge([]any{result}, nil)
		}
	})
}

// decodePayload checks payload against the schema that the OpenAPI document gives for Input.
func decodePayload[Input any](payload any) (Input, error) {
	var input Input
	encoded, err := json.Marshal(payload)
	if err != nil || json.Unmarshal(encoded, &input) != nil {
		return input, model.NewValidationError("the payload is not a %s", reflect.TypeFor[Input]().Name())
	}
	for _, violation := range huma.NewModelValidator().Validate(reflect.TypeFor[Input](), payload) {
		// The text of a violation repeats the rejected value.
		if detail, ok := errors.AsType[*huma.ErrorDetail](violation); ok {
			return input, model.NewValidationError("payload %s: %s", detail.Location, detail.Message)
		}
	}
	return input, nil
}

// convertError logs an unexpected error and hides its text from the client.
func (c *callRegistry) convertError(err error) *model.CallError {
	if err == nil {
		return nil
	}
	if coded, ok := errors.AsType[*model.Error](err); ok {
		return &model.CallError{Code: coded.Code, Detail: coded.Message}
	}
	c.logger.Error("call event failed", "error", err)
	return &model.CallError{Code: "internal_error", Detail: "the server could not complete the request"}
}

// markLessonLive changes the status of a lesson whose teacher has joined through client.
func (c *callRegistry) markLessonLive(client *socket.Socket) {
	c.mutex.Lock()
	member := c.participants[client.Id()]
	c.mutex.Unlock()
	if member == nil || !member.isTeacher() {
		return
	}
	if err := c.portal.MarkLessonLive(context.Background(), member.user, member.lesson.ID); err != nil {
		c.logger.Warn("lesson was not marked live", "lesson_id", member.lesson.ID, "error", err)
	}
}

func (c *callRegistry) emit(recipient *participant, event string, payload any) {
	if err := recipient.socket.Emit(event, payload); err != nil {
		c.logger.Error("socket emit failed", "event", event, "error", err)
	}
}
