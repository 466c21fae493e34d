package portal

import (
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

const eventThreadReply = "thread:reply"

// openThreadDiscussion prepares a reply. A parent's reply opens the thread from any status; a
// staff reply turns an open thread into an answered one.
func (tx *transaction) openThreadDiscussion(id string) (discussion, error) {
	thread, err := findReadable[model.Thread](tx.scope, model.TargetThread.WithID(id))
	if err != nil {
		return discussion{}, err
	}
	student, err := tx.findWritableStudent(thread.StudentID)
	if err != nil {
		return discussion{}, err
	}
	return discussion{
		writers:     model.Roles,
		socketEvent: eventThreadReply,
		alertEvent: alert.Event{
			Type:             model.AlertThread,
			Section:          model.SectionQuestions,
			StudentID:        &student.ID,
			Title:            student.FormatText("%s의 문의에 답글이 달렸어요", "New reply about %s"),
			Detail:           model.NewVerbatimText(thread.Title),
			SelectRecipients: selectThreadRecipients,
		},
		afterComment: func() error {
			isParent, isOpen := tx.viewer.Role == model.RoleParent, thread.Status == model.ThreadOpen
			if isParent && !isOpen {
				thread.Status, thread.OpenedAt = model.ThreadOpen, tx.viewer.Now
			} else if !isParent && isOpen {
				thread.Status = model.ThreadAnswered
			}
			thread.LastActivityAt = tx.viewer.Now
			return tx.db.Save(&thread).Error
		},
	}, nil
}

// selectThreadRecipients selects the parents and the teachers, or the admins if there is no teacher.
func selectThreadRecipients(readers []model.User) []model.User {
	if len(alert.ToRoles(model.RoleKoreanTeacher, model.RoleForeignTeacher)(readers)) == 0 {
		return readers
	}
	return alert.ToRoles(model.RoleParent, model.RoleKoreanTeacher, model.RoleForeignTeacher)(readers)
}
