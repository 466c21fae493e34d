package model

// The socket events of a call. Each that a client sends is acknowledged.
const (
	EventCallJoin       = "call:join"
	EventCallLeave      = "call:leave"
	EventCallSignal     = "call:signal"
	EventCallMedia      = "call:media"
	EventCallPeerJoined = "call:peer-joined"
	EventCallPeerLeft   = "call:peer-left"
	EventCallEnded      = "call:ended"
)

// CallMediaState states which tracks a participant sends.
type CallMediaState struct {
	IsMicrophoneOn bool `json:"isMicrophoneOn"`
	IsCameraOn     bool `json:"isCameraOn"`
}

// CallJoinInput asks for the sender's side in the call of a lesson.
type CallJoinInput struct {
	LessonID string         `json:"lessonId" maxLength:"64"`
	Media    CallMediaState `json:"media"`
}

// CallLeaveInput leaves the sender's call, if there is one.
type CallLeaveInput struct{}

// CallError is the refusal of a call event. Code is stable, like the code of an HTTP error.
type CallError struct {
	Code   string `json:"code"`
	Detail string `json:"detail"`
}

// CallAck acknowledges a call event.
type CallAck struct {
	Error *CallError   `json:"error,omitempty" doc:"Absent on success."`
	Call  *CallDetails `json:"call,omitempty" doc:"Present after a successful call:join."`
}

// CallDetails is what a participant needs to connect.
type CallDetails struct {
	IceServer  IceServer `json:"iceServer"`
	EndAt      Instant   `json:"endAt"`
	ServerTime Instant   `json:"serverTime"`
	Peer       *CallPeer `json:"peer,omitempty" doc:"Present if the other side is waiting. The receiver then sends the offer."`
}

// IceServer is a WebRTC RTCIceServer. Its credentials are valid while their owner is in the call.
type IceServer struct {
	URLs       []string `json:"urls"`
	Username   string   `json:"username"`
	Credential string   `json:"credential"`
}

// CallPeer is the other participant.
type CallPeer struct {
	PeerID string         `json:"peerId" doc:"Changes with every join."`
	Media  CallMediaState `json:"media"`
}

// CallSignal carries a description or a candidate to the other participant.
type CallSignal struct {
	PeerID      string           `json:"peerId" maxLength:"64" doc:"The other participant: the recipient when sent, the sender when received."`
	Description *CallDescription `json:"description,omitempty"`
	Candidate   *CallCandidate   `json:"candidate,omitempty"`
}

// CallDescription is a WebRTC RTCSessionDescriptionInit.
type CallDescription struct {
	Type string `json:"type" enum:"offer,answer"`
	SDP  string `json:"sdp" minLength:"1" maxLength:"32768"`
}

// CallCandidate is a WebRTC RTCIceCandidateInit.
type CallCandidate struct {
	Candidate     string  `json:"candidate" maxLength:"1024"`
	SDPMid        *string `json:"sdpMid,omitempty" maxLength:"64"`
	SDPMLineIndex *int    `json:"sdpMLineIndex,omitempty" minimum:"0" maximum:"255"`
}

// CallPeerLeftEvent reports that the other side is empty again.
type CallPeerLeftEvent struct {
	IsConnectionLost bool `json:"isConnectionLost" doc:"The peer's socket dropped, so it will probably rejoin."`
}

// CallEndReason states why the server removed a participant from a call.
type CallEndReason string

// The values of CallEndReason.
const (
	CallFinished    CallEndReason = "finished"
	CallCancelled   CallEndReason = "cancelled"
	CallMoved       CallEndReason = "moved"
	CallReplaced    CallEndReason = "replaced"
	CallUnavailable CallEndReason = "unavailable"
)

// CallEndedEvent tells a participant that the server removed it. The client must not rejoin by itself.
type CallEndedEvent struct {
	LessonID string        `json:"lessonId"`
	Reason   CallEndReason `json:"reason" enum:"finished,cancelled,moved,replaced,unavailable"`
}
