package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "anbu/server/internal/servertest"
)

func setMaxPageCount(t *testing.T, camp Camp, pageCount int) {
	t.Helper()
	require.NoError(t, camp.Portal.Database.Writer.Exec(fmt.Sprintf("PRAGMA max_page_count = %d", pageCount)).Error)
}

// sendUntilFailure returns the first response that is not 200, and the number of those before it.
func sendUntilFailure(t *testing.T, send func() Response) (Response, int) {
	t.Helper()
	for successCount := range 500 {
		if response := send(); response.Status != http.StatusOK {
			return response, successCount
		}
	}
	require.FailNow(t, "no request failed")
	return Response{}, 0
}

func postLongUpdate(camp Camp) Response {
	return camp.KoreanTeacher.Post("/updates", JSON{
		"kind": "life", "body": strings.Repeat("가", 3000), "recipients": []JSON{{"studentId": camp.Student.ID}},
	})
}

func TestFullDatabaseStoresNoPartialPost(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	setMaxPageCount(t, camp, 1) // SQLite raises this to the current size.

	response, postCount := sendUntilFailure(t, func() Response { return postLongUpdate(camp) })

	response.RequireProblem(http.StatusInsufficientStorage, "storage_full")
	assert.Equal(t, postCount, camp.CountRows("updates"))
	assert.Len(t, camp.Parent.ListAlerts(), postCount)
}

func TestWritesResumeOnceTheDatabaseHasSpace(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	setMaxPageCount(t, camp, 1)
	sendUntilFailure(t, func() Response { return postLongUpdate(camp) })

	setMaxPageCount(t, camp, 1<<20)

	postLongUpdate(camp).RequireSuccess()
}

func TestFullDatabaseLeavesNoFileOfTheRefusedUpload(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	setMaxPageCount(t, camp, 1)

	response, uploadCount := sendUntilFailure(t, func() Response {
		return camp.Parent.Upload("/media", strings.Repeat("가", 100), []byte("%PDF-1.7\n"))
	})

	response.RequireProblem(http.StatusInsufficientStorage, "storage_full")
	assert.Len(t, listMediaFileNames(t, camp.Server), uploadCount)
}
