package portal

import (
	"context"
	"errors"
	"slices"

	"gorm.io/gorm/clause"

	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

var errInvalidMediaKey = model.NewError(model.KindInvalid, "invalid_media_key",
	"a media key is not one of the user's uploads, or its file has the wrong type")

// UploadMedia stores an image or a PDF, readable by user alone until a record holds it.
func (p *Portal) UploadMedia(ctx context.Context, user model.User, upload media.Upload) (model.Media, error) {
	stored, err := p.Files.Save(ctx, upload)
	if err != nil {
		return model.Media{}, err
	}
	stored.UploadedBy, stored.CreatedAt = user.ID, model.NewInstant(p.Clock.Now())
	if err := p.Database.Writer.WithContext(ctx).Create(&stored).Error; err != nil {
		return model.Media{}, errors.Join(err, p.Files.Remove(stored.Key))
	}
	return stored, nil
}

// GetMedia returns the description of a file that user may read.
func (p *Portal) GetMedia(ctx context.Context, user model.User, key string) (model.Media, error) {
	return p.openReader(ctx, user).findMedia(key)
}

func (s scope) findMedia(key string) (model.Media, error) {
	stored, err := takeOne[model.Media](s.db.Where("key = ?", key))
	if err != nil {
		return model.Media{}, err
	}
	isReadable, err := s.viewer.CanReadMedia(s.db, stored)
	if err != nil {
		return model.Media{}, err
	}
	if !isReadable {
		return model.Media{}, model.ErrNotFound
	}
	return stored, nil
}

// setAttachments makes keys the media that target holds. A key that target does not hold yet must
// be the viewer's own upload, of one of allowedMimes. Media that nothing holds any more is deleted.
func (tx *transaction) setAttachments(target model.Target, keys []string, allowedMimes ...string) error {
	var heldKeys []string
	if err := tx.db.Model(&model.Attachment{}).Where("target_id = ?", target.ID).Pluck("media_key", &heldKeys).Error; err != nil {
		return err
	}
	for _, key := range keys {
		if slices.Contains(heldKeys, key) {
			continue
		}
		if err := tx.attachUpload(target, key, allowedMimes); err != nil {
			return err
		}
	}
	releasedKeys := slices.DeleteFunc(heldKeys, func(key string) bool { return slices.Contains(keys, key) })
	if len(releasedKeys) == 0 {
		return nil
	}
	return tx.db.Delete(&model.Attachment{}, "target_id = ? AND media_key IN ?", target.ID, releasedKeys).Error
}

// setAttachment is setAttachments for a target that holds one file, or none if key is empty.
func (tx *transaction) setAttachment(target model.Target, key string, allowedMimes ...string) error {
	if key == "" {
		return tx.setAttachments(target, nil)
	}
	return tx.setAttachments(target, []string{key}, allowedMimes...)
}

func (tx *transaction) attachUpload(target model.Target, key string, allowedMimes []string) error {
	stored, err := tx.findMedia(key)
	if err != nil && !errors.Is(err, model.ErrNotFound) {
		return err
	}
	if stored.UploadedBy != tx.viewer.ID || !slices.Contains(allowedMimes, stored.Mime) {
		return errInvalidMediaKey
	}
	attachment := model.Attachment{MediaKey: key, TargetType: target.Type, TargetID: target.ID}
	return tx.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&attachment).Error
}

// setAvatar makes key, or nothing if it is empty, the image of a user or a student, and returns
// the value for its avatar_url column.
func (tx *transaction) setAvatar(target model.Target, key string) (*string, error) {
	if err := tx.setAttachment(target, key, model.MimeJPEG); err != nil || key == "" {
		return nil, err
	}
	return new("/media/" + key), nil
}
