package model

import "time"

const (
	// HomeSchoolWeekCount is the number of weekly missions of a Session.
	HomeSchoolWeekCount = 17
	// MissionGracePeriod is how long after DueAt a late answer is accepted.
	MissionGracePeriod = 7 * 24 * time.Hour
	// MissionReminderLeadTime is how long before DueAt the reminder is sent.
	MissionReminderLeadTime = 24 * time.Hour

	// The default hours, in the session's time zone, keep both alerts out of the night and fall on
	// the same date in Manila and Seoul.
	defaultMissionOpeningHour = 8
	defaultMissionDueHour     = 21
)

// MissionSchedule holds the dates of a Mission.
type MissionSchedule struct {
	OpensAt Instant `json:"opensAt"`
	DueAt   Instant `json:"dueAt"`
}

// HomeSchoolWeekStart returns the first day of a week. Week 1 starts the day after CampEnd.
func (s Session) HomeSchoolWeekStart(weekNo int) Date { return s.CampEnd.AddDays(1 + 7*(weekNo-1)) }

// HomeSchoolWeekAt returns the week number at now, or 0 outside PhaseHomeSchool. The days between
// the end of the last week and HomeSchoolEnd belong to the last week.
func (s Session) HomeSchoolWeekAt(now Instant) int {
	if s.PhaseAt(now) != PhaseHomeSchool {
		return 0
	}
	return min(countDaysAfterCamp(s, s.DateAt(now).AddDays(-1))/7+1, HomeSchoolWeekCount)
}

// LastHomeSchoolInstant returns the last millisecond of HomeSchoolEnd.
func (s Session) LastHomeSchoolInstant() Instant { return s.GetEndAt().Add(-time.Millisecond) }

// DefaultMissionSchedule returns the dates with which a week's mission is prefilled.
func (s Session) DefaultMissionSchedule(weekNo int) MissionSchedule {
	weekStart := s.HomeSchoolWeekStart(weekNo)
	return MissionSchedule{
		OpensAt: NewInstant(weekStart.StartIn(s.Location()).Add(defaultMissionOpeningHour * time.Hour)),
		DueAt:   NewInstant(weekStart.AddDays(6).StartIn(s.Location()).Add(defaultMissionDueHour * time.Hour)),
	}
}

// Validate returns an error unless the mission opens before it is due, and is due within session.
func (m MissionSchedule) Validate(session Session) error {
	if m.OpensAt < NewInstant(EarliestDate.StartIn(time.UTC)) {
		return NewValidationError("opensAt must not be before %s", EarliestDate)
	}
	if m.DueAt <= m.OpensAt {
		return NewError(KindInvalid, "mission_due_before_opening", "dueAt must be after opensAt")
	}
	if m.DueAt > session.LastHomeSchoolInstant() {
		return NewError(KindInvalid, "mission_due_after_session", "dueAt must not be after homeSchoolEnd %s", session.HomeSchoolEnd).
			WithParams(map[string]string{"homeSchoolEnd": string(session.HomeSchoolEnd)})
	}
	return nil
}

// GetReminderAt returns the instant from which the reminder is due.
func (m MissionSchedule) GetReminderAt() Instant { return m.DueAt.Add(-MissionReminderLeadTime) }

// ClosesAt returns the last instant at which an answer is accepted.
func (m MissionSchedule) ClosesAt(session Session) Instant {
	return min(m.DueAt.Add(MissionGracePeriod), session.LastHomeSchoolInstant())
}

// AcceptsAnswersAt reports whether now is between OpensAt and ClosesAt, inclusive.
func (m MissionSchedule) AcceptsAnswersAt(session Session, now Instant) bool {
	return m.OpensAt <= now && now <= m.ClosesAt(session)
}

// IsLate reports whether the first submission, which is nil without an answer, came after DueAt.
func (m MissionSchedule) IsLate(submittedAt *Instant) bool {
	return submittedAt != nil && *submittedAt > m.DueAt
}

// ShiftSchedule returns the mission's dates in the calendar of destination: the same number of days
// after CampEnd, at the same time of day. Dates that do not fit destination give the week's default.
func (m Mission) ShiftSchedule(source, destination Session) MissionSchedule {
	shiftInstant := func(instant Instant) Instant {
		local := instant.Time().In(source.Location())
		year, month, day := destination.CampEnd.AddDays(countDaysAfterCamp(source, NewDate(local))).StartIn(time.UTC).Date()
		return NewInstant(time.Date(year, month, day, local.Hour(), local.Minute(), local.Second(), local.Nanosecond(), destination.Location()))
	}
	shifted := MissionSchedule{OpensAt: shiftInstant(m.OpensAt), DueAt: shiftInstant(m.DueAt)}
	if shifted.Validate(destination) != nil {
		return destination.DefaultMissionSchedule(m.WeekNo)
	}
	return shifted
}

func countDaysAfterCamp(session Session, date Date) int {
	return int(date.StartIn(time.UTC).Sub(session.CampEnd.StartIn(time.UTC)) / (24 * time.Hour))
}
