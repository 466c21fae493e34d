package alert

import (
	"context"

	"anbu/server/internal/model"
)

// Push is one notification for all of a user's devices.
type Push struct {
	UserID   string `json:"userId"`
	Title    string `json:"title"`
	Body     string `json:"body"`
	TargetID string `json:"targetId"`
	// AlertID lets the app load the alert, and so its target, when the notification is tapped.
	AlertID     string              `json:"alertId"`
	UnreadCount int                 `json:"unreadCount"`
	Devices     []model.DeviceToken `json:"devices"`
}

// PushGateway delivers notifications to phones.
type PushGateway interface {
	// Register is called before a device token is stored. An error refuses the token.
	Register(ctx context.Context, token model.DeviceToken) error
	// Send returns the device tokens that the platform no longer accepts. After an error, the
	// queue calls it again with the same push, less the devices that a PartialDeliveryError names.
	Send(ctx context.Context, push Push) (rejectedTokens []string, err error)
}

// PartialDeliveryError is a failure of Send that spared some of the user's devices.
type PartialDeliveryError struct {
	DeliveredDeviceIDs []string
	Cause              error
}

func (e *PartialDeliveryError) Error() string { return e.Cause.Error() }

func (e *PartialDeliveryError) Unwrap() error { return e.Cause }

// DisabledGateway discards pushes. It serves a deployment that has no relay.
type DisabledGateway struct{}

// Register implements PushGateway.
func (DisabledGateway) Register(context.Context, model.DeviceToken) error { return nil }

// Send implements PushGateway.
func (DisabledGateway) Send(context.Context, Push) ([]string, error) { return nil, nil }
