package model

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const scheduleSampleCount = 500

func buildScheduleSession(campEnd Date, timeZone string) Session {
	return Session{CampEnd: campEnd, HomeSchoolEnd: ComputeHomeSchoolEnd(campEnd), TimeZone: timeZone}
}

func generateScheduleSession(random *rand.Rand) Session {
	timeZones := []string{DefaultTimeZone, "Asia/Seoul", "America/New_York", "Australia/Lord_Howe"}
	return buildScheduleSession(Date("2026-01-01").AddDays(random.IntN(4*365)), timeZones[random.IntN(len(timeZones))])
}

// generateScheduledMission returns a mission with any valid dates in the home school of session.
func generateScheduledMission(random *rand.Rand, session Session) Mission {
	first, last := NewInstant(session.HomeSchoolWeekStart(1).StartIn(session.Location())), session.LastHomeSchoolInstant()
	opensAt := first + Instant(random.Int64N(int64(last-first)))
	return Mission{WeekNo: 1 + random.IntN(HomeSchoolWeekCount), OpensAt: opensAt, DueAt: last - Instant(random.Int64N(int64(last-opensAt)))}
}

func TestDefaultMissionScheduleLiesInItsOwnWeek(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range scheduleSampleCount {
		session := generateScheduleSession(random)
		for weekNo := 1; weekNo <= HomeSchoolWeekCount; weekNo++ {
			schedule := session.DefaultMissionSchedule(weekNo)
			require.NoError(t, schedule.Validate(session), session)
			require.Equal(t, weekNo, session.HomeSchoolWeekAt(schedule.OpensAt), session)
			require.Equal(t, weekNo, session.HomeSchoolWeekAt(schedule.DueAt), session)
		}
	}
}

func TestMissionClosesAtTheGracePeriodOrTheSessionEnd(t *testing.T) {
	random := rand.New(rand.NewPCG(2, 2))
	for range scheduleSampleCount {
		session := generateScheduleSession(random)
		schedule := generateScheduledMission(random, session).Schedule()
		closesAt := schedule.ClosesAt(session)

		require.Equal(t, PhaseHomeSchool, session.PhaseAt(closesAt))
		require.LessOrEqual(t, closesAt, schedule.DueAt.Add(MissionGracePeriod))
		require.True(t, closesAt == schedule.DueAt.Add(MissionGracePeriod) || session.PhaseAt(closesAt+1) == PhaseEnded)
		require.True(t, schedule.AcceptsAnswersAt(session, schedule.DueAt))
		require.False(t, schedule.AcceptsAnswersAt(session, closesAt+1))
	}
}

func TestShiftedMissionScheduleIsValidInItsDestination(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 3))
	for range scheduleSampleCount {
		source, destination := generateScheduleSession(random), generateScheduleSession(random)
		shifted := generateScheduledMission(random, source).ShiftSchedule(source, destination)

		require.NoError(t, shifted.Validate(destination))
		require.Equal(t, PhaseHomeSchool, destination.PhaseAt(shifted.OpensAt))
	}
}

func TestLastMissionClosesAtTheClampedMonthEnd(t *testing.T) {
	for campEnd, expected := range map[Date]string{
		"2026-10-31": "2027-02-28T15:59:59.999Z", "2027-10-31": "2028-02-29T15:59:59.999Z", "2027-05-31": "2027-09-30T15:59:59.999Z",
	} {
		session := buildScheduleSession(campEnd, DefaultTimeZone)
		closesAt := session.DefaultMissionSchedule(HomeSchoolWeekCount).ClosesAt(session)
		assert.Equal(t, expected, closesAt.Time().Format(time.RFC3339Nano))
	}
}

func TestHomeSchoolWeekChangesAtMidnightInManilaNotSeoul(t *testing.T) {
	session := buildScheduleSession("2027-01-31", DefaultTimeZone)
	for timestamp, expected := range map[string]int{
		"2027-02-01T00:59:59+09:00": 0,
		"2027-02-01T00:00:00+08:00": 1,
		"2027-02-08T00:59:59+09:00": 1,
		"2027-02-08T00:00:00+08:00": 2,
		"2027-06-01T00:59:59+09:00": HomeSchoolWeekCount,
		"2027-06-01T00:00:00+08:00": 0,
	} {
		now, err := time.Parse(time.RFC3339, timestamp)
		require.NoError(t, err)
		assert.Equal(t, expected, session.HomeSchoolWeekAt(NewInstant(now)), timestamp)
	}
}
