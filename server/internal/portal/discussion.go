package portal

import (
	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// discussion is what differs between the types of record that take comments.
type discussion struct {
	writers     access.Action
	socketEvent string
	// alertEvent lacks Target and CommentID, which CreateComment sets.
	alertEvent alert.Event
	// afterComment, if set, updates the record once the comment is stored.
	afterComment func() error
	// afterRemoval, if set, updates the record once the comment is deleted.
	afterRemoval func(removed CommentView) error
}

// openDiscussion returns an error unless target is readable and its session is writable.
// It writes nothing.
func (tx *transaction) openDiscussion(target model.Target) (discussion, error) {
	switch target.Type {
	case model.TargetUpdate:
		return tx.openUpdateDiscussion(target.ID)
	case model.TargetThread:
		return tx.openThreadDiscussion(target.ID)
	case model.TargetSubmission:
		return tx.openSubmissionDiscussion(target.ID)
	default:
		return discussion{}, model.NewValidationError("targetType %q takes no comments", target.Type)
	}
}

// findCommenterIDs returns the users who have commented under a record.
func (s scope) findCommenterIDs(targetID string) ([]string, error) {
	var userIDs []string
	err := s.db.Model(&model.Comment{}).Where("target_id = ?", targetID).Distinct().Pluck("author_id", &userIDs).Error
	return userIDs, err
}
