package model

// Role determines what a user may do.
type Role string

// The values of Role.
const (
	RoleParent         Role = "parent"
	RoleKoreanTeacher  Role = "korean_teacher"
	RoleForeignTeacher Role = "foreign_teacher"
	RoleAdmin          Role = "admin"
)

// Roles lists every Role.
var Roles = []Role{RoleParent, RoleKoreanTeacher, RoleForeignTeacher, RoleAdmin}

// User is an account.
type User struct {
	ID            string           `json:"id"`
	AuthID        string           `json:"authId"`
	Email         string           `json:"email"`
	Role          Role             `json:"role" enum:"parent,korean_teacher,foreign_teacher,admin"`
	DisplayName   string           `json:"displayName"`
	AvatarURL     *string          `json:"avatarUrl,omitempty"`
	Locale        Locale           `json:"locale" enum:"ko,en"`
	PushEnabled   map[Section]bool `json:"pushEnabled" gorm:"serializer:json" doc:"A missing section is enabled."`
	QuietHours    *QuietHours      `json:"quietHours,omitempty" gorm:"serializer:json"`
	CreatedAt     Instant          `json:"createdAt"`
	InvitedAt     *Instant         `json:"invitedAt,omitempty"`
	LastSignInAt  *Instant         `json:"lastSignInAt,omitempty"`
	DeactivatedAt *Instant         `json:"deactivatedAt,omitempty"`
	ErasedAt      *Instant         `json:"-"`
}

// NewUser returns an active account with the default language of its role.
func NewUser(email, displayName string, role Role, now Instant) User {
	locale := LocaleKorean
	if role == RoleForeignTeacher {
		locale = LocaleEnglish
	}
	return User{
		ID:          NewID(),
		AuthID:      NewID(),
		Email:       NormalizeEmail(email),
		Role:        role,
		DisplayName: displayName,
		Locale:      locale,
		PushEnabled: map[Section]bool{},
		CreatedAt:   now,
	}
}

// IsPushEnabled reports the user's notification toggle for section.
func (u User) IsPushEnabled(section Section) bool {
	enabled, isSet := u.PushEnabled[section]
	return enabled || !isSet
}

// Byline returns the user's name as an alert shows it.
func (u User) Byline() LocalizedText {
	switch u.Role {
	case RoleAdmin:
		return LocalizedText{Korean: "사무실", English: "Office"}
	case RoleParent:
		return LocalizedText{Korean: u.DisplayName + " 보호자님", English: u.DisplayName}
	default:
		return LocalizedText{Korean: u.DisplayName + " 선생님", English: "Teacher " + u.DisplayName}
	}
}

// Author is the part of a User that readers of the user's records see.
// DisplayName is empty for a deleted account.
type Author struct {
	DisplayName string  `json:"displayName"`
	Role        Role    `json:"role" enum:"parent,korean_teacher,foreign_teacher,admin"`
	AvatarURL   *string `json:"avatarUrl,omitempty"`
}

// Login is one signed-in device. Deleting it revokes its token and its DeviceToken.
type Login struct {
	ID         string
	UserID     string
	CreatedAt  Instant
	LastUsedAt Instant
}

// DeviceToken is the operating system's push address for one Login.
type DeviceToken struct {
	ID           string  `json:"id"`
	UserID       string  `json:"userId"`
	LoginID      string  `json:"-"`
	Token        string  `json:"token"`
	Platform     string  `json:"platform"`
	RegisteredAt Instant `json:"registeredAt"`
}
