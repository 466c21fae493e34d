package api_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	. "anbu/server/internal/servertest"
)

// privateText is in every record that belongs to one child. No outsider may ever receive it.
const privateText = "private-text"

// accessActor is a set of the users that the access matrix tries.
type accessActor uint

const (
	parent accessActor = 1 << iota
	koreanTeacher
	foreignTeacher
	admin
	// The next three belong to the same session, but to another child.
	otherParent
	otherKoreanTeacher
	otherForeignTeacher
	// The next two belong to another session.
	otherSessionParent
	otherSessionTeacher
	// The next two were linked to the child, and no longer are.
	unlinkedParent
	unassignedTeacher

	teachers        = koreanTeacher | foreignTeacher
	staff           = teachers | admin
	childMembers    = parent | staff
	sessionTeachers = teachers | otherKoreanTeacher | otherForeignTeacher
	sessionMembers  = childMembers | otherParent | sessionTeachers
	allTeachers     = sessionTeachers | otherSessionTeacher | unassignedTeacher
	everyone        = sessionMembers | allTeachers | otherSessionParent | unlinkedParent
)

// accessFixture is a camp with one record of each type about Student.
type accessFixture struct {
	Camp
	t       *testing.T
	clients map[accessActor]Client
	// deactivated is still linked to the child, and holds a token from before.
	deactivated Client
	// ids replaces each {name} in a path or a body.
	ids map[string]string
}

var placeholderPattern = regexp.MustCompile(`\{(\w+)\}`)

func startAccessFixture(t *testing.T) accessFixture {
	t.Helper()
	f := createAccessUsers(t)
	f.createRecords()
	return f
}

func createAccessUsers(t *testing.T) accessFixture {
	camp := StartCamp(t)
	f := accessFixture{Camp: camp, t: t, clients: map[accessActor]Client{
		parent: camp.Parent, koreanTeacher: camp.KoreanTeacher, foreignTeacher: camp.ForeignTeacher, admin: camp.Admin,
		otherParent: camp.OtherParent, otherKoreanTeacher: camp.OtherTeacher,
		otherForeignTeacher: camp.CreateUser("other-foreign-teacher@example.com", "Paolo", model.RoleForeignTeacher),
		otherSessionParent:  camp.CreateUser("other-session-parent@example.com", "Other Session", model.RoleParent),
		otherSessionTeacher: camp.CreateUser("other-session-teacher@example.com", "Other Session", model.RoleForeignTeacher),
		unlinkedParent:      camp.CreateUser("unlinked-parent@example.com", "Unlinked", model.RoleParent),
		unassignedTeacher:   camp.CreateUser("unassigned-teacher@example.com", "Unassigned", model.RoleKoreanTeacher),
	}}
	f.deactivated = camp.CreateUser("deactivated@example.com", "Deactivated", model.RoleParent)
	camp.CreateStudent(camp.Session, "이하준", "Hajun", f.clients[otherForeignTeacher])
	camp.CreateStudent(camp.CreateSession("2027-01-11", "2027-02-07"), "송다인", "Dain", f.clients[otherSessionParent], f.clients[otherSessionTeacher])
	endedSession := camp.CreateSession("2026-01-05", "2026-02-01")
	camp.CreateStudent(endedSession, "홍도윤", "Doyun", camp.ForeignTeacher)
	for _, member := range []Client{f.clients[unlinkedParent], f.clients[unassignedTeacher], f.deactivated} {
		camp.InsertRecord(&model.StudentLink{ID: model.NewID(), StudentID: camp.Student.ID, UserID: member.ID})
	}
	f.ids = map[string]string{
		"session": camp.Session.ID, "endedSession": endedSession.ID, "student": camp.Student.ID,
		"parent": camp.Parent.ID, "otherParent": camp.OtherParent.ID, "deactivated": f.deactivated.ID,
		"foreignTeacher": camp.ForeignTeacher.ID, "private": privateText,
	}
	return f
}

// createRecords ends the links and the account last, so that those users hold alerts about the records.
func (f accessFixture) createRecords() {
	f.createRecord("update", f.KoreanTeacher, "/updates", `{"kind":"life","body":"{private}","urgent":true,"imageKeys":["{upload}"],"recipients":[{"studentId":"{student}"}]}`)
	f.createRecord("comment", f.Parent, "/comments", `{"targetType":"update","targetId":"{update}","body":"{private}"}`)
	f.createRecord("thread", f.Parent, "/threads", `{"studentId":"{student}","category":"question","title":"{private}","body":"{private}","imageKey":"{upload}"}`)
	f.createRecord("allowance", f.KoreanTeacher, "/allowance-entries", `{"weekStart":"2027-01-04","entries":[{"studentId":"{student}","paid":1000,"spent":0,"note":"{private}"}]}`)
	f.createRecord("document", f.Parent, "/documents", `{"studentId":"{student}","type":"e_ticket","title":"{private}","fileKey":"{upload}"}`)
	f.createRecord("notice", f.Admin, "/notices", `{"sessionId":"{session}","title":"Notice","body":"Notice"}`)
	f.createRecord("batch", f.KoreanTeacher, "/photo-batches", `{"sessionId":"{session}","photos":[{"imageKey":"{upload}","studentIds":["{student}"]}]}`)
	f.createRecord("endedMission", f.Admin, "/missions", `{"sessionId":"{endedSession}","weekNo":2,"title":"Old","body":"Old","opensAt":"2026-02-09T00:00:00Z","dueAt":"2026-02-15T00:00:00Z"}`)
	f.createRecord("mission", f.ForeignTeacher, "/missions", `{"sessionId":"{session}","weekNo":1,"title":"Week 1","body":"Write","attachmentKeys":["{upload}"],"opensAt":"2027-01-15T00:00:00Z","dueAt":"2027-02-07T00:00:00Z"}`)
	f.createRecord("futureMission", f.ForeignTeacher, "/missions", `{"sessionId":"{session}","weekNo":3,"title":"Week 3","body":"Write","attachmentKeys":["{upload}"],"opensAt":"2027-02-15T00:00:00Z","dueAt":"2027-02-21T00:00:00Z"}`)
	f.ids["submission"] = f.selectValue("SELECT id FROM submissions WHERE mission_id = ? AND student_id = ?", f.ids["mission"], f.Student.ID)
	f.createRecord("answer", f.Parent, "/answers", `{"submissionId":"{submission}","answer":"{private}","imageKeys":["{upload}"]}`)
	f.createRecord("lesson", f.ForeignTeacher, "/lessons", `{"studentId":"{student}","startAt":"2027-01-20T10:00:00Z","durationMin":25}`)
	f.createRecord("pastLesson", f.ForeignTeacher, "/lessons", `{"studentId":"{student}","startAt":"2027-01-15T04:30:00Z","durationMin":25}`)
	f.AdvanceClock(2 * time.Hour)
	f.ForeignTeacher.Upload("/lessons/"+f.ids["pastLesson"]+"/recording", "lesson.mp4", buildLessonMP4(16)).RequireSuccess()
	f.send(f.Parent, http.MethodPut, "/students/{student}/health-note", `{"allergies":"{private}","medication":"","revision":0}`).RequireSuccess()
	f.send(f.Parent, http.MethodPut, "/students/{student}/avatar", `{"avatarKey":"{upload}"}`).RequireSuccess()
	f.ids["photo"] = f.selectValue("SELECT id FROM photos")
	f.ids["alert"] = f.Parent.ListAlerts()[0].ID

	f.RemoveLink(f.Student, f.clients[unlinkedParent])
	f.RemoveLink(f.Student, f.clients[unassignedTeacher])
	f.Admin.Post("/users/"+f.deactivated.ID+"/deactivate", nil).RequireSuccess()
}

// createRecord stores the first id in the response under name.
func (f accessFixture) createRecord(name string, client Client, path, body string) {
	f.t.Helper()
	response := f.send(client, http.MethodPost, path, body)
	response.RequireSuccess()
	f.ids[name] = regexp.MustCompile(`"id":"([^"]+)"`).FindStringSubmatch(string(response.Body))[1]
}

func (f accessFixture) selectValue(query string, arguments ...any) string {
	var value string
	require.NoError(f.t, f.Portal.Database.Reader.Raw(query, arguments...).Scan(&value).Error)
	require.NotEmpty(f.t, value, query)
	return value
}

// send fills in the placeholders. {upload} is a new upload by client, if the client can make one.
func (f accessFixture) send(client Client, method, path, body string) Response {
	fill := func(template string) string {
		return placeholderPattern.ReplaceAllStringFunc(template, func(placeholder string) string {
			name := strings.Trim(placeholder, "{}")
			if name == "upload" {
				var upload model.Media
				_ = json.Unmarshal(client.Upload("/media", "photo.jpg", EncodeJPEG(f.t, 8, 8)).Body, &upload)
				return upload.Key
			}
			require.Contains(f.t, f.ids, name)
			return f.ids[name]
		})
	}
	if content, isFile := accessFiles[body]; isFile {
		return client.Upload(fill(path), body, content)
	}
	if body == "" {
		return client.SendRaw(method, fill(path), "", nil)
	}
	return client.SendRaw(method, fill(path), "application/json", strings.NewReader(fill(body)))
}

// accessFiles holds the uploads that a row can name as its body.
var accessFiles = map[string][]byte{
	"ticket.pdf": []byte("%PDF-1.7\n"),
	"lesson.mp4": buildLessonMP4(16),
	"roster.csv": []byte("Student ID,Name,Grade,Parent email\n2001,Alex,4,alex-parent@example.com\n"),
}
