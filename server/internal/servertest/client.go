package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"anbu/server/internal/api"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

// JSON is a request body.
type JSON = map[string]any

// Each request has its own connection, so that no idle one delays a shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client sends requests as one user. Without a Token it is anonymous.
type Client struct {
	model.User
	Token  string
	server *Server
	header http.Header
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) Client {
	return Client{Token: token, server: s, header: http.Header{}}
}

// WithHeader returns a copy of the client that also sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.SendRaw(http.MethodGet, path, "", nil) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.SendRaw(http.MethodDelete, path, "", nil) }

// Post sends a POST request with a JSON body.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request with a JSON body.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request with a JSON body.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Send sends a request with a JSON body, or without a body if body is nil.
func (c Client) Send(method, path string, body any) Response {
	if body == nil {
		return c.SendRaw(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendRaw(method, path, "application/json", bytes.NewReader(encoded))
}

// Upload posts content as the multipart part "file".
func (c Client) Upload(path, fileName string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, form.Close())
	return c.SendRaw(http.MethodPost, path, form.FormDataContentType(), &body)
}

// SendRaw sends any request.
func (c Client) SendRaw(method, path, contentType string, body io.Reader) Response {
	response := c.startRequest(method, path, contentType, body)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(c.server.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.server.t}
}

// StartDownload sends a GET request and returns the unread body of its successful response.
func (c Client) StartDownload(path string) io.Reader {
	response := c.startRequest(http.MethodGet, path, "", nil)
	c.server.t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(c.server.t, http.StatusOK, response.StatusCode)
	return response.Body
}

func (c Client) startRequest(method, path, contentType string, body io.Reader) *http.Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	return response
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %.500s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with status and code.
func (r Response) RequireProblem(status int, code string) api.Problem {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Body)
	require.Equal(r.t, "application/problem+json", r.Header.Get("Content-Type"))
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code)
	return problem
}

// RequireNotFound fails the test unless the response is the one for a missing or hidden record.
func (r Response) RequireNotFound() {
	r.t.Helper()
	r.RequireProblem(http.StatusNotFound, "not_found")
}

// RequireForbidden fails the test unless the response refuses the user's role.
func (r Response) RequireForbidden() {
	r.t.Helper()
	r.RequireProblem(http.StatusForbidden, "forbidden")
}

// Decode returns the JSON body of a successful response.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// DecodeItems returns the items of a successful page response.
func DecodeItems[T any](response Response) []T {
	response.t.Helper()
	return Decode[portal.Page[T]](response).Items
}

// ListAlerts returns the user's alerts, newest first.
func (c Client) ListAlerts() []model.Alert {
	return DecodeItems[model.Alert](c.Get("/alerts?limit=200"))
}
