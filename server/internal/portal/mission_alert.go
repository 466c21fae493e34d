package portal

import (
	"context"
	"fmt"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// The titles of a mission's alerts, as formats for the child's name.
var (
	missionOpenedTitle   = model.LocalizedText{Korean: "%s의 새 홈스쿨 미션", English: "New home school mission for %s"}
	missionReminderTitle = model.LocalizedText{Korean: "%s의 미션 마감이 다가와요", English: "%s's mission is due soon"}
	answerSubmittedTitle = model.LocalizedText{Korean: "%s가 미션을 제출했어요", English: "%s submitted a mission"}
	answerReviewedTitle  = model.LocalizedText{Korean: "%s의 미션 피드백이 도착했어요", English: "Feedback on %s's mission"}
)

// SendMissionAlerts sends the opening alerts and reminders that are due.
func (p *Portal) SendMissionAlerts(ctx context.Context) error {
	return p.runTransaction(ctx, model.User{}, func(tx *transaction) error {
		var missions []model.Mission
		err := tx.db.Where("reminder_done = 0 AND opens_at <= ?", tx.viewer.Now).
			Where("(opening_alert_done = 0 OR due_at <= ?)", tx.viewer.Now.Add(model.MissionReminderLeadTime)).
			Order("opens_at").Find(&missions).Error
		if err != nil {
			return err
		}
		for _, mission := range missions {
			session, err := takeOne[model.Session](tx.db.Where("id = ?", mission.SessionID))
			if err != nil {
				return err
			}
			if err := tx.sendDueMissionAlert(mission, session); err != nil {
				return err
			}
			if err := tx.publishChange(model.TargetMission.WithID(mission.ID)); err != nil {
				return err
			}
		}
		return nil
	})
}

// sendDueMissionAlert sends at most one alert and records that in the same transaction. An opening
// alert within the last day replaces the reminder. No reminder is sent after dueAt, and nothing
// after the mission has closed.
func (tx *transaction) sendDueMissionAlert(mission model.Mission, session model.Session) error {
	now := tx.viewer.Now
	if now < mission.OpensAt || mission.ReminderDone {
		return nil
	}
	isReminderDue := now >= mission.Schedule().GetReminderAt()
	err := tx.db.Table("missions").Where("id = ?", mission.ID).
		Updates(map[string]any{"opening_alert_done": true, "reminder_done": isReminderDue}).Error
	switch {
	case err != nil || !mission.Schedule().AcceptsAnswersAt(session, now):
		return err
	case !mission.OpeningAlertDone:
		return tx.alertUnansweredStudents(mission, missionOpenedTitle)
	case isReminderDue && now < mission.DueAt:
		return tx.alertUnansweredStudents(mission, missionReminderTitle)
	default:
		return nil
	}
}

// alertUnansweredStudents alerts the parents of each student who has not answered mission.
func (tx *transaction) alertUnansweredStudents(mission model.Mission, title model.LocalizedText) error {
	var students []struct {
		model.Student
		SubmissionID string
	}
	err := tx.db.Table("students").Select("students.*, submissions.id AS submission_id").
		Joins("JOIN submissions ON submissions.student_id = students.id").
		Where("submissions.mission_id = ? AND submissions.status = ?", mission.ID, model.SubmissionNotStarted).Find(&students).Error
	if err != nil {
		return err
	}
	for _, student := range students {
		if err := tx.sendAlerts(buildMissionEvent(mission, student.Student, student.SubmissionID, title, model.RoleParent)); err != nil {
			return err
		}
	}
	return nil
}

// buildMissionEvent targets the student's submission, whose screen shows the mission too.
func buildMissionEvent(
	mission model.Mission, student model.Student, submissionID string, title model.LocalizedText, recipientRole model.Role,
) alert.Event {
	return alert.Event{
		Type:             model.AlertMission,
		Section:          model.SectionHomeSchool,
		Target:           model.TargetSubmission.WithID(submissionID),
		StudentID:        &student.ID,
		Title:            student.FormatText(title.Korean, title.English),
		Detail:           formatMissionDetail(mission),
		SelectRecipients: alert.ToRoles(recipientRole),
	}
}

func formatMissionDetail(mission model.Mission) model.LocalizedText {
	return model.LocalizedText{
		Korean:  fmt.Sprintf("%d주차 · %s", mission.WeekNo, mission.Title),
		English: fmt.Sprintf("Week %d · %s", mission.WeekNo, mission.Title),
	}
}

// refreshMissionAlerts rewrites the second line of the mission's alerts. It sends no push.
func (tx *transaction) refreshMissionAlerts(mission model.Mission) error {
	return tx.db.Where("type = ? AND target_id IN (SELECT id FROM submissions WHERE mission_id = ?)", model.AlertMission, mission.ID).
		Updates(&model.Alert{Details: formatMissionDetail(mission)}).Error
}
