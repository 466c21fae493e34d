package database

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPlanDoesNotDependOnBoundValues(t *testing.T) {
	db, err := Open(t.Context(), t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	explainQuery := func(status string) string {
		var steps []struct{ Detail string }
		require.NoError(t, db.Reader.Raw("EXPLAIN QUERY PLAN SELECT id FROM submissions WHERE status = ? ORDER BY submitted_at", status).Scan(&steps).Error)
		require.NotEmpty(t, steps)
		return steps[0].Detail
	}

	// A partial index holds the submissions whose status is submitted.
	assert.Equal(t, explainQuery("reviewed"), explainQuery("submitted"))
}
