package model

// Notice is an announcement for one Session, or for everyone when SessionID is nil.
type Notice struct {
	ID        string   `json:"id"`
	SessionID *string  `json:"sessionId,omitempty"`
	Title     string   `json:"title"`
	Body      string   `json:"body"`
	Pinned    bool     `json:"pinned"`
	Urgent    bool     `json:"urgent"`
	CreatedBy string   `json:"createdBy"`
	CreatedAt Instant  `json:"createdAt"`
	EditedAt  *Instant `json:"editedAt,omitempty"`
}
