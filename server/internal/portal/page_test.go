package portal

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseCursor(f *testing.F) {
	valid, err := formatCursor([]any{"김서연", 42})
	require.NoError(f, err)
	for _, seed := range []string{valid, "", "W10", "W251bGwsbnVsbF0", "%%%"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		sortKey, err := parseCursor(cursor, 2)
		if err != nil {
			require.ErrorIs(t, err, errInvalidCursor)
			return
		}
		require.Len(t, sortKey, 2)
		formatted, err := formatCursor([]any{sortKey[0], sortKey[1]})
		require.NoError(t, err)
		reparsed, err := parseCursor(formatted, 2)
		require.NoError(t, err)
		require.Equal(t, sortKey, reparsed)
	})
}
