package media

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"regexp"
	"strings"
	"syscall"
	"time"
)

// ErrBackupRunning means that files must not be deleted now.
var ErrBackupRunning = errors.New("a backup holds the lock on the media directory")

var fileNamePattern = regexp.MustCompile(`^[A-Z2-7]{26,64}(` + regexp.QuoteMeta(thumbnailSuffix) + `)?$`)

// IsStoredFileName reports whether name has the form of a file that a Store writes.
func IsStoredFileName(name string) bool { return fileNamePattern.MatchString(name) }

// LockForBackup waits for running deletions, in any process, and holds off new ones until the
// result is closed or the process ends.
func (s *Store) LockForBackup() (io.Closer, error) { return s.lockDirectory(syscall.LOCK_EX) }

// LockForDeletion must be held to remove files that had a media row, which the snapshot of a
// running backup may still contain. It returns ErrBackupRunning and does not wait.
func (s *Store) LockForDeletion() (io.Closer, error) {
	lock, err := s.lockDirectory(syscall.LOCK_SH | syscall.LOCK_NB)
	if errors.Is(err, syscall.EWOULDBLOCK) {
		return nil, ErrBackupRunning
	}
	return lock, err
}

func (s *Store) lockDirectory(operation int) (io.Closer, error) {
	directory, err := os.Open(s.directory)
	if err != nil {
		return nil, err
	}
	if err := syscall.Flock(int(directory.Fd()), operation); err != nil {
		return nil, errors.Join(err, directory.Close())
	}
	return directory, nil
}

// ListKeysOlderThan returns the set of keys that have a file last written more than age ago.
func (s *Store) ListKeysOlderThan(age time.Duration) (map[string]bool, error) {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return nil, err
	}
	keys := map[string]bool{}
	for _, entry := range entries {
		info, err := entry.Info()
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		if err != nil {
			return nil, err
		}
		if IsStoredFileName(entry.Name()) && time.Since(info.ModTime()) > age {
			keys[strings.TrimSuffix(entry.Name(), thumbnailSuffix)] = true
		}
	}
	return keys, nil
}
