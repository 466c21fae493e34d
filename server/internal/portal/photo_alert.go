package portal

import (
	"fmt"
	"slices"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// photoSummary describes the part of a batch that one parent may see. It is the text of the alert.
type photoSummary struct {
	photoCount int
	caption    string
}

func (s photoSummary) formatTitle() model.LocalizedText {
	title := model.LocalizedText{Korean: fmt.Sprintf("새 사진 %d장", s.photoCount), English: fmt.Sprintf("%d new photos", s.photoCount)}
	if s.photoCount == 1 {
		title.English = "1 new photo"
	}
	return title
}

// groupByPhotoSummary groups parentIDs, who belong to the batch's session, by what they may see of it.
func (s scope) groupByPhotoSummary(batchID string, parentIDs []string) (map[photoSummary][]string, error) {
	if len(parentIDs) == 0 {
		return nil, nil
	}
	var photos []model.Photo
	if err := s.db.Select("id", "caption").Where("batch_id = ?", batchID).Order("id").Find(&photos).Error; err != nil {
		return nil, err
	}
	grants, err := access.FindPhotoGrants(s.db, batchID)
	groups := map[photoSummary][]string{}
	for _, parentID := range parentIDs {
		var summary photoSummary
		for _, photo := range photos {
			if !grants.Permits(parentID, photo.ID) {
				continue
			}
			summary.photoCount++
			if summary.caption == "" && photo.Caption != nil {
				summary.caption = *photo.Caption
			}
		}
		groups[summary] = append(groups[summary], parentID)
	}
	return groups, err
}

func (s scope) findPhotoAlertUserIDs(batchID string) ([]string, error) {
	var userIDs []string
	err := s.db.Model(&model.Alert{}).Where("target_id = ?", batchID).Pluck("user_id", &userIDs).Error
	return userIDs, err
}

// sendPhotoAlerts alerts each parent who may read batch and has no alert for it.
func (tx *transaction) sendPhotoAlerts(batch model.PhotoBatch) error {
	target := model.TargetPhotoBatch.WithID(batch.ID)
	alertedIDs, err := tx.findPhotoAlertUserIDs(batch.ID)
	if err != nil {
		return err
	}
	readers, err := access.FindReaders(tx.db, target, tx.viewer.Now)
	if err != nil {
		return err
	}
	var parentIDs []string
	for _, reader := range readers {
		if reader.Role == model.RoleParent && !slices.Contains(alertedIDs, reader.ID) {
			parentIDs = append(parentIDs, reader.ID)
		}
	}
	groups, err := tx.groupByPhotoSummary(batch.ID, parentIDs)
	if err != nil {
		return err
	}
	for summary, recipientIDs := range groups {
		err := tx.sendAlerts(alert.Event{
			Type:             model.AlertPhoto,
			Section:          model.SectionGallery,
			Target:           target,
			SessionID:        &batch.SessionID,
			Title:            summary.formatTitle(),
			Detail:           model.NewVerbatimText(summary.caption),
			SelectRecipients: alert.ToMatching(func(reader model.User) bool { return slices.Contains(recipientIDs, reader.ID) }),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// refreshPhotoAlerts rewrites a batch's alerts to what each recipient may see now, and deletes the
// alerts of those who may see nothing. It sends no push.
func (tx *transaction) refreshPhotoAlerts(batchID string) error {
	alertedIDs, err := tx.findPhotoAlertUserIDs(batchID)
	if err != nil {
		return err
	}
	groups, err := tx.groupByPhotoSummary(batchID, alertedIDs)
	if err != nil {
		return err
	}
	for summary, userIDs := range groups {
		alerts := tx.db.Model(&model.Alert{}).Where("target_id = ? AND user_id IN ?", batchID, userIDs)
		if summary.photoCount == 0 {
			err = alerts.Delete(&model.Alert{}).Error
		} else {
			err = alerts.Select("title_korean", "title_english", "detail_korean", "detail_english").
				Updates(model.Alert{Titles: summary.formatTitle(), Details: model.NewVerbatimText(summary.caption)}).Error
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// refreshStudentPhotoAlerts runs refreshPhotoAlerts for each batch in which a child is tagged.
// It follows a change of the child's consent or parents.
func (tx *transaction) refreshStudentPhotoAlerts(studentID string) error {
	var batchIDs []string
	err := tx.db.Model(&model.Photo{}).Where("id IN (SELECT photo_id FROM photo_tags WHERE student_id = ?)", studentID).
		Distinct().Pluck("batch_id", &batchIDs).Error
	if err != nil {
		return err
	}
	for _, batchID := range batchIDs {
		if err := tx.refreshPhotoAlerts(batchID); err != nil {
			return err
		}
	}
	return nil
}
