package portal

import (
	"context"
	"reflect"
	"unicode/utf8"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

var errCampNotStarted = model.NewError(model.KindConflict, "camp_not_started", "updates cannot be posted before campStart")

var postActions = map[model.UpdateKind]access.Action{
	model.UpdateAcademic: access.PostAcademicUpdate,
	model.UpdateLife:     access.PostLifeUpdate,
}

// UpdateContent is the part of an update that its author writes and may edit.
type UpdateContent struct {
	Body      string          `json:"body" minLength:"1" maxLength:"3000"`
	ImageKeys []string        `json:"imageKeys,omitempty" maxItems:"10" uniqueItems:"true"`
	Wellbeing model.Wellbeing `json:"wellbeing,omitzero" required:"false" doc:"For a life update only."`
	Ratings   model.Ratings   `json:"ratings,omitzero" required:"false" doc:"For an academic update only."`
}

// PostRecipient is one child that a post is about.
type PostRecipient struct {
	StudentID     string `json:"studentId" maxLength:"64"`
	ExtraSentence string `json:"extraSentence,omitempty" maxLength:"300" doc:"Appended to this child's body as a paragraph."`
}

// PostInput creates one Update for each recipient.
type PostInput struct {
	UpdateContent
	Kind       model.UpdateKind `json:"kind" enum:"academic,life"`
	Recipients []PostRecipient  `json:"recipients" minItems:"1" maxItems:"100"`
	Urgent     bool             `json:"urgent,omitempty"`
}

// PostResult holds the updates that a post created.
type PostResult struct {
	Updates []UpdateView `json:"updates"`
}

// TranslationInput sets a translation, or removes it when empty.
type TranslationInput struct {
	Translation string `json:"translation" maxLength:"6000"`
}

// PostUpdates creates the updates of a post and alerts each child's parents.
func (p *Portal) PostUpdates(ctx context.Context, user model.User, request Idempotent[PostInput]) (PostResult, error) {
	post := request.Body
	ids, err := runOnce(ctx, p, user, request, func(tx *transaction) ([]string, error) {
		if err := tx.viewer.Require(postActions[post.Kind]); err != nil {
			return nil, err
		}
		var ids []string
		seenStudentIDs := map[string]bool{}
		for _, recipient := range post.Recipients {
			if seenStudentIDs[recipient.StudentID] {
				return nil, model.NewValidationError("recipients repeats a studentId")
			}
			seenStudentIDs[recipient.StudentID] = true
			id, err := tx.createUpdate(post, recipient)
			if err != nil {
				return nil, err
			}
			ids = append(ids, id)
		}
		return ids, nil
	})
	if err != nil {
		return PostResult{}, err
	}
	result := PostResult{Updates: []UpdateView{}}
	err = p.openReader(ctx, user).queryUpdateViews().Where("updates.id IN ?", ids).Order("updates.id").Find(&result.Updates).Error
	return result, err
}

func (tx *transaction) createUpdate(post PostInput, recipient PostRecipient) (string, error) {
	student, err := tx.findWritableStudent(recipient.StudentID)
	if err != nil {
		return "", err
	}
	if student.Session.Today < student.Session.CampStart {
		return "", errCampNotStarted
	}
	content := post.UpdateContent
	if recipient.ExtraSentence != "" {
		content.Body += "\n\n" + recipient.ExtraSentence
	}
	update := model.Update{
		ID: model.NewID(), StudentID: student.ID, Kind: post.Kind, AuthorID: tx.viewer.ID, Urgent: post.Urgent, CreatedAt: tx.viewer.Now,
	}
	if err := content.applyTo(&update); err != nil {
		return "", err
	}
	if err := tx.db.Create(&update).Error; err != nil {
		return "", err
	}
	if err := tx.finishUpdateWrite(update); err != nil {
		return "", err
	}
	return update.ID, tx.sendAlerts(buildUpdateEvent(update, student.Student, tx.viewer.User))
}

// buildUpdateEvent returns the event that alerts the parents of student to update.
func buildUpdateEvent(update model.Update, student model.Student, author model.User) alert.Event {
	title := student.FormatText("%s의 새 학습 소식", "New academic update for %s")
	if update.Kind == model.UpdateLife {
		title = student.FormatText("%s의 새 생활 소식", "New life update for %s")
	}
	return alert.Event{
		Type:             model.AlertUpdate,
		Section:          update.Kind.Section(),
		Target:           model.TargetUpdate.WithID(update.ID),
		StudentID:        &student.ID,
		Title:            title,
		Detail:           author.Byline(),
		Urgent:           update.Urgent,
		SelectRecipients: alert.ToRoles(model.RoleParent),
	}
}

func (c UpdateContent) applyTo(update *model.Update) error {
	// The schema has checked the body, but not the body together with an extra sentence.
	if maxLength := getMaxLength[UpdateContent]("Body"); utf8.RuneCountInString(c.Body) > maxLength {
		return model.NewValidationError("body with its extraSentence exceeds %d characters", maxLength)
	}
	if update.Kind != model.UpdateLife && c.Wellbeing != (model.Wellbeing{}) {
		return model.NewValidationError("wellbeing requires kind life")
	}
	if update.Kind != model.UpdateAcademic && c.Ratings != (model.Ratings{}) {
		return model.NewValidationError("ratings requires kind academic")
	}
	update.Body, update.Wellbeing, update.Ratings = c.Body, c.Wellbeing, c.Ratings
	update.ImageKeys = append([]string{}, c.ImageKeys...)
	return nil
}

func (tx *transaction) finishUpdateWrite(update model.Update) error {
	target := model.TargetUpdate.WithID(update.ID)
	if err := tx.setAttachments(target, update.ImageKeys, model.MimeJPEG); err != nil {
		return err
	}
	return tx.publishChange(target)
}

// EditUpdate replaces the content of the user's own update. A changed body drops its translation.
func (p *Portal) EditUpdate(ctx context.Context, user model.User, id string, content UpdateContent) (UpdateView, error) {
	return p.changeUpdate(ctx, user, id, func(tx *transaction, update *model.Update) error {
		if err := tx.viewer.RequireEditable(update.AuthorID, update.CreatedAt); err != nil {
			return err
		}
		stored := *update
		if err := content.applyTo(update); err != nil || reflect.DeepEqual(stored, *update) {
			return err
		}
		if update.Body != stored.Body {
			update.Translation = nil
		}
		update.EditedAt = &tx.viewer.Now
		return nil
	})
}

// TranslateUpdate sets the translation shown under an update.
func (p *Portal) TranslateUpdate(ctx context.Context, user model.User, id string, input TranslationInput) (UpdateView, error) {
	return p.changeUpdate(ctx, user, id, func(tx *transaction, update *model.Update) error {
		update.Translation = convertEmptyToNil(input.Translation)
		return tx.viewer.Require(access.Translate)
	})
}

func (p *Portal) changeUpdate(
	ctx context.Context, user model.User, id string, change func(*transaction, *model.Update) error,
) (UpdateView, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		update, _, err := tx.findWritableUpdate(id)
		if err != nil {
			return err
		}
		if err := change(tx, &update); err != nil {
			return err
		}
		if err := tx.db.Save(&update).Error; err != nil {
			return err
		}
		return tx.finishUpdateWrite(update)
	})
	if err != nil {
		return UpdateView{}, err
	}
	return p.GetUpdate(ctx, user, id)
}

// RemoveUpdate deletes an update with its comments, alerts and images.
func (p *Portal) RemoveUpdate(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		update, _, err := tx.findWritableUpdate(id)
		if err != nil {
			return err
		}
		if err := tx.viewer.RequireRemovable(update.AuthorID, update.CreatedAt); err != nil {
			return err
		}
		return tx.removeTarget(model.TargetUpdate.WithID(id))
	})
}

func (s scope) findWritableUpdate(id string) (model.Update, model.Student, error) {
	update, err := findReadable[model.Update](s, model.TargetUpdate.WithID(id))
	if err != nil {
		return model.Update{}, model.Student{}, err
	}
	student, err := s.findWritableStudent(update.StudentID)
	return update, student.Student, err
}
