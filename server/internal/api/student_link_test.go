package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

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
