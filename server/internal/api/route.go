package api

import (
	"context"
	"net/http"
	"reflect"
	"regexp"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/model"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// idParam is the request of a route whose path ends in, or contains, {id}.
type idParam struct {
	ID string `path:"id" maxLength:"64"`
}

// bodyRequest is the request of a route that takes only a JSON body.
type bodyRequest[T any] struct {
	Body T
}

// idBodyRequest is the request of a route that takes {id} and a JSON body.
type idBodyRequest[T any] struct {
	ID   string `path:"id" maxLength:"64"`
	Body T
}

type bodyResponse[T any] struct {
	Body T
}

// newOperation describes a route such as "GET /updates/{id}".
func newOperation(operationID, route string) huma.Operation {
	method, path, _ := strings.Cut(route, " ")
	// Fiber has already read the body within its own timeout, so huma needs no read deadline.
	return huma.Operation{OperationID: operationID, Method: method, Path: path, BodyReadTimeout: -1}
}

// handle registers a route that responds with JSON. Request holds huma's parameter and Body fields.
func handle[Request, Result any](
	r *router, operation huma.Operation, run func(context.Context, model.User, Request) (Result, error),
) {
	huma.Register(r.huma, operation, func(ctx context.Context, request *Request) (*bodyResponse[Result], error) {
		result, err := run(ctx, getIdentity(ctx).User, *request)
		if err != nil {
			return nil, r.convertError(err)
		}
		return &bodyResponse[Result]{Body: result}, nil
	})
}

// handleCommand registers a route that responds with 204.
func handleCommand[Request any](r *router, operation huma.Operation, run func(context.Context, model.User, Request) error) {
	operation.DefaultStatus = http.StatusNoContent
	huma.Register(r.huma, operation, func(ctx context.Context, request *Request) (*struct{}, error) {
		if err := run(ctx, getIdentity(ctx).User, *request); err != nil {
			return nil, r.convertError(err)
		}
		return &struct{}{}, nil
	})
}

// The adapters below fit a portal operation's parameters to a request type.

func withoutInput[Result any](
	run func(context.Context, model.User) (Result, error),
) func(context.Context, model.User, struct{}) (Result, error) {
	return func(ctx context.Context, user model.User, _ struct{}) (Result, error) { return run(ctx, user) }
}

func withID[Result any](
	run func(context.Context, model.User, string) (Result, error),
) func(context.Context, model.User, idParam) (Result, error) {
	return func(ctx context.Context, user model.User, request idParam) (Result, error) {
		return run(ctx, user, request.ID)
	}
}

func withBody[Body, Result any](
	run func(context.Context, model.User, Body) (Result, error),
) func(context.Context, model.User, bodyRequest[Body]) (Result, error) {
	return func(ctx context.Context, user model.User, request bodyRequest[Body]) (Result, error) {
		return run(ctx, user, request.Body)
	}
}

func withIDAndBody[Body, Result any](
	run func(context.Context, model.User, string, Body) (Result, error),
) func(context.Context, model.User, idBodyRequest[Body]) (Result, error) {
	return func(ctx context.Context, user model.User, request idBodyRequest[Body]) (Result, error) {
		return run(ctx, user, request.ID, request.Body)
	}
}

func commandWithID(run func(context.Context, model.User, string) error) func(context.Context, model.User, idParam) error {
	return func(ctx context.Context, user model.User, request idParam) error { return run(ctx, user, request.ID) }
}

func commandWithBody[Body any](
	run func(context.Context, model.User, Body) error,
) func(context.Context, model.User, bodyRequest[Body]) error {
	return func(ctx context.Context, user model.User, request bodyRequest[Body]) error {
		return run(ctx, user, request.Body)
	}
}

// addFiberRoute adds a plain Fiber handler to the application and to the OpenAPI document.
func (r *router) addFiberRoute(operation huma.Operation, contentType string, schema *huma.Schema, handler fiber.Handler) {
	for _, match := range pathParameterPattern.FindAllStringSubmatch(operation.Path, -1) {
		operation.Parameters = append(operation.Parameters,
			&huma.Param{Name: match[1], In: "path", Required: true, Schema: &huma.Schema{Type: huma.TypeString}})
	}
	operation.Responses = map[string]*huma.Response{
		"200":     {Description: http.StatusText(http.StatusOK), Content: map[string]*huma.MediaType{contentType: {Schema: schema}}},
		"default": {Description: "Error", Content: map[string]*huma.MediaType{problemContentType: {Schema: getSchema[Problem](r)}}},
	}
	r.huma.OpenAPI().AddOperation(&operation)
	r.app.Add([]string{operation.Method}, pathParameterPattern.ReplaceAllString(operation.Path, ":$1"), handler)
}

func getSchema[T any](r *router) *huma.Schema {
	return r.huma.OpenAPI().Components.Schemas.Schema(reflect.TypeFor[T](), true, "")
}
