// Package alert turns an event into alerts and delivers their pushes.
package alert

import (
	"slices"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// Event describes something that users must be told about.
type Event struct {
	Type    model.AlertType
	Section model.Section
	Target  model.Target
	// StudentID is set for an event about one child, SessionID for one about a whole session.
	StudentID *string
	SessionID *string
	// CommentID ties the alerts to a comment, whose deletion then deletes them.
	CommentID *string
	// Title is also the push text: it names the child and the item type, never a user's text.
	Title model.LocalizedText
	// Detail is the second line in the alert list. It is not pushed.
	Detail model.LocalizedText
	// Urgent pushes skip quiet hours.
	Urgent bool
	// PushExpiresAt, if set, is the instant from which a delayed push is discarded. The alert stays.
	PushExpiresAt *model.Instant
	// SelectRecipients narrows the readers of Target to the users to alert.
	SelectRecipients RecipientSelector
}

// RecipientSelector returns the subset of readers that receives an alert.
type RecipientSelector func(readers []model.User) []model.User

// ToMatching selects the readers for whom isRecipient returns true.
func ToMatching(isRecipient func(model.User) bool) RecipientSelector {
	return func(readers []model.User) []model.User {
		return slices.DeleteFunc(slices.Clone(readers), func(reader model.User) bool { return !isRecipient(reader) })
	}
}

// ToRoles selects the readers who have one of roles.
func ToRoles(roles ...model.Role) RecipientSelector {
	return ToMatching(func(reader model.User) bool { return slices.Contains(roles, reader.Role) })
}

// FanOut writes, in the transaction tx, one alert for each recipient of event and queues a push
// for each recipient whose toggle is on. Recipients are readers of the target other than the actor,
// whose ID is empty for a scheduled job. The returned alerts are localized.
func FanOut(tx *gorm.DB, actor access.Viewer, event Event) ([]model.Alert, error) {
	readers, err := access.FindReaders(tx, event.Target, actor.Now)
	if err != nil {
		return nil, err
	}
	var alerts []model.Alert
	var pushes []pendingPush
	for _, recipient := range event.SelectRecipients(readers) {
		if recipient.ID == actor.ID {
			continue
		}
		alert := buildAlert(event, actor, recipient)
		alerts = append(alerts, alert)
		if recipient.IsPushEnabled(event.Section) {
			pushes = append(pushes, pendingPush{
				QueuedPush: model.QueuedPush{AlertID: alert.ID, DueAt: actor.Now},
				ExpiresAt:  event.PushExpiresAt,
			})
		}
	}
	// CreateInBatches, unlike Create, accepts an empty slice.
	if err := tx.CreateInBatches(alerts, tx.CreateBatchSize).Error; err != nil {
		return nil, err
	}
	return alerts, tx.CreateInBatches(pushes, tx.CreateBatchSize).Error
}

func buildAlert(event Event, actor access.Viewer, recipient model.User) model.Alert {
	alert := model.Alert{
		ID:         model.NewID(),
		UserID:     recipient.ID,
		Type:       event.Type,
		Section:    event.Section,
		TargetType: event.Target.Type,
		TargetID:   event.Target.ID,
		CommentID:  event.CommentID,
		StudentID:  event.StudentID,
		SessionID:  event.SessionID,
		Titles:     event.Title,
		Details:    event.Detail,
		Urgent:     event.Urgent,
		CreatedAt:  actor.Now,
	}
	if actor.ID != "" {
		alert.ActorID = &actor.ID
	}
	alert.Localize(recipient.Locale)
	return alert
}

// CountUnread returns the number of the viewer's unread alerts.
func CountUnread(db *gorm.DB, viewer access.Viewer) (int, error) {
	var unreadCount int64
	err := db.Scopes(viewer.OwnAlerts).Where("alerts.read = 0").Count(&unreadCount).Error
	return int(unreadCount), err
}
