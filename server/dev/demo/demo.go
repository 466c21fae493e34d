// Package demo fills a development database with fictional people and content. Content is written
// through the portal's operations, with the clock set back, so its alerts are the real ones.
package demo

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"time"

	"anbu/server/dev/fake"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/server"
)

type seeder struct {
	people
	ctx    context.Context
	portal *portal.Portal
	clock  *fake.Clock
	// startedAt is the clock's time when seeding began, and today its date at the camp.
	startedAt time.Time
	today     model.Date
	location  *time.Location

	mediaBySceneIndex map[int]model.Media
}

// Seed writes the demo data, dated relative to today. It panics if an operation is refused.
func Seed(ctx context.Context, instance *server.Server, clock *fake.Clock) {
	s := &seeder{ctx: ctx, portal: instance.Portal, clock: clock, startedAt: clock.Now(), mediaBySceneIndex: map[int]model.Media{}}
	s.location = must(model.LoadLocation(model.DefaultTimeZone))
	s.today = model.NewDate(s.startedAt.In(s.location))

	s.seedPeople()
	s.seedUpdates()
	s.seedThreads()
	s.seedHealthNotes()
	s.seedNotices()
	s.seedAllowance()
	s.seedDocuments()
	s.seedGallery()
	s.seedHomeSchool()
	s.seedLessons()
	s.seedOffice()

	s.setTimeAgo(0)
	instance.Scheduler.RunAllNow()
	db := s.portal.Database.Writer
	check(db.Exec("UPDATE alerts SET read = 1 WHERE created_at < ?", model.NewInstant(s.startedAt.Add(-8*time.Hour))).Error)
	check(db.Exec("DELETE FROM queued_pushes").Error)
	s.seedNewFamily()
}

// setTimeAgo sets the clock to duration before startedAt.
func (s *seeder) setTimeAgo(duration time.Duration) { s.clock.Set(s.startedAt.Add(-duration)) }

// setCampTime sets the clock to a time of day at the camp. date must be before today.
func (s *seeder) setCampTime(date model.Date, hour, minute int) {
	s.clock.Set(date.StartIn(s.location).Add(time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute))
}

// advanceClock moves the clock forward by duration.
func (s *seeder) advanceClock(duration time.Duration) { s.clock.Set(s.clock.Now().Add(duration)) }

// uploadScenes returns the keys of new uploads, by user, of the illustrations at sceneIndexes.
func (s *seeder) uploadScenes(user model.User, sceneIndexes ...int) []string {
	var keys []string
	for _, sceneIndex := range sceneIndexes {
		if original, isStored := s.mediaBySceneIndex[sceneIndex]; isStored {
			keys = append(keys, s.copyImage(user, original))
			continue
		}
		s.mediaBySceneIndex[sceneIndex] = s.uploadFile(user, "camp.jpg", drawScene(sceneIndex))
		keys = append(keys, s.mediaBySceneIndex[sceneIndex].Key)
	}
	return keys
}

// copyImage stores an image again under a new key. It spares the start-up a conversion.
func (s *seeder) copyImage(user model.User, original model.Media) string {
	duplicate, files := original, s.portal.Files
	duplicate.Key, duplicate.UploadedBy, duplicate.CreatedAt = rand.Text(), user.ID, model.NewInstant(s.clock.Now())
	check(os.Link(files.GetPath(original.Key), files.GetPath(duplicate.Key)))
	check(os.Link(files.GetThumbnailPath(original.Key), files.GetThumbnailPath(duplicate.Key)))
	s.insertRecord(&duplicate)
	return duplicate.Key
}

func (s *seeder) uploadFile(user model.User, fileName string, content []byte) model.Media {
	upload := media.Upload{Content: bytes.NewReader(content), ByteCount: int64(len(content)), FileName: fileName}
	return must(s.portal.UploadMedia(s.ctx, user, upload))
}

// addComment writes a comment eight minutes after the clock's time.
func (s *seeder) addComment(user model.User, target model.Target, body string) {
	s.advanceClock(8 * time.Minute)
	input := portal.CommentInput{CommentContent: portal.CommentContent{Body: body}, TargetType: target.Type, TargetID: target.ID}
	must(s.portal.CreateComment(s.ctx, user, portal.Idempotent[portal.CommentInput]{Body: input}))
}

func must[T any](value T, err error) T {
	check(err)
	return value
}

func check(err error) {
	if err != nil {
		panic(fmt.Errorf("seed demo data: %w", err))
	}
}
