// Package model defines the stored records, the error codes and the pure rules.
package model

import (
	"time"

	"github.com/google/uuid"
)

// NewID returns a unique record id. Ids from one process increase, so they break ties in time order.
func NewID() string { return uuid.Must(uuid.NewV7()).String() }

// TargetType names a type of record that has an access rule.
type TargetType string

// The values of TargetType.
const (
	TargetUser       TargetType = "user"
	TargetSession    TargetType = "session"
	TargetStudent    TargetType = "student"
	TargetUpdate     TargetType = "update"
	TargetThread     TargetType = "thread"
	TargetAllowance  TargetType = "allowance"
	TargetNotice     TargetType = "notice"
	TargetPhoto      TargetType = "photo"
	TargetPhotoBatch TargetType = "photo_batch"
	TargetDocument   TargetType = "document"
	TargetMission    TargetType = "mission"
	TargetSubmission TargetType = "submission"
	TargetLesson     TargetType = "lesson"
)

// Target identifies one record.
type Target struct {
	Type TargetType `json:"targetType" enum:"user,session,student,update,thread,allowance,notice,photo,photo_batch,document,mission,submission,lesson" gorm:"column:target_type"`
	ID   string     `json:"targetId" maxLength:"64" gorm:"column:target_id"`
}

// WithID returns the Target of this type that has id.
func (t TargetType) WithID(id string) Target { return Target{Type: t, ID: id} }

// EditWindow is how long an author may edit or delete a post or a comment.
const EditWindow = 24 * time.Hour

// IsEditable reports whether a record created at createdAt is within EditWindow at now.
func IsEditable(createdAt, now Instant) bool { return now <= createdAt.Add(EditWindow) }
