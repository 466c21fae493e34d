package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

// AccountSummary is a user as the office sees one.
type AccountSummary struct {
	ID            string         `json:"id"`
	Email         string         `json:"email"`
	Role          model.Role     `json:"role" enum:"parent,korean_teacher,foreign_teacher,admin"`
	DisplayName   string         `json:"displayName"`
	AvatarURL     *string        `json:"avatarUrl,omitempty"`
	Locale        model.Locale   `json:"locale" enum:"ko,en"`
	CreatedAt     model.Instant  `json:"createdAt"`
	InvitedAt     *model.Instant `json:"invitedAt,omitempty"`
	LastSignInAt  *model.Instant `json:"lastSignInAt,omitempty"`
	DeactivatedAt *model.Instant `json:"deactivatedAt,omitempty"`
}

// AccountRow is one row of the office's list of users.
type AccountRow struct {
	AccountSummary
	StudentCount int      `json:"studentCount"`
	StudentNames []string `json:"studentNames" gorm:"serializer:json" doc:"The first three, latest session first."`
}

// AccountDetail is a user with the linked or assigned students, latest session first.
type AccountDetail struct {
	AccountSummary
	Students []AccountStudent `json:"students"`
}

// AccountStudent is one student of an AccountDetail.
type AccountStudent struct {
	model.Student
	SessionName string `json:"sessionName"`
}

// AccountFilter holds the query parameters of ListUsers.
type AccountFilter struct {
	PageRequest
	Search        string `query:"search" maxLength:"100" doc:"Part of the name or the email."`
	Role          string `query:"role" enum:"parent,teacher,korean_teacher,foreign_teacher,admin" doc:"teacher selects both teacher roles."`
	Status        string `query:"status" enum:"active,deactivated"`
	SessionID     string `query:"sessionId" maxLength:"64" doc:"Only users who are linked to a student of this session."`
	NeverSignedIn bool   `query:"neverSignedIn" doc:"Only active parents who never signed in and have a child in a session that has not ended."`
}

var accountsByName = ordering[AccountRow]{
	columns:    []string{"users.display_name", "users.id"},
	getSortKey: func(account AccountRow) []any { return []any{account.DisplayName, account.ID} },
}

const (
	isActiveParent = "users.role = 'parent' AND users.deactivated_at IS NULL"

	accountStudentTables = `active_links link JOIN students ON students.id = link.student_id
		JOIN sessions ON sessions.id = students.session_id`
	accountStudentOrder = "sessions.camp_start DESC, students.name, students.id"
	accountRowColumns   = `users.*,
		(SELECT count(*) FROM active_links WHERE user_id = users.id) AS student_count,
		(SELECT json_group_array(name) FROM (
			SELECT students.name FROM ` + accountStudentTables + ` WHERE link.user_id = users.id ORDER BY ` + accountStudentOrder + ` LIMIT 3
		)) AS student_names`
)

// ListUsers returns accounts by name.
func (p *Portal) ListUsers(ctx context.Context, user model.User, filter AccountFilter) (Page[AccountRow], error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return Page[AccountRow]{}, err
	}
	filtered, err := s.queryFilteredAccounts(filter)
	if err != nil {
		return Page[AccountRow]{}, err
	}
	return findPageByIDs(s.queryAccounts().Select(accountRowColumns), filtered, filter.PageRequest, accountsByName)
}

func (s scope) queryFilteredAccounts(filter AccountFilter) (*gorm.DB, error) {
	query := whereContains(s.queryAccounts(), filter.Search, "users.display_name", "users.email")
	if filter.Role == "teacher" {
		query = query.Where("users.role IN ?", teacherLink.roles)
	} else if filter.Role != "" {
		query = query.Where("users.role = ?", filter.Role)
	}
	if filter.Status != "" {
		query = query.Where("(users.deactivated_at IS NULL) = ?", filter.Status == "active")
	}
	if filter.SessionID != "" {
		query = filterBySessionMembership(query, filter.SessionID)
	}
	if filter.NeverSignedIn {
		sessions, err := s.findCurrentSessions()
		if err != nil {
			return nil, err
		}
		query = filterNeverSignedInParents(query, collectSessionIDs(sessions))
	}
	return query, nil
}

// GetUser returns one account with its students.
func (p *Portal) GetUser(ctx context.Context, user model.User, id string) (AccountDetail, error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return AccountDetail{}, err
	}
	detail := AccountDetail{Students: []AccountStudent{}}
	if detail.AccountSummary, err = takeOne[AccountSummary](s.queryAccounts().Select("users.*").Where("users.id = ?", id)); err != nil {
		return AccountDetail{}, err
	}
	err = s.db.Raw("SELECT students.*, sessions.name AS session_name FROM "+accountStudentTables+
		" WHERE link.user_id = ? ORDER BY "+accountStudentOrder, id).Scan(&detail.Students).Error
	return detail, err
}

// queryAccounts starts a query over the readable users who have not deleted their account.
func (s scope) queryAccounts() *gorm.DB {
	return s.queryReadable(model.TargetUser).Where("users.erased_at IS NULL")
}

func (s scope) findAccount(id string) (model.User, error) {
	return takeOne[model.User](s.queryAccounts().Where("users.id = ?", id))
}

// filterBySessionMembership keeps the users who are linked to a student of the session.
func filterBySessionMembership(users *gorm.DB, sessionID string) *gorm.DB {
	return users.Where(`users.id IN (
		SELECT user_id FROM active_links JOIN students ON students.id = student_id WHERE session_id = ?)`, sessionID)
}

func filterActiveParents(users *gorm.DB, sessionID string) *gorm.DB {
	return filterBySessionMembership(users, sessionID).Where(isActiveParent)
}

// filterNeverSignedInParents starts from the few users who never signed in, and not from all
// members of the sessions.
func filterNeverSignedInParents(users *gorm.DB, sessionIDs []string) *gorm.DB {
	return users.Where(isActiveParent+` AND users.last_sign_in_at IS NULL AND EXISTS (
		SELECT 1 FROM active_links JOIN students ON students.id = student_id WHERE user_id = users.id AND session_id IN ?)`, sessionIDs)
}
