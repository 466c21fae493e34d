package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

// teacherDepartures holds each way in which ForeignTeacher stops teaching Student.
var teacherDepartures = map[string]func(Camp){
	"unassignment":     unassignForeignTeacher,
	"deactivation":     func(camp Camp) { camp.Admin.Post("/users/"+camp.ForeignTeacher.ID+"/deactivate", nil).RequireSuccess() },
	"account deletion": func(camp Camp) { deleteOwnAccount(camp, camp.ForeignTeacher) },
}

func unassignForeignTeacher(camp Camp) {
	camp.Admin.Post("/office/unassign-teacher", JSON{"teacherId": camp.ForeignTeacher.ID, "studentIds": []string{camp.Student.ID}}).RequireSuccess()
}

func getLessonStatus(camp Camp, lesson portal.LessonView) model.LessonStatus {
	return Decode[portal.LessonView](camp.Admin.Get("/lessons/" + lesson.ID)).Status
}

func TestTeacherDepartureCancelsOnlyUpcomingLessons(t *testing.T) {
	t.Parallel()
	for name, depart := range teacherDepartures {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			camp := StartCamp(t)
			finished, upcoming := scheduleLesson(camp, 0), scheduleLesson(camp, lessonInterval)
			camp.Clock.Set(finished.EndAt.Time())

			depart(camp)

			assert.Equal(t, model.LessonDone, getLessonStatus(camp, finished))
			assert.Equal(t, model.LessonCancelled, getLessonStatus(camp, upcoming))
		})
	}
}

func TestTeacherDepartureAlertsAFamilyOnce(t *testing.T) {
	t.Parallel()
	for name, depart := range teacherDepartures {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			camp := StartCamp(t)
			series := buildLessonInput(camp.Student, time.Hour)
			series.WeekCount = 3
			camp.ForeignTeacher.Post("/lessons", series).RequireSuccess()

			depart(camp)

			alerts := camp.Parent.ListAlerts()
			require.Len(t, alerts, 2)
			assert.Equal(t, "서연이의 화상 수업이 취소됐어요", alerts[0].Title)
			assert.Equal(t, "1월 15일 (금) 14:00 한국 시간부터 총 3회", alerts[0].Detail)
		})
	}
}

func TestUnassignmentKeepsTheLessonsOfOtherStudentsAndTeachers(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	classmate := camp.CreateStudent(camp.Session, "이하준", "Hajun", camp.ForeignTeacher)
	camp.ForeignTeacher.Post("/lessons", buildLessonInput(classmate, time.Hour)).RequireSuccess()
	assignSecondLessonTeacher(camp).Post("/lessons", buildLessonInput(camp.Student, time.Hour)).RequireSuccess()

	unassignForeignTeacher(camp)

	assert.Equal(t, 2, camp.CountRows("lessons WHERE status = 'scheduled'"))
}

func TestUnassignmentEndsTheFamilysRunningCall(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	unassignForeignTeacher(call.Camp)

	assert.Equal(t, model.CallCancelled, waitForCallEnd(call.parentSocket))
}
