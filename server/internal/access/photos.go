package access

import (
	"strings"

	"gorm.io/gorm"
)

// PhotoGrant states that a parent may read a photo. An empty ParentID stands for every parent of
// the photo's session.
type PhotoGrant struct {
	PhotoID  string
	ParentID string
}

// PhotoGrants is the set of the grants of one batch.
type PhotoGrants map[PhotoGrant]bool

// Permits reports whether a parent of the batch's session may read the photo.
func (g PhotoGrants) Permits(parentID, photoID string) bool {
	return g[PhotoGrant{PhotoID: photoID}] || g[PhotoGrant{PhotoID: photoID, ParentID: parentID}]
}

// FindPhotoGrants evaluates the photo rule for a whole batch. The rule is the same for all parents
// without a tagged child, so it runs once for them and once for each user linked to a tagged child.
func FindPhotoGrants(db *gorm.DB, batchID string) (PhotoGrants, error) {
	var rows []PhotoGrant
	err := db.Raw(`
		SELECT photos.id AS photo_id, candidate.parent_id FROM (
			SELECT id AS photo_id, '' AS parent_id FROM photos WHERE batch_id = ?
			UNION
			SELECT photo_id, user_id FROM photos
			JOIN photo_tags ON photo_id = photos.id JOIN active_links USING (student_id) WHERE batch_id = ?
		) candidate JOIN photos ON photos.id = candidate.photo_id
		WHERE `+strings.ReplaceAll(photoPermitted, "@viewer", "candidate.parent_id"),
		batchID, batchID,
	).Scan(&rows).Error
	grants := make(PhotoGrants, len(rows))
	for _, grant := range rows {
		grants[grant] = true
	}
	return grants, err
}
