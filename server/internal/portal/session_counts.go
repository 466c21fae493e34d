package portal

import (
	"anbu/server/internal/access"
)

// SessionCounts summarizes the enrollment of a session. It counts active accounts only.
type SessionCounts struct {
	SessionID                string `json:"-"`
	StudentCount             int    `json:"studentCount"`
	ParentCount              int    `json:"parentCount"`
	TeacherCount             int    `json:"teacherCount"`
	UninvitedParentCount     int    `json:"uninvitedParentCount"`
	NeverSignedInParentCount int    `json:"neverSignedInParentCount"`
}

// loadSessionCounts sets the Counts of each session, if the viewer is an admin.
func (s scope) loadSessionCounts(sessions []SessionView) error {
	if !s.viewer.Can(access.Administer) {
		return nil
	}
	var rows []SessionCounts
	err := s.db.Raw(`
		SELECT sessions.id AS session_id, (SELECT count(*) FROM students WHERE session_id = sessions.id) AS student_count,
			count(*) FILTER (WHERE role = 'parent') AS parent_count,
			count(*) FILTER (WHERE role != 'parent') AS teacher_count,
			count(*) FILTER (WHERE role = 'parent' AND invited_at IS NULL) AS uninvited_parent_count,
			count(*) FILTER (WHERE role = 'parent' AND last_sign_in_at IS NULL) AS never_signed_in_parent_count
		FROM sessions LEFT JOIN users ON users.deactivated_at IS NULL AND users.id IN (
			SELECT user_id FROM active_links JOIN students ON students.id = student_id WHERE session_id = sessions.id)
		WHERE sessions.id IN ? GROUP BY sessions.id`, collectSessionIDs(sessions)).Scan(&rows).Error
	countsBySessionID := map[string]SessionCounts{}
	for _, row := range rows {
		countsBySessionID[row.SessionID] = row
	}
	for index, session := range sessions {
		sessions[index].Counts = new(countsBySessionID[session.ID])
	}
	return err
}
