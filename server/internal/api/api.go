// Package api maps HTTP to the portal's operations, one file per resource, and derives the OpenAPI
// document from the handlers' types.
package api

import (
	"cmp"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"anbu/server/internal/auth"
	"anbu/server/internal/config"
	"anbu/server/internal/portal"
)

const (
	maxJSONBytes = 256 << 10
	readTimeout  = time.Minute
	idleTimeout  = 2 * time.Minute
	// defaultWriteTimeout is long because a slow client frees the kernel's send buffer megabytes at a time.
	defaultWriteTimeout = 5 * time.Minute
)

// Options holds the dependencies of the API.
type Options struct {
	Config  config.Config
	Portal  *portal.Portal
	Auth    *auth.Service
	Sockets http.Handler
	Logger  *slog.Logger
	// WriteTimeout, if set, replaces the time after which a client that reads nothing is disconnected.
	WriteTimeout time.Duration
	// Mount, if set, adds middleware and routes in front of authentication.
	Mount func(app *fiber.App)
}

// API is the HTTP application and its OpenAPI document.
type API struct {
	OpenAPI *huma.OpenAPI

	app    *fiber.App
	logger *slog.Logger
}

// Serve handles requests on listener until Shutdown is called.
func (a API) Serve(listener net.Listener) error {
	wrapped := downloadListener{Listener: listener, writeTimeout: a.app.Config().WriteTimeout, logger: a.logger}
	return a.app.Listener(wrapped, fiber.ListenConfig{DisableStartupMessage: true})
}

// Shutdown stops accepting requests, and waits up to timeout for the running ones.
func (a API) Shutdown(timeout time.Duration) error { return a.app.ShutdownWithTimeout(timeout) }

type router struct {
	app          *fiber.App
	huma         huma.API
	config       config.Config
	portal       *portal.Portal
	auth         *auth.Service
	logger       *slog.Logger
	uploadRoutes []uploadRoute
}

// New builds the application. Every route after the authenticate middleware requires a token.
func New(options Options) API {
	r := &router{config: options.Config, portal: options.Portal, auth: options.Auth, logger: options.Logger}
	r.app = fiber.New(fiber.Config{
		Immutable:          true,
		CaseSensitive:      true,
		StrictRouting:      true,
		BodyLimit:          maxJSONBytes,
		ReadTimeout:        readTimeout,
		WriteTimeout:       cmp.Or(options.WriteTimeout, defaultWriteTimeout),
		IdleTimeout:        idleTimeout,
		ErrorHandler:       r.writeError,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.Config.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	r.app.Server().HeaderReceived = r.configureRequest
	r.app.Server().ErrorHandler = r.wrapReadErrorHandler(r.app.Server().ErrorHandler)
	r.app.Get("/socket.io/", adaptor.HTTPHandler(options.Sockets))
	r.app.Use(r.logRequest, recover.New(recover.Config{EnableStackTrace: true}), setPrivacyHeaders)
	if options.Mount != nil {
		options.Mount(r.app)
	}
	r.huma = humafiber.New(r.app, buildHumaConfig())
	r.registerPublicRoutes()

	r.app.Use(r.authenticate)
	r.registerProfileRoutes()
	r.registerStudentRoutes()
	r.registerAlertRoutes()
	r.registerMediaRoutes()
	r.registerUpdateRoutes()
	r.registerCommentRoutes()
	r.registerThreadRoutes()
	r.registerTodayRoutes()
	r.registerHealthNoteRoutes()
	r.registerNoticeRoutes()
	r.registerReceiptRoutes()
	r.registerAllowanceRoutes()
	r.registerDocumentRoutes()
	r.registerGalleryRoutes()
	r.registerHomeSchoolRoutes()
	r.registerRecordExportRoutes()
	r.registerLessonRoutes()
	r.registerOfficeRoutes()
	r.registerRosterRoutes()
	r.registerErasureRoutes()
	r.describeSocketEvents()
	return API{OpenAPI: r.huma.OpenAPI(), app: r.app, logger: r.logger}
}
