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

const (
	lessonDuration = 30 * time.Minute
	lessonInterval = 7 * 24 * time.Hour
)

// buildLessonTime returns a lesson time that starts delay after StartTime.
func buildLessonTime(delay time.Duration) portal.LessonTime {
	return portal.LessonTime{StartAt: model.NewInstant(StartTime.Add(delay)), DurationMin: int(lessonDuration.Minutes())}
}

func buildLessonInput(student model.Student, delay time.Duration) portal.LessonInput {
	return portal.LessonInput{LessonTime: buildLessonTime(delay), StudentID: student.ID}
}

func scheduleLesson(camp Camp, delay time.Duration) portal.LessonView {
	return Decode[portal.ScheduledLessons](camp.ForeignTeacher.Post("/lessons", buildLessonInput(camp.Student, delay))).Lessons[0]
}

func listLessonIDs(client Client, query string) []string {
	ids := []string{}
	for _, lesson := range DecodeItems[portal.LessonView](client.Get("/lessons?" + query)) {
		ids = append(ids, lesson.ID)
	}
	return ids
}

// assignSecondLessonTeacher assigns another foreign teacher to camp.Student.
func assignSecondLessonTeacher(camp Camp) Client {
	teacher := camp.CreateUser("second-foreign-teacher@example.com", "Paolo", model.RoleForeignTeacher)
	camp.InsertRecord(&model.StudentLink{ID: model.NewID(), StudentID: camp.Student.ID, UserID: teacher.ID})
	return teacher
}

func TestLessonRowHoldsWhatItsCardShows(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	scheduleLesson(camp, time.Hour)

	lesson := DecodeItems[portal.LessonView](camp.Parent.Get("/lessons?period=upcoming&studentId=" + camp.Student.ID))[0]

	assert.Equal(t, "Maria", lesson.Teacher.DisplayName)
	assert.Equal(t, "김서연", lesson.Student.Name)
	assert.Equal(t, "Asia/Manila", lesson.TimeZone)
	assert.Equal(t, StartTime.Add(50*time.Minute), lesson.JoinOpensAt.Time())
	assert.Equal(t, StartTime.Add(90*time.Minute), lesson.EndAt.Time())
}

func TestLessonPermissionFlagsFollowTheRole(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)

	for _, expected := range []struct {
		client             Client
		canJoin, canChange bool
	}{
		{camp.Parent, true, false}, {camp.ForeignTeacher, true, true}, {camp.Admin, false, true},
		{camp.KoreanTeacher, false, false}, {assignSecondLessonTeacher(camp), false, false},
	} {
		view := Decode[portal.LessonView](expected.client.Get("/lessons/" + lesson.ID))
		assert.Equal(t, expected.canJoin, view.CanJoin, expected.client.Email)
		assert.Equal(t, expected.canChange, view.CanChange, expected.client.Email)
	}
}

func TestLessonIsUpcomingUntilItsEnd(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	second, first := scheduleLesson(camp, 2*time.Hour), scheduleLesson(camp, time.Hour)

	camp.Clock.Set(first.EndAt.Time().Add(-time.Millisecond))
	assert.Equal(t, []string{first.ID, second.ID}, listLessonIDs(camp.Parent, "period=upcoming"))
	assert.Empty(t, listLessonIDs(camp.Parent, "period=past"))

	camp.Clock.Set(second.EndAt.Time())
	assert.Empty(t, listLessonIDs(camp.Parent, "period=upcoming"))
	assert.Equal(t, []string{second.ID, first.ID}, listLessonIDs(camp.Parent, "period=past"))
}

func TestLessonListIsPaged(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	scheduleLesson(camp, time.Hour)
	second := scheduleLesson(camp, 2*time.Hour)

	page := Decode[portal.Page[portal.LessonView]](camp.Parent.Get("/lessons?period=upcoming&limit=1"))

	assert.Equal(t, []string{second.ID}, listLessonIDs(camp.Parent, "period=upcoming&cursor="+page.NextCursor))
}

func TestLessonIsHiddenFromOutsiders(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)

	for _, outsider := range []Client{camp.OtherParent, camp.OtherTeacher} {
		outsider.Get("/lessons/" + lesson.ID).RequireNotFound()
		outsider.Get("/lessons?period=upcoming&studentId=" + camp.Student.ID).RequireNotFound()
		outsider.Post("/lessons/"+lesson.ID+"/cancel", nil).RequireNotFound()
		assert.Empty(t, listLessonIDs(outsider, "period=upcoming"))
	}
}

func TestLessonIsScheduledOnlyByItsTeacherOrAnAdmin(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := buildLessonInput(camp.Student, time.Hour)
	input.TeacherID = camp.ForeignTeacher.ID

	for _, client := range []Client{camp.Parent, camp.KoreanTeacher, assignSecondLessonTeacher(camp)} {
		client.Post("/lessons", input).RequireForbidden()
	}
	camp.ForeignTeacher.Post("/lessons", buildLessonInput(camp.OtherStudent, time.Hour)).RequireNotFound()
	camp.Admin.Post("/lessons", input).RequireSuccess()
}

func TestLessonNeedsAnAssignedForeignTeacher(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := buildLessonInput(camp.OtherStudent, time.Hour)

	for _, input.TeacherID = range []string{"", camp.OtherTeacher.ID, camp.ForeignTeacher.ID} {
		camp.Admin.Post("/lessons", input).RequireProblem(http.StatusUnprocessableEntity, "lesson_teacher_not_assigned")
	}
}

func TestLessonTeacherChoicesFollowTheRole(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	second := assignSecondLessonTeacher(camp)
	path := "/students/" + camp.Student.ID + "/lesson-teachers"

	assert.Len(t, Decode[portal.LessonTeacherList](camp.Admin.Get(path)).Teachers, 2)
	assert.Equal(t, []portal.LessonTeacher{{ID: second.ID, Author: model.Author{DisplayName: "Paolo", Role: model.RoleForeignTeacher}}},
		Decode[portal.LessonTeacherList](second.Get(path)).Teachers)
	camp.Parent.Get(path).RequireForbidden()
	camp.OtherParent.Get(path).RequireNotFound()
}

func TestLessonSeriesIsWeeklyAndReplaysOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := buildLessonInput(camp.Student, time.Hour)
	input.WeekCount = 3
	teacher := camp.ForeignTeacher.WithHeader("Idempotency-Key", "series")

	series := Decode[portal.ScheduledLessons](teacher.Post("/lessons", input))

	require.Len(t, series.Lessons, 3)
	assert.Equal(t, input.StartAt.Add(2*lessonInterval), series.Lessons[2].StartAt)
	assert.Equal(t, series, Decode[portal.ScheduledLessons](teacher.Post("/lessons", input)))
	assert.Len(t, camp.Parent.ListAlerts(), 1)
}

func TestLessonSeriesWithAnOverlapStoresNothing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	scheduleLesson(camp, lessonInterval+time.Hour)
	input := buildLessonInput(camp.Student, time.Hour+time.Minute)
	input.WeekCount = 3

	problem := assignSecondLessonTeacher(camp).Post("/lessons", input).RequireProblem(http.StatusConflict, "student_lesson_overlap")

	assert.Equal(t, "2027-01-22T05:00:00Z", problem.Params["startAt"])
	assert.Equal(t, 1, camp.CountRows("lessons"))
}

func TestLessonsOfOneTeacherMayAdjoinButNotOverlap(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	classmate := camp.CreateStudent(camp.Session, "이하준", "Hajun", camp.ForeignTeacher)
	scheduleLesson(camp, time.Hour)

	for _, offset := range []time.Duration{lessonDuration - time.Millisecond, time.Millisecond - lessonDuration} {
		camp.ForeignTeacher.Post("/lessons", buildLessonInput(classmate, time.Hour+offset)).
			RequireProblem(http.StatusConflict, "teacher_lesson_overlap")
	}
	for _, offset := range []time.Duration{lessonDuration, -lessonDuration} {
		camp.ForeignTeacher.Post("/lessons", buildLessonInput(classmate, time.Hour+offset)).RequireSuccess()
	}
}

func TestLessonCancellationFreesItsTime(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)

	camp.ForeignTeacher.Post("/lessons/"+lesson.ID+"/cancel", nil).RequireSuccess()

	assert.Equal(t, lesson.StartAt, scheduleLesson(camp, time.Hour).StartAt)
}

func TestLessonLiesBetweenNowAndTheLastMidnightAtTheCamp(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lastDelay := time.Date(2027, time.May, 31, 16, 0, 0, 0, time.UTC).Sub(StartTime) - lessonDuration

	camp.ForeignTeacher.Post("/lessons", buildLessonInput(camp.Student, -time.Millisecond)).
		RequireProblem(http.StatusUnprocessableEntity, "lesson_in_past")
	camp.ForeignTeacher.Post("/lessons", buildLessonInput(camp.Student, lastDelay+time.Millisecond)).
		RequireProblem(http.StatusUnprocessableEntity, "lesson_after_session")
	scheduleLesson(camp, 0)
	scheduleLesson(camp, lastDelay)
}

func TestLessonInputPastALimitIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for _, limits := range [][2]int{{9, 1}, {121, 1}, {30, 0}, {30, 27}} {
		input := JSON{"studentId": camp.Student.ID, "startAt": StartTime, "durationMin": limits[0], "weekCount": limits[1]}
		camp.ForeignTeacher.Post("/lessons", input).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	}
}

func TestLessonMoveOverlapsOnlyWithOtherLessons(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/lessons/" + scheduleLesson(camp, time.Hour).ID + "/time"
	scheduleLesson(camp, 2*time.Hour)

	camp.ForeignTeacher.Put(path, buildLessonTime(2*time.Hour)).RequireProblem(http.StatusConflict, "student_lesson_overlap")
	moved := Decode[portal.LessonView](camp.ForeignTeacher.Put(path, buildLessonTime(70*time.Minute)))

	assert.Equal(t, StartTime.Add(70*time.Minute), moved.StartAt.Time())
}

func TestLessonIsChangedOnlyByItsTeacherOrAnAdmin(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/lessons/" + scheduleLesson(camp, time.Hour).ID

	for _, client := range []Client{camp.Parent, camp.KoreanTeacher, assignSecondLessonTeacher(camp)} {
		client.Put(path+"/time", buildLessonTime(2*time.Hour)).RequireForbidden()
		client.Post(path+"/cancel", nil).RequireForbidden()
	}
	camp.Admin.Put(path+"/time", buildLessonTime(2*time.Hour)).RequireSuccess()
	assert.Equal(t, model.LessonCancelled, Decode[portal.LessonView](camp.Admin.Post(path+"/cancel", nil)).Status)
}

func TestLessonThatIsOverOrCancelledCannotChange(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	finished, cancelled := scheduleLesson(camp, 0), scheduleLesson(camp, time.Hour)
	camp.ForeignTeacher.Post("/lessons/"+cancelled.ID+"/cancel", nil).RequireSuccess()
	camp.Clock.Set(finished.EndAt.Time())

	camp.ForeignTeacher.Post("/lessons/"+finished.ID+"/cancel", nil).RequireProblem(http.StatusConflict, "lesson_finished")
	camp.ForeignTeacher.Put("/lessons/"+finished.ID+"/time", buildLessonTime(3*time.Hour)).RequireProblem(http.StatusConflict, "lesson_finished")
	camp.ForeignTeacher.Put("/lessons/"+cancelled.ID+"/time", buildLessonTime(3*time.Hour)).RequireProblem(http.StatusConflict, "lesson_cancelled")
}

func TestLessonIsRemovedOnlyByAnAdmin(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/lessons/" + scheduleLesson(camp, time.Hour).ID

	camp.ForeignTeacher.Delete(path).RequireForbidden()
	camp.Admin.Delete(path).RequireSuccess()

	camp.Parent.Get(path).RequireNotFound()
	assert.Empty(t, camp.Parent.ListAlerts())
	assert.Equal(t, 1, camp.CountRows("audit_entries WHERE target_type = 'lesson'"))
}

func TestLessonsAreReadOnlyAfterTheSession(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/lessons/" + scheduleLesson(camp, time.Hour).ID
	camp.EndSession()

	camp.ForeignTeacher.Post("/lessons", buildLessonInput(camp.Student, time.Hour)).RequireProblem(http.StatusConflict, "session_ended")
	camp.ForeignTeacher.Upload(path+"/recording", "lesson.mp4", buildLessonMP4(16)).RequireProblem(http.StatusConflict, "session_ended")
	assert.False(t, Decode[portal.LessonView](camp.ForeignTeacher.Get(path)).CanAttachRecording)
}
