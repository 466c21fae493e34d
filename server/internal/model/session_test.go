package model

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestHomeSchoolEndClampsToTheMonthEnd(t *testing.T) {
	for campEnd, expected := range map[Date]Date{
		"2026-10-31": "2027-02-28", "2027-10-31": "2028-02-29", "2027-01-31": "2027-05-31", "2027-02-28": "2027-06-28",
	} {
		assert.Equal(t, expected, ComputeHomeSchoolEnd(campEnd))
	}
}

func TestPhaseChangesAtMidnightInManilaNotSeoul(t *testing.T) {
	session := Session{CampStart: "2027-01-04", CampEnd: "2027-01-31", HomeSchoolEnd: "2027-05-31", TimeZone: DefaultTimeZone}
	for timestamp, expected := range map[string]Phase{
		"2026-12-01T00:00:00+08:00": PhaseCamp,
		"2027-02-01T00:59:59+09:00": PhaseCamp,
		"2027-02-01T00:00:00+08:00": PhaseHomeSchool,
		"2027-06-01T00:59:59+09:00": PhaseHomeSchool,
		"2027-06-01T00:00:00+08:00": PhaseEnded,
	} {
		now, _ := time.Parse(time.RFC3339, timestamp)
		assert.Equal(t, expected, session.PhaseAt(NewInstant(now)), timestamp)
	}
}
