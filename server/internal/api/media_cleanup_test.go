package api_test

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "anbu/server/internal/servertest"
)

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

func TestUnattachedUploadIsDeletedAfterSevenDays(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	attachedKey, unattachedKey := camp.KoreanTeacher.UploadImage(), camp.KoreanTeacher.UploadImage()
	camp.PostUpdate("Swam today", attachedKey)

	camp.AdvanceClock(7*24*time.Hour + time.Millisecond)
	camp.Scheduler.RunAllNow()

	assert.FileExists(t, camp.Portal.Files.GetPath(attachedKey))
	assert.NoFileExists(t, camp.Portal.Files.GetPath(unattachedKey))
}
