package api

import (
	"errors"
	"io"
	"mime/multipart"
	"net/url"
	"os"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/media"
)

// maxInMemoryUploadBytes covers the images that the app has resized.
const maxInMemoryUploadBytes = 2 * media.Megabyte

// openUploadedFile opens a part of the request's form. fasthttp holds a part of up to 16 MB in
// memory, where it would stay while the upload waits for a decoder, so a large one is moved to disk.
func openUploadedFile(c fiber.Ctx, header *multipart.FileHeader) (multipart.File, error) {
	file, err := header.Open()
	if _, isOnDisk := file.(*os.File); err != nil || isOnDisk || header.Size <= maxInMemoryUploadBytes {
		return file, err
	}
	defer c.Request().RemoveMultipartFormFiles()
	spooled, err := os.CreateTemp("", "anbu-upload")
	if err != nil {
		return nil, err
	}
	// The open file stays readable without a name, and a crash leaves nothing behind.
	if err = os.Remove(spooled.Name()); err == nil {
		_, err = io.Copy(spooled, file)
	}
	if err != nil {
		return nil, errors.Join(err, spooled.Close())
	}
	return spooled, nil
}

// decodeFileName undoes the percent-encoding that React Native applies to a part's file name.
func decodeFileName(fileName string) string {
	if decoded, err := url.PathUnescape(fileName); err == nil && utf8.ValidString(decoded) {
		return decoded
	}
	return fileName
}
