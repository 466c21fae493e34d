package main

import (
	"bytes"
	"maps"
	"math/rand/v2"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/database"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/servertest"
)

const (
	writerCount = 3
	killCount   = 20
)

func (c apiClient) uploadImage(t *testing.T) (string, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	if err != nil {
		return "", err
	}
	// Varied sizes make the files differ, so that a mix-up would show.
	if _, err := part.Write(servertest.EncodeJPEG(t, 8+rand.IntN(200), 8+rand.IntN(200))); err != nil {
		return "", err
	}
	var stored model.Media
	if err := form.Close(); err != nil {
		return "", err
	}
	err = c.sendRequest(http.MethodPost, "/media", form.FormDataContentType(), body.Bytes(), &stored)
	return stored.Key, err
}

// workload posts updates that have a unique body and an image, and records what was acknowledged.
type workload struct {
	t         *testing.T
	teacher   apiClient
	studentID string
	// isDeleting makes each writer also post a second update, and delete it one round later.
	isDeleting bool

	mutex sync.Mutex
	// acknowledged and interrupted map the bodies of updates that stay to their image keys.
	acknowledged, interrupted map[string]string
}

// startWorkloadServer returns a running server whose parent has a device, so that pushes are sent.
func startWorkloadServer(t *testing.T) (*deployment, process, *workload) {
	d := newDeployment(t)
	studentID := d.insertFamily()
	server := d.startServer()
	parent := d.signIn(server, "parent@example.com")
	require.NoError(t, parent.sendJSON(http.MethodPut, "/me/device-token", servertest.JSON{"token": "abcd", "platform": "ios"}, nil))
	return d, server, &workload{
		t: t, teacher: d.signIn(server, "teacher@example.com"), studentID: studentID,
		acknowledged: map[string]string{}, interrupted: map[string]string{},
	}
}

// postUpdate uses body as the Idempotency-Key, and returns the update's id.
func (w *workload) postUpdate(body, imageKey string) (string, error) {
	client := w.teacher
	client.idempotencyKey = body
	var result portal.PostResult
	err := client.sendJSON(http.MethodPost, "/updates", servertest.JSON{
		"kind": "life", "body": body, "imageKeys": []string{imageKey}, "recipients": []servertest.JSON{{"studentId": w.studentID}},
	}, &result)
	if err != nil {
		return "", err
	}
	return result.Updates[0].ID, nil
}

func (w *workload) postPermanentUpdate() error {
	imageKey, err := w.teacher.uploadImage(w.t)
	if err != nil {
		return err
	}
	body := model.NewID()
	_, err = w.postUpdate(body, imageKey)
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if err == nil {
		w.acknowledged[body] = imageKey
	} else {
		w.interrupted[body] = imageKey
	}
	return err
}

// replaceTemporaryUpdate posts an update, deletes the one that has previousID and returns the new id.
func (w *workload) replaceTemporaryUpdate(previousID string) (string, error) {
	imageKey, err := w.teacher.uploadImage(w.t)
	if err != nil {
		return "", err
	}
	id, err := w.postUpdate(model.NewID(), imageKey)
	if err != nil || previousID == "" {
		return id, err
	}
	return id, w.teacher.sendRequest(http.MethodDelete, "/updates/"+previousID, "", nil, nil)
}

// startWriters writes until the connection fails or stop is called. Any refusal fails the test.
func (w *workload) startWriters() (stop func()) {
	var isStopped atomic.Bool
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			var temporaryID string
			var err error
			for err == nil && !isStopped.Load() {
				if err = w.postPermanentUpdate(); err == nil && w.isDeleting {
					temporaryID, err = w.replaceTemporaryUpdate(temporaryID)
				}
			}
			assert.NotErrorAs(w.t, err, &statusError{})
		})
	}
	stop = func() {
		isStopped.Store(true)
		writers.Wait()
	}
	w.t.Cleanup(stop)
	return stop
}

func (w *workload) listAcknowledgedBodies() []string {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return slices.Collect(maps.Keys(w.acknowledged))
}

func (w *workload) waitForAcknowledgements(additionalCount int) {
	expectedCount := len(w.listAcknowledgedBodies()) + additionalCount
	require.Eventually(w.t, func() bool { return len(w.listAcknowledgedBodies()) >= expectedCount }, waitTimeout, time.Millisecond)
}

func selectStrings(t *testing.T, dataDirectory, query string) []string {
	t.Helper()
	var values []string
	withDatabase(t, dataDirectory, func(db *database.Database) { require.NoError(t, db.Reader.Raw(query).Scan(&values).Error) })
	return values
}

// assertCompleteUpdates checks that the database is intact, and that each update has one alert,
// one queued push and its image files.
func assertCompleteUpdates(t *testing.T, dataDirectory string) {
	t.Helper()
	assert.Equal(t, []string{"ok"}, selectStrings(t, dataDirectory, "PRAGMA integrity_check"))
	updateIDs := selectStrings(t, dataDirectory, "SELECT id FROM updates ORDER BY 1")
	for _, query := range []string{
		"SELECT target_id FROM alerts ORDER BY 1",
		"SELECT target_id FROM alerts JOIN queued_pushes ON alert_id = alerts.id ORDER BY 1",
		"SELECT target_id FROM attachments JOIN media ON key = media_key ORDER BY 1",
	} {
		assert.Equal(t, updateIDs, selectStrings(t, dataDirectory, query), query)
	}
	for _, key := range selectStrings(t, dataDirectory, "SELECT key FROM media") {
		assert.FileExists(t, filepath.Join(dataDirectory, media.DirectoryName, key))
		assert.FileExists(t, filepath.Join(dataDirectory, media.DirectoryName, media.GetThumbnailName(key)))
	}
}

func TestAcknowledgedWritesSurviveSIGKILL(t *testing.T) {
	t.Parallel()
	d, server, writes := startWorkloadServer(t)
	random := rand.New(rand.NewPCG(1, 2))

	for range killCount {
		stopWriters := writes.startWriters()
		writes.waitForAcknowledgements(2)
		time.Sleep(time.Duration(random.IntN(20_000)) * time.Microsecond)
		require.ErrorContains(t, server.stop(t, syscall.SIGKILL), "killed")
		stopWriters()

		server = d.startServer()
		writes.teacher.url = server.url
		// The app replays a post that got no response, which the server may or may not have stored.
		for body, imageKey := range writes.interrupted {
			_, err := writes.postUpdate(body, imageKey)
			require.NoError(t, err)
			writes.acknowledged[body] = imageKey
		}
		clear(writes.interrupted)
	}
	require.NoError(t, server.stop(t, syscall.SIGTERM))

	assert.ElementsMatch(t, writes.listAcknowledgedBodies(), selectStrings(t, d.dataDirectory, "SELECT body FROM updates"))
	assertCompleteUpdates(t, d.dataDirectory)
}

func TestBackupDuringWritesRestoresTheSameRecordsAndFiles(t *testing.T) {
	t.Parallel()
	d, server, writes := startWorkloadServer(t)
	writes.isDeleting = true
	stopWriters := writes.startWriters()
	writes.waitForAcknowledgements(30)
	bodiesBeforeBackup := writes.listAcknowledgedBodies()
	archivePath, restoredDirectory := filepath.Join(t.TempDir(), "anbu.tar"), filepath.Join(t.TempDir(), "restored")

	requireCommandSuccess(t, []string{"ANBU_DATA_DIR=" + d.dataDirectory}, "backup", archivePath)
	writes.waitForAcknowledgements(writerCount)
	stopWriters()
	require.NoError(t, server.stop(t, syscall.SIGTERM))
	requireCommandSuccess(t, []string{"ANBU_DATA_DIR=" + restoredDirectory}, "restore", archivePath)

	assertCompleteUpdates(t, restoredDirectory)
	for _, body := range bodiesBeforeBackup {
		query := "SELECT json_array(updates.id, image_keys, updates.created_at, alerts.id, title_korean) " +
			"FROM updates JOIN alerts ON target_id = updates.id WHERE body = '" + body + "'"
		restoredRows := selectStrings(t, restoredDirectory, query)
		require.Len(t, restoredRows, 1)
		assert.Equal(t, selectStrings(t, d.dataDirectory, query), restoredRows)
		for _, name := range []string{writes.acknowledged[body], media.GetThumbnailName(writes.acknowledged[body])} {
			assert.Equal(t, readMediaFile(t, d.dataDirectory, name), readMediaFile(t, restoredDirectory, name))
		}
	}
}

func readMediaFile(t *testing.T, dataDirectory, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(dataDirectory, media.DirectoryName, name))
	require.NoError(t, err)
	return content
}
