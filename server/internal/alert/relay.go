package alert

import (
	"bytes"
	"context"
	"encoding/hex"
	"encoding/json"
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
	relayTimeout          = 10 * time.Second
	maxRelayResponseBytes = 1 << 20
)

// relayPlatforms maps DeviceToken.Platform to gorush's platform number.
var relayPlatforms = map[string]int{"ios": 1, "android": 2}

// invalidTokenReasons are the APNs and FCM errors that mean a token will never work again.
var invalidTokenReasons = []string{
	"Unregistered", "BadDeviceToken", "DeviceTokenNotForTopic",
	"Requested entity was not found", "not a valid FCM registration token",
}

// RelayGateway posts pushes to a relay that speaks the request format of appleboy/gorush.
type RelayGateway struct {
	// URL is the relay's base address.
	URL *url.URL
	// Topic is the iOS bundle identifier.
	Topic string
}

type relayNotification struct {
	ID         string            `json:"notif_id"`
	Tokens     []string          `json:"tokens"`
	Platform   int               `json:"platform"`
	Title      string            `json:"title"`
	Message    string            `json:"message"`
	Topic      string            `json:"topic,omitempty"`
	CollapseID string            `json:"collapse_id"`
	Priority   string            `json:"priority"`
	Sound      string            `json:"sound"`
	Badge      int               `json:"badge"`
	Data       map[string]string `json:"data"`
}

type relayResponse struct {
	Logs []struct {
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
func (g RelayGateway) Send(ctx context.Context, push Push) ([]string, error) {
	var rejectedTokens []string
	for _, device := range push.Devices {
		response, err := g.postNotification(ctx, g.buildNotification(push, device))
		if err != nil {
			return rejectedTokens, err
		}
		for _, entry := range response.Logs {
			isInvalidToken := slices.ContainsFunc(invalidTokenReasons, func(reason string) bool {
				return strings.Contains(entry.Error, reason)
			})
			if isInvalidToken {
				rejectedTokens = append(rejectedTokens, device.Token)
			} else if entry.Error != "" {
				reason := strings.ReplaceAll(entry.Error, device.Token, "<token>")
				return rejectedTokens, fmt.Errorf("push relay failed for platform %s: %s", device.Platform, reason)
			}
		}
	}
	return rejectedTokens, nil
}

func (g RelayGateway) buildNotification(push Push, device model.DeviceToken) relayNotification {
	notification := relayNotification{
		ID:         push.AlertID,
		Tokens:     []string{device.Token},
		Platform:   relayPlatforms[device.Platform],
		Title:      push.Title,
		Message:    push.Body,
		CollapseID: push.AlertID,
		Priority:   "high",
		Sound:      "default",
		Badge:      push.UnreadCount,
		// expo-notifications reads "tag" as the Android notification id, so a retry replaces the first.
		Data: map[string]string{"alertId": push.AlertID, "targetId": push.TargetID, "tag": push.AlertID},
	}
	// On Android, topic would broadcast to an FCM topic.
	if device.Platform == "ios" {
		notification.Topic = g.Topic
	}
	return notification
}

func (g RelayGateway) postNotification(ctx context.Context, notification relayNotification) (relayResponse, error) {
	var result relayResponse
	body, err := json.Marshal(map[string]any{"notifications": []relayNotification{notification}})
	if err != nil {
		return result, err
	}
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.URL.JoinPath("api/push").String(), bytes.NewReader(body))
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", "application/json")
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
