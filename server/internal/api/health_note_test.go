package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func requestHealthNote(reader Client, student model.Student) Response {
	return reader.Get("/students/" + student.ID + "/health-note")
}

func putHealthNote(editor Client, student model.Student, allergies string, revision int) Response {
	return editor.Put("/students/"+student.ID+"/health-note", JSON{"allergies": allergies, "medication": "", "revision": revision})
}

func TestHealthNoteStartsEmpty(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	expected := portal.HealthNoteView{StudentID: camp.Student.ID, Student: model.StudentName{Name: "김서연", EnglishName: "Seoyeon"}, CanEdit: true}
	assert.Equal(t, expected, Decode[portal.HealthNoteView](requestHealthNote(camp.Parent, camp.Student)))
}

func TestHealthNoteIsReadByTeachersAndAdminsWithItsEditor(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	content := portal.HealthNoteContent{Allergies: "새우", Medication: "항히스타민제"}

	camp.Parent.Put("/students/"+camp.Student.ID+"/health-note", portal.HealthNoteInput{HealthNoteContent: content}).RequireSuccess()

	expectedEdit := portal.HealthNoteEdit{Author: model.Author{DisplayName: "이수진", Role: model.RoleParent}, EditedAt: model.NewInstant(StartTime)}
	for _, staff := range []Client{camp.KoreanTeacher, camp.ForeignTeacher, camp.Admin} {
		note := Decode[portal.HealthNoteView](requestHealthNote(staff, camp.Student))
		assert.Equal(t, content, note.HealthNoteContent)
		assert.Equal(t, &expectedEdit, note.LastEdit)
	}
}

func TestHealthNoteIsHiddenFromOtherFamiliesAndTeachers(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	putHealthNote(camp.Parent, camp.Student, "새우", 0).RequireSuccess()
	camp.RemoveLink(camp.Student, camp.ForeignTeacher)

	for _, outsider := range []Client{camp.OtherParent, camp.OtherTeacher, camp.ForeignTeacher} {
		requestHealthNote(outsider, camp.Student).RequireNotFound()
		putHealthNote(outsider, camp.Student, "땅콩", 1).RequireNotFound()
	}
}

func TestHealthNoteIsNotEditedByStaff(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for _, staff := range []Client{camp.KoreanTeacher, camp.ForeignTeacher, camp.Admin} {
		putHealthNote(staff, camp.Student, "새우", 0).RequireForbidden()
		assert.False(t, Decode[portal.HealthNoteView](requestHealthNote(staff, camp.Student)).CanEdit)
	}
}

func TestHealthNoteChangeAlertsTheTeachersWithoutItsText(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	putHealthNote(camp.Parent, camp.Student, "새우", 0).RequireSuccess()

	alerts := camp.KoreanTeacher.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, "서연이의 건강 정보가 바뀌었어요", alerts[0].Title)
	assert.Equal(t, "이수진 보호자님", alerts[0].Detail)
	assert.Equal(t, model.TargetStudent.WithID(camp.Student.ID), alerts[0].TargetType.WithID(alerts[0].TargetID))
	assert.Len(t, camp.ForeignTeacher.ListAlerts(), 1)
	assert.Equal(t, 2, camp.CountRows("alerts WHERE type = 'health' AND section = 'health'"))
}

func TestHealthNoteChangeIsPublishedToItsReadersOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacherSocket, outsiderSocket := camp.KoreanTeacher.ConnectSocket(), camp.OtherTeacher.ConnectSocket()

	putHealthNote(camp.Parent, camp.Student, "새우", 0).RequireSuccess()

	assert.Equal(t, []string{"record:changed", "alert:new"}, camp.KoreanTeacher.DrainEvents(teacherSocket))
	assert.Empty(t, camp.OtherTeacher.DrainEvents(outsiderSocket))
}

func TestHealthNoteWithUnchangedTextAlertsNobody(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	putHealthNote(camp.Parent, camp.Student, "", 0).RequireSuccess()
	saved := Decode[portal.HealthNoteView](putHealthNote(camp.Parent, camp.Student, "새우", 0))

	retried := Decode[portal.HealthNoteView](putHealthNote(camp.Parent, camp.Student, " 새우 ", 0))

	assert.Equal(t, saved, retried)
	assert.Len(t, camp.KoreanTeacher.ListAlerts(), 1)
}

func TestHealthNoteClearingIsAChange(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	saved := Decode[portal.HealthNoteView](putHealthNote(camp.Parent, camp.Student, "새우", 0))

	cleared := Decode[portal.HealthNoteView](putHealthNote(camp.Parent, camp.Student, "", saved.Revision))

	assert.Empty(t, cleared.Allergies)
	assert.Len(t, camp.KoreanTeacher.ListAlerts(), 2)
}

func TestHealthNoteRefusesAnEditOfAnOldRevision(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	father := camp.CreateUser("father@example.com", "김태훈", model.RoleParent)
	sibling := camp.CreateStudent(camp.Session, "김민준", "Minjun", camp.Parent, father)
	putHealthNote(camp.Parent, sibling, "새우", 0).RequireSuccess()

	putHealthNote(father, sibling, "땅콩", 0).RequireProblem(http.StatusConflict, "health_note_changed")

	assert.Equal(t, "새우", Decode[portal.HealthNoteView](requestHealthNote(father, sibling)).Allergies)
}

func TestHealthNoteInputLimits(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	putHealthNote(camp.Parent, camp.Student, strings.Repeat("가", 1001), 0).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	putHealthNote(camp.Parent, camp.Student, strings.Repeat("가", 1000), 0).RequireSuccess()
}

func TestHealthNoteOfAnEndedSessionIsReadOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.EndSession()

	putHealthNote(camp.Parent, camp.Student, "새우", 0).RequireProblem(http.StatusConflict, "session_ended")
	assert.False(t, Decode[portal.HealthNoteView](requestHealthNote(camp.Parent, camp.Student)).CanEdit)
}

func TestHealthNoteIsDeletedWithItsStudent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	putHealthNote(camp.Parent, camp.Student, "새우", 0).RequireSuccess()

	camp.Admin.Delete("/students/" + camp.Student.ID).RequireSuccess()

	assert.Zero(t, camp.CountRows("health_notes"))
}
