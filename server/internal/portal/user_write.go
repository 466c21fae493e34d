package portal

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

var (
	errInvalidEmail = model.NewError(model.KindInvalid, "invalid_email", "email is not a valid address")
	errRoleLocked   = model.NewError(model.KindConflict, "role_locked", "role cannot change once the user has signed in or has students")
)

// AccountInput creates or edits an account.
type AccountInput struct {
	Email       string        `json:"email" minLength:"3" maxLength:"254" doc:"A change signs the user out everywhere."`
	DisplayName string        `json:"displayName" minLength:"1" maxLength:"50"`
	Role        model.Role    `json:"role" enum:"parent,korean_teacher,foreign_teacher,admin" doc:"Fixed once the user has signed in or has students."`
	Locale      *model.Locale `json:"locale,omitempty" enum:"ko,en" doc:"Without it, a new foreign teacher gets en and anyone else ko."`
}

// NewAccountInput creates an account with any children or assigned students.
type NewAccountInput struct {
	AccountInput
	StudentIDs []string `json:"studentIds,omitempty" maxItems:"500" uniqueItems:"true"`
}

// CreateUser adds an account of any role. It sends no invitation.
func (p *Portal) CreateUser(ctx context.Context, user model.User, request Idempotent[NewAccountInput]) (AccountDetail, error) {
	input := request.Body
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		if err := tx.viewer.Require(access.Administer); err != nil {
			return "", err
		}
		account := model.NewUser(input.Email, input.DisplayName, input.Role, tx.viewer.Now)
		if !model.IsValidEmail(account.Email) {
			return "", errInvalidEmail
		}
		assignIfPresent(&account.Locale, input.Locale)
		if err := tx.createUser(account); err != nil || len(input.StudentIDs) == 0 {
			return account.ID, err
		}
		kind := teacherLink
		if account.Role == model.RoleParent {
			kind = parentLink
		}
		return account.ID, tx.linkStudents(kind, account.ID, input.StudentIDs...)
	})
	if err != nil {
		return AccountDetail{}, err
	}
	return p.GetUser(ctx, user, id)
}

// EditUser changes an account's name, language, role and email.
func (p *Portal) EditUser(ctx context.Context, user model.User, id string, input AccountInput) (AccountDetail, error) {
	return p.changeAccount(ctx, user, id, func(tx *transaction, account *model.User) error {
		account.DisplayName = input.DisplayName
		assignIfPresent(&account.Locale, input.Locale)
		if err := tx.changeRole(account, input.Role); err != nil {
			return err
		}
		return tx.changeEmail(account, model.NormalizeEmail(input.Email))
	})
}

// DeactivateUser signs a user out everywhere and blocks sign-in. The user's links stay. A teacher's
// upcoming lessons are cancelled.
func (p *Portal) DeactivateUser(ctx context.Context, user model.User, id string) (AccountDetail, error) {
	return p.changeAccount(ctx, user, id, func(tx *transaction, account *model.User) error {
		if account.DeactivatedAt != nil {
			return nil
		}
		if err := tx.requireNotLastAdmin(id); err != nil {
			return err
		}
		if err := tx.cancelTeacherLessons(id); err != nil {
			return err
		}
		account.DeactivatedAt = &tx.viewer.Now
		return tx.revokeCredentials(account, "deactivate_user")
	})
}

// ReactivateUser lets a deactivated user sign in again.
func (p *Portal) ReactivateUser(ctx context.Context, user model.User, id string) (AccountDetail, error) {
	return p.changeAccount(ctx, user, id, func(tx *transaction, account *model.User) error {
		if account.DeactivatedAt == nil {
			return nil
		}
		account.DeactivatedAt = nil
		return tx.logAudit("reactivate_user", model.TargetUser.WithID(id), nil)
	})
}

// changeAccount loads an account, applies change, stores the result and revalidates the user.
func (p *Portal) changeAccount(
	ctx context.Context, user model.User, id string, change func(*transaction, *model.User) error,
) (AccountDetail, error) {
	err := p.runOfficeTransaction(ctx, user, func(tx *transaction) error {
		account, err := tx.findAccount(id)
		if err != nil {
			return err
		}
		if err := change(tx, &account); err != nil {
			return err
		}
		tx.revalidateUsers(id)
		return tx.db.Save(&account).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return AccountDetail{}, errEmailTaken
	}
	if err != nil {
		return AccountDetail{}, err
	}
	return p.GetUser(ctx, user, id)
}

// changeRole corrects the role of an account that nothing depends on yet.
func (tx *transaction) changeRole(account *model.User, role model.Role) error {
	if role == account.Role {
		return nil
	}
	var linkCount int64
	if err := tx.db.Table("active_links").Where("user_id = ?", account.ID).Count(&linkCount).Error; err != nil {
		return err
	}
	if linkCount > 0 || account.LastSignInAt != nil {
		return errRoleLocked
	}
	account.Role = role
	return tx.logAudit("change_role", model.TargetUser.WithID(account.ID), nil)
}

func (tx *transaction) changeEmail(account *model.User, email string) error {
	if email == account.Email {
		return nil
	}
	if !model.IsValidEmail(email) {
		return errInvalidEmail
	}
	var studentIDs []string
	if err := tx.db.Model(&model.StudentLink{}).Where("user_id = ?", account.ID).Pluck("student_id", &studentIDs).Error; err != nil {
		return err
	}
	for _, studentID := range studentIDs {
		if err := errors.Join(tx.recordLinkedEmail(studentID, account.Email), tx.recordLinkedEmail(studentID, email)); err != nil {
			return err
		}
	}
	account.Email, account.InvitedAt = email, nil
	return tx.revokeCredentials(account, "change_email")
}

// revokeCredentials deletes the account's logins, with their device tokens, and its codes, and logs
// auditAction. The new AuthID also invalidates the token of a sign-in that is in progress.
func (tx *transaction) revokeCredentials(account *model.User, auditAction string) error {
	account.AuthID = model.NewID()
	return errors.Join(
		tx.db.Exec("DELETE FROM logins WHERE user_id = ?", account.ID).Error,
		tx.db.Exec("DELETE FROM one_time_codes WHERE user_id = ?", account.ID).Error,
		tx.logAudit(auditAction, model.TargetUser.WithID(account.ID), nil),
	)
}
