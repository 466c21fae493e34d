package api_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/png"
	"io"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

const ordinaryBodyLimitBytes = 256 << 10

func TestSMTPOutageIsReportedAndUsesUpNoCodes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Mailbox.Close()

	for range 6 {
		camp.NewClient("").Post("/auth/request-code", JSON{"email": camp.Parent.Email}).
			RequireProblem(http.StatusServiceUnavailable, "mail_unavailable")
	}

	assert.Zero(t, camp.CountRows("one_time_codes"))
}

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

func TestOversizedJSONIsRefused(t *testing.T) {
	t.Parallel()

	StartCamp(t).Parent.Patch("/me", JSON{"displayName": strings.Repeat("a", 16*ordinaryBodyLimitBytes)}).
		RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestUploadWithoutATokenIsUnauthenticatedAtAnySize(t *testing.T) {
	t.Parallel()
	anonymous := Start(t).NewClient("")

	for _, byteCount := range []int{1 << 10, 8 << 20} {
		anonymous.Upload("/media", "photo.jpg", make([]byte, byteCount)).RequireProblem(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestUploadWithoutATokenIsRefusedBeforeItsBodyArrives(t *testing.T) {
	t.Parallel()
	connection, err := net.Dial("tcp", strings.TrimPrefix(Start(t).URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	fmt.Fprint(connection, "POST /media HTTP/1.1\r\nHost: anbu\r\nContent-Type: multipart/form-data; boundary=x\r\nContent-Length: 8000000\r\n\r\n")

	received, err := io.ReadAll(connection)
	require.NoError(t, err)
	assert.Equal(t, 1, strings.Count(string(received), "HTTP/1.1 401 "), "%s", received)
}

func TestChunkedUploadGetsTheOrdinaryLimit(t *testing.T) {
	t.Parallel()
	// net/http sends a body of unknown length in chunks.
	body := io.MultiReader(bytes.NewReader(make([]byte, ordinaryBodyLimitBytes+1)))

	StartCamp(t).Parent.SendRaw(http.MethodPost, "/media", "multipart/form-data; boundary=x", body).
		RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestImageWithHugeDeclaredDimensionsIsRefused(t *testing.T) {
	t.Parallel()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 1, 1))))
	headerChunk := encoded.Bytes()[12:33] // type, width, height, five flags, CRC
	binary.BigEndian.PutUint32(headerChunk[4:], 60_000)
	binary.BigEndian.PutUint32(headerChunk[8:], 60_000)
	binary.BigEndian.PutUint32(headerChunk[17:], crc32.ChecksumIEEE(headerChunk[:17]))

	StartCamp(t).Parent.Upload("/media", "huge.png", encoded.Bytes()).RequireProblem(http.StatusRequestEntityTooLarge, "image_too_large")
}

func TestJobRemovesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	requestCode(t, camp, camp.Parent.Email)
	camp.AdvanceClock(24*time.Hour + time.Millisecond)
	requestCode(t, camp, camp.OtherParent.Email)

	camp.Scheduler.RunAllNow()

	assert.Equal(t, []string{camp.OtherParent.ID}, selectStrings(t, camp.Server, "SELECT user_id FROM one_time_codes"))
}

func TestJobRemovesOnlyOldFilesWithoutAMediaRow(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	recordedKey, orphanedKey, uploadingKey := camp.Parent.UploadImage(), strings.Repeat("A", 26), strings.Repeat("B", 26)
	for _, name := range []string{orphanedKey, orphanedKey + ".thumbnail", "README"} {
		require.NoError(t, os.WriteFile(camp.Portal.Files.GetPath(name), nil, 0o600))
	}
	for _, name := range listMediaFileNames(t, camp.Server) {
		require.NoError(t, os.Chtimes(camp.Portal.Files.GetPath(name), time.Time{}, time.Now().Add(-2*time.Hour)))
	}
	require.NoError(t, os.WriteFile(camp.Portal.Files.GetPath(uploadingKey), nil, 0o600))

	camp.Scheduler.RunAllNow()

	assert.ElementsMatch(t, []string{recordedKey, recordedKey + ".thumbnail", uploadingKey, "README"}, listMediaFileNames(t, camp.Server))
}

func TestFileDeletionWaitsForARunningBackup(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	key := camp.KoreanTeacher.UploadImage()
	update := camp.PostUpdate("Swam today", key)
	lock, err := camp.Portal.Files.LockForBackup()
	require.NoError(t, err)

	camp.KoreanTeacher.Delete("/updates/" + update.ID).RequireSuccess()
	assert.FileExists(t, camp.Portal.Files.GetPath(key))

	require.NoError(t, lock.Close())
	camp.Scheduler.RunAllNow()
	assert.NoFileExists(t, camp.Portal.Files.GetPath(key))
}

func TestSignInLimitBehindAProxyFollowsTheRealClient(t *testing.T) {
	t.Parallel()
	for name, forwardedForFormat := range map[string]string{
		"forged entry before the proxy's": "198.51.100.%d, 203.0.113.7",
		"addresses of one IPv6 network":   "2001:db8::%x",
	} {
		t.Run(name, func(t *testing.T) {
			s := Start(t, func(options *server.Options) { options.Config.TrustedProxies = []string{"127.0.0.1"} })
			parent := s.CreateUser("parent@example.com", "이수진", model.RoleParent)
			sendGuess := func(forwardedFor string) Response {
				return s.NewClient("").WithHeader("X-Forwarded-For", forwardedFor).Post("/auth/verify", JSON{"email": parent.Email, "code": "000000"})
			}
			for index := range 60 {
				sendGuess(fmt.Sprintf(forwardedForFormat, index)).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
			}

			sendGuess(fmt.Sprintf(forwardedForFormat, 60)).RequireProblem(http.StatusTooManyRequests, "too_many_requests")
			sendGuess("203.0.113.8").RequireProblem(http.StatusUnprocessableEntity, "code_expired")
		})
	}
}
