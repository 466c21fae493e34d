package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

// startNextSession returns the fixture of a later session, which has the same ForeignTeacher.
func (f homeSchoolFixture) startNextSession() homeSchoolFixture {
	f.Parent = f.CreateUser("next-parent@example.com", "유선영", model.RoleParent)
	f.Session = f.CreateSession("2027-02-01", "2027-02-26")
	f.Student = f.CreateStudent(f.Session, "유하린", "Harin", f.Parent, f.ForeignTeacher)
	return f
}

func (f homeSchoolFixture) copyMissionsFrom(source homeSchoolFixture) portal.MissionCopyResult {
	input := portal.MissionCopyInput{SourceSessionID: source.Session.ID, SessionID: f.Session.ID}
	return Decode[portal.MissionCopyResult](f.Admin.Post("/mission-copies", input))
}

func TestMissionPlanOffersEarlierSessionsToCopy(t *testing.T) {
	t.Parallel()
	source := startHomeSchool(t)
	source.createMission(1)

	plan := source.startNextSession().getMissionPlan()

	expected := portal.MissionSource{SessionID: source.Session.ID, Name: source.Session.Name, CampStart: "2027-01-04", MissionCount: 1}
	assert.Equal(t, []portal.MissionSource{expected}, plan.CopySources)
}

func TestCopiedMissionGetsTheDestinationsDates(t *testing.T) {
	t.Parallel()
	source := startHomeSchool(t)
	source.createMission(1)
	next := source.startNextSession()

	next.copyMissionsFrom(source)

	assert.Equal(t, next.Session.DefaultMissionSchedule(1), next.getMissionPlan().Weeks[0].Mission.MissionSchedule)
}

func TestMissionCopyKeepsExistingWeeks(t *testing.T) {
	t.Parallel()
	source := startHomeSchool(t)
	source.createMission(1)
	source.createMission(2)
	next := source.startNextSession()
	next.createMission(2)

	assert.Equal(t, portal.MissionCopyResult{CopiedWeekNos: []int{1}, SkippedWeekNos: []int{2}}, next.copyMissionsFrom(source))
}

func TestFileOfACopiedMissionFollowsTheCopy(t *testing.T) {
	t.Parallel()
	source := startHomeSchool(t)
	key := uploadMissionPDF(source.ForeignTeacher, "worksheet.pdf")
	original, _ := source.createMission(1, key)
	next := source.startNextSession()
	next.copyMissionsFrom(source)

	source.Admin.Delete("/missions/" + original.ID).RequireSuccess()

	next.Parent.Get("/media/" + key).RequireNotFound()
	next.setClock(next.Session.DefaultMissionSchedule(1).OpensAt)
	next.Parent.Get("/media/" + key).RequireSuccess()
}

func TestMissionsOfAHiddenSessionCannotBeCopied(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	hidden := f.CreateSession("2026-07-20", "2026-08-16")

	f.ForeignTeacher.Post("/mission-copies", JSON{"sourceSessionId": hidden.ID, "sessionId": f.Session.ID}).RequireNotFound()
}
