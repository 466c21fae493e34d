package relay

import (
	"net"
	"time"
)

// idleTimeout exceeds the 10 minutes within which a client must refresh its allocation.
const idleTimeout = 11 * time.Minute

// idleTimeoutListener closes silent connections, which the TURN server would keep forever.
type idleTimeoutListener struct{ net.Listener }

func (l idleTimeoutListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	return idleTimeoutConn{connection}, nil
}

type idleTimeoutConn struct{ net.Conn }

func (c idleTimeoutConn) Read(buffer []byte) (int, error) {
	if err := c.SetDeadline(time.Now().Add(idleTimeout)); err != nil {
		return 0, err
	}
	return c.Conn.Read(buffer)
}
