package portal

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// ParentReceipt is one parent's state for an update or a notice.
type ParentReceipt struct {
	ParentID       string              `json:"parentId"`
	DisplayName    string              `json:"displayName"`
	AvatarURL      *string             `json:"avatarUrl,omitempty"`
	Children       []model.StudentName `json:"children" gorm:"serializer:json" doc:"The children whom the item concerns and the viewer may see."`
	OpenedAt       *model.Instant      `json:"openedAt,omitempty"`
	AcknowledgedAt *model.Instant      `json:"acknowledgedAt,omitempty"`
	RemindedAt     *model.Instant      `json:"remindedAt,omitempty"`
	Completed      bool                `json:"completed" doc:"Acknowledged if the item is urgent, otherwise opened."`
	Remindable     bool                `json:"remindable" doc:"Whether a reminder sent now would reach this parent."`
}

// ReceiptCounts summarizes every page of a ReceiptList.
type ReceiptCounts struct {
	ParentCount       int `json:"parentCount"`
	OpenedCount       int `json:"openedCount"`
	AcknowledgedCount int `json:"acknowledgedCount"`
	RemindableCount   int `json:"remindableCount"`
}

// ReceiptList is one page of the parents of an update or a notice.
type ReceiptList struct {
	Page[ParentReceipt]
	Counts ReceiptCounts `json:"counts"`
	Urgent bool          `json:"urgent"`
}

// ReceiptFilter holds the query parameters of ListReceipts.
type ReceiptFilter struct {
	PageRequest
	ReceiptTarget
}

var receiptsIncompleteFirst = ordering[ParentReceipt]{
	columns: []string{"completed", "display_name", "parent_id"},
	getSortKey: func(receipt ParentReceipt) []any {
		return []any{receipt.Completed, receipt.DisplayName, receipt.ParentID}
	},
}

// ListReceipts returns the parents of an item, first those who have not completed it, each by name.
func (p *Portal) ListReceipts(ctx context.Context, user model.User, filter ReceiptFilter) (ReceiptList, error) {
	s := p.openReader(ctx, user)
	subject, err := s.findStaffReceiptSubject(filter.toTarget())
	if err != nil {
		return ReceiptList{}, err
	}
	refusal := s.requireRemindable(subject)
	if refusal != nil && !errors.Is(refusal, model.ErrSessionEnded) {
		return ReceiptList{}, refusal
	}
	mayRemind := refusal == nil
	list := ReceiptList{Urgent: subject.urgent}
	err = s.queryParentReceipts(subject, mayRemind).Select(`count(*) AS parent_count, count(opened_at) AS opened_count,
		count(acknowledged_at) AS acknowledged_count, count(*) FILTER (WHERE remindable) AS remindable_count`).
		Take(&list.Counts).Error
	if err != nil {
		return ReceiptList{}, err
	}
	list.Page, err = findPage(s.queryParentReceipts(subject, mayRemind), filter.PageRequest, receiptsIncompleteFirst)
	return list, err
}

func (s scope) findStaffReceiptSubject(target model.Target) (receiptSubject, error) {
	subject, err := s.findReceiptSubject(target)
	if err != nil {
		return receiptSubject{}, err
	}
	return subject, s.viewer.Require(access.ViewReceipts)
}

// requireRemindable returns ErrSessionEnded if subject is read-only for the viewer.
func (s scope) requireRemindable(subject receiptSubject) error {
	if subject.sessionID == nil {
		return nil
	}
	_, err := s.findWritableSession(*subject.sessionID)
	return err
}

// queryParentReceipts selects one ParentReceipt for each active parent of the subject's students
// whom the viewer may see.
func (s scope) queryParentReceipts(subject receiptSubject, mayRemind bool) *gorm.DB {
	isCompleted := "receipts.opened_at IS NOT NULL"
	if subject.urgent {
		isCompleted = "receipts.acknowledged_at IS NOT NULL"
	}
	// The CAST gives completed the affinity that the comparison with a cursor needs.
	columns := `parent.id AS parent_id, parent.display_name, parent.avatar_url,
		json_group_array(json_object('name', students.name, 'englishName', students.english_name) ORDER BY students.name) AS children,
		receipts.opened_at, receipts.acknowledged_at, reminder.reminded_at,
		CAST(` + isCompleted + ` AS INTEGER) AS completed,
		(? AND NOT (` + isCompleted + `) AND (reminder.reminded_at IS NULL OR reminder.reminded_at <= ?)) AS remindable`
	rows := s.queryAudienceLinks(subject).
		Select(columns, mayRemind, s.viewer.Now.Add(-model.ReceiptReminderInterval)).
		Joins("JOIN users parent ON parent.id = link.user_id").
		Joins("LEFT JOIN receipts ON receipts.target_id = ? AND receipts.user_id = parent.id", subject.target.ID).
		Joins("LEFT JOIN receipt_reminders reminder ON reminder.target_id = ? AND reminder.user_id = parent.id", subject.target.ID).
		Where("parent.role = ? AND parent.deactivated_at IS NULL", model.RoleParent).
		Group("parent.id")
	return s.db.Table("(?) AS parent_receipts", rows)
}
