package model

// ThreadStatus is the state of a Thread.
type ThreadStatus string

// The values of ThreadStatus.
const (
	ThreadOpen     ThreadStatus = "open"
	ThreadAnswered ThreadStatus = "answered"
	ThreadClosed   ThreadStatus = "closed"
)

// Thread is a question or a request about one child.
type Thread struct {
	ID             string       `json:"id"`
	StudentID      string       `json:"studentId"`
	Category       string       `json:"category" enum:"question,request"`
	Title          string       `json:"title"`
	Body           string       `json:"body"`
	ImageKey       *string      `json:"imageKey,omitempty"`
	Status         ThreadStatus `json:"status" enum:"open,answered,closed"`
	CreatedBy      string       `json:"createdBy"`
	CreatedAt      Instant      `json:"createdAt"`
	LastActivityAt Instant      `json:"lastActivityAt"`
	OpenedAt       Instant      `json:"openedAt" doc:"The time at which the thread last became open."`
}
