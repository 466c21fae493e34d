package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

const eventCommentNew = "comment:new"

// CommentView is a Comment with its author.
type CommentView struct {
	model.Comment
	Author model.Author `json:"author" gorm:"embedded;embeddedPrefix:author_"`
}

// CommentContent is the part of a comment that its author may edit.
type CommentContent struct {
	Body string `json:"body" minLength:"1" maxLength:"1000"`
}

// CommentInput creates a comment.
type CommentInput struct {
	CommentContent
	TargetType model.TargetType `json:"targetType" enum:"update,thread,submission"`
	TargetID   string           `json:"targetId" maxLength:"64"`
}

// CommentFilter holds the query parameters of ListComments.
type CommentFilter struct {
	PageRequest
	TargetType model.TargetType `query:"targetType" enum:"update,thread,submission" required:"true"`
	TargetID   string           `query:"targetId" maxLength:"64" required:"true"`
}

var commentsNewestFirst = ordering[CommentView]{
	columns:    []string{"comments.created_at", "comments.id"},
	descending: true,
	getSortKey: func(comment CommentView) []any { return []any{comment.CreatedAt, comment.ID} },
}

// ListComments returns the comments under a record, newest first.
func (p *Portal) ListComments(ctx context.Context, user model.User, filter CommentFilter) (Page[CommentView], error) {
	s := p.openReader(ctx, user)
	if err := s.requireReadable(filter.TargetType.WithID(filter.TargetID)); err != nil {
		return Page[CommentView]{}, err
	}
	return findPage(s.queryCommentViews().Where("comments.target_id = ?", filter.TargetID), filter.PageRequest, commentsNewestFirst)
}

// queryCommentViews applies no access rule: a comment is readable if its target is.
func (s scope) queryCommentViews() *gorm.DB {
	return s.db.Table("comments").Select("comments.*, " + authorColumns).Joins("JOIN users author ON author.id = comments.author_id")
}

func (s scope) findCommentView(id string) (CommentView, error) {
	comment, err := takeOne[CommentView](s.queryCommentViews().Where("comments.id = ?", id))
	if err != nil {
		return CommentView{}, err
	}
	if err := s.requireReadable(comment.Target()); err != nil {
		return CommentView{}, err
	}
	return comment, nil
}

// CreateComment adds a comment and alerts the other side.
func (p *Portal) CreateComment(ctx context.Context, user model.User, request Idempotent[CommentInput]) (CommentView, error) {
	input := request.Body
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		comment := model.Comment{
			ID: model.NewID(), TargetType: input.TargetType, TargetID: input.TargetID,
			AuthorID: user.ID, Body: input.Body, CreatedAt: tx.viewer.Now,
		}
		return comment.ID, tx.createComment(comment)
	})
	if err != nil {
		return CommentView{}, err
	}
	return p.openReader(ctx, user).findCommentView(id)
}

func (tx *transaction) createComment(comment model.Comment) error {
	opened, err := tx.openDiscussion(comment.Target())
	if err != nil {
		return err
	}
	if err := tx.viewer.Require(opened.writers); err != nil {
		return err
	}
	if err := tx.db.Create(&comment).Error; err != nil {
		return err
	}
	if opened.afterComment != nil {
		if err := opened.afterComment(); err != nil {
			return err
		}
	}
	author := model.Author{DisplayName: tx.viewer.DisplayName, Role: tx.viewer.Role, AvatarURL: tx.viewer.AvatarURL}
	if err := tx.publish(comment.Target(), opened.socketEvent, CommentView{Comment: comment, Author: author}); err != nil {
		return err
	}
	opened.alertEvent.Target, opened.alertEvent.CommentID = comment.Target(), &comment.ID
	return tx.sendAlerts(opened.alertEvent)
}

// EditComment replaces the text of the user's own comment. A changed text drops its translation.
func (p *Portal) EditComment(ctx context.Context, user model.User, id string, content CommentContent) (CommentView, error) {
	return p.changeComment(ctx, user, id, func(tx *transaction, comment *model.Comment) error {
		if err := tx.viewer.RequireEditable(comment.AuthorID, comment.CreatedAt); err != nil {
			return err
		}
		if content.Body != comment.Body {
			comment.Body, comment.Translation, comment.EditedAt = content.Body, nil, &tx.viewer.Now
		}
		return nil
	})
}

// TranslateComment sets the translation shown under a comment.
func (p *Portal) TranslateComment(ctx context.Context, user model.User, id string, input TranslationInput) (CommentView, error) {
	return p.changeComment(ctx, user, id, func(tx *transaction, comment *model.Comment) error {
		if err := tx.viewer.Require(access.Translate); err != nil {
			return err
		}
		comment.Translation = convertEmptyToNil(input.Translation)
		return nil
	})
}

// RemoveComment deletes a comment and its alerts.
func (p *Portal) RemoveComment(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		comment, opened, err := tx.findWritableComment(id)
		if err != nil {
			return err
		}
		if err := tx.viewer.RequireRemovable(comment.AuthorID, comment.CreatedAt); err != nil {
			return err
		}
		if tx.viewer.Can(access.Administer) {
			if err := tx.logAudit("remove_comment", comment.Target(), &comment.AuthorID); err != nil {
				return err
			}
		}
		if err := tx.db.Delete(&comment.Comment).Error; err != nil {
			return err
		}
		if opened.afterRemoval != nil {
			if err := opened.afterRemoval(comment); err != nil {
				return err
			}
		}
		return tx.publishChange(comment.Target())
	})
}

func (p *Portal) changeComment(
	ctx context.Context, user model.User, id string, change func(*transaction, *model.Comment) error,
) (CommentView, error) {
	var view CommentView
	err := p.runTransaction(ctx, user, func(tx *transaction) (err error) {
		if view, _, err = tx.findWritableComment(id); err != nil {
			return err
		}
		if err := change(tx, &view.Comment); err != nil {
			return err
		}
		if err := tx.db.Save(&view.Comment).Error; err != nil {
			return err
		}
		return tx.publishChange(view.Target())
	})
	return view, err
}

func (tx *transaction) findWritableComment(id string) (CommentView, discussion, error) {
	comment, err := tx.findCommentView(id)
	if err != nil {
		return CommentView{}, discussion{}, err
	}
	opened, err := tx.openDiscussion(comment.Target())
	return comment, opened, err
}
