package model

import (
	"cmp"
	"fmt"
)

// Student is a child in one Session.
type Student struct {
	ID           string  `json:"id"`
	SessionID    string  `json:"sessionId"`
	ExternalID   *string `json:"externalId,omitempty"`
	Name         string  `json:"name"`
	EnglishName  string  `json:"englishName"`
	Grade        string  `json:"grade"`
	AvatarURL    *string `json:"avatarUrl,omitempty"`
	PhotoConsent bool    `json:"photoConsent"`
	// A trigger sets ConsentSetByParent on any update of PhotoConsent.
	ConsentSetByParent bool    `json:"consentSetByParent" doc:"Whether a parent has granted or refused photoConsent."`
	CreatedAt          Instant `json:"createdAt"`
}

// FormatText returns a message about the child, whose name replaces
// the one %s of koreanFormat and englishFormat.
func (s Student) FormatText(koreanFormat, englishFormat string) LocalizedText {
	return LocalizedText{
		Korean:  fmt.Sprintf(koreanFormat, formatFamiliarName(s.Name)),
		English: fmt.Sprintf(englishFormat, cmp.Or(s.EnglishName, s.Name)),
	}
}

// StudentName is the part of a Student that a list row shows beside one of the student's records.
type StudentName struct {
	Name        string `json:"name"`
	EnglishName string `json:"englishName"`
}

// StudentLink links a parent, or assigns a teacher, to a Student until RemovedAt.
type StudentLink struct {
	ID        string
	StudentID string
	UserID    string
	RemovedAt *Instant
}
