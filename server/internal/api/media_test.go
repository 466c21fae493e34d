package api_test

import (
	"bytes"
	"image"
	"image/gif"
	"image/jpeg"
	"mime"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"anbu/server/internal/model"
	. "anbu/server/internal/servertest"
)

func uploadTestFile(t *testing.T, client Client, fileName string) model.Media {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return Decode[model.Media](client.Upload("/media", fileName, content))
}

func downloadJPEG(t *testing.T, client Client, path string) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(client.Get(path).Body))
	require.NoError(t, err)
	return decoded
}

func padToLength(content []byte, byteCount int) []byte {
	return append(content, make([]byte, byteCount-len(content))...)
}

func TestImageAndThumbnailAreStoredUpright(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/media/" + uploadTestFile(t, camp.Parent, "sideways-with-location.jpg").Key

	for _, variantPath := range []string{path, path + "?variant=thumbnail"} {
		stored := downloadJPEG(t, camp.Parent, variantPath)
		red, _, blue, _ := stored.At(24, 2).RGBA()
		assert.Equal(t, image.Pt(48, 64), stored.Bounds().Size())
		assert.Greater(t, red, blue, "the orange band is on top")
	}
}

func TestImageIsStoredWithoutMetadata(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	response := camp.Parent.Get("/media/" + uploadTestFile(t, camp.Parent, "sideways-with-location.jpg").Key)

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), "Exif")
}

func TestHEICIsConvertedToJPEG(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	stored := uploadTestFile(t, camp.Parent, "green.heic")

	assert.Equal(t, image.Pt(128, 96), downloadJPEG(t, camp.Parent, "/media/"+stored.Key).Bounds().Size())
}

func TestThumbnailIsSmallerThanTheImage(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	stored := Decode[model.Media](camp.Parent.Upload("/media", "wide.jpg", EncodeJPEG(t, 1280, 320)))

	assert.Equal(t, image.Pt(640, 160), downloadJPEG(t, camp.Parent, "/media/"+stored.Key+"?variant=thumbnail").Bounds().Size())
}

func TestFileTypeIsJudgedByContent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	for _, content := range [][]byte{[]byte("<html></html>"), animation.Bytes(), EncodeJPEG(t, 64, 64)[:200], {}} {
		camp.Parent.Upload("/media", "photo.jpg", content).RequireProblem(http.StatusUnsupportedMediaType, "unsupported_file_type")
	}
}

func TestMediaIsReadableByItsUploaderUntilAttached(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	key := camp.KoreanTeacher.UploadImage()

	camp.KoreanTeacher.Get("/media/" + key).RequireSuccess()
	camp.Parent.Get("/media/" + key).RequireNotFound()
	camp.Admin.Get("/media/" + key).RequireNotFound()
}

func TestAttachedMediaFollowsItsRecord(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	key := camp.KoreanTeacher.UploadImage()
	camp.PostUpdate("Swam today", key)
	camp.RemoveLink(camp.Student, camp.KoreanTeacher)

	camp.Parent.Get("/media/" + key).RequireSuccess()
	camp.OtherParent.Get("/media/" + key).RequireNotFound()
	camp.KoreanTeacher.Get("/media/" + key).RequireNotFound()
}

func TestUserAttachesOnlyOwnUploads(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	key := camp.KoreanTeacher.UploadImage()
	camp.PostUpdate("Swam today", key)

	camp.Parent.Patch("/me", JSON{"avatarKey": key}).RequireProblem(http.StatusUnprocessableEntity, "invalid_media_key")
}

func TestParentAvatarIsHiddenFromOtherFamilies(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	user := Decode[model.User](camp.Parent.Patch("/me", JSON{"avatarKey": camp.Parent.UploadImage()}))

	camp.KoreanTeacher.Get(*user.AvatarURL).RequireSuccess()
	camp.OtherParent.Get(*user.AvatarURL).RequireNotFound()
}

func TestKoreanFileNameSurvivesAsNFC(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	stored := Decode[model.Media](camp.Parent.Upload("/media", norm.NFD.String("항공권.pdf"), []byte("%PDF-1.7\n")))

	header := camp.Parent.Get("/media/" + stored.Key).Header

	_, parameters, err := mime.ParseMediaType(header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, "항공권.pdf", parameters["filename"])
	assert.Contains(t, header.Get("Cache-Control"), "private")
}

func TestFileNameThatReactNativePercentEncodedIsDecoded(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	stored := Decode[model.Media](camp.Parent.Upload("/media", url.PathEscape("전자 항공권.pdf"), []byte("%PDF-1.7\n")))

	assert.Equal(t, "전자 항공권.pdf", stored.FileName)
}
