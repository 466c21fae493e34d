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
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "anbu/server/internal/servertest"
)

const ordinaryBodyLimitBytes = 256 << 10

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

func TestSizeLimitsAreExact(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	for megabytes, content := range map[int][]byte{10: EncodeJPEG(t, 8, 8), 20: []byte("%PDF-1.7\n")} {
		camp.Parent.Upload("/media", "file", padToLength(content, megabytes<<20)).RequireSuccess()

		problem := camp.Parent.Upload("/media", "file", padToLength(content, megabytes<<20+1)).
			RequireProblem(http.StatusRequestEntityTooLarge, "file_too_large")

		assert.Equal(t, strconv.Itoa(megabytes), problem.Params["megabytes"])
	}
}

func TestLargeUploadByTheWrongRoleIsRefusedUnread(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.Parent.Upload("/lessons/any/recording", "lesson.mp4", make([]byte, 1<<20)).RequireForbidden()

	assert.Contains(t, camp.ReadLogs(), "request body refused")
}
