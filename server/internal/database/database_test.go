package database

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
)

func openDatabase(t *testing.T, directory string) *Database {
	t.Helper()
	db, err := Open(t.Context(), directory)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	return db
}

func TestCheckpointCopiesCommittedRowsIntoTheDatabaseFile(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	db := openDatabase(t, directory)
	user := model.NewUser("parent@example.com", "Parent", model.RoleParent, 0)
	require.NoError(t, db.Writer.Create(&user).Error)

	require.NoError(t, db.Checkpoint(t.Context()))

	content, err := os.ReadFile(filepath.Join(directory, FileName))
	require.NoError(t, err)
	assert.Contains(t, string(content), user.Email)
}
