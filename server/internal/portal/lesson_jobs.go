package portal

import (
	"context"

	"anbu/server/internal/model"
)

// AdvanceLessons sends the reminders that are due and finishes the lessons that are over.
func (p *Portal) AdvanceLessons(ctx context.Context) error {
	p.Sockets.RevalidateCalls()
	return p.runTransaction(ctx, model.User{}, func(tx *transaction) error {
		var lessons []model.Lesson
		err := tx.db.Where(lessonIsPending+" AND lessons.start_at <= ?", tx.viewer.Now.Add(model.JoinLeadTime)).Find(&lessons).Error
		if err != nil {
			return err
		}
		for _, lesson := range lessons {
			if err := tx.advanceLesson(lesson); err != nil {
				return err
			}
		}
		return nil
	})
}

// advanceLesson handles a lesson whose join window has opened. After downtime, a lesson that can
// still be joined gets its reminder, and one that is over gets none.
func (tx *transaction) advanceLesson(lesson model.Lesson) error {
	if lesson.StatusAt(tx.viewer.Now) == model.LessonDone {
		lesson.Status = model.LessonDone
		return tx.saveLesson(lesson)
	}
	if lesson.RemindedAt != nil {
		return nil
	}
	student, err := tx.findLessonStudent(lesson)
	if err != nil {
		return err
	}
	if err := tx.db.Model(&lesson).Update("reminded_at", &tx.viewer.Now).Error; err != nil {
		return err
	}
	reminder := buildLessonEvent(lesson, student, "%s의 화상 수업에 입장할 수 있어요", "Video lesson for %s is ready to join")
	// A reminder that waits for the end of quiet hours arrives after the lesson.
	reminder.Urgent, reminder.PushExpiresAt = true, new(lesson.GetEndAt())
	return tx.sendAlerts(reminder)
}
