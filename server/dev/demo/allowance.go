package demo

import (
	"slices"
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

// The weeks of a camp ledger, by week number. A four-week camp touches at most five calendar weeks.
var (
	typicalAllowanceWeeks = []portal.AllowanceContent{
		{Paid: 1000, Spent: 850, Note: "세면도구"},
		{Paid: 1000, Spent: 700, Note: "망고 셰이크, 간식"},
		{Paid: 1000, Spent: 750, Note: "기념품, 간식"},
		{Paid: 1000, Spent: 1200, Note: "아얄라몰에서 가족 선물"},
		{Paid: 500, Spent: 650, Note: "공항에서 건망고"},
	}
	// These weeks leave a balance of 100 on any weekday, which the acceptance checks start from.
	jiwooAllowanceWeeks = []portal.AllowanceContent{
		{Paid: 1000, Spent: 900, Note: "슬리퍼, 선크림"},
		{Paid: 1000, Spent: 1000, Note: "졸리비, 엽서"},
	}
)

func (s *seeder) seedAllowance() {
	s.seedCompleteLedgers(s.endedSession, s.doyun)
	s.seedCompleteLedgers(s.homeSchoolSession, append([]model.Student{s.minjun}, s.homeSchoolClassmates...)...)
	s.seedCampLedgers()
}

func (s *seeder) seedCompleteLedgers(session model.Session, students ...model.Student) {
	for weekStart := session.CampStart.WeekStart(); weekStart <= session.CampEnd; weekStart = weekStart.AddDays(7) {
		s.setCampTime(min(weekStart.AddDays(6), session.CampEnd), 9, 30)
		s.addAllowanceWeek(session, weekStart, typicalAllowanceWeeks, students...)
	}
}

// seedCampLedgers leaves this week unrecorded for jiwoo and two classmates.
func (s *seeder) seedCampLedgers() {
	students := slices.Concat([]model.Student{s.seoyeon}, s.classmates)
	var seoyeonEntries []model.AllowanceEntry
	for weekStart := s.campSession.CampStart.WeekStart(); weekStart < s.today.WeekStart(); weekStart = weekStart.AddDays(7) {
		s.setCampTime(weekStart.AddDays(6), 9, 30)
		seoyeonEntries = append(seoyeonEntries, s.addAllowanceWeek(s.campSession, weekStart, typicalAllowanceWeeks, students...))
		s.addAllowanceWeek(s.campSession, weekStart, jiwooAllowanceWeeks, s.jiwoo)
	}
	s.advanceClock(2 * time.Hour)
	correction := portal.AllowanceContent{Paid: 1000, Spent: 900, Note: "세면도구, 생수"}
	must(s.portal.CorrectAllowanceEntry(s.ctx, s.koreanTeacher, seoyeonEntries[0].ID, correction))

	s.setTimeAgo(9 * time.Hour)
	s.addAllowanceWeek(s.campSession, s.today.WeekStart(), typicalAllowanceWeeks, students[:len(students)-2]...)
}

// addAllowanceWeek varies the spending by student, and returns the first student's entry.
func (s *seeder) addAllowanceWeek(
	session model.Session, weekStart model.Date, weeks []portal.AllowanceContent, students ...model.Student,
) model.AllowanceEntry {
	input := portal.AllowanceWeekInput{WeekStart: weekStart}
	for index, student := range students {
		content := weeks[model.NewAllowancePeriod(session).GetWeekNumber(weekStart)-1]
		content.Spent -= index % 5 * 60
		input.Entries = append(input.Entries, portal.AllowanceEntryInput{AllowanceContent: content, StudentID: student.ID})
	}
	return must(s.portal.AddAllowanceWeek(s.ctx, s.koreanTeacher, portal.Idempotent[portal.AllowanceWeekInput]{Body: input})).Entries[0]
}
