// Package portal implements the product's operations, one file per resource.
//
// An operation takes the signed-in user, applies the access rules in its queries, and does all of
// its writes, alerts included, in one transaction.
package portal

import (
	"context"
	"errors"
	"log/slog"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/database"
	"anbu/server/internal/mail"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

// Sockets reaches the connected apps.
type Sockets interface {
	// Emit sends an event to every socket of the users.
	Emit(userIDs []string, event string, payload any)
	// Revalidate re-checks the sockets and calls of users whose access has changed.
	Revalidate(userIDs []string)
	// RevalidateCalls ends the calls whose lesson was moved, cancelled, removed or is over.
	RevalidateCalls()
}

// Portal holds the dependencies of the operations.
type Portal struct {
	Database    *database.Database
	Files       *media.Store
	Mail        *mail.Sender
	Sockets     Sockets
	PushGateway alert.PushGateway
	PushQueue   *alert.PushQueue
	Clock       model.Clock
	Logger      *slog.Logger
}

// scope is a database handle together with the user on whose behalf it is used.
type scope struct {
	db     *gorm.DB
	viewer access.Viewer
}

// openReader returns a scope on the read-only pool.
func (p *Portal) openReader(ctx context.Context, user model.User) scope {
	return scope{db: p.Database.Reader.WithContext(ctx), viewer: p.newViewer(user)}
}

func (p *Portal) newViewer(user model.User) access.Viewer {
	return access.Viewer{User: user, Now: model.NewInstant(p.Clock.Now())}
}

// queryReadable starts a query over the records of targetType that the viewer may read.
func (s scope) queryReadable(targetType model.TargetType) *gorm.DB {
	return s.viewer.Readable(targetType)(s.db)
}

// requireReadable returns ErrNotFound unless the viewer may read target.
func (s scope) requireReadable(target model.Target) error {
	isReadable, err := s.viewer.CanRead(s.db, target)
	if err == nil && !isReadable {
		return model.ErrNotFound
	}
	return err
}

// findReadable loads target, or returns ErrNotFound if it is missing or hidden from the viewer.
func findReadable[T any](s scope, target model.Target) (T, error) {
	return takeOne[T](s.queryReadable(target.Type).Where(access.GetTableName(target.Type)+".id = ?", target.ID))
}

// takeOne returns the first row of query, or ErrNotFound.
func takeOne[T any](query *gorm.DB) (T, error) {
	var record T
	err := query.Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record, model.ErrNotFound
	}
	return record, err
}

// A view embeds model.Author with the prefix "author_" and model.StudentName with the prefix
// "student_". These are their columns, for a query that joins users as author and students as student.
const (
	authorColumns      = "author.display_name AS author_display_name, author.role AS author_role, author.avatar_url AS author_avatar_url"
	studentNameColumns = "student.name AS student_name, student.english_name AS student_english_name"
)

// convertEmptyToNil maps the empty string, with which a client clears an optional text, to NULL.
func convertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

func convertNilToEmpty(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

// findFirst returns the first row of query, or nil if it has none.
func findFirst[T any](query *gorm.DB) (*T, error) {
	// GORM would allocate 20 elements for a slice without capacity.
	records := make([]T, 0, 1)
	if err := query.Limit(1).Find(&records).Error; err != nil || len(records) == 0 {
		return nil, err
	}
	return &records[0], nil
}

// assignIfPresent stores an optional input field in destination.
func assignIfPresent[T any](destination, value *T) {
	if value != nil {
		*destination = *value
	}
}
