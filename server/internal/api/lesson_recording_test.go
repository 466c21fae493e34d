package api_test

import (
	"encoding/binary"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/media"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func buildMP4Box(boxType string, content []byte) []byte {
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(content))), []byte(boxType), content)
}

// buildLessonMP4 returns the top-level structure of an MP4 that has sampleByteCount bytes of samples.
func buildLessonMP4(sampleByteCount int) []byte {
	return slices.Concat(buildMP4Box("ftyp", []byte("isom\x00\x00\x02\x00isomavc1")),
		buildMP4Box("moov", nil), buildMP4Box("mdat", make([]byte, sampleByteCount)))
}

// startFinishedLesson returns the recording path of a lesson that has just ended.
func startFinishedLesson(t *testing.T) (Camp, string) {
	camp := StartCamp(t)
	lesson := scheduleLesson(camp, time.Hour)
	camp.Clock.Set(lesson.EndAt.Time())
	return camp, "/lessons/" + lesson.ID + "/recording"
}

func attachLessonRecording(camp Camp, path string) string {
	return *Decode[portal.LessonView](camp.ForeignTeacher.Upload(path, "수업.mp4", buildLessonMP4(1000))).RecordingKey
}

func TestLessonRecordingPlaysByRange(t *testing.T) {
	t.Parallel()
	camp, path := startFinishedLesson(t)

	response := camp.Parent.WithHeader("Range", "bytes=4-11").Get("/media/" + attachLessonRecording(camp, path))

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "ftypisom", string(response.Body))
	assert.Equal(t, "bytes 4-11/1040", response.Header.Get("Content-Range"))
	assert.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
}

func TestLessonRecordingIsHiddenFromOutsiders(t *testing.T) {
	t.Parallel()
	camp, path := startFinishedLesson(t)
	mediaPath := "/media/" + attachLessonRecording(camp, path)

	camp.OtherParent.WithHeader("Range", "bytes=0-1").Get(mediaPath).RequireNotFound()
	camp.NewClient("").WithHeader("Range", "bytes=0-1").Get(mediaPath).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestLessonRecordingIsAttachedOnlyByItsTeacher(t *testing.T) {
	t.Parallel()
	camp, path := startFinishedLesson(t)

	for _, client := range []Client{camp.Parent, camp.KoreanTeacher, camp.Admin, assignSecondLessonTeacher(camp)} {
		client.Upload(path, "lesson.mp4", buildLessonMP4(16)).RequireForbidden()
	}
	camp.OtherTeacher.Upload(path, "lesson.mp4", buildLessonMP4(16)).RequireNotFound()
}

func TestLessonRecordingNeedsAFinishedLesson(t *testing.T) {
	t.Parallel()
	camp, path := startFinishedLesson(t)
	camp.AdvanceClock(-time.Millisecond)

	camp.ForeignTeacher.Upload(path, "lesson.mp4", buildLessonMP4(16)).RequireProblem(http.StatusConflict, "lesson_not_finished")
}

func TestLessonRecordingMustBeACompleteMP4(t *testing.T) {
	t.Parallel()
	camp, path := startFinishedLesson(t)
	heic, err := os.ReadFile("testdata/green.heic")
	require.NoError(t, err)
	complete := buildLessonMP4(16)

	for _, content := range [][]byte{{}, EncodeJPEG(t, 8, 8), heic, complete[:24], complete[:len(complete)-1]} {
		camp.ForeignTeacher.Upload(path, "lesson.mp4", content).RequireProblem(http.StatusUnsupportedMediaType, "unsupported_video_type")
	}
	assert.Equal(t, 0, camp.CountRows("media"))
}

func TestLessonRecordingReplacementDeletesTheEarlierFileAndAlert(t *testing.T) {
	t.Parallel()
	camp, path := startFinishedLesson(t)
	earlierKey := attachLessonRecording(camp, path)

	laterKey := attachLessonRecording(camp, path)

	assert.NoFileExists(t, camp.Portal.Files.GetPath(earlierKey))
	assert.FileExists(t, camp.Portal.Files.GetPath(laterKey))
	alerts := camp.Parent.ListAlerts()
	require.Len(t, alerts, 2)
	assert.Equal(t, "서연이의 수업 녹화 영상", alerts[0].Title)
}

func TestLessonRecordingIsRemovedByItsTeacherOrAnAdmin(t *testing.T) {
	t.Parallel()
	camp, path := startFinishedLesson(t)

	for _, client := range []Client{camp.ForeignTeacher, camp.Admin} {
		key := attachLessonRecording(camp, path)
		camp.Parent.Delete(path).RequireForbidden()
		assert.Nil(t, Decode[portal.LessonView](client.Delete(path)).RecordingKey)
		assert.NoFileExists(t, camp.Portal.Files.GetPath(key))
	}
	assert.Equal(t, 1, camp.CountRows("audit_entries WHERE target_type = 'lesson'"))
}

func TestLessonRecordingLeavesNoTemporaryFile(t *testing.T) {
	camp, path := startFinishedLesson(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)
	// fasthttp writes a part of over 16 MB to a temporary file.
	content := buildLessonMP4(17 * media.Megabyte)

	camp.Parent.Upload(path, "lesson.mp4", content).RequireForbidden()
	lesson := Decode[portal.LessonView](camp.ForeignTeacher.Upload(path, "lesson.mp4", content))

	assert.EqualValues(t, len(content), *lesson.RecordingByteCount)
	camp.WaitUntil("the temporary directory is empty", func() bool {
		entries, err := os.ReadDir(temporaryDirectory)
		return err == nil && len(entries) == 0
	})
}
