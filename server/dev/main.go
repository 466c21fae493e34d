// Command dev starts the server with a fake push gateway, a mailbox, a settable clock and demo data
// in a temporary directory. It reads the same settings as production and needs none of them.
package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"log"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"anbu/server/dev/demo"
	"anbu/server/dev/fake"
	"anbu/server/internal/config"
	"anbu/server/internal/mail"
	"anbu/server/internal/server"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		log.Fatal(err)
	}
}

func runServer(ctx context.Context) error {
	dataDirectory, err := os.MkdirTemp("", "anbu-dev-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(dataDirectory)
	mailbox, err := fake.StartMailbox(func(message mail.Message) {
		fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	})
	if err != nil {
		return err
	}
	defer mailbox.Close()
	settings, err := loadSettings(dataDirectory, mailbox.URL)
	if err != nil {
		return err
	}

	clock, err := createClock(os.Getenv("ANBU_DEMO_TIME"))
	if err != nil {
		return err
	}

	controls := &controls{clock: clock, pushes: &fake.PushGateway{}, mailbox: mailbox}
	controls.server, err = server.New(ctx, server.Options{
		Config:      settings,
		Clock:       controls.clock,
		PushGateway: controls.pushes,
		Logger:      slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mount:       controls.mountRoutes,
	})
	if err != nil {
		return err
	}
	defer controls.server.Close()
	demo.Seed(ctx, controls.server, controls.clock)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.Addr)
	if err != nil {
		return err
	}
	fmt.Printf("API ready at http://%s\n", listener.Addr())
	return controls.server.Serve(ctx, listener)
}

// createClock returns a clock that starts at startTime, or at the real time if that is empty.
func createClock(startTime string) (*fake.Clock, error) {
	clock := &fake.Clock{}
	if startTime == "" {
		return clock, nil
	}
	parsed, err := time.Parse(time.RFC3339, startTime)
	if err != nil {
		return nil, fmt.Errorf("ANBU_DEMO_TIME must be an RFC 3339 instant: %w", err)
	}
	clock.Set(parsed)
	return clock, nil
}

func loadSettings(dataDirectory, smtpURL string) (config.Config, error) {
	environment := map[string]string{
		"ANBU_ADDR":           "127.0.0.1:8080",
		"ANBU_MAIL_FROM":      "Anbu <office@example.com>",
		"ANBU_PRIVACY_URL":    "https://example.com/privacy",
		"ANBU_CONTACT_EMAIL":  "office@example.com",
		"ANBU_TURN_PUBLIC_IP": "127.0.0.1",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	if environment["ANBU_TURN_ADDR"] == "" {
		// A free port lets several development servers run side by side.
		environment["ANBU_TURN_ADDR"] = net.JoinHostPort(environment["ANBU_TURN_PUBLIC_IP"], "0")
	}
	// These are never taken from the environment: demo data and test logins must not reach real data.
	environment["ANBU_DATA_DIR"] = dataDirectory
	environment["ANBU_SMTP_URL"] = smtpURL
	environment["ANBU_JWT_SECRET"] = rand.Text() + rand.Text()
	return config.Load(environment)
}
