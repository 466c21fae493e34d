package portal

import (
	"slices"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

const eventThreadReply = "thread:reply"

// openThreadDiscussion prepares a reply, which may change the status of the thread.
func (tx *transaction) openThreadDiscussion(id string) (discussion, error) {
	thread, student, err := tx.findWritableThread(id)
	if err != nil {
		return discussion{}, err
	}
	replierIDs, err := tx.findCommenterIDs(id)
	if err != nil {
		return discussion{}, err
	}
	title := student.FormatText("%s에 대한 문의에 답글이 달렸어요", "New reply to a question about %s")
	if thread.Category == model.ThreadRequest {
		title = student.FormatText("%s에 대한 요청에 답글이 달렸어요", "New reply to a request about %s")
	}
	return discussion{
		writers:     model.Roles,
		socketEvent: eventThreadReply,
		alertEvent:  buildThreadEvent(thread, title, replierIDs),
		afterComment: func() error {
			thread.RecordReply(tx.viewer.Role, tx.viewer.Now)
			return tx.saveThread(thread)
		},
		afterRemoval: func(removed CommentView) error { return tx.reopenUnansweredThread(thread, removed) },
	}, nil
}

// reopenUnansweredThread returns an answered thread to its position in the inbox if removed was the
// only staff reply to the parent's latest message.
func (tx *transaction) reopenUnansweredThread(thread model.Thread, removed CommentView) error {
	wasAnswer := removed.Author.Role != model.RoleParent && thread.ParentMessageAt != nil && removed.CreatedAt >= *thread.ParentMessageAt
	if !wasAnswer || thread.Status != model.ThreadAnswered {
		return nil
	}
	otherAnswer, err := findFirst[CommentView](tx.queryCommentViews().
		Where("comments.target_id = ? AND comments.created_at >= ? AND author.role != ?", thread.ID, *thread.ParentMessageAt, model.RoleParent))
	if err != nil || otherAnswer != nil {
		return err
	}
	return tx.db.Model(&thread).Update("status", model.ThreadOpen).Error
}

// buildThreadEvent returns the event that alerts the child's parents and teachers. An admin is
// alerted if the child has no teacher, or if the admin created thread or is among replierIDs.
func buildThreadEvent(thread model.Thread, title model.LocalizedText, replierIDs []string) alert.Event {
	selectRecipients := func(readers []model.User) []model.User {
		hasTeacher := len(alert.ToRoles(model.RoleKoreanTeacher, model.RoleForeignTeacher)(readers)) > 0
		return alert.ToMatching(func(reader model.User) bool {
			isParticipant := reader.ID == thread.CreatedBy || slices.Contains(replierIDs, reader.ID)
			return reader.Role != model.RoleAdmin || isParticipant || !hasTeacher
		})(readers)
	}
	return alert.Event{
		Type:             model.AlertThread,
		Section:          model.SectionQuestions,
		Target:           model.TargetThread.WithID(thread.ID),
		StudentID:        &thread.StudentID,
		Title:            title,
		Detail:           model.NewVerbatimText(thread.Title),
		SelectRecipients: selectRecipients,
	}
}
