package api

import (
	"errors"
	"io"
	"log/slog"
	"math"
	"net"
	"os"
	"time"
)

// downloadChunkBytes is how much of a download a client must take within each write timeout.
const downloadChunkBytes = 256 << 10

// downloadListener returns connections on which the write timeout limits a stall, and not a whole download.
type downloadListener struct {
	net.Listener
	writeTimeout time.Duration
	logger       *slog.Logger
}

func (l downloadListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if tcpConnection, isTCP := connection.(*net.TCPConn); isTCP {
		return &downloadConn{TCPConn: tcpConnection, writeTimeout: l.writeTimeout, logger: l.logger}, nil
	}
	return connection, err
}

type downloadConn struct {
	*net.TCPConn
	writeTimeout time.Duration
	logger       *slog.Logger
}

// ReadFrom, through which fasthttp sends a streamed body, renews the write deadline for each chunk.
func (c *downloadConn) ReadFrom(source io.Reader) (int64, error) {
	// TCPConn uses sendfile only for a file that is directly inside one LimitedReader.
	body, isLimited := source.(*io.LimitedReader)
	if !isLimited {
		body = &io.LimitedReader{R: source, N: math.MaxInt64}
	}
	var sentByteCount int64
	for body.N > 0 {
		if err := c.SetWriteDeadline(time.Now().Add(c.writeTimeout)); err != nil {
			return sentByteCount, err
		}
		byteCount, err := c.TCPConn.ReadFrom(io.LimitReader(body.R, min(body.N, downloadChunkBytes)))
		sentByteCount += byteCount
		body.N -= byteCount
		if errors.Is(err, os.ErrDeadlineExceeded) {
			c.logger.Info("download stalled", "sent_bytes", sentByteCount)
		}
		if err != nil || byteCount == 0 {
			return sentByteCount, err
		}
	}
	return sentByteCount, nil
}
