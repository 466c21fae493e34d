package portal

import (
	"context"
	"io"
	"os"
	"slices"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/album"
	"anbu/server/internal/model"
)

// RecordExportSummary describes a child's archive.
type RecordExportSummary struct {
	FileName      string `json:"fileName"`
	ByteCount     int64  `json:"byteCount" doc:"The Content-Length of the download, unless the record changes in between."`
	PhotoCount    int    `json:"photoCount"`
	UpdateCount   int    `json:"updateCount"`
	MissionCount  int    `json:"missionCount"`
	DocumentCount int    `json:"documentCount"`
}

// RecordExport is an archive that is ready to be streamed.
type RecordExport struct {
	RecordExportSummary
	// Write writes exactly ByteCount bytes, or returns an error.
	Write func(output io.Writer) error
}

// GetRecordExportSummary returns the counts and the size of a child's archive.
func (p *Portal) GetRecordExportSummary(ctx context.Context, user model.User, studentID string) (RecordExportSummary, error) {
	export, err := p.PrepareRecordExport(ctx, user, studentID)
	return export.RecordExportSummary, err
}

// PrepareRecordExport collects what a parent may see of a child's record. It holds the text in
// memory and reads no file.
func (p *Portal) PrepareRecordExport(ctx context.Context, user model.User, studentID string) (RecordExport, error) {
	var record album.Record
	s := p.openReader(ctx, user)
	// One read transaction keeps the records and their media rows consistent.
	err := s.db.Transaction(func(db *gorm.DB) (err error) {
		record, err = scope{db: db, viewer: s.viewer}.findAlbumRecord(studentID)
		return err
	})
	if err != nil {
		return RecordExport{}, err
	}
	archive := album.NewArchive(record)
	byteCount, err := archive.CountBytes()
	openFile := func(key string) (io.ReadCloser, error) { return p.openExportedFile(ctx, user, studentID, key) }
	return RecordExport{
		RecordExportSummary: RecordExportSummary{
			FileName: archive.GetFileName(), ByteCount: byteCount, PhotoCount: archive.CountPhotos(),
			UpdateCount: len(record.Updates), MissionCount: len(record.Missions), DocumentCount: len(record.Documents),
		},
		Write: func(output io.Writer) error { return archive.Write(output, openFile) },
	}, err
}

// openExportedFile checks access again for each file, so that losing it ends a running download.
func (p *Portal) openExportedFile(ctx context.Context, user model.User, studentID, key string) (io.ReadCloser, error) {
	s := p.openReader(ctx, user)
	if _, err := takeOne[model.User](s.db.Where("id = ? AND deactivated_at IS NULL", user.ID)); err != nil {
		return nil, err
	}
	if err := s.requireReadable(model.TargetStudent.WithID(studentID)); err != nil {
		return nil, err
	}
	if _, err := s.findMedia(key); err != nil {
		return nil, err
	}
	return os.Open(p.Files.GetPath(key))
}

func (s scope) findAlbumRecord(studentID string) (album.Record, error) {
	student, err := s.findStudentView(studentID)
	if err != nil {
		return album.Record{}, err
	}
	if err := s.viewer.Require(access.ExportRecord); err != nil {
		return album.Record{}, err
	}
	record := album.Record{Locale: s.viewer.Locale, Student: student.Student, Session: student.Session.Session, ExportedAt: s.viewer.Now}
	if record.Updates, err = s.findAlbumUpdates(studentID); err != nil {
		return album.Record{}, err
	}
	if record.Missions, err = s.findAlbumMissions(student.Student); err != nil {
		return album.Record{}, err
	}
	err = s.queryReadable(model.TargetPhoto).Where("photos.session_id = ?", student.SessionID).
		Order("photos.taken_at, photos.id").Find(&record.Photos).Error
	if err != nil {
		return album.Record{}, err
	}
	err = s.queryReadable(model.TargetDocument).Where("documents.student_id = ?", studentID).
		Order("documents.created_at, documents.id").Find(&record.Documents).Error
	if err != nil {
		return album.Record{}, err
	}
	record.MediaByKey, err = s.findAlbumMedia(record)
	return record, err
}

func (s scope) findAlbumUpdates(studentID string) ([]album.Update, error) {
	var views []UpdateView
	if err := s.queryUpdateViews().Where("updates.student_id = ?", studentID).Order("updates.created_at, updates.id").Find(&views).Error; err != nil {
		return nil, err
	}
	commentsByTargetID, err := s.findAlbumComments(model.TargetUpdate, studentID)
	updates := make([]album.Update, len(views))
	for index, view := range views {
		updates[index] = album.Update{Update: view.Update, Author: view.Author, Comments: commentsByTargetID[view.ID]}
	}
	return updates, err
}

func (s scope) findAlbumMissions(student model.Student) ([]album.Mission, error) {
	var opened []model.Mission
	if err := s.queryReadable(model.TargetMission).Where("missions.session_id = ?", student.SessionID).Order("week_no").Find(&opened).Error; err != nil {
		return nil, err
	}
	var submissions []model.Submission
	if err := s.queryReadable(model.TargetSubmission).Where("submissions.student_id = ?", student.ID).Find(&submissions).Error; err != nil {
		return nil, err
	}
	submissionsByMissionID := map[string]model.Submission{}
	for _, submission := range submissions {
		submissionsByMissionID[submission.MissionID] = submission
	}
	commentsByTargetID, err := s.findAlbumComments(model.TargetSubmission, student.ID)
	missions := make([]album.Mission, len(opened))
	for index, mission := range opened {
		submission := submissionsByMissionID[mission.ID]
		missions[index] = album.Mission{Mission: mission, Submission: submission, Comments: commentsByTargetID[submission.ID]}
	}
	return missions, err
}

// findAlbumComments returns the comments under a student's readable records, by target id.
func (s scope) findAlbumComments(targetType model.TargetType, studentID string) (map[string][]album.Comment, error) {
	targetIDs := s.queryReadable(targetType).Select("id").Where("student_id = ?", studentID)
	var views []CommentView
	err := s.queryCommentViews().Where("comments.target_id IN (?)", targetIDs).Order("comments.created_at, comments.id").Find(&views).Error
	commentsByTargetID := map[string][]album.Comment{}
	for _, view := range views {
		commentsByTargetID[view.TargetID] = append(commentsByTargetID[view.TargetID], album.Comment{Comment: view.Comment, Author: view.Author})
	}
	return commentsByTargetID, err
}

func (s scope) findAlbumMedia(record album.Record) (map[string]model.Media, error) {
	mediaByKey := map[string]model.Media{}
	for keys := range slices.Chunk(record.ListMediaKeys(), s.db.CreateBatchSize) {
		var files []model.Media
		if err := s.db.Find(&files, "key IN ?", keys).Error; err != nil {
			return nil, err
		}
		for _, file := range files {
			mediaByKey[file.Key] = file
		}
	}
	return mediaByKey, nil
}
