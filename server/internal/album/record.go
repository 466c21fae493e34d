// Package album writes a child's record as a ZIP archive of files and an offline HTML page.
// It applies no access rule: the caller passes only what the reader may see.
package album

import "anbu/server/internal/model"

// Record is the content of one archive. Its lists are in chronological order.
type Record struct {
	Locale     model.Locale
	Student    model.Student
	Session    model.Session
	ExportedAt model.Instant

	Updates   []Update
	Missions  []Mission
	Photos    []model.Photo
	Documents []model.Document
	// MediaByKey describes every file to which the lists refer.
	MediaByKey map[string]model.Media
}

// Update is a teacher's post with its comments.
type Update struct {
	model.Update
	Author   model.Author
	Comments []Comment
}

// Mission is an opened mission with the child's submission and its comments.
type Mission struct {
	model.Mission
	Submission model.Submission
	Comments   []Comment
}

// Comment is a comment with its author.
type Comment struct {
	model.Comment
	Author model.Author
}

// ListMediaKeys returns the keys that MediaByKey must hold. A key can occur more than once.
func (r Record) ListMediaKeys() []string {
	var keys []string
	for _, update := range r.Updates {
		keys = append(keys, update.ImageKeys...)
	}
	for _, mission := range r.Missions {
		keys = append(append(keys, mission.AttachmentKeys...), mission.Submission.ImageKeys...)
	}
	for _, photo := range r.Photos {
		keys = append(keys, photo.ImageKey)
	}
	for _, document := range r.Documents {
		keys = append(keys, document.FileKey)
	}
	return keys
}
