package portal

import (
	"context"

	"anbu/server/internal/model"
)

// AuditView is an AuditEntry with the current names of what it refers to. The name of a deleted
// record or account is absent.
type AuditView struct {
	model.AuditEntry
	ActorName   *string `json:"actorName,omitempty"`
	TargetName  *string `json:"targetName,omitempty" doc:"For a user, a student or a session."`
	RelatedName *string `json:"relatedName,omitempty"`
}

// AuditFilter holds the query parameters of ListAuditEntries.
type AuditFilter struct {
	PageRequest
	Action   string `query:"action" maxLength:"64"`
	RecordID string `query:"recordId" maxLength:"64" doc:"Only entries with this targetId or relatedId."`
}

var auditNewestFirst = ordering[AuditView]{
	columns:    []string{"entry.created_at", "entry.id"},
	descending: true,
	getSortKey: func(entry AuditView) []any { return []any{entry.CreatedAt, entry.ID} },
}

// ListAuditEntries returns the audit log, newest first.
func (p *Portal) ListAuditEntries(ctx context.Context, user model.User, filter AuditFilter) (Page[AuditView], error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return Page[AuditView]{}, err
	}
	query := s.db.Table("audit_entries entry").Select("entry.*, " +
		selectAuditName("entry.actor_id") + " AS actor_name, " +
		selectAuditName("entry.target_id") + " AS target_name, " +
		selectAuditName("entry.related_id") + " AS related_name")
	if filter.Action != "" {
		query = query.Where("entry.action = ?", filter.Action)
	}
	if filter.RecordID != "" {
		query = query.Where("(entry.target_id = ? OR entry.related_id = ?)", filter.RecordID, filter.RecordID)
	}
	return findPage(query, filter.PageRequest, auditNewestFirst)
}

// selectAuditName returns SQL for the name of the user, student or session whose id is in column.
func selectAuditName(column string) string {
	return `coalesce(
		(SELECT display_name FROM users WHERE id = ` + column + ` AND erased_at IS NULL),
		(SELECT name FROM students WHERE id = ` + column + `),
		(SELECT name FROM sessions WHERE id = ` + column + `))`
}
