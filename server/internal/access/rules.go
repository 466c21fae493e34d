// Package access decides who may see and do what. Lists, reads by id, media, socket events and
// alert recipients all evaluate the read rules in this file.
package access

import "anbu/server/internal/model"

// SQL fragments. @viewer is the id of the user whose access is evaluated, @target the id of the
// record and @now the current instant.
const (
	everything     = "1"
	linkedStudents = "(SELECT student_id FROM active_links WHERE user_id = @viewer)"
	linkedSessions = "(SELECT linked.session_id FROM students linked WHERE linked.id IN " + linkedStudents + ")"

	// A photo that shows a child without consent is limited to the tagged children's families.
	photoPermitted = `(NOT EXISTS (
			SELECT 1 FROM photo_tags tag JOIN students tagged ON tagged.id = tag.student_id
			WHERE tag.photo_id = photos.id AND NOT tagged.photo_consent
		) OR EXISTS (
			SELECT 1 FROM photo_tags tag WHERE tag.photo_id = photos.id AND tag.student_id IN ` + linkedStudents + `
		))`

	// A parent is visible to those who share a child; staff are visible to everyone.
	userVisible = `users.id = @viewer OR users.role != 'parent' OR EXISTS (
		SELECT 1 FROM active_links shared WHERE shared.user_id = users.id AND shared.student_id IN ` + linkedStudents + `)`
)

// readRule states who may read the rows of a table. Admins read every row. Any other role without
// a condition reads none.
type readRule struct {
	table string
	// conditions holds one SQL condition over the table's row for each role.
	conditions map[model.Role]string
	// candidates selects a superset of the ids of the non-admin readers of @target. It only spares
	// FindReaders a scan of all users.
	candidates string
}

var readRules = map[model.TargetType]readRule{
	model.TargetUser:    {table: "users", conditions: forAllRoles(userVisible), candidates: "SELECT id FROM users"},
	model.TargetSession: newSessionRule("sessions", "id"),
	model.TargetStudent: newStudentRule("students", "id"),

	model.TargetUpdate:    newStudentRule("updates", "student_id"),
	model.TargetThread:    newStudentRule("threads", "student_id"),
	model.TargetLesson:    newStudentRule("lessons", "student_id"),
	model.TargetAllowance: newStudentRule("allowance_entries", "student_id").deny(model.RoleForeignTeacher),
	model.TargetDocument:  newStudentRule("documents", "student_id").deny(model.RoleForeignTeacher),

	model.TargetMission: newSessionRule("missions", "session_id").
		restrictParents("missions.opens_at <= @now"),
	model.TargetSubmission: newStudentRule("submissions", "student_id").
		restrictParents("(SELECT opens_at FROM missions WHERE missions.id = submissions.mission_id) <= @now"),

	model.TargetPhoto: newSessionRule("photos", "session_id").restrictParents(photoPermitted),
	model.TargetPhotoBatch: newSessionRule("photo_batches", "session_id").
		restrictParents("EXISTS (SELECT 1 FROM photos WHERE photos.batch_id = photo_batches.id AND " + photoPermitted + ")"),

	model.TargetNotice: {
		table:      "notices",
		conditions: forAllRoles("notices.session_id IS NULL OR notices.session_id IN " + linkedSessions),
		candidates: selectSessionMembers("notices", "session_id") + ` UNION
			SELECT everyone.id FROM notices CROSS JOIN users everyone WHERE notices.id = @target AND notices.session_id IS NULL`,
	},
}

// alertCondition hides the alerts of a student or a session to which the viewer has lost access.
const alertCondition = "(alerts.student_id IS NULL OR alerts.student_id IN " + linkedStudents + ")" +
	" AND (alerts.session_id IS NULL OR alerts.session_id IN " + linkedSessions + ")"

// newStudentRule admits the users linked to the student whose id is in column.
func newStudentRule(table, column string) readRule {
	return readRule{
		table:      table,
		conditions: forAllRoles(table + "." + column + " IN " + linkedStudents),
		candidates: "SELECT user_id FROM active_links WHERE student_id = " + selectTargetColumn(table, column),
	}
}

// newSessionRule admits the users linked to any student of the session whose id is in column.
func newSessionRule(table, column string) readRule {
	return readRule{
		table:      table,
		conditions: forAllRoles(table + "." + column + " IN " + linkedSessions),
		candidates: selectSessionMembers(table, column),
	}
}

func selectSessionMembers(table, column string) string {
	return "SELECT user_id FROM active_links JOIN students ON students.id = student_id WHERE session_id = " +
		selectTargetColumn(table, column)
}

func selectTargetColumn(table, column string) string {
	return "(SELECT " + column + " FROM " + table + " WHERE id = @target)"
}

func forAllRoles(condition string) map[model.Role]string {
	return map[model.Role]string{
		model.RoleParent:         condition,
		model.RoleKoreanTeacher:  condition,
		model.RoleForeignTeacher: condition,
	}
}

func (r readRule) deny(role model.Role) readRule {
	delete(r.conditions, role)
	return r
}

func (r readRule) restrictParents(condition string) readRule {
	r.conditions[model.RoleParent] += " AND " + condition
	return r
}

func (r readRule) getCondition(role model.Role) string {
	if role == model.RoleAdmin {
		return everything
	}
	if condition, found := r.conditions[role]; found {
		return "(" + condition + ")"
	}
	return "0"
}
