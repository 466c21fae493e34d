package api

import (
	"errors"
	"net/http"
	"syscall"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/database"
	"anbu/server/internal/model"
)

const problemContentType = "application/problem+json"

var statusByKind = map[model.ErrorKind]int{
	model.KindInvalid:         http.StatusUnprocessableEntity,
	model.KindUnauthenticated: http.StatusUnauthorized,
	model.KindForbidden:       http.StatusForbidden,
	model.KindNotFound:        http.StatusNotFound,
	model.KindConflict:        http.StatusConflict,
	model.KindTooLarge:        http.StatusRequestEntityTooLarge,
	model.KindUnsupportedType: http.StatusUnsupportedMediaType,
	model.KindRateLimited:     http.StatusTooManyRequests,
	model.KindUnavailable:     http.StatusServiceUnavailable,
}

// codeByStatus holds the codes of the errors that Fiber and huma raise.
var codeByStatus = map[int]string{
	http.StatusNotFound:              "not_found",
	http.StatusMethodNotAllowed:      "not_found",
	http.StatusRequestEntityTooLarge: "request_too_large",
	http.StatusTooManyRequests:       "too_many_requests",
	http.StatusInternalServerError:   "internal_error",
	http.StatusInsufficientStorage:   "storage_full",
}

// Problem is the body of every error response (RFC 9457).
type Problem struct {
	Status int               `json:"status"`
	Title  string            `json:"title"`
	Code   string            `json:"code" doc:"A stable identifier that the app translates."`
	Detail string            `json:"detail"`
	Params map[string]string `json:"params,omitempty" doc:"Values for the translated message."`
	Errors []FieldProblem    `json:"errors,omitempty"`
}

// FieldProblem is one schema violation. It omits the rejected value.
type FieldProblem struct {
	Location string `json:"location"`
	Message  string `json:"message"`
}

func (p *Problem) Error() string { return p.Detail }

// GetStatus implements huma.StatusError.
func (p *Problem) GetStatus() int { return p.Status }

// ContentType implements huma.ContentTypeFilter.
func (p *Problem) ContentType(string) string { return problemContentType }

func newProblem(status int, detail string) *Problem {
	code, found := codeByStatus[status]
	if !found {
		code = "invalid_input"
	}
	return &Problem{Status: status, Title: http.StatusText(status), Code: code, Detail: detail}
}

func newSchemaProblem(status int, detail string, causes ...error) huma.StatusError {
	problem := newProblem(status, detail)
	for _, cause := range causes {
		if violation, ok := errors.AsType[*huma.ErrorDetail](cause); ok {
			problem.Errors = append(problem.Errors, FieldProblem{Location: violation.Location, Message: violation.Message})
		}
	}
	return problem
}

// convertError is the one mapping from errors to responses. It logs an unexpected error and hides
// its text from the client.
func (r *router) convertError(err error) *Problem {
	if coded, ok := errors.AsType[*model.Error](err); ok {
		problem := newProblem(statusByKind[coded.Kind], coded.Message)
		problem.Code, problem.Params = coded.Code, coded.Params
		return problem
	}
	// Fiber's own messages can contain a file path or request bytes.
	if raised, ok := errors.AsType[*fiber.Error](err); ok && raised.Code < http.StatusInternalServerError {
		return newProblem(raised.Code, http.StatusText(raised.Code))
	}
	r.logger.Error("request failed", "error", err)
	if isStorageFull(err) {
		return newProblem(http.StatusInsufficientStorage, "the server's disk is full; nothing was stored")
	}
	return newProblem(http.StatusInternalServerError, "the server could not complete the request")
}

func isStorageFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || database.IsDiskFull(err)
}

func (r *router) writeError(c fiber.Ctx, err error) error {
	problem := r.convertError(err)
	return c.Status(problem.Status).JSON(problem, problemContentType)
}
