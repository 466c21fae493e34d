package model

import "time"

// Receipt records that a user opened a target and, if it is urgent, acknowledged it.
type Receipt struct {
	TargetID       string   `json:"targetId" gorm:"primaryKey"`
	UserID         string   `json:"userId" gorm:"primaryKey"`
	OpenedAt       Instant  `json:"openedAt"`
	LastOpenedAt   Instant  `json:"lastOpenedAt"`
	AcknowledgedAt *Instant `json:"acknowledgedAt,omitempty"`
}

// ReceiptReminderInterval is the least time between two reminders to one parent about one target.
const ReceiptReminderInterval = time.Hour

// ReceiptReminder records the latest reminder to a parent about a target.
type ReceiptReminder struct {
	TargetID   string `gorm:"primaryKey"`
	UserID     string `gorm:"primaryKey"`
	RemindedAt Instant
}
