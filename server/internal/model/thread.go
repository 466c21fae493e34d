package model

// ThreadStatus is the state of a Thread.
type ThreadStatus string

// The values of ThreadStatus.
const (
	ThreadOpen     ThreadStatus = "open"
	ThreadAnswered ThreadStatus = "answered"
	ThreadClosed   ThreadStatus = "closed"
)

// ThreadCategory states what the creator of a Thread asks for.
type ThreadCategory string

// The values of ThreadCategory.
const (
	ThreadQuestion ThreadCategory = "question"
	ThreadRequest  ThreadCategory = "request"
)

// Thread is a question or a request about one child.
type Thread struct {
	ID             string         `json:"id"`
	StudentID      string         `json:"studentId"`
	Category       ThreadCategory `json:"category" enum:"question,request"`
	Title          string         `json:"title"`
	Body           string         `json:"body"`
	ImageKey       *string        `json:"imageKey,omitempty"`
	Status         ThreadStatus   `json:"status" enum:"open,answered,closed"`
	CreatedBy      string         `json:"createdBy"`
	CreatedAt      Instant        `json:"createdAt"`
	EditedAt       *Instant       `json:"editedAt,omitempty"`
	LastActivityAt Instant        `json:"lastActivityAt"`
	OpenedAt       Instant        `json:"openedAt" doc:"The time at which the thread last became open, or first got a parent's message."`
	// ParentMessageAt is the time of the latest message by a parent, or nil if only staff have written.
	ParentMessageAt *Instant `json:"-"`
}

// SetStatus changes the status at now. Setting the current status changes nothing.
func (t *Thread) SetStatus(status ThreadStatus, now Instant) {
	if status == t.Status {
		return
	}
	t.Status, t.LastActivityAt = status, now
	if status == ThreadOpen {
		t.OpenedAt = now
	}
}

// RecordReply applies a reply at now. A parent's reply opens the thread from any status; a staff
// reply turns an open thread into an answered one.
func (t *Thread) RecordReply(authorRole Role, now Instant) {
	t.LastActivityAt = now
	if authorRole != RoleParent {
		if t.Status == ThreadOpen {
			t.SetStatus(ThreadAnswered, now)
		}
		return
	}
	// A thread that staff started has not waited for an answer before the first parent writes.
	if t.ParentMessageAt == nil {
		t.OpenedAt = now
	}
	t.ParentMessageAt = &now
	t.SetStatus(ThreadOpen, now)
}
