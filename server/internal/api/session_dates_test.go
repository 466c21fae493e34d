package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func putCampDates(camp Camp, campStart, campEnd model.Date) Response {
	return camp.Admin.Put("/sessions/"+camp.Session.ID, portal.SessionInput{Name: camp.Session.Name, CampStart: campStart, CampEnd: campEnd})
}

func (f homeSchoolFixture) getMissionSchedule(id string) model.MissionSchedule {
	return Decode[portal.MissionDetail](f.Admin.Get("/missions/" + id)).Schedule()
}

func TestUnansweredMissionMovesWithCampEnd(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(2)

	putCampDates(f.Camp, "2027-01-04", "2027-02-03").RequireSuccess()

	const delay = 3 * 24 * time.Hour
	assert.Equal(t, model.MissionSchedule{OpensAt: mission.OpensAt.Add(delay), DueAt: mission.DueAt.Add(delay)}, f.getMissionSchedule(mission.ID))
}

func TestCorrectingAMistypedCampEndRestoresAMissionAndItsAlert(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, _ := f.createMission(2)
	putCampDates(f.Camp, "2026-01-04", "2026-01-31").RequireSuccess()

	putCampDates(f.Camp, "2027-01-04", "2027-01-31").RequireSuccess()

	assert.Equal(t, mission.Schedule(), f.getMissionSchedule(mission.ID))
	assert.Equal(t, []string{expectedMissionOpenedTitle}, f.runJobsAt(mission.OpensAt))
}

func TestAnsweredMissionKeepsItsDatesWhenCampEndChanges(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	putCampDates(f.Camp, "2027-01-04", "2027-02-03").RequireSuccess()

	assert.Equal(t, mission.Schedule(), f.getMissionSchedule(mission.ID))
}

func TestMissionThatAnEarlierCampEndOpensAlertsTheParents(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.createMission(2)

	putCampDates(f.Camp, "2027-01-04", "2027-01-24").RequireSuccess()

	assert.Len(t, f.Parent.ListAlerts(), 1)
}

func TestCampEndThatExcludesAnAnsweredMissionIsRefused(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(17)
	f.setClock(mission.OpensAt)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	problem := putCampDates(f.Camp, "2027-01-04", "2027-01-24").RequireProblem(http.StatusConflict, "camp_dates_exclude_mission")

	assert.Equal(t, map[string]string{"weekNo": "17", "homeSchoolEnd": "2027-05-24"}, problem.Params)
}

func TestCampEndThatExcludesALessonIsRefusedUntilItIsCancelled(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, 19*lessonInterval)

	putCampDates(camp, "2027-01-04", "2027-01-24").RequireProblem(http.StatusConflict, "camp_dates_exclude_lesson")
	camp.Admin.Post("/lessons/"+lesson.ID+"/cancel", nil).RequireSuccess()
	putCampDates(camp, "2027-01-04", "2027-01-24").RequireSuccess()
}

func TestCampStartThatExcludesAnAllowanceWeekIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	addAllowanceWeek(camp, 1, 1000, 900)

	problem := putCampDates(camp, "2027-01-11", "2027-01-31").RequireProblem(http.StatusConflict, "camp_dates_exclude_allowance")

	assert.Equal(t, "2027-01-04", problem.Params["weekStart"])
	assert.Equal(t, model.Date("2027-01-04"), getAllowanceLedger(camp).Student.Session.CampStart)
}
