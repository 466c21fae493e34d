package relay

import (
	"errors"
	"net"

	"github.com/pion/turn/v5"
)

var (
	errUnsupportedAllocation = errors.New("only IPv4 UDP allocations on any port are supported")
	errAllocationRefused     = errors.New("the credentials are revoked or have MaxAllocationCount allocations")
	errForeignPeer           = errors.New("the peer is not an allocation of the same room")

	loopbackIP = net.IPv4(127, 0, 0, 1)
)

// allocator implements turn.RelayAddressGenerator.
type allocator struct{ relay *Relay }

func (allocator) Validate() error { return nil }

// AllocatePacketConn enforces the quota itself, because turn.QuotaHandler is not atomic with it.
func (a allocator) AllocatePacketConn(request turn.AllocateListenerConfig) (net.PacketConn, net.Addr, error) {
	if request.Network != "udp4" || request.RequestedPort != 0 {
		return nil, nil, errUnsupportedAllocation
	}
	a.relay.mutex.Lock()
	defer a.relay.mutex.Unlock()
	owner := a.relay.grantsByUsername[request.UserID]
	if owner == nil || owner.allocationCount >= MaxAllocationCount {
		return nil, nil, errAllocationRefused
	}
	socket, err := net.ListenUDP("udp4", &net.UDPAddr{IP: loopbackIP})
	if err != nil {
		return nil, nil, err
	}
	created := &allocation{PacketConn: socket, relay: a.relay, grant: owner, port: socket.LocalAddr().(*net.UDPAddr).Port}
	a.relay.allocationsByPort[created.port] = created
	owner.allocationCount++
	return created, &net.UDPAddr{IP: a.relay.publicIP, Port: created.port}, nil
}

func (allocator) AllocateListener(turn.AllocateListenerConfig) (net.Listener, net.Addr, error) {
	return nil, nil, errUnsupportedAllocation
}

func (allocator) AllocateConn(turn.AllocateConnConfig) (net.Conn, error) {
	return nil, errUnsupportedAllocation
}

// allocation is a relay socket. Its only peers are in this process, so it is bound to loopback
// while clients know it by the public address: no port range is exposed and no NAT is crossed.
// turn.PermissionHandler sees a peer's IP address only, so the port is checked here.
type allocation struct {
	net.PacketConn
	relay *Relay
	grant *grant
	port  int
}

// WriteTo sends payload if address is the public address of an allocation of the same room.
func (a *allocation) WriteTo(payload []byte, address net.Addr) (int, error) {
	peer, isUDP := address.(*net.UDPAddr)
	if !isUDP || !peer.IP.Equal(a.relay.publicIP) || !a.isRoomPort(peer.Port) {
		return 0, errForeignPeer
	}
	return a.PacketConn.WriteTo(payload, &net.UDPAddr{IP: loopbackIP, Port: peer.Port})
}

// ReadFrom returns the next packet from an allocation of the same room, and drops any other.
func (a *allocation) ReadFrom(buffer []byte) (int, net.Addr, error) {
	for {
		byteCount, address, err := a.PacketConn.ReadFrom(buffer)
		if err != nil {
			return 0, nil, err
		}
		if peer := address.(*net.UDPAddr); peer.IP.Equal(loopbackIP) && a.isRoomPort(peer.Port) {
			return byteCount, &net.UDPAddr{IP: a.relay.publicIP, Port: peer.Port}, nil
		}
	}
}

func (a *allocation) isRoomPort(port int) bool {
	a.relay.mutex.RLock()
	defer a.relay.mutex.RUnlock()
	peer, isFound := a.relay.allocationsByPort[port]
	return isFound && peer.grant.roomName == a.grant.roomName
}

// Close releases the allocation. It may be called more than once.
func (a *allocation) Close() error {
	a.relay.mutex.Lock()
	defer a.relay.mutex.Unlock()
	if a.relay.allocationsByPort[a.port] == a {
		a.release()
	}
	return nil
}

// release closes the socket, upon which the TURN server deletes its side of the allocation.
// The caller holds the relay's mutex.
func (a *allocation) release() {
	delete(a.relay.allocationsByPort, a.port)
	a.grant.allocationCount--
	if err := a.PacketConn.Close(); err != nil {
		a.relay.logger.Warn("relay socket did not close", "error", err)
	}
}
