package portal

import (
	"context"

	"anbu/server/internal/model"
)

const homePhotoCount = 6

// Home is everything that the Home screen shows for one child.
type Home struct {
	Student      StudentView           `json:"student"`
	UnreadCounts map[model.Section]int `json:"unreadCounts" doc:"A section without unread alerts is absent."`
	LatestNotice *model.Notice         `json:"latestNotice,omitempty"`
	LatestUpdate *UpdateView           `json:"latestUpdate,omitempty"`
	TodayPhotos  []model.Photo         `json:"todayPhotos" doc:"Today's photos in which the child is tagged."`
}

// GetHome returns the Home screen of one child.
func (p *Portal) GetHome(ctx context.Context, user model.User, studentID string) (Home, error) {
	s := p.openReader(ctx, user)
	student, err := s.findStudentView(studentID)
	if err != nil {
		return Home{}, err
	}
	home := Home{Student: student, TodayPhotos: []model.Photo{}}
	if home.UnreadCounts, err = countUnreadBySection(filterAlertsByStudent(s.queryAlerts(), student.Student)); err != nil {
		return Home{}, err
	}
	home.LatestNotice, err = findFirst[model.Notice](filterNoticesBySession(s.queryReadable(model.TargetNotice), student.SessionID).
		Order("notices.created_at DESC, notices.id DESC"))
	if err != nil {
		return Home{}, err
	}
	home.LatestUpdate, err = findFirst[UpdateView](s.queryUpdateViews().
		// Naming the kinds lets SQLite read only the end of each one's index range.
		Where("updates.id = (SELECT id FROM updates WHERE student_id = ? AND kind IN (?, ?) ORDER BY created_at DESC, id DESC LIMIT 1)",
			student.ID, model.UpdateAcademic, model.UpdateLife))
	if err != nil {
		return Home{}, err
	}
	err = s.queryReadable(model.TargetPhoto).
		Where("photos.session_id = ? AND photos.taken_at = ?", student.SessionID, student.Session.Today).
		Where("photos.id IN (SELECT photo_id FROM photo_tags WHERE student_id = ?)", student.ID).
		Order("photos.id DESC").Limit(homePhotoCount).Find(&home.TodayPhotos).Error
	return home, err
}
