package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/dev/fake"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

// runningCall is a call that the parent joined first and the teacher second.
type runningCall struct {
	Camp
	lesson                        portal.LessonView
	parentSocket, teacherSocket   Socket
	parentDetails, teacherDetails model.CallDetails
}

func startCall(t *testing.T) runningCall {
	camp := StartCamp(t)
	call := runningCall{
		Camp: camp, lesson: scheduleLesson(camp, 5*time.Minute),
		parentSocket: camp.Parent.ConnectSocket(), teacherSocket: camp.ForeignTeacher.ConnectSocket(),
	}
	call.parentDetails = call.parentSocket.JoinCall(call.lesson.ID)
	call.teacherDetails = call.teacherSocket.JoinCall(call.lesson.ID)
	WaitForEvent[model.LessonStatusEvent](call.teacherSocket, model.EventLessonStatus)
	return call
}

func (c runningCall) buildOffer(sdp string) model.CallSignal {
	return model.CallSignal{PeerID: c.teacherDetails.Peer.PeerID, Description: &model.CallDescription{Type: "offer", SDP: sdp}}
}

func getCallErrorCode(ack model.CallAck) string {
	if ack.Error == nil {
		return ""
	}
	return ack.Error.Code
}

func waitForCallEnd(socket Socket) model.CallEndReason {
	return WaitForEvent[model.CallEndedEvent](socket, model.EventCallEnded).Reason
}

func TestCallJoinWindowBoundaries(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)
	socket := camp.Parent.ConnectSocket()

	for offset, expectedCode := range map[time.Duration]string{
		-10*time.Minute - time.Millisecond: "lesson_not_open",
		-10 * time.Minute:                  "",
		lessonDuration - time.Millisecond:  "",
		lessonDuration:                     "lesson_finished",
	} {
		camp.Clock.Set(lesson.StartAt.Time().Add(offset))
		assert.Equal(t, expectedCode, getCallErrorCode(socket.AttemptJoin(lesson.ID)), offset)
	}
}

func TestCallAdmitsOnlyItsTeacherAndALinkedParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, 0)

	for _, reader := range []Client{camp.KoreanTeacher, camp.Admin, assignSecondLessonTeacher(camp)} {
		assert.Equal(t, "forbidden", getCallErrorCode(reader.ConnectSocket().AttemptJoin(lesson.ID)))
	}
	camp.RemoveLink(camp.Student, camp.ForeignTeacher)
	for _, outsider := range []Client{camp.OtherParent, camp.OtherTeacher, camp.ForeignTeacher} {
		socket := outsider.ConnectSocket()
		assert.Equal(t, "not_found", getCallErrorCode(socket.AttemptJoin(lesson.ID)))
		assert.Equal(t, "not_found", getCallErrorCode(socket.AttemptJoin(lesson.RoomName)))
	}
}

func TestCallWithoutRelaySettingsNamesTheMissingOne(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t, func(options *server.Options) { options.Config.Relay.PublicIP = "" })

	ack := camp.Parent.ConnectSocket().AttemptJoin(scheduleLesson(camp, 0).ID)

	assert.Equal(t, "calls_not_configured", getCallErrorCode(ack))
	assert.Contains(t, camp.ReadLogs(), "ANBU_TURN_PUBLIC_IP")
}

func TestCallForwardsSignalsUnchangedInBothDirections(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	teacher := WaitForEvent[model.CallPeer](call.parentSocket, model.EventCallPeerJoined)
	offer := call.buildOffer("v=0\r\n")

	require.Nil(t, call.teacherSocket.SendCallEvent(model.EventCallSignal, offer).Error)
	assert.Equal(t, model.CallSignal{PeerID: teacher.PeerID, Description: offer.Description},
		WaitForEvent[model.CallSignal](call.parentSocket, model.EventCallSignal))

	candidate := JSON{"candidate": "candidate:1", "sdpMid": nil, "sdpMLineIndex": 0}
	require.Nil(t, call.parentSocket.SendCallEvent(model.EventCallSignal, JSON{"peerId": teacher.PeerID, "candidate": candidate}).Error)
	assert.Equal(t, &model.CallCandidate{Candidate: "candidate:1", SDPMLineIndex: new(0)},
		WaitForEvent[model.CallSignal](call.teacherSocket, model.EventCallSignal).Candidate)
}

func TestCallIgnoresASocketThatHasNotJoined(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	secondSocket := call.ForeignTeacher.ConnectSocket()

	assert.Equal(t, "not_in_call", getCallErrorCode(secondSocket.SendCallEvent(model.EventCallSignal, call.buildOffer("v=0"))))
	assert.Equal(t, "not_in_call", getCallErrorCode(secondSocket.SendCallEvent(model.EventCallMedia, model.CallMediaState{})))
	assert.NotContains(t, call.Parent.DrainEvents(call.parentSocket), model.EventCallSignal)
}

func TestCallRefusesAnInvalidSignal(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	peerID := call.teacherDetails.Peer.PeerID

	for _, payload := range []any{
		nil, "offer", JSON{"peerId": peerID}, call.buildOffer(strings.Repeat("a", 32769)),
		JSON{"peerId": peerID, "description": JSON{"type": "rollback", "sdp": "v=0"}},
		JSON{"peerId": peerID, "candidate": JSON{"candidate": strings.Repeat("a", 1025)}},
	} {
		assert.Equal(t, "invalid_input", getCallErrorCode(call.teacherSocket.SendCallEvent(model.EventCallSignal, payload)))
	}
	assert.Nil(t, call.teacherSocket.SendCallEvent(model.EventCallSignal, call.buildOffer(strings.Repeat("a", 32768))).Error)
}

func TestCallMediaStateReachesTheCurrentAndTheNextPeer(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	state := model.CallMediaState{IsCameraOn: true}

	call.parentSocket.SendCallEvent(model.EventCallMedia, state)

	assert.Equal(t, state, WaitForEvent[model.CallMediaState](call.teacherSocket, model.EventCallMedia))
	assert.Equal(t, state, call.teacherSocket.JoinCall(call.lesson.ID).Peer.Media)
}

func TestCallRejoinReplacesTheEarlierSocket(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	details := call.Parent.ConnectSocket().JoinCall(call.lesson.ID)

	assert.NotNil(t, details.Peer)
	assert.Equal(t, model.CallReplaced, waitForCallEnd(call.parentSocket))
	assert.NotEqual(t, call.teacherDetails.Peer.PeerID, WaitForEvent[model.CallPeer](call.teacherSocket, model.EventCallPeerJoined).PeerID)
	assert.Equal(t, "peer_gone", getCallErrorCode(call.teacherSocket.SendCallEvent(model.EventCallSignal, call.buildOffer("v=0"))))
}

func TestCallReportsWhetherThePeerLeftOrLostItsConnection(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	call.parentSocket.SendCallEvent(model.EventCallLeave, JSON{})
	assert.False(t, WaitForEvent[model.CallPeerLeftEvent](call.teacherSocket, model.EventCallPeerLeft).IsConnectionLost)

	call.parentSocket.JoinCall(call.lesson.ID)
	call.parentSocket.Close()
	assert.True(t, WaitForEvent[model.CallPeerLeftEvent](call.teacherSocket, model.EventCallPeerLeft).IsConnectionLost)
}

func TestCallEndsForBothSidesWhenItsLessonChanges(t *testing.T) {
	t.Parallel()
	for expectedReason, change := range map[model.CallEndReason]func(runningCall){
		model.CallCancelled: func(call runningCall) { call.Admin.Post("/lessons/"+call.lesson.ID+"/cancel", nil).RequireSuccess() },
		model.CallMoved: func(call runningCall) {
			call.Admin.Put("/lessons/"+call.lesson.ID+"/time", buildLessonTime(6*time.Minute)).RequireSuccess()
		},
		model.CallUnavailable: func(call runningCall) { call.Admin.Delete("/lessons/" + call.lesson.ID).RequireSuccess() },
		model.CallFinished:    func(call runningCall) { runLessonJobsAt(call.Camp, call.lesson.EndAt) },
	} {
		t.Run(string(expectedReason), func(t *testing.T) {
			t.Parallel()
			call := startCall(t)
			allocateRelay(t, call.parentDetails.IceServer, "udp")
			allocateRelay(t, call.teacherDetails.IceServer, "tcp")

			change(call)

			assert.Equal(t, 0, call.Relay.CountAllocations())
			assert.Equal(t, expectedReason, waitForCallEnd(call.parentSocket))
			assert.Equal(t, expectedReason, waitForCallEnd(call.teacherSocket))
		})
	}
}

func TestCallEndsAtItsEndTimeWithoutTheScheduledJob(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, 0)
	runningClock := &fake.Clock{}
	runningClock.Set(StartTime)
	camp.Restart(func(options *server.Options) { options.Clock = runningClock })
	socket := camp.Parent.ConnectSocket()
	runningClock.Set(lesson.EndAt.Time().Add(-3 * time.Second))

	socket.JoinCall(lesson.ID)

	assert.Equal(t, model.CallFinished, waitForCallEnd(socket))
}

func TestCallEndsForAParticipantWhoLosesAccess(t *testing.T) {
	t.Parallel()
	for name, revoke := range map[string]func(Camp){
		"sign-out": func(camp Camp) { camp.Parent.Post("/auth/sign-out", nil).RequireSuccess() },
		"unlinking": func(camp Camp) {
			camp.Admin.Delete("/students/" + camp.Student.ID + "/parents/" + camp.Parent.ID).RequireSuccess()
		},
		"deactivation": func(camp Camp) { camp.Admin.Post("/users/"+camp.Parent.ID+"/deactivate", nil).RequireSuccess() },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			call := startCall(t)
			allocateRelay(t, call.parentDetails.IceServer, "udp")

			revoke(call.Camp)

			assert.Equal(t, 0, call.Relay.CountAllocations())
			assert.False(t, WaitForEvent[model.CallPeerLeftEvent](call.teacherSocket, model.EventCallPeerLeft).IsConnectionLost)
		})
	}
}
