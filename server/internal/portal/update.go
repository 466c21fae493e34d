package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

// UpdateView is an Update with what its card shows.
type UpdateView struct {
	model.Update
	Author       model.Author      `json:"author" gorm:"embedded;embeddedPrefix:author_"`
	Student      model.StudentName `json:"student" gorm:"embedded;embeddedPrefix:student_"`
	CommentCount int               `json:"commentCount"`
}

// UpdateFilter holds the query parameters of ListUpdates.
type UpdateFilter struct {
	PageRequest
	Kind      model.UpdateKind `query:"kind" enum:"academic,life" required:"true"`
	StudentID string           `query:"studentId" maxLength:"64" doc:"Without it, the list covers all of the user's students."`
}

var updatesNewestFirst = ordering[UpdateView]{
	columns:    []string{"updates.created_at", "updates.id"},
	descending: true,
	getSortKey: func(update UpdateView) []any { return []any{update.CreatedAt, update.ID} },
}

// ListUpdates returns one feed, newest first.
func (p *Portal) ListUpdates(ctx context.Context, user model.User, filter UpdateFilter) (Page[UpdateView], error) {
	s := p.openReader(ctx, user)
	query, err := s.filterByStudent(s.queryUpdateViews(), "updates.student_id", filter.StudentID)
	if err != nil {
		return Page[UpdateView]{}, err
	}
	if filter.StudentID != "" {
		return findPage(query.Where("updates.kind = ?", filter.Kind), filter.PageRequest, updatesNewestFirst)
	}
	// A feed of several students needs a sort. Sorting ids alone reads only the end of each student's
	// index range; with the joins, SQLite would build the view of every update first.
	ofKind := s.queryReadable(model.TargetUpdate).Where("updates.kind = ?", filter.Kind)
	return findPageByIDs(query, ofKind, filter.PageRequest, updatesNewestFirst)
}

// GetUpdate returns one update.
func (p *Portal) GetUpdate(ctx context.Context, user model.User, id string) (UpdateView, error) {
	return takeOne[UpdateView](p.openReader(ctx, user).queryUpdateViews().Where("updates.id = ?", id))
}

func (s scope) queryUpdateViews() *gorm.DB {
	return s.queryReadable(model.TargetUpdate).
		Select("updates.*, " + authorColumns + ", " + studentNameColumns +
			", (SELECT count(*) FROM comments WHERE comments.target_id = updates.id) AS comment_count").
		Joins("JOIN users author ON author.id = updates.author_id").
		Joins("JOIN students student ON student.id = updates.student_id")
}
