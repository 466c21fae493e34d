package portal

import (
	"context"
	"errors"

	"anbu/server/internal/model"
)

// MissionCopyInput copies the missions of one session into another.
type MissionCopyInput struct {
	SourceSessionID string `json:"sourceSessionId" maxLength:"64"`
	SessionID       string `json:"sessionId" maxLength:"64" doc:"The destination."`
}

// MissionCopyResult states what a copy did.
type MissionCopyResult struct {
	CopiedWeekNos  []int `json:"copiedWeekNos"`
	SkippedWeekNos []int `json:"skippedWeekNos" doc:"Weeks that already had a mission, which is kept."`
}

// CopyMissions fills the empty weeks of a session from another session. The copies share their
// files with the originals.
func (p *Portal) CopyMissions(ctx context.Context, user model.User, request Idempotent[MissionCopyInput]) (MissionCopyResult, error) {
	return runOnce(ctx, p, user, request, func(tx *transaction) (MissionCopyResult, error) {
		result := MissionCopyResult{CopiedWeekNos: []int{}, SkippedWeekNos: []int{}}
		destination, err := tx.findMissionSession(request.Body.SessionID)
		if err != nil {
			return result, err
		}
		source, err := findReadable[model.Session](tx.scope, model.TargetSession.WithID(request.Body.SourceSessionID))
		if err != nil {
			return result, err
		}
		var originals []model.Mission
		err = tx.queryReadable(model.TargetMission).Where("missions.session_id = ?", source.ID).Order("week_no").Find(&originals).Error
		if err != nil {
			return result, err
		}
		for _, original := range originals {
			err := tx.copyMission(original, source, destination)
			if refusal, ok := errors.AsType[*model.Error](err); ok && refusal.Code == codeMissionWeekTaken {
				result.SkippedWeekNos = append(result.SkippedWeekNos, original.WeekNo)
				continue
			}
			if err != nil {
				return result, err
			}
			result.CopiedWeekNos = append(result.CopiedWeekNos, original.WeekNo)
		}
		return result, nil
	})
}

func (tx *transaction) copyMission(original model.Mission, source, destination model.Session) error {
	mission, err := tx.insertMission(destination, buildShiftedContent(original, source, destination))
	if err != nil {
		return err
	}
	// setAttachments admits another user's upload only if the target already holds it.
	err = tx.db.Exec(`INSERT INTO attachments (media_key, target_type, target_id)
		SELECT media_key, target_type, ? FROM attachments WHERE target_id = ?`, mission.ID, original.ID).Error
	if err != nil {
		return err
	}
	return tx.finishMissionWrite(mission, destination)
}
