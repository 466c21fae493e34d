package portal

import (
	"context"
	"errors"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

var errHealthNoteChanged = model.NewError(model.KindConflict, "health_note_changed",
	"revision is not the current revision of the health note")

// HealthNoteContent is the text of a health note. Either field may be empty.
type HealthNoteContent struct {
	Allergies  string `json:"allergies" maxLength:"1000"`
	Medication string `json:"medication" maxLength:"1000"`
}

// HealthNoteInput replaces a health note.
type HealthNoteInput struct {
	HealthNoteContent
	Revision int `json:"revision" minimum:"0" maximum:"1000000" doc:"The revision that the edit is based on."`
}

// HealthNoteEdit states who last changed a health note, and when.
type HealthNoteEdit struct {
	Author   model.Author  `json:"author" gorm:"embedded;embeddedPrefix:author_"`
	EditedAt model.Instant `json:"editedAt"`
}

// HealthNoteView is everything that the health note screen shows.
type HealthNoteView struct {
	HealthNoteContent
	StudentID string            `json:"studentId"`
	Student   model.StudentName `json:"student"`
	Revision  int               `json:"revision" doc:"0 until a parent writes the note."`
	LastEdit  *HealthNoteEdit   `json:"lastEdit,omitempty"`
	CanEdit   bool              `json:"canEdit" doc:"The user is a parent and the session has not ended."`
}

// GetHealthNote returns a child's health note, which is empty until a parent writes it.
func (p *Portal) GetHealthNote(ctx context.Context, user model.User, studentID string) (HealthNoteView, error) {
	return p.openReader(ctx, user).findHealthNoteView(studentID)
}

// findHealthNoteView applies the student's access rule: a note is readable if its student is.
func (s scope) findHealthNoteView(studentID string) (HealthNoteView, error) {
	student, err := s.findStudentView(studentID)
	if err != nil {
		return HealthNoteView{}, err
	}
	view := HealthNoteView{
		StudentID: student.ID,
		Student:   model.StudentName{Name: student.Name, EnglishName: student.EnglishName},
		CanEdit:   s.viewer.Can(access.EditChildProfile) && student.Session.Phase != model.PhaseEnded,
	}
	type noteRow struct {
		HealthNoteContent
		HealthNoteEdit
		Revision int
	}
	note, err := findFirst[noteRow](s.db.Table("health_notes").Select("health_notes.*, "+authorColumns).
		Joins("JOIN users author ON author.id = health_notes.edited_by").
		Where("health_notes.student_id = ?", studentID))
	if note != nil {
		view.HealthNoteContent, view.Revision, view.LastEdit = note.HealthNoteContent, note.Revision, &note.HealthNoteEdit
	}
	return view, err
}

// SetHealthNote replaces a child's health note and alerts the assigned teachers. Sending the stored
// text again changes nothing, whatever its revision, so a retry is safe.
func (p *Portal) SetHealthNote(ctx context.Context, user model.User, studentID string, input HealthNoteInput) (HealthNoteView, error) {
	if err := p.runTransaction(ctx, user, func(tx *transaction) error { return tx.setHealthNote(studentID, input) }); err != nil {
		return HealthNoteView{}, err
	}
	return p.GetHealthNote(ctx, user, studentID)
}

func (tx *transaction) setHealthNote(studentID string, input HealthNoteInput) error {
	student, err := tx.findWritableStudent(studentID)
	if err != nil {
		return err
	}
	if err := tx.viewer.Require(access.EditChildProfile); err != nil {
		return err
	}
	stored, err := takeOne[model.HealthNote](tx.db.Where("student_id = ?", studentID))
	if err != nil && !errors.Is(err, model.ErrNotFound) {
		return err
	}
	if input.Allergies == stored.Allergies && input.Medication == stored.Medication {
		return nil
	}
	if input.Revision != stored.Revision {
		return errHealthNoteChanged
	}
	note := model.HealthNote{
		StudentID: studentID, Allergies: input.Allergies, Medication: input.Medication,
		Revision: stored.Revision + 1, EditedBy: tx.viewer.ID, EditedAt: tx.viewer.Now,
	}
	if err := tx.db.Save(&note).Error; err != nil {
		return err
	}
	target := model.TargetStudent.WithID(studentID)
	if err := tx.publishChange(target); err != nil {
		return err
	}
	return tx.sendAlerts(alert.Event{
		Type:             model.AlertHealth,
		Section:          model.SectionHealth,
		Target:           target,
		StudentID:        &studentID,
		Title:            student.FormatText("%s의 건강 정보가 바뀌었어요", "%s's health note has changed"),
		Detail:           tx.viewer.Byline(),
		SelectRecipients: alert.ToRoles(model.RoleKoreanTeacher, model.RoleForeignTeacher),
	})
}
