package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// The socket events that several resources emit.
const (
	eventAlertNew      = "alert:new"
	eventRecordChanged = "record:changed"
)

// transaction is a write scope. Its socket events are held back until it commits.
type transaction struct {
	scope
	sockets     Sockets
	afterCommit []func()
}

// runTransaction runs write in one transaction on behalf of user, who is the zero User for a
// scheduled job. After the commit it emits the events, wakes the push queue and deletes the files
// of removed records.
func (p *Portal) runTransaction(ctx context.Context, user model.User, write func(tx *transaction) error) error {
	tx := &transaction{sockets: p.Sockets}
	err := p.Database.Writer.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		// The clock is read under the write lock, so that createdAt follows commit order.
		tx.scope = scope{db: db, viewer: p.newViewer(user)}
		if err := tx.requireActiveViewer(); err != nil {
			return err
		}
		return write(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	p.PushQueue.Wake()
	if err := p.deleteQueuedFiles(ctx); err != nil {
		p.Logger.Error("file deletion will be retried", "error", err)
	}
	return nil
}

// requireActiveViewer refuses a write whose user was deactivated or deleted while it waited for
// the write lock.
func (tx *transaction) requireActiveViewer() error {
	var isDeactivated bool
	err := tx.db.Raw("SELECT EXISTS (SELECT 1 FROM users WHERE id = ? AND deactivated_at IS NOT NULL)", tx.viewer.ID).
		Scan(&isDeactivated).Error
	if err == nil && isDeactivated {
		return model.ErrUnauthenticated
	}
	return err
}

func (tx *transaction) emit(userIDs []string, event string, payload any) {
	tx.afterCommit = append(tx.afterCommit, func() { tx.sockets.Emit(userIDs, event, payload) })
}

// sendAlerts writes the alerts and queued pushes of event. The target must already be stored.
func (tx *transaction) sendAlerts(event alert.Event) error {
	alerts, err := alert.FanOut(tx.db, tx.viewer, event)
	for _, created := range alerts {
		tx.emit([]string{created.UserID}, eventAlertNew, created)
	}
	return err
}

// publish emits event to everyone who may read target now.
func (tx *transaction) publish(target model.Target, event string, payload any) error {
	readerIDs, err := access.FindReaderIDs(tx.db, target, tx.viewer.Now)
	tx.emit(readerIDs, event, payload)
	return err
}

// publishChange tells the readers of target to load it again.
func (tx *transaction) publishChange(target model.Target) error {
	return tx.publish(target, eventRecordChanged, target)
}

// revalidateUsers applies a change of the users' access to their open sockets and calls.
func (tx *transaction) revalidateUsers(userIDs ...string) {
	tx.afterCommit = append(tx.afterCommit, func() { tx.sockets.Revalidate(userIDs) })
}

// removeTarget deletes a record; triggers delete its comments, alerts, receipts and media.
// An admin's removal is logged.
func (tx *transaction) removeTarget(target model.Target) error {
	if err := tx.publishChange(target); err != nil {
		return err
	}
	if tx.viewer.Can(access.Administer) {
		if err := tx.logAudit("remove", target, nil); err != nil {
			return err
		}
	}
	return tx.db.Exec("DELETE FROM "+access.GetTableName(target.Type)+" WHERE id = ?", target.ID).Error
}

// logAudit records that the viewer performed action on target.
func (tx *transaction) logAudit(action string, target model.Target, relatedID *string) error {
	return tx.db.Create(&model.AuditEntry{
		ID:         model.NewID(),
		ActorID:    tx.viewer.ID,
		Action:     action,
		TargetType: target.Type,
		TargetID:   target.ID,
		RelatedID:  relatedID,
		CreatedAt:  tx.viewer.Now,
	}).Error
}
