package portal

import (
	"context"
	"errors"
	"unicode/utf8"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

var (
	errEmailTaken = model.NewError(model.KindConflict, "email_taken", "another account has this email")
	errLastAdmin  = model.NewError(model.KindConflict, "last_admin", "the last active admin cannot be deactivated or deleted")
)

// CreateAdmin adds an admin account on behalf of the server's operator.
func (p *Portal) CreateAdmin(ctx context.Context, email, displayName string) (model.User, error) {
	admin := model.NewUser(email, model.NormalizeText(displayName), model.RoleAdmin, model.NewInstant(p.Clock.Now()))
	if !model.IsValidEmail(admin.Email) {
		return model.User{}, model.NewValidationError("email %q is not a valid address", email)
	}
	maxLength := getMaxLength[ProfileInput]("DisplayName")
	if length := utf8.RuneCountInString(admin.DisplayName); length < 1 || length > maxLength {
		return model.User{}, model.NewValidationError("name must have 1 to %d characters", maxLength)
	}
	return admin, p.runTransaction(ctx, admin, func(tx *transaction) error { return tx.createUser(admin) })
}

// createUser stores an account and logs its creation.
func (tx *transaction) createUser(user model.User) error {
	err := tx.db.Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errEmailTaken
	}
	if err != nil {
		return err
	}
	return tx.logAudit("create_user", model.TargetUser.WithID(user.ID), nil)
}

func (s scope) requireNotLastAdmin(userID string) error {
	var adminIDs []string
	err := s.db.Model(&model.User{}).Where("role = ? AND deactivated_at IS NULL", model.RoleAdmin).Limit(2).Pluck("id", &adminIDs).Error
	if len(adminIDs) == 1 && adminIDs[0] == userID {
		return errLastAdmin
	}
	return err
}
