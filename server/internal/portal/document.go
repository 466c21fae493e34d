package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// documentAlertFormats holds the alert title of each document type. %s is the child's name.
var documentAlertFormats = map[string]model.LocalizedText{
	"camp_contract":   {Korean: "%s의 캠프 계약서가 등록됐어요", English: "New camp contract for %s"},
	"school_contract": {Korean: "%s의 스쿨 계약서가 등록됐어요", English: "New school contract for %s"},
	"e_ticket":        {Korean: "%s의 전자항공권이 등록됐어요", English: "New e-ticket for %s"},
	"enrollment_cert": {Korean: "%s의 재학증명서가 등록됐어요", English: "New certificate of enrollment for %s"},
	"other":           {Korean: "%s의 서류가 등록됐어요", English: "New document for %s"},
}

// DocumentView is a Document with what its row shows.
type DocumentView struct {
	model.Document
	FileName  string            `json:"fileName"`
	ByteCount int64             `json:"byteCount"`
	Uploader  model.Author      `json:"uploader" gorm:"embedded;embeddedPrefix:author_"`
	Student   model.StudentName `json:"student" gorm:"embedded;embeddedPrefix:student_"`
}

// DocumentFilter holds the query parameters of ListDocuments.
type DocumentFilter struct {
	PageRequest
	StudentID string `query:"studentId" maxLength:"64" doc:"Without it, the list covers all of the user's students."`
}

// DocumentInput files an uploaded image or PDF under a child.
type DocumentInput struct {
	StudentID string `json:"studentId" maxLength:"64"`
	Type      string `json:"type" enum:"camp_contract,school_contract,e_ticket,enrollment_cert,other"`
	Title     string `json:"title" minLength:"1" maxLength:"100"`
	FileKey   string `json:"fileKey" maxLength:"64"`
}

var documentsNewestFirst = ordering[DocumentView]{
	columns:    []string{"documents.created_at", "documents.id"},
	descending: true,
	getSortKey: func(document DocumentView) []any { return []any{document.CreatedAt, document.ID} },
}

// ListDocuments returns documents, newest first.
func (p *Portal) ListDocuments(ctx context.Context, user model.User, filter DocumentFilter) (Page[DocumentView], error) {
	s := p.openReader(ctx, user)
	query, err := s.filterByStudent(s.queryDocumentViews(), "documents.student_id", filter.StudentID)
	if err != nil {
		return Page[DocumentView]{}, err
	}
	return findPage(query, filter.PageRequest, documentsNewestFirst)
}

// GetDocument returns one document.
func (p *Portal) GetDocument(ctx context.Context, user model.User, id string) (DocumentView, error) {
	return takeOne[DocumentView](p.openReader(ctx, user).queryDocumentViews().Where("documents.id = ?", id))
}

func (s scope) queryDocumentViews() *gorm.DB {
	return s.queryReadable(model.TargetDocument).
		Select("documents.*, media.file_name, media.byte_count, " + authorColumns + ", " + studentNameColumns).
		Joins("JOIN media ON media.key = documents.file_key").
		Joins("JOIN users author ON author.id = documents.uploaded_by").
		Joins("JOIN students student ON student.id = documents.student_id")
}

// CreateDocument stores a document. A parent's upload alerts the staff, and the staff's the parents.
func (p *Portal) CreateDocument(ctx context.Context, user model.User, request Idempotent[DocumentInput]) (DocumentView, error) {
	input := request.Body
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		if err := tx.viewer.Require(access.UploadDocument); err != nil {
			return "", err
		}
		student, err := tx.findWritableStudent(input.StudentID)
		if err != nil {
			return "", err
		}
		document, err := tx.insertDocument(input)
		if err != nil {
			return "", err
		}
		return document.ID, tx.sendAlerts(buildDocumentEvent(document, student.Student, user))
	})
	if err != nil {
		return DocumentView{}, err
	}
	return p.GetDocument(ctx, user, id)
}

func (tx *transaction) insertDocument(input DocumentInput) (model.Document, error) {
	target := model.TargetDocument.WithID(model.NewID())
	if err := tx.setAttachments(target, []string{input.FileKey}, model.MimeJPEG, model.MimePDF); err != nil {
		return model.Document{}, err
	}
	file, err := takeOne[model.Media](tx.db.Where("key = ?", input.FileKey))
	if err != nil {
		return model.Document{}, err
	}
	document := model.Document{
		ID: target.ID, StudentID: input.StudentID, Type: input.Type, Title: input.Title,
		FileKey: file.Key, Mime: file.Mime, UploadedBy: tx.viewer.ID, CreatedAt: tx.viewer.Now,
	}
	if err := tx.db.Create(&document).Error; err != nil {
		return model.Document{}, err
	}
	return document, tx.publishChange(target)
}

func buildDocumentEvent(document model.Document, student model.Student, uploader model.User) alert.Event {
	recipients := alert.ToRoles(model.RoleParent)
	if uploader.Role == model.RoleParent {
		recipients = alert.ToRoles(model.RoleKoreanTeacher, model.RoleAdmin)
	}
	formats := documentAlertFormats[document.Type]
	return alert.Event{
		Type:             model.AlertDocument,
		Section:          model.SectionDocuments,
		Target:           model.TargetDocument.WithID(document.ID),
		StudentID:        &student.ID,
		Title:            student.FormatText(formats.Korean, formats.English),
		Detail:           uploader.Byline(),
		SelectRecipients: recipients,
	}
}

// RemoveDocument deletes a document with its alerts and its file.
func (p *Portal) RemoveDocument(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		target := model.TargetDocument.WithID(id)
		document, err := findReadable[model.Document](tx.scope, target)
		if err != nil {
			return err
		}
		if _, err := tx.findWritableStudent(document.StudentID); err != nil {
			return err
		}
		if err := tx.viewer.RequireRemovable(document.UploadedBy, document.CreatedAt); err != nil {
			return err
		}
		return tx.removeTarget(target)
	})
}
