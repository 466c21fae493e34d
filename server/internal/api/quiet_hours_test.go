package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/api"
	"anbu/server/internal/model"
	. "anbu/server/internal/servertest"
)

// setQuietHoursUntil starts Parent's quiet hours before StartTime, which is 13:00 in Seoul.
func setQuietHoursUntil(camp Camp, end string) model.User {
	return Decode[model.User](camp.Parent.Put("/me/quiet-hours", JSON{"start": "12:00", "end": end, "timeZone": "Asia/Seoul"}))
}

func waitForPushDelay(camp Camp, delay time.Duration) {
	delayed := fmt.Sprintf("queued_pushes WHERE due_at = %d", model.NewInstant(StartTime.Add(delay)))
	camp.WaitUntil("the push is delayed", func() bool { return camp.CountRows(delayed) == 1 })
}

// postDuringQuietHours leaves one push for Parent waiting until 07:00 the next day, 18 hours later.
func postDuringQuietHours(camp Camp) {
	setQuietHoursUntil(camp, "07:00")
	camp.PostUpdate("Swam today")
	waitForPushDelay(camp, 18*time.Hour)
}

func countPushesOnceSent(camp Camp) int {
	camp.WaitForEmptyPushQueue()
	return len(camp.Pushes.ListPushes(camp.Parent.ID))
}

func TestQuietHoursAreOffUntilSetAndAfterClearing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	getQuietHours := func() *model.QuietHours { return Decode[api.Account](camp.Parent.Get("/me")).User.QuietHours }
	expected := &model.QuietHours{Start: "12:00", End: "07:00", TimeZone: "Asia/Seoul"}

	assert.Nil(t, getQuietHours())
	assert.Equal(t, expected, setQuietHoursUntil(camp, "07:00").QuietHours)
	assert.Equal(t, expected, getQuietHours())
	assert.Equal(t, 1, camp.CountRows("users WHERE quiet_hours IS NOT NULL"))
	assert.Nil(t, Decode[model.User](camp.Parent.Delete("/me/quiet-hours")).QuietHours)
	assert.Nil(t, getQuietHours())
}

func TestInvalidQuietHoursAreRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	for code, hours := range map[string]model.QuietHours{
		"invalid_input":     {Start: "24:00", End: "07:00", TimeZone: "Asia/Seoul"},
		"empty_quiet_hours": {Start: "07:00", End: "07:00", TimeZone: "Asia/Seoul"},
		"invalid_time_zone": {Start: "22:00", End: "07:00", TimeZone: "Asia/Busan"},
	} {
		camp.Parent.Put("/me/quiet-hours", hours).RequireProblem(http.StatusUnprocessableEntity, code)
	}
}

func TestQuietHoursDelayThePushAndNotTheAlert(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.Parent.ConnectSocket()

	postDuringQuietHours(camp)

	assert.Contains(t, camp.Parent.DrainEvents(socket), "alert:new")
	assert.Len(t, camp.Parent.ListAlerts(), 1)
	assert.Empty(t, camp.Pushes.ListPushes(camp.Parent.ID))
}

func TestDelayedPushIsSentAtTheEndAfterARestart(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postDuringQuietHours(camp)

	camp.Restart()
	camp.AdvanceClock(18 * time.Hour)

	assert.Equal(t, 1, countPushesOnceSent(camp))
}

func TestClearingQuietHoursReleasesTheDelayedPush(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postDuringQuietHours(camp)

	camp.Parent.Delete("/me/quiet-hours").RequireSuccess()

	assert.Equal(t, 1, countPushesOnceSent(camp))
}

func TestDelayedPushFollowsChangedQuietHours(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postDuringQuietHours(camp)

	setQuietHoursUntil(camp, "14:00")
	waitForPushDelay(camp, time.Hour)
	setQuietHoursUntil(camp, "09:00")
	waitForPushDelay(camp, 20*time.Hour)

	assert.Empty(t, camp.Pushes.ListPushes(camp.Parent.ID))
}

func TestDelayedPushIsDiscardedOnceItsAlertIsRead(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postDuringQuietHours(camp)

	camp.Parent.Post("/alerts/read", JSON{}).RequireSuccess()
	camp.AdvanceClock(18 * time.Hour)

	assert.Zero(t, countPushesOnceSent(camp))
}

func TestUrgentPushesSkipQuietHours(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	setQuietHoursUntil(camp, "07:00")

	postUrgentUpdateTarget(camp)
	postCampNotice(camp, JSON{"urgent": true})

	assert.Equal(t, 2, countPushesOnceSent(camp))
}

func TestUrgentPushObeysTheSectionToggle(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Patch("/me", JSON{"pushEnabled": JSON{"notices": false}}).RequireSuccess()

	postCampNotice(camp, JSON{"urgent": true})

	assert.Zero(t, countPushesOnceSent(camp))
}

func TestPushThatExpiresDuringQuietHoursIsDiscarded(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	setQuietHoursUntil(camp, "07:00")
	now := model.NewInstant(StartTime)
	require.NoError(t, camp.Portal.Database.Writer.Transaction(func(tx *gorm.DB) error {
		_, err := alert.FanOut(tx, access.Viewer{Now: now}, alert.Event{
			Type: model.AlertHealth, Section: model.SectionHealth, Target: model.TargetStudent.WithID(camp.Student.ID),
			PushExpiresAt: new(now.Add(time.Hour)), SelectRecipients: alert.ToRoles(model.RoleParent),
		})
		return err
	}))
	waitForPushDelay(camp, 18*time.Hour)

	camp.AdvanceClock(18 * time.Hour)

	assert.Zero(t, countPushesOnceSent(camp))
	assert.Len(t, camp.Parent.ListAlerts(), 1)
}
