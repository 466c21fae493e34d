package api

import (
	"context"
	"net/netip"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"anbu/server/internal/auth"
	"anbu/server/internal/model"
)

// One IP address may fail this often on each sign-in route. A request counts while it is in
// flight and is forgiven when it succeeds, so a whole staff room can sign in at once.
const (
	maxFailuresPerAddress = 60
	failurePeriod         = 15 * time.Minute
	ipv6NetworkBits       = 64
)

// CodeRequestInput names the account that asks for a sign-in code.
type CodeRequestInput struct {
	Email string `json:"email" minLength:"3" maxLength:"254"`
}

// VerifyInput exchanges a sign-in code for a token.
type VerifyInput struct {
	CodeRequestInput
	Code string `json:"code" pattern:"^[0-9]{6}$" maxLength:"6"`
}

// Health is the response of the health check.
type Health struct {
	Status string `json:"status"`
}

func (r *router) registerPublicRoutes() {
	for _, path := range []string{"/auth/request-code", "/auth/verify"} {
		r.app.Use(path, limiter.New(limiter.Config{
			Max:                    maxFailuresPerAddress,
			Expiration:             failurePeriod,
			KeyGenerator:           getClientNetwork,
			SkipSuccessfulRequests: true,
			LimitReached:           func(fiber.Ctx) error { return fiber.ErrTooManyRequests },
		}))
	}
	handle(r, newPublicOperation("getHealth", "GET /healthz"), func(context.Context, model.User, struct{}) (Health, error) {
		return Health{Status: "ok"}, nil
	})
	handle(r, newPublicOperation("requestCode", "POST /auth/request-code"),
		withBody(func(ctx context.Context, _ model.User, input CodeRequestInput) (auth.CodeDelivery, error) {
			return r.auth.RequestSignInCode(ctx, input.Email)
		}))
	handle(r, newPublicOperation("verifyCode", "POST /auth/verify"),
		withBody(func(ctx context.Context, _ model.User, input VerifyInput) (auth.SignInResult, error) {
			return r.auth.SignIn(ctx, input.Email, input.Code)
		}))
}

// getClientNetwork returns the client's IPv4 address, or its IPv6 network, all of whose addresses
// one client can use. Behind a trusted proxy, Fiber takes the rightmost X-Forwarded-For entry that
// is not a trusted proxy, so the entries that a client adds have no effect.
func getClientNetwork(c fiber.Ctx) string {
	address, err := netip.ParseAddr(c.IP())
	if err != nil {
		return c.IP()
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}

func newPublicOperation(operationID, route string) huma.Operation {
	operation := newOperation(operationID, route)
	operation.Security = []map[string][]string{{}}
	return operation
}
