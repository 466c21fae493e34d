package backup

import (
	"archive/tar"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"anbu/server/internal/database"
	"anbu/server/internal/media"
)

// dataNames are the names in a data directory that show that it is in use.
var dataNames = []string{database.FileName, database.FileName + "-wal", database.FileName + "-shm", media.DirectoryName}

// Restore verifies the archive at archivePath and unpacks it into dataDirectory, which must hold
// no data. After a failure, the file system is as it was.
func Restore(ctx context.Context, archivePath, dataDirectory string) error {
	for _, name := range dataNames {
		if err := requireAbsent(filepath.Join(dataDirectory, name)); err != nil {
			return fmt.Errorf("ANBU_DATA_DIR must hold no data: %w", err)
		}
	}
	missingDirectories := listMissingDirectories(dataDirectory)
	err := restoreThroughStaging(ctx, archivePath, dataDirectory)
	if err != nil {
		for _, directory := range missingDirectories {
			_ = os.Remove(directory) // It may never have been created.
		}
	}
	return err
}

// listMissingDirectories returns directory and its parents that do not exist, innermost first.
func listMissingDirectories(directory string) []string {
	var missing []string
	for current := filepath.Clean(directory); requireAbsent(current) == nil; current = filepath.Dir(current) {
		missing = append(missing, current)
	}
	return missing
}

func restoreThroughStaging(ctx context.Context, archivePath, dataDirectory string) error {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return err
	}
	stagingDirectory, err := os.MkdirTemp(dataDirectory, ".anbu-restore-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(stagingDirectory)
	if err := os.Mkdir(filepath.Join(stagingDirectory, media.DirectoryName), 0o700); err != nil {
		return err
	}
	if err := extractArchive(ctx, archivePath, stagingDirectory); err != nil {
		return fmt.Errorf("read %s: %w", archivePath, err)
	}
	if err := verifyData(ctx, stagingDirectory); err != nil {
		return fmt.Errorf("verify %s: %w", archivePath, err)
	}
	return publishData(stagingDirectory, dataDirectory)
}

func extractArchive(ctx context.Context, archivePath, outputDirectory string) error {
	file, err := os.Open(archivePath)
	if err != nil {
		return err
	}
	defer file.Close()
	entries := tar.NewReader(file)
	var checksums strings.Builder
	for {
		header, err := entries.Next()
		if errors.Is(err, io.EOF) {
			return fmt.Errorf("the archive is incomplete: it has no %s", checksumEntryName)
		}
		if err != nil {
			return err
		}
		if header.Name == checksumEntryName {
			return compareChecksums(entries, checksums.String())
		}
		if header.Typeflag != tar.TypeReg || !isDataEntry(header.Name) {
			return fmt.Errorf("entry %q is not a database or media file", header.Name)
		}
		err = writePrivateFile(filepath.Join(outputDirectory, header.Name), func(output io.Writer) error {
			checksumLine, err := copyWithChecksum(ctx, output, entries, header.Name)
			checksums.WriteString(checksumLine)
			return err
		})
		if err != nil {
			return err
		}
	}
}

func isDataEntry(entryName string) bool {
	fileName, isMedia := strings.CutPrefix(entryName, media.DirectoryName+"/")
	return entryName == database.FileName || (isMedia && media.IsStoredFileName(fileName))
}

// compareChecksums requires the current entry to list exactly the computed checksums.
func compareChecksums(entries io.Reader, computed string) error {
	recorded, err := io.ReadAll(io.LimitReader(entries, int64(len(computed))+1))
	if err == nil && string(recorded) != computed {
		return fmt.Errorf("the archive is damaged: its checksums differ from %s", checksumEntryName)
	}
	return err
}

func verifyData(ctx context.Context, directory string) error {
	mediaRows, err := database.VerifySnapshot(ctx, filepath.Join(directory, database.FileName))
	if err != nil {
		return err
	}
	for _, row := range mediaRows {
		for _, entryName := range listMediaEntries(row) {
			if _, err := os.Stat(filepath.Join(directory, entryName)); err != nil || !isDataEntry(entryName) {
				return fmt.Errorf("the archive lacks %q, which a media row needs", entryName)
			}
		}
	}
	return nil
}

// publishData moves the database last, so that it never exists without its media.
func publishData(stagingDirectory, dataDirectory string) error {
	stagedMedia, finalMedia := filepath.Join(stagingDirectory, media.DirectoryName), filepath.Join(dataDirectory, media.DirectoryName)
	if err := media.SyncDirectory(stagedMedia); err != nil {
		return err
	}
	if err := os.Rename(stagedMedia, finalMedia); err != nil {
		return err
	}
	if err := publishFile(filepath.Join(stagingDirectory, database.FileName), filepath.Join(dataDirectory, database.FileName)); err != nil {
		return errors.Join(err, os.Rename(finalMedia, stagedMedia))
	}
	return nil
}
