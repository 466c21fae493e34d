package database

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

// WriteSnapshot writes a consistent copy of the database in dataDirectory to snapshotPath. It
// neither creates nor migrates the database, and does not block a running server's writes.
func WriteSnapshot(ctx context.Context, dataDirectory, snapshotPath string) error {
	return withConnection(ctx, filepath.Join(dataDirectory, FileName), "mode=rw&_busy_timeout=10000", func(db *gorm.DB) error {
		return db.Exec("VACUUM INTO ?", snapshotPath).Error
	})
}

// VerifySnapshot runs integrity_check on the copy at snapshotPath and returns its media rows.
func VerifySnapshot(ctx context.Context, snapshotPath string) ([]model.Media, error) {
	var rows []model.Media
	err := withConnection(ctx, snapshotPath, "mode=ro&immutable=1", func(db *gorm.DB) error {
		var result string
		if err := db.Raw("PRAGMA integrity_check(1)").Scan(&result).Error; err != nil {
			return fmt.Errorf("integrity_check failed: %w", err)
		}
		if result != "ok" {
			return fmt.Errorf("integrity_check failed: %s", result)
		}
		return db.Select("key", "mime").Order("key").Find(&rows).Error
	})
	return rows, err
}

func withConnection(ctx context.Context, path, options string, run func(*gorm.DB) error) error {
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return err
	}
	db, err := openPool(absolutePath, options, 1)
	if err != nil {
		return err
	}
	return errors.Join(run(db.WithContext(ctx)), closePool(db))
}
