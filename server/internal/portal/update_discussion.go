package portal

import (
	"slices"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// openUpdateDiscussion prepares a comment under an update. It alerts the parents, the author and
// earlier commenters; or all of the child's teachers if the author is no longer one of them.
func (tx *transaction) openUpdateDiscussion(id string) (discussion, error) {
	update, student, err := tx.findWritableUpdate(id)
	if err != nil {
		return discussion{}, err
	}
	commenterIDs, err := tx.findCommenterIDs(id)
	if err != nil {
		return discussion{}, err
	}
	selectRecipients := func(readers []model.User) []model.User {
		isAuthorAssigned := slices.ContainsFunc(readers, func(reader model.User) bool { return reader.ID == update.AuthorID })
		return alert.ToMatching(func(reader model.User) bool {
			isParticipant := reader.Role == model.RoleParent || reader.ID == update.AuthorID || slices.Contains(commenterIDs, reader.ID)
			return isParticipant || (!isAuthorAssigned && reader.Role != model.RoleAdmin)
		})(readers)
	}
	return discussion{
		writers:     access.CommentOnUpdate,
		socketEvent: eventCommentNew,
		alertEvent: alert.Event{
			Type:             model.AlertComment,
			Section:          update.Kind.Section(),
			StudentID:        &student.ID,
			Title:            student.FormatText("%s의 소식에 댓글이 달렸어요", "New comment on %s's update"),
			Detail:           tx.viewer.Byline(),
			SelectRecipients: selectRecipients,
		},
	}, nil
}
