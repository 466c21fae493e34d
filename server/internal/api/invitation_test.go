package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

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
