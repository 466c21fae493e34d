package portal

import (
	"context"
	"time"

	"gorm.io/gorm"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

const eventAlertsRead = "alerts:read"

// AlertFilter holds the query parameters of ListAlerts.
type AlertFilter struct {
	PageRequest
	Since time.Time `query:"since" doc:"Only alerts created at or after this instant."`
}

// UnreadSummary is the number of unread alerts over all of the user's children.
type UnreadSummary struct {
	UnreadCount int `json:"unreadCount"`
}

// MarkReadInput selects the alerts to mark read. With no field set, it selects all of them.
type MarkReadInput struct {
	AlertID   string        `json:"alertId,omitempty" maxLength:"64"`
	Section   model.Section `json:"section,omitempty" maxLength:"32"`
	StudentID string        `json:"studentId,omitempty" maxLength:"64" doc:"The alerts of this child and of the child's session."`
	Until     model.Instant `json:"until,omitempty" doc:"Leaves later alerts, which the user has not seen, unread."`
}

var alertsNewestFirst = ordering[model.Alert]{
	columns:    []string{"alerts.created_at", "alerts.id"},
	descending: true,
	getSortKey: func(item model.Alert) []any { return []any{item.CreatedAt, item.ID} },
}

// ListAlerts returns the user's alerts, newest first.
func (p *Portal) ListAlerts(ctx context.Context, user model.User, filter AlertFilter) (Page[model.Alert], error) {
	query := p.openReader(ctx, user).queryAlerts()
	if !filter.Since.IsZero() {
		query = query.Where("alerts.created_at >= ?", model.NewInstant(filter.Since))
	}
	page, err := findPage(query, filter.PageRequest, alertsNewestFirst)
	for index := range page.Items {
		page.Items[index].Localize(user.Locale)
	}
	return page, err
}

// GetAlert returns one of the user's alerts.
func (p *Portal) GetAlert(ctx context.Context, user model.User, id string) (model.Alert, error) {
	found, err := takeOne[model.Alert](p.openReader(ctx, user).queryAlerts().Where("alerts.id = ?", id))
	found.Localize(user.Locale)
	return found, err
}

// CountUnreadAlerts returns the number for the tab bar and the app icon.
func (p *Portal) CountUnreadAlerts(ctx context.Context, user model.User) (UnreadSummary, error) {
	s := p.openReader(ctx, user)
	unreadCount, err := alert.CountUnread(s.db, s.viewer)
	return UnreadSummary{UnreadCount: unreadCount}, err
}

func countUnreadBySection(alerts *gorm.DB) (map[model.Section]int, error) {
	var rows []struct {
		Section    model.Section
		AlertCount int
	}
	err := alerts.Where("alerts.read = 0").Select("section, count(*) AS alert_count").Group("section").Find(&rows).Error
	counts := map[model.Section]int{}
	for _, row := range rows {
		counts[row.Section] = row.AlertCount
	}
	return counts, err
}

// MarkAlertsRead marks the selected alerts read.
func (p *Portal) MarkAlertsRead(ctx context.Context, user model.User, input MarkReadInput) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		query := tx.queryAlerts()
		if input.AlertID != "" {
			query = query.Where("alerts.id = ?", input.AlertID)
		}
		if input.Section != "" {
			query = query.Where("alerts.section = ?", input.Section)
		}
		if input.Until != 0 {
			query = query.Where("alerts.created_at <= ?", input.Until)
		}
		if input.StudentID != "" {
			student, err := findReadable[model.Student](tx.scope, model.TargetStudent.WithID(input.StudentID))
			if err != nil {
				return err
			}
			query = filterAlertsByStudent(query, student)
		}
		return tx.markRead(query)
	})
}

func (tx *transaction) markRead(alerts *gorm.DB) error {
	result := alerts.Where("alerts.read = 0").Update("read", true)
	if result.RowsAffected > 0 {
		tx.emit([]string{tx.viewer.ID}, eventAlertsRead, struct{}{})
	}
	return result.Error
}

func (s scope) queryAlerts() *gorm.DB { return s.viewer.OwnAlerts(s.db) }

// filterAlertsByStudent drops the alerts of other children and of other sessions.
func filterAlertsByStudent(alerts *gorm.DB, student model.Student) *gorm.DB {
	return alerts.
		Where("(alerts.student_id IS NULL OR alerts.student_id = ?)", student.ID).
		Where("(alerts.session_id IS NULL OR alerts.session_id = ?)", student.SessionID)
}
