package api_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"anbu/server/internal/model"
	. "anbu/server/internal/servertest"
)

func openSessionExport(t *testing.T, camp Camp) *excelize.File {
	response := camp.Admin.Get("/sessions/" + camp.Session.ID + "/export")
	response.RequireSuccess()
	file, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return file
}

func TestSessionExportKeepsFormulaTextAsText(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.InsertRecord(&model.AllowanceEntry{
		ID: model.NewID(), StudentID: camp.Student.ID, WeekStart: "2027-01-04", Paid: 1000, Spent: 900, Balance: 100,
		Note: new("=SUM(E2:F2)"), RecordedBy: camp.KoreanTeacher.ID,
	})

	file := openSessionExport(t, camp)

	rows, err := file.GetRows("용돈")
	require.NoError(t, err)
	assert.Equal(t, [][]string{{"", "김서연", "Seoyeon", "2027-01-04", "1000", "900", "100", "=SUM(E2:F2)", "박지은"}}, rows[1:])
	cellType, err := file.GetCellType("용돈", "H2")
	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeSharedString, cellType)
}

func TestSessionExportSeparatesAZeroScoreFromNoScore(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	mission := model.Mission{ID: model.NewID(), SessionID: camp.Session.ID, WeekNo: 1, Title: "Diary", AttachmentKeys: []string{}, CreatedBy: camp.Admin.ID}
	camp.InsertRecord(&mission)
	for studentID, score := range map[string]*int{camp.Student.ID: new(0), camp.OtherStudent.ID: nil} {
		camp.InsertRecord(&model.Submission{
			ID: model.NewID(), MissionID: mission.ID, StudentID: studentID, ImageKeys: []string{},
			Status: model.SubmissionSubmitted, Score: score, SubmittedAt: new(model.NewInstant(StartTime)),
		})
	}

	rows, err := openSessionExport(t, camp).GetRows("점수")

	require.NoError(t, err)
	assert.Equal(t, [][]string{
		{"", "김서연", "Seoyeon", "1", "Diary", "2027-01-15 12:00", "0"}, {"", "최지우", "Jiwoo", "1", "Diary", "2027-01-15 12:00"},
	}, rows[1:])
}
