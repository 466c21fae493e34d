package portal

import (
	"context"

	"anbu/server/internal/model"
)

var deletedAccountByline = model.LocalizedText{Korean: "탈퇴한 사용자", English: "Deleted user"}

// alertTypesWithoutByline have a second line that describes the record and names no user.
var alertTypesWithoutByline = []model.AlertType{
	model.AlertAllowance, model.AlertLesson, model.AlertMission, model.AlertNotice, model.AlertPhoto, model.AlertThread,
}

// personalTables hold the rows that belong, by user_id, to one account and end with it.
var personalTables = []string{
	"device_tokens", "logins", "one_time_codes", "student_links", "alerts", "receipts", "receipt_reminders", "idempotency_keys",
}

// RequireDeletableAccount returns the error with which DeleteAccount would refuse user now.
func (p *Portal) RequireDeletableAccount(ctx context.Context, user model.User) error {
	return p.openReader(ctx, user).requireNotLastAdmin(user.ID)
}

// DeleteAccount removes the user's personal data and cancels a teacher's upcoming lessons. The users
// row stays as a tombstone, the anonymous author of what the user wrote.
func (p *Portal) DeleteAccount(ctx context.Context, user model.User) error {
	return p.runErasure(ctx, user, func(tx *transaction) error {
		if err := tx.requireNotLastAdmin(user.ID); err != nil {
			return err
		}
		if err := tx.cancelTeacherLessons(user.ID); err != nil {
			return err
		}
		if err := tx.deletePersonalRows(); err != nil {
			return err
		}
		if err := tx.anonymizeSentAlerts(); err != nil {
			return err
		}
		if err := tx.db.Save(buildTombstone(user, tx.viewer.Now)).Error; err != nil {
			return err
		}
		tx.revalidateUsers(user.ID)
		return tx.logAudit("delete_account", model.TargetUser.WithID(user.ID), nil)
	})
}

func (tx *transaction) deletePersonalRows() error {
	for _, table := range personalTables {
		if err := tx.db.Exec("DELETE FROM "+table+" WHERE user_id = ?", tx.viewer.ID).Error; err != nil {
			return err
		}
	}
	if _, err := tx.setAvatar(model.TargetUser.WithID(tx.viewer.ID), ""); err != nil {
		return err
	}
	return tx.db.Delete(&model.Media{}, "uploaded_by = ? AND "+unattachedMediaCondition, tx.viewer.ID).Error
}

// anonymizeSentAlerts replaces the whole second line, which may hold a name that the viewer has
// since changed. A title never names the actor.
func (tx *transaction) anonymizeSentAlerts() error {
	err := tx.db.Model(&model.Alert{}).
		Where("actor_id = ? AND type NOT IN ?", tx.viewer.ID, alertTypesWithoutByline).
		Updates(model.Alert{Details: deletedAccountByline}).Error
	if err != nil {
		return err
	}
	return tx.db.Model(&model.Alert{}).Where("actor_id = ?", tx.viewer.ID).Update("actor_id", nil).Error
}

// buildTombstone starts from a new User, so that only the fields named here survive.
func buildTombstone(user model.User, now model.Instant) *model.User {
	tombstone := model.NewUser(user.ID+"@deleted.invalid", "", user.Role, user.CreatedAt)
	tombstone.ID, tombstone.DeactivatedAt, tombstone.ErasedAt = user.ID, &now, &now
	return &tombstone
}
