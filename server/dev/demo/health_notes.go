package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

func (s *seeder) seedHealthNotes() {
	s.setCampTime(s.campSession.CampStart.AddDays(-3), 20, 30)
	s.writeHealthNote(s.classmates[0], portal.HealthNoteContent{
		Allergies: "땅콩, 호두 (peanuts, walnuts)", Medication: "에피펜은 보조 가방 안주머니에 있어요. EpiPen in the inner pocket of his daypack.",
	})
	s.writeHealthNote(s.classmates[4], portal.HealthNoteContent{Medication: "배를 타기 30분 전에 멀미약 반 알을 먹여 주세요."})

	s.setTimeAgo(5 * time.Hour)
	s.writeHealthNote(s.seoyeon, portal.HealthNoteContent{
		Allergies: "새우, 게를 먹으면 두드러기가 나요. (shrimp, crab)", Medication: "두드러기가 나면 파우치에 있는 항히스타민제 한 알을 먹여 주세요.",
	})
}

func (s *seeder) writeHealthNote(student model.Student, content portal.HealthNoteContent) {
	must(s.portal.SetHealthNote(s.ctx, s.parentsByStudentID[student.ID], student.ID, portal.HealthNoteInput{HealthNoteContent: content}))
}
