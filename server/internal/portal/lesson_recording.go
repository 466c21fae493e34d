package portal

import (
	"context"
	"errors"

	"anbu/server/internal/access"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

var errLessonNotFinished = model.NewError(model.KindConflict, "lesson_not_finished", "a recording can be attached from endAt on")

// AttachLessonRecording stores an MP4 as the lesson's recording, in place of any earlier one, and
// alerts the parents.
func (p *Portal) AttachLessonRecording(ctx context.Context, user model.User, id string, upload media.Upload) (LessonView, error) {
	// The transaction checks again. This check spares the copy of a large file that it would refuse.
	if _, _, err := p.openReader(ctx, user).findRecordableLesson(id); err != nil {
		return LessonView{}, err
	}
	recording, err := p.Files.SaveVideo(upload)
	if err != nil {
		return LessonView{}, err
	}
	err = p.runTransaction(ctx, user, func(tx *transaction) error {
		lesson, student, err := tx.findRecordableLesson(id)
		if err != nil {
			return err
		}
		recording.UploadedBy, recording.CreatedAt = user.ID, tx.viewer.Now
		if err := tx.db.Create(&recording).Error; err != nil {
			return err
		}
		if err := tx.setLessonRecording(lesson, recording.Key); err != nil {
			return err
		}
		return tx.sendAlerts(buildLessonEvent(lesson, student, "%s의 수업 녹화 영상", "Lesson recording for %s"))
	})
	if err != nil {
		return LessonView{}, errors.Join(err, p.Files.Remove(recording.Key))
	}
	return p.GetLesson(ctx, user, id)
}

// RemoveLessonRecording deletes the lesson's recording, if it has one. An admin's removal is logged.
func (p *Portal) RemoveLessonRecording(ctx context.Context, user model.User, id string) (LessonView, error) {
	return p.changeLesson(ctx, user, id, func(tx *transaction, lesson model.Lesson, _ StudentView) error {
		if lesson.RecordingKey == nil {
			return nil
		}
		if tx.viewer.Can(access.Administer) {
			if err := tx.logAudit("remove_recording", model.TargetLesson.WithID(id), nil); err != nil {
				return err
			}
		}
		return tx.setLessonRecording(lesson, "")
	})
}

func (s scope) findRecordableLesson(id string) (model.Lesson, StudentView, error) {
	lesson, student, err := s.findWritableLesson(id)
	if err != nil {
		return model.Lesson{}, StudentView{}, err
	}
	return lesson, student, requireLessonRecordable(s.viewer, lesson)
}

// requireLessonRecordable admits the teacher of a lesson that has taken place.
func requireLessonRecordable(viewer access.Viewer, lesson model.Lesson) error {
	switch status := lesson.StatusAt(viewer.Now); {
	case viewer.ID != lesson.TeacherID:
		return model.ErrForbidden
	case status == model.LessonCancelled:
		return model.ErrLessonCancelled
	case status != model.LessonDone:
		return errLessonNotFinished
	default:
		return nil
	}
}

// setLessonRecording makes key, or nothing if it is empty, the recording. The earlier file is deleted
// with its alerts, which are the only ones that a lesson gets after its end.
func (tx *transaction) setLessonRecording(lesson model.Lesson, key string) error {
	if err := tx.setAttachment(model.TargetLesson.WithID(lesson.ID), key, model.MimeMP4); err != nil {
		return err
	}
	if err := tx.db.Delete(&model.Alert{}, "target_id = ? AND created_at >= ?", lesson.ID, lesson.GetEndAt()).Error; err != nil {
		return err
	}
	lesson.RecordingKey = convertEmptyToNil(key)
	return tx.saveLesson(lesson)
}
