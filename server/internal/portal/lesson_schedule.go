package portal

import (
	"cmp"
	"context"
	"crypto/rand"
	"time"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

var (
	errLessonInPast       = model.NewError(model.KindInvalid, "lesson_in_past", "startAt is in the past")
	errLessonAfterSession = model.NewError(model.KindInvalid, "lesson_after_session", "a lesson would end after homeSchoolEnd")
	errLessonTeacher      = model.NewError(model.KindInvalid, "lesson_teacher_not_assigned",
		"teacherId is not an active foreign teacher of the student")
	errStudentLessonOverlap = model.NewError(model.KindConflict, "student_lesson_overlap", "the student has another lesson at that time")
	errTeacherLessonOverlap = model.NewError(model.KindConflict, "teacher_lesson_overlap", "the teacher has another lesson at that time")
)

// LessonTime is when a lesson takes place.
type LessonTime struct {
	StartAt     model.Instant `json:"startAt"`
	DurationMin int           `json:"durationMin" minimum:"10" maximum:"120"`
}

// LessonInput schedules one lesson or a weekly series.
type LessonInput struct {
	LessonTime
	StudentID string `json:"studentId" maxLength:"64"`
	TeacherID string `json:"teacherId,omitempty" maxLength:"64" doc:"Required from an admin. A teacher schedules only their own lessons."`
	WeekCount int    `json:"weekCount,omitempty" minimum:"1" maximum:"26" doc:"The number of weekly lessons; 1 if absent."`
}

// ScheduledLessons holds the lessons that one request created, earliest first.
type ScheduledLessons struct {
	Lessons []LessonView `json:"lessons"`
}

// ScheduleLessons creates all lessons of a series or none, and sends one alert for them.
func (p *Portal) ScheduleLessons(ctx context.Context, user model.User, request Idempotent[LessonInput]) (ScheduledLessons, error) {
	ids, err := runOnce(ctx, p, user, request, func(tx *transaction) ([]string, error) { return tx.createLessons(request.Body) })
	if err != nil {
		return ScheduledLessons{}, err
	}
	s := p.openReader(ctx, user)
	result := ScheduledLessons{Lessons: []LessonView{}}
	err = s.queryLessonViews().Where("lessons.id IN ?", ids).Order("lessons.start_at").Find(&result.Lessons).Error
	for index := range result.Lessons {
		result.Lessons[index].deriveFields(s.viewer)
	}
	return result, err
}

func (tx *transaction) createLessons(input LessonInput) ([]string, error) {
	student, err := tx.findWritableStudent(input.StudentID)
	if err != nil {
		return nil, err
	}
	lesson := model.Lesson{
		StudentID: student.ID, TeacherID: cmp.Or(input.TeacherID, tx.viewer.ID), DurationMin: input.DurationMin,
		Status: model.LessonScheduled, CreatedAt: tx.viewer.Now,
	}
	if !isLessonManager(tx.viewer, lesson) {
		return nil, model.ErrForbidden
	}
	// Weeks are added at the camp, so a series keeps its time of day where the UTC offset changes.
	firstStart := input.StartAt.Time().In(student.Session.Location())
	lessons := make([]model.Lesson, max(input.WeekCount, 1))
	ids := make([]string, len(lessons))
	for weekIndex := range lessons {
		lesson.ID, lesson.RoomName = model.NewID(), rand.Text()
		lesson.StartAt = model.NewInstant(firstStart.AddDate(0, 0, 7*weekIndex))
		if err := tx.checkLessonSlot(lesson, student.Session.Session); err != nil {
			return nil, err
		}
		if err := tx.saveLesson(lesson); err != nil {
			return nil, err
		}
		lessons[weekIndex], ids[weekIndex] = lesson, lesson.ID
	}
	return ids, tx.sendAlerts(buildLessonsScheduledEvent(lessons, student))
}

// checkLessonSlot returns an error unless lesson can take place at its time with its teacher.
func (s scope) checkLessonSlot(lesson model.Lesson, session model.Session) error {
	teacher, err := findFirst[LessonTeacher](s.queryLessonTeachers(lesson.StudentID).Where("users.id = ?", lesson.TeacherID))
	switch {
	case err != nil:
		return err
	case teacher == nil:
		return errLessonTeacher
	case lesson.StartAt < s.viewer.Now:
		return errLessonInPast
	case lesson.GetEndAt() > session.GetEndAt():
		return errLessonAfterSession.WithParams(map[string]string{"date": string(session.HomeSchoolEnd)})
	}
	overlapping, err := findFirst[model.Lesson](s.db.
		Where("lessons.student_id = ? OR lessons.teacher_id = ?", lesson.StudentID, lesson.TeacherID).
		Where("lessons.id != ? AND "+lessonIsPending, lesson.ID).
		Where("lessons.start_at < ? AND "+lessonEndAt+" > ?", lesson.GetEndAt(), lesson.StartAt))
	if err != nil || overlapping == nil {
		return err
	}
	params := map[string]string{"startAt": overlapping.StartAt.Time().Format(time.RFC3339)}
	if overlapping.StudentID == lesson.StudentID {
		return errStudentLessonOverlap.WithParams(params)
	}
	return errTeacherLessonOverlap.WithParams(params)
}

// MoveLesson changes the time of a pending lesson, which then gets a new reminder.
func (p *Portal) MoveLesson(ctx context.Context, user model.User, id string, input LessonTime) (LessonView, error) {
	return p.changeLesson(ctx, user, id, func(tx *transaction, lesson model.Lesson, student StudentView) error {
		if err := lesson.RequirePending(tx.viewer.Now); err != nil {
			return err
		}
		if lesson.StartAt == input.StartAt && lesson.DurationMin == input.DurationMin {
			return nil
		}
		if lesson.StartAt != input.StartAt {
			lesson.RemindedAt = nil
		}
		lesson.StartAt, lesson.DurationMin, lesson.Status = input.StartAt, input.DurationMin, model.LessonScheduled
		if err := tx.checkLessonSlot(lesson, student.Session.Session); err != nil {
			return err
		}
		if err := tx.saveLesson(lesson); err != nil {
			return err
		}
		tx.revalidateCalls()
		return tx.sendAlerts(buildLessonEvent(lesson, student, "%s의 화상 수업 시간이 바뀌었어요", "Video lesson for %s was moved"))
	})
}

// changeLesson runs change for the lesson's teacher or an admin, and returns the changed lesson.
func (p *Portal) changeLesson(
	ctx context.Context, user model.User, id string, change func(*transaction, model.Lesson, StudentView) error,
) (LessonView, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		lesson, student, err := tx.findWritableLesson(id)
		if err != nil {
			return err
		}
		if !isLessonManager(tx.viewer, lesson) {
			return model.ErrForbidden
		}
		return change(tx, lesson, student)
	})
	if err != nil {
		return LessonView{}, err
	}
	return p.GetLesson(ctx, user, id)
}

// RemoveLesson lets an admin delete a lesson with its alerts and its recording.
func (p *Portal) RemoveLesson(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		target := model.TargetLesson.WithID(id)
		if err := tx.requireReadable(target); err != nil {
			return err
		}
		if err := tx.viewer.Require(access.Administer); err != nil {
			return err
		}
		tx.revalidateCalls()
		return tx.removeTarget(target)
	})
}

// LessonTeacher is a foreign teacher who can give a child's lessons.
type LessonTeacher struct {
	ID string `json:"id"`
	model.Author
}

// LessonTeacherList holds the teachers that the scheduling form offers.
type LessonTeacherList struct {
	Teachers []LessonTeacher `json:"teachers"`
}

// ListLessonTeachers returns the teachers for whom user may schedule a student's lessons.
func (p *Portal) ListLessonTeachers(ctx context.Context, user model.User, studentID string) (LessonTeacherList, error) {
	s := p.openReader(ctx, user)
	if err := s.requireReadable(model.TargetStudent.WithID(studentID)); err != nil {
		return LessonTeacherList{}, err
	}
	if err := s.viewer.Require(access.ScheduleLesson); err != nil {
		return LessonTeacherList{}, err
	}
	query := s.queryLessonTeachers(studentID)
	if !s.viewer.Can(access.Administer) {
		query = query.Where("users.id = ?", user.ID)
	}
	list := LessonTeacherList{Teachers: []LessonTeacher{}}
	err := query.Order("users.display_name, users.id").Find(&list.Teachers).Error
	return list, err
}

func (s scope) queryLessonTeachers(studentID string) *gorm.DB {
	return s.db.Table("users").
		Where("users.role = ? AND users.deactivated_at IS NULL", model.RoleForeignTeacher).
		Where("users.id IN (SELECT user_id FROM active_links WHERE student_id = ?)", studentID)
}
