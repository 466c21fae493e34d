package api_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

const documentPDF = "%PDF-1.4\n%%EOF\n"

func buildDocumentInput(student model.Student, fileKey string) JSON {
	return JSON{"studentId": student.ID, "type": "e_ticket", "title": "왕복 항공권", "fileKey": fileKey}
}

func uploadPDFDocument(uploader Client, student model.Student) portal.DocumentView {
	file := Decode[model.Media](uploader.Upload("/media", "항공권.pdf", []byte(documentPDF)))
	return Decode[portal.DocumentView](uploader.Post("/documents", buildDocumentInput(student, file.Key)))
}

func TestDocumentIsListedWithItsFileNameAndSize(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	document := uploadPDFDocument(camp.Admin, camp.Student)

	assert.Equal(t, []portal.DocumentView{document}, DecodeItems[portal.DocumentView](camp.Parent.Get("/documents?studentId="+camp.Student.ID)))
	assert.Equal(t, []any{"항공권.pdf", int64(len(documentPDF)), model.MimePDF}, []any{document.FileName, document.ByteCount, document.Mime})
}

func TestDocumentAndItsFileAreHiddenFromOutsidersAndForeignTeachers(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	document := uploadPDFDocument(camp.Parent, camp.Student)

	for _, outsider := range []Client{camp.OtherParent, camp.OtherTeacher, camp.ForeignTeacher} {
		outsider.Get("/documents/" + document.ID).RequireNotFound()
		outsider.Get("/media/" + document.FileKey).RequireNotFound()
		outsider.Delete("/documents/" + document.ID).RequireNotFound()
		assert.Empty(t, DecodeItems[portal.DocumentView](outsider.Get("/documents")))
	}
	camp.KoreanTeacher.Get("/media/" + document.FileKey).RequireSuccess()
}

func TestDocumentUploadNeedsTheRoleTheChildAndAnOwnFile(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.ForeignTeacher.Post("/documents", buildDocumentInput(camp.Student, camp.ForeignTeacher.UploadImage())).RequireForbidden()
	camp.OtherParent.Post("/documents", buildDocumentInput(camp.Student, camp.OtherParent.UploadImage())).RequireNotFound()
	camp.Parent.Post("/documents", buildDocumentInput(camp.Student, camp.OtherParent.UploadImage())).
		RequireProblem(http.StatusUnprocessableEntity, "invalid_media_key")
}

func TestDocumentOutsideItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for _, override := range []JSON{{"title": " "}, {"title": strings.Repeat("가", 101)}, {"type": "passport"}} {
		input := buildDocumentInput(camp.Student, camp.Parent.UploadImage())
		maps.Copy(input, override)
		camp.Parent.Post("/documents", input).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	}
}

func TestDocumentFromStaffAlertsOnlyTheParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.Parent.ConnectSocket()

	document := uploadPDFDocument(camp.Admin, camp.Student)

	assert.Equal(t, model.TargetDocument.WithID(document.ID), WaitForEvent[model.Target](socket, "record:changed"))
	assert.Equal(t, "서연이의 전자항공권이 등록됐어요", WaitForEvent[model.Alert](socket, "alert:new").Title)
	assert.Equal(t, 1, camp.CountRows("alerts"))
}

func TestDocumentFromAParentAlertsTheTeacherAndTheOfficeOnceOnReplay(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	parent, input := camp.Parent.WithHeader("Idempotency-Key", "ticket"), buildDocumentInput(camp.Student, camp.Parent.UploadImage())

	assert.Equal(t, Decode[portal.DocumentView](parent.Post("/documents", input)), Decode[portal.DocumentView](parent.Post("/documents", input)))

	assert.Len(t, camp.KoreanTeacher.ListAlerts(), 1)
	assert.Len(t, camp.Admin.ListAlerts(), 1)
	assert.Equal(t, 2, camp.CountRows("alerts"))
}

func TestDocumentRemovalDeletesItsFileAndAlerts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	document := uploadPDFDocument(camp.Parent, camp.Student)

	camp.Parent.Delete("/documents/" + document.ID).RequireSuccess()

	assert.Zero(t, camp.CountRows("alerts"))
	assert.NoFileExists(t, camp.Portal.Files.GetPath(document.FileKey))
}

func TestDocumentIsRemovedByItsUploaderWithinADayOrByAnAdmin(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/documents/" + uploadPDFDocument(camp.Parent, camp.Student).ID

	camp.KoreanTeacher.Delete(path).RequireForbidden()
	camp.AdvanceClock(model.EditWindow + time.Millisecond)
	camp.Parent.Delete(path).RequireProblem(http.StatusConflict, "edit_window_closed")
	camp.Admin.Delete(path).RequireSuccess()
}

func TestDocumentsAreReadOnlyAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	document := uploadPDFDocument(camp.Admin, camp.Student)
	camp.EndSession()

	camp.Parent.Get("/documents/" + document.ID).RequireSuccess()
	assert.Equal(t, documentPDF, string(camp.Parent.Get("/media/"+document.FileKey).Body))
	camp.Parent.Post("/documents", buildDocumentInput(camp.Student, camp.Parent.UploadImage())).RequireProblem(http.StatusConflict, "session_ended")
}
