package portal

import (
	"context"
	"maps"
	"slices"

	"anbu/server/internal/model"
)

// WeeklyRatings holds the mean of each skill's ratings in one week. An unrated skill is absent.
type WeeklyRatings struct {
	WeekStart model.Date `json:"weekStart"`
	Speaking  *float64   `json:"speaking,omitempty"`
	Listening *float64   `json:"listening,omitempty"`
	Reading   *float64   `json:"reading,omitempty"`
	Writing   *float64   `json:"writing,omitempty"`
}

// SkillProgress lists the weeks that have ratings, oldest first.
type SkillProgress struct {
	Weeks []WeeklyRatings `json:"weeks"`
}

// GetSkillProgress averages a child's ratings by week. Weeks start on Monday in the session's zone.
func (p *Portal) GetSkillProgress(ctx context.Context, user model.User, studentID string) (SkillProgress, error) {
	s := p.openReader(ctx, user)
	student, err := s.findStudentView(studentID)
	if err != nil {
		return SkillProgress{}, err
	}
	var updates []model.Update
	err = s.queryReadable(model.TargetUpdate).
		Select("created_at", "speaking", "listening", "reading", "writing").
		Where("student_id = ? AND kind = ?", studentID, model.UpdateAcademic).
		Where("coalesce(speaking, listening, reading, writing) IS NOT NULL").
		Find(&updates).Error

	ratingsByWeek := map[model.Date][]model.Ratings{}
	for _, update := range updates {
		weekStart := student.Session.DateAt(update.CreatedAt).WeekStart()
		ratingsByWeek[weekStart] = append(ratingsByWeek[weekStart], update.Ratings)
	}
	progress := SkillProgress{Weeks: []WeeklyRatings{}}
	for _, weekStart := range slices.Sorted(maps.Keys(ratingsByWeek)) {
		week := ratingsByWeek[weekStart]
		progress.Weeks = append(progress.Weeks, WeeklyRatings{
			WeekStart: weekStart,
			Speaking:  computeMean(week, func(ratings model.Ratings) *int { return ratings.Speaking }),
			Listening: computeMean(week, func(ratings model.Ratings) *int { return ratings.Listening }),
			Reading:   computeMean(week, func(ratings model.Ratings) *int { return ratings.Reading }),
			Writing:   computeMean(week, func(ratings model.Ratings) *int { return ratings.Writing }),
		})
	}
	return progress, err
}

func computeMean(week []model.Ratings, getRating func(model.Ratings) *int) *float64 {
	var sum, ratingCount float64
	for _, ratings := range week {
		if rating := getRating(ratings); rating != nil {
			sum += float64(*rating)
			ratingCount++
		}
	}
	if ratingCount == 0 {
		return nil
	}
	return new(sum / ratingCount)
}
