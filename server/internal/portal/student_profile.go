package portal

import (
	"context"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// PhotoConsentInput states whether the other families of the session may see photos of a child.
type PhotoConsentInput struct {
	PhotoConsent bool `json:"photoConsent"`
}

// StudentAvatarInput sets a child's profile photo.
type StudentAvatarInput struct {
	AvatarKey string `json:"avatarKey" maxLength:"64" doc:"Empty to remove the image."`
}

// SetPhotoConsent stores a parent's decision, which applies to earlier photos too. It can change
// every family's gallery and alerts, so the session's readers are told to reload.
func (p *Portal) SetPhotoConsent(ctx context.Context, user model.User, id string, input PhotoConsentInput) (StudentView, error) {
	return p.changeStudentProfile(ctx, user, id, access.EditChildProfile, func(tx *transaction, student model.Student) error {
		isChanged := student.PhotoConsent != input.PhotoConsent
		// An unchanged value is written too: the write marks it as the parent's choice, which neither
		// the office nor a roster import may replace.
		if err := tx.db.Model(&student).Update("photo_consent", input.PhotoConsent).Error; err != nil || !isChanged {
			return err
		}
		action := "withdraw_photo_consent"
		if input.PhotoConsent {
			action = "grant_photo_consent"
		}
		if err := tx.logAudit(action, model.TargetStudent.WithID(id), nil); err != nil {
			return err
		}
		if err := tx.refreshStudentPhotoAlerts(id); err != nil {
			return err
		}
		return tx.publishChange(model.TargetSession.WithID(student.SessionID))
	})
}

// SetStudentAvatar replaces or removes a child's profile photo.
func (p *Portal) SetStudentAvatar(ctx context.Context, user model.User, id string, input StudentAvatarInput) (StudentView, error) {
	return p.changeStudentProfile(ctx, user, id, access.SetStudentAvatar, func(tx *transaction, student model.Student) error {
		avatarURL, err := tx.setAvatar(model.TargetStudent.WithID(id), input.AvatarKey)
		if err != nil {
			return err
		}
		return tx.db.Model(&student).Update("avatar_url", avatarURL).Error
	})
}

// changeStudentProfile runs change in any phase: a profile stays editable after the session has ended.
func (p *Portal) changeStudentProfile(
	ctx context.Context, user model.User, id string, action access.Action, change func(*transaction, model.Student) error,
) (StudentView, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		target := model.TargetStudent.WithID(id)
		student, err := findReadable[model.Student](tx.scope, target)
		if err != nil {
			return err
		}
		if err := tx.viewer.Require(action); err != nil {
			return err
		}
		if err := change(tx, student); err != nil {
			return err
		}
		return tx.publishChange(target)
	})
	if err != nil {
		return StudentView{}, err
	}
	return p.GetStudent(ctx, user, id)
}
