package api

import (
	"context"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/auth"
	"anbu/server/internal/model"
)

type identityKey struct{}

// authenticate refuses a request without a valid bearer token.
func (r *router) authenticate(c fiber.Ctx) error {
	identity, err := r.authenticateHeader(c.Context(), c.Get(fiber.HeaderAuthorization))
	if err != nil {
		return err
	}
	c.SetContext(context.WithValue(c.Context(), identityKey{}, identity))
	return c.Next()
}

func (r *router) authenticateHeader(ctx context.Context, authorization string) (auth.Identity, error) {
	token, isBearer := strings.CutPrefix(authorization, "Bearer ")
	if !isBearer {
		return auth.Identity{}, model.ErrUnauthenticated
	}
	return r.auth.Authenticate(ctx, token)
}

// getIdentity returns the owner of the request's token, or the zero Identity on a public route.
func getIdentity(ctx context.Context) auth.Identity {
	identity, _ := ctx.Value(identityKey{}).(auth.Identity)
	return identity
}

// logRequest logs the route pattern and not the URL, which can hold a media key or a search text.
func (r *router) logRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	if err := c.Next(); err != nil {
		if err := r.writeError(c, err); err != nil {
			return err
		}
	}
	r.logger.Info("request",
		"method", c.Method(),
		"route", c.Route().Path,
		"status", c.Response().StatusCode(),
		"duration_ms", time.Since(startedAt).Milliseconds(),
		"user_id", getIdentity(c.Context()).ID,
	)
	return nil
}

func setPrivacyHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "private, no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
