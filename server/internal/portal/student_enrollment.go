package portal

import (
	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// StudentEnrollment is the part of a student that only the office sees.
type StudentEnrollment struct {
	Parents            []AccountSummary `json:"parents"`
	Teachers           []AccountSummary `json:"teachers"`
	ConsentSetByParent bool             `json:"consentSetByParent" doc:"If true, the office cannot change photoConsent."`
}

// loadEnrollments sets the Enrollment of each student, if the viewer is an admin.
func (s scope) loadEnrollments(students []StudentView) error {
	if !s.viewer.Can(access.Administer) {
		return nil
	}
	enrollmentsByID := map[string]*StudentEnrollment{}
	studentIDs := make([]string, len(students))
	for index, student := range students {
		students[index].Enrollment = &StudentEnrollment{
			Parents: []AccountSummary{}, Teachers: []AccountSummary{}, ConsentSetByParent: student.ConsentSetByParent,
		}
		studentIDs[index], enrollmentsByID[student.ID] = student.ID, students[index].Enrollment
	}
	var members []struct {
		AccountSummary
		StudentID string
	}
	err := s.queryAccounts().Joins("JOIN active_links link ON link.user_id = users.id").Select("users.*, link.student_id").
		Where("link.student_id IN ?", studentIDs).Order("users.display_name, users.id").Find(&members).Error
	if err != nil {
		return err
	}
	for _, member := range members {
		if enrollment := enrollmentsByID[member.StudentID]; member.Role == model.RoleParent {
			enrollment.Parents = append(enrollment.Parents, member.AccountSummary)
		} else {
			enrollment.Teachers = append(enrollment.Teachers, member.AccountSummary)
		}
	}
	return nil
}
