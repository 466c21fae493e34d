package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func startUpdateDiscussion(t *testing.T) (Camp, model.Target) {
	t.Helper()
	camp := StartCamp(t)
	return camp, model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID)
}

func TestCommentIsListedForBothSides(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)

	comment := Decode[portal.CommentView](camp.Parent.PostComment(target, "감사합니다"))

	for _, reader := range []Client{camp.Parent, camp.KoreanTeacher} {
		assert.Equal(t, []portal.CommentView{comment}, DecodeItems[portal.CommentView](reader.Get("/comments?targetType=update&targetId="+target.ID)))
	}
}

func TestParentCommentAlertsOnlyTheAuthor(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)

	camp.Parent.PostComment(target, "감사합니다").RequireSuccess()

	require.Len(t, camp.KoreanTeacher.ListAlerts(), 1)
	assert.Equal(t, target.ID, camp.KoreanTeacher.ListAlerts()[0].TargetID)
	assert.Empty(t, camp.ForeignTeacher.ListAlerts())
	assert.Empty(t, camp.Admin.ListAlerts())
}

func TestCommentAlertsTheOtherTeachersOnceTheAuthorIsUnassigned(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	camp.RemoveLink(camp.Student, camp.KoreanTeacher)

	camp.Parent.PostComment(target, "감사합니다").RequireSuccess()

	assert.Len(t, camp.ForeignTeacher.ListAlerts(), 1)
	assert.Empty(t, camp.KoreanTeacher.ListAlerts())
}

func TestReplayedCommentExistsOnceWithOneAlert(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	sender := camp.Parent.WithHeader("Idempotency-Key", "outbox-item-1")

	first := Decode[portal.CommentView](sender.PostComment(target, "감사합니다"))
	replayed := Decode[portal.CommentView](sender.PostComment(target, "감사합니다"))

	assert.Equal(t, first, replayed)
	assert.Equal(t, 1, camp.CountRows("comments"))
	assert.Len(t, camp.KoreanTeacher.ListAlerts(), 1)
}

func TestIdempotencyKeyWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	sender := camp.Parent.WithHeader("Idempotency-Key", "outbox-item-1")
	sender.PostComment(target, "First").RequireSuccess()

	sender.PostComment(target, "Second").RequireProblem(http.StatusConflict, "idempotency_conflict")
}

func TestOtherFamilyCannotReadOrWriteComments(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	comment := Decode[portal.CommentView](camp.Parent.PostComment(target, "감사합니다"))

	camp.OtherParent.PostComment(target, "Hello").RequireNotFound()
	camp.OtherParent.Get("/comments?targetType=update&targetId=" + target.ID).RequireNotFound()
	camp.OtherParent.Delete("/comments/" + comment.ID).RequireNotFound()
}

func TestOnlyItsAuthorEditsAComment(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	path := "/comments/" + Decode[portal.CommentView](camp.Parent.PostComment(target, "Before")).ID

	camp.KoreanTeacher.Put(path, JSON{"body": "After"}).RequireForbidden()
	assert.Equal(t, "After", Decode[portal.CommentView](camp.Parent.Put(path, JSON{"body": "After"})).Body)
}

func TestCommentEditWindowClosesAfterOneDay(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	path := "/comments/" + Decode[portal.CommentView](camp.Parent.PostComment(target, "Before")).ID

	camp.AdvanceClock(24*time.Hour + time.Millisecond)

	camp.Parent.Put(path, JSON{"body": "Later"}).RequireProblem(http.StatusConflict, "edit_window_closed")
}

func TestEditedCommentLosesItsTranslation(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	path := "/comments/" + Decode[portal.CommentView](camp.Parent.PostComment(target, "감사합니다")).ID
	require.NotNil(t, Decode[portal.CommentView](camp.KoreanTeacher.Put(path+"/translation", JSON{"translation": "Thank you"})).Translation)

	camp.Parent.Put(path, JSON{"body": "약은 먹었나요?"}).RequireSuccess()

	assert.Equal(t, 1, camp.CountRows("comments WHERE translation IS NULL"))
}

func TestRemovingACommentRemovesItsAlert(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	comment := Decode[portal.CommentView](camp.Parent.PostComment(target, "감사합니다"))

	camp.Parent.Delete("/comments/" + comment.ID).RequireSuccess()

	assert.Empty(t, camp.KoreanTeacher.ListAlerts())
}

func TestCommentIsRefusedAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	camp.EndSession()

	camp.Parent.PostComment(target, "감사합니다").RequireProblem(http.StatusConflict, "session_ended")
}
