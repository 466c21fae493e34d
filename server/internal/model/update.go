package model

// UpdateKind separates the two feeds.
type UpdateKind string

// The values of UpdateKind.
const (
	UpdateAcademic UpdateKind = "academic"
	UpdateLife     UpdateKind = "life"
)

// Section returns the section that shows updates of this kind.
func (k UpdateKind) Section() Section {
	if k == UpdateLife {
		return SectionLife
	}
	return SectionAcademic
}

// Wellbeing holds the optional chips of a life update.
type Wellbeing struct {
	Mood   *string `json:"mood,omitempty" enum:"good,fair,poor"`
	Meals  *string `json:"meals,omitempty" enum:"good,fair,poor"`
	Sleep  *string `json:"sleep,omitempty" enum:"good,fair,poor"`
	Health *string `json:"health,omitempty" enum:"good,fair,poor"`
}

// Ratings holds the optional skill ratings of an academic update.
type Ratings struct {
	Speaking  *int `json:"speaking,omitempty" minimum:"1" maximum:"5"`
	Listening *int `json:"listening,omitempty" minimum:"1" maximum:"5"`
	Reading   *int `json:"reading,omitempty" minimum:"1" maximum:"5"`
	Writing   *int `json:"writing,omitempty" minimum:"1" maximum:"5"`
}

// Update is a teacher's post about one child.
type Update struct {
	ID          string     `json:"id"`
	StudentID   string     `json:"studentId"`
	Kind        UpdateKind `json:"kind" enum:"academic,life"`
	AuthorID    string     `json:"authorId"`
	Body        string     `json:"body"`
	Translation *string    `json:"translation,omitempty"`
	ImageKeys   []string   `json:"imageKeys" gorm:"serializer:json"`
	Urgent      bool       `json:"urgent"`
	Wellbeing   Wellbeing  `json:"wellbeing" gorm:"embedded"`
	Ratings     Ratings    `json:"ratings" gorm:"embedded"`
	CreatedAt   Instant    `json:"createdAt"`
	EditedAt    *Instant   `json:"editedAt,omitempty"`
}
