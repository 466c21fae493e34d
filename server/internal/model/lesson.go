package model

import "time"

// JoinLeadTime is how long before its start a lesson can be joined, and its reminder is sent.
const JoinLeadTime = 10 * time.Minute

// The reasons why a participant cannot join or change a lesson.
var (
	ErrLessonNotOpen   = NewError(KindConflict, "lesson_not_open", "the join window opens 10 minutes before startAt")
	ErrLessonFinished  = NewError(KindConflict, "lesson_finished", "the lesson has ended")
	ErrLessonCancelled = NewError(KindConflict, "lesson_cancelled", "the lesson is cancelled")
)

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
	RemindedAt   *Instant     `json:"-"`
	CreatedAt    Instant      `json:"createdAt"`
}

// GetJoinOpensAt returns the first instant of the join window.
func (l Lesson) GetJoinOpensAt() Instant { return l.StartAt.Add(-JoinLeadTime) }

// GetEndAt returns the first instant after the lesson and its join window.
func (l Lesson) GetEndAt() Instant { return l.StartAt.Add(time.Duration(l.DurationMin) * time.Minute) }

// StatusAt returns the status at now, even if the stored one has not been advanced yet.
func (l Lesson) StatusAt(now Instant) LessonStatus {
	if l.Status != LessonCancelled && now >= l.GetEndAt() {
		return LessonDone
	}
	return l.Status
}

// RequirePending returns an error for a lesson that is cancelled or has ended at now.
func (l Lesson) RequirePending(now Instant) error {
	switch l.StatusAt(now) {
	case LessonCancelled:
		return ErrLessonCancelled
	case LessonDone:
		return ErrLessonFinished
	default:
		return nil
	}
}

// RequireJoinable returns an error unless the lesson is pending and now is in its join window.
func (l Lesson) RequireJoinable(now Instant) error {
	if err := l.RequirePending(now); err != nil {
		return err
	}
	if now < l.GetJoinOpensAt() {
		return ErrLessonNotOpen
	}
	return nil
}

// EventLessonStatus is the socket event whose payload is a LessonStatusEvent.
const EventLessonStatus = "lesson:status"

// LessonStatusEvent tells the readers of a lesson that it was scheduled or has changed.
type LessonStatusEvent struct {
	LessonID  string       `json:"lessonId"`
	StudentID string       `json:"studentId"`
	Status    LessonStatus `json:"status" enum:"scheduled,live,done,cancelled"`
}
