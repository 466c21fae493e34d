// Package auth implements one-time codes and revocable bearer tokens.
package auth

import (
	"context"
	"errors"
	"log/slog"

	"gorm.io/gorm"

	"anbu/server/internal/database"
	"anbu/server/internal/mail"
	"anbu/server/internal/model"
)

// ErrUnknownEmail is returned for an address without an active account.
var ErrUnknownEmail = model.NewError(model.KindNotFound, "unknown_email", "no active account has this email")

// Service signs users in and out.
type Service struct {
	Database *database.Database
	Mail     *mail.Sender
	Clock    model.Clock
	Logger   *slog.Logger
	Secret   []byte
}

// SignInResult is the response to a correct sign-in code.
type SignInResult struct {
	Token string     `json:"token"`
	User  model.User `json:"user"`
}

// RequestSignInCode emails a sign-in code to the active account that has email.
func (s *Service) RequestSignInCode(ctx context.Context, email string) (CodeDelivery, error) {
	user, err := s.findActiveUser(ctx, email)
	if err != nil {
		return CodeDelivery{}, err
	}
	return s.SendCode(ctx, user, PurposeSignIn)
}

// SignIn exchanges a sign-in code for a token.
func (s *Service) SignIn(ctx context.Context, email, code string) (SignInResult, error) {
	user, err := s.findActiveUser(ctx, email)
	if errors.Is(err, ErrUnknownEmail) {
		return SignInResult{}, errCodeExpired
	}
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.ConsumeCode(ctx, user, PurposeSignIn, code); err != nil {
		return SignInResult{}, err
	}
	return s.IssueToken(ctx, user)
}

func (s *Service) findActiveUser(ctx context.Context, email string) (model.User, error) {
	var user model.User
	err := s.Database.Reader.WithContext(ctx).
		Take(&user, "email = ? AND deactivated_at IS NULL", model.NormalizeEmail(email)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, ErrUnknownEmail
	}
	return user, err
}

// RemoveExpired deletes the codes that no longer count toward a request limit, and idle logins.
func (s *Service) RemoveExpired(ctx context.Context) error {
	db, now := s.Database.Writer.WithContext(ctx), s.getNow()
	return errors.Join(
		db.Delete(&oneTimeCode{}, "created_at < ?", now.Add(-codeRetention)).Error,
		db.Delete(&model.Login{}, "last_used_at < ?", now.Add(-loginIdleTimeout)).Error,
	)
}

func (s *Service) getNow() model.Instant { return model.NewInstant(s.Clock.Now()) }
