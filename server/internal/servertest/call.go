package servertest

import (
	"encoding/json"
	"strings"

	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
)

// An event with acknowledgement id 1, and its acknowledgement. A Socket awaits one at a time.
const (
	packetEventWithAck = packetEvent + "1"
	packetAck          = "431"
)

// SendCallEvent sends an event and returns its acknowledgement. It skips the events before that.
func (s Socket) SendCallEvent(event string, payload any) model.CallAck {
	s.t.Helper()
	s.WritePacket(packetEventWithAck, []any{event, payload})
	for {
		packet, err := s.ReadPacket()
		require.NoError(s.t, err)
		if encoded, isAck := strings.CutPrefix(packet, packetAck); isAck {
			var arguments [1]model.CallAck
			require.NoError(s.t, json.Unmarshal([]byte(encoded), &arguments))
			return arguments[0]
		}
	}
}

// AttemptJoin sends call:join and returns its acknowledgement.
func (s Socket) AttemptJoin(lessonID string) model.CallAck {
	s.t.Helper()
	return s.SendCallEvent(model.EventCallJoin, model.CallJoinInput{LessonID: lessonID, Media: model.CallMediaState{IsMicrophoneOn: true}})
}

// JoinCall joins a call that the server admits the socket to.
func (s Socket) JoinCall(lessonID string) model.CallDetails {
	s.t.Helper()
	ack := s.AttemptJoin(lessonID)
	require.Nil(s.t, ack.Error)
	return *ack.Call
}
