package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
)

const (
	expectedMissionOpenedTitle   = "서연이의 새 홈스쿨 미션"
	expectedMissionReminderTitle = "서연이의 미션 마감이 다가와요"
)

// runJobsAt runs the scheduled jobs at now and returns the titles of Parent's alerts, newest first.
func (f homeSchoolFixture) runJobsAt(now model.Instant) []string {
	f.setClock(now)
	f.Scheduler.RunAllNow()
	var titles []string
	for _, received := range f.Parent.ListAlerts() {
		titles = append(titles, received.Title)
	}
	return titles
}

func TestMissionCreatedOpenAlertsParentsAtOnce(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)

	alerts := f.Parent.ListAlerts()

	require.Len(t, alerts, 1)
	assert.Equal(t, []string{expectedMissionOpenedTitle, "1주차 · Back Home", id}, []string{alerts[0].Title, alerts[0].Detail, alerts[0].TargetID})
	assert.Len(t, f.OtherParent.ListAlerts(), 1)
	assert.Empty(t, f.KoreanTeacher.ListAlerts())
}

func TestMissionAlertAndReminderFireOnceAcrossRestarts(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(2)
	remindsAt := mission.DueAt.Add(-24 * time.Hour)

	assert.Empty(t, f.runJobsAt(mission.OpensAt-1))
	assert.Equal(t, []string{expectedMissionOpenedTitle}, f.runJobsAt(mission.OpensAt))
	f.Restart()
	assert.Len(t, f.runJobsAt(remindsAt-1), 1)
	assert.Equal(t, []string{expectedMissionReminderTitle, expectedMissionOpenedTitle}, f.runJobsAt(remindsAt))
	f.Restart()
	assert.Len(t, f.runJobsAt(remindsAt+1), 2)
}

func TestMissionReminderSkipsAnAnsweredStudent(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	assert.Equal(t, []string{expectedMissionOpenedTitle}, f.runJobsAt(mission.DueAt-1))
	assert.Len(t, f.OtherParent.ListAlerts(), 2)
}

func TestMissionReminderIsDroppedAfterDueAt(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(1)

	assert.Equal(t, []string{expectedMissionOpenedTitle}, f.runJobsAt(mission.DueAt))
}

func TestDowntimeUntilTheLastDaySendsOneMissionAlert(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(2)

	f.runJobsAt(mission.DueAt.Add(-2 * time.Hour))

	assert.Equal(t, []string{expectedMissionOpenedTitle}, f.runJobsAt(mission.DueAt.Add(-time.Hour)))
}

func TestDowntimeBeyondTheClosingSendsNoMissionAlert(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(2)

	assert.Empty(t, f.runJobsAt(mission.ClosesAt+1))
}

func TestEditedMissionDoesNotAlertAgain(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	content := f.buildMission(1).MissionContent
	content.Title = "My Weekend"

	f.ForeignTeacher.Put("/missions/"+mission.ID, content).RequireSuccess()

	assert.Equal(t, "My Weekend", f.getSubmission(id).Mission.Title)
	assert.Len(t, f.runJobsAt(mission.OpensAt+1), 1)
}

func TestPostponedMissionWithdrawsItsAlertsUntilItOpens(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	f.ForeignTeacher.PostComment(model.TargetSubmission.WithID(id), "Good luck").RequireSuccess()
	content := f.buildMission(1).MissionContent
	content.OpensAt = content.OpensAt.Add(time.Hour)

	f.ForeignTeacher.Put("/missions/"+mission.ID, content).RequireSuccess()

	assert.Empty(t, f.runJobsAt(content.OpensAt-1))
	assert.Equal(t, []string{expectedMissionOpenedTitle}, f.runJobsAt(content.OpensAt))
}

func TestEditedMissionTitleReplacesTheAlertDetail(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(1)
	content := f.buildMission(1).MissionContent
	content.Title = "My Weekend"

	f.ForeignTeacher.Put("/missions/"+mission.ID, content).RequireSuccess()

	assert.Equal(t, "1주차 · My Weekend", f.Parent.ListAlerts()[0].Detail)
}

func TestExtendedMissionGetsAnotherReminder(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(1)
	require.Len(t, f.runJobsAt(mission.DueAt-1), 2)
	content := f.buildMission(1).MissionContent
	content.DueAt = content.DueAt.Add(72 * time.Hour)

	f.ForeignTeacher.Put("/missions/"+mission.ID, content).RequireSuccess()

	assert.Len(t, f.runJobsAt(content.GetReminderAt()-1), 2)
	assert.Len(t, f.runJobsAt(content.GetReminderAt()), 3)
}
