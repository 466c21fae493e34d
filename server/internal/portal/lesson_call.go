package portal

import (
	"context"

	"anbu/server/internal/model"
)

// GetJoinableLesson returns a lesson whose call user may be in now, or the reason why not.
func (p *Portal) GetJoinableLesson(ctx context.Context, user model.User, id string) (model.Lesson, error) {
	return p.openReader(ctx, user).findJoinableLesson(id)
}

func (s scope) findJoinableLesson(id string) (model.Lesson, error) {
	lesson, _, err := s.findWritableLesson(id)
	if err != nil {
		return model.Lesson{}, err
	}
	if !isLessonParticipant(s.viewer.User, lesson) {
		return model.Lesson{}, model.ErrForbidden
	}
	return lesson, lesson.RequireJoinable(s.viewer.Now)
}

// MarkLessonLive records that the teacher has joined the call.
func (p *Portal) MarkLessonLive(ctx context.Context, teacher model.User, id string) error {
	return p.runTransaction(ctx, teacher, func(tx *transaction) error {
		lesson, err := tx.findJoinableLesson(id)
		if err != nil || lesson.Status == model.LessonLive {
			return err
		}
		lesson.Status = model.LessonLive
		return tx.saveLesson(lesson)
	})
}

// revalidateCalls applies a change of a lesson to its running call.
func (tx *transaction) revalidateCalls() {
	tx.afterCommit = append(tx.afterCommit, tx.sockets.RevalidateCalls)
}
