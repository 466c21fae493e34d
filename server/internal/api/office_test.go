package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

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
