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

func buildThreadContent(title string) JSON {
	return JSON{"category": "request", "title": title, "body": "식후에 부탁드려요"}
}

func buildThreadInput(student model.Student, title string) JSON {
	input := buildThreadContent(title)
	input["studentId"] = student.ID
	return input
}

func createThreadAs(author Client, student model.Student, title string) portal.ThreadView {
	return Decode[portal.ThreadView](author.Post("/threads", buildThreadInput(student, title)))
}

// startCampWithThread returns a camp with one open thread by Parent about Student.
func startCampWithThread(t *testing.T) (Camp, model.Target) {
	camp := StartCamp(t)
	return camp, model.TargetThread.WithID(createThreadAs(camp.Parent, camp.Student, "감기약").ID)
}

func getThreadAs(reader Client, thread model.Target) portal.ThreadView {
	return Decode[portal.ThreadView](reader.Get("/threads/" + thread.ID))
}

func putThreadStatus(user Client, thread model.Target, status model.ThreadStatus) Response {
	return user.Put("/threads/"+thread.ID+"/status", JSON{"status": status})
}

func TestThreadIsCreatedOpenWithWhatItsRowShows(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	thread := createThreadAs(camp.Parent, camp.Student, "감기약")

	assert.Equal(t, model.ThreadOpen, thread.Status)
	assert.Equal(t, model.Author{DisplayName: "이수진", Role: model.RoleParent}, thread.Author)
	assert.Equal(t, model.StudentName{Name: "김서연", EnglishName: "Seoyeon"}, thread.Student)
	assert.True(t, thread.NeedsAnswer)
	assert.Equal(t, []portal.ThreadView{thread}, DecodeItems[portal.ThreadView](camp.Parent.Get("/threads")))
}

func TestThreadIsHiddenFromOtherFamiliesAndTeachers(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	camp.RemoveLink(camp.Student, camp.ForeignTeacher)

	for _, outsider := range []Client{camp.OtherParent, camp.OtherTeacher, camp.ForeignTeacher} {
		assert.Empty(t, DecodeItems[portal.ThreadView](outsider.Get("/threads")))
		outsider.Get("/threads?studentId=" + camp.Student.ID).RequireNotFound()
		outsider.Get("/threads/" + thread.ID).RequireNotFound()
		outsider.Post("/threads", buildThreadInput(camp.Student, "Hello")).RequireNotFound()
		outsider.Put("/threads/"+thread.ID, buildThreadContent("Hello")).RequireNotFound()
		outsider.Delete("/threads/" + thread.ID).RequireNotFound()
		outsider.PostComment(thread, "Hello").RequireNotFound()
		putThreadStatus(outsider, thread, model.ThreadClosed).RequireNotFound()
	}
}

func TestThreadAlertsTheAssignedTeachers(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	alerts := camp.KoreanTeacher.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, "서연이에 대한 새 요청", alerts[0].Title)
	assert.Equal(t, "감기약", alerts[0].Detail)
	assert.Equal(t, thread, alerts[0].TargetType.WithID(alerts[0].TargetID))
	assert.Equal(t, "New request about Seoyeon", camp.ForeignTeacher.ListAlerts()[0].Title)
	assert.Equal(t, 2, camp.CountRows("alerts"))
}

func TestThreadAlertsTheAdminsIfTheChildHasNoTeacher(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.RemoveLink(camp.OtherStudent, camp.OtherTeacher)

	createThreadAs(camp.OtherParent, camp.OtherStudent, "감기약")

	assert.Len(t, camp.Admin.ListAlerts(), 1)
	assert.Equal(t, 1, camp.CountRows("alerts"))
}

func TestThreadByStaffAlertsTheParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for _, author := range []Client{camp.KoreanTeacher, camp.ForeignTeacher, camp.Admin} {
		createThreadAs(author, camp.Student, "여권 사본")
	}

	assert.Len(t, camp.Parent.ListAlerts(), 3)
}

func TestThreadCreationIsPublishedToItsReadersOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacherSocket, outsiderSocket := camp.KoreanTeacher.ConnectSocket(), camp.OtherTeacher.ConnectSocket()

	createThreadAs(camp.Parent, camp.Student, "감기약")

	assert.Equal(t, []string{"record:changed", "alert:new"}, camp.KoreanTeacher.DrainEvents(teacherSocket))
	assert.Empty(t, camp.OtherTeacher.DrainEvents(outsiderSocket))
}

func TestThreadReplayCreatesNothing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	parent := camp.Parent.WithHeader("Idempotency-Key", "outbox-1")

	assert.Equal(t, createThreadAs(parent, camp.Student, "감기약"), createThreadAs(parent, camp.Student, "감기약"))
	assert.Equal(t, 1, camp.CountRows("threads"))
	assert.Len(t, camp.KoreanTeacher.ListAlerts(), 1)
}

func TestThreadInputLimits(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postWith := func(field, value string) Response {
		input := buildThreadInput(camp.Student, "감기약")
		input[field] = value
		return camp.Parent.Post("/threads", input)
	}

	for field, maxLength := range map[string]int{"title": 100, "body": 2000} {
		postWith(field, strings.Repeat("가", maxLength)).RequireSuccess()
		postWith(field, strings.Repeat("가", maxLength+1)).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
		postWith(field, " \n").RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	}
	postWith("category", "complaint").RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
}

func TestThreadImageIsReadableByTheThreadsReadersOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := buildThreadInput(camp.Student, "감기약")
	input["imageKey"] = camp.Parent.UploadImage()

	thread := Decode[portal.ThreadView](camp.Parent.Post("/threads", input))

	camp.KoreanTeacher.Get("/media/" + *thread.ImageKey).RequireSuccess()
	camp.OtherParent.Get("/media/" + *thread.ImageKey).RequireNotFound()
}

func TestThreadRefusesAnotherUsersImage(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := buildThreadInput(camp.Student, "감기약")
	input["imageKey"] = camp.OtherParent.UploadImage()

	camp.Parent.Post("/threads", input).RequireProblem(http.StatusUnprocessableEntity, "invalid_media_key")

	assert.Zero(t, camp.CountRows("threads"))
}

func TestThreadStatusIsSetByAnyStaff(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	for _, staff := range []Client{camp.KoreanTeacher, camp.ForeignTeacher, camp.Admin} {
		for _, status := range []model.ThreadStatus{model.ThreadAnswered, model.ThreadClosed, model.ThreadOpen} {
			assert.Equal(t, status, Decode[portal.ThreadView](putThreadStatus(staff, thread, status)).Status)
		}
	}
}

func TestThreadStatusLetsAParentOnlyCloseTheirOwn(t *testing.T) {
	t.Parallel()
	camp, ownThread := startCampWithThread(t)
	teachersThread := model.TargetThread.WithID(createThreadAs(camp.KoreanTeacher, camp.Student, "여권 사본").ID)

	putThreadStatus(camp.Parent, teachersThread, model.ThreadClosed).RequireForbidden()
	putThreadStatus(camp.Parent, ownThread, model.ThreadAnswered).RequireForbidden()
	assert.Equal(t, model.ThreadClosed, Decode[portal.ThreadView](putThreadStatus(camp.Parent, ownThread, model.ThreadClosed)).Status)
	putThreadStatus(camp.Parent, ownThread, model.ThreadOpen).RequireForbidden()
}

func TestThreadStatusChangeIsPublished(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	socket := camp.Parent.ConnectSocket()

	putThreadStatus(camp.KoreanTeacher, thread, model.ThreadClosed).RequireSuccess()

	assert.Equal(t, thread, WaitForEvent[model.Target](socket, "record:changed"))
}

func TestThreadEditReplacesTheTitleInItsAlerts(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	edited := Decode[portal.ThreadView](camp.Parent.Put("/threads/"+thread.ID, buildThreadContent("해열제")))

	assert.Equal(t, "해열제", edited.Title)
	assert.NotNil(t, edited.EditedAt)
	alerts := camp.KoreanTeacher.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, "해열제", alerts[0].Detail)
}

func TestThreadEditWithoutTheImageDeletesIt(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := buildThreadInput(camp.Student, "감기약")
	input["imageKey"] = camp.Parent.UploadImage()
	thread := Decode[portal.ThreadView](camp.Parent.Post("/threads", input))

	edited := Decode[portal.ThreadView](camp.Parent.Put("/threads/"+thread.ID, buildThreadContent("감기약")))

	assert.Nil(t, edited.ImageKey)
	assert.Zero(t, camp.CountRows("media"))
}

func TestThreadIsEditedAndDeletedByItsCreatorOnly(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	camp.KoreanTeacher.Put("/threads/"+thread.ID, buildThreadContent("해열제")).RequireForbidden()
	camp.Admin.Put("/threads/"+thread.ID, buildThreadContent("해열제")).RequireForbidden()
	camp.KoreanTeacher.Delete("/threads/" + thread.ID).RequireForbidden()
	camp.Parent.Delete("/threads/" + thread.ID).RequireSuccess()
	camp.Parent.Get("/threads/" + thread.ID).RequireNotFound()
}

func TestThreadEditWindowCloses(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	camp.AdvanceClock(model.EditWindow + time.Millisecond)

	camp.Parent.Put("/threads/"+thread.ID, buildThreadContent("해열제")).RequireProblem(http.StatusConflict, "edit_window_closed")
	camp.Parent.Delete("/threads/"+thread.ID).RequireProblem(http.StatusConflict, "edit_window_closed")
}

func TestThreadRemovalByAnAdminIsCompleteAndLogged(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	camp.KoreanTeacher.PostComment(thread, "네").RequireSuccess()
	camp.AdvanceClock(2 * model.EditWindow)

	camp.Admin.Delete("/threads/" + thread.ID).RequireSuccess()

	for _, table := range []string{"threads", "comments", "alerts"} {
		assert.Zero(t, camp.CountRows(table), table)
	}
	assert.Equal(t, 1, camp.CountRows("audit_entries WHERE action = 'remove' AND target_type = 'thread'"))
}

func TestThreadOfAnEndedSessionIsReadOnly(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	camp.EndSession()

	assert.True(t, getThreadAs(camp.Parent, thread).SessionEnded)
	for _, response := range []Response{
		camp.Parent.Post("/threads", buildThreadInput(camp.Student, "감기약")),
		camp.Parent.Put("/threads/"+thread.ID, buildThreadContent("해열제")),
		camp.Parent.Delete("/threads/" + thread.ID),
		camp.Parent.PostComment(thread, "Hello"),
		putThreadStatus(camp.KoreanTeacher, thread, model.ThreadClosed),
	} {
		response.RequireProblem(http.StatusConflict, "session_ended")
	}
	putThreadStatus(camp.Admin, thread, model.ThreadClosed).RequireSuccess()
}
