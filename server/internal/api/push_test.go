package api_test

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/alert"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

// postWhileGatewayIsDown leaves one push for Parent waiting in the queue.
func postWhileGatewayIsDown(camp Camp) {
	camp.Pushes.SetFailure(errors.New("gateway is down"))
	camp.PostUpdate("Swam today")
	camp.WaitUntil("the retry is stored", func() bool { return camp.CountRows("queued_pushes WHERE attempt_count > 0") == 1 })
	camp.Pushes.SetFailure(nil)
}

func TestPushNamesTheChildAndOmitsTheBody(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	update := camp.PostUpdate("Had a fever")
	camp.WaitForEmptyPushQueue()

	pushes := camp.Pushes.ListPushes(camp.Parent.ID)
	require.Len(t, pushes, 1)
	assert.Equal(t, "서연이의 새 생활 소식", pushes[0].Title)
	assert.Equal(t, update.ID, pushes[0].TargetID)
	assert.NotContains(t, pushes[0].Body, "fever")
}

func TestDisabledSectionAlertsWithoutAPush(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Patch("/me", JSON{"pushEnabled": JSON{"life": false}}).RequireSuccess()

	camp.PostUpdate("Swam today")
	camp.WaitForEmptyPushQueue()

	assert.Len(t, camp.Parent.ListAlerts(), 1)
	assert.Empty(t, camp.Pushes.ListPushes(camp.Parent.ID))
}

func TestQueuedPushSurvivesARestart(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postWhileGatewayIsDown(camp)

	camp.Restart()
	camp.AdvanceClock(time.Minute)
	camp.WaitForEmptyPushQueue()

	assert.Len(t, camp.Pushes.ListPushes(camp.Parent.ID), 1)
}

func TestQueuedPushIsDiscardedOnceTheParentIsUnlinked(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postWhileGatewayIsDown(camp)

	camp.RemoveLink(camp.Student, camp.Parent)
	camp.AdvanceClock(time.Minute)
	camp.WaitForEmptyPushQueue()

	assert.Empty(t, camp.Pushes.ListPushes(camp.Parent.ID))
}

func TestDeviceTokenMovesToTheNewUser(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	device := JSON{"token": "abcd", "platform": "ios"}
	camp.Parent.Put("/me/device-token", device).RequireSuccess()

	camp.OtherParent.Put("/me/device-token", device).RequireSuccess()
	camp.PostUpdate("Swam today")
	camp.WaitForEmptyPushQueue()

	assert.Empty(t, camp.Pushes.ListPushes(camp.Parent.ID)[0].Devices)
}

func TestSignOutRemovesTheDeviceToken(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Put("/me/device-token", JSON{"token": "abcd", "platform": "ios"}).RequireSuccess()

	camp.Parent.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Zero(t, camp.CountRows("device_tokens"))
}

// startCampWithRelay answers every relay request with response, and passes on the request bodies.
func startCampWithRelay(t *testing.T, response string) (Camp, <-chan []byte) {
	t.Helper()
	bodies := make(chan []byte, 16)
	relay := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "/api/push", request.URL.Path)
		body, _ := io.ReadAll(request.Body)
		bodies <- body
		_, _ = io.WriteString(writer, response)
	}))
	t.Cleanup(relay.Close)
	relayURL, err := url.Parse(relay.URL)
	require.NoError(t, err)
	camp := StartCamp(t, func(options *server.Options) {
		options.PushGateway = alert.RelayGateway{URL: relayURL, Topic: "app.anbu.mobile"}
	})
	camp.Parent.Put("/me/device-token", JSON{"token": "abcd", "platform": "ios"}).RequireSuccess()
	return camp, bodies
}

func TestRelayReceivesAGorushNotification(t *testing.T) {
	t.Parallel()
	camp, bodies := startCampWithRelay(t, `{"counts":1,"logs":[],"success":"ok"}`)

	camp.PostUpdate("Swam today")

	var request struct{ Notifications []JSON }
	require.NoError(t, json.Unmarshal(<-bodies, &request))
	assert.Subset(t, request.Notifications[0], JSON{
		"tokens": []any{"abcd"}, "platform": 1.0, "title": "서연이의 새 생활 소식", "topic": "app.anbu.mobile", "badge": 1.0,
	})
}

func TestTokenThatTheRelayRejectsIsRemoved(t *testing.T) {
	t.Parallel()
	camp, _ := startCampWithRelay(t, `{"logs":[{"type":"failed-push","token":"**cd","error":"Unregistered"}]}`)

	camp.PostUpdate("Swam today")
	camp.WaitForEmptyPushQueue()

	assert.Zero(t, camp.CountRows("device_tokens"))
}
