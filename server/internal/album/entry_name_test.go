package album

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSanitizedNameIsPortable(t *testing.T) {
	for text, expected := range map[string]string{
		"캠프 계약서":                 "캠프 계약서",
		`../..\secret`:           "_.._secret",
		"..":                     "_",
		`a:b*c?"<>|. `:           "a_b_c_____",
		"NUL.backup":             "_NUL.backup",
		"line\nbreak\u202egpj":   "line_break_gpj",
		strings.Repeat("가", 100): strings.Repeat("가", 66),
	} {
		assert.Equal(t, expected, sanitizeBaseName(text))
	}
}

func TestReservedNamesAreUniqueIgnoringCase(t *testing.T) {
	names := nameSet{}

	assert.Equal(t, "documents/Ticket.pdf", names.reserveName("documents", "Ticket", ".pdf"))
	assert.Equal(t, "documents/ticket (2).pdf", names.reserveName("documents", "ticket", ".pdf"))
	assert.Equal(t, "documents/ticket (2) (2).pdf", names.reserveName("documents", "ticket (2)", ".pdf"))
}
