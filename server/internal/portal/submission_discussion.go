package portal

import (
	"slices"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// openSubmissionDiscussion prepares a comment under a child's mission. It alerts the parents, the
// child's foreign teachers and earlier commenters.
func (tx *transaction) openSubmissionDiscussion(id string) (discussion, error) {
	write, err := tx.openSubmissionWrite(id)
	if err != nil {
		return discussion{}, err
	}
	commenterIDs, err := tx.findCommenterIDs(id)
	if err != nil {
		return discussion{}, err
	}
	return discussion{
		writers:     model.Roles,
		socketEvent: eventCommentNew,
		alertEvent: alert.Event{
			Type:      model.AlertComment,
			Section:   model.SectionHomeSchool,
			StudentID: &write.student.ID,
			Title:     write.student.FormatText("%s의 미션에 댓글이 달렸어요", "New comment on %s's mission"),
			Detail:    tx.viewer.Byline(),
			SelectRecipients: alert.ToMatching(func(reader model.User) bool {
				return reader.Role == model.RoleParent || reader.Role == model.RoleForeignTeacher || slices.Contains(commenterIDs, reader.ID)
			}),
		},
	}, nil
}
