package model

import "time"

// QuietHours is a daily period, in TimeZone, during which pushes are delayed. It includes Start and
// excludes End, and crosses midnight if End is the earlier.
type QuietHours struct {
	Start    string `json:"start" maxLength:"5" pattern:"^([01][0-9]|2[0-3]):[0-5][0-9]$"`
	End      string `json:"end" maxLength:"5" pattern:"^([01][0-9]|2[0-3]):[0-5][0-9]$"`
	TimeZone string `json:"timeZone" minLength:"1" maxLength:"64" doc:"An IANA time zone name."`
}

// Validate checks the rules that the schema cannot express.
func (q QuietHours) Validate() error {
	if q.Start == q.End {
		return NewError(KindInvalid, "empty_quiet_hours", "start and end must differ")
	}
	_, err := LoadLocation(q.TimeZone)
	return err
}

func (q QuietHours) containsLocalTime(local time.Time) bool {
	timeOfDay := local.Format("15:04")
	if q.Start <= q.End {
		return q.Start <= timeOfDay && timeOfDay < q.End
	}
	return q.Start <= timeOfDay || timeOfDay < q.End
}

// FindNextPushTime returns the first instant, from now on, that is outside the user's quiet hours.
func (u User) FindNextPushTime(now Instant) Instant {
	if u.QuietHours == nil {
		return now
	}
	location, err := LoadLocation(u.QuietHours.TimeZone)
	if err != nil {
		// A zone that a later tzdata no longer knows must not hold pushes back.
		return now
	}
	// Stepping through real minutes stays correct when daylight saving skips or repeats End.
	candidate := now.Time().In(location)
	for u.QuietHours.containsLocalTime(candidate) {
		candidate = candidate.Truncate(time.Minute).Add(time.Minute)
	}
	return NewInstant(candidate)
}
