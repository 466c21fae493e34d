package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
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

const (
	expectedMissionOpenedTitle   = "서연이의 새 홈스쿨 미션"
	expectedMissionReminderTitle = "서연이의 미션 마감이 다가와요"
)

func TestMissionPlanPrefillsDatesAndCountsOwnStudents(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	plan := Decode[portal.MissionPlan](f.ForeignTeacher.Get("/sessions/" + f.Session.ID + "/missions"))

	require.Len(t, plan.Weeks, 17)
	assert.Equal(t, &portal.MissionSummary{
		MissionSchedule: mission.Schedule(), MissionTally: portal.MissionTally{StudentCount: 1, WaitingCount: 1},
		ID: mission.ID, WeekNo: 1, Title: "Back Home", IsOpen: true,
	}, plan.Weeks[0].Mission)
	assert.Equal(t, "2027-02-08T00:00:00Z", plan.Weeks[1].DefaultSchedule.OpensAt.Time().Format(time.RFC3339))
	assert.Equal(t, "2027-02-14T13:00:00Z", plan.Weeks[1].DefaultSchedule.DueAt.Time().Format(time.RFC3339))
	assert.Equal(t, portal.MissionTally{StudentCount: 2, WaitingCount: 1}, Decode[portal.MissionDetail](f.Admin.Get("/missions/"+mission.ID)).MissionTally)
}

func TestMissionAttachmentsKeepTheirOrderAndNames(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1, uploadMissionPDF(f.ForeignTeacher, "학습지.pdf"), f.ForeignTeacher.UploadImage())

	attachments := f.getSubmission(id).Mission.Attachments

	require.Len(t, attachments, 2)
	assert.Equal(t, []string{"학습지.pdf", "photo.jpg"}, []string{attachments[0].FileName, attachments[1].FileName})
}

func TestOnlyPermittedRolesManageMissions(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(1)
	outsider := f.CreateUser("outsider@example.com", "Joy", model.RoleForeignTeacher)

	for _, client := range []Client{f.Parent, f.KoreanTeacher} {
		client.Post("/missions", f.buildMission(2)).RequireForbidden()
		client.Put("/missions/"+mission.ID, f.buildMission(1).MissionContent).RequireForbidden()
		client.Delete("/missions/" + mission.ID).RequireForbidden()
	}
	outsider.Post("/missions", f.buildMission(2)).RequireNotFound()
	outsider.Get("/sessions/" + f.Session.ID + "/missions").RequireNotFound()
	outsider.Delete("/missions/" + mission.ID).RequireNotFound()
	f.Admin.Post("/missions", f.buildMission(2)).RequireSuccess()
}

func TestInvalidMissionIsRefused(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	for _, testCase := range []struct {
		code   string
		change func(*portal.MissionInput)
	}{
		{"invalid_input", func(input *portal.MissionInput) { input.WeekNo = 0 }},
		{"invalid_input", func(input *portal.MissionInput) { input.WeekNo = 18 }},
		{"invalid_input", func(input *portal.MissionInput) { input.Title = strings.Repeat("가", 101) }},
		{"invalid_input", func(input *portal.MissionInput) { input.OpensAt = 0 }},
		{"mission_due_before_opening", func(input *portal.MissionInput) { input.DueAt = input.OpensAt }},
		{"mission_due_after_session", func(input *portal.MissionInput) { input.DueAt = f.Session.LastHomeSchoolInstant() + 1 }},
		{"invalid_media_key", func(input *portal.MissionInput) { input.AttachmentKeys = []string{f.Parent.UploadImage()} }},
	} {
		input := f.buildMission(1)
		testCase.change(&input)
		f.ForeignTeacher.Post("/missions", input).RequireProblem(http.StatusUnprocessableEntity, testCase.code)
	}
	assert.Zero(t, f.CountRows("missions"))
}

func TestWeekHoldsOneMission(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.createMission(1)
	second, _ := f.createMission(2)

	f.ForeignTeacher.Post("/missions", f.buildMission(1)).RequireProblem(http.StatusConflict, "mission_week_taken")
	f.ForeignTeacher.Put("/missions/"+second.ID, f.buildMission(1).MissionContent).RequireProblem(http.StatusConflict, "mission_week_taken")
}

func TestRemovedMissionTakesItsAlertsAndFiles(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(1, f.ForeignTeacher.UploadImage())

	f.ForeignTeacher.Delete("/missions/" + mission.ID).RequireSuccess()

	for _, table := range []string{"submissions", "alerts", "media"} {
		assert.Zero(t, f.CountRows(table), table)
	}
}

func TestAnsweredMissionIsRemovedOnlyByAnAdmin(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	f.ForeignTeacher.Delete("/missions/"+mission.ID).RequireProblem(http.StatusConflict, "mission_has_answers")
	f.Admin.Delete("/missions/" + mission.ID).RequireSuccess()
}

func TestAnsweredMissionCannotBePostponed(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	f.ForeignTeacher.Put("/missions/"+mission.ID, f.buildMission(2).MissionContent).RequireProblem(http.StatusConflict, "mission_has_answers")
}

func TestCopiedMissionsShiftDatesShareFilesAndKeepExistingWeeks(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	key := uploadMissionPDF(f.ForeignTeacher, "worksheet.pdf")
	original, _ := f.createMission(1, key)
	f.createMission(2)
	sourceID := f.Session.ID
	nextParent := f.CreateUser("next-parent@example.com", "유선영", model.RoleParent)
	f.Session = f.CreateSession("2027-02-01", "2027-02-26")
	f.Student = f.CreateStudent(f.Session, "유하린", "Harin", nextParent, f.ForeignTeacher)
	f.createMission(2)

	result := Decode[portal.MissionCopyResult](f.Admin.Post("/mission-copies", JSON{"sourceSessionId": sourceID, "sessionId": f.Session.ID}))
	f.Admin.Delete("/missions/" + original.ID).RequireSuccess()

	assert.Equal(t, portal.MissionCopyResult{CopiedWeekNos: []int{1}, SkippedWeekNos: []int{2}}, result)
	plan := Decode[portal.MissionPlan](f.ForeignTeacher.Get("/sessions/" + f.Session.ID + "/missions"))
	assert.Equal(t, f.Session.DefaultMissionSchedule(1), plan.Weeks[0].Mission.MissionSchedule)
	assert.Equal(t, []portal.MissionSource{{SessionID: sourceID, Name: "Camp 2027-01-04", CampStart: "2027-01-04", MissionCount: 1}}, plan.CopySources)
	nextParent.Get("/media/" + key).RequireNotFound()
	f.setClock(plan.Weeks[0].Mission.OpensAt)
	nextParent.Get("/media/" + key).RequireSuccess()
}

func TestMissionsOfAHiddenSessionCannotBeCopied(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	hidden := f.CreateSession("2026-07-20", "2026-08-16")

	f.ForeignTeacher.Post("/mission-copies", JSON{"sourceSessionId": hidden.ID, "sessionId": f.Session.ID}).RequireNotFound()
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
