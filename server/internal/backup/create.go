package backup

import (
	"archive/tar"
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"time"

	"anbu/server/internal/database"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

// Create writes a consistent copy of dataDirectory to archivePath, which must not exist. A server
// may be running. archivePath appears only once the archive is complete.
func Create(ctx context.Context, dataDirectory, archivePath string) error {
	if err := requireAbsent(archivePath); err != nil {
		return err
	}
	if _, err := os.Stat(filepath.Join(dataDirectory, database.FileName)); err != nil {
		return fmt.Errorf("ANBU_DATA_DIR holds no database: %w", err)
	}
	stagingDirectory, err := os.MkdirTemp(filepath.Dir(archivePath), ".anbu-backup-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(stagingDirectory)

	// The lock precedes the snapshot, so every file that the snapshot names stays until it is copied.
	files, err := media.NewStore(dataDirectory)
	if err != nil {
		return err
	}
	lock, err := files.LockForBackup()
	if err != nil {
		return err
	}
	defer lock.Close()
	snapshotPath := filepath.Join(stagingDirectory, database.FileName)
	if err := database.WriteSnapshot(ctx, dataDirectory, snapshotPath); err != nil {
		return err
	}
	mediaRows, err := database.VerifySnapshot(ctx, snapshotPath)
	if err != nil {
		return err
	}
	stagedPath := filepath.Join(stagingDirectory, "archive.tar")
	err = writePrivateFile(stagedPath, func(file io.Writer) error {
		return writeArchive(ctx, file, snapshotPath, dataDirectory, mediaRows)
	})
	if err != nil {
		return err
	}
	return publishFile(stagedPath, archivePath)
}

type archiveWriter struct {
	entries   *tar.Writer
	checksums strings.Builder
}

func writeArchive(ctx context.Context, destination io.Writer, snapshotPath, dataDirectory string, mediaRows []model.Media) error {
	archive := archiveWriter{entries: tar.NewWriter(destination)}
	if err := archive.addFile(ctx, database.FileName, snapshotPath); err != nil {
		return err
	}
	for _, row := range mediaRows {
		for _, entryName := range listMediaEntries(row) {
			if err := archive.addFile(ctx, entryName, filepath.Join(dataDirectory, entryName)); err != nil {
				return err
			}
		}
	}
	if err := archive.writeHeader(checksumEntryName, int64(archive.checksums.Len())); err != nil {
		return err
	}
	if _, err := io.WriteString(archive.entries, archive.checksums.String()); err != nil {
		return err
	}
	return archive.entries.Close()
}

func (a *archiveWriter) addFile(ctx context.Context, entryName, filePath string) error {
	file, err := os.Open(filePath)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	if err := a.writeHeader(entryName, info.Size()); err != nil {
		return err
	}
	checksumLine, err := copyWithChecksum(ctx, a.entries, file, entryName)
	a.checksums.WriteString(checksumLine)
	return err
}

func (a *archiveWriter) writeHeader(entryName string, byteCount int64) error {
	return a.entries.WriteHeader(&tar.Header{Typeflag: tar.TypeReg, Name: entryName, Size: byteCount, Mode: 0o600, ModTime: time.Now()})
}
