package main

import (
	"bufio"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"anbu/server/dev/fake"
	"anbu/server/internal/auth"
	"anbu/server/internal/database"
	"anbu/server/internal/mail"
	"anbu/server/internal/model"
	"anbu/server/internal/servertest"
)

const waitTimeout = time.Minute

// binaryPath is the production binary, built outside the checkout.
var binaryPath string

var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: waitTimeout}

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "anbu-binary-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "anbu")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// deployment is a data directory with the settings and the services that the binary needs.
type deployment struct {
	t             *testing.T
	dataDirectory string
	environment   []string
	mailbox       *fake.Mailbox
}

// newDeployment returns an empty deployment whose push relay always fails, so pushes stay queued.
func newDeployment(t *testing.T) *deployment {
	mailbox, err := fake.StartMailbox(func(mail.Message) {})
	require.NoError(t, err)
	t.Cleanup(mailbox.Close)
	relay := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusServiceUnavailable)
	}))
	t.Cleanup(relay.Close)
	dataDirectory := filepath.Join(t.TempDir(), "data")
	return &deployment{t: t, dataDirectory: dataDirectory, mailbox: mailbox, environment: []string{
		"ANBU_ADDR=127.0.0.1:0",
		"ANBU_DATA_DIR=" + dataDirectory,
		"ANBU_JWT_SECRET=kq3Zr8Xw1Lm5Tv9Bn2Yc6Hd0Pf4Sj7Ga",
		"ANBU_MAIL_FROM=office@example.com",
		"ANBU_SMTP_URL=" + mailbox.URL,
		"ANBU_PUSH_RELAY_URL=" + relay.URL,
	}}
}

// buildCommand returns a command that has environment as its only variables.
func buildCommand(t *testing.T, environment []string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Dir, command.Env = t.TempDir(), append([]string{}, environment...)
	return command
}

func requireCommandSuccess(t *testing.T, environment []string, arguments ...string) string {
	t.Helper()
	output, err := buildCommand(t, environment, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
	return string(output)
}

// withDatabase opens the database in dataDirectory for the duration of run.
func withDatabase(t *testing.T, dataDirectory string, run func(*database.Database)) {
	t.Helper()
	require.NoError(t, os.MkdirAll(dataDirectory, 0o700))
	db, err := database.Open(t.Context(), dataDirectory)
	require.NoError(t, err)
	defer db.Close()
	run(db)
}

// process is a running "anbu serve".
type process struct {
	command *exec.Cmd
	url     string
	// wait returns the result of the process once it has exited.
	wait func() error
}

func (d *deployment) startServer() process {
	d.t.Helper()
	command := buildCommand(d.t, d.environment, "serve")
	logs, err := command.StderrPipe()
	require.NoError(d.t, err)
	require.NoError(d.t, command.Start())
	wait := sync.OnceValue(command.Wait)
	d.t.Cleanup(func() { _ = wait() }) // The test's context has killed the process.

	var startupLog bytes.Buffer
	for lines := bufio.NewScanner(io.TeeReader(logs, &startupLog)); lines.Scan(); {
		var entry struct{ Msg, Addr string }
		if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Msg == "listening" {
			go func() { _, _ = io.Copy(io.Discard, logs) }()
			return process{command: command, url: "http://" + entry.Addr, wait: wait}
		}
	}
	require.FailNow(d.t, "the server exited before listening", startupLog.String())
	return process{}
}

func (p process) stop(t *testing.T, signal syscall.Signal) error {
	require.NoError(t, p.command.Process.Signal(signal))
	return p.wait()
}

// apiClient returns errors where servertest.Client fails the test, since these servers get killed.
type apiClient struct {
	url, token, idempotencyKey string
}

// statusError is a complete response whose status is not 2xx.
type statusError struct {
	status int
	body   string
}

func (e statusError) Error() string { return fmt.Sprintf("status %d: %s", e.status, e.body) }

func (c apiClient) sendJSON(method, path string, body, result any) error {
	encoded, err := json.Marshal(body)
	if err != nil {
		return err
	}
	return c.sendRequest(method, path, "application/json", encoded, result)
}

func (c apiClient) sendRequest(method, path, contentType string, body []byte, result any) error {
	request, err := http.NewRequest(method, c.url+path, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header = http.Header{"Content-Type": {contentType}, "Authorization": {"Bearer " + c.token}, "Idempotency-Key": {c.idempotencyKey}}
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		return statusError{status: response.StatusCode, body: string(content)}
	}
	if err != nil || result == nil {
		return err
	}
	return json.Unmarshal(content, result)
}

func (d *deployment) signIn(server process, email string) apiClient {
	d.t.Helper()
	client := apiClient{url: server.url}
	require.NoError(d.t, client.sendJSON(http.MethodPost, "/auth/request-code", servertest.JSON{"email": email}, nil))
	code := regexp.MustCompile(`\d{6}`).FindString(d.mailbox.ListMessages()[0].Body)
	var result auth.SignInResult
	require.NoError(d.t, client.sendJSON(http.MethodPost, "/auth/verify", servertest.JSON{"email": email, "code": code}, &result))
	client.token = result.Token
	return client
}

// insertFamily stores a current session and a student who has parent@ and teacher@example.com.
// It returns the student's id.
func (d *deployment) insertFamily() string {
	now, today := model.NewInstant(time.Now()), model.NewDate(time.Now())
	session := model.Session{
		ID: model.NewID(), CampStart: today.AddDays(-7), CampEnd: today.AddDays(7), HomeSchoolEnd: today.AddMonths(4), TimeZone: model.DefaultTimeZone,
	}
	student := model.Student{ID: model.NewID(), SessionID: session.ID, Name: "김서연"}
	parent := model.NewUser("parent@example.com", "이수진", model.RoleParent, now)
	teacher := model.NewUser("teacher@example.com", "박지은", model.RoleKoreanTeacher, now)
	withDatabase(d.t, d.dataDirectory, func(db *database.Database) {
		for _, record := range []any{
			&session, &student, &parent, &teacher,
			&model.StudentLink{ID: model.NewID(), StudentID: student.ID, UserID: parent.ID},
			&model.StudentLink{ID: model.NewID(), StudentID: student.ID, UserID: teacher.ID},
		} {
			require.NoError(d.t, db.Writer.Create(record).Error)
		}
	})
	return student.ID
}
