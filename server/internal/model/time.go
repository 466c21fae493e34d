package model

import (
	"encoding/json"
	"time"
)

// Clock supplies the current time. Development and tests inject a settable one.
type Clock interface {
	Now() time.Time
}

// SystemClock reads the operating system's time.
type SystemClock struct{}

// Now implements Clock.
func (SystemClock) Now() time.Time { return time.Now() }

// Instant is a point in time: milliseconds since the Unix epoch in SQLite, RFC 3339 UTC in JSON.
type Instant int64

// NewInstant truncates t to milliseconds.
func NewInstant(t time.Time) Instant { return Instant(t.UnixMilli()) }

// Time returns the instant in UTC.
func (i Instant) Time() time.Time { return time.UnixMilli(int64(i)).UTC() }

// Add returns the instant shifted by duration.
func (i Instant) Add(duration time.Duration) Instant { return i + Instant(duration.Milliseconds()) }

// MarshalJSON implements json.Marshaler.
func (i Instant) MarshalJSON() ([]byte, error) {
	return i.Time().AppendFormat(make([]byte, 0, 26), `"2006-01-02T15:04:05.000Z"`), nil
}

// UnmarshalJSON implements json.Unmarshaler.
func (i *Instant) UnmarshalJSON(data []byte) error {
	var parsed time.Time
	if err := json.Unmarshal(data, &parsed); err != nil {
		return err
	}
	*i = NewInstant(parsed)
	return nil
}

// Date is a calendar date, YYYY-MM-DD. Dates compare correctly as strings.
// The API validates the format, so the methods assume it.
type Date string

// The dates that users enter lie in this range. A year outside it is a typing error.
const (
	EarliestDate Date = "2000-01-01"
	LatestDate   Date = "2099-12-31"
)

// NewDate returns the calendar date of t in t's location.
func NewDate(t time.Time) Date { return Date(t.Format(time.DateOnly)) }

// StartIn returns the midnight at which the date begins in location.
func (d Date) StartIn(location *time.Location) time.Time {
	start, _ := time.ParseInLocation(time.DateOnly, string(d), location)
	return start
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.StartIn(time.UTC).AddDate(0, 0, dayCount))
}

// AddMonths returns the date monthCount months later, clamped to the last day of that month.
func (d Date) AddMonths(monthCount int) Date {
	year, month, day := d.StartIn(time.UTC).Date()
	lastDay := time.Date(year, month+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return NewDate(lastDay.AddDate(0, 0, min(day-lastDay.Day(), 0)))
}

// WeekStart returns the Monday on or before the date.
func (d Date) WeekStart() Date {
	daysSinceMonday := (int(d.StartIn(time.UTC).Weekday()) + 6) % 7
	return d.AddDays(-daysSinceMonday)
}
