package model

// HealthNote is what a child's parents tell the teachers about allergies and medication.
type HealthNote struct {
	StudentID  string `gorm:"primaryKey"`
	Allergies  string
	Medication string
	// Revision counts the changes, so that one parent cannot overwrite the other's unseen edit.
	Revision int
	EditedBy string
	EditedAt Instant
}
