package api

import (
	"context"
	"net/url"
	"path"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"anbu/server/internal/access"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

const (
	// uploadMarginBytes lets a file somewhat over its limit arrive whole. Beyond the margin it
	// is refused mid-upload, and a client that sends for longer than lingerTimeout sees a network error.
	uploadMarginBytes = 4 * media.Megabyte
	uploadTimeout     = 2 * time.Hour
)

type uploadRoute struct {
	method      string
	pathPattern string
	uploadLimit
}

// uploadLimit states how large a route's file may be, and which roles may send that much.
type uploadLimit struct {
	maxBytes int
	senders  access.Action
}

// configureRequest raises the body limit for an upload that has a permitted user's token and a
// Content-Length. fasthttp would hold a chunked body in memory.
func (r *router) configureRequest(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if header.ContentLength() > maxJSONBytes {
		if route, err := r.admitUpload(header); err == nil {
			return fasthttp.RequestConfig{MaxRequestBodySize: route.maxBytes + uploadMarginBytes, ReadTimeout: uploadTimeout}
		}
	}
	return fasthttp.RequestConfig{MaxRequestBodySize: maxJSONBytes}
}

// admitUpload returns the upload route of a request, or why the request may not have a large body.
func (r *router) admitUpload(header *fasthttp.RequestHeader) (uploadRoute, error) {
	requestURL, err := url.ParseRequestURI(string(header.RequestURI()))
	if err != nil || len(header.MultipartFormBoundary()) == 0 {
		return uploadRoute{}, fiber.ErrRequestEntityTooLarge
	}
	identity, err := r.authenticateHeader(context.Background(), string(header.Peek(fiber.HeaderAuthorization)))
	if err != nil {
		return uploadRoute{}, err
	}
	for _, route := range r.uploadRoutes {
		if isMatch, _ := path.Match(route.pathPattern, requestURL.Path); isMatch && route.method == string(header.Method()) {
			return route, access.Viewer{User: identity.User}.Require(route.senders)
		}
	}
	return uploadRoute{}, fiber.ErrRequestEntityTooLarge
}

// handleUpload registers a route that takes the multipart part "file", within limit, and
// responds with JSON.
func handleUpload[Result any](
	r *router, operation huma.Operation, limit uploadLimit, run func(fiber.Ctx, model.User, media.Upload) (Result, error),
) {
	r.uploadRoutes = append(r.uploadRoutes, uploadRoute{
		method: operation.Method, pathPattern: pathParameterPattern.ReplaceAllString(operation.Path, "*"), uploadLimit: limit,
	})
	if operation.Extensions == nil {
		operation.Extensions = map[string]any{}
	}
	operation.Extensions["x-max-bytes"] = limit.maxBytes
	operation.RequestBody = &huma.RequestBody{Required: true, Content: map[string]*huma.MediaType{
		fiber.MIMEMultipartForm: {Schema: &huma.Schema{
			Type:       huma.TypeObject,
			Properties: map[string]*huma.Schema{"file": {Type: huma.TypeString, Format: "binary"}},
			Required:   []string{"file"},
		}},
	}}
	r.addFiberRoute(operation, fiber.MIMEApplicationJSON, getSchema[Result](r), func(c fiber.Ctx) error {
		header, err := c.FormFile("file")
		if err != nil {
			return model.NewValidationError("the request must be multipart/form-data with a part named file")
		}
		if header.Size > int64(limit.maxBytes) {
			return media.NewTooLargeError(header.Size, int64(limit.maxBytes))
		}
		file, err := openUploadedFile(c, header)
		if err != nil {
			return err
		}
		defer file.Close()
		result, err := run(c, getIdentity(c.Context()).User, media.Upload{Content: file, ByteCount: header.Size, FileName: decodeFileName(header.Filename)})
		if err != nil {
			return err
		}
		return c.JSON(result)
	})
}
