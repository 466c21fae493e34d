package api_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/roster"
	. "anbu/server/internal/servertest"
)

const (
	rosterHeader = "Student ID,Name,English name,Grade,Parent name,Parent email,Teacher emails,Photo consent\n"
	rosterSingle = rosterHeader + "07,한지민,Jimin,4,오세라,sera@example.com,korean-teacher@example.com,Y\n"
	rosterFamily = rosterSingle + "08,한지호,Jiho,2,,Sera@example.com,,\n09,한지민,Mina,5,,yuna@example.com,,N\n"
)

func uploadRoster(camp Camp, query, content string) Response {
	return camp.Admin.Upload("/sessions/"+camp.Session.ID+"/roster"+query, "명단.csv", []byte(content))
}

func importRoster(camp Camp, content string) portal.RosterResult {
	return Decode[portal.RosterResult](uploadRoster(camp, "", content))
}

func findImportedStudent(camp Camp) portal.StudentView {
	return DecodeItems[portal.StudentView](camp.Admin.Get("/students?search=07"))[0]
}

func TestRosterPreviewWritesNothing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	preview := Decode[portal.RosterResult](uploadRoster(camp, "?dryRun=true", rosterFamily))

	assert.False(t, preview.Applied)
	assert.Equal(t, portal.RosterSummary{NewStudentCount: 3, NewParentCount: 2, NewLinkCount: 4}, preview.Summary)
	assert.Equal(t, portal.RosterRow{ExternalID: "08", Name: "한지호", EnglishName: "Jiho", Grade: "2", ParentEmails: []string{"sera@example.com"}}, preview.Rows[1])
	assert.Equal(t, []int{2, 6, 0}, []int{camp.CountRows("students"), camp.CountRows("users"), camp.CountRows("audit_entries")})
}

func TestRosterSiblingsShareOneParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	require.True(t, importRoster(camp, rosterFamily).Applied)

	parents := DecodeItems[portal.AccountRow](camp.Admin.Get("/users?search=sera"))
	require.Len(t, parents, 1)
	assert.Equal(t, "오세라", parents[0].DisplayName)
	assert.Equal(t, []string{"한지민", "한지호"}, parents[0].StudentNames)
}

func TestRosterAssignsTeachersAndSetsConsent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	importRoster(camp, rosterSingle)

	assert.True(t, Decode[portal.StudentView](camp.KoreanTeacher.Get("/students/"+findImportedStudent(camp).ID)).PhotoConsent)
}

func TestRosterReimportAddsNothing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	importRoster(camp, rosterFamily)
	auditCount := camp.CountRows("audit_entries")

	assert.Equal(t, portal.RosterSummary{UnchangedStudentCount: 3}, importRoster(camp, rosterFamily).Summary)
	assert.Equal(t, auditCount, camp.CountRows("audit_entries"))
}

func TestRosterReimportDoesNotRestoreARemovedLink(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	importRoster(camp, rosterSingle)
	student := findImportedStudent(camp)
	camp.Admin.Delete("/students/" + student.ID + "/parents/" + student.Enrollment.Parents[0].ID).RequireSuccess()

	result := importRoster(camp, rosterSingle)

	assert.Equal(t, []portal.RosterLinkChange{{Email: "sera@example.com", Kind: "parent", Outcome: "skipped_removed"}}, result.Changes[0].Links)
	assert.Empty(t, findImportedStudent(camp).Enrollment.Parents)
}

func TestRosterReimportDoesNotRestoreACorrectedEmail(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	importRoster(camp, rosterSingle)
	parent := findImportedStudent(camp).Enrollment.Parents[0]
	camp.Admin.Put("/users/"+parent.ID, JSON{"email": "sera.oh@example.com", "displayName": "오세라", "role": "parent"}).RequireSuccess()

	importRoster(camp, rosterSingle)

	assert.Zero(t, camp.CountRows("users WHERE email = 'sera@example.com'"))
}

func TestRosterReimportKeepsFieldsWithoutAColumn(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	importRoster(camp, rosterSingle)
	expected := findImportedStudent(camp)
	expected.Grade = "5"

	result := importRoster(camp, "Student ID,Name,Grade\n07,한지민,5\n")

	assert.Equal(t, []portal.RosterFieldChange{{Field: "grade", OldValue: "4", NewValue: "5"}}, result.Changes[0].Fields)
	assert.Equal(t, expected, findImportedStudent(camp))
}

func TestRosterReimportChangesAConsentThatNoParentSet(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	importRoster(camp, rosterSingle)

	for cell, expected := range map[string]bool{"N": false, "Y": true} {
		importRoster(camp, "Student ID,Name,Photo consent\n07,한지민,"+cell)
		assert.Equal(t, expected, findImportedStudent(camp).PhotoConsent)
		assert.False(t, findImportedStudent(camp).Enrollment.ConsentSetByParent)
	}
}

func TestRosterReimportKeepsAParentsConsent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	parent := camp.CreateUser("sera@example.com", "오세라", model.RoleParent)
	importRoster(camp, rosterSingle)
	parent.Put("/students/"+findImportedStudent(camp).ID+"/photo-consent", JSON{"photoConsent": false}).RequireSuccess()

	assert.True(t, importRoster(camp, rosterSingle).Changes[0].ConsentKept)
	assert.False(t, findImportedStudent(camp).PhotoConsent)
}

func TestRosterWithAnErrorImportsNothing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	result := importRoster(camp, rosterSingle+"08,한지호,,,,admin@example.com,nobody@example.com,\n")

	assert.Equal(t, []portal.RosterError{
		{RowNumber: 3, Column: "Parent email", Code: roster.CodeRoleConflict, Message: "다른 역할의 계정이 쓰는 이메일이에요: admin@example.com"},
		{RowNumber: 3, Column: "Teacher emails", Code: roster.CodeUnknownTeacher, Message: "등록되지 않은 선생님이에요. 선생님 계정을 먼저 만들어 주세요: nobody@example.com"},
	}, result.Errors)
	assert.False(t, result.Applied)
	assert.Equal(t, []int{2, 6}, []int{camp.CountRows("students"), camp.CountRows("users")})
}

func TestRosterIDWithoutItsLeadingZerosIsAnError(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	importRoster(camp, rosterSingle)

	assert.Equal(t, roster.CodeIDLeadingZeros, importRoster(camp, "Student ID,Name\n7,한지민\n").Errors[0].Code)
}

func TestRosterPastItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	uploadRoster(camp, "", strings.Repeat("a", roster.MaxBytes+1)).RequireProblem(http.StatusRequestEntityTooLarge, "file_too_large")
	uploadRoster(camp, "", buildLargeRoster(roster.MaxRows+1)).RequireProblem(http.StatusRequestEntityTooLarge, "roster_too_many_rows")
}

func TestRosterWithAMistypedDryRunIsRefused(t *testing.T) {
	t.Parallel()
	uploadRoster(StartCamp(t), "?dryRun=yes", rosterSingle).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
}

func TestFilledRosterTemplateImports(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	file, err := excelize.OpenReader(bytes.NewReader(camp.Admin.Get("/office/roster-template").Body))
	require.NoError(t, err)
	require.NoError(t, file.SetSheetRow("명단", "A2", &[]string{"07", "한지민", "", "", "", "a@example.com", "", "b@example.com", "", "예"}))
	filled, err := file.WriteToBuffer()
	require.NoError(t, err)

	result := importRoster(camp, filled.String())

	assert.Empty(t, result.IgnoredColumns)
	assert.Equal(t, portal.RosterSummary{NewStudentCount: 1, NewParentCount: 2, NewLinkCount: 2}, result.Summary)
}

func buildLargeRoster(rowCount int) string {
	var content strings.Builder
	content.WriteString(rosterHeader)
	for id := range rowCount {
		fmt.Fprintf(&content, "%d,한지민,Jimin,4,오세라,parent%d@example.com,korean-teacher@example.com foreign-teacher@example.com,Y\n", id+1, id)
	}
	return content.String()
}

func BenchmarkRosterImport(b *testing.B) {
	for _, rowCount := range []int{120, roster.MaxRows} {
		b.Run(fmt.Sprint(rowCount, " rows"), func(b *testing.B) {
			content := buildLargeRoster(rowCount)
			for b.Loop() {
				b.StopTimer()
				camp := StartCamp(b)
				b.StartTimer()
				require.True(b, importRoster(camp, content).Applied)
			}
		})
	}
}
