package api_test

import (
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func requestDeletionCode(camp Camp, client Client) string {
	client.Post("/me/deletion-code", nil).RequireSuccess()
	return readLatestCode(camp)
}

func deleteOwnAccount(camp Camp, client Client) {
	client.Post("/me/deletion", JSON{"code": requestDeletionCode(camp, client)}).RequireSuccess()
}

func TestAccountDeletionRevokesTheTokenAndClosesTheSocket(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.Parent.ConnectSocket()

	deleteOwnAccount(camp, camp.Parent)

	socket.RequireClosed()
	camp.Parent.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestIncorrectDeletionCodeKeepsTheUserSignedIn(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := buildIncorrectCode(requestDeletionCode(camp, camp.Parent))

	camp.Parent.Post("/me/deletion", JSON{"code": code}).RequireProblem(http.StatusUnprocessableEntity, "code_incorrect")

	camp.Parent.Get("/me").RequireSuccess()
}

func TestSignInCodeDoesNotDeleteAnAccount(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := requestCode(camp, camp.Parent.Email)

	camp.Parent.Post("/me/deletion", JSON{"code": code}).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestAccountDeletionEmptiesEveryTableThatBelongsToTheUser(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID)
	camp.KoreanTeacher.Post("/receipts/reminders", target).RequireSuccess()
	camp.Parent.WithHeader("Idempotency-Key", "first").PostComment(target, "감사합니다").RequireSuccess()
	camp.Parent.Put("/me/device-token", JSON{"token": "abcd", "platform": "ios"}).RequireSuccess()
	requestCode(camp, camp.Parent.Email)
	camp.Parent.Post("/openings", target).RequireSuccess()
	var references []struct{ TableName, ColumnName string }
	require.NoError(t, camp.Portal.Database.Reader.Raw(`
		SELECT owner.name AS table_name, reference."from" AS column_name
		FROM sqlite_schema owner, pragma_foreign_key_list(owner.name) reference
		WHERE reference."table" = 'users' AND reference.on_delete = 'CASCADE'`).Scan(&references).Error)

	deleteOwnAccount(camp, camp.Parent)

	require.NotEmpty(t, references)
	for _, reference := range references {
		assert.Zero(t, camp.CountRows(reference.TableName+" WHERE "+reference.ColumnName+" = '"+camp.Parent.ID+"'"), reference.TableName)
	}
}

func TestAccountDeletionLeavesNoNameOrEmailInTheDatabaseFiles(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	camp.Parent.PostComment(target, "감사합니다").RequireSuccess()
	camp.OtherParent.Patch("/me", JSON{"displayName": "Remaining Name"}).RequireSuccess()
	camp.Parent.Patch("/me", JSON{"displayName": "Changed Name"}).RequireSuccess()
	require.NoError(t, camp.Portal.Database.Writer.Model(&camp.OtherParent.User).Update("email", "other@example.com").Error)

	deleteOwnAccount(camp, camp.Parent)

	var stored []byte
	for _, name := range []string{"anbu.db", "anbu.db-wal"} {
		content, err := os.ReadFile(filepath.Join(camp.Config.DataDirectory, name))
		require.NoError(t, err)
		stored = append(stored, content...)
	}
	names := regexp.MustCompile("Remaining Name|Changed Name|"+camp.Parent.DisplayName+"|"+camp.Parent.Email).FindAllString(string(stored), -1)
	require.NotEmpty(t, names)
	assert.Subset(t, []string{"Remaining Name"}, names)
}

func TestAccountDeletionKeepsOnlyTheFilesThatRecordsHold(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	avatarKey, unattachedKey, postedKey := teacher.UploadImage(), teacher.UploadImage(), teacher.UploadImage()
	teacher.Patch("/me", JSON{"avatarKey": avatarKey}).RequireSuccess()
	camp.PostUpdate("Swam today", postedKey)

	deleteOwnAccount(camp, teacher)

	assert.NoFileExists(t, camp.Portal.Files.GetPath(avatarKey))
	assert.NoFileExists(t, camp.Portal.Files.GetPath(unattachedKey))
	camp.Parent.Get("/media/" + postedKey).RequireSuccess()
}

func TestCommentOfADeletedAccountIsAnonymous(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	camp.Parent.Patch("/me", JSON{"avatarKey": camp.Parent.UploadImage()}).RequireSuccess()
	camp.Parent.PostComment(target, "감사합니다").RequireSuccess()

	deleteOwnAccount(camp, camp.Parent)

	comments := DecodeItems[portal.CommentView](camp.KoreanTeacher.Get("/comments?targetType=update&targetId=" + target.ID))
	require.Len(t, comments, 1)
	assert.Equal(t, "감사합니다", comments[0].Body)
	assert.Equal(t, model.Author{Role: model.RoleParent}, comments[0].Author)
	assert.Equal(t, "탈퇴한 사용자", camp.KoreanTeacher.ListAlerts()[0].Detail)
}

func TestEmailOfADeletedAccountCanBeRegisteredAgain(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	deleteOwnAccount(camp, camp.Parent)

	registered := camp.CreateUser(camp.Parent.Email, "이수진", model.RoleParent)

	verifyCode(camp, registered.Email, requestCode(camp, registered.Email)).RequireSuccess()
	registered.Get("/students/" + camp.Student.ID).RequireNotFound()
}

func TestLastAdminGetsNoDeletionCode(t *testing.T) {
	t.Parallel()

	StartCamp(t).Admin.Post("/me/deletion-code", nil).RequireProblem(http.StatusConflict, "last_admin")
}

func TestAdminWhoBecameTheLastCannotUseAnEarlierDeletionCode(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	secondAdmin := camp.CreateUser("second-admin@example.com", "Second", model.RoleAdmin)
	code := requestDeletionCode(camp, camp.Admin)
	deleteOwnAccount(camp, secondAdmin)

	camp.Admin.Post("/me/deletion", JSON{"code": code}).RequireProblem(http.StatusConflict, "last_admin")
}

func TestWriteInFlightIsRefusedOnceItsUserIsDeactivated(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	authenticatedUser := camp.Parent.User
	camp.Admin.Post("/users/"+authenticatedUser.ID+"/deactivate", nil).RequireSuccess()

	_, err := camp.Portal.EditProfile(t.Context(), authenticatedUser, portal.ProfileInput{DisplayName: new("Changed")})

	assert.ErrorIs(t, err, model.ErrUnauthenticated)
}

func TestAccountDeletionKeepsTheTitlesInSentAlerts(t *testing.T) {
	t.Parallel()
	f := startHomeSchool(t)
	f.createMission(1)
	createThreadAs(f.ForeignTeacher, f.Student, "Passport")

	deleteOwnAccount(f.Camp, f.ForeignTeacher)

	alerts := f.Parent.ListAlerts()
	require.Len(t, alerts, 2)
	assert.Equal(t, []string{"Passport", "1주차 · Back Home"}, []string{alerts[0].Detail, alerts[1].Detail})
}
