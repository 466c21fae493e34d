package model

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// NormalizeText returns a user's text as it is stored and measured: trimmed and in NFC.
func NormalizeText(text string) string { return norm.NFC.String(strings.TrimSpace(text)) }
