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

// createExportedPhoto adds a gallery photo of 2027-01-10 and returns its media key.
func (f homeSchoolFixture) createExportedPhoto(caption string, tagged ...model.Student) string {
	photo := buildPhotoInput(f.Admin, tagged...)
	photo.Caption, photo.TakenAt = caption, "2027-01-10"
	createPhotoBatch(f.Camp, f.Admin, photo)
	return photo.ImageKey
}

func (f homeSchoolFixture) createExportedDocument(student model.Student, title, fileName string, byteCount int) {
	file := Decode[model.Media](f.Admin.Upload("/media", fileName, []byte(documentPDF+strings.Repeat("x", byteCount))))
	input := buildDocumentInput(student, file.Key)
	input["title"] = title
	f.Admin.Post("/documents", input).RequireSuccess()
}

func TestRecordExportHoldsTheWholeRecordAfterTheSessionEnded(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	imageKey := f.KoreanTeacher.UploadImage()
	update := f.PostUpdate("수영했어요", imageKey)
	f.Parent.PostComment(model.TargetUpdate.WithID(update.ID), "감사합니다").RequireSuccess()
	f.createExportedPhoto("호핑투어", f.Student)
	f.createExportedDocument(f.Student, "귀국 항공권", "항공권 #1.pdf", 1)
	f.createExportedDocument(f.Student, "변경된 항공권", "항공권 #1.pdf", 1)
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
	f.createExportedPhoto("Hidden caption", f.OtherStudent)
	f.createExportedDocument(f.OtherStudent, "Hidden document", "hidden.pdf", 1)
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
	f.createExportedPhoto(markup)
	f.createExportedDocument(f.Student, markup, "<script>.pdf", 1)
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
	f.Parent.Patch("/me", JSON{"locale": "en"}).RequireSuccess()
	assert.Regexp(t, `(?s)Seoyeon&#39;s camp album.*Slept well.*Speaking ★★★★☆`, f.downloadExport(t)["index.html"])
}

func TestRecordExportSummaryStatesTheExactSize(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	sharedKey := f.KoreanTeacher.UploadImage()
	f.PostUpdate("First", sharedKey)
	f.PostUpdate("Second", sharedKey)
	f.createExportedDocument(f.Student, "Contract", "contract.pdf", 200_000)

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
	f.createExportedDocument(f.Student, "Contract", "contract.pdf", 200_000)
	require.NoError(t, os.Truncate(f.Portal.Files.GetPath(f.createExportedPhoto("Damaged")), 10))

	content, err := io.ReadAll(f.Parent.StartDownload(f.getExportPath()))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	_, err = zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.ErrorIs(t, err, zip.ErrFormat)
	assert.Contains(t, f.ReadLogs(), "record export failed")
}

func TestUnlinkingEndsAPreparedRecordExport(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.createExportedPhoto("Untagged")
	export, err := f.Portal.PrepareRecordExport(t.Context(), f.Parent.User, f.Student.ID)
	require.NoError(t, err)

	f.RemoveLink(f.Student, f.Parent)

	assert.ErrorIs(t, export.Write(io.Discard), model.ErrNotFound)
}
