package model

import (
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone files.
)

// DefaultTimeZone is the zone of a Session that names none.
const DefaultTimeZone = "Asia/Manila"

const homeSchoolMonthCount = 4

// Phase is the stage of a Session on a given day.
type Phase string

// The values of Phase.
const (
	PhaseCamp       Phase = "camp"
	PhaseHomeSchool Phase = "home_school"
	PhaseEnded      Phase = "ended"
)

// Session is one camp and the home school that follows it.
type Session struct {
	ID              string  `json:"id"`
	Name            string  `json:"name"`
	CampStart       Date    `json:"campStart"`
	CampEnd         Date    `json:"campEnd"`
	HomeSchoolEnd   Date    `json:"homeSchoolEnd"`
	CampLat         float64 `json:"campLat"`
	CampLng         float64 `json:"campLng"`
	TimeZone        string  `json:"timeZone"`
	Address         string  `json:"address"`
	EmergencyPhone  string  `json:"emergencyPhone"`
	WeeklyAllowance int     `json:"weeklyAllowance"`
	CreatedAt       Instant `json:"createdAt"`
}

// ComputeHomeSchoolEnd returns the last day of home school for a camp that ends on campEnd.
func ComputeHomeSchoolEnd(campEnd Date) Date { return campEnd.AddMonths(homeSchoolMonthCount) }

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache and a coded error.
func LoadLocation(name string) (*time.Location, error) {
	if cached, found := locationsByName.Load(name); found {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return nil, NewError(KindInvalid, "invalid_time_zone", "timeZone is not an IANA time zone name")
	}
	locationsByName.Store(name, location)
	return location, nil
}

// Location returns the session's time zone, which was validated when it was stored.
func (s Session) Location() *time.Location {
	location, err := LoadLocation(s.TimeZone)
	if err != nil {
		panic("session " + s.ID + " has the invalid time zone " + s.TimeZone)
	}
	return location
}

// DateAt returns the calendar date at the camp at now.
func (s Session) DateAt(now Instant) Date { return NewDate(now.Time().In(s.Location())) }

// GetEndAt returns the first instant of PhaseEnded.
func (s Session) GetEndAt() Instant {
	return NewInstant(s.HomeSchoolEnd.AddDays(1).StartIn(s.Location()))
}

// PhaseAt returns the phase at now. The days before CampStart belong to PhaseCamp.
func (s Session) PhaseAt(now Instant) Phase {
	switch today := s.DateAt(now); {
	case today <= s.CampEnd:
		return PhaseCamp
	case today <= s.HomeSchoolEnd:
		return PhaseHomeSchool
	default:
		return PhaseEnded
	}
}
