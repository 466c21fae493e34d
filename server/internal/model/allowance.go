package model

import "time"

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

// AllowanceValues is the part of an AllowanceEntry that a teacher enters.
type AllowanceValues struct {
	Paid  int     `json:"paid"`
	Spent int     `json:"spent"`
	Note  *string `json:"note,omitempty"`
}

// AllowanceEdit records one correction of an AllowanceEntry.
type AllowanceEdit struct {
	ID        string          `json:"id"`
	EntryID   string          `json:"entryId"`
	OldValues AllowanceValues `json:"oldValues" gorm:"embedded;embeddedPrefix:old_"`
	NewValues AllowanceValues `json:"newValues" gorm:"embedded;embeddedPrefix:new_"`
	EditedBy  string          `json:"editedBy"`
	EditedAt  Instant         `json:"editedAt"`
}

// AllowancePeriod holds the first and the last Monday for which a session accepts an entry.
type AllowancePeriod struct {
	FirstWeekStart Date `json:"firstWeekStart"`
	LastWeekStart  Date `json:"lastWeekStart"`
}

// NewAllowancePeriod returns the weeks that contain a day of the session's camp.
func NewAllowancePeriod(session Session) AllowancePeriod {
	return AllowancePeriod{FirstWeekStart: session.CampStart.WeekStart(), LastWeekStart: session.CampEnd.WeekStart()}
}

// ValidateWeekStart returns an Error unless weekStart is a Monday of the period.
func (p AllowancePeriod) ValidateWeekStart(weekStart Date) error {
	if weekStart != weekStart.WeekStart() {
		return NewError(KindInvalid, "allowance_week_not_monday", "weekStart %s is not a Monday", weekStart)
	}
	if weekStart < p.FirstWeekStart || weekStart > p.LastWeekStart {
		return NewError(KindInvalid, "allowance_week_outside_camp",
			"weekStart %s is not between %s and %s", weekStart, p.FirstWeekStart, p.LastWeekStart)
	}
	return nil
}

// GetWeekNumber returns the number of the week that begins on weekStart. The first week is 1.
func (p AllowancePeriod) GetWeekNumber(weekStart Date) int {
	const week = 7 * 24 * time.Hour
	return int(weekStart.StartIn(time.UTC).Sub(p.FirstWeekStart.StartIn(time.UTC))/week) + 1
}

// ComputeAllowanceBalances sets the Balance of each entry of ledger, which is in week order.
// It stops at the first entry whose balance is negative and returns it; otherwise it returns nil.
func ComputeAllowanceBalances(ledger []AllowanceEntry) *AllowanceEntry {
	balance := 0
	for index := range ledger {
		entry := &ledger[index]
		balance += entry.Paid - entry.Spent
		entry.Balance = balance
		if balance < 0 {
			return entry
		}
	}
	return nil
}
