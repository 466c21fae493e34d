package portal

import (
	"context"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// ThreadContent is the part of a thread that its creator writes and may edit.
type ThreadContent struct {
	Category model.ThreadCategory `json:"category" enum:"question,request"`
	Title    string               `json:"title" minLength:"1" maxLength:"100"`
	Body     string               `json:"body" minLength:"1" maxLength:"2000"`
	ImageKey string               `json:"imageKey,omitempty" maxLength:"64" doc:"An edit without it removes the image."`
}

// ThreadInput creates a thread.
type ThreadInput struct {
	ThreadContent
	StudentID string `json:"studentId" maxLength:"64"`
}

// ThreadStatusInput sets the status of a thread.
type ThreadStatusInput struct {
	Status model.ThreadStatus `json:"status" enum:"open,answered,closed" doc:"A parent can only close a thread of their own."`
}

// CreateThread opens a thread and alerts the child's teachers and parents.
func (p *Portal) CreateThread(ctx context.Context, user model.User, request Idempotent[ThreadInput]) (ThreadView, error) {
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) { return tx.createThread(request.Body) })
	if err != nil {
		return ThreadView{}, err
	}
	return p.GetThread(ctx, user, id)
}

func (tx *transaction) createThread(input ThreadInput) (string, error) {
	student, err := tx.findWritableStudent(input.StudentID)
	if err != nil {
		return "", err
	}
	now := tx.viewer.Now
	thread := model.Thread{
		ID: model.NewID(), StudentID: student.ID, Status: model.ThreadOpen,
		CreatedBy: tx.viewer.ID, CreatedAt: now, LastActivityAt: now, OpenedAt: now,
	}
	if err := tx.setThreadContent(&thread, input.ThreadContent); err != nil {
		return "", err
	}
	if err := tx.db.Create(&thread).Error; err != nil {
		return "", err
	}
	if err := tx.publishChange(model.TargetThread.WithID(thread.ID)); err != nil {
		return "", err
	}
	title := student.FormatText("%s에 대한 새 문의", "New question about %s")
	if thread.Category == model.ThreadRequest {
		title = student.FormatText("%s에 대한 새 요청", "New request about %s")
	}
	return thread.ID, tx.sendAlerts(buildThreadEvent(thread, title, nil))
}

// setThreadContent copies the viewer's content into thread and attaches its image.
func (tx *transaction) setThreadContent(thread *model.Thread, content ThreadContent) error {
	thread.Category, thread.Title, thread.Body = content.Category, content.Title, content.Body
	thread.ImageKey = convertEmptyToNil(content.ImageKey)
	if tx.viewer.Role == model.RoleParent {
		thread.ParentMessageAt = &tx.viewer.Now
	}
	return tx.setAttachment(model.TargetThread.WithID(thread.ID), content.ImageKey, model.MimeJPEG)
}

func getThreadContent(thread model.Thread) ThreadContent {
	return ThreadContent{Category: thread.Category, Title: thread.Title, Body: thread.Body, ImageKey: convertNilToEmpty(thread.ImageKey)}
}

// EditThread replaces the content of the user's own thread. A parent's edit counts as not yet seen.
func (p *Portal) EditThread(ctx context.Context, user model.User, id string, content ThreadContent) (ThreadView, error) {
	return p.changeThread(ctx, user, id, func(tx *transaction, thread *model.Thread) error {
		if err := tx.viewer.RequireEditable(thread.CreatedBy, thread.CreatedAt); err != nil {
			return err
		}
		if content == getThreadContent(*thread) {
			return nil
		}
		thread.EditedAt = &tx.viewer.Now
		if err := tx.setThreadContent(thread, content); err != nil {
			return err
		}
		// The thread's alerts quote its title.
		return tx.db.Model(&model.Alert{}).Where("target_id = ?", id).
			Updates(model.Alert{Details: model.NewVerbatimText(content.Title)}).Error
	})
}

// SetThreadStatus lets staff set any status, and a parent close a thread of their own.
func (p *Portal) SetThreadStatus(ctx context.Context, user model.User, id string, input ThreadStatusInput) (ThreadView, error) {
	return p.changeThread(ctx, user, id, func(tx *transaction, thread *model.Thread) error {
		isCreatorClosing := thread.CreatedBy == user.ID && input.Status == model.ThreadClosed
		if !isCreatorClosing && !tx.viewer.Can(access.SetThreadStatus) {
			return model.ErrForbidden
		}
		thread.SetStatus(input.Status, tx.viewer.Now)
		return nil
	})
}

func (p *Portal) changeThread(
	ctx context.Context, user model.User, id string, change func(*transaction, *model.Thread) error,
) (ThreadView, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		thread, _, err := tx.findWritableThread(id)
		if err != nil {
			return err
		}
		if err := change(tx, &thread); err != nil {
			return err
		}
		return tx.saveThread(thread)
	})
	if err != nil {
		return ThreadView{}, err
	}
	return p.GetThread(ctx, user, id)
}

// saveThread stores a changed thread and tells its readers.
func (tx *transaction) saveThread(thread model.Thread) error {
	if err := tx.db.Save(&thread).Error; err != nil {
		return err
	}
	return tx.publishChange(model.TargetThread.WithID(thread.ID))
}

// RemoveThread deletes a thread with its replies, alerts and image.
func (p *Portal) RemoveThread(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		thread, _, err := tx.findWritableThread(id)
		if err != nil {
			return err
		}
		if err := tx.viewer.RequireRemovable(thread.CreatedBy, thread.CreatedAt); err != nil {
			return err
		}
		return tx.removeTarget(model.TargetThread.WithID(id))
	})
}

func (s scope) findWritableThread(id string) (model.Thread, model.Student, error) {
	thread, err := findReadable[model.Thread](s, model.TargetThread.WithID(id))
	if err != nil {
		return model.Thread{}, model.Student{}, err
	}
	student, err := s.findWritableStudent(thread.StudentID)
	return thread, student.Student, err
}
