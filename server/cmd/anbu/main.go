// Command anbu is the production server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"anbu/server/internal/alert"
	"anbu/server/internal/config"
	"anbu/server/internal/model"
	"anbu/server/internal/server"
)

const usage = `usage:
  anbu serve
  anbu create-admin --email EMAIL --name NAME`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch arguments[0] {
	case "serve":
		return withServer(ctx, func(instance *server.Server, options server.Options) error {
			return serveRequests(ctx, instance, options)
		})
	case "create-admin":
		return createAdmin(ctx, arguments[1:])
	default:
		return fmt.Errorf("unknown command %q\n%s", arguments[0], usage)
	}
}

// withServer builds the server from the environment, calls run and closes the server.
func withServer(ctx context.Context, run func(*server.Server, server.Options) error) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	options := server.Options{
		Config:      settings,
		Clock:       model.SystemClock{},
		PushGateway: alert.DisabledGateway{},
		Logger:      slog.New(slog.NewJSONHandler(os.Stderr, nil)),
	}
	if settings.PushRelayURL != nil {
		options.PushGateway = alert.RelayGateway{URL: settings.PushRelayURL, Topic: settings.PushTopic}
	}
	instance, err := server.New(ctx, options)
	if err != nil {
		return err
	}
	return errors.Join(run(instance, options), instance.Close())
}

func serveRequests(ctx context.Context, instance *server.Server, options server.Options) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.Config.Addr)
	if err != nil {
		return fmt.Errorf("listen on ANBU_ADDR: %w", err)
	}
	options.Logger.Info("listening", "addr", listener.Addr().String())
	if options.Config.PushRelayURL == nil {
		options.Logger.Warn("ANBU_PUSH_RELAY_URL is not set; phones get no push while the app is closed")
	}
	return instance.Serve(ctx, listener)
}

func createAdmin(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("create-admin", flag.ExitOnError)
	email := flags.String("email", "", "the admin's email address")
	name := flags.String("name", "", "the admin's display name")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	return withServer(ctx, func(instance *server.Server, _ server.Options) error {
		admin, err := instance.Portal.CreateAdmin(ctx, *email, *name)
		if err == nil {
			fmt.Println("created admin", admin.Email)
		}
		return err
	})
}
