package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	. "anbu/server/internal/servertest"
)

// runLessonJobsAt runs the scheduled jobs at now and returns the number of the parent's reminders.
func runLessonJobsAt(camp Camp, now model.Instant) int {
	camp.Clock.Set(now.Time())
	camp.Scheduler.RunAllNow()
	return camp.CountRows("alerts WHERE title_english LIKE '%ready to join' AND user_id = '" + camp.Parent.ID + "'")
}

func TestLessonAlertReachesOnlyItsParticipants(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	secondTeacher := assignSecondLessonTeacher(camp)
	input := buildLessonInput(camp.Student, 11*time.Hour+30*time.Minute)
	input.TeacherID = camp.ForeignTeacher.ID

	camp.Admin.Post("/lessons", input).RequireSuccess()

	assert.Equal(t, "1월 16일 (토) 00:30 한국 시간", camp.Parent.ListAlerts()[0].Detail)
	assert.Equal(t, "Fri, Jan 15, 23:30 Manila time", camp.ForeignTeacher.ListAlerts()[0].Detail)
	for _, client := range []Client{camp.Admin, camp.KoreanTeacher, camp.OtherParent, secondTeacher} {
		assert.Empty(t, client.ListAlerts())
	}
}

func TestLessonMoveAndCancellationAlertOnceEach(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/lessons/" + scheduleLesson(camp, time.Hour).ID

	for range 2 {
		camp.ForeignTeacher.Put(path+"/time", buildLessonTime(2*time.Hour)).RequireSuccess()
	}
	for range 2 {
		camp.ForeignTeacher.Post(path+"/cancel", nil).RequireSuccess()
	}

	alerts := camp.Parent.ListAlerts()
	require.Len(t, alerts, 3)
	assert.Equal(t, "서연이의 화상 수업이 취소됐어요", alerts[0].Title)
	assert.Equal(t, "서연이의 화상 수업 시간이 바뀌었어요", alerts[1].Title)
}

func TestLessonReminderIsSentOnceAcrossRestarts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)

	assert.Equal(t, 0, runLessonJobsAt(camp, lesson.JoinOpensAt-1))
	assert.Equal(t, 1, runLessonJobsAt(camp, lesson.JoinOpensAt))
	camp.Restart()
	assert.Equal(t, 1, runLessonJobsAt(camp, lesson.StartAt))
	assert.Len(t, camp.ForeignTeacher.ListAlerts(), 1)
}

func TestLessonReminderIsSentAgainAfterAMove(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)
	runLessonJobsAt(camp, lesson.JoinOpensAt)

	camp.ForeignTeacher.Put("/lessons/"+lesson.ID+"/time", buildLessonTime(2*time.Hour)).RequireSuccess()

	assert.Equal(t, 2, runLessonJobsAt(camp, lesson.JoinOpensAt.Add(time.Hour)))
}

func TestLessonReminderIsPushedDuringQuietHours(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)
	camp.WaitForEmptyPushQueue()
	setQuietHoursUntil(camp, "18:00")

	runLessonJobsAt(camp, lesson.JoinOpensAt)

	camp.WaitForEmptyPushQueue()
	assert.Len(t, camp.Pushes.ListPushes(camp.Parent.ID), 2)
}

func TestLessonThatIsOverOrCancelledGetsNoReminder(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	scheduleLesson(camp, time.Hour)
	cancelled := scheduleLesson(camp, 2*time.Hour)
	camp.ForeignTeacher.Post("/lessons/"+cancelled.ID+"/cancel", nil).RequireSuccess()

	assert.Equal(t, 0, runLessonJobsAt(camp, cancelled.JoinOpensAt))
}

func TestLessonStatusEventsFollowItsLifecycle(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket, outsiderSocket := camp.Parent.ConnectSocket(), camp.OtherParent.ConnectSocket()
	waitForStatus := func() model.LessonStatus {
		return WaitForEvent[model.LessonStatusEvent](socket, model.EventLessonStatus).Status
	}

	lesson := scheduleLesson(camp, 5*time.Minute)
	assert.Equal(t, model.LessonScheduled, waitForStatus())
	camp.ForeignTeacher.ConnectSocket().JoinCall(lesson.ID)
	assert.Equal(t, model.LessonLive, waitForStatus())
	runLessonJobsAt(camp, lesson.EndAt)
	assert.Equal(t, model.LessonDone, waitForStatus())
	assert.Empty(t, camp.OtherParent.DrainEvents(outsiderSocket))
}
