package api

import (
	"context"

	"anbu/server/internal/auth"
	"anbu/server/internal/model"
)

// AccountDeletionInput confirms the deletion of the signed-in user's account.
type AccountDeletionInput struct {
	Code string `json:"code" pattern:"^[0-9]{6}$" maxLength:"6"`
}

func (r *router) registerErasureRoutes() {
	handle(r, newOperation("requestAccountDeletionCode", "POST /me/deletion-code"), withoutInput(r.sendAccountDeletionCode))
	handleCommand(r, newOperation("deleteAccount", "POST /me/deletion"), commandWithBody(r.confirmAccountDeletion))
	handleCommand(r, newOperation("eraseStudent", "DELETE /students/{id}"), commandWithID(r.portal.EraseStudent))
	handleCommand(r, newOperation("eraseSession", "DELETE /sessions/{id}"), commandWithID(r.portal.EraseSession))
}

func (r *router) sendAccountDeletionCode(ctx context.Context, user model.User) (auth.CodeDelivery, error) {
	if err := r.portal.RequireDeletableAccount(ctx, user); err != nil {
		return auth.CodeDelivery{}, err
	}
	return r.auth.SendCode(ctx, user, auth.PurposeDeleteAccount)
}

func (r *router) confirmAccountDeletion(ctx context.Context, user model.User, input AccountDeletionInput) error {
	if err := r.auth.ConsumeCode(ctx, user, auth.PurposeDeleteAccount, input.Code); err != nil {
		return err
	}
	return r.portal.DeleteAccount(ctx, user)
}
