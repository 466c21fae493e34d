// Package server assembles the packages into one process.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/alert"
	"anbu/server/internal/api"
	"anbu/server/internal/auth"
	"anbu/server/internal/config"
	"anbu/server/internal/database"
	"anbu/server/internal/jobs"
	"anbu/server/internal/mail"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/realtime"
	"anbu/server/internal/relay"
)

const shutdownTimeout = 15 * time.Second

// Options holds the settings and the parts that an entry point chooses.
type Options struct {
	Config      config.Config
	Clock       model.Clock
	PushGateway alert.PushGateway
	Logger      *slog.Logger
	// WriteTimeout, if set, replaces the time after which a client that reads nothing is disconnected.
	WriteTimeout time.Duration
	// Mount, if set, adds middleware and routes in front of authentication.
	Mount func(app *fiber.App)
}

// Server is an assembled application with an open database.
type Server struct {
	Portal    *portal.Portal
	Auth      *auth.Service
	Scheduler *jobs.Scheduler
	Relay     *relay.Relay

	api api.API
	hub *realtime.Hub
}

// New opens the data directory, migrates the database and builds the application.
func New(ctx context.Context, options Options) (*Server, error) {
	settings, clock, logger := options.Config, options.Clock, options.Logger
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	files, err := media.NewStore(settings.DataDirectory)
	if err != nil {
		return nil, fmt.Errorf("ANBU_DATA_DIR is not usable: %w", err)
	}
	db, err := database.Open(ctx, settings.DataDirectory)
	if err != nil {
		return nil, err
	}
	authService := &auth.Service{Database: db, Mail: sender, Clock: clock, Logger: logger, Secret: []byte(settings.JWTSecret)}
	operations := &portal.Portal{
		Database:    db,
		Files:       files,
		Mail:        sender,
		PushGateway: options.PushGateway,
		PushQueue:   alert.NewPushQueue(db, options.PushGateway, clock, logger),
		Clock:       clock,
		Logger:      logger,
	}
	callRelay := relay.New(settings.Relay, logger)
	hub := realtime.NewHub(authService, operations, callRelay, logger)
	operations.Sockets = hub
	scheduler, err := jobs.NewScheduler(operations, authService, logger)
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}
	application := api.New(api.Options{
		Config: settings, Portal: operations, Auth: authService, Sockets: hub, Logger: logger,
		WriteTimeout: options.WriteTimeout, Mount: options.Mount,
	})
	return &Server{Portal: operations, Auth: authService, Scheduler: scheduler, Relay: callRelay, api: application, hub: hub}, nil
}

// Serve handles requests on listener until ctx is cancelled, then lets running requests finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	if err := s.Relay.Start(); err != nil {
		return errors.Join(err, listener.Close())
	}
	defer s.Relay.Close()
	ctx, cancel := context.WithCancel(ctx)
	var workers sync.WaitGroup
	defer workers.Wait()
	defer cancel()
	workers.Go(func() { s.Portal.PushQueue.Run(ctx) })
	workers.Go(func() { s.Scheduler.Run(ctx) })

	listenResult := make(chan error, 1)
	go func() { listenResult <- s.api.Serve(listener) }()
	select {
	case err := <-listenResult:
		return err
	case <-ctx.Done():
	}
	s.hub.Close()
	shutdownErr := s.api.Shutdown(shutdownTimeout)
	// Shutdown closes the listener only if serving had begun.
	_ = listener.Close()
	return errors.Join(shutdownErr, <-listenResult)
}

// Close closes the database. Call it after Serve has returned.
func (s *Server) Close() error { return s.Portal.Database.Close() }
