package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func TestUpdateAlertsTheLinkedParentOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	update := camp.PostUpdate("Swam today")

	alerts := camp.Parent.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, update.ID, alerts[0].TargetID)
	assert.Equal(t, "서연이의 새 생활 소식", alerts[0].Title)
	assert.Equal(t, 1, camp.CountRows("alerts"))
}

func TestAlertTitleFollowsTheUsersLanguage(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.PostUpdate("Swam today")

	camp.Parent.Patch("/me", JSON{"locale": "en"}).RequireSuccess()

	assert.Equal(t, "New life update for Seoyeon", camp.Parent.ListAlerts()[0].Title)
}

func TestSinceReturnsOnlyLaterAlerts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.PostUpdate("Earlier")
	camp.AdvanceClock(time.Minute)
	later := camp.PostUpdate("Later")

	alerts := DecodeItems[model.Alert](camp.Parent.Get("/alerts?since=" + later.CreatedAt.Time().Format(time.RFC3339Nano)))

	require.Len(t, alerts, 1)
	assert.Equal(t, later.ID, alerts[0].TargetID)
}

func TestMarkAllReadSparesAlertsAfterUntil(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	seen := camp.PostUpdate("Seen")
	camp.AdvanceClock(time.Minute)
	camp.PostUpdate("Unseen")

	camp.Parent.Post("/alerts/read", JSON{"until": seen.CreatedAt}).RequireSuccess()

	assert.Equal(t, 1, Decode[portal.UnreadSummary](camp.Parent.Get("/alerts/unread")).UnreadCount)
}

func TestOpeningARecordMarksItsAlertRead(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID)

	camp.Parent.Post("/openings", target).RequireSuccess()
	camp.Parent.Post("/openings", target).RequireSuccess()

	assert.True(t, camp.Parent.ListAlerts()[0].Read)
}

func TestOpeningRefusesARecordThatNoAlertOpens(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for _, target := range []model.Target{model.TargetUser.WithID(camp.Admin.ID), model.TargetSession.WithID(camp.Session.ID)} {
		camp.Parent.Post("/openings", target).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	}
}

func TestOpeningAHealthNoteMarksItsAlertReadWithoutAReceipt(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	putHealthNote(camp.Parent, camp.Student, "새우", 0).RequireSuccess()

	camp.KoreanTeacher.Post("/openings", model.TargetStudent.WithID(camp.Student.ID)).RequireSuccess()

	assert.True(t, camp.KoreanTeacher.ListAlerts()[0].Read)
	assert.Zero(t, camp.CountRows("receipts"))
}

func TestUnlinkedParentLosesTheChildsAlerts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.PostUpdate("Swam today")

	camp.RemoveLink(camp.Student, camp.Parent)

	assert.Empty(t, camp.Parent.ListAlerts())
}
