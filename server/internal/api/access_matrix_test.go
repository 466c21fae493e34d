package api_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/api"
	"anbu/server/internal/model"
	. "anbu/server/internal/servertest"
)

// listOperationMethods returns the HTTP method of every operation in the OpenAPI document, by id.
func listOperationMethods(t *testing.T) map[string]string {
	encoded, err := json.Marshal(api.New(api.Options{Sockets: http.NotFoundHandler()}).OpenAPI.Paths)
	require.NoError(t, err)
	var paths map[string]map[string]struct{ OperationID string }
	require.NoError(t, json.Unmarshal(encoded, &paths))
	methods := map[string]string{}
	for _, operations := range paths {
		for method, operation := range operations {
			methods[operation.OperationID] = strings.ToUpper(method)
		}
	}
	return methods
}

// checkRow tries the refused users first, because a permitted write can use up its record.
func (f accessFixture) checkRow(t *testing.T, method string, row accessRow) {
	for _, client := range []Client{f.NewClient(""), f.deactivated} {
		assert.Equal(t, http.StatusUnauthorized, f.send(client, method, row.path, row.body).Status, "%s as %q", row.path, client.Email)
	}
	var allowedActors []accessActor
	for _, actor := range slices.Sorted(maps.Keys(f.clients)) {
		if row.allowed&actor != 0 {
			allowedActors = append(allowedActors, actor)
			continue
		}
		response := f.send(f.clients[actor], method, row.path, row.body)
		assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, "%s as %s: %.200s", row.path, f.clients[actor].Email, response.Body)
	}
	for index, actor := range allowedActors {
		response := f.send(f.clients[actor], method, row.path, row.body)
		expectedStatuses := []int{http.StatusOK, http.StatusNoContent}
		if index > 0 && method != http.MethodGet {
			expectedStatuses = append(expectedStatuses, http.StatusConflict)
		}
		if index > 0 && method == http.MethodDelete {
			expectedStatuses = append(expectedStatuses, http.StatusNotFound)
		}
		assert.Contains(t, expectedStatuses, response.Status, "%s as %s: %.200s", row.path, f.clients[actor].Email, response.Body)
		if actor&childMembers == 0 {
			f.assertNothingAboutTheChild(t, string(response.Body), f.clients[actor])
		}
	}
}

func (f accessFixture) assertNothingAboutTheChild(t *testing.T, received string, outsider Client) {
	for _, secret := range []string{privateText, f.Student.ID, "서연", f.Student.EnglishName, f.Parent.DisplayName} {
		assert.NotContains(t, received, secret, "received by %s", outsider.Email)
	}
}

func TestAccessMatrixHasARowForEveryOperation(t *testing.T) {
	t.Parallel()
	coveredIDs := append([]string{"downloadMedia"}, unlistedOperations...)
	for _, row := range accessRows {
		coveredIDs = append(coveredIDs, row.operationID)
	}

	assert.Equal(t, slices.Sorted(maps.Keys(listOperationMethods(t))), slices.Compact(slices.Sorted(slices.Values(coveredIDs))))
}

func TestAccessMatrixOfReads(t *testing.T) {
	t.Parallel()
	methods, fixture := listOperationMethods(t), startAccessFixture(t)
	for _, row := range accessRows {
		if methods[row.operationID] == http.MethodGet {
			t.Run(row.operationID, func(t *testing.T) { fixture.checkRow(t, http.MethodGet, row) })
		}
	}
}

func TestAccessMatrixOfWrites(t *testing.T) {
	t.Parallel()
	methods := listOperationMethods(t)
	for _, row := range accessRows {
		if method := methods[row.operationID]; method != http.MethodGet {
			t.Run(row.operationID, func(t *testing.T) {
				t.Parallel()
				startAccessFixture(t).checkRow(t, method, row)
			})
		}
	}
}

func TestAccessMatrixOfMediaKeys(t *testing.T) {
	t.Parallel()
	fixture := startAccessFixture(t)
	for holderName, readers := range mediaReaders {
		key := fixture.selectValue("SELECT media_key FROM attachments WHERE target_id = ?", fixture.ids[holderName])
		t.Run(holderName, func(t *testing.T) {
			fixture.checkRow(t, http.MethodGet, accessRow{allowed: readers, path: "/media/" + key})
		})
	}
}

func TestAccountDeletionNeedsAToken(t *testing.T) {
	t.Parallel()
	StartCamp(t).NewClient("").Post("/me/deletion", JSON{"code": "123456"}).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessMatrixOfSocketEvents(t *testing.T) {
	t.Parallel()
	fixture := createAccessUsers(t)
	fixture.RemoveLink(fixture.Student, fixture.clients[unlinkedParent])
	fixture.RemoveLink(fixture.Student, fixture.clients[unassignedTeacher])
	sockets := map[accessActor]Socket{}
	for actor, client := range fixture.clients {
		sockets[actor] = client.ConnectSocket()
	}

	fixture.createRecords()
	fixture.send(fixture.KoreanTeacher, http.MethodPost, "/comments", `{"targetType":"thread","targetId":"{thread}","body":"{private}"}`).RequireSuccess()

	for actor, client := range fixture.clients {
		received, err := json.Marshal(client.ReadPendingEvents(sockets[actor]))
		require.NoError(t, err)
		if actor&childMembers != 0 {
			assert.Contains(t, string(received), privateText, client.Email)
			continue
		}
		fixture.assertNothingAboutTheChild(t, string(received), client)
		for _, recordName := range []string{"update", "thread", "allowance", "document", "submission", "lesson"} {
			assert.NotContains(t, string(received), fixture.ids[recordName], "%s received by %s", recordName, client.Email)
		}
	}
}

func TestAccessMatrixOfCallSignalling(t *testing.T) {
	t.Parallel()
	fixture := startAccessFixture(t)
	fixture.Clock.Set(time.Date(2027, time.January, 20, 10, 0, 0, 0, time.UTC))
	for actor, client := range fixture.clients {
		socket := client.ConnectSocket()
		assert.Equal(t, "not_in_call", getCallErrorCode(socket.SendCallEvent(model.EventCallMedia, model.CallMediaState{})), client.Email)
		isAdmitted := socket.AttemptJoin(fixture.ids["lesson"]).Error == nil
		assert.Equal(t, actor&(parent|foreignTeacher) != 0, isAdmitted, client.Email)
	}
}

func TestDeactivatedUserCannotOpenASocket(t *testing.T) {
	t.Parallel()
	_, reply := startAccessFixture(t).deactivated.AttemptSocket()

	assert.Contains(t, reply, "unauthenticated")
}

func TestForeignTeacherListsNoDocuments(t *testing.T) {
	t.Parallel()
	fixture := startAccessFixture(t)

	assert.Empty(t, DecodeItems[JSON](fixture.send(fixture.ForeignTeacher, http.MethodGet, "/documents?studentId={student}", "")))
}
