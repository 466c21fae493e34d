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

func (f homeSchoolFixture) getMissionPlan() portal.MissionPlan {
	return Decode[portal.MissionPlan](f.ForeignTeacher.Get("/sessions/" + f.Session.ID + "/missions"))
}

func TestMissionPlanPrefillsEachWeeksDates(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)

	weeks := f.getMissionPlan().Weeks

	require.Len(t, weeks, 17)
	assert.Equal(t, "2027-02-08T00:00:00Z", weeks[1].DefaultSchedule.OpensAt.Time().Format(time.RFC3339))
	assert.Equal(t, "2027-02-14T13:00:00Z", weeks[1].DefaultSchedule.DueAt.Time().Format(time.RFC3339))
}

func TestMissionCountsOnlyTheViewersStudents(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)

	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	assert.Equal(t, &portal.MissionSummary{
		MissionSchedule: mission.Schedule(), MissionTally: portal.MissionTally{StudentCount: 1, WaitingCount: 1},
		ID: mission.ID, WeekNo: 1, Title: "Back Home", IsOpen: true,
	}, f.getMissionPlan().Weeks[0].Mission)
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
