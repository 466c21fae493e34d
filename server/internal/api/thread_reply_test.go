package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func recordThreadOpening(reader Client, thread model.Target) {
	reader.Post("/openings", portal.OpeningInput{TargetType: thread.Type, TargetID: thread.ID, IncludesComments: true}).RequireSuccess()
}

func TestThreadIsAnsweredByATeacherAndReopenedByTheParent(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	camp.KoreanTeacher.PostComment(thread, "먹였어요").RequireSuccess()
	assert.Equal(t, model.ThreadAnswered, getThreadAs(camp.Parent, thread).Status)

	camp.Parent.PostComment(thread, "저녁에도 부탁드려요").RequireSuccess()
	reopened := getThreadAs(camp.Parent, thread)
	assert.Equal(t, model.ThreadOpen, reopened.Status)
	assert.Equal(t, 2, reopened.ReplyCount)
}

func TestThreadThatIsClosedReopensOnlyOnAParentsReply(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	putThreadStatus(camp.KoreanTeacher, thread, model.ThreadClosed).RequireSuccess()

	camp.KoreanTeacher.PostComment(thread, "먹였어요").RequireSuccess()
	assert.Equal(t, model.ThreadClosed, getThreadAs(camp.Parent, thread).Status)

	camp.Parent.PostComment(thread, "저녁에도 부탁드려요").RequireSuccess()
	assert.Equal(t, model.ThreadOpen, getThreadAs(camp.Parent, thread).Status)
}

func TestThreadReopensOnceItsLastAnswerIsRemoved(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	first := Decode[portal.CommentView](camp.KoreanTeacher.PostComment(thread, "먹였어요"))
	second := Decode[portal.CommentView](camp.KoreanTeacher.PostComment(thread, "열은 없어요"))

	camp.KoreanTeacher.Delete("/comments/" + first.ID).RequireSuccess()
	assert.Equal(t, model.ThreadAnswered, getThreadAs(camp.Parent, thread).Status)

	camp.KoreanTeacher.Delete("/comments/" + second.ID).RequireSuccess()
	assert.True(t, getThreadAs(camp.KoreanTeacher, thread).NeedsAnswer)
}

func TestClosedThreadStaysClosedWhenItsAnswerIsRemoved(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	answer := Decode[portal.CommentView](camp.KoreanTeacher.PostComment(thread, "먹였어요"))
	putThreadStatus(camp.Parent, thread, model.ThreadClosed).RequireSuccess()

	camp.KoreanTeacher.Delete("/comments/" + answer.ID).RequireSuccess()

	assert.Equal(t, model.ThreadClosed, getThreadAs(camp.Parent, thread).Status)
}

func TestThreadByStaffNeedsAnAnswerFromTheParentsFirstReply(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	created := createThreadAs(camp.KoreanTeacher, camp.Student, "여권 사본")
	thread := model.TargetThread.WithID(created.ID)
	assert.False(t, created.NeedsAnswer)
	camp.AdvanceClock(time.Hour)

	reply := Decode[portal.CommentView](camp.Parent.PostComment(thread, "어디로 보낼까요?"))

	replied := getThreadAs(camp.KoreanTeacher, thread)
	assert.True(t, replied.NeedsAnswer)
	assert.Equal(t, reply.CreatedAt, replied.OpenedAt)
}

func TestThreadReplyPublishesTheReplyAndTheStatusChange(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	parentSocket, outsiderSocket := camp.Parent.ConnectSocket(), camp.OtherParent.ConnectSocket()

	reply := Decode[portal.CommentView](camp.KoreanTeacher.PostComment(thread, "먹였어요"))

	assert.Equal(t, thread, WaitForEvent[model.Target](parentSocket, "record:changed"))
	assert.Equal(t, reply, WaitForEvent[portal.CommentView](parentSocket, "thread:reply"))
	assert.Empty(t, camp.OtherParent.DrainEvents(outsiderSocket))
}

func TestThreadReplyAlertsTheParentAndTheOtherTeacher(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	camp.KoreanTeacher.PostComment(thread, "먹였어요").RequireSuccess()

	assert.Equal(t, "서연이에 대한 요청에 답글이 달렸어요", camp.Parent.ListAlerts()[0].Title)
	assert.Equal(t, "New reply to a request about Seoyeon", camp.ForeignTeacher.ListAlerts()[0].Title)
	assert.Equal(t, 2, camp.CountRows("alerts WHERE comment_id IS NOT NULL"))
}

func TestThreadReplyAlertsAnAdminWhoReplied(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	uninvolvedAdmin := camp.CreateUser("second-admin@example.com", "오세진", model.RoleAdmin)
	camp.Admin.PostComment(thread, "사무실에서 확인할게요").RequireSuccess()

	camp.Parent.PostComment(thread, "감사합니다").RequireSuccess()

	assert.Len(t, camp.Admin.ListAlerts(), 1)
	assert.Empty(t, uninvolvedAdmin.ListAlerts())
}

func TestThreadReplyAlertsTheAdminWhoCreatedIt(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	thread := model.TargetThread.WithID(createThreadAs(camp.Admin, camp.Student, "여권 사본").ID)

	camp.Parent.PostComment(thread, "보냈어요").RequireSuccess()

	assert.Len(t, camp.Admin.ListAlerts(), 1)
}

func TestThreadIsSeenWhenStaffLastOpenedIt(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	recordThreadOpening(camp.Parent, thread)
	assert.Nil(t, getThreadAs(camp.Parent, thread).SeenAt)

	recordThreadOpening(camp.KoreanTeacher, thread)
	camp.AdvanceClock(time.Minute)
	recordThreadOpening(camp.ForeignTeacher, thread)

	assert.Equal(t, new(model.NewInstant(camp.Clock.Now())), getThreadAs(camp.Parent, thread).SeenAt)
}

func TestThreadIsUnseenAfterAParentsReply(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	recordThreadOpening(camp.KoreanTeacher, thread)
	camp.AdvanceClock(time.Minute)

	camp.Parent.PostComment(thread, "저녁에도 부탁드려요").RequireSuccess()

	assert.Nil(t, getThreadAs(camp.Parent, thread).SeenAt)
}

func TestThreadIsUnseenAfterAnEditThatChangesIt(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)
	recordThreadOpening(camp.KoreanTeacher, thread)
	camp.AdvanceClock(time.Minute)

	assert.NotNil(t, Decode[portal.ThreadView](camp.Parent.Put("/threads/"+thread.ID, buildThreadContent("감기약"))).SeenAt)
	assert.Nil(t, Decode[portal.ThreadView](camp.Parent.Put("/threads/"+thread.ID, buildThreadContent("해열제"))).SeenAt)
}

func TestThreadIsUnreadForEachUserUntilOpened(t *testing.T) {
	t.Parallel()
	camp, thread := startCampWithThread(t)

	recordThreadOpening(camp.KoreanTeacher, thread)

	assert.False(t, getThreadAs(camp.KoreanTeacher, thread).HasUnread)
	assert.True(t, getThreadAs(camp.ForeignTeacher, thread).HasUnread)
}
