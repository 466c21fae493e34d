package api_test

import (
	"archive/zip"
	"bytes"
	"io"
	"maps"
	"mime"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func (f homeSchoolFixture) getExportPath() string {
	return "/students/" + f.Student.ID + "/record-export"
}

// downloadExport returns the content of Parent's archive, by entry name.
func (f homeSchoolFixture) downloadExport(t *testing.T) map[string]string {
	t.Helper()
	response := f.Parent.Get(f.getExportPath())
	response.RequireSuccess()
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	entries := map[string]string{}
	for _, file := range archive.File {
		reader, err := file.Open()
		require.NoError(t, err)
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		require.NotContains(t, entries, file.Name)
		entries[file.Name] = string(content)
	}
	return entries
}

// insertExportedPhoto stores a gallery photo of 2027-01-10 and returns its media key.
func (f homeSchoolFixture) insertExportedPhoto(caption string, tagged ...model.Student) string {
	batch := model.PhotoBatch{ID: model.NewID(), SessionID: f.Session.ID, UploadedBy: f.KoreanTeacher.ID}
	photo := model.Photo{
		ID: model.NewID(), SessionID: f.Session.ID, BatchID: batch.ID, ImageKey: f.KoreanTeacher.UploadImage(),
		Caption: &caption, TakenAt: "2027-01-10", UploadedBy: f.KoreanTeacher.ID,
	}
	f.InsertRecord(&batch)
	f.InsertRecord(&photo)
	f.InsertRecord(&model.Attachment{MediaKey: photo.ImageKey, TargetType: model.TargetPhoto, TargetID: photo.ID})
	for _, student := range tagged {
		f.InsertRecord(&model.PhotoTag{PhotoID: photo.ID, StudentID: student.ID})
	}
	return photo.ImageKey
}

func (f homeSchoolFixture) insertExportedDocument(student model.Student, title, fileName string, byteCount int) {
	file := Decode[model.Media](f.Admin.Upload("/media", fileName, []byte("%PDF-1.4\n"+strings.Repeat("x", byteCount))))
	document := model.Document{
		ID: model.NewID(), StudentID: student.ID, Type: "e_ticket", Title: title, FileKey: file.Key, Mime: file.Mime, UploadedBy: f.Admin.ID,
	}
	f.InsertRecord(&document)
	f.InsertRecord(&model.Attachment{MediaKey: file.Key, TargetType: model.TargetDocument, TargetID: document.ID})
}

func TestRecordExportHoldsTheWholeRecordAfterTheSessionEnded(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	imageKey := f.KoreanTeacher.UploadImage()
	update := f.PostUpdate("수영했어요", imageKey)
	f.Parent.PostComment(model.TargetUpdate.WithID(update.ID), "감사합니다").RequireSuccess()
	f.insertExportedPhoto("호핑투어", f.Student)
	f.insertExportedDocument(f.Student, "귀국 항공권", "항공권 #1.pdf", 1)
	f.insertExportedDocument(f.Student, "변경된 항공권", "항공권 #1.pdf", 1)
	_, id := f.createMission(1, uploadMissionPDF(f.ForeignTeacher, "worksheet.pdf"))
	postMissionAnswer(f.Parent, id, "I am home.", f.Parent.UploadImage()).RequireSuccess()
	postMissionReview(f.ForeignTeacher, id, 1, 0).RequireSuccess()
	f.Parent.PostComment(model.TargetSubmission.WithID(id), "Thank you").RequireSuccess()
	f.EndSession()

	entries := f.downloadExport(t)

	assert.ElementsMatch(t, []string{
		"index.html", "documents/항공권 #1.pdf", "documents/항공권 #1 (2).pdf", "missions/week-01/worksheet.pdf",
		"photos/2027-01-10_001.jpg", "photos/2027-02-01_001.jpg", "photos/2027-02-01_002.jpg",
	}, slices.Collect(maps.Keys(entries)))
	assert.Equal(t, string(f.Parent.Get("/media/"+imageKey).Body), entries["photos/2027-02-01_001.jpg"])
	for _, expected := range []string{
		"수영했어요", "감사합니다", "호핑투어", "귀국 항공권", "Back Home", "I am home.", ">0점", "Well done", "Thank you",
		`src="photos/2027-02-01_002.jpg"`, `%20%231.pdf"`,
	} {
		assert.Contains(t, entries["index.html"], expected)
	}
}

func TestRecordExportOmitsWhatTheParentMayNotSee(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.insertExportedPhoto("Hidden caption", f.OtherStudent)
	f.insertExportedDocument(f.OtherStudent, "Hidden document", "hidden.pdf", 1)
	f.OtherTeacher.Post("/updates", buildPost("life", f.OtherStudent)).RequireSuccess()
	_, id := f.createMission(2, f.ForeignTeacher.UploadImage())
	f.ForeignTeacher.PostComment(model.TargetSubmission.WithID(id), "Hidden comment").RequireSuccess()

	entries := f.downloadExport(t)

	assert.Len(t, entries, 1)
	assert.NotRegexp(t, "Hidden|Swam today|Back Home", entries["index.html"])
}

func TestRecordExportIsForLinkedParentsOnly(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)

	for _, path := range []string{f.getExportPath(), f.getExportPath() + "/summary"} {
		f.OtherParent.Get(path).RequireNotFound()
		for _, staff := range []Client{f.KoreanTeacher, f.ForeignTeacher, f.Admin} {
			staff.Get(path).RequireForbidden()
		}
	}
}

func TestRecordExportEscapesUserText(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	const markup = `"><script>alert(1)</script>`
	f.Student = f.CreateStudent(f.Session, markup, "", f.Parent, f.KoreanTeacher, f.ForeignTeacher)
	update := f.PostUpdate(markup)
	f.KoreanTeacher.Put("/updates/"+update.ID+"/translation", JSON{"translation": markup}).RequireSuccess()
	f.Parent.PostComment(model.TargetUpdate.WithID(update.ID), markup).RequireSuccess()
	f.insertExportedPhoto(markup)
	f.insertExportedDocument(f.Student, markup, "<script>.pdf", 1)
	_, id := f.createMission(1)
	postMissionAnswer(f.Parent, id, markup).RequireSuccess()

	page := f.downloadExport(t)["index.html"]

	assert.NotContains(t, page, "<script")
	assert.Equal(t, 8, strings.Count(page, "&lt;script&gt;alert(1)"))
}

func TestRecordExportUsesTheParentsLanguage(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	life, academic := buildPost("life", f.Student), buildPost("academic", f.Student)
	life["wellbeing"], academic["ratings"] = JSON{"sleep": "good"}, JSON{"speaking": 4}
	f.KoreanTeacher.Post("/updates", life).RequireSuccess()
	f.KoreanTeacher.Post("/updates", academic).RequireSuccess()

	assert.Regexp(t, `(?s)김서연의 캠프 앨범.*푹 잠.*말하기 ★★★★☆`, f.downloadExport(t)["index.html"])
	require.NoError(t, f.Portal.Database.Writer.Model(&f.Parent.User).Update("locale", model.LocaleEnglish).Error)
	assert.Regexp(t, `(?s)Seoyeon&#39;s camp album.*Slept well.*Speaking ★★★★☆`, f.downloadExport(t)["index.html"])
}

func TestRecordExportSummaryStatesTheExactSize(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	sharedKey := f.KoreanTeacher.UploadImage()
	f.PostUpdate("First", sharedKey)
	f.PostUpdate("Second", sharedKey)
	f.insertExportedDocument(f.Student, "Contract", "contract.pdf", 200_000)

	summary := Decode[portal.RecordExportSummary](f.Parent.Get(f.getExportPath() + "/summary"))
	response := f.Parent.Get(f.getExportPath())

	assert.Equal(t, portal.RecordExportSummary{
		FileName: "Anbu 김서연 2027-01-04.zip", ByteCount: int64(len(response.Body)), PhotoCount: 1, UpdateCount: 2, DocumentCount: 1,
	}, summary)
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
	_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, summary.FileName, parameters["filename"])
}

func TestFailedRecordExportIsNotAnArchive(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.insertExportedDocument(f.Student, "Contract", "contract.pdf", 200_000)
	require.NoError(t, os.Truncate(f.Portal.Files.GetPath(f.insertExportedPhoto("Damaged")), 10))

	content, err := io.ReadAll(f.Parent.StartDownload(f.getExportPath()))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	_, err = zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.ErrorIs(t, err, zip.ErrFormat)
	assert.Contains(t, f.ReadLogs(), "record export failed")
}

func TestUnlinkingEndsAPreparedRecordExport(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.insertExportedPhoto("Untagged")
	export, err := f.Portal.PrepareRecordExport(t.Context(), f.Parent.User, f.Student.ID)
	require.NoError(t, err)

	f.RemoveLink(f.Student, f.Parent)

	assert.ErrorIs(t, export.Write(io.Discard), model.ErrNotFound)
}
