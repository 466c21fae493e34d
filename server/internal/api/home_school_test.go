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

// homeSchoolFixture is a Camp with helpers for missions.
type homeSchoolFixture struct {
	Camp
}

// startHomeSchool starts a camp whose clock is at the default opensAt of week 1.
func startHomeSchool(t *testing.T) homeSchoolFixture {
	t.Helper()
	f := homeSchoolFixture{StartCamp(t)}
	f.setClock(f.Session.DefaultMissionSchedule(1).OpensAt)
	return f
}

func (f homeSchoolFixture) setClock(now model.Instant) { f.Clock.Set(now.Time()) }

func (f homeSchoolFixture) buildMission(weekNo int, attachmentKeys ...string) portal.MissionInput {
	return portal.MissionInput{SessionID: f.Session.ID, MissionContent: portal.MissionContent{
		MissionSchedule: f.Session.DefaultMissionSchedule(weekNo),
		WeekNo:          weekNo, Title: "Back Home", Body: "Write five sentences.", AttachmentKeys: attachmentKeys,
	}}
}

// createMission returns a mission with default dates and the id of Student's submission for it.
func (f homeSchoolFixture) createMission(weekNo int, attachmentKeys ...string) (portal.MissionDetail, string) {
	mission := Decode[portal.MissionDetail](f.ForeignTeacher.Post("/missions", f.buildMission(weekNo, attachmentKeys...)))
	return mission, f.getOverview(f.ForeignTeacher).Weeks[weekNo-1].Submission.ID
}

func (f homeSchoolFixture) getOverview(client Client) portal.HomeSchoolOverview {
	return Decode[portal.HomeSchoolOverview](client.Get("/students/" + f.Student.ID + "/home-school"))
}

func (f homeSchoolFixture) getSubmission(id string) portal.SubmissionDetail {
	return Decode[portal.SubmissionDetail](f.Parent.Get("/submissions/" + id))
}

func postMissionAnswer(client Client, submissionID, answer string, imageKeys ...string) Response {
	return client.Post("/answers", portal.AnswerInput{SubmissionID: submissionID, Answer: answer, ImageKeys: imageKeys})
}

func postMissionReview(client Client, submissionID string, revision, score int) Response {
	return client.Post("/reviews", portal.ReviewInput{SubmissionID: submissionID, Revision: revision, Score: score, Feedback: "Well done"})
}

func uploadMissionPDF(client Client, fileName string) string {
	return Decode[model.Media](client.Upload("/media", fileName, []byte("%PDF-1.4\n"+fileName))).Key
}

func TestAnswerMovesFromNotStartedToReviewed(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	assert.EqualValues(t, model.SubmissionNotStarted, f.getOverview(f.Parent).Weeks[0].Status)

	submitted := Decode[portal.SubmissionDetail](postMissionAnswer(f.Parent, id, "I am home."))
	assert.Equal(t, model.SubmissionSubmitted, submitted.Status)
	postMissionReview(f.ForeignTeacher, id, submitted.Revision, 85).RequireSuccess()

	reviewed := f.getSubmission(id)
	assert.Equal(t, model.SubmissionReviewed, reviewed.Status)
	assert.Equal(t, new(85), reviewed.Score)
	assert.Equal(t, new("Well done"), reviewed.Feedback)
	assert.Equal(t, "Maria", reviewed.Reviewer.DisplayName)
	assert.Equal(t, "서연이의 미션 피드백이 도착했어요", f.Parent.ListAlerts()[0].Title)
}

func TestEndedHomeSchoolIsReadOnly(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(17)
	f.setClock(mission.DueAt)
	postMissionAnswer(f.Parent, id, "Goodbye").RequireSuccess()
	f.EndSession()

	assert.False(t, f.getSubmission(id).CanSubmit)
	assert.Empty(t, Decode[portal.ReviewQueue](f.ForeignTeacher.Get("/review-queue")).Items)
	for _, response := range []Response{
		postMissionAnswer(f.Parent, id, "Edited"),
		postMissionReview(f.ForeignTeacher, id, 1, 85),
		f.Parent.PostComment(model.TargetSubmission.WithID(id), "Hello"),
		f.ForeignTeacher.Post("/missions", f.buildMission(1)),
		f.ForeignTeacher.Put("/missions/"+mission.ID, f.buildMission(17).MissionContent),
		f.ForeignTeacher.Delete("/missions/" + mission.ID),
		f.ForeignTeacher.Post("/mission-copies", portal.MissionCopyInput{SourceSessionID: f.Session.ID, SessionID: f.Session.ID}),
	} {
		response.RequireProblem(http.StatusConflict, "session_ended")
	}
}

func TestUnopenedWeekGivesAParentOnlyItsDate(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	key := uploadMissionPDF(f.ForeignTeacher, "worksheet.pdf")
	mission, id := f.createMission(2, key)
	paths := []string{
		"/missions/" + mission.ID, "/missions/" + mission.ID + "/submissions", "/submissions/" + id, "/media/" + key,
		"/comments?targetType=submission&targetId=" + id,
	}

	f.setClock(mission.OpensAt - 1)
	assert.Equal(t, portal.HomeSchoolWeek{WeekNo: 2, Status: "upcoming", OpensAt: mission.OpensAt}, f.getOverview(f.Parent).Weeks[1])
	assert.Nil(t, Decode[portal.MissionPlan](f.Parent.Get("/sessions/" + f.Session.ID + "/missions")).Weeks[1].Mission)
	postMissionAnswer(f.Parent, id, "Early").RequireNotFound()
	for _, path := range paths {
		f.Parent.Get(path).RequireNotFound()
	}

	f.setClock(mission.OpensAt)
	for _, path := range paths {
		f.Parent.Get(path).RequireSuccess()
	}
}

func TestHomeSchoolOverviewShowsEachWeekAndTheProgress(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.createMission(1)
	for index, score := range []*int{new(0), new(85), nil} {
		mission, id := f.createMission(2 + index)
		f.setClock(mission.OpensAt)
		postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()
		if score != nil {
			postMissionReview(f.ForeignTeacher, id, 1, *score).RequireSuccess()
		}
	}
	f.AdvanceClock(7 * 24 * time.Hour)

	overview := f.getOverview(f.Parent)

	require.Len(t, overview.Weeks, 17)
	for index, expected := range []string{"missed", "reviewed", "reviewed", "submitted", "no_mission", "upcoming"} {
		assert.EqualValues(t, expected, overview.Weeks[index].Status)
	}
	assert.Equal(t, []int{5, 3, 2, 43}, []int{overview.CurrentWeekNo, overview.SubmittedCount, overview.ReviewedCount, *overview.AverageScore})
}

func TestAnswerIsLateOnlyAfterDueAt(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	for index, isLate := range []bool{false, true} {
		mission, id := f.createMission(1 + index)
		f.setClock(mission.DueAt + model.Instant(index))

		assert.Equal(t, isLate, Decode[portal.SubmissionDetail](postMissionAnswer(f.Parent, id, "Answer")).IsLate)
		assert.Equal(t, isLate, f.getOverview(f.Parent).Weeks[index].Submission.IsLate)
	}
}

func TestAnswerEditedAfterDueAtIsNotLate(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "First").RequireSuccess()
	f.setClock(mission.DueAt + 1)

	edited := Decode[portal.SubmissionDetail](postMissionAnswer(f.Parent, id, "Second"))

	assert.Equal(t, "Second", edited.Answer)
	assert.False(t, edited.IsLate)
	assert.Len(t, f.ForeignTeacher.ListAlerts(), 1)
}

func TestAnswersCloseAfterTheGracePeriod(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(1)

	f.setClock(mission.DueAt.Add(7*24*time.Hour) + 1)
	postMissionAnswer(f.Parent, id, "Answer").RequireProblem(http.StatusConflict, "mission_closed")
	f.setClock(mission.DueAt.Add(7 * 24 * time.Hour))
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()
}

func TestLastAnswerClosesAtMidnightInManilaNotSeoul(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	mission, id := f.createMission(17)
	lastInstant := time.Date(2027, time.June, 1, 0, 59, 59, 999e6, time.FixedZone("Seoul", 9*60*60))
	assert.Equal(t, model.NewInstant(lastInstant), mission.ClosesAt)

	f.Clock.Set(lastInstant)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()
	f.AdvanceClock(time.Millisecond)
	postMissionAnswer(f.Parent, id, "Edited").RequireProblem(http.StatusConflict, "session_ended")
}

func TestReplayedAnswerKeepsALaterEdit(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	keyed := f.Parent.WithHeader("Idempotency-Key", "first-answer")
	postMissionAnswer(keyed, id, "First").RequireSuccess()
	postMissionAnswer(f.Parent, id, "Second").RequireSuccess()

	assert.Equal(t, "Second", Decode[portal.SubmissionDetail](postMissionAnswer(keyed, id, "First")).Answer)
	assert.Len(t, f.ForeignTeacher.ListAlerts(), 1)
	assert.Empty(t, f.KoreanTeacher.ListAlerts())
}

func TestReviewedAnswerCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "First").RequireSuccess()
	postMissionReview(f.ForeignTeacher, id, 1, 85).RequireSuccess()

	postMissionAnswer(f.Parent, id, "Second").RequireProblem(http.StatusConflict, "answer_already_reviewed")
}

func TestReviewNeedsAnAnswer(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)

	postMissionReview(f.ForeignTeacher, id, 0, 85).RequireProblem(http.StatusConflict, "answer_not_submitted")
}

func TestReviewOfAChangedAnswerIsRefused(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	loaded := Decode[portal.SubmissionDetail](postMissionAnswer(f.Parent, id, "First"))
	postMissionAnswer(f.Parent, id, "First", f.Parent.UploadImage()).RequireSuccess()

	postMissionReview(f.ForeignTeacher, id, loaded.Revision, 85).RequireProblem(http.StatusConflict, "answer_changed")
}

func TestCorrectedReviewAlertsOnlyWhenItDiffers(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()
	alertCount := len(f.Parent.ListAlerts())

	for _, score := range []int{58, 58, 85} {
		postMissionReview(f.ForeignTeacher, id, 1, score).RequireSuccess()
	}

	assert.Equal(t, new(85), f.getSubmission(id).Score)
	assert.Len(t, f.Parent.ListAlerts(), alertCount+2)
}

func TestReviewQueueRunsOldestFirstOverOwnStudents(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, firstWeekID := f.createMission(1)
	mission, secondWeekID := f.createMission(2)
	f.setClock(mission.OpensAt)
	otherID := DecodeItems[portal.SubmissionSummary](f.OtherParent.Get("/missions/" + mission.ID + "/submissions"))[0].ID
	postMissionAnswer(f.OtherParent, otherID, "Unassigned").RequireSuccess()
	postMissionAnswer(f.Parent, secondWeekID, "Older").RequireSuccess()
	f.AdvanceClock(time.Minute)
	postMissionAnswer(f.Parent, firstWeekID, "Newer").RequireSuccess()

	firstPage := Decode[portal.ReviewQueue](f.ForeignTeacher.Get("/review-queue?limit=1"))
	secondPage := Decode[portal.ReviewQueue](f.ForeignTeacher.Get("/review-queue?limit=1&cursor=" + firstPage.NextCursor))
	result := Decode[portal.ReviewResult](postMissionReview(f.ForeignTeacher, secondWeekID, 1, 90))

	assert.Equal(t, []string{"Older", "Newer"}, []string{firstPage.Items[0].AnswerPreview, secondPage.Items[0].AnswerPreview})
	assert.Equal(t, []int{2, 2, 1}, []int{firstPage.WaitingCount, secondPage.WaitingCount, result.WaitingCount})
	assert.Equal(t, firstWeekID, result.NextSubmissionID)
}

func TestSubmissionIsHiddenFromOtherFamiliesAndTeachers(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	key := f.Parent.UploadImage()
	postMissionAnswer(f.Parent, id, "", key).RequireSuccess()

	f.KoreanTeacher.Get("/media/" + key).RequireSuccess()
	for _, outsider := range []Client{f.OtherParent, f.OtherTeacher} {
		outsider.Get("/students/" + f.Student.ID + "/home-school").RequireNotFound()
		outsider.Get("/submissions/" + id).RequireNotFound()
		outsider.Get("/media/" + key).RequireNotFound()
		postMissionAnswer(outsider, id, "Answer").RequireNotFound()
		postMissionReview(outsider, id, 1, 85).RequireNotFound()
	}
}

func TestOnlyPermittedRolesAnswerAndReview(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)

	postMissionAnswer(f.KoreanTeacher, id, "Answer").RequireForbidden()
	postMissionAnswer(f.ForeignTeacher, id, "Answer").RequireForbidden()
	postMissionAnswer(f.Admin, id, "Answer").RequireSuccess()
	for _, client := range []Client{f.Parent, f.KoreanTeacher} {
		postMissionReview(client, id, 1, 85).RequireForbidden()
		client.Get("/review-queue").RequireForbidden()
	}
	postMissionReview(f.Admin, id, 1, 85).RequireSuccess()
}

func TestAnswerOutsideItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	const status = http.StatusUnprocessableEntity

	postMissionAnswer(f.Parent, id, " ").RequireProblem(status, "answer_empty")
	postMissionAnswer(f.Parent, id, strings.Repeat("가", 3001)).RequireProblem(status, "invalid_input")
	postMissionAnswer(f.Parent, id, strings.Repeat("가", 3000)).RequireSuccess()
}

func TestAnswerTakesOnlyTheParentsOwnImages(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)

	for _, key := range []string{uploadMissionPDF(f.Parent, "answer.pdf"), f.OtherParent.UploadImage()} {
		postMissionAnswer(f.Parent, id, "Answer", key).RequireProblem(http.StatusUnprocessableEntity, "invalid_media_key")
	}
}

func TestScoreOutsideItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, "Answer").RequireSuccess()

	for _, score := range []int{-1, 101} {
		postMissionReview(f.ForeignTeacher, id, 1, score).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	}
	postMissionReview(f.ForeignTeacher, id, 1, 100).RequireSuccess()
}

func TestParentCommentsOnAMissionBeforeAnswering(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	_, id := f.createMission(1)

	f.Parent.PostComment(model.TargetSubmission.WithID(id), "How long should it be?").RequireSuccess()

	assert.Equal(t, 1, f.getSubmission(id).CommentCount)
	assert.Equal(t, id, f.ForeignTeacher.ListAlerts()[0].TargetID)
	assert.Empty(t, f.KoreanTeacher.ListAlerts())
}

func TestStudentEnrolledLaterHasTheExistingMissions(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.createMission(1)
	f.Student = f.CreateStudent(f.Session, "김민준", "Minjun", f.Parent)

	postMissionAnswer(f.Parent, f.getOverview(f.Parent).Weeks[0].Submission.ID, "Answer").RequireSuccess()
}
