package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func putPhotoConsent(client Client, student model.Student, isGranted bool) Response {
	return client.Put("/students/"+student.ID+"/photo-consent", JSON{"photoConsent": isGranted})
}

func TestGalleryPhotoOfAChildWithoutConsentIsLimitedToFamilyAndStaff(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.OtherParent.ConnectSocket()
	photo := createGalleryPhoto(camp, camp.KoreanTeacher, camp.Student)

	for _, reader := range []Client{camp.Parent, camp.ForeignTeacher, camp.OtherTeacher, camp.Admin} {
		reader.Get("/media/" + photo.ImageKey).RequireSuccess()
	}
	camp.OtherParent.Get("/media/" + photo.ImageKey).RequireNotFound()
	camp.OtherParent.Get("/photo-batches/" + photo.BatchID).RequireNotFound()
	assert.Empty(t, getGalleryPage(camp, camp.OtherParent, "").Items)
	assert.Empty(t, camp.OtherParent.DrainEvents(socket))
}

func TestGalleryCountsAndCaptionsCoverOnlyVisiblePhotos(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	privatePhoto := buildPhotoInput(camp.KoreanTeacher, camp.Student)
	privatePhoto.Caption = "서연이 생일"

	batch := createPhotoBatch(camp, camp.KoreanTeacher, privatePhoto, buildPhotoInput(camp.KoreanTeacher))

	assert.Equal(t, []string{"새 사진 2장 서연이 생일"}, listPhotoAlertTexts(camp.Parent))
	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.OtherParent))
	assert.Equal(t, []portal.PhotoDay{{Date: "2027-01-15", PhotoCount: 1}}, getGalleryPage(camp, camp.OtherParent, "").Days)
	assert.Equal(t, batch.Photos[1:], Decode[portal.PhotoBatchView](camp.OtherParent.Get("/photo-batches/"+batch.ID)).Photos)
}

func TestGalleryTagsShowAParentOnlyHerOwnChild(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	createGalleryPhoto(camp, camp.Admin, camp.Student, camp.OtherStudent)

	expected := portal.TaggedStudent{ID: camp.Student.ID, StudentName: model.StudentName{Name: "김서연", EnglishName: "Seoyeon"}}
	assert.Equal(t, []portal.TaggedStudent{expected}, getGalleryPage(camp, camp.Parent, "").Items[0].TaggedStudents)
}

func TestGalleryTagMustBeAReadableChildOfTheSession(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	laterStudent := camp.CreateStudent(camp.CreateSession("2027-01-11", "2027-02-07"), "홍도윤", "Doyun", teacher)
	path := "/photos/" + createGalleryPhoto(camp, teacher, camp.Student).ID

	for _, student := range []model.Student{camp.OtherStudent, laterStudent} {
		postPhotoBatch(camp, teacher, buildPhotoInput(teacher, student)).RequireNotFound()
		teacher.Patch(path, JSON{"studentIds": []string{student.ID}}).RequireNotFound()
	}
	assert.Equal(t, 1, camp.CountRows("photo_tags"))
}

func TestGalleryTagEditKeepsTheTagsThatTheTeacherCannotSee(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	photo := createGalleryPhoto(camp, camp.Admin, camp.Student, camp.OtherStudent)

	camp.KoreanTeacher.Patch("/photos/"+photo.ID, JSON{"studentIds": []string{}}).RequireSuccess()

	tags := getGalleryPage(camp, camp.Admin, "").Items[0].TaggedStudents
	require.Len(t, tags, 1)
	assert.Equal(t, camp.OtherStudent.ID, tags[0].ID)
}

func TestGalleryTagEditKeepsATagAddedSinceItWasLoaded(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/photos/" + createGalleryPhoto(camp, camp.Admin, camp.OtherStudent).ID
	camp.KoreanTeacher.Patch(path, JSON{"studentIds": []string{camp.Student.ID}}).RequireSuccess()

	edited := Decode[portal.PhotoView](camp.Admin.Patch(path, JSON{"studentIds": []string{}, "loadedStudentIds": []string{camp.OtherStudent.ID}}))

	require.Len(t, edited.TaggedStudents, 1)
	assert.Equal(t, camp.Student.ID, edited.TaggedStudents[0].ID)
}

func TestGalleryTagEditDoesNotRestoreATagRemovedSinceItWasLoaded(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/photos/" + createGalleryPhoto(camp, camp.Admin, camp.Student).ID
	camp.KoreanTeacher.Patch(path, JSON{"studentIds": []string{}}).RequireSuccess()

	edited := Decode[portal.PhotoView](camp.Admin.Patch(path, JSON{
		"studentIds": []string{camp.Student.ID, camp.OtherStudent.ID}, "loadedStudentIds": []string{camp.Student.ID},
	}))

	require.Len(t, edited.TaggedStudents, 1)
	assert.Equal(t, camp.OtherStudent.ID, edited.TaggedStudents[0].ID)
}

func TestGalleryTagThatHidesABatchRemovesItsAlertAndAnnouncesIt(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	photo := createGalleryPhoto(camp, camp.KoreanTeacher)
	socket := camp.OtherParent.ConnectSocket()

	camp.KoreanTeacher.Patch("/photos/"+photo.ID, JSON{"studentIds": []string{camp.Student.ID}}).RequireSuccess()

	assert.Equal(t, model.TargetPhoto.WithID(photo.ID), WaitForEvent[model.Target](socket, "record:changed"))
	assert.Empty(t, camp.OtherParent.ListAlerts())
	assert.Len(t, camp.Parent.ListAlerts(), 1)
}

func TestGalleryRemovalThatHidesABatchRemovesItsAlertAndAnnouncesIt(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	teacher := camp.KoreanTeacher
	batch := createPhotoBatch(camp, teacher, buildPhotoInput(teacher), buildPhotoInput(teacher, camp.Student))
	socket := camp.OtherParent.ConnectSocket()

	teacher.Delete("/photos/" + batch.Photos[0].ID).RequireSuccess()

	assert.Equal(t, []string{"record:changed"}, camp.OtherParent.DrainEvents(socket))
	assert.Empty(t, camp.OtherParent.ListAlerts())
	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.Parent))
}

func TestGalleryConsentWithdrawalHidesEarlierPhotosAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	require.True(t, Decode[portal.StudentView](putPhotoConsent(camp.Parent, camp.Student, true)).PhotoConsent)
	photo := createGalleryPhoto(camp, camp.KoreanTeacher, camp.Student)
	require.Len(t, camp.OtherParent.ListAlerts(), 1)
	camp.EndSession()
	socket := camp.OtherParent.ConnectSocket()

	putPhotoConsent(camp.Parent, camp.Student, false).RequireSuccess()

	assert.Equal(t, model.TargetSession.WithID(camp.Session.ID), WaitForEvent[model.Target](socket, "record:changed"))
	assert.Empty(t, camp.OtherParent.ListAlerts())
	camp.OtherParent.Get("/media/" + photo.ImageKey).RequireNotFound()
}

func TestGalleryConsentIsSetOnlyByTheChildsParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	putPhotoConsent(camp.OtherParent, camp.Student, true).RequireNotFound()
	for _, staff := range []Client{camp.KoreanTeacher, camp.ForeignTeacher, camp.Admin} {
		putPhotoConsent(staff, camp.Student, true).RequireForbidden()
	}
}

func TestGalleryConsentRefusalIsReportedToTheParentAsDecided(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	require.False(t, DecodeItems[portal.StudentView](camp.Parent.Get("/students"))[0].ConsentSetByParent)

	putPhotoConsent(camp.Parent, camp.Student, false).RequireSuccess()

	assert.True(t, DecodeItems[portal.StudentView](camp.Parent.Get("/students"))[0].ConsentSetByParent)
}

func TestRefusingAConsentThatIsAlreadyOffProtectsItFromARosterImport(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	parent := camp.CreateUser("sera@example.com", "오세라", model.RoleParent)
	importRoster(camp, "Student ID,Name,Parent email\n07,한지민,sera@example.com\n")
	putPhotoConsent(parent, findImportedStudent(camp).Student, false).RequireSuccess()

	importRoster(camp, "Student ID,Name,Photo consent\n07,한지민,Y\n")

	assert.False(t, findImportedStudent(camp).PhotoConsent)
}

func TestOfficeCannotOverrideAParentsConsent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Put("/students/"+camp.Student.ID+"/photo-consent", JSON{"photoConsent": true}).RequireSuccess()

	camp.Admin.Put("/students/"+camp.Student.ID, JSON{"name": "김서연", "photoConsent": false}).
		RequireProblem(http.StatusConflict, "consent_set_by_parent")
}

func createBatchWithCaptionedPortrait(camp Camp) {
	portrait := buildPhotoInput(camp.KoreanTeacher, camp.Student)
	portrait.Caption = "서연이 생일"
	createPhotoBatch(camp, camp.KoreanTeacher, portrait, buildPhotoInput(camp.KoreanTeacher))
}

func TestUnlinkRemovesTheChildsPhotosFromAnAlertThatASiblingKeepsReadable(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.CreateStudent(camp.Session, "김서준", "Seojun", camp.Parent)
	createBatchWithCaptionedPortrait(camp)
	require.Equal(t, []string{"새 사진 2장 서연이 생일"}, listPhotoAlertTexts(camp.Parent))

	camp.Admin.Delete("/students/" + camp.Student.ID + "/parents/" + camp.Parent.ID).RequireSuccess()

	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.Parent))
}

func TestOfficeConsentWithdrawalRemovesTheChildsPhotosFromOtherFamiliesAlerts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Admin.Put("/students/"+camp.Student.ID, JSON{"name": "김서연", "photoConsent": true}).RequireSuccess()
	createBatchWithCaptionedPortrait(camp)
	require.Equal(t, []string{"새 사진 2장 서연이 생일"}, listPhotoAlertTexts(camp.OtherParent))

	camp.Admin.Put("/students/"+camp.Student.ID, JSON{"name": "김서연", "photoConsent": false}).RequireSuccess()

	assert.Equal(t, []string{"새 사진 1장"}, listPhotoAlertTexts(camp.OtherParent))
}
