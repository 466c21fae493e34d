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
		return filterByMissingMember(s.queryReadable(model.TargetStudent), missing, sessionIDs).Count(count).Error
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
