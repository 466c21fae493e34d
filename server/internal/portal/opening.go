package portal

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"anbu/server/internal/model"
)

// OpeningInput states that the user has seen a record.
type OpeningInput struct {
	model.Target
	IncludesComments bool `json:"includesComments,omitempty" doc:"Whether the comments were on screen too."`
}

// RecordOpening stores the user's read receipt for a record and marks its alerts read.
func (p *Portal) RecordOpening(ctx context.Context, user model.User, input OpeningInput) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		if err := tx.requireReadable(input.Target); err != nil {
			return err
		}
		if err := tx.publishOpening(input.Target); err != nil {
			return err
		}
		return tx.storeOpening(input)
	})
}

func (tx *transaction) storeOpening(input OpeningInput) error {
	receipt := model.Receipt{TargetID: input.ID, UserID: tx.viewer.ID, OpenedAt: tx.viewer.Now, LastOpenedAt: tx.viewer.Now}
	upsert := clause.OnConflict{DoUpdates: clause.AssignmentColumns([]string{"last_opened_at"})}
	if err := tx.db.Clauses(upsert).Create(&receipt).Error; err != nil {
		return err
	}
	alerts := tx.queryAlerts().Where("alerts.target_id = ?", input.ID)
	if !input.IncludesComments {
		alerts = alerts.Where("alerts.comment_id IS NULL")
	}
	return tx.markRead(alerts)
}

// publishOpening tells parents that staff have seen a question, and staff that a parent has opened
// an update or a notice for the first time. It must run before storeOpening.
func (tx *transaction) publishOpening(target model.Target) error {
	isParent := tx.viewer.Role == model.RoleParent
	if !isParent && target.Type == model.TargetThread {
		return tx.publishChange(target)
	}
	if !isParent || (target.Type != model.TargetUpdate && target.Type != model.TargetNotice) {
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
