package portal

import (
	"context"
	"time"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// SQL fragments over the lessons table. lessonIsPending matches the index lessons_pending.
const (
	lessonEndAt     = "lessons.start_at + lessons.duration_min * 60000"
	lessonIsPending = "lessons.status IN ('scheduled', 'live')"
)

var maxLessonDuration = time.Duration(getLimit[LessonTime]("DurationMin", "maximum")) * time.Minute

// LessonView is a Lesson with what its card shows.
type LessonView struct {
	model.Lesson
	Teacher            model.Author      `json:"teacher" gorm:"embedded;embeddedPrefix:author_"`
	Student            model.StudentName `json:"student" gorm:"embedded;embeddedPrefix:student_"`
	TimeZone           string            `json:"timeZone" doc:"The session's time zone."`
	HomeSchoolEnd      model.Date        `json:"homeSchoolEnd" doc:"The last date to which the lesson can be moved."`
	JoinOpensAt        model.Instant     `json:"joinOpensAt" gorm:"-"`
	EndAt              model.Instant     `json:"endAt" doc:"The join window closes at this instant." gorm:"-"`
	RecordingByteCount *int64            `json:"recordingByteCount,omitempty"`
	CanJoin            bool              `json:"canJoin" doc:"Whether the user may join between joinOpensAt and endAt." gorm:"-"`
	CanChange          bool              `json:"canChange" doc:"Whether the user may move or cancel the lesson." gorm:"-"`
	CanAttachRecording bool              `json:"canAttachRecording" gorm:"-"`
	CanRemoveRecording bool              `json:"canRemoveRecording" gorm:"-"`
}

// LessonFilter holds the query parameters of ListLessons.
type LessonFilter struct {
	PageRequest
	Period    string `query:"period" enum:"upcoming,past" required:"true" doc:"A lesson, even a cancelled one, is upcoming until endAt."`
	StudentID string `query:"studentId" maxLength:"64" doc:"Without it, the list covers all of the user's students."`
}

// ListLessons returns the upcoming lessons, earliest first, or the past ones, latest first.
func (p *Portal) ListLessons(ctx context.Context, user model.User, filter LessonFilter) (Page[LessonView], error) {
	s := p.openReader(ctx, user)
	query, err := s.filterByStudent(s.queryLessonViews(), "lessons.student_id", filter.StudentID)
	if err != nil {
		return Page[LessonView]{}, err
	}
	isPast := filter.Period == "past"
	if isPast {
		query = query.Where(lessonEndAt+" <= ?", s.viewer.Now)
	} else {
		query = query.Where(lessonEndAt+" > ?", s.viewer.Now)
	}
	// No index has endAt. The first page starts from this bound on startAt, and later ones from the cursor.
	if filter.Cursor == "" && isPast {
		query = query.Where("lessons.start_at < ?", s.viewer.Now)
	} else if filter.Cursor == "" {
		query = query.Where("lessons.start_at > ?", s.viewer.Now.Add(-maxLessonDuration))
	}
	page, err := findPage(query, filter.PageRequest, ordering[LessonView]{
		columns:    []string{"lessons.start_at", "lessons.id"},
		descending: isPast,
		getSortKey: func(lesson LessonView) []any { return []any{lesson.StartAt, lesson.ID} },
	})
	for index := range page.Items {
		page.Items[index].deriveFields(s.viewer)
	}
	return page, err
}

// GetLesson returns one lesson.
func (p *Portal) GetLesson(ctx context.Context, user model.User, id string) (LessonView, error) {
	s := p.openReader(ctx, user)
	lesson, err := takeOne[LessonView](s.queryLessonViews().Where("lessons.id = ?", id))
	if err != nil {
		return LessonView{}, err
	}
	lesson.deriveFields(s.viewer)
	return lesson, nil
}

func (s scope) queryLessonViews() *gorm.DB {
	return s.queryReadable(model.TargetLesson).
		Select("lessons.*, " + authorColumns + ", " + studentNameColumns +
			", sessions.time_zone, sessions.home_school_end, media.byte_count AS recording_byte_count").
		Joins("JOIN users author ON author.id = lessons.teacher_id").
		Joins("JOIN students student ON student.id = lessons.student_id").
		Joins("JOIN sessions ON sessions.id = student.session_id").
		Joins("LEFT JOIN media ON media.key = lessons.recording_key")
}

// queryUpcomingLessons selects the lessons that are neither cancelled nor over. It applies no access rule.
func (s scope) queryUpcomingLessons() *gorm.DB {
	return s.db.Model(&model.Lesson{}).Where(lessonIsPending+" AND "+lessonEndAt+" > ?", s.viewer.Now)
}

// deriveFields sets the fields that depend on the time and on the viewer.
func (l *LessonView) deriveFields(viewer access.Viewer) {
	l.Status, l.JoinOpensAt, l.EndAt = l.StatusAt(viewer.Now), l.GetJoinOpensAt(), l.GetEndAt()
	if viewer.RequireWritable(model.Session{TimeZone: l.TimeZone, HomeSchoolEnd: l.HomeSchoolEnd}) != nil {
		return
	}
	isPending := l.RequirePending(viewer.Now) == nil
	l.CanJoin = isPending && isLessonParticipant(viewer.User, l.Lesson)
	l.CanChange = isPending && isLessonManager(viewer, l.Lesson)
	l.CanAttachRecording = requireLessonRecordable(viewer, l.Lesson) == nil
	l.CanRemoveRecording = l.RecordingKey != nil && isLessonManager(viewer, l.Lesson)
}

// isLessonParticipant reports whether reader, who may read lesson, has a side in its call.
func isLessonParticipant(reader model.User, lesson model.Lesson) bool {
	return access.Viewer{User: reader}.Can(access.JoinLesson) && (reader.Role == model.RoleParent || reader.ID == lesson.TeacherID)
}

// isLessonManager reports whether viewer, who may read lesson, may change it.
func isLessonManager(viewer access.Viewer, lesson model.Lesson) bool {
	return viewer.Can(access.Administer) || (viewer.Can(access.ScheduleLesson) && viewer.ID == lesson.TeacherID)
}

func (s scope) findWritableLesson(id string) (model.Lesson, StudentView, error) {
	lesson, err := findReadable[model.Lesson](s, model.TargetLesson.WithID(id))
	if err != nil {
		return model.Lesson{}, StudentView{}, err
	}
	student, err := s.findWritableStudent(lesson.StudentID)
	return lesson, student, err
}

// saveLesson stores lesson and tells its readers.
func (tx *transaction) saveLesson(lesson model.Lesson) error {
	if err := tx.db.Save(&lesson).Error; err != nil {
		return err
	}
	return tx.publish(model.TargetLesson.WithID(lesson.ID), model.EventLessonStatus, model.LessonStatusEvent{
		LessonID: lesson.ID, StudentID: lesson.StudentID, Status: lesson.StatusAt(tx.viewer.Now),
	})
}
