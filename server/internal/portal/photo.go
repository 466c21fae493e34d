package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// TaggedStudent is a child that a photo shows.
type TaggedStudent struct {
	ID string `json:"id"`
	model.StudentName
}

// PhotoView is a Photo with what the grid and the viewer show.
type PhotoView struct {
	model.Photo
	Width          int             `json:"width"`
	Height         int             `json:"height"`
	Uploader       model.Author    `json:"uploader" gorm:"embedded;embeddedPrefix:author_"`
	TaggedStudents []TaggedStudent `json:"taggedStudents" doc:"Only the children that the user may see." gorm:"-"`
}

// PhotoDay is the heading of one date in the grid.
type PhotoDay struct {
	Date       model.Date `json:"date"`
	PhotoCount int        `json:"photoCount" doc:"Over all pages of the list."`
	Caption    *string    `json:"caption,omitempty" doc:"The caption of the date's latest photo that has one."`
}

// PhotoPage is one page of the grid.
type PhotoPage struct {
	Page[PhotoView]
	Days []PhotoDay `json:"days" doc:"One for each date among the items, latest first."`
}

// PhotoFilter holds the query parameters of ListPhotos.
type PhotoFilter struct {
	PageRequest
	SessionID string `query:"sessionId" maxLength:"64" required:"true"`
	StudentID string `query:"studentId" maxLength:"64" doc:"Only the photos in which this child is tagged."`
}

// PhotoBatchView is a PhotoBatch with the photos that the user may see.
type PhotoBatchView struct {
	model.PhotoBatch
	Photos []PhotoView `json:"photos" doc:"In upload order."`
}

// PhotoCoverageFilter holds the query parameters of ListStudentsWithoutPhotos.
type PhotoCoverageFilter struct {
	PageRequest
	SessionID string `query:"sessionId" maxLength:"64" required:"true"`
}

var photosLatestFirst = ordering[PhotoView]{
	columns:    []string{"photos.taken_at", "photos.id"},
	descending: true,
	getSortKey: func(photo PhotoView) []any { return []any{photo.TakenAt, photo.ID} },
}

// ListPhotos returns a session's photos, latest date first.
func (p *Portal) ListPhotos(ctx context.Context, user model.User, filter PhotoFilter) (PhotoPage, error) {
	s := p.openReader(ctx, user)
	photos, err := s.queryFilteredPhotos(filter)
	if err != nil {
		return PhotoPage{}, err
	}
	page, err := findPage(selectPhotoViews(photos), filter.PageRequest, photosLatestFirst)
	result := PhotoPage{Page: page, Days: []PhotoDay{}}
	if err != nil || len(page.Items) == 0 {
		return result, err
	}
	// With one max() in a grouped query, SQLite takes the bare column caption from the maximum's row.
	err = photos.
		Select("taken_at AS date, count(*) AS photo_count, caption, max(iif(caption IS NULL, NULL, id)) AS caption_photo_id").
		Where("taken_at BETWEEN ? AND ?", page.Items[len(page.Items)-1].TakenAt, page.Items[0].TakenAt).
		Group("taken_at").Order("taken_at DESC").Find(&result.Days).Error
	if err != nil {
		return PhotoPage{}, err
	}
	return result, s.loadPhotoTags(result.Items)
}

// queryFilteredPhotos returns a query from which several statements can be built.
func (s scope) queryFilteredPhotos(filter PhotoFilter) (*gorm.DB, error) {
	query := s.queryReadable(model.TargetPhoto).Where("photos.session_id = ?", filter.SessionID)
	if filter.StudentID != "" {
		if err := s.requireReadable(model.TargetStudent.WithID(filter.StudentID)); err != nil {
			return nil, err
		}
		query = query.Where("photos.id IN (SELECT photo_id FROM photo_tags WHERE student_id = ?)", filter.StudentID)
	}
	return query.Session(&gorm.Session{}), s.requireReadable(model.TargetSession.WithID(filter.SessionID))
}

// GetPhotoBatch returns the photos of one upload.
func (p *Portal) GetPhotoBatch(ctx context.Context, user model.User, id string) (PhotoBatchView, error) {
	s := p.openReader(ctx, user)
	batch, err := findReadable[model.PhotoBatch](s, model.TargetPhotoBatch.WithID(id))
	if err != nil {
		return PhotoBatchView{}, err
	}
	photos, err := s.findPhotoViews("photos.batch_id", id)
	return PhotoBatchView{PhotoBatch: batch, Photos: photos}, err
}

// findPhotoViews returns the readable photos whose column equals value, in upload order.
func (s scope) findPhotoViews(column, value string) ([]PhotoView, error) {
	photos := []PhotoView{}
	err := selectPhotoViews(s.queryReadable(model.TargetPhoto)).Where(column+" = ?", value).Order("photos.id").Find(&photos).Error
	if err != nil {
		return nil, err
	}
	return photos, s.loadPhotoTags(photos)
}

func selectPhotoViews(photos *gorm.DB) *gorm.DB {
	return photos.Select("photos.*, media.width, media.height, " + authorColumns).
		Joins("JOIN media ON media.key = photos.image_key").
		Joins("JOIN users author ON author.id = photos.uploaded_by")
}

// loadPhotoTags sets the TaggedStudents of each photo, with one query.
func (s scope) loadPhotoTags(photos []PhotoView) error {
	photoIDs := make([]string, len(photos))
	for index, photo := range photos {
		photoIDs[index] = photo.ID
	}
	var tags []struct {
		PhotoID string
		TaggedStudent
	}
	err := s.queryReadable(model.TargetStudent).
		Select("tag.photo_id, students.id, students.name, students.english_name").
		Joins("JOIN photo_tags tag ON tag.student_id = students.id").
		Where("tag.photo_id IN ?", photoIDs).Order("students.name, students.id").Find(&tags).Error
	studentsByPhotoID := map[string][]TaggedStudent{}
	for _, tag := range tags {
		studentsByPhotoID[tag.PhotoID] = append(studentsByPhotoID[tag.PhotoID], tag.TaggedStudent)
	}
	for index, id := range photoIDs {
		photos[index].TaggedStudents = append([]TaggedStudent{}, studentsByPhotoID[id]...)
	}
	return err
}

// ListStudentsWithoutPhotos returns the user's children in a session who are tagged in no photo
// taken since Monday, by name.
func (p *Portal) ListStudentsWithoutPhotos(ctx context.Context, user model.User, filter PhotoCoverageFilter) (Page[StudentView], error) {
	s := p.openReader(ctx, user)
	if err := s.viewer.Require(access.ViewPhotoCoverage); err != nil {
		return Page[StudentView]{}, err
	}
	session, err := findReadable[model.Session](s, model.TargetSession.WithID(filter.SessionID))
	if err != nil {
		return Page[StudentView]{}, err
	}
	query := s.queryStudentViews().Where("students.session_id = ?", session.ID).
		Where(`students.id NOT IN (
			SELECT tag.student_id FROM photos JOIN photo_tags tag ON tag.photo_id = photos.id
			WHERE photos.session_id = ? AND photos.taken_at >= ?)`, session.ID, session.DateAt(s.viewer.Now).WeekStart())
	page, err := findPage(query, filter.PageRequest, studentsByName)
	if err != nil {
		return page, err
	}
	return page, s.loadSessions(page.Items)
}
