package portal

import (
	"context"
	"errors"
	"strconv"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

const codeMissionWeekTaken = "mission_week_taken"

var errMissionHasAnswers = model.NewError(model.KindConflict, "mission_has_answers",
	"a mission with submitted answers cannot be removed or given a future opensAt")

// MissionContent is the part of a mission that staff write and may edit.
type MissionContent struct {
	model.MissionSchedule
	WeekNo         int      `json:"weekNo" minimum:"1" maximum:"17"`
	Title          string   `json:"title" minLength:"1" maxLength:"100"`
	Body           string   `json:"body" minLength:"1" maxLength:"3000"`
	AttachmentKeys []string `json:"attachmentKeys,omitempty" maxItems:"10" uniqueItems:"true" doc:"Images and PDFs."`
}

// MissionInput creates a mission.
type MissionInput struct {
	MissionContent
	SessionID string `json:"sessionId" maxLength:"64"`
}

// buildShiftedContent returns the content of mission, with its dates moved from source to destination.
func buildShiftedContent(mission model.Mission, source, destination model.Session) MissionContent {
	return MissionContent{
		MissionSchedule: mission.ShiftSchedule(source, destination),
		WeekNo:          mission.WeekNo, Title: mission.Title, Body: mission.Body, AttachmentKeys: mission.AttachmentKeys,
	}
}

// CreateMission adds a week's mission. If it is already open, it alerts the parents.
func (p *Portal) CreateMission(ctx context.Context, user model.User, request Idempotent[MissionInput]) (MissionDetail, error) {
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		session, err := tx.findMissionSession(request.Body.SessionID)
		if err != nil {
			return "", err
		}
		mission, err := tx.insertMission(session, request.Body.MissionContent)
		if err != nil {
			return "", err
		}
		return mission.ID, tx.finishMissionWrite(mission, session)
	})
	if err != nil {
		return MissionDetail{}, err
	}
	return p.GetMission(ctx, user, id)
}

// EditMission replaces the content of a mission, in the alerts that quote its week and title too.
func (p *Portal) EditMission(ctx context.Context, user model.User, id string, content MissionContent) (MissionDetail, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		mission, session, err := tx.findManagedMission(id)
		if err != nil {
			return err
		}
		return tx.editMission(mission, session, content)
	})
	if err != nil {
		return MissionDetail{}, err
	}
	return p.GetMission(ctx, user, id)
}

func (tx *transaction) editMission(mission model.Mission, session model.Session, content MissionContent) error {
	if mission.OpensAt <= tx.viewer.Now && content.OpensAt > tx.viewer.Now {
		if err := tx.withdrawMission(&mission); err != nil {
			return err
		}
	}
	// A deadline that is extended after its reminder gets another.
	if tx.viewer.Now < content.GetReminderAt() {
		mission.ReminderDone = false
	}
	if err := tx.saveMission(&mission, session, content); err != nil {
		return err
	}
	if err := tx.refreshMissionAlerts(mission); err != nil {
		return err
	}
	return tx.finishMissionWrite(mission, session)
}

// RemoveMission deletes a mission with its submissions. Only an admin may remove one that has answers.
func (p *Portal) RemoveMission(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		if _, _, err := tx.findManagedMission(id); err != nil {
			return err
		}
		if !tx.viewer.Can(access.Administer) {
			if err := tx.requireUnansweredMission(id); err != nil {
				return err
			}
		}
		return tx.removeTarget(model.TargetMission.WithID(id))
	})
}

// insertMission stores a new mission and a blank submission for each student of session.
func (tx *transaction) insertMission(session model.Session, content MissionContent) (model.Mission, error) {
	mission := model.Mission{ID: model.NewID(), SessionID: session.ID, CreatedBy: tx.viewer.ID, CreatedAt: tx.viewer.Now}
	if err := tx.saveMission(&mission, session, content); err != nil {
		return model.Mission{}, err
	}
	return mission, tx.db.Exec("INSERT INTO submissions SELECT * FROM blank_submissions WHERE mission_id = ?", mission.ID).Error
}

func (tx *transaction) saveMission(mission *model.Mission, session model.Session, content MissionContent) error {
	if err := content.Validate(session); err != nil {
		return err
	}
	mission.WeekNo, mission.Title, mission.Body = content.WeekNo, content.Title, content.Body
	mission.OpensAt, mission.DueAt = content.OpensAt, content.DueAt
	mission.AttachmentKeys = append([]string{}, content.AttachmentKeys...)
	err := tx.db.Save(mission).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return model.NewError(model.KindConflict, codeMissionWeekTaken, "the session already has a mission with weekNo %d", content.WeekNo).
			WithParams(map[string]string{"weekNo": strconv.Itoa(content.WeekNo)})
	}
	return err
}

func (tx *transaction) finishMissionWrite(mission model.Mission, session model.Session) error {
	target := model.TargetMission.WithID(mission.ID)
	if err := tx.setAttachments(target, mission.AttachmentKeys, model.MimeJPEG, model.MimePDF); err != nil {
		return err
	}
	if err := tx.publishChange(target); err != nil {
		return err
	}
	return tx.sendDueMissionAlert(mission, session)
}

// withdrawMission prepares an open mission for a future opensAt. It deletes the parents' alerts,
// whose targets they can no longer open, so that the mission alerts again when it opens.
func (tx *transaction) withdrawMission(mission *model.Mission) error {
	if err := tx.requireUnansweredMission(mission.ID); err != nil {
		return err
	}
	// The parents are still readers at this point.
	if err := tx.publishChange(model.TargetMission.WithID(mission.ID)); err != nil {
		return err
	}
	mission.OpeningAlertDone, mission.ReminderDone = false, false
	return tx.db.Exec(`DELETE FROM alerts WHERE target_id IN (SELECT id FROM submissions WHERE mission_id = ?)
		AND (SELECT role FROM users WHERE users.id = alerts.user_id) = ?`, mission.ID, model.RoleParent).Error
}

// requireUnansweredMission also counts the answers of students whom the viewer does not teach.
func (s scope) requireUnansweredMission(id string) error {
	var answerCount int64
	err := s.db.Model(&model.Submission{}).Where("mission_id = ? AND status != ?", id, model.SubmissionNotStarted).Count(&answerCount).Error
	if err == nil && answerCount > 0 {
		return errMissionHasAnswers
	}
	return err
}

// findMissionSession loads a session whose missions the viewer may write.
func (s scope) findMissionSession(sessionID string) (model.Session, error) {
	session, err := s.findWritableSession(sessionID)
	if err != nil {
		return model.Session{}, err
	}
	return session, s.viewer.Require(access.ManageMission)
}

func (s scope) findManagedMission(id string) (model.Mission, model.Session, error) {
	mission, err := findReadable[model.Mission](s, model.TargetMission.WithID(id))
	if err != nil {
		return model.Mission{}, model.Session{}, err
	}
	session, err := s.findMissionSession(mission.SessionID)
	return mission, session, err
}
