package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"anbu/server/internal/model"
)

const (
	// loginIdleTimeout exceeds a camp and its home school. Use extends it.
	loginIdleTimeout     = 365 * 24 * time.Hour
	loginRefreshInterval = 24 * time.Hour
)

// Identity is the owner of a valid token.
type Identity struct {
	model.User
	LoginID    string
	LastUsedAt model.Instant
}

// IssueToken stores a new Login for user and returns its token. The Login, not a claim, decides
// how long the token is valid.
func (s *Service) IssueToken(ctx context.Context, user model.User) (SignInResult, error) {
	now := s.getNow()
	login := model.Login{ID: model.NewID(), UserID: user.ID, CreatedAt: now, LastUsedAt: now}
	err := s.Database.Writer.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&login).Error; err != nil {
			return err
		}
		return tx.Model(&user).Update("last_sign_in_at", &now).Error
	})
	if err != nil {
		return SignInResult{}, err
	}
	claims := jwt.RegisteredClaims{ID: login.ID, Subject: user.AuthID, IssuedAt: jwt.NewNumericDate(now.Time())}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
	return SignInResult{Token: token, User: user}, err
}

// Authenticate returns the owner of token, or ErrUnauthenticated.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	getSecret := func(*jwt.Token) (any, error) { return s.Secret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getSecret, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Identity{}, model.ErrUnauthenticated
	}
	now := s.getNow()
	var identity Identity
	err := s.Database.Reader.WithContext(ctx).Raw(`
		SELECT users.*, logins.id AS login_id, logins.last_used_at
		FROM logins JOIN users ON users.id = logins.user_id
		WHERE logins.id = ? AND users.auth_id = ? AND users.deactivated_at IS NULL AND logins.last_used_at >= ?`,
		claims.ID, claims.Subject, now.Add(-loginIdleTimeout),
	).Find(&identity).Error
	if err != nil {
		return Identity{}, err
	}
	if identity.LoginID == "" {
		return Identity{}, model.ErrUnauthenticated
	}
	if identity.LastUsedAt.Add(loginRefreshInterval) < now {
		// Reads must keep working when the disk is full, so a failure here is only logged.
		err := s.Database.Writer.WithContext(ctx).Model(&model.Login{ID: identity.LoginID}).Update("last_used_at", now).Error
		if err != nil {
			s.Logger.Error("login refresh failed", "user_id", identity.ID, "error", err)
		}
	}
	return identity, nil
}
