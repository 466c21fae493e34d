package album

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
)

// maxBaseNameBytes leaves room for a suffix within the 255 bytes that file systems allow.
const maxBaseNameBytes = 200

var windowsDeviceNamePattern = regexp.MustCompile(`(?i)^(con|prn|aux|nul|com[0-9¹²³]|lpt[0-9¹²³]) *(\.|$)`)

// sanitizeBaseName returns a user's text as a file name, without extension, that is valid on
// Windows, macOS, Android and iOS and names no other directory.
func sanitizeBaseName(text string) string {
	name := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) || strings.ContainsRune(`/\:*?"<>|`, character) {
			return '_'
		}
		return character
	}, text)
	if len(name) > maxBaseNameBytes {
		name = strings.ToValidUTF8(name[:maxBaseNameBytes], "")
	}
	name = strings.Trim(name, ". ")
	if name == "" || windowsDeviceNamePattern.MatchString(name) {
		return "_" + name
	}
	return name
}

// nameSet holds the case-folded entry names in use, since most file systems ignore case.
type nameSet map[string]bool

// reserveName returns an unused entry name in directory, numbered if baseName is taken.
func (n nameSet) reserveName(directory, baseName, extension string) string {
	stem := directory + "/" + sanitizeBaseName(baseName)
	name := stem + extension
	for number := 2; n[cases.Fold().String(name)]; number++ {
		name = fmt.Sprintf("%s (%d)%s", stem, number, extension)
	}
	n[cases.Fold().String(name)] = true
	return name
}
