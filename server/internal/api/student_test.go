package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func getHome(reader Client, student model.Student) portal.Home {
	return Decode[portal.Home](reader.Get("/students/" + student.ID + "/home"))
}

func TestStudentListHoldsOnlyLinkedChildren(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	students := DecodeItems[portal.StudentView](camp.Parent.Get("/students"))

	require.Len(t, students, 1)
	assert.ElementsMatch(t, []string{camp.KoreanTeacher.ID, camp.ForeignTeacher.ID}, students[0].AssignedTeacherIDs)
}

func TestHomeCountsUnreadAlertsOfOneChild(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	sibling := camp.CreateStudent(camp.Session, "김민준", "Minjun", camp.Parent)

	camp.PostUpdate("Swam today")

	assert.Equal(t, map[model.Section]int{model.SectionLife: 1}, getHome(camp.Parent, camp.Student).UnreadCounts)
	assert.Empty(t, getHome(camp.Parent, sibling).UnreadCounts)
}

func TestHomeShowsThePhaseAndTheLatestUpdate(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.PostUpdate("Earlier")
	latest := camp.PostUpdate("Later")

	home := getHome(camp.Parent, camp.Student)

	assert.Equal(t, model.PhaseCamp, home.Student.Session.Phase)
	assert.Equal(t, &latest, home.LatestUpdate)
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

func TestStudentAvatarIsVisibleOnlyToTheChildsReaders(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	student := Decode[portal.StudentView](camp.Parent.Put("/students/"+camp.Student.ID+"/avatar", JSON{"avatarKey": camp.Parent.UploadImage()}))

	camp.ForeignTeacher.Get(*student.AvatarURL).RequireSuccess()
	camp.OtherParent.Get(*student.AvatarURL).RequireNotFound()
}

func TestStudentAvatarIsSetOnlyByAParentOrAnAdmin(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/students/" + camp.Student.ID + "/avatar"

	camp.Admin.Put(path, JSON{"avatarKey": camp.Admin.UploadImage()}).RequireSuccess()
	camp.KoreanTeacher.Put(path, JSON{"avatarKey": ""}).RequireForbidden()
	camp.OtherParent.Put(path, JSON{"avatarKey": ""}).RequireNotFound()
}

func TestStudentAvatarRemovalDeletesTheImage(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/students/" + camp.Student.ID + "/avatar"
	camp.Parent.Put(path, JSON{"avatarKey": camp.Parent.UploadImage()}).RequireSuccess()

	assert.Nil(t, Decode[portal.StudentView](camp.Parent.Put(path, JSON{"avatarKey": ""})).AvatarURL)
	assert.Zero(t, camp.CountRows("media"))
}

func TestOfficeConsentChangeReachesAnotherAdmin(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.CreateUser("second-admin@example.com", "오세진", model.RoleAdmin).ConnectSocket()

	camp.Admin.Put("/students/"+camp.Student.ID, JSON{"name": "김서연", "photoConsent": true}).RequireSuccess()

	assert.Equal(t, model.TargetStudent.WithID(camp.Student.ID), WaitForEvent[model.Target](socket, "record:changed"))
}
