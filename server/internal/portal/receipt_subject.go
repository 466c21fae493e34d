package portal

import (
	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

const eventReceiptsChanged = "receipts:changed"

// ReceiptTarget names an update or a notice, in a query or in a body.
type ReceiptTarget struct {
	TargetType model.TargetType `json:"targetType" query:"targetType" enum:"update,notice" required:"true"`
	TargetID   string           `json:"targetId" query:"targetId" maxLength:"64" required:"true"`
}

func (r ReceiptTarget) toTarget() model.Target { return r.TargetType.WithID(r.TargetID) }

// receiptSubject is what receipts need to know about an update or a notice.
type receiptSubject struct {
	target model.Target
	urgent bool
	// studentID is set for an update. sessionID is nil only for a notice to everyone.
	studentID, sessionID *string
	// reminder is the event that reminds a parent. The caller selects its recipients.
	reminder alert.Event
}

// findReceiptSubject loads an update or a notice that the viewer may read.
func (s scope) findReceiptSubject(target model.Target) (receiptSubject, error) {
	if target.Type == model.TargetNotice {
		notice, err := findReadable[model.Notice](s, target)
		if err != nil {
			return receiptSubject{}, err
		}
		reminder := buildNoticeEvent(notice)
		reminder.Title = model.LocalizedText{Korean: "아직 확인하지 않은 공지가 있어요", English: "Reminder: a notice is waiting for you"}
		return receiptSubject{target: target, urgent: notice.Urgent, sessionID: notice.SessionID, reminder: reminder}, nil
	}
	update, err := findReadable[model.Update](s, target)
	if err != nil {
		return receiptSubject{}, err
	}
	student, err := findReadable[model.Student](s, model.TargetStudent.WithID(update.StudentID))
	if err != nil {
		return receiptSubject{}, err
	}
	reminder := buildUpdateEvent(update, student, s.viewer.User)
	reminder.Title = student.FormatText("아직 확인하지 않은 %s의 소식이 있어요", "Reminder: an update on %s is waiting for you")
	return receiptSubject{
		target: target, urgent: update.Urgent, studentID: &student.ID, sessionID: &student.SessionID, reminder: reminder,
	}, nil
}

// queryAudienceLinks selects, as link, the links of the students whom subject concerns and the
// viewer may see.
func (s scope) queryAudienceLinks(subject receiptSubject) *gorm.DB {
	query := s.queryReadable(model.TargetStudent).Joins("JOIN active_links link ON link.student_id = students.id")
	if subject.studentID != nil {
		query = query.Where("students.id = ?", *subject.studentID)
	}
	if subject.sessionID != nil {
		query = query.Where("students.session_id = ?", *subject.sessionID)
	}
	return query
}

// publishReceiptChange tells the staff whose receipt list holds any of parentIDs to load it again.
// Other parents never learn of a receipt.
func (tx *transaction) publishReceiptChange(subject receiptSubject, parentIDs ...string) error {
	children := tx.queryAudienceLinks(subject).Where("link.user_id IN ?", parentIDs).Select("students.id")
	var staffIDs []string
	err := tx.db.Model(&model.User{}).
		Where("role IN ? AND deactivated_at IS NULL", []model.Role(access.ViewReceipts)).
		Where("(role = ? OR id IN (SELECT user_id FROM active_links WHERE student_id IN (?)))", model.RoleAdmin, children).
		Pluck("id", &staffIDs).Error
	tx.emit(staffIDs, eventReceiptsChanged, subject.target)
	return err
}
