package fake

import (
	"context"
	"sync"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// PushGateway logs pushes to memory.
type PushGateway struct {
	mutex   sync.Mutex
	pushes  []alert.Push
	failure error
}

// Register implements alert.PushGateway.
func (g *PushGateway) Register(context.Context, model.DeviceToken) error { return nil }

// Send implements alert.PushGateway.
func (g *PushGateway) Send(_ context.Context, push alert.Push) ([]string, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.failure == nil {
		g.pushes = append(g.pushes, push)
	}
	return nil, g.failure
}

// SetFailure makes Send return failure until it is set to nil.
func (g *PushGateway) SetFailure(failure error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.failure = failure
}

// ListPushes returns the pushes sent to userID, oldest first.
func (g *PushGateway) ListPushes(userID string) []alert.Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	pushes := []alert.Push{}
	for _, push := range g.pushes {
		if push.UserID == userID {
			pushes = append(pushes, push)
		}
	}
	return pushes
}
