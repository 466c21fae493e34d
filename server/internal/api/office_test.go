package api_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func buildOfficeSession() JSON {
	return JSON{"name": "가을 캠프", "campStart": "2027-10-04", "campEnd": "2027-10-31", "campLat": 10.3, "campLng": 124}
}

func TestOfficeRoutesRefuseOtherRoles(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	session, student, user := "/sessions/"+camp.Session.ID, "/students/"+camp.Student.ID, "/users/"+camp.Parent.ID
	account := JSON{"email": "new@example.com", "displayName": "New", "role": "admin"}
	assignment := JSON{"teacherId": camp.KoreanTeacher.ID, "studentIds": []string{camp.OtherStudent.ID}}

	for _, client := range []Client{camp.Parent, camp.KoreanTeacher, camp.ForeignTeacher} {
		for _, response := range []Response{
			client.Get("/office/overview"), client.Get("/office/overdue-threads"), client.Get("/office/roster-template"),
			client.Get("/audit-entries"), client.Get("/users"), client.Get(user), client.Get(session + "/export"),
			client.Post("/sessions", buildOfficeSession()), client.Put(session, buildOfficeSession()), client.Post(session+"/invitations", nil),
			client.Upload(session+"/roster?dryRun=true", "roster.csv", []byte(rosterSingle)),
			client.Post("/students", JSON{"sessionId": camp.Session.ID, "name": "New"}), client.Put(student, JSON{"name": "New"}),
			client.Put(student+"/parents/"+camp.OtherParent.ID, nil), client.Delete(student + "/parents/" + camp.Parent.ID),
			client.Post("/office/assign-teacher", assignment), client.Post("/office/unassign-teacher", assignment),
			client.Post("/users", account), client.Put(user, account),
			client.Post(user+"/deactivate", nil), client.Post(user+"/reactivate", nil), client.Post(user+"/invitation", nil),
		} {
			response.RequireForbidden()
		}
	}
}

func TestOfficeFieldsAreHiddenFromOtherRoles(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for _, path := range []string{"/students", "/students/" + camp.Student.ID, "/sessions", "/sessions/" + camp.Session.ID} {
		assert.Regexp(t, `"enrollment"|"counts"`, string(camp.Admin.Get(path).Body))
		assert.NotRegexp(t, `"enrollment"|"counts"`, string(camp.KoreanTeacher.Get(path).Body))
	}
}

func TestOfficeOverviewCountsMatchItsLists(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	withoutParent := camp.CreateStudent(camp.Session, "배건우", "Gunwoo", camp.KoreanTeacher)
	withoutTeacher := camp.CreateStudent(camp.Session, "문하율", "Hayul")
	newParent := createOfficeParent(camp, "new@example.com", withoutTeacher)
	ended := camp.CreateSession("2025-01-06", "2025-01-31")
	createOfficeParent(camp, "alumni@example.com", camp.CreateStudent(ended, "홍도윤", "Doyun"))

	overview := Decode[portal.OfficeOverview](camp.Admin.Get("/office/overview"))

	require.Len(t, overview.Sessions, 1)
	assert.Equal(t, &portal.SessionCounts{StudentCount: 4, ParentCount: 3, TeacherCount: 3, UninvitedParentCount: 3, NeverSignedInParentCount: 1},
		overview.Sessions[0].Counts)
	assert.Equal(t, []int64{1, 1, 1}, []int64{overview.NeverSignedInParentCount, overview.StudentWithoutParentCount, overview.StudentWithoutTeacherCount})
	for path, expectedID := range map[string]string{
		"/users?neverSignedIn=true": newParent.ID, "/students?missing=parent": withoutParent.ID, "/students?missing=teacher": withoutTeacher.ID,
	} {
		assert.Equal(t, []struct{ ID string }{{expectedID}}, DecodeItems[struct{ ID string }](camp.Admin.Get(path)), path)
	}
}

func TestOfficeSeesAThreadOnceItIsOpenForOverTwelveHours(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Post("/threads", JSON{"studentId": camp.Student.ID, "category": "question", "title": "약", "body": "먹었나요?"}).RequireSuccess()

	camp.AdvanceClock(12 * time.Hour)
	assert.Zero(t, Decode[portal.OfficeOverview](camp.Admin.Get("/office/overview")).OverdueThreadCount)
	camp.AdvanceClock(time.Second)
	assert.EqualValues(t, 1, Decode[portal.OfficeOverview](camp.Admin.Get("/office/overview")).OverdueThreadCount)
	thread := DecodeItems[portal.OfficeOverdueThread](camp.Admin.Get("/office/overdue-threads"))[0]
	assert.Equal(t, []string{"김서연", "이수진", "Maria", "박지은"}, append([]string{thread.Student.Name, thread.Author.DisplayName}, thread.TeacherNames...))
}

func TestThreadWithoutAParentMessageIsNeverOverdue(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.KoreanTeacher.Post("/threads", JSON{"studentId": camp.Student.ID, "category": "request", "title": "여권", "body": "사본을 보내 주세요."}).RequireSuccess()

	camp.AdvanceClock(13 * time.Hour)

	assert.Zero(t, Decode[portal.OfficeOverview](camp.Admin.Get("/office/overview")).OverdueThreadCount)
	assert.Empty(t, DecodeItems[portal.OfficeOverdueThread](camp.Admin.Get("/office/overdue-threads")))
}

func TestNewSessionGetsItsDerivedFields(t *testing.T) {
	t.Parallel()
	session := Decode[portal.SessionView](StartCamp(t).Admin.Post("/sessions", buildOfficeSession()))

	assert.Equal(t, model.Date("2028-02-29"), session.HomeSchoolEnd)
	assert.Equal(t, "Asia/Manila", session.TimeZone)
}

func TestSessionEditKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	session := Decode[portal.SessionView](camp.Admin.Put("/sessions/"+camp.Session.ID, buildOfficeSession()))

	assert.Equal(t, "가을 캠프", session.Name)
	assert.Equal(t, 1000, session.WeeklyAllowance)
}

func TestInvalidSessionIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for code, change := range map[string][2]string{
		"invalid_camp_dates": {"campEnd", "2027-10-03"}, "invalid_time_zone": {"timeZone", "Cebu"}, "invalid_input": {"campEnd", "2027-11-31"},
	} {
		input := buildOfficeSession()
		input[change[0]] = change[1]
		camp.Admin.Post("/sessions", input).RequireProblem(http.StatusUnprocessableEntity, code)
	}
}

func TestNewStudentListsParentsAndTeachers(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	student := Decode[portal.StudentView](camp.Admin.Post("/students", JSON{
		"sessionId": camp.Session.ID, "name": "김민준", "parentIds": []string{camp.Parent.ID}, "teacherIds": []string{camp.OtherTeacher.ID},
	}))

	assert.Equal(t, camp.Parent.Email, student.Enrollment.Parents[0].Email)
	assert.Equal(t, camp.OtherTeacher.ID, student.Enrollment.Teachers[0].ID)
}

func TestExternalIDIsUniqueInASession(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := JSON{"name": "김서연", "externalId": "1001"}

	camp.Admin.Put("/students/"+camp.Student.ID, input).RequireSuccess()
	camp.Admin.Put("/students/"+camp.OtherStudent.ID, input).RequireProblem(http.StatusConflict, "external_id_taken")
}

func TestOfficeCannotOverrideAParentsConsent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Put("/students/"+camp.Student.ID+"/photo-consent", JSON{"photoConsent": true}).RequireSuccess()

	camp.Admin.Put("/students/"+camp.Student.ID, JSON{"name": "김서연", "photoConsent": false}).
		RequireProblem(http.StatusConflict, "consent_set_by_parent")
}

func TestUnlinkTakesEffectAtOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	update := camp.PostUpdate("수영했어요", camp.KoreanTeacher.UploadImage())
	socket := camp.Parent.ConnectSocket()

	camp.Admin.Delete("/students/" + camp.Student.ID + "/parents/" + camp.Parent.ID).RequireSuccess()
	camp.PostUpdate("바다에 갔어요")

	camp.Parent.Get("/updates/" + update.ID).RequireNotFound()
	camp.Parent.Get("/media/" + update.ImageKeys[0]).RequireNotFound()
	assert.Empty(t, camp.Parent.ListAlerts())
	assert.Equal(t, []string{"access:changed"}, camp.Parent.DrainEvents(socket))
}

func createBatchWithCaptionedPortrait(camp Camp) {
	portrait := buildPhotoInput(camp.KoreanTeacher, camp.Student)
	portrait.Caption = "서연이 생일"
	createPhotoBatch(camp, camp.KoreanTeacher, portrait, buildPhotoInput(camp.KoreanTeacher))
}

func TestUnlinkRemovesTheChildsPhotosFromAnAlertThatASiblingKeepsReadable(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.CreateStudent(camp.Session, "김서준", "Seojun", camp.Parent)
	createBatchWithCaptionedPortrait(camp)
	require.Equal(t, []string{"새 사진 2장 서연이 생일"}, listPhotoAlertTexts(camp.Parent))

	camp.Admin.Delete("/students/" + camp.Student.ID + "/parents/" + camp.Parent.ID).RequireSuccess()

	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.Parent))
}

func TestOfficeConsentWithdrawalRemovesTheChildsPhotosFromOtherFamiliesAlerts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Admin.Put("/students/"+camp.Student.ID, JSON{"name": "김서연", "photoConsent": true}).RequireSuccess()
	createBatchWithCaptionedPortrait(camp)
	require.Equal(t, []string{"새 사진 2장 서연이 생일"}, listPhotoAlertTexts(camp.OtherParent))

	camp.Admin.Put("/students/"+camp.Student.ID, JSON{"name": "김서연", "photoConsent": false}).RequireSuccess()

	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.OtherParent))
}

func TestLinkRestoresARemovedLink(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.RemoveLink(camp.Student, camp.Parent)

	camp.Admin.Put("/students/"+camp.Student.ID+"/parents/"+camp.Parent.ID, nil).RequireSuccess()

	camp.Parent.Get("/students/" + camp.Student.ID).RequireSuccess()
}

func TestTeacherCannotBeLinkedAsAParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.Admin.Put("/students/"+camp.Student.ID+"/parents/"+camp.OtherTeacher.ID, nil).RequireProblem(http.StatusUnprocessableEntity, "role_mismatch")
}

func TestTeacherAssignmentCoversManyStudents(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	input := JSON{"teacherId": camp.KoreanTeacher.ID, "studentIds": []string{camp.Student.ID, camp.OtherStudent.ID}}

	camp.Admin.Post("/office/assign-teacher", input).RequireSuccess()
	assert.Len(t, DecodeItems[portal.StudentView](camp.KoreanTeacher.Get("/students")), 2)
	camp.Admin.Post("/office/unassign-teacher", input).RequireSuccess()
	assert.Empty(t, DecodeItems[portal.StudentView](camp.KoreanTeacher.Get("/students")))
}

func TestAuditLogShowsCurrentNames(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Admin.Delete("/students/" + camp.Student.ID + "/parents/" + camp.Parent.ID).RequireSuccess()
	camp.Parent.Patch("/me", JSON{"displayName": "이수정"}).RequireSuccess()

	entries := DecodeItems[portal.AuditView](camp.Admin.Get("/audit-entries?recordId=" + camp.Parent.ID))

	require.Len(t, entries, 1)
	entry := entries[0]
	assert.Equal(t, []string{"unlink_parent", "정다혜", "김서연", "이수정"}, []string{entry.Action, *entry.ActorName, *entry.TargetName, *entry.RelatedName})
}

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
