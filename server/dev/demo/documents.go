package demo

import (
	"fmt"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

func (s *seeder) seedDocuments() {
	s.seedOfficeDocuments(s.doyun, s.endedSession)
	s.seedOfficeDocuments(s.minjun, s.homeSchoolSession)
	s.seedOfficeDocuments(s.seoyeon, s.campSession)

	s.setCampTime(s.campSession.CampStart.AddDays(-3), 20, 40)
	s.addDocument(s.parent, s.seoyeon, "other", "여행자 보험 증서", buildPDF("Travel Insurance Certificate",
		"Insured: "+s.seoyeon.EnglishName,
		fmt.Sprintf("Period: %s to %s", s.campSession.CampStart, s.campSession.CampEnd),
		"Coverage: medical expenses, baggage and personal liability"))
}

func (s *seeder) seedOfficeDocuments(student model.Student, session model.Session) {
	studentLine := "Student: " + student.EnglishName
	periodLine := fmt.Sprintf("Period: %s to %s", session.CampStart, session.CampEnd)

	s.setCampTime(session.CampStart.AddDays(-28), 10, 5)
	s.addDocument(s.admin, student, "camp_contract", "캠프 참가 계약서", buildPDF("Camp Agreement",
		studentLine, periodLine, "Campus: "+session.Address, "Includes tuition, dormitory, meals and weekend activities."))
	s.setCampTime(session.CampStart.AddDays(-7), 14, 20)
	s.addDocument(s.admin, student, "e_ticket", "인천-세부 왕복 항공권", buildPDF("E-Ticket Itinerary",
		"Passenger: "+student.EnglishName,
		fmt.Sprintf("%s   Incheon (ICN) 08:10 - Cebu (CEB) 11:50", session.CampStart),
		fmt.Sprintf("%s   Cebu (CEB) 13:05 - Incheon (ICN) 18:30", session.CampEnd),
		"Checked baggage: 23 kg"))
	s.setCampTime(session.CampStart.AddDays(9), 10, 5)
	s.addDocument(s.admin, student, "enrollment_cert", "영문 재학증명서", buildPDF("Certificate of Enrollment",
		studentLine, periodLine, "The student is enrolled in the full-time junior English course."))
}

func (s *seeder) addDocument(uploader model.User, student model.Student, documentType, title string, content []byte) {
	input := portal.DocumentInput{
		StudentID: student.ID, Type: documentType, Title: title,
		FileKey: s.uploadFile(uploader, student.Name+" "+title+".pdf", content).Key,
	}
	must(s.portal.CreateDocument(s.ctx, uploader, portal.Idempotent[portal.DocumentInput]{Body: input}))
}
