package portal

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"slices"

	"anbu/server/internal/model"
)

var (
	errLinkRoleMismatch   = model.NewError(model.KindInvalid, "role_mismatch", "the user's role does not fit this kind of link")
	errAccountDeactivated = model.NewError(model.KindConflict, "account_deactivated", "the account is deactivated")
)

// linkKind holds what differs between a parent's link and a teacher's assignment.
type linkKind struct {
	name                    string
	roles                   []model.Role
	addAction, removeAction string
}

var (
	parentLink  = &linkKind{"parent", []model.Role{model.RoleParent}, "link_parent", "unlink_parent"}
	teacherLink = &linkKind{"teacher", []model.Role{model.RoleKoreanTeacher, model.RoleForeignTeacher}, "assign_teacher", "unassign_teacher"}
)

// ParentLinkRequest names a student and a parent.
type ParentLinkRequest struct {
	StudentID string `path:"id" maxLength:"64"`
	ParentID  string `path:"parentId" maxLength:"64"`
}

// TeacherAssignmentInput names a teacher and students. A pair that needs no change is skipped.
type TeacherAssignmentInput struct {
	TeacherID  string   `json:"teacherId" maxLength:"64"`
	StudentIDs []string `json:"studentIds" minItems:"1" maxItems:"500" uniqueItems:"true"`
}

// LinkParent gives a parent access to a student.
func (p *Portal) LinkParent(ctx context.Context, user model.User, request ParentLinkRequest) error {
	return p.runOfficeTransaction(ctx, user, func(tx *transaction) error {
		return tx.linkStudents(parentLink, request.ParentID, request.StudentID)
	})
}

// UnlinkParent ends a parent's access to a student.
func (p *Portal) UnlinkParent(ctx context.Context, user model.User, request ParentLinkRequest) error {
	return p.runOfficeTransaction(ctx, user, func(tx *transaction) error {
		return tx.unlinkStudents(parentLink, request.ParentID, request.StudentID)
	})
}

// AssignTeacher gives a teacher access to students.
func (p *Portal) AssignTeacher(ctx context.Context, user model.User, input TeacherAssignmentInput) error {
	return p.runOfficeTransaction(ctx, user, func(tx *transaction) error {
		return tx.linkStudents(teacherLink, input.TeacherID, input.StudentIDs...)
	})
}

// UnassignTeacher ends a teacher's access to students, and cancels their upcoming lessons.
func (p *Portal) UnassignTeacher(ctx context.Context, user model.User, input TeacherAssignmentInput) error {
	return p.runOfficeTransaction(ctx, user, func(tx *transaction) error {
		return tx.unlinkStudents(teacherLink, input.TeacherID, input.StudentIDs...)
	})
}

func (tx *transaction) linkStudents(kind *linkKind, userID string, studentIDs ...string) error {
	member, err := tx.prepareLinkChange(kind, userID, studentIDs)
	if err != nil {
		return err
	}
	if member.DeactivatedAt != nil {
		return errAccountDeactivated
	}
	for _, studentID := range studentIDs {
		if err := tx.insertLink(kind, member, studentID); err != nil {
			return err
		}
	}
	return nil
}

func (tx *transaction) unlinkStudents(kind *linkKind, userID string, studentIDs ...string) error {
	if _, err := tx.prepareLinkChange(kind, userID, studentIDs); err != nil {
		return err
	}
	var unlinkedIDs []string
	err := tx.db.Raw(`UPDATE student_links SET removed_at = ? WHERE user_id = ? AND student_id IN ? AND removed_at IS NULL
		RETURNING student_id`, tx.viewer.Now, userID, studentIDs).Scan(&unlinkedIDs).Error
	if err != nil {
		return err
	}
	for _, studentID := range unlinkedIDs {
		if err := tx.logAudit(kind.removeAction, model.TargetStudent.WithID(studentID), &userID); err != nil {
			return err
		}
		if kind == teacherLink {
			err = tx.cancelLessonsBetween(userID, studentID)
		} else {
			err = tx.refreshStudentPhotoAlerts(studentID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// prepareLinkChange checks both ends of the links, and has the user revalidated after the commit.
func (tx *transaction) prepareLinkChange(kind *linkKind, userID string, studentIDs []string) (model.User, error) {
	member, err := tx.findAccount(userID)
	if err != nil {
		return member, err
	}
	if !slices.Contains(kind.roles, member.Role) {
		return member, errLinkRoleMismatch
	}
	var studentCount int64
	if err := tx.queryReadable(model.TargetStudent).Where("students.id IN ?", studentIDs).Count(&studentCount).Error; err != nil {
		return member, err
	}
	if int(studentCount) != len(studentIDs) {
		return member, model.ErrNotFound
	}
	tx.revalidateUsers(userID)
	return member, nil
}

// insertLink adds or restores a link and logs it. It does nothing if the link is active.
func (tx *transaction) insertLink(kind *linkKind, member model.User, studentID string) error {
	insertion := tx.db.Exec(`INSERT INTO student_links (id, student_id, user_id) VALUES (?, ?, ?)
		ON CONFLICT (student_id, user_id) DO UPDATE SET removed_at = NULL WHERE removed_at IS NOT NULL`,
		model.NewID(), studentID, member.ID)
	if insertion.Error != nil || insertion.RowsAffected == 0 {
		return insertion.Error
	}
	if err := tx.recordLinkedEmail(studentID, member.Email); err != nil {
		return err
	}
	return tx.logAudit(kind.addAction, model.TargetStudent.WithID(studentID), &member.ID)
}

// recordLinkedEmail stops a later roster import from linking email to the student again.
func (tx *transaction) recordLinkedEmail(studentID, email string) error {
	return tx.db.Exec("INSERT OR IGNORE INTO linked_email_digests VALUES (?, ?)", studentID, digestLinkedEmail(studentID, email)).Error
}

func digestLinkedEmail(studentID, email string) string {
	digest := sha256.Sum256([]byte(studentID + " " + email))
	return hex.EncodeToString(digest[:])
}
