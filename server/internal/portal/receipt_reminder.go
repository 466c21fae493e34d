package portal

import (
	"context"

	"gorm.io/gorm/clause"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// ReceiptReminderInput selects the parents to remind.
type ReceiptReminderInput struct {
	ReceiptTarget
	ParentID *string `json:"parentId,omitempty" minLength:"1" maxLength:"64" doc:"Without it, every remindable parent is reminded."`
}

// ReceiptReminderResult counts the parents who were reminded.
type ReceiptReminderResult struct {
	RemindedCount int `json:"remindedCount"`
}

// RemindParents alerts the parents who have not completed an item. It skips those who were reminded
// of it within ReceiptReminderInterval.
func (p *Portal) RemindParents(
	ctx context.Context, user model.User, request Idempotent[ReceiptReminderInput],
) (ReceiptReminderResult, error) {
	input := request.Body
	return runOnce(ctx, p, user, request, func(tx *transaction) (ReceiptReminderResult, error) {
		subject, err := tx.findStaffReceiptSubject(input.toTarget())
		if err != nil {
			return ReceiptReminderResult{}, err
		}
		if err := tx.requireRemindable(subject); err != nil {
			return ReceiptReminderResult{}, err
		}
		parentIDs, err := tx.findRemindableParentIDs(subject, input.ParentID)
		if err != nil || len(parentIDs) == 0 {
			return ReceiptReminderResult{}, err
		}
		return ReceiptReminderResult{RemindedCount: len(parentIDs)}, tx.sendReceiptReminders(subject, parentIDs)
	})
}

// findRemindableParentIDs returns ErrNotFound if onlyParentID is set and not in the viewer's list.
func (s scope) findRemindableParentIDs(subject receiptSubject, onlyParentID *string) ([]string, error) {
	query := s.queryParentReceipts(subject, true)
	if onlyParentID == nil {
		var parentIDs []string
		err := query.Where("remindable").Pluck("parent_id", &parentIDs).Error
		return parentIDs, err
	}
	receipt, err := takeOne[ParentReceipt](query.Where("parent_id = ?", *onlyParentID))
	if err != nil || !receipt.Remindable {
		return nil, err
	}
	return []string{receipt.ParentID}, nil
}

func (tx *transaction) sendReceiptReminders(subject receiptSubject, parentIDs []string) error {
	reminders := make([]model.ReceiptReminder, len(parentIDs))
	isSelected := make(map[string]bool, len(parentIDs))
	for index, parentID := range parentIDs {
		reminders[index] = model.ReceiptReminder{TargetID: subject.target.ID, UserID: parentID, RemindedAt: tx.viewer.Now}
		isSelected[parentID] = true
	}
	upsert := clause.OnConflict{DoUpdates: clause.AssignmentColumns([]string{"reminded_at"})}
	if err := tx.db.Clauses(upsert).Create(&reminders).Error; err != nil {
		return err
	}
	event := subject.reminder
	event.SelectRecipients = alert.ToMatching(func(reader model.User) bool { return isSelected[reader.ID] })
	if err := tx.sendAlerts(event); err != nil {
		return err
	}
	return tx.publishReceiptChange(subject, parentIDs...)
}
