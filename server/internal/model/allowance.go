package model

// AllowanceEntry is one week of a child's ledger, in whole pesos.
type AllowanceEntry struct {
	ID         string  `json:"id"`
	StudentID  string  `json:"studentId"`
	WeekStart  Date    `json:"weekStart"`
	Paid       int     `json:"paid"`
	Spent      int     `json:"spent"`
	Balance    int     `json:"balance"`
	Note       *string `json:"note,omitempty"`
	RecordedBy string  `json:"recordedBy"`
	CreatedAt  Instant `json:"createdAt"`
}
