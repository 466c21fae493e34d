package alert

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/database"
	"anbu/server/internal/model"
)

const (
	pollInterval      = time.Second
	pushBatchSize     = 100
	sendConcurrency   = 8
	initialRetryDelay = 2 * time.Second
	maxRetryDelay     = 15 * time.Minute
	// maxAttemptCount attempts span about three days.
	maxAttemptCount = 300
)

var pushBody = model.LocalizedText{Korean: "눌러서 확인해 보세요", English: "Tap to open"}

// pendingPush is a row of queued_pushes with the columns that only the queue uses.
type pendingPush struct {
	model.QueuedPush
	ExpiresAt          *model.Instant
	DeliveredDeviceIDs []string `gorm:"serializer:json"`
}

// TableName implements GORM's Tabler.
func (pendingPush) TableName() string { return "queued_pushes" }

// PushQueue sends the rows of queued_pushes through a PushGateway, at least once each.
type PushQueue struct {
	database *database.Database
	gateway  PushGateway
	clock    model.Clock
	logger   *slog.Logger
	wakeups  chan struct{}
	// unstoredResults outlive a failure to store them, such as a full disk, so that their pushes
	// are not sent again at every poll. Only Run's goroutine uses them.
	unstoredResults []sendResult
}

// NewPushQueue returns a queue that sends nothing until Run is called.
func NewPushQueue(db *database.Database, gateway PushGateway, clock model.Clock, logger *slog.Logger) *PushQueue {
	return &PushQueue{database: db, gateway: gateway, clock: clock, logger: logger, wakeups: make(chan struct{}, 1)}
}

// Wake makes Run look for due pushes without waiting for the poll interval.
func (q *PushQueue) Wake() {
	select {
	case q.wakeups <- struct{}{}:
	default:
	}
}

// Run sends due pushes until ctx is cancelled.
func (q *PushQueue) Run(ctx context.Context) {
	for ctx.Err() == nil {
		if err := q.sendBatch(ctx); err != nil && ctx.Err() == nil {
			q.logger.Error("push queue failed", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-q.wakeups:
		case <-time.After(pollInterval):
		}
	}
}

// RescheduleUserPushes makes the waiting pushes of a user due, so that the queue applies the
// user's changed quiet hours to them.
func RescheduleUserPushes(tx *gorm.DB, user access.Viewer) error {
	return tx.Model(&pendingPush{}).
		Where("due_at > ?", user.Now).
		Where("EXISTS (SELECT 1 FROM alerts WHERE alerts.id = alert_id AND alerts.user_id = ?)", user.ID).
		Update("due_at", user.Now).Error
}

// sendResult is the outcome of one attempt. Without retry and quietUserID, the push leaves the queue.
type sendResult struct {
	alertID string
	// retry is the row to store after a failure.
	retry *pendingPush
	// quietUserID is the recipient, if the push must wait for the end of the recipient's quiet hours.
	quietUserID    string
	rejectedTokens []string
}

func (q *PushQueue) getNow() model.Instant { return model.NewInstant(q.clock.Now()) }

func (q *PushQueue) sendBatch(ctx context.Context) error {
	if err := q.storeResults(); err != nil {
		return err
	}
	var pushes []pendingPush
	err := q.database.Reader.Where("due_at <= ?", q.getNow()).Order("due_at").Limit(pushBatchSize).Find(&pushes).Error
	if err != nil || len(pushes) == 0 {
		return err
	}
	results := make([]sendResult, len(pushes))
	var group errgroup.Group
	group.SetLimit(sendConcurrency)
	for index, push := range pushes {
		group.Go(func() error {
			results[index] = q.attemptSend(ctx, push)
			results[index].alertID = push.AlertID
			return nil
		})
	}
	_ = group.Wait() // attemptSend reports a failure in its result.
	q.unstoredResults = results
	if err := q.storeResults(); err != nil {
		return err
	}
	if len(pushes) == pushBatchSize {
		q.Wake()
	}
	return nil
}

func (q *PushQueue) attemptSend(ctx context.Context, queued pendingPush) sendResult {
	now := q.getNow()
	result, err := q.sendPush(ctx, queued, now)
	if err == nil {
		return result
	}
	queued.DueAt = now.Add(min(initialRetryDelay<<min(queued.AttemptCount, 10), maxRetryDelay))
	queued.AttemptCount++
	if queued.AttemptCount >= maxAttemptCount {
		q.logger.Error("push was discarded", "alert_id", queued.AlertID, "attempt_count", queued.AttemptCount, "error", err)
		return result
	}
	q.logger.Warn("push will be retried", "alert_id", queued.AlertID, "attempt_count", queued.AttemptCount, "error", err)
	if partial, ok := errors.AsType[*PartialDeliveryError](err); ok {
		queued.DeliveredDeviceIDs = append(queued.DeliveredDeviceIDs, partial.DeliveredDeviceIDs...)
	}
	result.retry = &queued
	return result
}

// sendPush checks the recipient again, because access, toggles and quiet hours can change while a
// push waits.
func (q *PushQueue) sendPush(ctx context.Context, queued pendingPush, now model.Instant) (sendResult, error) {
	if queued.ExpiresAt != nil && now >= *queued.ExpiresAt {
		return sendResult{}, nil
	}
	db := q.database.Reader
	var alert model.Alert
	if err := db.Take(&alert, "id = ?", queued.AlertID).Error; err != nil {
		return sendResult{}, err
	}
	recipient := access.Viewer{Now: now}
	if err := db.Take(&recipient.User, "id = ?", alert.UserID).Error; err != nil {
		return sendResult{}, err
	}
	if alert.Read || recipient.DeactivatedAt != nil || !recipient.IsPushEnabled(alert.Section) {
		return sendResult{}, nil
	}
	if !alert.Urgent && recipient.FindNextPushTime(now) > now {
		return sendResult{quietUserID: recipient.ID}, nil
	}
	if isReadable, err := recipient.CanRead(db, alert.TargetType.WithID(alert.TargetID)); err != nil || !isReadable {
		return sendResult{}, err
	}
	push, err := buildPush(db, recipient, alert)
	if err != nil {
		return sendResult{}, err
	}
	push.Devices = slices.DeleteFunc(push.Devices, func(device model.DeviceToken) bool {
		return slices.Contains(queued.DeliveredDeviceIDs, device.ID)
	})
	rejectedTokens, err := q.gateway.Send(ctx, push)
	return sendResult{rejectedTokens: rejectedTokens}, err
}

func buildPush(db *gorm.DB, recipient access.Viewer, alert model.Alert) (Push, error) {
	unreadCount, err := CountUnread(db, recipient)
	if err != nil {
		return Push{}, err
	}
	push := Push{
		UserID:      recipient.ID,
		Title:       alert.Titles.In(recipient.Locale),
		Body:        pushBody.In(recipient.Locale),
		TargetID:    alert.TargetID,
		AlertID:     alert.ID,
		UnreadCount: unreadCount,
	}
	err = db.Find(&push.Devices, "user_id = ?", recipient.ID).Error
	return push, err
}

func (q *PushQueue) storeResults() error {
	if len(q.unstoredResults) == 0 {
		return nil
	}
	err := q.database.Writer.Transaction(func(tx *gorm.DB) error {
		var finishedAlertIDs, rejectedTokens []string
		for _, result := range q.unstoredResults {
			rejectedTokens = append(rejectedTokens, result.rejectedTokens...)
			var err error
			switch {
			case result.retry != nil:
				err = tx.Updates(result.retry).Error
			case result.quietUserID != "":
				err = q.delayForQuietHours(tx, result.alertID, result.quietUserID)
			default:
				finishedAlertIDs = append(finishedAlertIDs, result.alertID)
			}
			if err != nil {
				return err
			}
		}
		if err := tx.Delete(&model.DeviceToken{}, "token IN ?", rejectedTokens).Error; err != nil {
			return err
		}
		return tx.Delete(&pendingPush{}, "alert_id IN ?", finishedAlertIDs).Error
	})
	if err == nil {
		q.unstoredResults = nil
	}
	return err
}

// delayForQuietHours reads the hours again under the write lock, so that it cannot overwrite the
// effect of a concurrent RescheduleUserPushes.
func (q *PushQueue) delayForQuietHours(tx *gorm.DB, alertID, userID string) error {
	var recipient model.User
	if err := tx.Find(&recipient, "id = ?", userID).Error; err != nil {
		return err
	}
	return tx.Model(&pendingPush{}).Where("alert_id = ?", alertID).Update("due_at", recipient.FindNextPushTime(q.getNow())).Error
}
