// Package media validates uploads and stores their files on disk.
package media

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"

	"anbu/server/internal/model"
)

// DirectoryName is the name of the media directory in the data directory.
const DirectoryName = "media"

// Upload size limits, in bytes.
const (
	Megabyte      = 1 << 20
	MaxImageBytes = 10 * Megabyte
	MaxPDFBytes   = 20 * Megabyte
)

const (
	sniffByteCount    = 512
	maxBaseNameLength = 100
	thumbnailSuffix   = ".thumbnail"
)

var errUnsupportedType = model.NewError(model.KindUnsupportedType, "unsupported_file_type", "file must be a valid JPEG, PNG, HEIC or PDF")

// NewTooLargeError returns the Error for a file of byteCount bytes whose limit is maxBytes.
func NewTooLargeError(byteCount, maxBytes int64) *model.Error {
	return model.NewError(model.KindTooLarge, "file_too_large", "file has %d bytes; the limit is %d", byteCount, maxBytes).
		WithParams(map[string]string{"megabytes": strconv.FormatInt(maxBytes/Megabyte, 10)})
}

// Upload is a file as a client sent it.
type Upload struct {
	Content   io.ReaderAt
	ByteCount int64
	FileName  string
}

// NewReader returns a reader over the whole content.
func (u Upload) NewReader() *io.SectionReader { return io.NewSectionReader(u.Content, 0, u.ByteCount) }

// DetectMime returns the MIME type that the first bytes of the content indicate.
func (u Upload) DetectMime() (string, error) {
	header, err := io.ReadAll(io.LimitReader(u.NewReader(), sniffByteCount))
	return http.DetectContentType(header), err
}

// Store keeps each file under its key, and an image's thumbnail beside it.
type Store struct {
	directory   string
	pixelBudget *semaphore.Weighted
}

// NewStore returns the Store in dataDirectory, creating the directories that are missing.
func NewStore(dataDirectory string) (*Store, error) {
	directory, err := filepath.Abs(filepath.Join(dataDirectory, DirectoryName))
	if err != nil {
		return nil, err
	}
	return &Store{directory: directory, pixelBudget: semaphore.NewWeighted(maxPixelCount)}, os.MkdirAll(directory, 0o700)
}

// GetPath returns the path of the file that has key.
func (s *Store) GetPath(key string) string { return filepath.Join(s.directory, key) }

// GetThumbnailPath returns the path of the thumbnail of the image that has key.
func (s *Store) GetThumbnailPath(key string) string { return s.GetPath(GetThumbnailName(key)) }

// GetThumbnailName returns the file name of the thumbnail of the image that has key.
func GetThumbnailName(key string) string { return key + thumbnailSuffix }

// Save stores an image or a PDF. The content, not the file name, determines the type.
func (s *Store) Save(ctx context.Context, upload Upload) (model.Media, error) {
	mime, err := upload.DetectMime()
	if err != nil {
		return model.Media{}, err
	}
	if mime != model.MimePDF {
		return s.saveImage(ctx, upload)
	}
	if upload.ByteCount > MaxPDFBytes {
		return model.Media{}, NewTooLargeError(upload.ByteCount, MaxPDFBytes)
	}
	return s.SaveVerbatim(upload, model.MimePDF, ".pdf")
}

// SaveVerbatim streams an upload to disk unchanged. The caller has checked its type and size.
func (s *Store) SaveVerbatim(upload Upload, mime, extension string) (model.Media, error) {
	media := model.Media{Key: rand.Text(), Mime: mime, FileName: buildFileName(upload.FileName, extension), ByteCount: upload.ByteCount}
	return media, writeDurably(s.GetPath(media.Key), upload.NewReader())
}

func (s *Store) saveImage(ctx context.Context, upload Upload) (model.Media, error) {
	converted, err := s.convertImage(ctx, upload)
	if err != nil {
		return model.Media{}, err
	}
	full := Upload{Content: bytes.NewReader(converted.full), ByteCount: int64(len(converted.full)), FileName: upload.FileName}
	media, err := s.SaveVerbatim(full, model.MimeJPEG, ".jpg")
	if err != nil {
		return model.Media{}, err
	}
	if err := writeDurably(s.GetThumbnailPath(media.Key), bytes.NewReader(converted.thumbnail)); err != nil {
		return model.Media{}, errors.Join(err, s.Remove(media.Key))
	}
	media.Width, media.Height = converted.size.X, converted.size.Y
	return media, nil
}

// Remove deletes the files that have key. A missing file is not an error.
func (s *Store) Remove(key string) error {
	for _, filePath := range []string{s.GetPath(key), s.GetThumbnailPath(key)} {
		if err := os.Remove(filePath); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// writeDurably creates filePath and flushes it and its directory entry. A failure leaves no file.
func writeDurably(filePath string, content io.Reader) error {
	file, err := os.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	if err := errors.Join(err, file.Sync(), file.Close(), SyncDirectory(filepath.Dir(filePath))); err != nil {
		return errors.Join(err, os.Remove(filePath))
	}
	return nil
}

// SyncDirectory flushes the entries of the directory at directoryPath to disk.
func SyncDirectory(directoryPath string) error {
	directory, err := os.Open(directoryPath)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// buildFileName returns the client's file name in NFC, without control characters or path
// separators, and with extension.
func buildFileName(clientName, extension string) string {
	baseName := []rune(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || character == '/' || character == '\\' {
			return -1
		}
		return character
	}, norm.NFC.String(strings.TrimSuffix(clientName, path.Ext(clientName)))))
	if len(baseName) == 0 {
		return "file" + extension
	}
	return string(baseName[:min(len(baseName), maxBaseNameLength)]) + extension
}
