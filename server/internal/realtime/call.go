package realtime

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"anbu/server/internal/auth"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/relay"
)

var (
	errNotInCall = model.NewError(model.KindConflict, "not_in_call", "the socket has not joined a call")
	errPeerGone  = model.NewError(model.KindConflict, "peer_gone", "peerId is not the other participant of the call")
)

// callRegistry holds who is in which call. A call has two sides, the teacher's and the family's,
// with at most one socket each.
type callRegistry struct {
	auth   *auth.Service
	portal *portal.Portal
	relay  *relay.Relay
	logger *slog.Logger

	// mutex is held while access is checked, so a join cannot slip past a revalidation.
	mutex        sync.Mutex
	participants map[socket.SocketId]*participant
}

// participant is one socket in a call.
type participant struct {
	model.CallPeer
	socket *socket.Socket
	user   model.User
	// lesson is the lesson as it was at the join.
	lesson        model.Lesson
	relayUsername string
	endTimer      *time.Timer
}

func (p *participant) isTeacher() bool { return p.user.ID == p.lesson.TeacherID }

// authorize checks the socket's token again and returns the lesson that its owner may join now.
func (c *callRegistry) authorize(client *socket.Socket, lessonID string) (model.User, model.Lesson, error) {
	identity, err := c.auth.Authenticate(context.Background(), client.Data().(credentials).token)
	if err != nil {
		return model.User{}, model.Lesson{}, err
	}
	lesson, err := c.portal.GetJoinableLesson(context.Background(), identity.User, lessonID)
	return identity.User, lesson, err
}

func (c *callRegistry) join(client *socket.Socket, input model.CallJoinInput) (*model.CallDetails, error) {
	user, lesson, err := c.authorize(client, input.LessonID)
	if err != nil {
		return nil, err
	}
	// The socket may have closed while the event waited; no disconnect event would follow.
	if !client.Connected() {
		return nil, errNotInCall
	}
	iceServer, err := c.relay.IssueCredentials(lesson.RoomName)
	if err != nil {
		return nil, err
	}
	member := &participant{
		CallPeer: model.CallPeer{PeerID: model.NewID(), Media: input.Media},
		socket:   client, user: user, lesson: lesson, relayUsername: iceServer.Username,
	}
	c.removePredecessors(member)
	now := model.NewInstant(c.portal.Clock.Now())
	member.endTimer = time.AfterFunc(lesson.GetEndAt().Time().Sub(now.Time()), func() {
		c.revalidate(func(other *participant) bool { return other.lesson.ID == lesson.ID })
	})
	c.participants[client.Id()] = member

	details := &model.CallDetails{IceServer: iceServer, EndAt: lesson.GetEndAt(), ServerTime: now}
	if peer := c.findPeer(member); peer != nil {
		details.Peer = new(peer.CallPeer)
		c.emit(peer, model.EventCallPeerJoined, member.CallPeer)
	}
	return details, nil
}

// removePredecessors frees the socket and the side that member is about to take.
func (c *callRegistry) removePredecessors(member *participant) {
	if previous := c.participants[member.socket.Id()]; previous != nil {
		c.remove(previous)
		if previous.lesson.ID != member.lesson.ID {
			c.reportDeparture(previous, false)
		}
	}
	if previous := c.findOnSide(member.lesson.ID, member.isTeacher()); previous != nil {
		c.end(previous, model.CallReplaced)
	}
}

func (c *callRegistry) leave(client *socket.Socket, _ model.CallLeaveInput) (*model.CallDetails, error) {
	if member := c.participants[client.Id()]; member != nil {
		c.remove(member)
		c.reportDeparture(member, false)
	}
	return nil, nil
}

func (c *callRegistry) removeDisconnected(client *socket.Socket) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if member := c.participants[client.Id()]; member != nil {
		c.remove(member)
		c.reportDeparture(member, true)
	}
}

func (c *callRegistry) forwardSignal(client *socket.Socket, signal model.CallSignal) (*model.CallDetails, error) {
	member := c.participants[client.Id()]
	if member == nil {
		return nil, errNotInCall
	}
	if (signal.Description == nil) == (signal.Candidate == nil) {
		return nil, model.NewValidationError("exactly one of description and candidate is required")
	}
	peer := c.findPeer(member)
	if peer == nil || peer.PeerID != signal.PeerID {
		return nil, errPeerGone
	}
	signal.PeerID = member.PeerID
	c.emit(peer, model.EventCallSignal, signal)
	return nil, nil
}

func (c *callRegistry) setMediaState(client *socket.Socket, state model.CallMediaState) (*model.CallDetails, error) {
	member := c.participants[client.Id()]
	if member == nil {
		return nil, errNotInCall
	}
	member.Media = state
	if peer := c.findPeer(member); peer != nil {
		c.emit(peer, model.EventCallMedia, state)
	}
	return nil, nil
}

// revalidate ends the call for each selected participant who could not join it now.
func (c *callRegistry) revalidate(isSelected func(*participant) bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	var ended []*participant
	for _, member := range c.participants {
		if !isSelected(member) {
			continue
		}
		if reason, mustEnd := c.findEndReason(member); mustEnd {
			c.end(member, reason)
			ended = append(ended, member)
		}
	}
	for _, member := range ended {
		c.reportDeparture(member, false)
	}
}

func (c *callRegistry) findEndReason(member *participant) (reason model.CallEndReason, mustEnd bool) {
	_, lesson, err := c.authorize(member.socket, member.lesson.ID)
	switch {
	case err == nil:
		return model.CallMoved, lesson.StartAt != member.lesson.StartAt || lesson.DurationMin != member.lesson.DurationMin
	case errors.Is(err, model.ErrLessonNotOpen):
		return model.CallMoved, true
	case errors.Is(err, model.ErrLessonCancelled):
		return model.CallCancelled, true
	case errors.Is(err, model.ErrLessonFinished), errors.Is(err, model.ErrSessionEnded):
		return model.CallFinished, true
	default:
		c.logger.Info("call ended", "lesson_id", member.lesson.ID, "user_id", member.user.ID, "error", err)
		return model.CallUnavailable, true
	}
}

func (c *callRegistry) end(member *participant, reason model.CallEndReason) {
	c.remove(member)
	c.emit(member, model.EventCallEnded, model.CallEndedEvent{LessonID: member.lesson.ID, Reason: reason})
}

func (c *callRegistry) remove(member *participant) {
	delete(c.participants, member.socket.Id())
	member.endTimer.Stop()
	c.relay.RevokeCredentials(member.relayUsername)
}

func (c *callRegistry) reportDeparture(member *participant, isConnectionLost bool) {
	if peer := c.findPeer(member); peer != nil {
		c.emit(peer, model.EventCallPeerLeft, model.CallPeerLeftEvent{IsConnectionLost: isConnectionLost})
	}
}

func (c *callRegistry) findPeer(member *participant) *participant {
	return c.findOnSide(member.lesson.ID, !member.isTeacher())
}

func (c *callRegistry) findOnSide(lessonID string, isTeacher bool) *participant {
	for _, member := range c.participants {
		if member.lesson.ID == lessonID && member.isTeacher() == isTeacher {
			return member
		}
	}
	return nil
}
