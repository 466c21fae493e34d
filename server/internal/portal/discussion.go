package portal

import "anbu/server/internal/model"

// listCommenterIDs returns the users who have commented under a record.
func (s scope) listCommenterIDs(targetID string) ([]string, error) {
	var userIDs []string
	err := s.db.Model(&model.Comment{}).Where("target_id = ?", targetID).Distinct().Pluck("author_id", &userIDs).Error
	return userIDs, err
}
