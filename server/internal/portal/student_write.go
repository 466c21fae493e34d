package portal

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

var (
	errExternalIDTaken    = model.NewError(model.KindConflict, "external_id_taken", "another student of the session has this externalId")
	errConsentSetByParent = model.NewError(model.KindConflict, "consent_set_by_parent", "a parent has set photoConsent, so only a parent may change it")
)

// StudentInput edits a student. It keeps the optional fields that it omits.
type StudentInput struct {
	Name         string  `json:"name" minLength:"1" maxLength:"50"`
	EnglishName  *string `json:"englishName,omitempty" maxLength:"50"`
	Grade        *string `json:"grade,omitempty" maxLength:"20"`
	ExternalID   *string `json:"externalId,omitempty" maxLength:"40" doc:"The id by which a roster matches the student. Empty to remove it."`
	PhotoConsent *bool   `json:"photoConsent,omitempty"`
}

// NewStudentInput creates a student with any parents and teachers.
type NewStudentInput struct {
	StudentInput
	SessionID  string   `json:"sessionId" maxLength:"64"`
	ParentIDs  []string `json:"parentIds,omitempty" maxItems:"10" uniqueItems:"true"`
	TeacherIDs []string `json:"teacherIds,omitempty" maxItems:"10" uniqueItems:"true"`
}

// CreateStudent adds a student to a session.
func (p *Portal) CreateStudent(ctx context.Context, user model.User, request Idempotent[NewStudentInput]) (StudentView, error) {
	input := request.Body
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		if err := tx.viewer.Require(access.Administer); err != nil {
			return "", err
		}
		if err := tx.requireReadable(model.TargetSession.WithID(input.SessionID)); err != nil {
			return "", err
		}
		student := input.applyTo(model.Student{ID: model.NewID(), SessionID: input.SessionID, CreatedAt: tx.viewer.Now})
		if err := tx.insertStudent(student); err != nil {
			return "", err
		}
		for kind, userIDs := range map[*linkKind][]string{parentLink: input.ParentIDs, teacherLink: input.TeacherIDs} {
			for _, userID := range userIDs {
				if err := tx.linkStudents(kind, userID, student.ID); err != nil {
					return "", err
				}
			}
		}
		return student.ID, nil
	})
	if err != nil {
		return StudentView{}, err
	}
	return p.GetStudent(ctx, user, id)
}

// EditStudent changes a student's details.
func (p *Portal) EditStudent(ctx context.Context, user model.User, id string, input StudentInput) (StudentView, error) {
	err := p.runOfficeTransaction(ctx, user, func(tx *transaction) error {
		stored, err := findReadable[model.Student](tx.scope, model.TargetStudent.WithID(id))
		if err != nil {
			return err
		}
		edited := input.applyTo(stored)
		if err := tx.updateStudent(stored, edited); err != nil {
			return err
		}
		if edited.PhotoConsent != stored.PhotoConsent {
			if err := tx.revalidateSessionMembers(stored.SessionID); err != nil {
				return err
			}
		}
		return tx.publishChange(model.TargetStudent.WithID(id))
	})
	if err != nil {
		return StudentView{}, err
	}
	return p.GetStudent(ctx, user, id)
}

func (input StudentInput) applyTo(student model.Student) model.Student {
	student.Name = input.Name
	assignIfPresent(&student.EnglishName, input.EnglishName)
	assignIfPresent(&student.Grade, input.Grade)
	assignIfPresent(&student.PhotoConsent, input.PhotoConsent)
	if input.ExternalID != nil {
		student.ExternalID = convertEmptyToNil(*input.ExternalID)
	}
	return student
}

func (tx *transaction) insertStudent(student model.Student) error {
	if err := tx.db.Create(&student).Error; err != nil {
		return convertStudentWriteError(err)
	}
	return tx.logAudit("create_student", model.TargetStudent.WithID(student.ID), nil)
}

func (tx *transaction) updateStudent(stored, edited model.Student) error {
	target := model.TargetStudent.WithID(stored.ID)
	if err := tx.db.Select("name", "english_name", "grade", "external_id").Updates(&edited).Error; err != nil {
		return convertStudentWriteError(err)
	}
	if edited.PhotoConsent == stored.PhotoConsent {
		return tx.logAudit("edit_student", target, nil)
	}
	if stored.ConsentSetByParent {
		return errConsentSetByParent
	}
	// The first statement's trigger sets the flag that the second clears.
	return errors.Join(
		tx.db.Exec("UPDATE students SET photo_consent = ? WHERE id = ?", edited.PhotoConsent, stored.ID).Error,
		tx.db.Exec("UPDATE students SET consent_set_by_parent = 0 WHERE id = ?", stored.ID).Error,
		tx.logAudit("edit_photo_consent", target, nil),
		tx.refreshStudentPhotoAlerts(stored.ID),
	)
}

// revalidateSessionMembers revalidates everyone who is linked to a student of the session.
func (tx *transaction) revalidateSessionMembers(sessionID string) error {
	var userIDs []string
	err := filterBySessionMembership(tx.queryAccounts(), sessionID).Pluck("users.id", &userIDs).Error
	tx.revalidateUsers(userIDs...)
	return err
}

func convertStudentWriteError(err error) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errExternalIDTaken
	}
	return err
}
