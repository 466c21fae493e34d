package model

// AuditEntry records an admin's removal or a change to access. It holds ids and no personal data.
type AuditEntry struct {
	ID         string     `json:"id"`
	ActorID    string     `json:"actorId"`
	Action     string     `json:"action" doc:"A stable identifier, such as link_parent, that the app translates."`
	TargetType TargetType `json:"targetType" enum:"user,session,student,update,thread,allowance,notice,photo,photo_batch,document,mission,submission,lesson"`
	TargetID   string     `json:"targetId"`
	RelatedID  *string    `json:"relatedId,omitempty" doc:"The second record, such as the user of a link."`
	CreatedAt  Instant    `json:"createdAt"`
}
