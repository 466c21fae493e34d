package portal

import (
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// openSubmissionDiscussion prepares a comment under a child's answer to a mission.
func (tx *transaction) openSubmissionDiscussion(id string) (discussion, error) {
	submission, err := findReadable[model.Submission](tx.scope, model.TargetSubmission.WithID(id))
	if err != nil {
		return discussion{}, err
	}
	student, err := tx.findWritableStudent(submission.StudentID)
	if err != nil {
		return discussion{}, err
	}
	return discussion{
		writers:     model.Roles,
		socketEvent: eventCommentNew,
		alertEvent: alert.Event{
			Type:             model.AlertComment,
			Section:          model.SectionHomeSchool,
			StudentID:        &student.ID,
			Title:            student.FormatText("%s의 미션에 댓글이 달렸어요", "New comment on %s's mission"),
			Detail:           tx.viewer.Byline(),
			SelectRecipients: alert.ToRoles(model.RoleParent, model.RoleForeignTeacher),
		},
	}, nil
}
