package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

func TestSocketReceivesTheNewAlert(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.Parent.ConnectSocket()

	camp.PostUpdate("Swam today")

	assert.Equal(t, camp.Parent.ListAlerts()[0], WaitForEvent[model.Alert](socket, "alert:new"))
}

func TestSocketReceivesTheNewComment(t *testing.T) {
	t.Parallel()
	camp, target := startUpdateDiscussion(t)
	socket := camp.KoreanTeacher.ConnectSocket()

	comment := Decode[portal.CommentView](camp.Parent.PostComment(target, "감사합니다"))

	assert.Equal(t, comment, WaitForEvent[portal.CommentView](socket, "comment:new"))
}

func TestSocketCannotJoinAnotherUsersRoom(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.OtherParent.ConnectSocket()
	socket.Emit("join", camp.Parent.ID)

	camp.Parent.PostComment(model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID), "감사합니다").RequireSuccess()

	assert.Empty(t, camp.OtherParent.DrainEvents(socket))
}

func TestSocketHandshakeRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	_, reply := StartCamp(t).NewClient("invalid").AttemptSocket()

	assert.Contains(t, reply, "unauthenticated")
}

func TestSignOutClosesTheSocket(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.Parent.ConnectSocket()

	camp.Parent.Post("/auth/sign-out", nil).RequireSuccess()

	socket.RequireClosed()
}

func TestShutdownClosesOpenSockets(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.Parent.ConnectSocket()

	camp.Restart()

	socket.RequireClosed()
}

func TestEventThatImmediatelyFollowsTheHandshakeIsHandled(t *testing.T) {
	t.Parallel()
	const connectPacket = "40"
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, 5*time.Minute)
	anonymous := camp.Parent
	anonymous.Token = ""

	for range 30 {
		// A refused handshake leaves the transport open, so the next one needs no wait for its reply.
		socket, _ := anonymous.AttemptSocket()
		socket.WritePacket(connectPacket, JSON{"token": camp.Parent.Token})

		assert.Nil(t, socket.AttemptJoin(lesson.ID).Error)
		socket.Close()
	}
}

func TestIdleSocketOutlastsTheWriteTimeout(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t, func(options *server.Options) { options.WriteTimeout = testWriteTimeout })
	socket := camp.Parent.ConnectSocket()
	time.Sleep(testWriteTimeout + time.Second)

	update := camp.PostUpdate("Swam today")

	assert.Equal(t, update.ID, WaitForEvent[model.Alert](socket, "alert:new").TargetID)
}
