package model

// AuditEntry records an admin's removal or a change to access. It holds ids and no personal data.
type AuditEntry struct {
	ID         string     `json:"id"`
	ActorID    string     `json:"actorId"`
	Action     string     `json:"action"`
	TargetType TargetType `json:"targetType"`
	TargetID   string     `json:"targetId"`
	RelatedID  *string    `json:"relatedId,omitempty" doc:"The second record, such as the user of a link."`
	CreatedAt  Instant    `json:"createdAt"`
}
