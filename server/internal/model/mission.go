package model

// Mission is one week's home-school task for a Session.
type Mission struct {
	ID             string   `json:"id"`
	SessionID      string   `json:"sessionId"`
	WeekNo         int      `json:"weekNo"`
	Title          string   `json:"title"`
	Body           string   `json:"body"`
	AttachmentKeys []string `json:"attachmentKeys" gorm:"serializer:json"`
	OpensAt        Instant  `json:"opensAt"`
	DueAt          Instant  `json:"dueAt"`
	CreatedBy      string   `json:"createdBy"`
	CreatedAt      Instant  `json:"createdAt"`
	// Each flag is set once its alert was sent, or skipped as obsolete.
	OpeningAlertDone bool `json:"-"`
	ReminderDone     bool `json:"-"`
}

// Schedule returns the mission's dates.
func (m Mission) Schedule() MissionSchedule {
	return MissionSchedule{OpensAt: m.OpensAt, DueAt: m.DueAt}
}

// SubmissionStatus is the state of a Submission.
type SubmissionStatus string

// The values of SubmissionStatus.
const (
	SubmissionNotStarted SubmissionStatus = "not_started"
	SubmissionSubmitted  SubmissionStatus = "submitted"
	SubmissionReviewed   SubmissionStatus = "reviewed"
)

// Submission is one child's answer to a Mission. It exists, as not_started, before the child answers.
type Submission struct {
	ID          string           `json:"id"`
	MissionID   string           `json:"missionId"`
	StudentID   string           `json:"studentId"`
	Answer      string           `json:"answer"`
	ImageKeys   []string         `json:"imageKeys" gorm:"serializer:json"`
	Status      SubmissionStatus `json:"status" enum:"not_started,submitted,reviewed"`
	Score       *int             `json:"score,omitempty"`
	Feedback    *string          `json:"feedback,omitempty"`
	SubmittedAt *Instant         `json:"submittedAt,omitempty" doc:"The time of the first submission. Edits keep it."`
	ReviewedAt  *Instant         `json:"reviewedAt,omitempty"`
	ReviewedBy  *string          `json:"reviewedBy,omitempty"`
	Revision    int              `json:"revision" doc:"Increases with each change of the answer. A review names the revision that it marks."`
}
