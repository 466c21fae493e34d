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
	"runtime"
	"slices"
	"syscall"

	"github.com/caarlos0/env/v11"

	"anbu/server/internal/alert"
	"anbu/server/internal/config"
	"anbu/server/internal/model"
	"anbu/server/internal/server"
)

const usage = `usage:
  anbu serve                                   run the server until SIGINT or SIGTERM
  anbu create-admin --email EMAIL --name NAME  add an admin account
  anbu backup FILE                             copy the database and media to a new archive
  anbu restore FILE                            verify an archive and unpack it into ANBU_DATA_DIR

Required environment variables (backup and restore need only ANBU_DATA_DIR):
  ANBU_ADDR        host:port to listen on
  ANBU_DATA_DIR    directory of the database and media
  ANBU_JWT_SECRET  32 or more random characters
  ANBU_MAIL_FROM   sender address of emails
  ANBU_SMTP_URL    smtp://[user:password@]host:port, or smtps://

docs/deployment.md lists the optional ones.`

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
		return fmt.Errorf("expected a command\n\n%s", usage)
	}
	if arguments[0] == "help" || slices.Contains(arguments, "--help") || slices.Contains(arguments, "-h") {
		fmt.Println(usage)
		return nil
	}
	switch arguments[0] {
	case "serve":
		if len(arguments) > 1 {
			return fmt.Errorf("serve takes no arguments\n\n%s", usage)
		}
		return withServer(ctx, func(instance *server.Server, options server.Options) error {
			return serveRequests(ctx, instance, options)
		})
	case "create-admin":
		return createAdmin(ctx, arguments[1:])
	case "backup":
		return createBackup(ctx, arguments[1:])
	case "restore":
		return restoreBackup(ctx, arguments[1:])
	default:
		return fmt.Errorf("unknown command %q\n\n%s", arguments[0], usage)
	}
}

// withServer builds the server from the environment, calls run and closes the server.
func withServer(ctx context.Context, run func(*server.Server, server.Options) error) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if err := requireDatabaseForMedia(settings.DataDirectory); err != nil {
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
	if len(options.Config.TrustedProxies) == 0 {
		options.Logger.Warn("ANBU_TRUSTED_PROXIES is not set; behind a proxy, all clients share one sign-in limit")
	}
	defer runtime.KeepAlive(make([]byte, server.MinHeapBytes))
	return instance.Serve(ctx, listener)
}

func createAdmin(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("create-admin", flag.ExitOnError)
	email := flags.String("email", "", "the admin's email address")
	name := flags.String("name", "", "the admin's display name")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote a name that has spaces", flags.Arg(0))
	}
	return withServer(ctx, func(instance *server.Server, _ server.Options) error {
		admin, err := instance.Portal.CreateAdmin(ctx, *email, *name)
		if err == nil {
			fmt.Println("created admin", admin.Email)
		}
		return err
	})
}
