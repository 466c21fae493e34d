package model

import (
	"net/mail"
	"regexp"
	"strings"
)

const maxEmailBytes = 254

// deliverableEmailPattern excludes what RFC 5322 allows but is a typing error here: a domain
// without a dot, and characters outside ASCII.
var deliverableEmailPattern = regexp.MustCompile(`^[!-~]+@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$`)

// IsValidEmail reports whether a normalized email is a bare address, without a display name.
func IsValidEmail(email string) bool {
	if len(email) > maxEmailBytes || !deliverableEmailPattern.MatchString(email) {
		return false
	}
	parsed, err := mail.ParseAddress(email)
	return err == nil && parsed.Address == email
}

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string { return strings.ToLower(strings.TrimSpace(email)) }
