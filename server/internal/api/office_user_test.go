package api_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
	anonymous := camp.NewClient("")
	anonymous.Post("/auth/request-code", JSON{"email": camp.Parent.Email}).RequireSuccess()
	code := regexp.MustCompile(`\d{6}`).FindString(camp.Mailbox.ListMessages()[0].Body)

	editOfficeParent(camp, "sujin@example.com", "parent").RequireSuccess()

	camp.Parent.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	anonymous.Post("/auth/verify", JSON{"email": "sujin@example.com", "code": code}).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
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
	require.NoError(t, camp.Portal.Database.Writer.Model(&camp.Parent.User).Update("erased_at", 1).Error)

	assert.Len(t, DecodeItems[portal.AccountRow](camp.Admin.Get("/users?role=parent")), 1)
	camp.Admin.Get("/users/" + camp.Parent.ID).RequireNotFound()
	camp.Admin.Post("/users/"+camp.Parent.ID+"/reactivate", nil).RequireNotFound()
	editOfficeParent(camp, "sujin@example.com", "parent").RequireNotFound()
}

func TestInvitationIsInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for greeting, invitee := range map[string]Client{"안녕하세요, 이수진님": camp.Parent, "Hello Maria": camp.ForeignTeacher} {
		assert.NotNil(t, Decode[portal.AccountDetail](camp.Admin.Post("/users/"+invitee.ID+"/invitation", nil)).InvitedAt)
		message := camp.Mailbox.ListMessages()[0]
		assert.Equal(t, invitee.Email, message.To)
		assert.Contains(t, message.Body, greeting)
	}
}

func TestSessionInvitationsReachEachUninvitedParentOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/sessions/" + camp.Session.ID + "/invitations?limit=1"

	first := Decode[portal.Page[portal.InvitationResult]](camp.Admin.Post(path, nil))
	second := Decode[portal.Page[portal.InvitationResult]](camp.Admin.Post(path+"&cursor="+first.NextCursor, nil))

	assert.Equal(t, []string{camp.Parent.ID, camp.OtherParent.ID}, []string{first.Items[0].UserID, second.Items[0].UserID})
	assert.Empty(t, DecodeItems[portal.InvitationResult](camp.Admin.Post(path, nil)))
	assert.Len(t, camp.Mailbox.ListMessages(), 2)
}

func TestFailedInvitationIsReportedAndNotRecorded(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Mailbox.Close()

	camp.Admin.Post("/users/"+camp.Parent.ID+"/invitation", nil).RequireProblem(http.StatusServiceUnavailable, "mail_unavailable")
	results := DecodeItems[portal.InvitationResult](camp.Admin.Post("/sessions/"+camp.Session.ID+"/invitations", nil))

	require.Len(t, results, 2)
	assert.False(t, results[0].Sent || results[1].Sent)
	assert.Zero(t, camp.CountRows("users WHERE invited_at IS NOT NULL"))
}

func TestRefusedAddressFailsOnlyItsOwnInvitation(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	createOfficeParent(camp, "mistyped@example.invalid", camp.Student)

	results := DecodeItems[portal.InvitationResult](camp.Admin.Post("/sessions/"+camp.Session.ID+"/invitations", nil))

	require.Len(t, results, 3)
	assert.Equal(t, []bool{true, true, false}, []bool{results[0].Sent, results[1].Sent, results[2].Sent})
}
