package alert

import (
	"bytes"
	"cmp"
	"context"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"anbu/server/internal/model"
)

const (
	defaultRelayTimeout   = 10 * time.Second
	maxRelayResponseBytes = 1 << 20

	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
)

// invalidTokenReasons are the parts, in lower case, of the APNs and FCM errors that mean a token
// will never work again. DeviceTokenNotForTopic is absent: a wrong Topic causes it for every token.
var invalidTokenReasons = []string{
	"unregistered", "baddevicetoken", "expiredtoken",
	"notregistered", "requested entity was not found", "not a valid fcm registration token",
}

var errTokenRejected = errors.New("the platform no longer accepts the device token")

// RelayGateway posts pushes to a relay that speaks the request format of appleboy/gorush. The relay
// reports failed deliveries only with core.sync set to true and queue.engine set to local.
type RelayGateway struct {
	// URL is the relay's base address. A password without a user name, as in
	// https://:secret@relay.example.com, is sent as a bearer token, one of the relay's api.auth.tokens.
	URL *url.URL
	// Topic is the iOS bundle identifier.
	Topic string
	// Timeout bounds one request. Zero means 10 seconds.
	Timeout time.Duration
}

type relayNotification struct {
	ID       string         `json:"notif_id"`
	Tokens   []string       `json:"tokens"`
	Platform int            `json:"platform"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Priority string         `json:"priority"`
	Sound    string         `json:"sound"`
	Data     map[string]any `json:"data"`

	// For iOS only. On Android, topic would broadcast to an FCM topic.
	Topic      string `json:"topic,omitempty"`
	CollapseID string `json:"collapse_id,omitempty"`
	Badge      *int   `json:"badge,omitempty"`

	Android relayAndroidConfig `json:"android,omitzero"`
}

type relayAndroidConfig struct {
	Notification struct {
		Tag string `json:"tag"`
	} `json:"notification"`
}

type relayResponse struct {
	// Counts is the number of tokens that the relay accepted.
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// Register refuses a token that the relay could not deliver to. The relay itself keeps no state.
func (RelayGateway) Register(_ context.Context, token model.DeviceToken) error {
	if _, err := hex.DecodeString(token.Token); err != nil && token.Platform == "ios" {
		return model.NewValidationError("token must be hexadecimal when platform is ios")
	}
	return nil
}

// Send posts one request for each device, because the relay may mask tokens in its response.
// A failure for one device does not keep the push from the others.
func (g RelayGateway) Send(ctx context.Context, push Push) ([]string, error) {
	var rejectedTokens, deliveredDeviceIDs []string
	var failures []error
	for _, device := range push.Devices {
		switch err := g.sendToDevice(ctx, push, device); {
		case err == nil:
			deliveredDeviceIDs = append(deliveredDeviceIDs, device.ID)
		case errors.Is(err, errTokenRejected):
			rejectedTokens = append(rejectedTokens, device.Token)
		default:
			failures = append(failures, err)
		}
	}
	if len(failures) > 0 {
		return rejectedTokens, &PartialDeliveryError{DeliveredDeviceIDs: deliveredDeviceIDs, Cause: errors.Join(failures...)}
	}
	return rejectedTokens, nil
}

func (g RelayGateway) sendToDevice(ctx context.Context, push Push, device model.DeviceToken) error {
	response, err := g.postNotification(ctx, g.buildNotification(push, device))
	if err != nil {
		return err
	}
	for _, entry := range response.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		if isInvalidTokenReason(entry.Error) {
			return errTokenRejected
		}
		// A transport error holds the APNs URL, whose path ends in the token.
		reason := strings.ReplaceAll(entry.Error, device.Token, "<token>")
		return fmt.Errorf("push relay failed for platform %s: %s", device.Platform, reason)
	}
	// The relay skips a notification for a disabled platform and still answers 200.
	if response.Counts == 0 {
		return fmt.Errorf("push relay has platform %s disabled", device.Platform)
	}
	return nil
}

func isInvalidTokenReason(message string) bool {
	message = strings.ToLower(message)
	return slices.ContainsFunc(invalidTokenReasons, func(reason string) bool { return strings.Contains(message, reason) })
}

// buildNotification lays out Data so that expo-notifications gives the app content.data.alertId on
// both platforms. The collapse id and the tags make a repeated push replace the first.
func (g RelayGateway) buildNotification(push Push, device model.DeviceToken) relayNotification {
	notification := relayNotification{
		ID:       push.AlertID,
		Tokens:   []string{device.Token},
		Title:    push.Title,
		Message:  push.Body,
		Priority: "high",
		Sound:    "default",
	}
	appData := map[string]any{"alertId": push.AlertID, "targetId": push.TargetID}
	if device.Platform == "ios" {
		notification.Platform = relayPlatformIOS
		notification.Topic, notification.CollapseID, notification.Badge = g.Topic, push.AlertID, &push.UnreadCount
		// expo-notifications exposes only the object under "body" of a remote payload.
		notification.Data = map[string]any{"body": appData}
		return notification
	}
	notification.Platform = relayPlatformAndroid
	// The system reads this tag for an app in the background, expo-notifications the one in Data.
	notification.Android.Notification.Tag = push.AlertID
	notification.Data = appData
	notification.Data["tag"] = push.AlertID
	return notification
}

func (g RelayGateway) postNotification(ctx context.Context, notification relayNotification) (relayResponse, error) {
	var result relayResponse
	body, err := json.Marshal(map[string]any{"notifications": []relayNotification{notification}})
	if err != nil {
		return result, err
	}
	ctx, cancel := context.WithTimeout(ctx, cmp.Or(g.Timeout, defaultRelayTimeout))
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.URL.JoinPath("api/push").String(), bytes.NewReader(body))
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", "application/json")
	if token, isSet := g.URL.User.Password(); isSet && g.URL.User.Username() == "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("push relay returned status %d", response.StatusCode)
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxRelayResponseBytes)).Decode(&result)
	return result, err
}
