package model

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNextPushTimeIsTheEndOfQuietHours(t *testing.T) {
	seoulNight := QuietHours{Start: "22:00", End: "07:00", TimeZone: "Asia/Seoul"}
	manilaNoon := QuietHours{Start: "12:00", End: "13:30", TimeZone: "Asia/Manila"}
	newYorkUntil := func(end string) QuietHours { return QuietHours{Start: "22:00", End: end, TimeZone: "America/New_York"} }
	for name, scenario := range map[string]struct {
		hours         QuietHours
		now, expected string
	}{
		"before the start":      {seoulNight, "2027-01-15T21:59:59+09:00", "2027-01-15T21:59:59+09:00"},
		"at the start":          {seoulNight, "2027-01-15T22:00:00+09:00", "2027-01-16T07:00:00+09:00"},
		"after midnight":        {seoulNight, "2027-01-16T06:59:30+09:00", "2027-01-16T07:00:00+09:00"},
		"at the end":            {seoulNight, "2027-01-16T07:00:00+09:00", "2027-01-16T07:00:00+09:00"},
		"inside a daytime span": {manilaNoon, "2027-01-15T12:10:00+08:00", "2027-01-15T13:30:00+08:00"},
		"after a daytime span":  {manilaNoon, "2027-01-15T23:00:00+08:00", "2027-01-15T23:00:00+08:00"},
		"clocks go forward":     {newYorkUntil("07:00"), "2027-03-13T23:00:00-05:00", "2027-03-14T07:00:00-04:00"},
		"clocks go back":        {newYorkUntil("07:00"), "2027-11-06T23:00:00-04:00", "2027-11-07T07:00:00-05:00"},
		"the end is skipped":    {newYorkUntil("02:30"), "2027-03-13T23:00:00-05:00", "2027-03-14T03:00:00-04:00"},
		"the end is repeated":   {newYorkUntil("01:30"), "2027-11-07T01:10:00-05:00", "2027-11-07T01:30:00-05:00"},
	} {
		t.Run(name, func(t *testing.T) {
			now, err := time.Parse(time.RFC3339, scenario.now)
			require.NoError(t, err)
			expected, err := time.Parse(time.RFC3339, scenario.expected)
			require.NoError(t, err)

			actual := User{QuietHours: &scenario.hours}.FindNextPushTime(NewInstant(now))

			assert.Equal(t, expected.UTC(), actual.Time())
		})
	}
}
