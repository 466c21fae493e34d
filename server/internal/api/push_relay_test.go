package api_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/alert"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

const relayAcceptedResponse = `{"counts":1,"logs":[],"success":"ok"}`

// pushRelayStub records the notifications that it receives and answers through a replaceable function.
type pushRelayStub struct {
	*httptest.Server
	t             *testing.T
	mutex         sync.Mutex
	notifications []JSON
	respond       pushRelayResponder
}

type pushRelayResponder func(writer http.ResponseWriter, request *http.Request, notification JSON)

func newRelayResponder(response string) pushRelayResponder {
	return func(writer http.ResponseWriter, _ *http.Request, _ JSON) { _, _ = io.WriteString(writer, response) }
}

func formatRelayFailure(reason string) string {
	return fmt.Sprintf(`{"counts":1,"logs":[{"type":"failed-push","token":"****","error":%q}],"success":"ok"}`, reason)
}

func (r *pushRelayStub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	assert.Equal(r.t, "/api/push", request.URL.Path)
	assert.Equal(r.t, "Bearer relay-secret", request.Header.Get("Authorization"))
	var body struct{ Notifications []JSON }
	if !assert.NoError(r.t, json.NewDecoder(request.Body).Decode(&body)) {
		return
	}
	r.mutex.Lock()
	r.notifications = append(r.notifications, body.Notifications...)
	respond := r.respond
	r.mutex.Unlock()
	respond(writer, request, body.Notifications[0])
}

func (r *pushRelayStub) setResponder(respond pushRelayResponder) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.respond = respond
}

// takeNotifications returns the notifications received since the last call.
func (r *pushRelayStub) takeNotifications() []JSON {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	notifications := r.notifications
	r.notifications = nil
	return notifications
}

func (r *pushRelayStub) useAsGateway(timeout time.Duration) func(*server.Options) {
	address := &url.URL{Scheme: "http", User: url.UserPassword("", "relay-secret"), Host: r.Listener.Addr().String()}
	return func(options *server.Options) {
		options.PushGateway = alert.RelayGateway{URL: address, Topic: "app.anbu.mobile", Timeout: timeout}
	}
}

// startCampWithRelay gives Parent an iPhone, behind a relay that accepts every notification.
func startCampWithRelay(t *testing.T, timeout time.Duration) (Camp, *pushRelayStub) {
	t.Helper()
	relay := &pushRelayStub{t: t, respond: newRelayResponder(relayAcceptedResponse)}
	relay.Server = httptest.NewServer(relay)
	t.Cleanup(relay.Close)
	camp := StartCamp(t, relay.useAsGateway(timeout))
	camp.Parent.Put("/me/device-token", JSON{"token": "abcd", "platform": "ios"}).RequireSuccess()
	return camp, relay
}

func postUntilRelayFails(camp Camp) {
	camp.PostUpdate("Swam today")
	camp.WaitUntil("the retry is stored", func() bool { return camp.CountRows("queued_pushes WHERE attempt_count > 0") == 1 })
}

// retryWithWorkingRelay returns the notifications of the retry.
func retryWithWorkingRelay(camp Camp, relay *pushRelayStub) []JSON {
	relay.takeNotifications()
	relay.setResponder(newRelayResponder(relayAcceptedResponse))
	camp.AdvanceClock(time.Minute)
	camp.WaitForEmptyPushQueue()
	return relay.takeNotifications()
}

func holdRelayRequest(_ http.ResponseWriter, request *http.Request, _ JSON) {
	// The request's context reports a disconnect only once the body has been read to its end.
	_, _ = io.Copy(io.Discard, request.Body)
	<-request.Context().Done()
}

func TestRelayNotificationForIOSNestsTheAlertIDUnderBody(t *testing.T) {
	t.Parallel()
	camp, relay := startCampWithRelay(t, time.Minute)

	update := camp.PostUpdate("Swam today")
	camp.WaitForEmptyPushQueue()

	alertID := camp.Parent.ListAlerts()[0].ID
	assert.Equal(t, []JSON{{
		"notif_id": alertID, "tokens": []any{"abcd"}, "platform": 1.0, "priority": "high", "sound": "default",
		"title": "서연이의 새 생활 소식", "message": "눌러서 확인해 보세요",
		"topic": "app.anbu.mobile", "collapse_id": alertID, "badge": 1.0,
		"data": JSON{"body": JSON{"alertId": alertID, "targetId": update.ID}},
	}}, relay.takeNotifications())
}

func TestRelayNotificationForAndroidHasFlatDataAndNoTopic(t *testing.T) {
	t.Parallel()
	camp, relay := startCampWithRelay(t, time.Minute)
	camp.Parent.Put("/me/device-token", JSON{"token": "fcm:token", "platform": "android"}).RequireSuccess()

	update := camp.PostUpdate("Swam today")
	camp.WaitForEmptyPushQueue()

	alertID := camp.Parent.ListAlerts()[0].ID
	assert.Equal(t, []JSON{{
		"notif_id": alertID, "tokens": []any{"fcm:token"}, "platform": 2.0, "priority": "high", "sound": "default",
		"title": "서연이의 새 생활 소식", "message": "눌러서 확인해 보세요",
		"android": JSON{"notification": JSON{"tag": alertID}},
		"data":    JSON{"alertId": alertID, "targetId": update.ID, "tag": alertID},
	}}, relay.takeNotifications())
}

func TestTokenThatTheRelayRejectsIsRemoved(t *testing.T) {
	t.Parallel()
	for _, reason := range []string{"Unregistered", "Requested entity was not found."} {
		t.Run(reason, func(t *testing.T) {
			camp, relay := startCampWithRelay(t, time.Minute)
			relay.setResponder(newRelayResponder(formatRelayFailure(reason)))

			camp.PostUpdate("Swam today")
			camp.WaitForEmptyPushQueue()

			assert.Zero(t, camp.CountRows("device_tokens"))
		})
	}
}

func TestPushIsRetriedAfterARelayFailure(t *testing.T) {
	t.Parallel()
	for name, respond := range map[string]pushRelayResponder{
		"dropped connection": func(http.ResponseWriter, *http.Request, JSON) { panic(http.ErrAbortHandler) },
		"status 503": func(writer http.ResponseWriter, _ *http.Request, _ JSON) {
			writer.WriteHeader(http.StatusServiceUnavailable)
		},
		"disabled platform": newRelayResponder(`{"counts":0,"logs":[],"success":"ok"}`),
		"wrong topic":       newRelayResponder(formatRelayFailure("DeviceTokenNotForTopic")),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			camp, relay := startCampWithRelay(t, time.Minute)
			relay.setResponder(respond)

			postUntilRelayFails(camp)

			assert.Len(t, retryWithWorkingRelay(camp, relay), 1)
		})
	}
}

func TestRelayFailureIsLoggedWithoutSecrets(t *testing.T) {
	t.Parallel()
	camp, relay := startCampWithRelay(t, time.Minute)
	relay.setResponder(func(http.ResponseWriter, *http.Request, JSON) { panic(http.ErrAbortHandler) })

	postUntilRelayFails(camp)

	assert.Contains(t, camp.ReadLogs(), "push will be retried")
	assert.NotContains(t, camp.ReadLogs(), "relay-secret")
}

func TestPushIsRetriedAfterARelayTimeout(t *testing.T) {
	t.Parallel()
	camp, relay := startCampWithRelay(t, 500*time.Millisecond)
	relay.setResponder(holdRelayRequest)
	postUntilRelayFails(camp)

	camp.Restart(relay.useAsGateway(time.Minute))

	assert.Len(t, retryWithWorkingRelay(camp, relay), 1)
}

func TestWritesSucceedWhileTheRelayHoldsARequest(t *testing.T) {
	t.Parallel()
	camp, relay := startCampWithRelay(t, time.Hour)
	relay.setResponder(holdRelayRequest)
	camp.PostUpdate("First")
	camp.WaitUntil("the relay holds a request", func() bool { return len(relay.takeNotifications()) == 1 })

	camp.PostUpdate("Second")

	assert.Len(t, camp.Parent.ListAlerts(), 2)
	assert.Equal(t, 2, camp.CountRows("queued_pushes"))
}

func TestRetrySkipsTheDeviceThatReceivedThePush(t *testing.T) {
	t.Parallel()
	camp, relay := startCampWithRelay(t, time.Minute)
	secondLogin, err := camp.Auth.IssueToken(t.Context(), camp.Parent.User)
	require.NoError(t, err)
	camp.NewClient(secondLogin.Token).Put("/me/device-token", JSON{"token": "fcm:token", "platform": "android"}).RequireSuccess()
	relay.setResponder(func(writer http.ResponseWriter, _ *http.Request, notification JSON) {
		if notification["platform"] == 1.0 {
			writer.WriteHeader(http.StatusBadGateway)
		}
		_, _ = io.WriteString(writer, relayAcceptedResponse)
	})
	postUntilRelayFails(camp)

	retried := retryWithWorkingRelay(camp, relay)

	require.Len(t, retried, 1)
	assert.Equal(t, []any{"abcd"}, retried[0]["tokens"])
}

func TestPushIsDiscardedAfterTheLastAttempt(t *testing.T) {
	t.Parallel()
	camp, relay := startCampWithRelay(t, time.Minute)
	relay.setResponder(newRelayResponder(formatRelayFailure("InternalServerError")))
	postUntilRelayFails(camp)
	require.NoError(t, camp.Portal.Database.Writer.Exec("UPDATE queued_pushes SET attempt_count = 299").Error)

	camp.AdvanceClock(time.Minute)
	camp.WaitForEmptyPushQueue()

	assert.Contains(t, camp.ReadLogs(), "push was discarded")
	assert.Len(t, camp.Parent.ListAlerts(), 1)
}
