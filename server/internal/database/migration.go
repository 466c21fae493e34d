package database

import (
	"context"
	"embed"
	"io/fs"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// applyMigrations applies the pending migrations up to and including maxVersion.
func applyMigrations(ctx context.Context, writer *gorm.DB, maxVersion int64) error {
	pool, err := writer.DB()
	if err != nil {
		return err
	}
	files, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, files)
	if err != nil {
		return err
	}
	_, err = provider.UpTo(ctx, maxVersion)
	return err
}
