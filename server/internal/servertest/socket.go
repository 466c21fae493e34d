package servertest

import (
	"context"
	"encoding/json"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"
)

// Engine.IO and Socket.IO packet prefixes.
const (
	packetPing    = "2"
	packetPong    = "3"
	packetConnect = "40"
	packetEvent   = "42"
)

// Socket is a minimal Socket.IO client over WebSocket.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// SocketEvent is one received event.
type SocketEvent struct {
	Name    string
	Payload json.RawMessage
}

// ConnectSocket opens a socket that the server accepts.
func (c Client) ConnectSocket() Socket {
	socket, reply := c.AttemptSocket()
	require.True(c.server.t, strings.HasPrefix(reply, packetConnect), "handshake reply: %s", reply)
	return socket
}

// AttemptSocket sends the handshake and returns the server's reply packet.
func (c Client) AttemptSocket() (Socket, string) {
	t := c.server.t
	connection, _, err := websocket.Dial(t.Context(), c.server.URL+"/socket.io/?EIO=4&transport=websocket", nil) //nolint:bodyclose // Dial owns the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.CloseNow() })
	socket := Socket{connection: connection, t: t}
	_, err = socket.ReadPacket()
	require.NoError(t, err)
	socket.WritePacket(packetConnect, JSON{"token": c.Token})
	reply, err := socket.ReadPacket()
	require.NoError(t, err)
	return socket, reply
}

// WritePacket sends prefix followed by data as JSON.
func (s Socket) WritePacket(prefix string, data any) {
	encoded, err := json.Marshal(data)
	require.NoError(s.t, err)
	require.NoError(s.t, s.connection.Write(s.t.Context(), websocket.MessageText, append([]byte(prefix), encoded...)))
}

// Emit sends an event.
func (s Socket) Emit(event string, payload any) { s.WritePacket(packetEvent, []any{event, payload}) }

// ReadPacket returns the next packet other than a ping.
func (s Socket) ReadPacket() (string, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	for {
		_, packet, err := s.connection.Read(ctx)
		if err != nil || string(packet) != packetPing {
			return string(packet), err
		}
		if err := s.connection.Write(ctx, websocket.MessageText, []byte(packetPong)); err != nil {
			return "", err
		}
	}
}

// ReadEvent returns the next event.
func (s Socket) ReadEvent() SocketEvent {
	s.t.Helper()
	packet, err := s.ReadPacket()
	require.NoError(s.t, err)
	var parts []json.RawMessage
	require.NoError(s.t, json.Unmarshal([]byte(strings.TrimPrefix(packet, packetEvent)), &parts), "packet: %s", packet)
	event := SocketEvent{Payload: parts[len(parts)-1]}
	require.NoError(s.t, json.Unmarshal(parts[0], &event.Name))
	return event
}

// WaitForEvent skips events until one has name, and returns its payload.
func WaitForEvent[T any](socket Socket, name string) T {
	socket.t.Helper()
	for {
		if event := socket.ReadEvent(); event.Name == name {
			var payload T
			require.NoError(socket.t, json.Unmarshal(event.Payload, &payload))
			return payload
		}
	}
}

// ReadPendingEvents returns the events that the client's socket has received so far. It emits a
// marker and reads up to it, so a test can assert that an event did not arrive.
func (c Client) ReadPendingEvents(socket Socket) []SocketEvent {
	const marker = "test:marker"
	c.server.Portal.Sockets.Emit([]string{c.ID}, marker, struct{}{})
	var events []SocketEvent
	for event := socket.ReadEvent(); event.Name != marker; event = socket.ReadEvent() {
		events = append(events, event)
	}
	return events
}

// DrainEvents returns the names of the pending events.
func (c Client) DrainEvents(socket Socket) []string {
	names := []string{}
	for _, event := range c.ReadPendingEvents(socket) {
		names = append(names, event.Name)
	}
	return names
}

// RequireClosed fails the test unless the server closes the socket.
func (s Socket) RequireClosed() {
	s.t.Helper()
	for {
		if _, err := s.ReadPacket(); err != nil {
			require.NotErrorIs(s.t, err, context.DeadlineExceeded)
			return
		}
	}
}

// Close drops the connection.
func (s Socket) Close() { _ = s.connection.CloseNow() }
