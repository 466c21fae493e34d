package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

func (s *seeder) seedHomeSchool() {
	s.seedEndedHomeSchool()
	s.seedCurrentHomeSchool()

	// It opens at midnight, so that it is visible at any time after campEnd.
	s.setCampTime(s.today.AddDays(-1), 17, 0)
	content := s.buildMissionContent(s.campSession, 1)
	content.OpensAt = model.NewInstant(s.campSession.HomeSchoolWeekStart(1).StartIn(s.location))
	s.createMission(s.campSession, content)
}

// seedEndedHomeSchool gives doyun a reviewed answer for every week but the last.
func (s *seeder) seedEndedHomeSchool() {
	session := s.endedSession
	s.setCampTime(session.CampEnd, 14, 0)
	for weekNo := 1; weekNo <= len(missionTexts); weekNo++ {
		s.createMission(session, s.buildMissionContent(session, weekNo))
	}
	for index, week := range s.listMissionWeeks(s.doyun)[:len(missionTexts)-1] {
		s.setCampTime(session.HomeSchoolWeekStart(week.WeekNo).AddDays(3), 19, 10)
		s.reviewMissionAnswer(s.submitMissionAnswer(week, missionTexts[index].answer), 76+index+index%3*3)
	}
}

// seedCurrentHomeSchool fills the first four weeks of a session that is in week 5.
func (s *seeder) seedCurrentHomeSchool() {
	session := s.homeSchoolSession
	s.setCampTime(session.CampEnd, 14, 0)
	copyInput := portal.MissionCopyInput{SourceSessionID: s.endedSession.ID, SessionID: session.ID}
	must(s.portal.CopyMissions(s.ctx, s.foreignTeacher, portal.Idempotent[portal.MissionCopyInput]{Body: copyInput}))
	minjun, dain, woojin := s.listMissionWeeks(s.minjun), s.listMissionWeeks(s.homeSchoolClassmates[0]), s.listMissionWeeks(s.homeSchoolClassmates[1])

	s.openMissionWeek(1, 3)
	s.reviewMissionAnswer(s.submitMissionAnswer(minjun[0], missionTexts[0].answer), 85)
	s.reviewMissionAnswer(s.submitMissionAnswer(dain[0], "I came home on Sunday. My grandma made seaweed soup. I slept for twelve hours!"), 90)

	s.openMissionWeek(2, 7)
	s.reviewMissionAnswer(s.submitMissionAnswer(minjun[1], missionTexts[1].answer), 87)

	s.openMissionWeek(3, 2)
	cooking := model.TargetSubmission.WithID(minjun[2].Submission.ID)
	s.addComment(s.parent, cooking, "Teacher, can I write Korean food name? I don't know gimbap in English.")
	s.addComment(s.foreignTeacher, cooking, "Of course, Minjun! Write \"gimbap\" and add one sentence that explains it.")
	s.reviewMissionAnswer(s.submitMissionAnswer(minjun[2], missionTexts[2].answer), 92)

	s.openMissionWeek(4, 4)
	s.submitMissionAnswer(dain[3], "Dear Teacher Maria, I miss your funny stories. I read English book every night now. Please don't forget me. Love, Dain")
	s.submitMissionAnswer(minjun[3], missionTexts[3].answer)
	s.advanceClock(3 * 24 * time.Hour)
	s.submitMissionAnswer(woojin[3], "Dear Teacher, sorry I am late. Thank you for teach me swimming words. Korea is not hot like Cebu. From Woojin")

	s.openMissionWeek(5, 1)
	s.submitMissionAnswer(dain[4], "My favorite place is the beach in Cebu. There is a white boat and the water is very clear. I drew it for you.",
		s.uploadScenes(s.parentsByStudentID[s.homeSchoolClassmates[0].ID], 5)...)
}

// openMissionWeek sends the opening alert of a week of the home-school session, then sets the clock
// to the evening dayCount days later.
func (s *seeder) openMissionWeek(weekNo, dayCount int) {
	s.clock.Set(s.homeSchoolSession.DefaultMissionSchedule(weekNo).OpensAt.Time())
	check(s.portal.SendMissionAlerts(s.ctx))
	s.setCampTime(s.homeSchoolSession.HomeSchoolWeekStart(weekNo).AddDays(dayCount), 18, 30)
}

func (s *seeder) buildMissionContent(session model.Session, weekNo int) portal.MissionContent {
	text := missionTexts[weekNo-1]
	content := portal.MissionContent{MissionSchedule: session.DefaultMissionSchedule(weekNo), WeekNo: weekNo, Title: text.title, Body: text.body}
	if weekNo == 5 {
		worksheet := buildPDF(text.title, "My favorite place is ...", "There is ...", "There are ...", "I can hear ...", "It smells like ...")
		content.AttachmentKeys = append(s.uploadScenes(s.foreignTeacher, 4), s.uploadFile(s.foreignTeacher, "Week 5 worksheet.pdf", worksheet).Key)
	}
	return content
}

func (s *seeder) createMission(session model.Session, content portal.MissionContent) {
	input := portal.MissionInput{SessionID: session.ID, MissionContent: content}
	must(s.portal.CreateMission(s.ctx, s.foreignTeacher, portal.Idempotent[portal.MissionInput]{Body: input}))
}

func (s *seeder) listMissionWeeks(student model.Student) []portal.HomeSchoolWeek {
	return must(s.portal.GetHomeSchool(s.ctx, s.foreignTeacher, student.ID)).Weeks
}

func (s *seeder) submitMissionAnswer(week portal.HomeSchoolWeek, answer string, imageKeys ...string) portal.SubmissionDetail {
	s.advanceClock(25 * time.Minute)
	input := portal.AnswerInput{SubmissionID: week.Submission.ID, Answer: answer, ImageKeys: imageKeys}
	return must(s.portal.SubmitAnswer(s.ctx, s.parentsByStudentID[week.Submission.StudentID], portal.Idempotent[portal.AnswerInput]{Body: input}))
}

func (s *seeder) reviewMissionAnswer(submission portal.SubmissionDetail, score int) {
	s.advanceClock(time.Hour)
	input := portal.ReviewInput{
		SubmissionID: submission.ID, Revision: submission.Revision, Score: score, Feedback: missionTexts[submission.Mission.WeekNo-1].feedback,
	}
	must(s.portal.ReviewAnswer(s.ctx, s.foreignTeacher, portal.Idempotent[portal.ReviewInput]{Body: input}))
}
