package portal

import (
	"context"
	"errors"
	"maps"
	"slices"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

// selectActiveMembers selects the active accounts that are linked to the row of students.
const selectActiveMembers = `SELECT 1 FROM active_links link JOIN users member ON member.id = link.user_id
	WHERE link.student_id = students.id AND member.deactivated_at IS NULL`

// missingMemberConditions holds an SQL condition over students for each value of StudentFilter.Missing.
var missingMemberConditions = map[string]string{
	"parent":  "NOT EXISTS (" + selectActiveMembers + " AND member.role = 'parent')",
	"teacher": "NOT EXISTS (" + selectActiveMembers + " AND member.role != 'parent')",
}

// StudentView is a Student with its session and teachers.
type StudentView struct {
	model.Student
	AssignedTeacherIDs []string           `json:"assignedTeacherIds" gorm:"serializer:json"`
	Session            SessionView        `json:"session" gorm:"-"`
	Enrollment         *StudentEnrollment `json:"enrollment,omitempty" gorm:"-" doc:"Present for an admin, in the routes under /students."`
}

// StudentFilter holds the query parameters of ListStudents.
type StudentFilter struct {
	PageRequest
	SessionID string `query:"sessionId" maxLength:"64"`
	Search    string `query:"search" maxLength:"100" doc:"Part of the name, English name or external id."`
	Missing   string `query:"missing" enum:"parent,teacher" doc:"Only children without one, in sessions that have not ended."`
}

var studentsByName = ordering[StudentView]{
	columns:    []string{"students.name", "students.id"},
	getSortKey: func(student StudentView) []any { return []any{student.Name, student.ID} },
}

// ListStudents returns the students that user may see, by name.
func (p *Portal) ListStudents(ctx context.Context, user model.User, filter StudentFilter) (Page[StudentView], error) {
	s := p.openReader(ctx, user)
	query := whereContains(s.queryStudentViews(), filter.Search, "students.name", "students.english_name", "students.external_id")
	if filter.SessionID != "" {
		query = query.Where("students.session_id = ?", filter.SessionID)
	}
	if filter.Missing != "" {
		sessions, err := s.findCurrentSessions()
		if err != nil {
			return Page[StudentView]{}, err
		}
		query = filterByMissingMember(query, filter.Missing, collectSessionIDs(sessions))
	}
	page, err := findPage(query, filter.PageRequest, studentsByName)
	if err != nil {
		return page, err
	}
	return page, errors.Join(s.loadSessions(page.Items), s.loadEnrollments(page.Items))
}

// filterByMissingMember keeps the students of the sessions who have no active member of the kind missing.
func filterByMissingMember(students *gorm.DB, missing string, sessionIDs []string) *gorm.DB {
	return students.Where("students.session_id IN ?", sessionIDs).Where(missingMemberConditions[missing])
}

// GetStudent returns one student.
func (p *Portal) GetStudent(ctx context.Context, user model.User, id string) (StudentView, error) {
	s := p.openReader(ctx, user)
	student, err := s.findStudentView(id)
	if err != nil {
		return StudentView{}, err
	}
	students := []StudentView{student}
	err = s.loadEnrollments(students)
	return students[0], err
}

func (s scope) queryStudentViews() *gorm.DB {
	return s.queryReadable(model.TargetStudent).Select(`students.*, (
		SELECT json_group_array(link.user_id) FROM active_links link JOIN users ON users.id = link.user_id
		WHERE link.student_id = students.id AND users.role != 'parent'
	) AS assigned_teacher_ids`)
}

func (s scope) findStudentView(id string) (StudentView, error) {
	student, err := takeOne[StudentView](s.queryStudentViews().Where("students.id = ?", id))
	if err != nil {
		return StudentView{}, err
	}
	students := []StudentView{student}
	err = s.loadSessions(students)
	return students[0], err
}

// loadSessions sets the Session of each student, with one query.
func (s scope) loadSessions(students []StudentView) error {
	sessionsByID := map[string]SessionView{}
	for _, student := range students {
		sessionsByID[student.SessionID] = SessionView{}
	}
	sessions := make([]model.Session, 0, len(sessionsByID))
	if err := s.db.Find(&sessions, "id IN ?", slices.Collect(maps.Keys(sessionsByID))).Error; err != nil {
		return err
	}
	for _, session := range sessions {
		sessionsByID[session.ID] = newSessionView(session, s.viewer.Now)
	}
	for index := range students {
		students[index].Session = sessionsByID[students[index].SessionID]
	}
	return nil
}

// findWritableStudent loads a readable student, and returns ErrSessionEnded if the student's
// records are read-only for the viewer.
func (s scope) findWritableStudent(id string) (StudentView, error) {
	student, err := s.findStudentView(id)
	if err != nil {
		return StudentView{}, err
	}
	return student, s.viewer.RequireWritable(student.Session.Session)
}

// filterByStudent limits query to the rows whose column is studentID, unless studentID is empty.
// A hidden student gives ErrNotFound and not an empty list.
func (s scope) filterByStudent(query *gorm.DB, column, studentID string) (*gorm.DB, error) {
	if studentID == "" {
		return query, nil
	}
	return query.Where(column+" = ?", studentID), s.requireReadable(model.TargetStudent.WithID(studentID))
}
