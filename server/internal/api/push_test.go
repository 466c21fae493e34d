package api_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
