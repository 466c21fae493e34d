package api_test

import (
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/media"
	"anbu/server/internal/model"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

const testWriteTimeout = 3 * time.Second

// startCampWithLargeDownloads returns the paths of a file and an archive that exceed the socket buffers.
func startCampWithLargeDownloads(t *testing.T) (Camp, map[string]string) {
	camp := StartCamp(t, func(options *server.Options) { options.WriteTimeout = testWriteTimeout })
	content := padToLength([]byte(documentPDF), media.MaxPDFBytes)
	key := Decode[model.Media](camp.Parent.Upload("/media", "contract.pdf", content)).Key
	camp.Parent.Post("/documents", buildDocumentInput(camp.Student, key)).RequireSuccess()
	return camp, map[string]string{"file": "/media/" + key, "archive": "/students/" + camp.Student.ID + "/record-export"}
}

func TestStalledDownloadIsDisconnected(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"file", "archive"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			camp, paths := startCampWithLargeDownloads(t)

			body := camp.Parent.StartDownload(paths[name])
			camp.WaitForLog("download stalled")

			_, err := io.Copy(io.Discard, body)
			assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
		})
	}
}

func TestSlowDownloadOutlastsTheWriteTimeout(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"file", "archive"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			camp, paths := startCampWithLargeDownloads(t)

			body := camp.Parent.StartDownload(paths[name])

			for range media.MaxPDFBytes / media.Megabyte {
				time.Sleep(testWriteTimeout / 10)
				_, err := io.CopyN(io.Discard, body, media.Megabyte)
				require.NoError(t, err)
			}
		})
	}
}
