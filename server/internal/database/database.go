// Package database opens the SQLite file and applies the embedded SQL migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"runtime"
	"syscall"

	"github.com/mattn/go-sqlite3"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// FileName is the name of the SQLite file in the data directory.
const FileName = "anbu.db"

const (
	// Each connection keeps its recent statements prepared. A negative _cache_size is in KiB; the
	// writer's holds the pages that a notice to every user changes.
	writerOptions = "_journal_mode=WAL&_synchronous=FULL&_foreign_keys=on&_busy_timeout=10000" +
		"&_txlock=immediate&_secure_delete=on&_stmt_cache_size=256&_cache_size=-65536"
	readerOptions = "_query_only=on&_busy_timeout=10000&_stmt_cache_size=256&_cache_size=-8192"

	// connectionPragmas have no option in the driver. With temp_store in a file, a statement that
	// writes many rows first copies each page that it changes to disk. wal_autocheckpoint, in pages,
	// only bounds the log between two calls of Checkpoint.
	connectionPragmas = "PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 16384"

	driverName = "anbu-sqlite3"
)

func init() {
	sql.Register(driverName, &sqlite3.SQLiteDriver{ConnectHook: func(connection *sqlite3.SQLiteConn) error {
		_, err := connection.Exec(connectionPragmas, nil)
		return err
	}})
}

// Database holds a single writer connection, which serializes transactions, and a read-only pool.
type Database struct {
	Writer *gorm.DB
	Reader *gorm.DB
}

// Open opens or creates the database in dataDirectory and migrates it to the current schema.
func Open(ctx context.Context, dataDirectory string) (*Database, error) {
	path, err := filepath.Abs(filepath.Join(dataDirectory, FileName))
	if err != nil {
		return nil, err
	}
	if err := createPrivateFile(path); err != nil {
		return nil, err
	}
	writer, err := openPool(path, writerOptions, 1)
	if err != nil {
		return nil, err
	}
	if err := applyMigrations(ctx, writer, goose.MaxVersion); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate %s: %w", path, err), closePool(writer))
	}
	reader, err := openPool(path, readerOptions, 2*runtime.NumCPU())
	if err != nil {
		return nil, errors.Join(err, closePool(writer))
	}
	return &Database{Writer: writer, Reader: reader}, nil
}

// createPrivateFile makes path exist with access for its owner alone. SQLite gives the same mode
// to the write-ahead log.
func createPrivateFile(path string) error {
	// An existing file is not opened: closing it would drop this process's SQLite locks on it.
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if errors.Is(err, fs.ErrExist) {
		return os.Chmod(path, 0o600)
	}
	if err != nil {
		return err
	}
	return file.Close()
}

// Checkpoint copies the write-ahead log into the database file, as far as running reads allow. Called
// regularly, it keeps that work out of a large commit, whose socket events would wait for it.
func (d *Database) Checkpoint(ctx context.Context) error {
	return d.Writer.WithContext(ctx).Exec("PRAGMA wal_checkpoint(PASSIVE)").Error
}

// TruncateLog checkpoints and empties the write-ahead log, which holds old copies of deleted rows.
func (d *Database) TruncateLog(ctx context.Context) error {
	var result struct{ Busy bool }
	if err := d.Writer.WithContext(ctx).Raw("PRAGMA wal_checkpoint(TRUNCATE)").Scan(&result).Error; err != nil {
		return err
	}
	if result.Busy {
		return errors.New("wal_checkpoint timed out waiting for a reader")
	}
	return nil
}

// Close closes both pools.
func (d *Database) Close() error {
	return errors.Join(closePool(d.Reader), closePool(d.Writer))
}

func openPool(path, options string, connectionCount int) (*gorm.DB, error) {
	source := url.URL{Scheme: "file", Path: path, RawQuery: options}
	db, err := gorm.Open(dialector{sqlite.Dialector{DriverName: driverName, DSN: source.String()}}, &gorm.Config{
		// GORM's logger prints bound values, which include message bodies.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		CreateBatchSize:        100,
	})
	if err != nil {
		return nil, fmt.Errorf("open %s: %w", path, err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return db, nil
}

func closePool(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// IsDiskFull reports whether err is SQLITE_FULL, or an I/O error of SQLite caused by ENOSPC.
func IsDiskFull(err error) bool {
	failure, ok := errors.AsType[sqlite3.Error](err)
	return ok && (failure.Code == sqlite3.ErrFull || failure.SystemErrno == syscall.ENOSPC)
}
