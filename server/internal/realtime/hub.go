// Package realtime serves Socket.IO. A socket's only room is the id of its token's owner.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"anbu/server/internal/auth"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/relay"
)

const (
	maxMessageBytes = 64 << 10
	// pingTimeout must exceed pingInterval. Engine.IO starts the timeout after it sends the ping, so a
	// quick pong can leave it running, and then only the next ping keeps it from closing the socket.
	pingInterval   = 13 * time.Second
	pingTimeout    = 17 * time.Second
	connectTimeout = 15 * time.Second

	eventAccessChanged = "access:changed"
)

// Hub authenticates sockets and emits events to users.
type Hub struct {
	server  *socket.Server
	handler http.Handler
	auth    *auth.Service
	calls   *callRegistry
	logger  *slog.Logger
}

// credentials is the data of an authenticated socket.
type credentials struct {
	token  string
	userID string
}

// NewHub returns a Hub that accepts the WebSocket transport only.
func NewHub(authService *auth.Service, operations *portal.Portal, callRelay *relay.Relay, logger *slog.Logger) *Hub {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetServeClient(false)
	options.SetMaxHttpBufferSize(maxMessageBytes)
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetConnectTimeout(connectTimeout)
	// The token authorizes a socket and no cookie does, so any Origin is safe.
	options.SetCors(&types.Cors{Origin: "*"})

	server := socket.NewServer(nil, options)
	hub := &Hub{server: server, handler: server.ServeHandler(options), auth: authService, logger: logger}
	hub.calls = &callRegistry{
		auth: authService, portal: operations, relay: callRelay, logger: logger, participants: map[socket.SocketId]*participant{},
	}
	server.Use(hub.authenticateSocket)
	return hub
}

// ServeHTTP upgrades a request. It replaces fasthttp's request context, with which each connection
// leaks a goroutine and shutdown panics.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	h.handler.ServeHTTP(writer, request.WithContext(ctx))
}

// Close disconnects every socket. Call it before the HTTP server shuts down.
func (h *Hub) Close() { h.server.Close(nil) }

func (h *Hub) authenticateSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	token, _ := client.Handshake().Auth["token"].(string)
	identity, err := h.auth.Authenticate(context.Background(), token)
	if errors.Is(err, model.ErrUnauthenticated) {
		next(socket.NewExtendedError(model.ErrUnauthenticated.Code, nil))
		return
	}
	if err != nil {
		h.logger.Error("socket authentication failed", "error", err)
		next(socket.NewExtendedError("internal_error", nil))
		return
	}
	client.SetData(credentials{token: token, userID: identity.ID})
	client.Join(socket.Room(identity.ID))
	h.calls.addListeners(client)
	next(nil)
	waitForRegistration(client)
}

// waitForRegistration holds the connection's reader, which runs the middleware, until the library has
// registered client. The library replies to the handshake first and registers afterwards, both on
// the socket's task queue, and it closes a connection whose event it reads between the two.
func waitForRegistration(client *socket.Socket) {
	registered := make(chan struct{})
	client.Enqueue(func() { close(registered) })
	select {
	case <-registered:
	case <-time.After(connectTimeout): // The queue of a closed socket drops the task.
	}
}

// Emit implements portal.Sockets.
func (h *Hub) Emit(userIDs []string, event string, payload any) {
	rooms := h.findOccupiedRooms(userIDs)
	// A broadcast to no room would reach every socket.
	if len(rooms) == 0 {
		return
	}
	if err := h.server.To(rooms...).Emit(event, payload); err != nil {
		h.logger.Error("socket emit failed", "event", event, "error", err)
	}
}

// Revalidate implements portal.Sockets. It ends the calls that the users may no longer be in, closes
// their sockets whose token is no longer valid, and tells the others to discard what they have cached.
func (h *Hub) Revalidate(userIDs []string) {
	h.calls.revalidate(func(member *participant) bool { return slices.Contains(userIDs, member.user.ID) })
	rooms := h.findOccupiedRooms(userIDs)
	if len(rooms) == 0 {
		return
	}
	h.server.To(rooms...).FetchSockets()(func(clients []*socket.RemoteSocket, err error) {
		if err != nil {
			h.logger.Error("socket lookup failed", "error", err)
		}
		for _, client := range clients {
			if _, err := h.auth.Authenticate(context.Background(), client.Data().(credentials).token); err != nil {
				client.Disconnect(true)
			}
		}
	})
	h.Emit(userIDs, eventAccessChanged, struct{}{})
}

// RevalidateCalls implements portal.Sockets.
func (h *Hub) RevalidateCalls() { h.calls.revalidate(func(*participant) bool { return true }) }

// findOccupiedRooms omits the users without a socket, for whom the library would still encode an event.
func (h *Hub) findOccupiedRooms(userIDs []string) []socket.Room {
	occupiedRooms := h.server.Sockets().Adapter().Rooms()
	var rooms []socket.Room
	for _, userID := range userIDs {
		if _, isOccupied := occupiedRooms.Load(socket.Room(userID)); isOccupied {
			rooms = append(rooms, socket.Room(userID))
		}
	}
	return rooms
}
