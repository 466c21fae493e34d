package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

// buildPhotoInput uploads an image as uploader and tags students in it.
func buildPhotoInput(uploader Client, students ...model.Student) portal.PhotoInput {
	photo := portal.PhotoInput{ImageKey: uploader.UploadImage()}
	for _, student := range students {
		photo.StudentIDs = append(photo.StudentIDs, student.ID)
	}
	return photo
}

func postPhotoBatch(camp Camp, uploader Client, photos ...portal.PhotoInput) Response {
	return uploader.Post("/photo-batches", JSON{"sessionId": camp.Session.ID, "photos": photos})
}

func createPhotoBatch(camp Camp, uploader Client, photos ...portal.PhotoInput) portal.PhotoBatchView {
	return Decode[portal.PhotoBatchView](postPhotoBatch(camp, uploader, photos...))
}

// createGalleryPhoto creates a batch of one photo.
func createGalleryPhoto(camp Camp, uploader Client, students ...model.Student) portal.PhotoView {
	return createPhotoBatch(camp, uploader, buildPhotoInput(uploader, students...)).Photos[0]
}

func getGalleryPage(camp Camp, reader Client, query string) portal.PhotoPage {
	return Decode[portal.PhotoPage](reader.Get("/photos?sessionId=" + camp.Session.ID + query))
}

func listPhotoAlertTexts(parent Client) []string {
	texts := []string{}
	for _, item := range parent.ListAlerts() {
		texts = append(texts, strings.TrimSpace(item.Title+" "+item.Detail))
	}
	return texts
}

func TestGalleryPagesByDateWithWholeDayCounts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	photos := createPhotoBatch(camp, teacher,
		portal.PhotoInput{ImageKey: teacher.UploadImage(), Caption: "호핑투어"},
		portal.PhotoInput{ImageKey: teacher.UploadImage(), TakenAt: "2027-01-14"},
		portal.PhotoInput{ImageKey: teacher.UploadImage(), Caption: "간식"},
		buildPhotoInput(teacher)).Photos

	firstPage := getGalleryPage(camp, camp.Parent, "&limit=2")
	lastPage := getGalleryPage(camp, camp.Parent, "&limit=2&cursor="+firstPage.NextCursor)

	today := portal.PhotoDay{Date: "2027-01-15", PhotoCount: 3, Caption: new("간식")}
	assert.Equal(t, []portal.PhotoView{photos[3], photos[2], photos[0], photos[1]}, append(firstPage.Items, lastPage.Items...))
	assert.Equal(t, []portal.PhotoDay{today}, firstPage.Days)
	assert.Equal(t, []portal.PhotoDay{today, {Date: "2027-01-14", PhotoCount: 1}}, lastPage.Days)
	assert.Empty(t, lastPage.NextCursor)
}

func TestGalleryFiltersByAReadableChild(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	tagged := createGalleryPhoto(camp, camp.KoreanTeacher, camp.Student)
	createGalleryPhoto(camp, camp.KoreanTeacher)

	page := getGalleryPage(camp, camp.Parent, "&studentId="+camp.Student.ID)

	assert.Equal(t, []portal.PhotoView{tagged}, page.Items)
	assert.Equal(t, 1, page.Days[0].PhotoCount)
	camp.OtherParent.Get("/photos?sessionId=" + camp.Session.ID + "&studentId=" + camp.Student.ID).RequireNotFound()
}

func TestGalleryIsHiddenFromOtherSessions(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	outsider := camp.CreateUser("outsider@example.com", "홍은주", model.RoleKoreanTeacher)
	camp.CreateStudent(camp.CreateSession("2027-01-11", "2027-02-07"), "홍도윤", "Doyun", outsider)
	photo := createGalleryPhoto(camp, camp.KoreanTeacher)

	for _, path := range []string{"/photos?sessionId=" + camp.Session.ID, "/photo-batches/" + photo.BatchID, "/media/" + photo.ImageKey} {
		outsider.Get(path).RequireNotFound()
	}
	postPhotoBatch(camp, outsider, buildPhotoInput(outsider)).RequireNotFound()
	outsider.Patch("/photos/"+photo.ID, JSON{"studentIds": []string{}}).RequireNotFound()
}

func TestGalleryIsWrittenOnlyByKoreanTeachersAndAdmins(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	photo := createGalleryPhoto(camp, camp.Admin)

	for _, reader := range []Client{camp.Parent, camp.ForeignTeacher} {
		postPhotoBatch(camp, reader, buildPhotoInput(reader)).RequireForbidden()
		reader.Patch("/photos/"+photo.ID, JSON{"studentIds": []string{}}).RequireForbidden()
		reader.Delete("/photos/" + photo.ID).RequireForbidden()
		reader.Delete("/photo-batches/" + photo.BatchID).RequireForbidden()
	}
}

func TestGalleryBatchIsOneAlertPerParentOnReplay(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.CreateStudent(camp.Session, "김민준", "Minjun", camp.Parent)
	socket, teacher := camp.Parent.ConnectSocket(), camp.KoreanTeacher.WithHeader("Idempotency-Key", "batch")
	photos := []portal.PhotoInput{buildPhotoInput(teacher), buildPhotoInput(teacher)}

	assert.Equal(t, createPhotoBatch(camp, teacher, photos...), createPhotoBatch(camp, teacher, photos...))

	assert.Equal(t, []string{"새 사진 2장"}, listPhotoAlertTexts(camp.Parent))
	assert.Equal(t, []string{"record:changed", "alert:new"}, camp.Parent.DrainEvents(socket))
	assert.Equal(t, 2, camp.CountRows("alerts"))
}

func TestGalleryRetriedPhotosAlertOnlyThoseNotYetAlerted(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	batchID := createGalleryPhoto(camp, teacher, camp.Student).BatchID
	socket := camp.Parent.ConnectSocket()

	teacher.Post("/photos", JSON{"batchId": batchID, "photos": []portal.PhotoInput{buildPhotoInput(teacher)}}).RequireSuccess()

	assert.Equal(t, []string{"새 사진 2장"}, listPhotoAlertTexts(camp.Parent))
	assert.Equal(t, []string{"record:changed"}, camp.Parent.DrainEvents(socket))
	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.OtherParent))
}

func TestGalleryBatchAcceptsAdditionsFromItsUploaderOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	batchID := createGalleryPhoto(camp, camp.KoreanTeacher).BatchID

	camp.OtherTeacher.Post("/photos", JSON{"batchId": batchID, "photos": []portal.PhotoInput{buildPhotoInput(camp.OtherTeacher)}}).RequireForbidden()
}

func TestGalleryBatchHoldsAtMost100Photos(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	photos := make([]portal.PhotoInput, 101)
	for index := range photos {
		photos[index] = buildPhotoInput(teacher, camp.Student)
	}

	postPhotoBatch(camp, teacher, photos...).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	batch := createPhotoBatch(camp, teacher, photos[:100]...)
	teacher.Post("/photos", JSON{"batchId": batch.ID, "photos": photos[100:]}).RequireProblem(http.StatusUnprocessableEntity, "photo_batch_full")

	assert.Len(t, batch.Photos, 100)
}

func TestGalleryBatchWithAnInvalidPhotoStoresNothing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	validPhoto := buildPhotoInput(teacher)

	for code, photo := range map[string]portal.PhotoInput{
		"invalid_input":        validPhoto,
		"invalid_media_key":    buildPhotoInput(camp.OtherTeacher),
		"photo_date_in_future": {ImageKey: teacher.UploadImage(), TakenAt: "2027-01-16"},
	} {
		postPhotoBatch(camp, teacher, validPhoto, photo).RequireProblem(http.StatusUnprocessableEntity, code)
	}

	assert.Zero(t, camp.CountRows("photo_batches"))
}

func TestGalleryRefusesAMistypedYear(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	postPhotoBatch(camp, camp.Admin, portal.PhotoInput{ImageKey: camp.Admin.UploadImage(), TakenAt: "0027-01-15"}).
		RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
}

func TestGalleryCaptionEditKeepsTheTags(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/photos/" + createGalleryPhoto(camp, camp.KoreanTeacher, camp.Student).ID

	edited := Decode[portal.PhotoView](camp.KoreanTeacher.Patch(path, JSON{"caption": "호핑투어"}))

	assert.Equal(t, new("호핑투어"), edited.Caption)
	assert.Len(t, edited.TaggedStudents, 1)
}

func TestGalleryCaptionIsEditedByItsUploaderWithinADay(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/photos/" + createGalleryPhoto(camp, camp.KoreanTeacher).ID

	camp.OtherTeacher.Patch(path, JSON{"caption": "호핑투어"}).RequireForbidden()
	camp.AdvanceClock(model.EditWindow + time.Millisecond)
	camp.KoreanTeacher.Patch(path, JSON{"caption": "호핑투어"}).RequireProblem(http.StatusConflict, "edit_window_closed")
}

func TestGalleryClearedCaptionLeavesTheAlert(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	batch := createPhotoBatch(camp, camp.Admin, portal.PhotoInput{ImageKey: camp.Admin.UploadImage(), Caption: "호핑투어"})

	camp.Admin.Patch("/photos/"+batch.Photos[0].ID, JSON{"caption": ""}).RequireSuccess()

	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.Parent))
}

func TestGalleryRemovalOfTheLastPhotoRemovesItsBatch(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	photo := createGalleryPhoto(camp, camp.KoreanTeacher)

	camp.KoreanTeacher.Delete("/photos/" + photo.ID).RequireSuccess()

	assert.Zero(t, camp.CountRows("photo_batches"))
	assert.Zero(t, camp.CountRows("alerts"))
	assert.NoFileExists(t, camp.Portal.Files.GetPath(photo.ImageKey))
}

func TestGalleryBatchRemovalDeletesItsImagesAndAlerts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	batch := createPhotoBatch(camp, camp.KoreanTeacher, buildPhotoInput(camp.KoreanTeacher), buildPhotoInput(camp.KoreanTeacher))

	camp.Admin.Delete("/photo-batches/" + batch.ID).RequireSuccess()

	assert.Zero(t, camp.CountRows("media"))
	assert.Zero(t, camp.CountRows("alerts"))
}

func TestGalleryIsReadOnlyAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	path := "/photos/" + createGalleryPhoto(camp, teacher).ID
	camp.EndSession()

	postPhotoBatch(camp, teacher, buildPhotoInput(teacher)).RequireProblem(http.StatusConflict, "session_ended")
	teacher.Patch(path, JSON{"studentIds": []string{}}).RequireProblem(http.StatusConflict, "session_ended")
	assert.Len(t, getGalleryPage(camp, camp.Parent, "").Items, 1)
}

func TestGalleryListsTheTeachersChildrenWithoutAPhotoSinceMonday(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher, path := camp.KoreanTeacher, "/students-without-photos?sessionId="+camp.Session.ID
	classmate := camp.CreateStudent(camp.Session, "이하준", "Hajun", teacher)
	sundayPhoto, mondayPhoto := buildPhotoInput(teacher, classmate), buildPhotoInput(teacher, camp.Student)
	sundayPhoto.TakenAt, mondayPhoto.TakenAt = "2027-01-10", "2027-01-11"
	createPhotoBatch(camp, teacher, sundayPhoto, mondayPhoto)

	assert.Equal(t, []model.Student{classmate}, DecodeItems[model.Student](teacher.Get(path)))
	camp.Parent.Get(path).RequireForbidden()
}
