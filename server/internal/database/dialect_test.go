package database

import (
	"testing"

	"github.com/mattn/go-sqlite3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// countCompilations counts the SELECT statements that the one connection of writer compiles from
// now on. SQLite calls an authorizer only while it compiles.
func countCompilations(t *testing.T, writer *gorm.DB) *int {
	t.Helper()
	pool, err := writer.DB()
	require.NoError(t, err)
	connection, err := pool.Conn(t.Context())
	require.NoError(t, err)
	defer connection.Close()
	compilationCount := new(int)
	require.NoError(t, connection.Raw(func(raw any) error {
		raw.(*sqlite3.SQLiteConn).RegisterAuthorizer(func(action int, _, _, _ string) int {
			if action == sqlite3.SQLITE_SELECT {
				*compilationCount++
			}
			return sqlite3.SQLITE_OK
		})
		return nil
	}))
	return compilationCount
}

func TestRepeatedStatementIsCompiledOnce(t *testing.T) {
	t.Parallel()
	for _, condition := range []string{"locale = ?", "display_name LIKE ?"} {
		writer := openDatabase(t, t.TempDir()).Writer
		compilationCount := countCompilations(t, writer)

		for _, value := range []string{"ko", "en", "ko"} {
			require.NoError(t, writer.Table("users").Where(condition, value).Count(new(int64)).Error)
		}

		assert.Equal(t, 1, *compilationCount, condition)
	}
}

func TestParametersKeepTheirTypeAndValue(t *testing.T) {
	t.Parallel()
	var literals string

	err := openDatabase(t, t.TempDir()).Reader.
		Raw("SELECT concat_ws(' ', quote(?), quote(?), quote(?), quote(?))", "007", -7, 1.5, nil).Scan(&literals).Error

	require.NoError(t, err)
	assert.Equal(t, "'007' -7 1.5 NULL", literals)
}
