package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

const lessonDurationMin = 25

// seedLessons keeps the foreign teacher free from 20 minutes after the start until tomorrow
// evening at the camp, so that a lesson can be scheduled there.
func (s *seeder) seedLessons() {
	s.setCampTime(s.today.AddDays(-24), 10, 0)
	s.scheduleLessons(s.minjun, s.getEveningSlot(-22, 0), lessonDurationMin, 4)
	for index, classmate := range s.homeSchoolClassmates {
		s.scheduleLessons(classmate, s.getEveningSlot(-20, index+1), lessonDurationMin, 8)
	}

	s.setCampTime(s.today.AddDays(-6), 11, 0)
	cancelled := s.scheduleLessons(s.minjun, s.getEveningSlot(-4, 0), lessonDurationMin, 1)[0]
	s.setCampTime(s.today.AddDays(-5), 15, 20)
	must(s.portal.CancelLesson(s.ctx, s.foreignTeacher, cancelled.ID))

	s.setCampTime(s.today.AddDays(-2), 9, 30)
	s.scheduleLessons(s.minjun, s.getEveningSlot(3, 0), lessonDurationMin, 6)
	s.scheduleLessons(s.minjun, s.startedAt.Add(5*time.Minute).Truncate(time.Minute), 15, 1)
}

// getEveningSlot returns a half-hour slot from 18:00 at the camp, dayOffset days from today.
func (s *seeder) getEveningSlot(dayOffset, slotIndex int) time.Time {
	return s.today.AddDays(dayOffset).StartIn(s.location).Add(18*time.Hour + time.Duration(slotIndex)*30*time.Minute)
}

func (s *seeder) scheduleLessons(student model.Student, startAt time.Time, durationMin, weekCount int) []portal.LessonView {
	input := portal.LessonInput{
		LessonTime: portal.LessonTime{StartAt: model.NewInstant(startAt), DurationMin: durationMin},
		StudentID:  student.ID,
		WeekCount:  weekCount,
	}
	return must(s.portal.ScheduleLessons(s.ctx, s.foreignTeacher, portal.Idempotent[portal.LessonInput]{Body: input})).Lessons
}
