package api

import (
	"github.com/danielgtaylor/huma/v2"

	"anbu/server/internal/model"
)

// describeSocketEvents adds the socket payloads that no route returns to the OpenAPI document, so
// that the app's types are generated for them. huma omits a schema to which nothing refers.
func (r *router) describeSocketEvents() {
	r.huma.OpenAPI().Extensions = map[string]any{"x-socket-events": map[string]any{
		"acknowledgement": getSchema[model.CallAck](r),
		"client": map[string]*huma.Schema{
			model.EventCallJoin:   getSchema[model.CallJoinInput](r),
			model.EventCallLeave:  getSchema[model.CallLeaveInput](r),
			model.EventCallSignal: getSchema[model.CallSignal](r),
			model.EventCallMedia:  getSchema[model.CallMediaState](r),
		},
		"server": map[string]*huma.Schema{
			"record:changed":          getSchema[model.Target](r),
			model.EventLessonStatus:   getSchema[model.LessonStatusEvent](r),
			model.EventCallSignal:     getSchema[model.CallSignal](r),
			model.EventCallMedia:      getSchema[model.CallMediaState](r),
			model.EventCallPeerJoined: getSchema[model.CallPeer](r),
			model.EventCallPeerLeft:   getSchema[model.CallPeerLeftEvent](r),
			model.EventCallEnded:      getSchema[model.CallEndedEvent](r),
		},
	}}
}
