package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/dev/demo"
	"anbu/server/dev/fake"
	"anbu/server/internal/model"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

// idOnlyTables outlive the records that they name, and hold no text of those records.
var idOnlyTables = []string{"audit_entries", "idempotency_keys"}

// tablesOutsideSessions have no foreign key to a session. The second line is cleared by triggers.
var tablesOutsideSessions = append([]string{
	"users", "logins", "device_tokens", "one_time_codes", "goose_db_version",
	"comments", "receipts", "receipt_reminders", "attachments", "media", "file_deletions",
}, idOnlyTables...)

var recordIDPattern = regexp.MustCompile(`[0-9a-f-]{32,36}|[A-Z2-7]{26}`)

func selectStrings(t *testing.T, s *Server, query string) []string {
	t.Helper()
	var values []string
	require.NoError(t, s.Portal.Database.Reader.Raw(query).Scan(&values).Error)
	return values
}

// readAllTables returns the rows of every table in the schema, except idOnlyTables.
func readAllTables(t *testing.T, s *Server) map[string][]map[string]any {
	t.Helper()
	tables := map[string][]map[string]any{}
	for _, name := range selectStrings(t, s, "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'") {
		var rows []map[string]any
		require.NoError(t, s.Portal.Database.Reader.Table(name).Find(&rows).Error)
		if !slices.Contains(idOnlyTables, name) {
			tables[name] = rows
		}
	}
	return tables
}

// collectRecordIDs returns the ids and media keys that the rows have as their own.
func collectRecordIDs(tables map[string][]map[string]any) map[string]bool {
	ids := map[string]bool{}
	for _, rows := range tables {
		for _, row := range rows {
			ids[fmt.Sprint(row["id"])], ids[fmt.Sprint(row["key"])] = true, true
		}
	}
	return ids
}

// assertErasureLeavesNoTrace fails if a row or a file still names a record that erase deleted.
func assertErasureLeavesNoTrace(t *testing.T, s *Server, erase func()) {
	t.Helper()
	erasedIDs := collectRecordIDs(readAllTables(t, s))
	erase()
	tables := readAllTables(t, s)
	remainingIDs := collectRecordIDs(tables)
	maps.DeleteFunc(erasedIDs, func(id string, _ bool) bool { return remainingIDs[id] })
	require.NotEmpty(t, erasedIDs)

	contents := map[string]string{}
	for name, rows := range tables {
		contents[name] = fmt.Sprint(rows)
	}
	contents["the media directory"] = strings.Join(listMediaFileNames(t, s), " ")
	for name, content := range contents {
		danglingIDs := slices.DeleteFunc(recordIDPattern.FindAllString(content, -1), func(id string) bool { return !erasedIDs[id] })
		assert.Empty(t, danglingIDs, name)
	}
}

func listMediaFileNames(t *testing.T, s *Server) []string {
	t.Helper()
	entries, err := os.ReadDir(s.Portal.Files.GetPath(""))
	require.NoError(t, err)
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

// startDemoServer returns a server with the demo data, which has records of every feature.
func startDemoServer(t *testing.T) (*Server, Client, *fake.Clock) {
	t.Helper()
	clock := &fake.Clock{}
	s := Start(t, func(options *server.Options) { options.Clock = clock })
	demo.Seed(t.Context(), s.Server, clock)
	return s, s.CreateUser("erasing-admin@example.com", "Admin", model.RoleAdmin), clock
}

func TestEveryTableIsReachedBySessionErasureOrListedAsOutside(t *testing.T) {
	t.Parallel()

	unreachedTables := selectStrings(t, Start(t), `
		WITH RECURSIVE reached (name) AS (
			SELECT 'sessions' UNION
			SELECT child.name FROM reached, sqlite_schema child, pragma_foreign_key_list(child.name) reference
			WHERE reference."table" = reached.name AND reference.on_delete = 'CASCADE')
		SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name NOT IN reached`)

	assert.ElementsMatch(t, tablesOutsideSessions, unreachedTables)
}

func TestErasingStudentsLeavesNoRowOrFile(t *testing.T) {
	t.Parallel()
	s, admin, _ := startDemoServer(t)

	assertErasureLeavesNoTrace(t, s, func() {
		for _, id := range selectStrings(t, s, "SELECT id FROM students") {
			admin.Delete("/students/" + id).RequireSuccess()
		}
	})

	assert.Zero(t, s.CountRows("students"))
	assert.Zero(t, s.CountRows("comments"))
}

func TestErasingSessionsLeavesNoRowOrFile(t *testing.T) {
	t.Parallel()
	s, admin, clock := startDemoServer(t)
	clock.Set(clock.Now().AddDate(2, 0, 0))
	signedIn, err := s.Auth.IssueToken(t.Context(), admin.User)
	require.NoError(t, err)

	assertErasureLeavesNoTrace(t, s, func() {
		for _, id := range selectStrings(t, s, "SELECT id FROM sessions") {
			s.NewClient(signedIn.Token).Delete("/sessions/" + id).RequireSuccess()
		}
	})

	assert.Zero(t, s.CountRows("students"))
	assert.Zero(t, s.CountRows("attachments WHERE target_type != 'user'"))
	assert.Zero(t, s.CountRows("media WHERE key NOT IN (SELECT media_key FROM attachments)"))
}

func TestErasingAStudentRemovesTaggedPhotosAndEmptyBatches(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	createGalleryPhoto(camp, camp.Admin, camp.Student)
	sharedBatch := createPhotoBatch(camp, camp.Admin,
		buildPhotoInput(camp.Admin, camp.Student, camp.OtherStudent), buildPhotoInput(camp.Admin, camp.OtherStudent))
	keptKey := sharedBatch.Photos[1].ImageKey

	camp.Admin.Delete("/students/" + camp.Student.ID).RequireSuccess()

	assert.Equal(t, []string{sharedBatch.ID}, selectStrings(t, camp.Server, "SELECT id FROM photo_batches"))
	assert.Equal(t, []string{keptKey, keptKey + ".thumbnail"}, listMediaFileNames(t, camp.Server))
}

func TestErasingAStudentKeepsAnotherStudentsRecords(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	key := camp.KoreanTeacher.UploadImage()
	update := camp.PostUpdate("Swam today", key)

	camp.Admin.Delete("/students/" + camp.OtherStudent.ID).RequireSuccess()

	camp.Parent.Get("/updates/" + update.ID).RequireSuccess()
	camp.Parent.Get("/media/" + key).RequireSuccess()
}

func TestErasureIsLoggedAndReachesOpenApps(t *testing.T) {
	t.Parallel()
	for action, buildPath := range map[string]func(Camp) string{
		"erase_student": func(camp Camp) string { return "/students/" + camp.Student.ID },
		"erase_session": func(camp Camp) string { return "/sessions/" + camp.Session.ID },
	} {
		camp := StartCamp(t)
		camp.EndSession()
		socket := camp.Parent.ConnectSocket()

		camp.Admin.Delete(buildPath(camp)).RequireSuccess()

		assert.Contains(t, camp.Parent.DrainEvents(socket), "access:changed")
		assert.Equal(t, []string{action}, selectStrings(t, camp.Server, "SELECT action FROM audit_entries"))
	}
}

func TestSessionCannotBeErasedBeforeItEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.EndSession()
	camp.AdvanceClock(-1)

	camp.Admin.Delete("/sessions/"+camp.Session.ID).RequireProblem(http.StatusConflict, "session_not_ended")
}

func TestOnlyAnAdminErases(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.EndSession()

	for _, client := range []Client{camp.Parent, camp.KoreanTeacher, camp.ForeignTeacher} {
		client.Delete("/students/" + camp.Student.ID).RequireForbidden()
		client.Delete("/students/" + camp.OtherStudent.ID).RequireNotFound()
		client.Delete("/sessions/" + camp.Session.ID).RequireForbidden()
	}
}
