package access

import (
	"slices"

	"anbu/server/internal/model"
)

// Action lists the roles that may perform a write. The record must also be readable.
type Action []model.Role

const (
	parent         = model.RoleParent
	koreanTeacher  = model.RoleKoreanTeacher
	foreignTeacher = model.RoleForeignTeacher
	admin          = model.RoleAdmin
)

// The actions that only some roles may perform.
var (
	Administer = Action{admin}

	PostAcademicUpdate = Action{koreanTeacher, foreignTeacher}
	PostLifeUpdate     = Action{koreanTeacher}
	CommentOnUpdate    = Action{parent, koreanTeacher, foreignTeacher}
	Translate          = Action{koreanTeacher}
	ViewReceipts       = Action{koreanTeacher, foreignTeacher, admin}
	ViewToday          = Action{koreanTeacher, foreignTeacher}

	SetThreadStatus = Action{koreanTeacher, foreignTeacher, admin}
	ViewAllowance   = Action{parent, koreanTeacher, admin}
	RecordAllowance = Action{koreanTeacher}
	UploadDocument  = Action{parent, koreanTeacher, admin}

	UploadPhoto       = Action{koreanTeacher, admin}
	TagPhoto          = Action{koreanTeacher, admin}
	ViewPhotoCoverage = Action{koreanTeacher, foreignTeacher, admin}

	ManageMission    = Action{foreignTeacher, admin}
	SubmitAnswer     = Action{parent, admin}
	ReviewSubmission = Action{foreignTeacher, admin}
	ScheduleLesson   = Action{foreignTeacher, admin}
	JoinLesson       = Action{parent, foreignTeacher}

	EditChildProfile = Action{parent}
	SetStudentAvatar = Action{parent, admin}
	ExportRecord     = Action{parent}
	// AcknowledgeUrgentItem confirms an urgent update or notice, in an ended session too.
	AcknowledgeUrgentItem = Action{parent}
)

// Can reports whether the viewer's role may perform action.
func (v Viewer) Can(action Action) bool { return slices.Contains(action, v.Role) }

// Require returns ErrForbidden unless the viewer's role may perform action.
func (v Viewer) Require(action Action) error {
	if !v.Can(action) {
		return model.ErrForbidden
	}
	return nil
}

// RequireEditable admits the author of a record within the edit window.
func (v Viewer) RequireEditable(authorID string, createdAt model.Instant) error {
	if v.ID != authorID {
		return model.ErrForbidden
	}
	if !model.IsEditable(createdAt, v.Now) {
		return model.ErrEditExpired
	}
	return nil
}

// RequireRemovable admits an admin, or the author of a record within the edit window.
func (v Viewer) RequireRemovable(authorID string, createdAt model.Instant) error {
	if v.Can(Administer) {
		return nil
	}
	return v.RequireEditable(authorID, createdAt)
}

// RequireWritable returns ErrSessionEnded for an ended session, unless the viewer is an admin.
func (v Viewer) RequireWritable(session model.Session) error {
	if session.PhaseAt(v.Now) == model.PhaseEnded && !v.Can(Administer) {
		return model.ErrSessionEnded
	}
	return nil
}
