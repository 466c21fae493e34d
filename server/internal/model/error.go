package model

import "fmt"

// ErrorKind classifies an Error. The API maps each kind to one HTTP status.
type ErrorKind int

// The kinds of Error.
const (
	KindInvalid ErrorKind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedType
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that a client may see. Code is stable, and the app translates it with Params.
// Message is technical English and never contains a user's text.
type Error struct {
	Kind    ErrorKind
	Code    string
	Message string
	Params  map[string]string
}

// NewError returns an Error with a formatted message.
func NewError(kind ErrorKind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewValidationError returns the Error for an input that breaks a rule the schema cannot express.
func NewValidationError(format string, arguments ...any) *Error {
	return NewError(KindInvalid, "invalid_input", format, arguments...)
}

// WithParams returns a copy of the error that carries params.
func (e *Error) WithParams(params map[string]string) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Message: e.Message, Params: params}
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// Errors that several resources share. ErrNotFound also stands for a hidden record.
var (
	ErrNotFound        = NewError(KindNotFound, "not_found", "the record does not exist or is not visible")
	ErrUnauthenticated = NewError(KindUnauthenticated, "unauthenticated", "the bearer token is missing, invalid or revoked")
	ErrForbidden       = NewError(KindForbidden, "forbidden", "the user is not allowed to perform this operation")
	ErrSessionEnded    = NewError(KindConflict, "session_ended", "the session has ended and is read-only")
	ErrEditExpired     = NewError(KindConflict, "edit_window_closed", "the 24-hour edit window has closed")
)
