package album

import (
	"bytes"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
)

func TestCountBytesEqualsTheWrittenSize(t *testing.T) {
	// A stored deflate block holds at most 65,535 bytes.
	for _, byteCount := range []int{1, 65_534, 65_535, 65_536, 131_070, 700_001} {
		archive := NewArchive(Record{
			Session:    model.Session{TimeZone: model.DefaultTimeZone},
			Photos:     []model.Photo{{ImageKey: "key", TakenAt: "2027-01-04"}},
			MediaByKey: map[string]model.Media{"key": {Key: "key", FileName: "photo.jpg", ByteCount: int64(byteCount)}},
		})
		var output bytes.Buffer
		require.NoError(t, archive.Write(&output, func(string) (io.ReadCloser, error) {
			return io.NopCloser(bytes.NewReader(bytes.Repeat([]byte{7}, byteCount))), nil
		}))

		countedBytes, err := archive.CountBytes()

		require.NoError(t, err)
		assert.EqualValues(t, output.Len(), countedBytes, "a file of %d bytes", byteCount)
	}
}
