package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

// seedOffice gives the office's overview something in each group, and its audit log some entries.
func (s *seeder) seedOffice() {
	db := s.portal.Database.Writer
	invitedAt, signedInAt := model.NewInstant(s.startedAt.AddDate(0, 0, -20)), model.NewInstant(s.startedAt.AddDate(0, 0, -12))
	check(db.Exec("UPDATE users SET invited_at = ?, last_sign_in_at = ?", invitedAt, signedInAt).Error)

	// Late enrollments, whose parents have not signed in.
	s.setTimeAgo(50 * time.Hour)
	teacherIDs := []string{s.koreanTeacher.ID, s.foreignTeacher.ID}
	withoutTeacher := s.enrollLateStudent("1101", "문하율", "Hayul Moon", nil)
	s.enrollLateStudent("1102", "배건우", "Gunwoo Bae", teacherIDs)
	invitedParent := s.enrollLateParent("hayul-parent", "문정아", withoutTeacher)
	check(db.Exec("UPDATE users SET invited_at = ? WHERE id = ?", model.NewInstant(s.clock.Now()), invitedParent.ID).Error)

	s.setTimeAgo(26 * time.Hour)
	s.enrollLateParent("hajun-father", "이상훈", s.classmates[0].ID)
	mistakenParent := s.enrollLateParent("seojun-father", "박성민", s.classmates[2].ID)
	s.advanceClock(3 * time.Minute)
	check(s.portal.UnlinkParent(s.ctx, s.admin, portal.ParentLinkRequest{StudentID: s.classmates[2].ID, ParentID: mistakenParent.ID}))
	check(s.portal.LinkParent(s.ctx, s.admin, portal.ParentLinkRequest{StudentID: s.classmates[1].ID, ParentID: mistakenParent.ID}))

	s.setTimeAgo(5 * time.Hour)
	formerTeacher := s.createUser("former-teacher", "Joshua", model.RoleForeignTeacher)
	must(s.portal.DeactivateUser(s.ctx, s.admin, formerTeacher.ID))
}

func (s *seeder) enrollLateStudent(externalID, name, englishName string, teacherIDs []string) string {
	s.advanceClock(2 * time.Minute)
	return must(s.portal.CreateStudent(s.ctx, s.admin, portal.Idempotent[portal.NewStudentInput]{Body: portal.NewStudentInput{
		StudentInput: portal.StudentInput{Name: name, EnglishName: &englishName, Grade: new("4"), ExternalID: &externalID},
		SessionID:    s.campSession.ID,
		TeacherIDs:   teacherIDs,
	}})).ID
}

func (s *seeder) enrollLateParent(emailName, name, studentID string) portal.AccountDetail {
	s.advanceClock(2 * time.Minute)
	return must(s.portal.CreateUser(s.ctx, s.admin, portal.Idempotent[portal.NewAccountInput]{Body: portal.NewAccountInput{
		AccountInput: portal.AccountInput{Email: emailName + "@example.com", DisplayName: name, Role: model.RoleParent},
		StudentIDs:   []string{studentID},
	}}))
}
