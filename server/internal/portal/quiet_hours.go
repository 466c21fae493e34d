package portal

import (
	"context"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// SetQuietHours replaces the user's quiet hours. Waiting pushes follow the new hours.
func (p *Portal) SetQuietHours(ctx context.Context, user model.User, hours model.QuietHours) (model.User, error) {
	if err := hours.Validate(); err != nil {
		return model.User{}, err
	}
	return p.storeQuietHours(ctx, user, &hours)
}

// ClearQuietHours turns the user's quiet hours off and releases the waiting pushes.
func (p *Portal) ClearQuietHours(ctx context.Context, user model.User) (model.User, error) {
	return p.storeQuietHours(ctx, user, nil)
}

func (p *Portal) storeQuietHours(ctx context.Context, user model.User, hours *model.QuietHours) (model.User, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		user.QuietHours = hours
		if err := tx.db.Select("quiet_hours").Updates(&user).Error; err != nil {
			return err
		}
		return alert.RescheduleUserPushes(tx.db, tx.viewer)
	})
	return user, err
}
