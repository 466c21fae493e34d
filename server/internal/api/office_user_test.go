package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func createOfficeParent(camp Camp, email string, child model.Student) portal.AccountDetail {
	return Decode[portal.AccountDetail](camp.Admin.Post("/users", JSON{
		"email": email, "displayName": "문정아", "role": "parent", "studentIds": []string{child.ID},
	}))
}

func editOfficeParent(camp Camp, email, role string) Response {
	return camp.Admin.Put("/users/"+camp.Parent.ID, JSON{"email": email, "displayName": "이수진", "role": role})
}

func TestNewUserListsItsChildren(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	parent := createOfficeParent(camp, "New@Example.com", camp.Student)

	assert.Equal(t, "new@example.com", parent.Email)
	assert.Equal(t, []portal.AccountStudent{{Student: camp.Student, SessionName: camp.Session.Name}}, parent.Students)
}

func TestUserListFilters(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Admin.Post("/users/"+camp.OtherTeacher.ID+"/deactivate", nil).RequireSuccess()

	for query, expectedCount := range map[string]int{
		"": 6, "role=teacher": 3, "role=teacher&status=active": 2, "status=deactivated": 1, "search=OTHER-": 2, "sessionId=" + camp.Session.ID: 5,
	} {
		assert.Len(t, DecodeItems[portal.AccountRow](camp.Admin.Get("/users?"+query)), expectedCount, query)
	}
}

func TestOfficeRefusesAnInvalidOrTakenEmail(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	editOfficeParent(camp, "sujin@naver", "parent").RequireProblem(http.StatusUnprocessableEntity, "invalid_email")
	editOfficeParent(camp, "Admin@example.com", "parent").RequireProblem(http.StatusConflict, "email_taken")
	camp.Parent.Get("/me").RequireSuccess()
}

func TestRoleOfAUserInUseIsFixed(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	editOfficeParent(camp, camp.Parent.Email, "admin").RequireProblem(http.StatusConflict, "role_locked")
}

func TestEmailChangeRevokesLoginsAndCodes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := requestCode(camp, camp.Parent.Email)

	editOfficeParent(camp, "sujin@example.com", "parent").RequireSuccess()

	camp.Parent.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	verifyCode(camp, "sujin@example.com", code).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestDeactivationEndsSocketsAndPushes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Put("/me/device-token", JSON{"token": "phone", "platform": "ios"}).RequireSuccess()
	socket := camp.Parent.ConnectSocket()

	camp.Admin.Post("/users/"+camp.Parent.ID+"/deactivate", nil).RequireSuccess()

	socket.RequireClosed()
	assert.Zero(t, camp.CountRows("device_tokens"))
}

func TestReactivationAllowsANewSignInOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Admin.Post("/users/"+camp.Parent.ID+"/deactivate", nil).RequireSuccess()

	camp.Admin.Post("/users/"+camp.Parent.ID+"/reactivate", nil).RequireSuccess()

	camp.Parent.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	camp.NewClient("").Post("/auth/request-code", JSON{"email": camp.Parent.Email}).RequireSuccess()
}

func TestLastAdminCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	second := camp.CreateUser("second@example.com", "Second", model.RoleAdmin)

	camp.Admin.Post("/users/"+second.ID+"/deactivate", nil).RequireSuccess()
	camp.Admin.Post("/users/"+camp.Admin.ID+"/deactivate", nil).RequireProblem(http.StatusConflict, "last_admin")
}

func TestOfficeCannotSeeOrEditADeletedAccount(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	deleteOwnAccount(camp, camp.Parent)

	assert.Len(t, DecodeItems[portal.AccountRow](camp.Admin.Get("/users?role=parent")), 1)
	camp.Admin.Get("/users/" + camp.Parent.ID).RequireNotFound()
	camp.Admin.Post("/users/"+camp.Parent.ID+"/reactivate", nil).RequireNotFound()
	editOfficeParent(camp, "sujin@example.com", "parent").RequireNotFound()
}
