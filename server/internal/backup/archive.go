// Package backup copies the data directory to one tar archive, and restores it from one.
//
// An archive holds anbu.db, the files of its media rows under media/, and last SHA256SUMS in the
// format of sha256sum. A truncated archive therefore lacks its checksums.
package backup

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
	"path/filepath"

	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

const (
	checksumEntryName = "SHA256SUMS"
	copyChunkBytes    = 8 * media.Megabyte
)

// listMediaEntries returns the entry names of the files that row needs.
func listMediaEntries(row model.Media) []string {
	names := []string{path.Join(media.DirectoryName, row.Key)}
	if row.Mime == model.MimeJPEG {
		names = append(names, path.Join(media.DirectoryName, media.GetThumbnailName(row.Key)))
	}
	return names
}

// copyWithChecksum copies source to destination and returns the SHA256SUMS line for entryName.
func copyWithChecksum(ctx context.Context, destination io.Writer, source io.Reader, entryName string) (string, error) {
	digest := sha256.New()
	for ctx.Err() == nil {
		byteCount, err := io.Copy(io.MultiWriter(destination, digest), io.LimitReader(source, copyChunkBytes))
		if err != nil {
			return "", fmt.Errorf("copy %s: %w", entryName, err)
		}
		if byteCount < copyChunkBytes {
			return fmt.Sprintf("%x  %s\n", digest.Sum(nil), entryName), nil
		}
	}
	return "", ctx.Err()
}

// writePrivateFile creates filePath for its owner alone, calls write and flushes the file to disk.
func writePrivateFile(filePath string, write func(io.Writer) error) error {
	file, err := os.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	return errors.Join(write(file), file.Sync(), file.Close())
}

func requireAbsent(filePath string) error {
	_, err := os.Lstat(filePath)
	if err == nil {
		return fmt.Errorf("%s already exists and is not overwritten", filePath)
	}
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}

// publishFile gives the complete file at stagedPath its final name, unless that name is taken.
func publishFile(stagedPath, finalPath string) error {
	// Link, unlike Rename, never replaces a file. Rename serves file systems without hard links.
	if os.Link(stagedPath, finalPath) != nil {
		if err := requireAbsent(finalPath); err != nil {
			return err
		}
		if err := os.Rename(stagedPath, finalPath); err != nil {
			return err
		}
	}
	if err := media.SyncDirectory(filepath.Dir(finalPath)); err != nil {
		return errors.Join(err, os.Remove(finalPath))
	}
	return nil
}
