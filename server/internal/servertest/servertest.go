// Package servertest runs the real server, on loopback and a real SQLite file, for tests.
package servertest

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"anbu/server/dev/fake"
	"anbu/server/internal/config"
	"anbu/server/internal/mail"
	"anbu/server/internal/server"
)

// StartTime is the time on the clock of a new Server: a Friday noon in Manila, during Camp.Session.
var StartTime = time.Date(2027, time.January, 15, 4, 0, 0, 0, time.UTC)

// Server is a running server with its stand-ins.
type Server struct {
	*server.Server
	URL     string
	Config  config.Config
	Clock   *fake.FrozenClock
	Pushes  *fake.PushGateway
	Mailbox *fake.Mailbox

	t    testing.TB
	logs *logBuffer
	stop func()
}

// Start starts an empty server that stops with the test. Each of configure may change its options.
func Start(t testing.TB, configure ...func(*server.Options)) *Server {
	t.Helper()
	mailbox, err := fake.StartMailbox(func(mail.Message) {})
	require.NoError(t, err)
	t.Cleanup(mailbox.Close)
	settings, err := config.Load(map[string]string{
		"ANBU_ADDR":       "127.0.0.1:0",
		"ANBU_DATA_DIR":   t.TempDir(),
		"ANBU_JWT_SECRET": "kq3Zr8Xw1Lm5Tv9Bn2Yc6Hd0Pf4Sj7Ga",
		"ANBU_MAIL_FROM":  "Anbu <office@example.com>",
		"ANBU_SMTP_URL":   mailbox.URL,

		"ANBU_TURN_PUBLIC_IP": "127.0.0.1",
		"ANBU_TURN_ADDR":      "127.0.0.1:0",
	})
	require.NoError(t, err)
	s := &Server{Config: settings, Clock: &fake.FrozenClock{}, Pushes: &fake.PushGateway{}, Mailbox: mailbox, t: t, logs: &logBuffer{}}
	s.Clock.Set(StartTime)
	s.startInstance(configure)
	t.Cleanup(func() {
		s.stop()
		if t.Failed() {
			t.Log(s.ReadLogs())
		}
	})
	return s
}

// Restart stops the server and starts another on the same data directory. Tokens stay valid.
func (s *Server) Restart(configure ...func(*server.Options)) {
	s.stop()
	s.startInstance(configure)
}

func (s *Server) startInstance(configure []func(*server.Options)) {
	options := server.Options{Config: s.Config, Clock: s.Clock, PushGateway: s.Pushes, Logger: slog.New(slog.NewTextHandler(s.logs, nil))}
	for _, change := range configure {
		change(&options)
	}
	instance, err := server.New(context.Background(), options)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", s.Config.Addr)
	require.NoError(s.t, err)
	s.Server, s.URL = instance, "http://"+listener.Addr().String()

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- instance.Serve(ctx, listener) }()
	s.stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(s.t, <-serveResult)
		require.NoError(s.t, instance.Close())
	})
}

// AdvanceClock moves the clock forward by duration.
func (s *Server) AdvanceClock(duration time.Duration) { s.Clock.Set(s.Clock.Now().Add(duration)) }

// CountRows returns the number of rows in table, which may be followed by a WHERE clause.
func (s *Server) CountRows(table string) int {
	var rowCount int64
	require.NoError(s.t, s.Portal.Database.Reader.Raw("SELECT count(*) FROM "+table).Scan(&rowCount).Error)
	return int(rowCount)
}

// WaitUntil fails the test unless condition becomes true within a generous timeout.
func (s *Server) WaitUntil(description string, condition func() bool) {
	s.t.Helper()
	require.Eventually(s.t, condition, waitTimeout, 10*time.Millisecond, description)
}

// WaitForEmptyPushQueue returns once every queued push was sent or discarded.
func (s *Server) WaitForEmptyPushQueue() {
	s.t.Helper()
	s.WaitUntil("the push queue is empty", func() bool { return s.CountRows("queued_pushes") == 0 })
}

// WaitForLog returns once the server has logged text.
func (s *Server) WaitForLog(text string) {
	s.t.Helper()
	s.WaitUntil("the log holds "+text, func() bool { return strings.Contains(s.ReadLogs(), text) })
}

// ReadLogs returns everything that the server has logged.
func (s *Server) ReadLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

const waitTimeout = 30 * time.Second

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
