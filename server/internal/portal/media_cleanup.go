package portal

import (
	"context"
	"errors"
	"slices"
	"time"

	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

const (
	unattachedMediaLifetime  = 7 * 24 * time.Hour
	unattachedMediaCondition = "NOT EXISTS (SELECT 1 FROM attachments WHERE media_key = media.key)"
	// orphanedFileMinAge far exceeds the time between writing a file and inserting its media row.
	orphanedFileMinAge = time.Hour
)

// RemoveUnattachedMedia deletes the uploads that no record took up in time.
func (p *Portal) RemoveUnattachedMedia(ctx context.Context) error {
	return p.runTransaction(ctx, model.User{}, func(tx *transaction) error {
		return tx.db.Delete(&model.Media{}, "created_at < ? AND "+unattachedMediaCondition, tx.viewer.Now.Add(-unattachedMediaLifetime)).Error
	})
}

// RemoveOrphanedFiles deletes the files that a crash left without a media row.
func (p *Portal) RemoveOrphanedFiles(ctx context.Context) error {
	orphanedKeys, err := p.Files.ListKeysOlderThan(orphanedFileMinAge)
	if err != nil {
		return err
	}
	var recordedKeys []string
	if err := p.Database.Reader.WithContext(ctx).Model(&model.Media{}).Pluck("key", &recordedKeys).Error; err != nil {
		return err
	}
	for _, key := range recordedKeys {
		delete(orphanedKeys, key)
	}
	return p.runTransaction(ctx, model.User{}, func(tx *transaction) error {
		for key := range orphanedKeys {
			if err := tx.db.Exec("INSERT OR IGNORE INTO file_deletions VALUES (?)", key).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

// deleteQueuedFiles deletes the files whose media rows are gone. During a backup it leaves them
// queued for the first transaction after it.
func (p *Portal) deleteQueuedFiles(ctx context.Context) error {
	var keys []string
	if err := p.Database.Reader.WithContext(ctx).Table("file_deletions").Pluck("media_key", &keys).Error; err != nil || len(keys) == 0 {
		return err
	}
	lock, err := p.Files.LockForDeletion()
	if errors.Is(err, media.ErrBackupRunning) {
		return nil
	}
	if err != nil {
		return err
	}
	defer lock.Close()
	for batch := range slices.Chunk(keys, p.Database.Writer.CreateBatchSize) {
		for _, key := range batch {
			if err := p.Files.Remove(key); err != nil {
				return err
			}
		}
		if err := p.Database.Writer.WithContext(ctx).Exec("DELETE FROM file_deletions WHERE media_key IN ?", batch).Error; err != nil {
			return err
		}
	}
	return nil
}
