// Package relay is the TURN server that carries the media of video lessons. It forwards packets
// only between allocations of the same room, so it cannot be used to reach any other address.
package relay

import (
	"cmp"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"

	"github.com/pion/logging"
	"github.com/pion/turn/v5"

	"anbu/server/internal/config"
	"anbu/server/internal/model"
)

// MaxAllocationCount limits the allocations of one set of credentials. A WebRTC client makes one
// for each pair of network interface and transport.
const MaxAllocationCount = 16

const realm = "anbu"

var errNotConfigured = model.NewError(model.KindUnavailable, "calls_not_configured", "the server has no TURN relay")

// Relay issues credentials and serves their allocations.
type Relay struct {
	settings config.RelayConfig
	publicIP net.IP
	logger   *slog.Logger
	server   *turn.Server

	mutex             sync.RWMutex
	urls              []string
	grantsByUsername  map[string]*grant
	allocationsByPort map[int]*allocation
}

// grant is one issued set of credentials.
type grant struct {
	roomName        string
	key             []byte
	allocationCount int
}

// New returns a Relay that opens no port until Start is called.
func New(settings config.RelayConfig, logger *slog.Logger) *Relay {
	return &Relay{
		settings: settings, publicIP: net.ParseIP(settings.PublicIP).To4(), logger: logger,
		grantsByUsername: map[string]*grant{}, allocationsByPort: map[int]*allocation{},
	}
}

// Start listens on UDP and TCP, or only logs a warning if the relay is not configured.
func (r *Relay) Start() error {
	if r.publicIP == nil {
		r.logNotConfigured()
		return nil
	}
	packetConn, err := net.ListenPacket("udp4", r.settings.Addr)
	if err != nil {
		return fmt.Errorf("listen on ANBU_TURN_ADDR: %w", err)
	}
	listener, err := net.Listen("tcp4", r.settings.Addr)
	if err != nil {
		return errors.Join(fmt.Errorf("listen on ANBU_TURN_ADDR: %w", err), packetConn.Close())
	}
	if r.server, err = turn.NewServer(r.buildServerConfig(packetConn, listener)); err != nil {
		return errors.Join(err, packetConn.Close(), listener.Close())
	}
	host := cmp.Or(r.settings.Host, r.publicIP.String())
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.urls = []string{
		fmt.Sprintf("turn:%s:%d?transport=udp", host, packetConn.LocalAddr().(*net.UDPAddr).Port),
		fmt.Sprintf("turn:%s:%d?transport=tcp", host, listener.Addr().(*net.TCPAddr).Port),
	}
	return nil
}

func (r *Relay) buildServerConfig(packetConn net.PacketConn, listener net.Listener) turn.ServerConfig {
	isPermitted := func(_ net.Addr, peerIP net.IP) bool { return peerIP.Equal(r.publicIP) }
	return turn.ServerConfig{
		Realm:       realm,
		AuthHandler: r.findKey,
		LoggerFactory: &logging.DefaultLoggerFactory{
			Writer: slog.NewLogLogger(r.logger.Handler(), slog.LevelWarn).Writer(), DefaultLogLevel: logging.LogLevelError,
		},
		PacketConnConfigs: []turn.PacketConnConfig{
			{PacketConn: packetConn, RelayAddressGenerator: allocator{r}, PermissionHandler: isPermitted},
		},
		ListenerConfigs: []turn.ListenerConfig{
			{Listener: idleTimeoutListener{listener}, RelayAddressGenerator: allocator{r}, PermissionHandler: isPermitted},
		},
	}
}

func (r *Relay) logNotConfigured() {
	r.logger.Warn("ANBU_TURN_PUBLIC_IP is not set; video lessons cannot be joined")
}

// Close stops listening, which also deletes every allocation.
func (r *Relay) Close() error {
	if r.server == nil {
		return nil
	}
	return r.server.Close()
}

// IssueCredentials returns random credentials for roomName, valid until RevokeCredentials.
func (r *Relay) IssueCredentials(roomName string) (model.IceServer, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.urls == nil {
		r.logNotConfigured()
		return model.IceServer{}, errNotConfigured
	}
	issued := model.IceServer{URLs: r.urls, Username: rand.Text(), Credential: rand.Text()}
	r.grantsByUsername[issued.Username] = &grant{roomName: roomName, key: turn.GenerateAuthKey(issued.Username, realm, issued.Credential)}
	return issued, nil
}

// RevokeCredentials invalidates the credentials that have username and closes their allocations.
func (r *Relay) RevokeCredentials(username string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	revoked := r.grantsByUsername[username]
	delete(r.grantsByUsername, username)
	for _, held := range r.allocationsByPort {
		if held.grant == revoked {
			held.release()
		}
	}
}

// CountAllocations returns the number of open allocations.
func (r *Relay) CountAllocations() int {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.allocationsByPort)
}

func (r *Relay) findKey(request *turn.RequestAttributes) (username string, key []byte, isFound bool) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	issued, isFound := r.grantsByUsername[request.Username]
	if !isFound {
		return "", nil, false
	}
	return request.Username, issued.key, true
}
