package portal

import (
	"context"
	"errors"
	"fmt"

	"golang.org/x/sync/errgroup"

	"anbu/server/internal/mail"
	"anbu/server/internal/model"
)

const invitationConcurrency = 5

var invitationSubject = model.LocalizedText{Korean: "[안부] 캠프 앱에 초대해요", English: "You are invited to Anbu, the camp's app"}

// The body names no child, because the address may be mistyped.
var invitationBodyFormat = model.LocalizedText{
	Korean: "안녕하세요, %s님.\n\n캠프 사무실에서 안부 앱 계정을 만들었어요. 안부는 캠프와 홈스쿨 소식을 주고받는 앱이에요.\n\n" +
		"1. 휴대폰에 안부 앱을 설치해 주세요.\n2. 앱에서 이 이메일 주소를 입력해 주세요: %s\n3. 메일로 받은 6자리 코드를 입력해 주세요.\n\n" +
		"비밀번호는 필요 없어요. 궁금한 점은 캠프 사무실에 문의해 주세요.\n",
	English: "Hello %s,\n\nThe camp office has created your account in Anbu, the app for news from camp and home school.\n\n" +
		"1. Install Anbu on your phone.\n2. Enter this email address in the app: %s\n3. Enter the 6-digit code that we email you.\n\n" +
		"You do not need a password. If you have a question, please contact the camp office.\n",
}

// SessionInvitationRequest names a session and one page of its uninvited parents.
type SessionInvitationRequest struct {
	PageRequest
	SessionID string `path:"id" maxLength:"64"`
}

// InvitationResult is the outcome for one parent. A parent whose email failed stays uninvited.
type InvitationResult struct {
	UserID      string `json:"userId"`
	DisplayName string `json:"displayName"`
	Email       string `json:"email"`
	Sent        bool   `json:"sent"`
}

var inviteesByID = ordering[model.User]{
	columns:    []string{"users.id"},
	getSortKey: func(invitee model.User) []any { return []any{invitee.ID} },
}

// InviteUser sends or resends the invitation email to one user.
func (p *Portal) InviteUser(ctx context.Context, user model.User, id string) (AccountDetail, error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return AccountDetail{}, err
	}
	invitee, err := s.findAccount(id)
	if err != nil {
		return AccountDetail{}, err
	}
	if invitee.DeactivatedAt != nil {
		return AccountDetail{}, errAccountDeactivated
	}
	if err := p.sendInvitation(ctx, user, invitee); err != nil {
		return AccountDetail{}, err
	}
	return p.GetUser(ctx, user, id)
}

// InviteSessionParents emails one page of the session's parents who were never invited. Paging
// keeps each request short however slow the SMTP server is.
func (p *Portal) InviteSessionParents(ctx context.Context, user model.User, request SessionInvitationRequest) (Page[InvitationResult], error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return Page[InvitationResult]{}, err
	}
	if err := s.requireReadable(model.TargetSession.WithID(request.SessionID)); err != nil {
		return Page[InvitationResult]{}, err
	}
	query := filterActiveParents(s.queryAccounts(), request.SessionID).Where("users.invited_at IS NULL")
	invitees, err := findPage(query, request.PageRequest, inviteesByID)
	if err != nil {
		return Page[InvitationResult]{}, err
	}
	results := Page[InvitationResult]{Items: make([]InvitationResult, len(invitees.Items)), NextCursor: invitees.NextCursor}
	var group errgroup.Group
	group.SetLimit(invitationConcurrency)
	for index, invitee := range invitees.Items {
		group.Go(func() error {
			err := p.sendInvitation(ctx, user, invitee)
			results.Items[index] = InvitationResult{UserID: invitee.ID, DisplayName: invitee.DisplayName, Email: invitee.Email, Sent: err == nil}
			if errors.Is(err, mail.ErrUnavailable) {
				return nil
			}
			return err
		})
	}
	return results, group.Wait()
}

// sendInvitation records the invitation only after the SMTP server has accepted it.
func (p *Portal) sendInvitation(ctx context.Context, admin, invitee model.User) error {
	err := p.Mail.Send(mail.Message{
		To:      invitee.Email,
		Subject: invitationSubject.In(invitee.Locale),
		Body:    fmt.Sprintf(invitationBodyFormat.In(invitee.Locale), invitee.DisplayName, invitee.Email),
	})
	if err != nil {
		p.Logger.Error("invitation email failed", "user_id", invitee.ID, "error", err)
		return mail.ErrUnavailable
	}
	return p.runTransaction(ctx, admin, func(tx *transaction) error {
		if err := tx.db.Model(&invitee).Where("email = ?", invitee.Email).Update("invited_at", tx.viewer.Now).Error; err != nil {
			return err
		}
		return tx.logAudit("invite_user", model.TargetUser.WithID(invitee.ID), nil)
	})
}
