package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

// demoPhoto is an illustration and the children tagged in it.
type demoPhoto struct {
	sceneIndex int
	students   []model.Student
}

func newDemoPhoto(sceneIndex int, students ...model.Student) demoPhoto {
	return demoPhoto{sceneIndex: sceneIndex, students: students}
}

func (s *seeder) seedGallery() {
	s.seedFarewellPhotos(s.endedSession, s.doyun)
	s.seedFarewellPhotos(s.homeSchoolSession, s.minjun)
	s.seedCampPhotos()
}

func (s *seeder) seedFarewellPhotos(session model.Session, student model.Student) {
	s.setCampTime(session.CampEnd.AddDays(-1), 19, 0)
	s.addPhotoBatch(session, "캠프 마지막 날", newDemoPhoto(3, student), newDemoPhoto(0), newDemoPhoto(5, student))
}

// seedCampPhotos gives consent for four classmates only, and tags none of the last five classmates.
func (s *seeder) seedCampPhotos() {
	classmates := s.classmates
	s.setCampTime(s.campSession.CampStart, 12, 0)
	for _, student := range classmates[:4] {
		must(s.portal.SetPhotoConsent(s.ctx, s.parentsByStudentID[student.ID], student.ID, portal.PhotoConsentInput{PhotoConsent: true}))
	}

	s.setCampTime(s.campSession.CampStart, 18, 40)
	s.addPhotoBatch(s.campSession, "세부 도착", newDemoPhoto(3), newDemoPhoto(2, s.seoyeon, s.jiwoo), newDemoPhoto(1, classmates[0]))
	s.setCampTime(s.today.AddDays(-5), 17, 15)
	s.addPhotoBatch(s.campSession, "해변 운동회",
		newDemoPhoto(0, classmates[1], classmates[2]), newDemoPhoto(2), newDemoPhoto(1, s.seoyeon),
		newDemoPhoto(5), newDemoPhoto(3, classmates[3]), newDemoPhoto(4), newDemoPhoto(6, s.jiwoo))
	s.setCampTime(s.today.AddDays(-1), 15, 30)
	s.addPhotoBatch(s.campSession, "바다 생물 수업",
		newDemoPhoto(5), newDemoPhoto(2, classmates[0]), newDemoPhoto(6, s.seoyeon, classmates[2]),
		newDemoPhoto(0), newDemoPhoto(4, classmates[1]), newDemoPhoto(1))

	// The photos must be dated today even shortly after midnight.
	s.setTimeAgo(min(2*time.Hour, s.startedAt.Sub(s.today.StartIn(s.location))))
	s.addPhotoBatch(s.campSession, "호핑투어",
		newDemoPhoto(3, classmates[4:7]...), newDemoPhoto(2, s.jiwoo), newDemoPhoto(6), newDemoPhoto(7, classmates[:4]...),
		newDemoPhoto(5, s.seoyeon, s.jiwoo), newDemoPhoto(1), newDemoPhoto(4, s.seoyeon), newDemoPhoto(0, s.seoyeon, classmates[2]))
}

func (s *seeder) addPhotoBatch(session model.Session, caption string, photos ...demoPhoto) {
	input := portal.PhotoBatchInput{SessionID: session.ID}
	for _, photo := range photos {
		upload := portal.PhotoInput{ImageKey: s.uploadScenes(s.koreanTeacher, photo.sceneIndex)[0], Caption: caption}
		for _, student := range photo.students {
			upload.StudentIDs = append(upload.StudentIDs, student.ID)
		}
		input.Photos = append(input.Photos, upload)
	}
	must(s.portal.CreatePhotoBatch(s.ctx, s.koreanTeacher, portal.Idempotent[portal.PhotoBatchInput]{Body: input}))
}
