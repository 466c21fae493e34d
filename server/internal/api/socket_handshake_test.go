package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	. "anbu/server/internal/servertest"
)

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
