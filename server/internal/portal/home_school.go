package portal

import (
	"context"
	"math"

	"anbu/server/internal/model"
)

// HomeSchoolWeekStatus is a model.SubmissionStatus, or one of the constants below.
type HomeSchoolWeekStatus string

// The states of a week that no model.SubmissionStatus describes.
const (
	HomeSchoolWeekUpcoming  HomeSchoolWeekStatus = "upcoming"
	HomeSchoolWeekNoMission HomeSchoolWeekStatus = "no_mission"
	HomeSchoolWeekMissed    HomeSchoolWeekStatus = "missed"
)

// HomeSchoolWeek is one row of a child's home school.
type HomeSchoolWeek struct {
	WeekNo     int                  `json:"weekNo"`
	Status     HomeSchoolWeekStatus `json:"status" enum:"upcoming,no_mission,not_started,missed,submitted,reviewed" doc:"missed: closed without an answer."`
	OpensAt    model.Instant        `json:"opensAt" doc:"The mission's, or the week's default without a mission."`
	Submission *SubmissionSummary   `json:"submission,omitempty" doc:"Absent without a mission and, for a parent, while upcoming."`
}

// HomeSchoolOverview is the home school screen of one child.
type HomeSchoolOverview struct {
	Student        StudentView      `json:"student"`
	CurrentWeekNo  int              `json:"currentWeekNo,omitempty" doc:"Absent outside the home_school phase."`
	SubmittedCount int              `json:"submittedCount" doc:"Weeks with an answer, reviewed or not."`
	ReviewedCount  int              `json:"reviewedCount"`
	AverageScore   *int             `json:"averageScore,omitempty" doc:"Rounded. Absent before the first review."`
	Weeks          []HomeSchoolWeek `json:"weeks" doc:"Weeks 1 to 17, in order."`
}

// GetHomeSchool returns every week of a child's home school.
func (p *Portal) GetHomeSchool(ctx context.Context, user model.User, studentID string) (HomeSchoolOverview, error) {
	s := p.openReader(ctx, user)
	student, err := s.findStudentView(studentID)
	if err != nil {
		return HomeSchoolOverview{}, err
	}
	session, now := student.Session.Session, s.viewer.Now
	weeks, err := s.findHomeSchoolCalendar(session)
	if err != nil {
		return HomeSchoolOverview{}, err
	}
	var submissions []SubmissionSummary
	if err := s.querySubmissionSummaries().Where("submissions.student_id = ?", studentID).Find(&submissions).Error; err != nil {
		return HomeSchoolOverview{}, err
	}
	markLateSubmissions(submissions)

	overview := HomeSchoolOverview{Student: student, CurrentWeekNo: session.HomeSchoolWeekAt(now), Weeks: weeks}
	scoreSum := 0
	for _, submission := range submissions {
		week := &weeks[submission.WeekNo-1]
		week.Submission, week.Status = &submission, computeHomeSchoolWeekStatus(submission, session, now)
		if submission.SubmittedAt != nil {
			overview.SubmittedCount++
		}
		if submission.Score != nil {
			overview.ReviewedCount++
			scoreSum += *submission.Score
		}
	}
	if overview.ReviewedCount > 0 {
		overview.AverageScore = new(int(math.Round(float64(scoreSum) / float64(overview.ReviewedCount))))
	}
	return overview, nil
}

// findHomeSchoolCalendar returns the weeks of a readable session without their content. It applies
// no mission rule, since a parent may know when an unopened mission opens.
func (s scope) findHomeSchoolCalendar(session model.Session) ([]HomeSchoolWeek, error) {
	var missions []model.Mission
	if err := s.db.Select("week_no", "opens_at").Find(&missions, "session_id = ?", session.ID).Error; err != nil {
		return nil, err
	}
	opensAtByWeekNo := map[int]model.Instant{}
	for _, mission := range missions {
		opensAtByWeekNo[mission.WeekNo] = mission.OpensAt
	}
	var weeks []HomeSchoolWeek
	for weekNo := 1; weekNo <= model.HomeSchoolWeekCount; weekNo++ {
		opensAt, hasMission := opensAtByWeekNo[weekNo]
		if !hasMission {
			opensAt = session.DefaultMissionSchedule(weekNo).OpensAt
		}
		status := HomeSchoolWeekNoMission
		if s.viewer.Now < opensAt {
			status = HomeSchoolWeekUpcoming
		}
		weeks = append(weeks, HomeSchoolWeek{WeekNo: weekNo, Status: status, OpensAt: opensAt})
	}
	return weeks, nil
}

func computeHomeSchoolWeekStatus(submission SubmissionSummary, session model.Session, now model.Instant) HomeSchoolWeekStatus {
	switch {
	case now < submission.OpensAt:
		return HomeSchoolWeekUpcoming
	case submission.Status == model.SubmissionNotStarted && now > submission.ClosesAt(session):
		return HomeSchoolWeekMissed
	default:
		return HomeSchoolWeekStatus(submission.Status)
	}
}
