package model

import "unicode/utf8"

// Locale is a user's language.
type Locale string

// The values of Locale.
const (
	LocaleKorean  Locale = "ko"
	LocaleEnglish Locale = "en"
)

// LocalizedText is one message in both languages.
type LocalizedText struct {
	Korean  string
	English string
}

// NewVerbatimText returns text that reads the same in both languages, such as a user's title.
func NewVerbatimText(text string) LocalizedText { return LocalizedText{Korean: text, English: text} }

// In returns the text in locale.
func (t LocalizedText) In(locale Locale) string {
	if locale == LocaleEnglish {
		return t.English
	}
	return t.Korean
}

const (
	firstHangulSyllable = '가'
	lastHangulSyllable  = '힣'
	finalConsonantCount = 28
)

// formatFamiliarName returns a Korean child's name as adults say it: 김서연 is 서연이, 최지우 is 지우.
// A Hangul result ends in a vowel, so the particles 가, 는 and 를 always fit it.
func formatFamiliarName(name string) string {
	lastSyllable, _ := utf8.DecodeLastRuneInString(name)
	if lastSyllable < firstHangulSyllable || lastSyllable > lastHangulSyllable {
		return name
	}
	if syllables := []rune(name); len(syllables) == 3 {
		name = string(syllables[1:])
	}
	if (lastSyllable-firstHangulSyllable)%finalConsonantCount != 0 {
		return name + "이"
	}
	return name
}
