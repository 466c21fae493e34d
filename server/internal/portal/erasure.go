package portal

import (
	"context"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

var errSessionNotEnded = model.NewError(model.KindConflict, "session_not_ended", "a session can be erased only after homeSchoolEnd")

// sessionPartTables hold the bulk of a session, in the order of erasure. Photos precede students,
// because deleting a student deletes the tags that restrict them.
var sessionPartTables = []string{"photo_batches", "notices", "students"}

// EraseStudent deletes a student with all records and files, and every photo that is tagged with
// the student: without its tag, the photo of a child without consent would be open to all families.
func (p *Portal) EraseStudent(ctx context.Context, user model.User, id string) error {
	return p.runErasure(ctx, user, func(tx *transaction) error {
		student, err := findErasable[model.Student](tx.scope, model.TargetStudent.WithID(id))
		if err != nil {
			return err
		}
		// Other families of the session may have cached the student's photos.
		if err := tx.revalidateSessionReaders(student.SessionID); err != nil {
			return err
		}
		if err := tx.eraseTaggedPhotos(id); err != nil {
			return err
		}
		if err := tx.logAudit("erase_student", model.TargetStudent.WithID(id), &student.SessionID); err != nil {
			return err
		}
		return tx.db.Delete(&student).Error
	})
}

// EraseSession deletes an ended session with its students and all their records and files. It takes
// one transaction for each part, so that other writes do not wait for all of it. After an
// interruption the session remains with fewer parts, and erasing it again completes the deletion.
func (p *Portal) EraseSession(ctx context.Context, user model.User, id string) error {
	target := model.TargetSession.WithID(id)
	var readerIDs []string
	err := p.runTransaction(ctx, user, func(tx *transaction) (err error) {
		if err := tx.requireErasableSession(id); err != nil {
			return err
		}
		if readerIDs, err = access.FindReaderIDs(tx.db, target, tx.viewer.Now); err != nil {
			return err
		}
		return tx.logAudit("erase_session", target, nil)
	})
	if err != nil {
		return err
	}
	defer p.truncateLogAfterErasure(ctx)
	defer p.Sockets.Revalidate(readerIDs)
	for isErased := false; err == nil && !isErased; {
		err = p.runTransaction(ctx, user, func(tx *transaction) (err error) {
			isErased, err = tx.eraseNextSessionPart(id)
			return err
		})
	}
	return err
}

// eraseNextSessionPart deletes one row of sessionPartTables or, once none is left, the session.
func (tx *transaction) eraseNextSessionPart(sessionID string) (isSessionErased bool, err error) {
	if err := tx.requireErasableSession(sessionID); err != nil {
		return false, err
	}
	for _, table := range sessionPartTables {
		deletion := tx.db.Exec("DELETE FROM "+table+" WHERE id = (SELECT id FROM "+table+" WHERE session_id = ? LIMIT 1)", sessionID)
		if deletion.Error != nil || deletion.RowsAffected > 0 {
			return false, deletion.Error
		}
	}
	return true, tx.db.Delete(&model.Session{ID: sessionID}).Error
}

func (s scope) requireErasableSession(id string) error {
	session, err := findErasable[model.Session](s, model.TargetSession.WithID(id))
	if err == nil && session.PhaseAt(s.viewer.Now) != model.PhaseEnded {
		return errSessionNotEnded
	}
	return err
}

// runErasure is runTransaction for a deletion of which no copy may stay in the write-ahead log.
func (p *Portal) runErasure(ctx context.Context, user model.User, erase func(tx *transaction) error) error {
	if err := p.runTransaction(ctx, user, erase); err != nil {
		return err
	}
	p.truncateLogAfterErasure(ctx)
	return nil
}

func (p *Portal) truncateLogAfterErasure(ctx context.Context) {
	if err := p.Database.TruncateLog(ctx); err != nil {
		p.Logger.Error("erased rows stay in the write-ahead log until the hourly checkpoint", "error", err)
	}
}

func findErasable[T any](s scope, target model.Target) (T, error) {
	record, err := findReadable[T](s, target)
	if err != nil {
		return record, err
	}
	return record, s.viewer.Require(access.Administer)
}

func (tx *transaction) revalidateSessionReaders(sessionID string) error {
	readerIDs, err := access.FindReaderIDs(tx.db, model.TargetSession.WithID(sessionID), tx.viewer.Now)
	tx.revalidateUsers(readerIDs...)
	return err
}

func (tx *transaction) eraseTaggedPhotos(studentID string) error {
	const isTagged = "id IN (SELECT photo_id FROM photo_tags WHERE student_id = ?)"
	var batchIDs []string
	if err := tx.db.Model(&model.Photo{}).Where(isTagged, studentID).Distinct().Pluck("batch_id", &batchIDs).Error; err != nil {
		return err
	}
	if err := tx.db.Delete(&model.Photo{}, isTagged, studentID).Error; err != nil {
		return err
	}
	// The alerts of a batch that stays may count a deleted photo or quote its caption.
	for _, batchID := range batchIDs {
		if err := tx.refreshPhotoAlerts(batchID); err != nil {
			return err
		}
	}
	return tx.db.Delete(&model.PhotoBatch{}, "id IN ? AND NOT EXISTS (SELECT 1 FROM photos WHERE batch_id = photo_batches.id)", batchIDs).Error
}
