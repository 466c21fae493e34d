package model

import "slices"

// Section is a part of the app that has its own unread count and notification toggle.
type Section string

// The values of Section.
const (
	SectionAcademic   Section = "academic"
	SectionLife       Section = "life"
	SectionQuestions  Section = "questions"
	SectionAllowance  Section = "allowance"
	SectionHomeSchool Section = "home_school"
	SectionGallery    Section = "gallery"
	SectionLessons    Section = "lessons"
	SectionNotices    Section = "notices"
	SectionDocuments  Section = "documents"
	SectionHealth     Section = "health"
)

// IsValid reports whether s is one of the Section constants.
func (s Section) IsValid() bool {
	return slices.Contains([]Section{
		SectionAcademic, SectionLife, SectionQuestions, SectionAllowance, SectionHomeSchool,
		SectionGallery, SectionLessons, SectionNotices, SectionDocuments, SectionHealth,
	}, s)
}

// AlertType names what happened.
type AlertType string

// The values of AlertType.
const (
	AlertUpdate    AlertType = "update"
	AlertComment   AlertType = "comment"
	AlertThread    AlertType = "thread"
	AlertAllowance AlertType = "allowance"
	AlertMission   AlertType = "mission"
	AlertNotice    AlertType = "notice"
	AlertPhoto     AlertType = "photo"
	AlertLesson    AlertType = "lesson"
	AlertDocument  AlertType = "document"
	AlertHealth    AlertType = "health"
)

// Alert is one row of a user's alert list. It stores its text in both languages, so that it
// follows a change of language.
type Alert struct {
	ID         string        `json:"id"`
	UserID     string        `json:"userId"`
	ActorID    *string       `json:"-"`
	Type       AlertType     `json:"type" enum:"update,comment,thread,allowance,mission,notice,photo,lesson,document,health"`
	Section    Section       `json:"section" enum:"academic,life,questions,allowance,home_school,gallery,lessons,notices,documents,health"`
	TargetType TargetType    `json:"targetType" enum:"student,update,thread,allowance,notice,photo_batch,document,mission,submission,lesson"`
	TargetID   string        `json:"targetId"`
	CommentID  *string       `json:"-"`
	StudentID  *string       `json:"studentId,omitempty"`
	SessionID  *string       `json:"sessionId,omitempty"`
	Titles     LocalizedText `json:"-" gorm:"embedded;embeddedPrefix:title_"`
	Details    LocalizedText `json:"-" gorm:"embedded;embeddedPrefix:detail_"`
	Title      string        `json:"title" gorm:"-"`
	Detail     string        `json:"detail" gorm:"-"`
	Urgent     bool          `json:"urgent"`
	Read       bool          `json:"read"`
	CreatedAt  Instant       `json:"createdAt"`
}

// Localize sets Title and Detail to their text in locale.
func (a *Alert) Localize(locale Locale) {
	a.Title = a.Titles.In(locale)
	a.Detail = a.Details.In(locale)
}

// QueuedPush is an Alert whose push has not been sent.
type QueuedPush struct {
	AlertID      string `gorm:"primaryKey"`
	DueAt        Instant
	AttemptCount int
}
