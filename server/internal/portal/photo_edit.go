package portal

import (
	"cmp"
	"context"
	"slices"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// PhotoEditInput changes the fields that it holds.
type PhotoEditInput struct {
	Caption    *string   `json:"caption,omitempty" maxLength:"200" doc:"Empty to remove the caption."`
	StudentIDs *[]string `json:"studentIds,omitempty" maxItems:"40" uniqueItems:"true" doc:"Replaces the tags of the children that the user may see."`
	// Tags decide who sees the photo, so an edit must not undo a tag that its author has not seen.
	LoadedStudentIDs *[]string `json:"loadedStudentIds,omitempty" maxItems:"200" uniqueItems:"true" doc:"The tags that the client edited. Only their difference from studentIds is applied. The default is the stored tags."`
}

// EditPhoto changes a photo's caption and tags. The caption follows the edit window. Tags decide
// who sees the photo, so each Korean teacher of the session may correct her children's at any time.
func (p *Portal) EditPhoto(ctx context.Context, user model.User, id string, input PhotoEditInput) (PhotoView, error) {
	var edited []PhotoView
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		photo, err := tx.findWritablePhoto(id)
		if err != nil {
			return err
		}
		if err := tx.viewer.Require(access.TagPhoto); err != nil {
			return err
		}
		err = tx.publishPhotoEdit(id, func() error { return tx.applyPhotoEdit(photo, input) })
		if err != nil {
			return err
		}
		if edited, err = tx.findPhotoViews("photos.id", id); err != nil {
			return err
		}
		return tx.refreshPhotoAlerts(photo.BatchID)
	})
	if err != nil {
		return PhotoView{}, err
	}
	return edited[0], nil
}

func (tx *transaction) applyPhotoEdit(photo model.Photo, input PhotoEditInput) error {
	if input.Caption != nil && *input.Caption != convertNilToEmpty(photo.Caption) {
		if err := tx.viewer.RequireRemovable(photo.UploadedBy, photo.CreatedAt); err != nil {
			return err
		}
		if err := tx.db.Model(&photo).Update("caption", convertEmptyToNil(*input.Caption)).Error; err != nil {
			return err
		}
	}
	if input.StudentIDs == nil {
		return nil
	}
	return tx.editPhotoTags(photo, input)
}

func (tx *transaction) editPhotoTags(photo model.Photo, input PhotoEditInput) error {
	var storedIDs []string
	err := tx.queryReadable(model.TargetStudent).
		Where("students.id IN (SELECT student_id FROM photo_tags WHERE photo_id = ?)", photo.ID).Pluck("students.id", &storedIDs).Error
	if err != nil {
		return err
	}
	loadedIDs := *cmp.Or(input.LoadedStudentIDs, &storedIDs)
	removedIDs := slices.DeleteFunc(slices.Clone(storedIDs), func(id string) bool {
		return !slices.Contains(loadedIDs, id) || slices.Contains(*input.StudentIDs, id)
	})
	addedIDs := slices.DeleteFunc(slices.Clone(*input.StudentIDs), func(id string) bool {
		return slices.Contains(loadedIDs, id) || slices.Contains(storedIDs, id)
	})
	if err := tx.db.Delete(&model.PhotoTag{}, "photo_id = ? AND student_id IN ?", photo.ID, removedIDs).Error; err != nil {
		return err
	}
	return tx.insertPhotoTags(photo, addedIDs)
}

// publishPhotoEdit runs edit, and tells everyone who may read the photo before or after it to reload.
func (tx *transaction) publishPhotoEdit(id string, edit func() error) error {
	target := model.TargetPhoto.WithID(id)
	previousReaderIDs, err := access.FindReaderIDs(tx.db, target, tx.viewer.Now)
	if err != nil {
		return err
	}
	if err := edit(); err != nil {
		return err
	}
	readerIDs, err := access.FindReaderIDs(tx.db, target, tx.viewer.Now)
	readerIDs = append(readerIDs, previousReaderIDs...)
	slices.Sort(readerIDs)
	tx.emit(slices.Compact(readerIDs), eventRecordChanged, target)
	return err
}

// RemovePhoto deletes a photo with its image, and its batch if no photo remains in it.
func (p *Portal) RemovePhoto(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		photo, err := tx.findWritablePhoto(id)
		if err != nil {
			return err
		}
		if err := tx.viewer.RequireRemovable(photo.UploadedBy, photo.CreatedAt); err != nil {
			return err
		}
		if err := tx.removeTarget(model.TargetPhoto.WithID(id)); err != nil {
			return err
		}
		err = tx.db.Delete(&model.PhotoBatch{ID: photo.BatchID}, "NOT EXISTS (SELECT 1 FROM photos WHERE batch_id = photo_batches.id)").Error
		if err != nil {
			return err
		}
		return tx.refreshPhotoAlerts(photo.BatchID)
	})
}

// RemovePhotoBatch deletes a batch with its photos, images and alerts.
func (p *Portal) RemovePhotoBatch(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		batch, _, err := tx.findWritablePhotoBatch(id)
		if err != nil {
			return err
		}
		if err := tx.viewer.RequireRemovable(batch.UploadedBy, batch.CreatedAt); err != nil {
			return err
		}
		return tx.removeTarget(model.TargetPhotoBatch.WithID(id))
	})
}

func (s scope) findWritablePhoto(id string) (model.Photo, error) {
	photo, err := findReadable[model.Photo](s, model.TargetPhoto.WithID(id))
	if err != nil {
		return model.Photo{}, err
	}
	_, err = s.findWritableSession(photo.SessionID)
	return photo, err
}
