package portal

import (
	"context"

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
		receipt := model.Receipt{TargetID: input.ID, UserID: user.ID, OpenedAt: tx.viewer.Now, LastOpenedAt: tx.viewer.Now}
		upsert := clause.OnConflict{DoUpdates: clause.AssignmentColumns([]string{"last_opened_at"})}
		if err := tx.db.Clauses(upsert).Create(&receipt).Error; err != nil {
			return err
		}
		// A parent sees at once that staff have seen a question.
		if input.Type == model.TargetThread && user.Role != model.RoleParent {
			if err := tx.publishChange(input.Target); err != nil {
				return err
			}
		}
		alerts := tx.queryAlerts().Where("alerts.target_id = ?", input.ID)
		if !input.IncludesComments {
			alerts = alerts.Where("alerts.comment_id IS NULL")
		}
		return tx.markRead(alerts)
	})
}
