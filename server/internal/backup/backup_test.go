package backup_test

import (
	"archive/tar"
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/backup"
	"anbu/server/internal/database"
	. "anbu/server/internal/servertest"
)

type archiveEntry struct {
	name    string
	content []byte
}

func readFile(t *testing.T, pathElements ...string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(pathElements...))
	require.NoError(t, err)
	return content
}

func assertEmptyDirectory(t *testing.T, directory string) {
	t.Helper()
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func startCampWithImage(t *testing.T) (camp Camp, imageKey string) {
	camp = StartCamp(t)
	imageKey = camp.KoreanTeacher.UploadImage()
	camp.PostUpdate("Swam today", imageKey)
	return camp, imageKey
}

func createArchive(t *testing.T, camp Camp) string {
	t.Helper()
	archivePath := filepath.Join(t.TempDir(), "anbu.tar")
	require.NoError(t, backup.Create(t.Context(), camp.Config.DataDirectory, archivePath))
	return archivePath
}

func readSnapshot(t *testing.T, camp Camp) []byte {
	t.Helper()
	snapshotPath := filepath.Join(t.TempDir(), "snapshot.db")
	require.NoError(t, database.WriteSnapshot(t.Context(), camp.Config.DataDirectory, snapshotPath))
	return readFile(t, snapshotPath)
}

// encodeArchive returns an archive of entries with correct checksums.
func encodeArchive(t *testing.T, entries ...archiveEntry) []byte {
	t.Helper()
	var checksums []byte
	for _, entry := range entries {
		checksums = fmt.Appendf(checksums, "%x  %s\n", sha256.Sum256(entry.content), entry.name)
	}
	var encoded bytes.Buffer
	writer := tar.NewWriter(&encoded)
	for _, entry := range append(entries, archiveEntry{"SHA256SUMS", checksums}) {
		require.NoError(t, writer.WriteHeader(&tar.Header{Name: entry.name, Size: int64(len(entry.content))}))
		_, err := writer.Write(entry.content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return encoded.Bytes()
}

// assertRestoreFails checks the error of restoring archive, and that nothing is left behind.
func assertRestoreFails(t *testing.T, archive []byte, expectedMessage string) {
	t.Helper()
	archivePath, parentDirectory := filepath.Join(t.TempDir(), "anbu.tar"), t.TempDir()
	require.NoError(t, os.WriteFile(archivePath, archive, 0o600))

	assert.ErrorContains(t, backup.Restore(t.Context(), archivePath, filepath.Join(parentDirectory, "new", "data")), expectedMessage)
	assertEmptyDirectory(t, parentDirectory)
}

func TestRestoredServerServesTheSameImageToTheSameToken(t *testing.T) {
	t.Parallel()
	camp, key := startCampWithImage(t)
	expected := camp.Parent.Get("/media/" + key).Body
	archivePath := createArchive(t, camp)
	camp.Config.DataDirectory = filepath.Join(t.TempDir(), "data")

	require.NoError(t, backup.Restore(t.Context(), archivePath, camp.Config.DataDirectory))

	camp.Restart()
	assert.Equal(t, expected, camp.Parent.Get("/media/"+key).Body)
}

func TestBackupRefusesToOverwrite(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	archivePath := createArchive(t, camp)

	assert.ErrorContains(t, backup.Create(t.Context(), camp.Config.DataDirectory, archivePath), "already exists")
}

func TestBackupRefusesADirectoryWithoutADatabase(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()

	assert.ErrorContains(t, backup.Create(t.Context(), directory, filepath.Join(directory, "anbu.tar")), "ANBU_DATA_DIR holds no database")
	assertEmptyDirectory(t, directory)
}

func TestBackupWithAMissingFileFailsAndLeavesNothing(t *testing.T) {
	t.Parallel()
	camp, key := startCampWithImage(t)
	require.NoError(t, os.Remove(camp.Portal.Files.GetThumbnailPath(key)))
	outputDirectory := t.TempDir()

	assert.ErrorContains(t, backup.Create(t.Context(), camp.Config.DataDirectory, filepath.Join(outputDirectory, "anbu.tar")), key)
	assertEmptyDirectory(t, outputDirectory)
}

func TestCancelledBackupLeavesNothing(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	outputDirectory := t.TempDir()

	assert.ErrorIs(t, backup.Create(ctx, StartCamp(t).Config.DataDirectory, filepath.Join(outputDirectory, "anbu.tar")), context.Canceled)
	assertEmptyDirectory(t, outputDirectory)
}

func TestRestoreRefusesExistingData(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	assert.ErrorContains(t, backup.Restore(t.Context(), createArchive(t, camp), camp.Config.DataDirectory), "must hold no data")
}

func TestRestoreRefusesChangedContent(t *testing.T) {
	t.Parallel()
	camp, _ := startCampWithImage(t)
	archive := readFile(t, createArchive(t, camp))

	assertRestoreFails(t, bytes.Replace(archive, []byte("Swam"), []byte("Swim"), 1), "checksums differ")
}

func TestRestoreRefusesATruncatedArchive(t *testing.T) {
	t.Parallel()
	archive := readFile(t, createArchive(t, StartCamp(t)))

	assertRestoreFails(t, archive[:len(archive)/2], "unexpected EOF")
	assertRestoreFails(t, archive[:bytes.Index(archive, []byte("SHA256SUMS"))], "incomplete")
}

func TestRestoreRefusesUnsafeEntryNames(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"../outside", "media/../../outside", filepath.Join(t.TempDir(), "absolute"), "anbu.db-wal", "media/a/b"} {
		assertRestoreFails(t, encodeArchive(t, archiveEntry{name: name}), "is not a database or media file")
	}
}

func TestRestoreRefusesACorruptDatabase(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	// Changing one copy of an indexed value makes the table and its index disagree.
	snapshot := bytes.Replace(readSnapshot(t, camp), []byte(camp.Admin.Email), []byte("admin@example.org"), 1)

	assertRestoreFails(t, encodeArchive(t, archiveEntry{"anbu.db", snapshot}), "integrity_check failed")
}

func TestRestoreRefusesAMediaRowWithoutItsFiles(t *testing.T) {
	t.Parallel()
	camp, key := startCampWithImage(t)

	archive := encodeArchive(t, archiveEntry{"anbu.db", readSnapshot(t, camp)}, archiveEntry{name: "media/" + key})

	assertRestoreFails(t, archive, key+".thumbnail")
}
