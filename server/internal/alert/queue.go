package alert

import (
	"context"
	"errors"
	"log/slog"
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
)

var pushBody = model.LocalizedText{Korean: "눌러서 확인해 보세요", English: "Tap to open"}

// PushQueue sends the rows of queued_pushes through a PushGateway, at least once each.
type PushQueue struct {
	database *database.Database
	gateway  PushGateway
	clock    model.Clock
	logger   *slog.Logger
	wakeups  chan struct{}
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

// sendResult is the outcome of one attempt. A nil retryAt removes the push from the queue.
type sendResult struct {
	retryAt        *model.Instant
	rejectedTokens []string
}

func (q *PushQueue) sendBatch(ctx context.Context) error {
	now := model.NewInstant(q.clock.Now())
	var pushes []model.QueuedPush
	err := q.database.Reader.Where("due_at <= ?", now).Order("due_at").Limit(pushBatchSize).Find(&pushes).Error
	if err != nil || len(pushes) == 0 {
		return err
	}
	results := make([]sendResult, len(pushes))
	var group errgroup.Group
	group.SetLimit(sendConcurrency)
	for index, push := range pushes {
		group.Go(func() error {
			results[index] = q.attemptSend(ctx, push, now)
			return nil
		})
	}
	if err := errors.Join(group.Wait(), q.storeResults(pushes, results)); err != nil {
		return err
	}
	if len(pushes) == pushBatchSize {
		q.Wake()
	}
	return nil
}

func (q *PushQueue) attemptSend(ctx context.Context, queued model.QueuedPush, now model.Instant) sendResult {
	result, err := q.sendPush(ctx, queued, now)
	if err != nil {
		q.logger.Warn("push will be retried", "alert_id", queued.AlertID, "attempt_count", queued.AttemptCount+1, "error", err)
		delay := min(initialRetryDelay<<min(queued.AttemptCount, 10), maxRetryDelay)
		result.retryAt = new(now.Add(delay))
	}
	return result
}

// sendPush checks the recipient again, because access and toggles can change while a push waits.
func (q *PushQueue) sendPush(ctx context.Context, queued model.QueuedPush, now model.Instant) (sendResult, error) {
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
	if isReadable, err := recipient.CanRead(db, alert.TargetType.WithID(alert.TargetID)); err != nil || !isReadable {
		return sendResult{}, err
	}
	push, err := buildPush(db, recipient, alert)
	if err != nil {
		return sendResult{}, err
	}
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

func (q *PushQueue) storeResults(pushes []model.QueuedPush, results []sendResult) error {
	return q.database.Writer.Transaction(func(tx *gorm.DB) error {
		var finishedAlertIDs, rejectedTokens []string
		for index, result := range results {
			rejectedTokens = append(rejectedTokens, result.rejectedTokens...)
			push := pushes[index]
			if result.retryAt == nil {
				finishedAlertIDs = append(finishedAlertIDs, push.AlertID)
				continue
			}
			retry := model.QueuedPush{DueAt: *result.retryAt, AttemptCount: push.AttemptCount + 1}
			if err := tx.Model(&push).Updates(retry).Error; err != nil {
				return err
			}
		}
		if err := tx.Delete(&model.DeviceToken{}, "token IN ?", rejectedTokens).Error; err != nil {
			return err
		}
		return tx.Delete(&model.QueuedPush{}, "alert_id IN ?", finishedAlertIDs).Error
	})
}
