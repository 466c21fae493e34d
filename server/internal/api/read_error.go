package api

import (
	"errors"
	"io"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"
)

// lingerTimeout bounds how long the rest of a refused body is read and discarded.
const lingerTimeout = 5 * time.Second

// wrapReadErrorHandler answers a request whose body is over its limit, or filled the disk while
// fasthttp spooled it to a temporary file. Other read errors go to next, Fiber's own handler.
func (r *router) wrapReadErrorHandler(next func(*fasthttp.RequestCtx, error)) func(*fasthttp.RequestCtx, error) {
	return func(request *fasthttp.RequestCtx, err error) {
		if errors.Is(err, fasthttp.ErrBodyTooLarge) {
			err = r.explainBodyLimit(&request.Request.Header)
		} else if !isStorageFull(err) {
			next(request, err)
			return
		}
		c := r.app.AcquireCtx(request)
		defer r.app.ReleaseCtx(c)
		_ = r.writeError(c, err) // A Problem always encodes.
		r.logger.Info("request body refused", "method", c.Method(), "status", request.Response.StatusCode())
		sendAndLinger(request)
	}
}

// explainBodyLimit returns the error for a body over its limit. An upload with a revoked token had
// the ordinary limit because of that token, so the app must sign in again and keep the file.
func (r *router) explainBodyLimit(header *fasthttp.RequestHeader) error {
	if _, err := r.admitUpload(header); err != nil {
		return err
	}
	return fiber.ErrRequestEntityTooLarge
}

// sendAndLinger sends the response and discards input until the client closes. Closing a connection
// with unread input resets it, and the client would see a network error in place of the response.
func sendAndLinger(request *fasthttp.RequestCtx) {
	connection, isTCP := request.Conn().(*downloadConn)
	if !isTCP {
		return
	}
	request.SetConnectionClose()
	// An error below means that the client is gone or out of time, and the connection closes anyway.
	_ = connection.SetDeadline(time.Now().Add(lingerTimeout))
	_, _ = request.Response.WriteTo(connection)
	// This also keeps fasthttp from sending the response a second time.
	_ = connection.CloseWrite()
	_, _ = io.Copy(io.Discard, connection)
}
