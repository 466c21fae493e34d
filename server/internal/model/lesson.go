package model

// LessonStatus is the state of a Lesson.
type LessonStatus string

// The values of LessonStatus.
const (
	LessonScheduled LessonStatus = "scheduled"
	LessonLive      LessonStatus = "live"
	LessonDone      LessonStatus = "done"
	LessonCancelled LessonStatus = "cancelled"
)

// Lesson is a one-to-one video call between a child and a foreign teacher.
type Lesson struct {
	ID           string       `json:"id"`
	StudentID    string       `json:"studentId"`
	TeacherID    string       `json:"teacherId"`
	StartAt      Instant      `json:"startAt"`
	DurationMin  int          `json:"durationMin"`
	RoomName     string       `json:"roomName"`
	Status       LessonStatus `json:"status" enum:"scheduled,live,done,cancelled"`
	RecordingKey *string      `json:"recordingKey,omitempty"`
	CreatedAt    Instant      `json:"createdAt"`
}
