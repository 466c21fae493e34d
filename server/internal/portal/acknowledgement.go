package portal

import (
	"context"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

var errNotUrgent = model.NewError(model.KindConflict, "not_urgent", "only an urgent item can be acknowledged")

// Acknowledgement is the viewer's state for an update or a notice.
type Acknowledgement struct {
	Required       bool           `json:"required" doc:"Whether the item asks this viewer to acknowledge it. It stays true afterwards."`
	AcknowledgedAt *model.Instant `json:"acknowledgedAt,omitempty"`
}

// GetAcknowledgement reports whether the user must acknowledge an item, and has done so.
func (p *Portal) GetAcknowledgement(ctx context.Context, user model.User, input ReceiptTarget) (Acknowledgement, error) {
	s := p.openReader(ctx, user)
	subject, err := s.findReceiptSubject(input.toTarget())
	if err != nil {
		return Acknowledgement{}, err
	}
	acknowledgement := Acknowledgement{Required: subject.urgent && s.viewer.Can(access.AcknowledgeUrgentItem)}
	receipt, err := findFirst[model.Receipt](s.queryOwnReceipt(subject.target))
	if receipt != nil {
		acknowledgement.AcknowledgedAt = receipt.AcknowledgedAt
	}
	return acknowledgement, err
}

// AcknowledgeUrgentItem stores a parent's acknowledgement, which is also an opening. A repeat keeps
// the first time.
func (p *Portal) AcknowledgeUrgentItem(ctx context.Context, user model.User, input ReceiptTarget) (Acknowledgement, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		subject, err := tx.findReceiptSubject(input.toTarget())
		if err != nil {
			return err
		}
		if err := tx.viewer.Require(access.AcknowledgeUrgentItem); err != nil {
			return err
		}
		if !subject.urgent {
			return errNotUrgent
		}
		if err := tx.markTargetRead(subject.target, false); err != nil {
			return err
		}
		if err := tx.storeReceipt(subject.target); err != nil {
			return err
		}
		result := tx.queryOwnReceipt(subject.target).Where("acknowledged_at IS NULL").Update("acknowledged_at", tx.viewer.Now)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		// The parent's other phones stop asking too.
		tx.emit([]string{user.ID}, eventReceiptsChanged, subject.target)
		return tx.publishReceiptChange(subject, user.ID)
	})
	if err != nil {
		return Acknowledgement{}, err
	}
	return p.GetAcknowledgement(ctx, user, input)
}
