package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// NoticeView is a Notice with what its row shows.
type NoticeView struct {
	model.Notice
	SessionName    *string        `json:"sessionName,omitempty" doc:"Absent for a notice to everyone."`
	OpenedAt       *model.Instant `json:"openedAt,omitempty" doc:"When the viewer first opened the notice."`
	AcknowledgedAt *model.Instant `json:"acknowledgedAt,omitempty" doc:"When the viewer acknowledged the notice."`
}

// NoticeFilter holds the query parameters of ListNotices.
type NoticeFilter struct {
	PageRequest
	StudentID string `query:"studentId" maxLength:"64" doc:"Only the notices of this child's session and those for everyone."`
	SessionID string `query:"sessionId" maxLength:"64" doc:"Only the notices of this session and those for everyone."`
}

// NoticeContent is the part of a notice that an admin may edit.
type NoticeContent struct {
	Title string `json:"title" minLength:"1" maxLength:"100"`
	Body  string `json:"body" minLength:"1" maxLength:"5000"`
}

// NoticeInput creates a notice. Its audience and urgency are fixed once the alerts are sent.
type NoticeInput struct {
	NoticeContent
	SessionID *string `json:"sessionId,omitempty" minLength:"1" maxLength:"64" doc:"Absent for a notice to everyone."`
	Pinned    bool    `json:"pinned,omitempty"`
	Urgent    bool    `json:"urgent,omitempty"`
}

// NoticePinInput pins or unpins a notice.
type NoticePinInput struct {
	Pinned bool `json:"pinned"`
}

var noticesPinnedFirst = ordering[NoticeView]{
	columns:    []string{"notices.pinned", "notices.created_at", "notices.id"},
	descending: true,
	getSortKey: func(notice NoticeView) []any { return []any{notice.Pinned, notice.CreatedAt, notice.ID} },
}

// ListNotices returns the pinned notices and then the others, each newest first.
func (p *Portal) ListNotices(ctx context.Context, user model.User, filter NoticeFilter) (Page[NoticeView], error) {
	s := p.openReader(ctx, user)
	query := s.queryNoticeViews()
	if filter.StudentID != "" {
		student, err := findReadable[model.Student](s, model.TargetStudent.WithID(filter.StudentID))
		if err != nil {
			return Page[NoticeView]{}, err
		}
		query = filterNoticesBySession(query, student.SessionID)
	}
	if filter.SessionID != "" {
		if err := s.requireReadable(model.TargetSession.WithID(filter.SessionID)); err != nil {
			return Page[NoticeView]{}, err
		}
		query = filterNoticesBySession(query, filter.SessionID)
	}
	return findPage(query, filter.PageRequest, noticesPinnedFirst)
}

// filterNoticesBySession drops the notices of other sessions.
func filterNoticesBySession(notices *gorm.DB, sessionID string) *gorm.DB {
	return notices.Where("(notices.session_id IS NULL OR notices.session_id = ?)", sessionID)
}

// GetNotice returns one notice.
func (p *Portal) GetNotice(ctx context.Context, user model.User, id string) (NoticeView, error) {
	return takeOne[NoticeView](p.openReader(ctx, user).queryNoticeViews().Where("notices.id = ?", id))
}

func (s scope) queryNoticeViews() *gorm.DB {
	return s.queryReadable(model.TargetNotice).
		Select("notices.*, sessions.name AS session_name, receipts.opened_at, receipts.acknowledged_at").
		Joins("LEFT JOIN sessions ON sessions.id = notices.session_id").
		Joins("LEFT JOIN receipts ON receipts.target_id = notices.id AND receipts.user_id = ?", s.viewer.ID)
}

// CreateNotice stores a notice and alerts the parents and teachers who may read it.
func (p *Portal) CreateNotice(ctx context.Context, user model.User, request Idempotent[NoticeInput]) (NoticeView, error) {
	input := request.Body
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		if err := tx.viewer.Require(access.Administer); err != nil {
			return "", err
		}
		if input.SessionID != nil {
			if err := tx.requireReadable(model.TargetSession.WithID(*input.SessionID)); err != nil {
				return "", err
			}
		}
		notice := model.Notice{
			ID: model.NewID(), SessionID: input.SessionID, Title: input.Title, Body: input.Body,
			Pinned: input.Pinned, Urgent: input.Urgent, CreatedBy: user.ID, CreatedAt: tx.viewer.Now,
		}
		if err := tx.db.Create(&notice).Error; err != nil {
			return "", err
		}
		if err := tx.sendAlerts(buildNoticeEvent(notice)); err != nil {
			return "", err
		}
		return notice.ID, tx.publishChange(model.TargetNotice.WithID(notice.ID))
	})
	if err != nil {
		return NoticeView{}, err
	}
	return p.GetNotice(ctx, user, id)
}

func buildNoticeEvent(notice model.Notice) alert.Event {
	title := model.LocalizedText{Korean: "새 공지가 올라왔어요", English: "New notice"}
	if notice.Urgent {
		title = model.LocalizedText{Korean: "긴급 공지가 올라왔어요", English: "Urgent notice"}
	}
	return alert.Event{
		Type:             model.AlertNotice,
		Section:          model.SectionNotices,
		Target:           model.TargetNotice.WithID(notice.ID),
		SessionID:        notice.SessionID,
		Title:            title,
		Detail:           model.NewVerbatimText(notice.Title),
		Urgent:           notice.Urgent,
		SelectRecipients: alert.ToRoles(model.RoleParent, model.RoleKoreanTeacher, model.RoleForeignTeacher),
	}
}

// EditNotice replaces a notice's text, in the alerts that quote its title too. It sends no new alert.
func (p *Portal) EditNotice(ctx context.Context, user model.User, id string, content NoticeContent) (NoticeView, error) {
	return p.changeNotice(ctx, user, id, func(tx *transaction, notice *model.Notice) error {
		if content.Title == notice.Title && content.Body == notice.Body {
			return nil
		}
		notice.Title, notice.Body, notice.EditedAt = content.Title, content.Body, &tx.viewer.Now
		return tx.db.Where("target_id = ?", id).Updates(&model.Alert{Details: model.NewVerbatimText(content.Title)}).Error
	})
}

// PinNotice pins or unpins a notice, which does not count as an edit.
func (p *Portal) PinNotice(ctx context.Context, user model.User, id string, input NoticePinInput) (NoticeView, error) {
	return p.changeNotice(ctx, user, id, func(_ *transaction, notice *model.Notice) error {
		notice.Pinned = input.Pinned
		return nil
	})
}

func (p *Portal) changeNotice(
	ctx context.Context, user model.User, id string, change func(*transaction, *model.Notice) error,
) (NoticeView, error) {
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		notice, err := tx.findWritableNotice(id)
		if err != nil {
			return err
		}
		if err := change(tx, &notice); err != nil {
			return err
		}
		if err := tx.db.Save(&notice).Error; err != nil {
			return err
		}
		return tx.publishChange(model.TargetNotice.WithID(id))
	})
	if err != nil {
		return NoticeView{}, err
	}
	return p.GetNotice(ctx, user, id)
}

// RemoveNotice deletes a notice with its alerts and receipts.
func (p *Portal) RemoveNotice(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		if _, err := tx.findWritableNotice(id); err != nil {
			return err
		}
		return tx.removeTarget(model.TargetNotice.WithID(id))
	})
}

func (s scope) findWritableNotice(id string) (model.Notice, error) {
	notice, err := findReadable[model.Notice](s, model.TargetNotice.WithID(id))
	if err != nil {
		return model.Notice{}, err
	}
	return notice, s.viewer.Require(access.Administer)
}
