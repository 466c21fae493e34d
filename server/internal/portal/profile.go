package portal

import (
	"context"
	"maps"

	"anbu/server/internal/model"
)

// ProfileInput changes the fields that it holds.
type ProfileInput struct {
	DisplayName *string                `json:"displayName,omitempty" minLength:"1" maxLength:"50"`
	AvatarKey   *string                `json:"avatarKey,omitempty" maxLength:"64" doc:"Empty to remove the image."`
	Locale      *model.Locale          `json:"locale,omitempty" enum:"ko,en"`
	PushEnabled map[model.Section]bool `json:"pushEnabled,omitempty" maxProperties:"16"`
}

// DeviceTokenInput registers a phone for pushes.
type DeviceTokenInput struct {
	Token    string `json:"token" minLength:"1" maxLength:"4096"`
	Platform string `json:"platform" enum:"ios,android"`
}

// EditProfile changes the user's own account.
func (p *Portal) EditProfile(ctx context.Context, user model.User, input ProfileInput) (model.User, error) {
	for section := range input.PushEnabled {
		if !section.IsValid() {
			return model.User{}, model.NewValidationError("pushEnabled has a key that is not a section")
		}
	}
	err := p.runTransaction(ctx, user, func(tx *transaction) (err error) {
		target := model.TargetUser.WithID(user.ID)
		// The row is read again under the write lock, so that concurrent edits are all kept.
		if user, err = findReadable[model.User](tx.scope, target); err != nil {
			return err
		}
		assignIfPresent(&user.DisplayName, input.DisplayName)
		assignIfPresent(&user.Locale, input.Locale)
		if input.AvatarKey != nil {
			if user.AvatarURL, err = tx.setAvatar(target, *input.AvatarKey); err != nil {
				return err
			}
		}
		maps.Copy(user.PushEnabled, input.PushEnabled)
		return tx.db.Save(&user).Error
	})
	return user, err
}

// RegisterDeviceToken stores the push address of a login. A token that another user registered
// moves to this one.
func (p *Portal) RegisterDeviceToken(ctx context.Context, user model.User, loginID string, input DeviceTokenInput) error {
	token := model.DeviceToken{
		ID: model.NewID(), UserID: user.ID, LoginID: loginID,
		Token: input.Token, Platform: input.Platform, RegisteredAt: model.NewInstant(p.Clock.Now()),
	}
	if err := p.PushGateway.Register(ctx, token); err != nil {
		return err
	}
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		if err := tx.db.Delete(&model.DeviceToken{}, "login_id = ? OR token = ?", loginID, input.Token).Error; err != nil {
			return err
		}
		return tx.db.Create(&token).Error
	})
}

// SignOut revokes a login's token, removes its device token and closes its sockets.
func (p *Portal) SignOut(ctx context.Context, user model.User, loginID string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		tx.revalidateUsers(user.ID)
		return tx.db.Delete(&model.Login{ID: loginID}).Error
	})
}
