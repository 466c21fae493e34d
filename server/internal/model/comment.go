package model

// Comment is a message under an update, a thread or a submission.
type Comment struct {
	ID          string     `json:"id"`
	TargetType  TargetType `json:"targetType" enum:"update,thread,submission"`
	TargetID    string     `json:"targetId"`
	AuthorID    string     `json:"authorId"`
	Body        string     `json:"body"`
	Translation *string    `json:"translation,omitempty"`
	CreatedAt   Instant    `json:"createdAt"`
	EditedAt    *Instant   `json:"editedAt,omitempty"`
}

// Target returns the record that the comment is under.
func (c Comment) Target() Target { return c.TargetType.WithID(c.TargetID) }
