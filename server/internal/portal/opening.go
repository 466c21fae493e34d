package portal

import (
	"context"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"anbu/server/internal/model"
)

// receiptTargetTypes are the records whose readers are shown who has opened them.
var receiptTargetTypes = []model.TargetType{model.TargetUpdate, model.TargetNotice, model.TargetThread}

// OpeningInput states that the user has seen a record that an alert can open.
type OpeningInput struct {
	TargetType       model.TargetType `json:"targetType" enum:"student,update,thread,allowance,notice,photo_batch,document,submission,lesson"`
	TargetID         string           `json:"targetId" maxLength:"64"`
	IncludesComments bool             `json:"includesComments,omitempty" doc:"Whether the comments were on screen too."`
}

// RecordOpening marks a record's alerts read and, if its type has receipts, stores the user's.
func (p *Portal) RecordOpening(ctx context.Context, user model.User, input OpeningInput) error {
	target := input.TargetType.WithID(input.TargetID)
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		if err := tx.requireReadable(target); err != nil {
			return err
		}
		if err := tx.markTargetRead(target, input.IncludesComments); err != nil || !slices.Contains(receiptTargetTypes, target.Type) {
			return err
		}
		if err := tx.publishOpening(target); err != nil {
			return err
		}
		return tx.storeReceipt(target)
	})
}

func (tx *transaction) markTargetRead(target model.Target, includesComments bool) error {
	alerts := tx.queryAlerts().Where("alerts.target_id = ?", target.ID)
	if !includesComments {
		alerts = alerts.Where("alerts.comment_id IS NULL")
	}
	return tx.markRead(alerts)
}

func (tx *transaction) storeReceipt(target model.Target) error {
	receipt := model.Receipt{TargetID: target.ID, UserID: tx.viewer.ID, OpenedAt: tx.viewer.Now, LastOpenedAt: tx.viewer.Now}
	upsert := clause.OnConflict{DoUpdates: clause.AssignmentColumns([]string{"last_opened_at"})}
	return tx.db.Clauses(upsert).Create(&receipt).Error
}

// publishOpening tells parents that staff have seen a question, and staff that a parent has opened
// an update or a notice for the first time. It must run before storeReceipt.
func (tx *transaction) publishOpening(target model.Target) error {
	isParent := tx.viewer.Role == model.RoleParent
	if !isParent && target.Type == model.TargetThread {
		return tx.publishChange(target)
	}
	if !isParent || target.Type == model.TargetThread {
		return nil
	}
	if receipt, err := findFirst[model.Receipt](tx.queryOwnReceipt(target)); err != nil || receipt != nil {
		return err
	}
	subject, err := tx.findReceiptSubject(target)
	if err != nil {
		return err
	}
	return tx.publishReceiptChange(subject, tx.viewer.ID)
}

func (s scope) queryOwnReceipt(target model.Target) *gorm.DB {
	return s.db.Model(&model.Receipt{}).Where("target_id = ? AND user_id = ?", target.ID, s.viewer.ID)
}
