package portal

import (
	"cmp"
	"context"
	"slices"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// PhotoInput is one uploaded image with its description.
type PhotoInput struct {
	ImageKey   string     `json:"imageKey" maxLength:"64"`
	Caption    string     `json:"caption,omitempty" maxLength:"200"`
	TakenAt    model.Date `json:"takenAt,omitempty" doc:"Today at the camp, which is the default, or an earlier date."`
	StudentIDs []string   `json:"studentIds,omitempty" maxItems:"40" uniqueItems:"true" doc:"The children to tag."`
}

// PhotoUploads holds the photos of one request. Their limit also applies to a whole batch.
type PhotoUploads struct {
	Photos []PhotoInput `json:"photos" minItems:"1" maxItems:"100"`
}

// PhotoBatchInput creates a batch.
type PhotoBatchInput struct {
	PhotoUploads
	SessionID string `json:"sessionId" maxLength:"64"`
}

// PhotoAdditionInput adds the photos whose upload was retried to their batch.
type PhotoAdditionInput struct {
	PhotoUploads
	BatchID string `json:"batchId" maxLength:"64"`
}

// CreatePhotoBatch stores photos, and sends one alert to each parent who may see any of them.
func (p *Portal) CreatePhotoBatch(ctx context.Context, user model.User, request Idempotent[PhotoBatchInput]) (PhotoBatchView, error) {
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		if err := tx.viewer.Require(access.UploadPhoto); err != nil {
			return "", err
		}
		session, err := tx.findWritableSession(request.Body.SessionID)
		if err != nil {
			return "", err
		}
		batch := model.PhotoBatch{ID: model.NewID(), SessionID: session.ID, UploadedBy: user.ID, CreatedAt: tx.viewer.Now}
		if err := tx.db.Create(&batch).Error; err != nil {
			return "", err
		}
		return batch.ID, tx.appendPhotos(batch, session, request.Body.Photos)
	})
	if err != nil {
		return PhotoBatchView{}, err
	}
	return p.GetPhotoBatch(ctx, user, id)
}

// AddPhotos adds photos to the user's own batch. It alerts only the parents who have no alert for it.
func (p *Portal) AddPhotos(ctx context.Context, user model.User, request Idempotent[PhotoAdditionInput]) (PhotoBatchView, error) {
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		batch, session, err := tx.findWritablePhotoBatch(request.Body.BatchID)
		if err != nil {
			return "", err
		}
		if !tx.viewer.Can(access.UploadPhoto) || batch.UploadedBy != user.ID {
			return "", model.ErrForbidden
		}
		return batch.ID, tx.appendPhotos(batch, session, request.Body.Photos)
	})
	if err != nil {
		return PhotoBatchView{}, err
	}
	return p.GetPhotoBatch(ctx, user, id)
}

func (s scope) findWritablePhotoBatch(id string) (model.PhotoBatch, model.Session, error) {
	batch, err := findReadable[model.PhotoBatch](s, model.TargetPhotoBatch.WithID(id))
	if err != nil {
		return model.PhotoBatch{}, model.Session{}, err
	}
	session, err := s.findWritableSession(batch.SessionID)
	return batch, session, err
}

func (tx *transaction) appendPhotos(batch model.PhotoBatch, session model.Session, inputs []PhotoInput) error {
	var imageKeys []string
	if err := tx.db.Model(&model.Photo{}).Where("batch_id = ?", batch.ID).Pluck("image_key", &imageKeys).Error; err != nil {
		return err
	}
	if photoCount, limit := len(imageKeys)+len(inputs), getLimit[PhotoUploads]("Photos", "maxItems"); photoCount > limit {
		return model.NewError(model.KindInvalid, "photo_batch_full", "the batch would hold %d photos; the limit is %d", photoCount, limit)
	}
	for _, input := range inputs {
		if slices.Contains(imageKeys, input.ImageKey) {
			return model.NewValidationError("photos repeats an imageKey of the batch")
		}
		imageKeys = append(imageKeys, input.ImageKey)
		if err := tx.insertPhoto(batch, session.DateAt(tx.viewer.Now), input); err != nil {
			return err
		}
	}
	if err := tx.publishChange(model.TargetPhotoBatch.WithID(batch.ID)); err != nil {
		return err
	}
	if err := tx.refreshPhotoAlerts(batch.ID); err != nil {
		return err
	}
	return tx.sendPhotoAlerts(batch)
}

func (tx *transaction) insertPhoto(batch model.PhotoBatch, today model.Date, input PhotoInput) error {
	if input.TakenAt > today {
		return model.NewError(model.KindInvalid, "photo_date_in_future", "takenAt %s is after %s, the date at the camp", input.TakenAt, today)
	}
	if input.TakenAt != "" && input.TakenAt < model.EarliestDate {
		return model.NewValidationError("takenAt must not be before %s", model.EarliestDate)
	}
	photo := model.Photo{
		ID: model.NewID(), SessionID: batch.SessionID, BatchID: batch.ID, ImageKey: input.ImageKey,
		Caption: convertEmptyToNil(input.Caption), TakenAt: cmp.Or(input.TakenAt, today),
		UploadedBy: tx.viewer.ID, CreatedAt: tx.viewer.Now,
	}
	if err := tx.db.Create(&photo).Error; err != nil {
		return err
	}
	if err := tx.setAttachments(model.TargetPhoto.WithID(photo.ID), []string{photo.ImageKey}, model.MimeJPEG); err != nil {
		return err
	}
	return tx.insertPhotoTags(photo, input.StudentIDs)
}

// insertPhotoTags returns ErrNotFound unless each of studentIDs is a readable child of the photo's session.
func (tx *transaction) insertPhotoTags(photo model.Photo, studentIDs []string) error {
	if len(studentIDs) == 0 {
		return nil
	}
	var tags []model.PhotoTag
	err := tx.queryReadable(model.TargetStudent).Select("? AS photo_id, id AS student_id", photo.ID).
		Where("session_id = ? AND id IN ?", photo.SessionID, studentIDs).Find(&tags).Error
	if err != nil {
		return err
	}
	if len(tags) != len(studentIDs) {
		return model.ErrNotFound
	}
	return tx.db.Create(&tags).Error
}
