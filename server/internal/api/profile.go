package api

import (
	"context"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

// Account is the signed-in user and the server facts that the app needs.
type Account struct {
	User         model.User    `json:"user"`
	ServerTime   model.Instant `json:"serverTime"`
	PrivacyURL   string        `json:"privacyUrl,omitempty"`
	ContactEmail string        `json:"contactEmail,omitempty"`
}

func (r *router) registerProfileRoutes() {
	handle(r, newOperation("getAccount", "GET /me"), func(_ context.Context, user model.User, _ struct{}) (Account, error) {
		return Account{
			User:         user,
			ServerTime:   model.NewInstant(r.portal.Clock.Now()),
			PrivacyURL:   r.config.PrivacyURL,
			ContactEmail: r.config.ContactEmail,
		}, nil
	})
	handle(r, newOperation("editProfile", "PATCH /me"), withBody(r.portal.EditProfile))
	handle(r, newOperation("setQuietHours", "PUT /me/quiet-hours"), withBody(r.portal.SetQuietHours))
	handle(r, newOperation("clearQuietHours", "DELETE /me/quiet-hours"), withoutInput(r.portal.ClearQuietHours))
	handleCommand(r, newOperation("registerDeviceToken", "PUT /me/device-token"),
		commandWithBody(func(ctx context.Context, user model.User, input portal.DeviceTokenInput) error {
			return r.portal.RegisterDeviceToken(ctx, user, getIdentity(ctx).LoginID, input)
		}))
	handleCommand(r, newOperation("signOut", "POST /auth/sign-out"), func(ctx context.Context, user model.User, _ struct{}) error {
		return r.portal.SignOut(ctx, user, getIdentity(ctx).LoginID)
	})
}
