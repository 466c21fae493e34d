package database

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const version14Rows = `
	INSERT INTO users (id, auth_id, email, role, display_name, locale, push_enabled, created_at)
	VALUES ('parent', 'auth', 'parent@example.com', 'parent', '이수진', 'ko', '{}', 1);
	INSERT INTO sessions VALUES ('session', 'Winter', '2027-01-04', '2027-01-31', '2027-05-31', 10.3, 123.9, 'Asia/Manila', '', '', 1000, 1);
	INSERT INTO students VALUES ('student', 'session', 'A-1', '김서연', 'Chloe', '4', NULL, 0, 1, 0);
	INSERT INTO student_links VALUES ('link', 'student', 'parent', NULL);
	INSERT INTO threads VALUES ('thread', 'student', 'question', 'Title', 'Body', NULL, 'open', 'parent', 1, NULL, 2, 3, 4)`

func readSeededRows(t *testing.T, db *gorm.DB) []map[string]any {
	t.Helper()
	var rows []map[string]any
	for _, table := range []string{"users", "sessions", "students", "student_links", "threads"} {
		row := map[string]any{}
		require.NoError(t, db.Table(table).Take(&row).Error, table)
		rows = append(rows, row)
	}
	return rows
}

func TestOpenKeepsTheRowsOfSchemaVersion14(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	previous, err := openPool(filepath.Join(directory, FileName), writerOptions, 1)
	require.NoError(t, err)
	require.NoError(t, applyMigrations(t.Context(), previous, 14))
	require.NoError(t, previous.Exec(version14Rows).Error)
	expectedRows := readSeededRows(t, previous)
	require.NoError(t, closePool(previous))

	migrated := openDatabase(t, directory).Reader

	for index, row := range readSeededRows(t, migrated) {
		assert.Subset(t, row, expectedRows[index])
	}
	var integrity string
	require.NoError(t, migrated.Raw("PRAGMA integrity_check").Scan(&integrity).Error)
	assert.Equal(t, "ok", integrity)
}
