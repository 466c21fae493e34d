package portal

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// officeOverdueAge is how long a parent may wait for an answer before the office is shown the thread.
const officeOverdueAge = 12 * time.Hour

// selectActiveMembers selects the active accounts that are linked to the row of students.
const selectActiveMembers = `SELECT 1 FROM active_links link JOIN users member ON member.id = link.user_id
	WHERE link.student_id = students.id AND member.deactivated_at IS NULL`

// missingMemberConditions holds an SQL condition over students for each value of StudentFilter.Missing.
var missingMemberConditions = map[string]string{
	"parent":  "NOT EXISTS (" + selectActiveMembers + " AND member.role = 'parent')",
	"teacher": "NOT EXISTS (" + selectActiveMembers + " AND member.role != 'parent')",
}

// SessionCounts summarizes the enrollment of a session. It counts active accounts only.
type SessionCounts struct {
	SessionID                string `json:"-"`
	StudentCount             int    `json:"studentCount"`
	ParentCount              int    `json:"parentCount"`
	TeacherCount             int    `json:"teacherCount"`
	UninvitedParentCount     int    `json:"uninvitedParentCount"`
	NeverSignedInParentCount int    `json:"neverSignedInParentCount"`
}

// OfficeOverview is everything that the office's Home screen shows. It covers the sessions that have not ended.
type OfficeOverview struct {
	Sessions                   []SessionView `json:"sessions"`
	NeverSignedInParentCount   int64         `json:"neverSignedInParentCount" doc:"The length of GET /users?neverSignedIn=true."`
	StudentWithoutParentCount  int64         `json:"studentWithoutParentCount" doc:"The length of GET /students?missing=parent."`
	StudentWithoutTeacherCount int64         `json:"studentWithoutTeacherCount" doc:"The length of GET /students?missing=teacher."`
	OverdueThreadCount         int64         `json:"overdueThreadCount" doc:"The length of GET /office/overdue-threads."`
}

// OfficeOverdueThread is a thread that has needed an answer for over 12 hours.
type OfficeOverdueThread struct {
	ID           string            `json:"id"`
	StudentID    string            `json:"studentId"`
	Category     string            `json:"category" enum:"question,request"`
	Title        string            `json:"title"`
	OpenedAt     model.Instant     `json:"openedAt"`
	Student      model.StudentName `json:"student" gorm:"embedded;embeddedPrefix:student_"`
	Author       model.Author      `json:"author" gorm:"embedded;embeddedPrefix:author_"`
	TeacherNames []string          `json:"teacherNames" gorm:"serializer:json"`
}

var officeThreadsOldestFirst = ordering[OfficeOverdueThread]{
	columns:    []string{"threads.opened_at", "threads.id"},
	getSortKey: func(thread OfficeOverdueThread) []any { return []any{thread.OpenedAt, thread.ID} },
}

// openOfficeReader is openReader for an operation that only an admin may perform.
func (p *Portal) openOfficeReader(ctx context.Context, user model.User) (scope, error) {
	s := p.openReader(ctx, user)
	return s, s.viewer.Require(access.Administer)
}

// runOfficeTransaction is runTransaction for an operation that only an admin may perform.
func (p *Portal) runOfficeTransaction(ctx context.Context, user model.User, write func(tx *transaction) error) error {
	if err := p.newViewer(user).Require(access.Administer); err != nil {
		return err
	}
	return p.runTransaction(ctx, user, write)
}

// GetOfficeOverview returns the office's Home screen.
func (p *Portal) GetOfficeOverview(ctx context.Context, user model.User) (OfficeOverview, error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return OfficeOverview{}, err
	}
	var overview OfficeOverview
	if overview.Sessions, err = s.findCurrentSessions(); err != nil {
		return OfficeOverview{}, err
	}
	overdueThreads, err := s.queryOfficeOverdueThreads()
	if err != nil {
		return OfficeOverview{}, err
	}
	sessionIDs := collectSessionIDs(overview.Sessions)
	countStudents := func(missing string, count *int64) error {
		return s.db.Table("students").Where("session_id IN ?", sessionIDs).Where(missingMemberConditions[missing]).Count(count).Error
	}
	err = errors.Join(
		s.loadSessionCounts(overview.Sessions),
		filterNeverSignedInParents(s.queryAccounts(), sessionIDs).Count(&overview.NeverSignedInParentCount).Error,
		countStudents("parent", &overview.StudentWithoutParentCount),
		countStudents("teacher", &overview.StudentWithoutTeacherCount),
		overdueThreads.Count(&overview.OverdueThreadCount).Error,
	)
	return overview, err
}

// ListOfficeOverdueThreads returns the threads that have needed an answer for over 12 hours, oldest first.
func (p *Portal) ListOfficeOverdueThreads(ctx context.Context, user model.User, request PageRequest) (Page[OfficeOverdueThread], error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return Page[OfficeOverdueThread]{}, err
	}
	query, err := s.queryOfficeOverdueThreads()
	if err != nil {
		return Page[OfficeOverdueThread]{}, err
	}
	query = query.Joins("JOIN users author ON author.id = threads.created_by").
		Select("threads.*, " + authorColumns + ", " + studentNameColumns + `, (
			SELECT json_group_array(teacher.display_name ORDER BY teacher.display_name)
			FROM active_links link JOIN users teacher ON teacher.id = link.user_id
			WHERE link.student_id = student.id AND teacher.role != 'parent' AND teacher.deactivated_at IS NULL
		) AS teacher_names`)
	return findPage(query, request, officeThreadsOldestFirst)
}

func (s scope) queryOfficeOverdueThreads() (*gorm.DB, error) {
	sessions, err := s.findOngoingSessionsByID()
	return s.queryThreads(sessions).Where(threadNeedsAnswer).Where("threads.opened_at < ?", s.viewer.Now.Add(-officeOverdueAge)), err
}

// loadSessionCounts sets the Counts of each session, if the viewer is an admin.
func (s scope) loadSessionCounts(sessions []SessionView) error {
	if !s.viewer.Can(access.Administer) {
		return nil
	}
	var rows []SessionCounts
	err := s.db.Raw(`
		SELECT sessions.id AS session_id, (SELECT count(*) FROM students WHERE session_id = sessions.id) AS student_count,
			count(*) FILTER (WHERE role = 'parent') AS parent_count,
			count(*) FILTER (WHERE role != 'parent') AS teacher_count,
			count(*) FILTER (WHERE role = 'parent' AND invited_at IS NULL) AS uninvited_parent_count,
			count(*) FILTER (WHERE role = 'parent' AND last_sign_in_at IS NULL) AS never_signed_in_parent_count
		FROM sessions LEFT JOIN users ON users.deactivated_at IS NULL AND users.id IN (
			SELECT user_id FROM active_links JOIN students ON students.id = student_id WHERE session_id = sessions.id)
		WHERE sessions.id IN ? GROUP BY sessions.id`, collectSessionIDs(sessions)).Scan(&rows).Error
	countsBySessionID := map[string]SessionCounts{}
	for _, row := range rows {
		countsBySessionID[row.SessionID] = row
	}
	for index, session := range sessions {
		sessions[index].Counts = new(countsBySessionID[session.ID])
	}
	return err
}

// assignIfPresent stores an optional input field in destination.
func assignIfPresent[T any](destination, value *T) {
	if value != nil {
		*destination = *value
	}
}
