package portal

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// Today is everything that a teacher's Home screen shows.
type Today struct {
	Children          []TodayChild            `json:"children" doc:"The children whose camp runs today, longest without an update first."`
	ThreadsToAnswer   TodayBacklog            `json:"threadsToAnswer"`
	SubmissionsToMark *TodayBacklog           `json:"submissionsToMark,omitempty" doc:"Present for a foreign teacher."`
	MissingAllowance  []TodayMissingAllowance `json:"missingAllowance" doc:"Empty for a foreign teacher."`
	NextLesson        *LessonView             `json:"nextLesson,omitempty" doc:"The teacher's own current or next lesson."`
	UnreadCounts      map[model.Section]int   `json:"unreadCounts" doc:"For all of the teacher's children. A section without unread alerts is absent."`
}

// TodayChild is a child at camp.
type TodayChild struct {
	model.Student
	HasUpdateToday bool           `json:"hasUpdateToday" doc:"By any teacher, on today's date in the session's time zone." gorm:"-"`
	LastUpdateAt   *model.Instant `json:"lastUpdateAt,omitempty"`
	HasHealthNote  bool           `json:"hasHealthNote"`
}

// TodayBacklog counts the records that wait for the teacher, in sessions that have not ended.
type TodayBacklog struct {
	Count    int    `json:"count"`
	OldestID string `json:"oldestId,omitempty" doc:"The record that has waited longest. Absent if count is 0."`
}

// TodayMissingAllowance lists the weeks without an allowance entry for one child at camp.
type TodayMissingAllowance struct {
	StudentID  string            `json:"studentId"`
	SessionID  string            `json:"sessionId"`
	Student    model.StudentName `json:"student"`
	WeekStarts []model.Date      `json:"weekStarts" doc:"Mondays, oldest first."`
}

// GetToday returns a teacher's Home screen. Its statement count does not depend on the number of children.
func (p *Portal) GetToday(ctx context.Context, user model.User) (Today, error) {
	s := p.openReader(ctx, user)
	if err := s.viewer.Require(access.ViewToday); err != nil {
		return Today{}, err
	}
	sessions, err := s.findOngoingSessionsByID()
	if err != nil {
		return Today{}, err
	}
	today := Today{MissingAllowance: []TodayMissingAllowance{}}
	if today.Children, err = s.findTodayChildren(sessions); err != nil {
		return Today{}, err
	}
	unanswered := s.queryThreads(sessions).Where(threadNeedsAnswer)
	if today.ThreadsToAnswer, err = countTodayBacklog(unanswered, "threads.id", "threads.opened_at"); err != nil {
		return Today{}, err
	}
	if s.viewer.Can(access.ReviewSubmission) {
		backlog, err := s.countTodaySubmissions(sessions)
		if err != nil {
			return Today{}, err
		}
		today.SubmissionsToMark = &backlog
	}
	if s.viewer.Can(access.RecordAllowance) {
		if today.MissingAllowance, err = s.findTodayMissingAllowance(today.Children, sessions); err != nil {
			return Today{}, err
		}
	}
	if today.UnreadCounts, err = countUnreadBySection(s.queryAlerts()); err != nil {
		return Today{}, err
	}
	today.NextLesson, err = s.findTodayLesson()
	return today, err
}

func (s scope) findTodayChildren(sessions ongoingSessionsByID) ([]TodayChild, error) {
	runningCampIDs := slices.DeleteFunc(sessions.listIDs(), func(id string) bool {
		return sessions[id].Phase != model.PhaseCamp || sessions[id].Today < sessions[id].CampStart
	})
	lastUpdateAt := s.queryReadable(model.TargetUpdate).Select("max(updates.created_at)").Where("updates.student_id = students.id")
	children := []TodayChild{}
	err := s.queryReadable(model.TargetStudent).
		Select(`students.*, (?) AS last_update_at, EXISTS (
			SELECT 1 FROM health_notes note WHERE note.student_id = students.id AND (note.allergies != '' OR note.medication != '')
		) AS has_health_note`, lastUpdateAt).
		Where("students.session_id IN ?", runningCampIDs).
		Order("last_update_at NULLS FIRST, students.name, students.id").
		Find(&children).Error
	for index, child := range children {
		session := sessions[child.SessionID]
		children[index].HasUpdateToday = child.LastUpdateAt != nil && session.DateAt(*child.LastUpdateAt) == session.Today
	}
	return children, err
}

func (s scope) countTodaySubmissions(sessions ongoingSessionsByID) (TodayBacklog, error) {
	unmarked := s.queryReadable(model.TargetSubmission).
		Joins("JOIN students student ON student.id = submissions.student_id").
		Where("submissions.status = ? AND student.session_id IN ?", model.SubmissionSubmitted, sessions.listIDs())
	return countTodayBacklog(unmarked, "submissions.id", "submissions.submitted_at")
}

// countTodayBacklog counts the rows of query and finds the one with the earliest timeColumn.
func countTodayBacklog(query *gorm.DB, idColumn, timeColumn string) (TodayBacklog, error) {
	var backlog TodayBacklog
	err := query.Select("count(*) OVER () AS count, " + idColumn + " AS oldest_id").
		Order(timeColumn + ", " + idColumn).Limit(1).Find(&backlog).Error
	return backlog, err
}

func (s scope) findTodayMissingAllowance(children []TodayChild, sessions ongoingSessionsByID) ([]TodayMissingAllowance, error) {
	type studentWeek struct {
		StudentID string
		WeekStart model.Date
	}
	var recordedWeeks []studentWeek
	err := s.queryReadable(model.TargetAllowance).Select("student_id", "week_start").
		Where("student_id IN (SELECT id FROM students WHERE session_id IN ?)", sessions.listIDs()).
		Find(&recordedWeeks).Error
	isRecorded := map[studentWeek]bool{}
	for _, week := range recordedWeeks {
		isRecorded[week] = true
	}
	missing := []TodayMissingAllowance{}
	for _, child := range children {
		session := sessions[child.SessionID]
		var weekStarts []model.Date
		for weekStart := session.CampStart.WeekStart(); weekStart <= session.Today; weekStart = weekStart.AddDays(7) {
			if !isRecorded[studentWeek{child.ID, weekStart}] {
				weekStarts = append(weekStarts, weekStart)
			}
		}
		if len(weekStarts) > 0 {
			name := model.StudentName{Name: child.Name, EnglishName: child.EnglishName}
			missing = append(missing, TodayMissingAllowance{StudentID: child.ID, SessionID: child.SessionID, Student: name, WeekStarts: weekStarts})
		}
	}
	return missing, err
}

func (s scope) findTodayLesson() (*LessonView, error) {
	lesson, err := findFirst[LessonView](s.queryLessonViews().
		Where("lessons.teacher_id = ? AND lessons.status IN ?", s.viewer.ID, []model.LessonStatus{model.LessonScheduled, model.LessonLive}).
		Where(lessonEndAt+" > ?", s.viewer.Now).
		Order("lessons.start_at, lessons.id"))
	if lesson != nil {
		lesson.deriveFields(s.viewer)
	}
	return lesson, err
}
