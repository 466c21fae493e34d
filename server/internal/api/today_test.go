package api_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"anbu/server/internal/database"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func getTodayAs(teacher Client) portal.Today { return Decode[portal.Today](teacher.Get("/today")) }

func insertTodaySubmission(camp Camp, student model.Student, status model.SubmissionStatus, age time.Duration) string {
	mission := model.Mission{
		ID: model.NewID(), SessionID: student.SessionID, WeekNo: camp.CountRows("missions") + 1,
		AttachmentKeys: []string{}, CreatedBy: camp.ForeignTeacher.ID,
	}
	submission := model.Submission{
		ID: model.NewID(), MissionID: mission.ID, StudentID: student.ID, ImageKeys: []string{},
		Status: status, SubmittedAt: new(model.NewInstant(StartTime.Add(-age))),
	}
	camp.InsertRecord(&mission)
	camp.InsertRecord(&submission)
	return submission.ID
}

// insertTodayLesson stores a 25-minute lesson of ForeignTeacher with Student.
func insertTodayLesson(camp Camp, status model.LessonStatus, startOffset time.Duration) string {
	lesson := model.Lesson{
		ID: model.NewID(), StudentID: camp.Student.ID, TeacherID: camp.ForeignTeacher.ID, RoomName: model.NewID(),
		StartAt: model.NewInstant(StartTime.Add(startOffset)), DurationMin: 25, Status: status,
	}
	camp.InsertRecord(&lesson)
	return lesson.ID
}

func insertTodayAllowance(camp Camp, weekStart model.Date) {
	camp.InsertRecord(&model.AllowanceEntry{ID: model.NewID(), StudentID: camp.Student.ID, WeekStart: weekStart, RecordedBy: camp.KoreanTeacher.ID})
}

func TestTodayIsForTeachersOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.Parent.Get("/today").RequireForbidden()
	camp.Admin.Get("/today").RequireForbidden()
}

func TestTodayOfATeacherWithoutChildrenIsEmpty(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	createThreadAs(camp.Parent, camp.Student, "감기약")
	insertTodaySubmission(camp, camp.Student, model.SubmissionSubmitted, time.Hour)
	insertTodayLesson(camp, model.LessonScheduled, time.Hour)

	camp.RemoveLink(camp.Student, camp.ForeignTeacher)

	expected := `{"children": [], "threadsToAnswer": {"count": 0}, "submissionsToMark": {"count": 0}, "missingAllowance": [], "unreadCounts": {}}`
	assert.JSONEq(t, expected, string(camp.ForeignTeacher.Get("/today").Body))
}

func TestTodayCountsTheTeachersUnreadAlertsBySection(t *testing.T) {
	t.Parallel()
	camp, openedThread := startCampWithThread(t)
	createThreadAs(camp.Parent, camp.Student, "여권 사본")

	recordThreadOpening(camp.KoreanTeacher, openedThread)

	assert.Equal(t, map[model.Section]int{model.SectionQuestions: 1}, getTodayAs(camp.KoreanTeacher).UnreadCounts)
	assert.Equal(t, map[model.Section]int{model.SectionQuestions: 2}, getTodayAs(camp.ForeignTeacher).UnreadCounts)
}

func TestTodayListsChildrenWithoutAnUpdateFirst(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	classmate := camp.CreateStudent(camp.Session, "이하준", "Hajun", camp.ForeignTeacher)
	update := camp.PostUpdate("Swam today")

	expected := []portal.TodayChild{{Student: classmate}, {Student: camp.Student, HasUpdateToday: true, LastUpdateAt: &update.CreatedAt}}
	assert.Equal(t, expected, getTodayAs(camp.ForeignTeacher).Children)
}

func TestTodayEndsAtMidnightInTheSessionsTimeZone(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.PostUpdate("Swam today")
	midnight := model.Date("2027-01-16").StartIn(camp.Session.Location())

	camp.Clock.Set(midnight.Add(-time.Millisecond))
	assert.True(t, getTodayAs(camp.KoreanTeacher).Children[0].HasUpdateToday)
	camp.Clock.Set(midnight)
	assert.False(t, getTodayAs(camp.KoreanTeacher).Children[0].HasUpdateToday)
}

func TestTodayListsChildrenFromCampStartToCampEnd(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for date, childCount := range map[model.Date]int{"2027-01-03": 0, "2027-01-04": 1, "2027-01-31": 1, "2027-02-01": 0} {
		camp.Clock.Set(date.StartIn(camp.Session.Location()))
		assert.Len(t, getTodayAs(camp.KoreanTeacher).Children, childCount, date)
	}
}

func TestTodayMarksAHealthNoteThatHasText(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	putHealthNote(camp.Parent, camp.Student, "새우", 0).RequireSuccess()
	assert.True(t, getTodayAs(camp.KoreanTeacher).Children[0].HasHealthNote)
	putHealthNote(camp.Parent, camp.Student, "", 1).RequireSuccess()
	assert.False(t, getTodayAs(camp.KoreanTeacher).Children[0].HasHealthNote)
}

func TestTodayCountsTheThreadsThatNeedAnAnswer(t *testing.T) {
	t.Parallel()
	camp, threadsByTitle := startCampWithThreadInbox(t)
	createThreadAs(camp.OtherParent, camp.OtherStudent, "another teacher's child")
	createThreadAs(camp.KoreanTeacher, camp.Student, "waits for the parent")

	assert.Equal(t, portal.TodayBacklog{Count: 2, OldestID: threadsByTitle["older"].ID}, getTodayAs(camp.KoreanTeacher).ThreadsToAnswer)
}

func TestTodayCountsSubmissionsForTheForeignTeacher(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	insertTodaySubmission(camp, camp.Student, model.SubmissionSubmitted, time.Hour)
	oldestID := insertTodaySubmission(camp, camp.Student, model.SubmissionSubmitted, 2*time.Hour)
	insertTodaySubmission(camp, camp.Student, model.SubmissionReviewed, 3*time.Hour)
	insertTodaySubmission(camp, camp.OtherStudent, model.SubmissionSubmitted, 4*time.Hour)

	assert.Equal(t, &portal.TodayBacklog{Count: 2, OldestID: oldestID}, getTodayAs(camp.ForeignTeacher).SubmissionsToMark)
	assert.Nil(t, getTodayAs(camp.KoreanTeacher).SubmissionsToMark)
}

func TestTodayOmitsTheWorkOfAnEndedSession(t *testing.T) {
	t.Parallel()
	camp, _ := startCampWithThread(t)
	insertTodaySubmission(camp, camp.Student, model.SubmissionSubmitted, time.Hour)

	camp.EndSession()

	today := getTodayAs(camp.ForeignTeacher)
	assert.Zero(t, today.ThreadsToAnswer.Count)
	assert.Zero(t, today.SubmissionsToMark.Count)
}

func TestTodayListsMissingAllowanceWeeksForTheKoreanTeacher(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	insertTodayAllowance(camp, "2027-01-11")

	camp.Clock.Set(model.Date("2027-01-18").StartIn(camp.Session.Location()))

	missing := getTodayAs(camp.KoreanTeacher).MissingAllowance
	require.Len(t, missing, 1)
	assert.Equal(t, camp.Student.ID, missing[0].StudentID)
	assert.Equal(t, []model.Date{"2027-01-04", "2027-01-18"}, missing[0].WeekStarts)
	assert.Empty(t, getTodayAs(camp.ForeignTeacher).MissingAllowance)
}

func TestTodayOmitsAChildWhoseAllowanceIsComplete(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	insertTodayAllowance(camp, "2027-01-04")
	insertTodayAllowance(camp, "2027-01-11")

	assert.Empty(t, getTodayAs(camp.KoreanTeacher).MissingAllowance)
}

func TestTodayShowsTheHostTheEarliestLessonThatIsNotOver(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	insertTodayLesson(camp, model.LessonScheduled, -time.Hour)
	insertTodayLesson(camp, model.LessonCancelled, -10*time.Minute)
	insertTodayLesson(camp, model.LessonScheduled, time.Hour)
	currentID := insertTodayLesson(camp, model.LessonLive, -5*time.Minute)

	lesson := getTodayAs(camp.ForeignTeacher).NextLesson
	require.NotNil(t, lesson)
	assert.Equal(t, Decode[portal.LessonView](camp.ForeignTeacher.Get("/lessons/"+currentID)), *lesson)
	assert.Nil(t, getTodayAs(camp.KoreanTeacher).NextLesson)
}

// todayStatementCounter is a GORM logger that counts statements.
type todayStatementCounter struct {
	logger.Interface
	statementCount int
}

func (c *todayStatementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.statementCount++
}

func TestTodayStatementCountDoesNotGrowWithTheChildren(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	countStatements := func(teacher Client) int {
		counter := &todayStatementCounter{Interface: logger.Discard}
		reader := camp.Portal.Database.Reader.Session(&gorm.Session{Logger: counter})
		counted := portal.Portal{Database: &database.Database{Reader: reader}, Clock: camp.Clock}
		_, err := counted.GetToday(t.Context(), teacher.User)
		require.NoError(t, err)
		require.Positive(t, counter.statementCount)
		return counter.statementCount
	}
	expected := []int{countStatements(camp.KoreanTeacher), countStatements(camp.ForeignTeacher)}

	for range 5 {
		camp.CreateStudent(camp.CreateSession("2027-01-11", "2027-02-07"), "이하준", "Hajun", camp.KoreanTeacher, camp.ForeignTeacher)
	}

	assert.Equal(t, expected, []int{countStatements(camp.KoreanTeacher), countStatements(camp.ForeignTeacher)})
}
