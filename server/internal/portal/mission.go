package portal

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

const maxMissionSourceCount = 50

// MissionView is a Mission with its files and its closing time.
type MissionView struct {
	model.Mission
	Author      model.Author  `json:"author" gorm:"embedded;embeddedPrefix:author_"`
	Attachments []model.Media `json:"attachments" gorm:"-" doc:"The files of attachmentKeys, in order."`
	ClosesAt    model.Instant `json:"closesAt" gorm:"-" doc:"The last instant at which an answer is accepted."`
}

// MissionTally counts the submissions of the viewer's own students.
type MissionTally struct {
	StudentCount  int `json:"studentCount"`
	WaitingCount  int `json:"waitingCount" doc:"Submitted and not reviewed."`
	ReviewedCount int `json:"reviewedCount"`
}

// MissionDetail is a mission's screen for staff.
type MissionDetail struct {
	MissionView
	MissionTally
	Session   SessionView `json:"session"`
	CanManage bool        `json:"canManage" doc:"Whether the user may edit the mission."`
}

// MissionSummary is a mission's row in a MissionPlan.
type MissionSummary struct {
	model.MissionSchedule
	MissionTally
	ID     string `json:"id"`
	WeekNo int    `json:"weekNo"`
	Title  string `json:"title"`
	IsOpen bool   `json:"isOpen" doc:"Whether opensAt has passed."`
}

// MissionPlanWeek is one week of a MissionPlan.
type MissionPlanWeek struct {
	WeekNo          int                   `json:"weekNo"`
	DefaultSchedule model.MissionSchedule `json:"defaultSchedule" doc:"Prefills the form of a new mission."`
	Mission         *MissionSummary       `json:"mission,omitempty"`
}

// MissionSource is a session whose missions can be copied.
type MissionSource struct {
	SessionID    string     `json:"sessionId"`
	Name         string     `json:"name"`
	CampStart    model.Date `json:"campStart"`
	MissionCount int        `json:"missionCount"`
}

// MissionPlan lists every week of a session, with or without a mission.
type MissionPlan struct {
	Session       SessionView       `json:"session"`
	CurrentWeekNo int               `json:"currentWeekNo,omitempty" doc:"Absent outside the home_school phase."`
	CanManage     bool              `json:"canManage" doc:"Whether the user may create, copy and edit missions."`
	Weeks         []MissionPlanWeek `json:"weeks"`
	CopySources   []MissionSource   `json:"copySources" doc:"Earlier sessions that have missions, latest first. Empty unless canManage."`
}

// GetMissionPlan returns the weeks of a session with the missions that user may read.
func (p *Portal) GetMissionPlan(ctx context.Context, user model.User, sessionID string) (MissionPlan, error) {
	s := p.openReader(ctx, user)
	session, err := findReadable[model.Session](s, model.TargetSession.WithID(sessionID))
	if err != nil {
		return MissionPlan{}, err
	}
	var missions []MissionSummary
	err = s.queryReadable(model.TargetMission).
		Select("missions.id, missions.week_no, missions.title, missions.opens_at, missions.due_at, tally.*").
		Joins("LEFT JOIN (?) tally ON tally.mission_id = missions.id", s.queryMissionTallies(sessionID)).
		Where("missions.session_id = ?", sessionID).Find(&missions).Error
	if err != nil {
		return MissionPlan{}, err
	}
	plan := MissionPlan{
		Session:       newSessionView(session, s.viewer.Now),
		CurrentWeekNo: session.HomeSchoolWeekAt(s.viewer.Now),
		CanManage:     s.canManageMissions(session),
		CopySources:   []MissionSource{},
	}
	for weekNo := 1; weekNo <= model.HomeSchoolWeekCount; weekNo++ {
		plan.Weeks = append(plan.Weeks, MissionPlanWeek{WeekNo: weekNo, DefaultSchedule: session.DefaultMissionSchedule(weekNo)})
	}
	for _, mission := range missions {
		mission.IsOpen = mission.OpensAt <= s.viewer.Now
		plan.Weeks[mission.WeekNo-1].Mission = &mission
	}
	if !plan.CanManage {
		return plan, nil
	}
	err = s.queryReadable(model.TargetSession).
		Select("sessions.id AS session_id, sessions.name, sessions.camp_start, count(*) AS mission_count").
		Joins("JOIN missions ON missions.session_id = sessions.id").
		Where("sessions.id != ? AND sessions.camp_start <= ?", session.ID, session.CampStart).
		Group("sessions.id").Order("sessions.camp_start DESC").Limit(maxMissionSourceCount).Find(&plan.CopySources).Error
	return plan, err
}

// GetMission returns one mission.
func (p *Portal) GetMission(ctx context.Context, user model.User, id string) (MissionDetail, error) {
	s := p.openReader(ctx, user)
	mission, session, err := s.findMissionView(id)
	if err != nil {
		return MissionDetail{}, err
	}
	detail := MissionDetail{MissionView: mission, Session: newSessionView(session, s.viewer.Now), CanManage: s.canManageMissions(session)}
	err = s.queryMissionTallies(session.ID).Where("submissions.mission_id = ?", id).Find(&detail.MissionTally).Error
	return detail, err
}

func (s scope) canManageMissions(session model.Session) bool {
	return s.viewer.Can(access.ManageMission) && s.viewer.RequireWritable(session) == nil
}

// queryMissionTallies selects mission_id and a MissionTally for each mission of a session.
func (s scope) queryMissionTallies(sessionID string) *gorm.DB {
	return s.queryReadable(model.TargetSubmission).
		Select(`submissions.mission_id, count(*) AS student_count,
			sum(submissions.status = 'submitted') AS waiting_count, sum(submissions.status = 'reviewed') AS reviewed_count`).
		Where("submissions.mission_id IN (SELECT id FROM missions WHERE session_id = ?)", sessionID).
		Group("submissions.mission_id")
}

func (s scope) findMissionView(id string) (MissionView, model.Session, error) {
	mission, err := takeOne[MissionView](s.queryReadable(model.TargetMission).
		Select("missions.*, "+authorColumns).
		Joins("JOIN users author ON author.id = missions.created_by").
		Where("missions.id = ?", id))
	if err != nil {
		return MissionView{}, model.Session{}, err
	}
	session, err := findReadable[model.Session](s, model.TargetSession.WithID(mission.SessionID))
	if err != nil {
		return MissionView{}, model.Session{}, err
	}
	mission.ClosesAt = mission.Schedule().ClosesAt(session)
	mission.Attachments = []model.Media{}
	err = s.db.Find(&mission.Attachments, "key IN ?", mission.AttachmentKeys).Error
	slices.SortFunc(mission.Attachments, func(first, second model.Media) int {
		return slices.Index(mission.AttachmentKeys, first.Key) - slices.Index(mission.AttachmentKeys, second.Key)
	})
	return mission, session, err
}
