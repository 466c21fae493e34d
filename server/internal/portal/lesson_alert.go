package portal

import (
	"fmt"
	"path"
	"strings"
	"time"

	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

var koreaStandardTime = time.FixedZone("KST", 9*60*60)

// buildLessonEvent returns an event for the parents and the teacher of lesson. The child's name
// replaces the %s of each title.
func buildLessonEvent(lesson model.Lesson, student StudentView, koreanTitle, englishTitle string) alert.Event {
	return alert.Event{
		Type:             model.AlertLesson,
		Section:          model.SectionLessons,
		Target:           model.TargetLesson.WithID(lesson.ID),
		StudentID:        &student.ID,
		Title:            student.FormatText(koreanTitle, englishTitle),
		Detail:           formatLessonStart(lesson, student.Session.Session),
		SelectRecipients: alert.ToMatching(func(reader model.User) bool { return isLessonParticipant(reader, lesson) }),
	}
}

// buildLessonsScheduledEvent returns the one event of a series, which opens its first lesson.
func buildLessonsScheduledEvent(lessons []model.Lesson, student StudentView) alert.Event {
	if len(lessons) == 1 {
		return buildLessonEvent(lessons[0], student, "%s의 새 화상 수업", "New video lesson for %s")
	}
	event := buildLessonEvent(lessons[0], student, "%s의 새 주간 화상 수업", "New weekly video lessons for %s")
	event.Detail.Korean += fmt.Sprintf(" · 매주, 총 %d회", len(lessons))
	event.Detail.English += fmt.Sprintf(" · weekly, %d lessons", len(lessons))
	return event
}

// buildLessonsCancelledEvent returns the one event of a cancellation, which opens its first lesson.
func buildLessonsCancelledEvent(lessons []model.Lesson, student StudentView) alert.Event {
	if len(lessons) == 1 {
		return buildLessonEvent(lessons[0], student, "%s의 화상 수업이 취소됐어요", "Video lesson for %s was cancelled")
	}
	event := buildLessonEvent(lessons[0], student, "%s의 화상 수업이 취소됐어요", "Video lessons for %s were cancelled")
	event.Detail.Korean += fmt.Sprintf("부터 총 %d회", len(lessons))
	event.Detail.English = fmt.Sprintf("%d lessons from %s", len(lessons), event.Detail.English)
	return event
}

// findLessonStudent loads what an event needs of the lesson's student. It applies no access rule,
// because the viewer may be a scheduled job.
func (s scope) findLessonStudent(lesson model.Lesson) (StudentView, error) {
	var student StudentView
	if err := s.db.Take(&student.Student, "id = ?", lesson.StudentID).Error; err != nil {
		return StudentView{}, err
	}
	err := s.db.Take(&student.Session.Session, "id = ?", student.SessionID).Error
	return student, err
}

// formatLessonStart names its zone, because the server does not know the phone's: Korean text is
// in Korean time, and English text in the camp's.
func formatLessonStart(lesson model.Lesson, session model.Session) model.LocalizedText {
	inKorea, atCamp := lesson.StartAt.Time().In(koreaStandardTime), lesson.StartAt.Time().In(session.Location())
	weekday := []rune("일월화수목금토")[inKorea.Weekday()]
	city := strings.ReplaceAll(path.Base(session.TimeZone), "_", " ")
	return model.LocalizedText{
		Korean:  fmt.Sprintf("%s (%c) %s 한국 시간", inKorea.Format("1월 2일"), weekday, inKorea.Format("15:04")),
		English: fmt.Sprintf("%s %s time", atCamp.Format("Mon, Jan 2, 15:04"), city),
	}
}
