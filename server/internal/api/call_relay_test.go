package api_test

import (
	"net"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/pion/turn/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/relay"
	. "anbu/server/internal/servertest"
)

// relayAllocation is the relayed socket of a TURN client.
type relayAllocation struct {
	net.PacketConn

	t *testing.T
}

func listenOnLoopbackUDP(t *testing.T) net.PacketConn {
	socket, err := net.ListenPacket("udp4", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	return socket
}

func connectRelayClient(t *testing.T, iceServer model.IceServer, transport string) *turn.Client {
	index := slices.IndexFunc(iceServer.URLs, func(url string) bool { return strings.HasSuffix(url, "?transport="+transport) })
	address, _, _ := strings.Cut(strings.TrimPrefix(iceServer.URLs[index], "turn:"), "?")
	settings := turn.ClientConfig{TURNServerAddr: address, Username: iceServer.Username, Password: iceServer.Credential}
	if transport == "udp" {
		settings.Conn = listenOnLoopbackUDP(t)
	} else {
		connection, err := net.Dial("tcp4", address)
		require.NoError(t, err)
		t.Cleanup(func() { _ = connection.Close() })
		settings.Conn = turn.NewSTUNConn(connection)
	}
	client, err := turn.NewClient(&settings)
	require.NoError(t, err)
	require.NoError(t, client.Listen())
	t.Cleanup(client.Close)
	return client
}

// allocateRelay returns an allocation with a permission for the relay's own IP address.
func allocateRelay(t *testing.T, iceServer model.IceServer, transport string) relayAllocation {
	client := connectRelayClient(t, iceServer, transport)
	socket, err := client.Allocate()
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, client.CreatePermission(socket.LocalAddr()))
	return relayAllocation{PacketConn: socket, t: t}
}

func (a relayAllocation) sendText(text string, peer net.PacketConn) {
	_, err := a.WriteTo([]byte(text), peer.LocalAddr())
	require.NoError(a.t, err)
}

func (a relayAllocation) receiveText() string {
	require.NoError(a.t, a.SetReadDeadline(time.Now().Add(30*time.Second)))
	buffer := make([]byte, 64)
	byteCount, _, err := a.ReadFrom(buffer)
	require.NoError(a.t, err)
	return string(buffer[:byteCount])
}

func TestCallRelayCarriesDataBetweenUDPAndTCP(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	parent, teacher := allocateRelay(t, call.parentDetails.IceServer, "udp"), allocateRelay(t, call.teacherDetails.IceServer, "tcp")

	parent.sendText("from the parent", teacher)
	teacher.sendText("from the teacher", parent)

	assert.Equal(t, "from the parent", teacher.receiveText())
	assert.Equal(t, "from the teacher", parent.receiveText())
}

func TestCallRelayDoesNotReachAPlainSocket(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	parent, teacher := allocateRelay(t, call.parentDetails.IceServer, "udp"), allocateRelay(t, call.teacherDetails.IceServer, "udp")
	plainSocket := listenOnLoopbackUDP(t)

	parent.sendText("to the plain socket", plainSocket)
	parent.sendText("marker", teacher)

	require.Equal(t, "marker", teacher.receiveText())
	require.NoError(t, plainSocket.SetReadDeadline(time.Now().Add(100*time.Millisecond)))
	_, _, err := plainSocket.ReadFrom(make([]byte, 64))
	assert.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestCallRelayDropsPacketsFromAPlainSocket(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	parent, teacher := allocateRelay(t, call.parentDetails.IceServer, "udp"), allocateRelay(t, call.teacherDetails.IceServer, "udp")

	_, err := listenOnLoopbackUDP(t).WriteTo([]byte("from the plain socket"), parent.LocalAddr())
	require.NoError(t, err)
	teacher.sendText("marker", parent)

	assert.Equal(t, "marker", parent.receiveText())
}

func TestCallRelaySeparatesLessons(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	otherTeacher := call.CreateUser("paolo@example.com", "Paolo", model.RoleForeignTeacher)
	otherStudent := call.CreateStudent(call.Session, "이하준", "Hajun", otherTeacher)
	otherLesson := Decode[portal.ScheduledLessons](otherTeacher.Post("/lessons", buildLessonInput(otherStudent, 0))).Lessons[0]
	outsider := allocateRelay(t, otherTeacher.ConnectSocket().JoinCall(otherLesson.ID).IceServer, "udp")
	parent, teacher := allocateRelay(t, call.parentDetails.IceServer, "udp"), allocateRelay(t, call.teacherDetails.IceServer, "udp")

	outsider.sendText("from another lesson", parent)
	teacher.sendText("marker", parent)

	assert.Equal(t, "marker", parent.receiveText())
}

func TestCallRelayRefusesAWrongOrRevokedCredential(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	call.parentSocket.SendCallEvent(model.EventCallLeave, JSON{})
	call.teacherDetails.IceServer.Credential = "wrong"

	for _, iceServer := range []model.IceServer{call.parentDetails.IceServer, call.teacherDetails.IceServer} {
		_, err := connectRelayClient(t, iceServer, "udp").Allocate()
		assert.Error(t, err)
	}
	assert.Equal(t, 0, call.Relay.CountAllocations())
}

func TestCallRelayRefusesTCPAllocations(t *testing.T) {
	t.Parallel()

	_, err := connectRelayClient(t, startCall(t).parentDetails.IceServer, "tcp").AllocateTCP()

	assert.ErrorContains(t, err, "508")
}

func TestCallRelayLimitsTheOpenAllocationsOfACredential(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	var last relayAllocation
	for range relay.MaxAllocationCount {
		last = allocateRelay(t, call.parentDetails.IceServer, "udp")
	}

	_, err := connectRelayClient(t, call.parentDetails.IceServer, "udp").Allocate()
	require.ErrorContains(t, err, "508")

	require.NoError(t, last.Close())
	call.WaitUntil("the allocation is released", func() bool { return call.Relay.CountAllocations() < relay.MaxAllocationCount })
	allocateRelay(t, call.parentDetails.IceServer, "udp")
}
