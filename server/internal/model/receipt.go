package model

// Receipt records that a user opened a target and, if it is urgent, acknowledged it.
type Receipt struct {
	TargetID       string   `json:"targetId" gorm:"primaryKey"`
	UserID         string   `json:"userId" gorm:"primaryKey"`
	OpenedAt       Instant  `json:"openedAt"`
	LastOpenedAt   Instant  `json:"lastOpenedAt"`
	AcknowledgedAt *Instant `json:"acknowledgedAt,omitempty"`
}
