package portal

import (
	"context"

	"anbu/server/internal/model"
)

// CancelLesson cancels a pending lesson. Cancelling it again changes nothing.
func (p *Portal) CancelLesson(ctx context.Context, user model.User, id string) (LessonView, error) {
	return p.changeLesson(ctx, user, id, func(tx *transaction, lesson model.Lesson, student StudentView) error {
		if lesson.Status == model.LessonCancelled {
			return nil
		}
		if err := lesson.RequirePending(tx.viewer.Now); err != nil {
			return err
		}
		return tx.cancelLessons([]model.Lesson{lesson}, student)
	})
}

// cancelTeacherLessons cancels the upcoming lessons of a teacher whose account is closing.
func (tx *transaction) cancelTeacherLessons(teacherID string) error {
	var studentIDs []string
	if err := tx.queryUpcomingLessons().Where("teacher_id = ?", teacherID).Distinct().Pluck("student_id", &studentIDs).Error; err != nil {
		return err
	}
	for _, studentID := range studentIDs {
		if err := tx.cancelLessonsBetween(teacherID, studentID); err != nil {
			return err
		}
	}
	return nil
}

// cancelLessonsBetween cancels a teacher's upcoming lessons with one student.
func (tx *transaction) cancelLessonsBetween(teacherID, studentID string) error {
	var lessons []model.Lesson
	err := tx.queryUpcomingLessons().Where("teacher_id = ? AND student_id = ?", teacherID, studentID).Order("start_at").Find(&lessons).Error
	if err != nil || len(lessons) == 0 {
		return err
	}
	student, err := tx.findLessonStudent(lessons[0])
	if err != nil {
		return err
	}
	return tx.cancelLessons(lessons, student)
}

// cancelLessons cancels lessons of one student and one teacher, with one alert for all of them.
func (tx *transaction) cancelLessons(lessons []model.Lesson, student StudentView) error {
	for _, lesson := range lessons {
		lesson.Status = model.LessonCancelled
		if err := tx.saveLesson(lesson); err != nil {
			return err
		}
	}
	tx.revalidateCalls()
	return tx.sendAlerts(buildLessonsCancelledEvent(lessons, student))
}
