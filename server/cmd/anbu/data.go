package main

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"

	"anbu/server/internal/backup"
	"anbu/server/internal/config"
	"anbu/server/internal/database"
	"anbu/server/internal/media"
)

func createBackup(ctx context.Context, arguments []string) error {
	archivePath, dataDirectory, err := parseArchiveCommand(arguments)
	if err != nil {
		return err
	}
	if err := backup.Create(ctx, dataDirectory, archivePath); err != nil {
		return fmt.Errorf("backup failed: %w", err)
	}
	fmt.Println("wrote", archivePath)
	return nil
}

func restoreBackup(ctx context.Context, arguments []string) error {
	archivePath, dataDirectory, err := parseArchiveCommand(arguments)
	if err != nil {
		return err
	}
	if err := backup.Restore(ctx, archivePath, dataDirectory); err != nil {
		return fmt.Errorf("restore failed: %w", err)
	}
	fmt.Println("restored", dataDirectory)
	return nil
}

func parseArchiveCommand(arguments []string) (archivePath, dataDirectory string, err error) {
	if len(arguments) != 1 || arguments[0] == "" {
		return "", "", fmt.Errorf("expected one FILE argument\n\n%s", usage)
	}
	dataDirectory, err = config.LoadDataDirectory(env.ToMap(os.Environ()))
	return arguments[0], dataDirectory, err
}

// requireDatabaseForMedia refuses media files whose database is missing. With a new, empty
// database, the hourly job would delete all of them as orphans.
func requireDatabaseForMedia(dataDirectory string) error {
	_, err := os.Stat(filepath.Join(dataDirectory, database.FileName))
	// An unreadable media directory is reported when the store opens it.
	mediaFiles, _ := os.ReadDir(filepath.Join(dataDirectory, media.DirectoryName))
	if errors.Is(err, fs.ErrNotExist) && len(mediaFiles) > 0 {
		return fmt.Errorf("ANBU_DATA_DIR holds media files but no %s; put the database back or use an empty directory", database.FileName)
	}
	return nil
}
