package portal

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"anbu/server/internal/model"
	"anbu/server/internal/roster"
)

// rosterPlan compares a roster with the stored records. A preview and an import build the same
// plan, and only the import runs its writes.
type rosterPlan struct {
	sessionID string
	now       model.Instant

	studentsByExternalID map[string]model.Student
	// externalIDsByUnpaddedID finds an id whose leading zeros a spreadsheet has dropped.
	externalIDsByUnpaddedID map[string]string
	usersByEmail            map[string]model.User
	// linkStates maps a student id and a user id to whether their link is active.
	linkStates         map[[2]string]bool
	linkedEmailDigests map[string]bool
	parentNamesByEmail map[string]string

	changes  []RosterChange
	summary  RosterSummary
	problems []roster.Problem
	writes   []func(*transaction) error
}

func (s scope) planRoster(sessionID string, parsed roster.Roster) (*rosterPlan, error) {
	if err := s.requireReadable(model.TargetSession.WithID(sessionID)); err != nil {
		return nil, err
	}
	plan := &rosterPlan{
		sessionID: sessionID, now: s.viewer.Now, changes: []RosterChange{}, problems: parsed.Problems,
		studentsByExternalID: map[string]model.Student{}, externalIDsByUnpaddedID: map[string]string{},
		usersByEmail: map[string]model.User{}, linkStates: map[[2]string]bool{},
		linkedEmailDigests: map[string]bool{}, parentNamesByEmail: map[string]string{},
	}
	if err := errors.Join(plan.loadEnrollment(s), plan.loadUsers(s, parsed.Rows)); err != nil {
		return nil, err
	}
	for _, row := range parsed.Rows {
		plan.addRow(row, parsed.IDColumn)
	}
	return plan, nil
}

func (plan *rosterPlan) loadEnrollment(s scope) error {
	const inSession = "student_id IN (SELECT id FROM students WHERE session_id = ?)"
	var (
		students []model.Student
		links    []model.StudentLink
		digests  []string
	)
	err := errors.Join(
		s.db.Where("session_id = ? AND external_id IS NOT NULL", plan.sessionID).Find(&students).Error,
		s.db.Where(inSession, plan.sessionID).Find(&links).Error,
		s.db.Table("linked_email_digests").Where(inSession, plan.sessionID).Pluck("digest", &digests).Error,
	)
	for _, student := range students {
		plan.studentsByExternalID[*student.ExternalID] = student
		plan.externalIDsByUnpaddedID[strings.TrimLeft(*student.ExternalID, "0")] = *student.ExternalID
	}
	for _, link := range links {
		plan.linkStates[[2]string{link.StudentID, link.UserID}] = link.RemovedAt == nil
	}
	for _, digest := range digests {
		plan.linkedEmailDigests[digest] = true
	}
	return err
}

func (plan *rosterPlan) loadUsers(s scope, rows []roster.Row) error {
	const emailsPerQuery = 1000
	var emails []string
	for _, row := range rows {
		for _, contact := range slices.Concat(row.Parents, row.Teachers) {
			emails = append(emails, contact.Email)
			plan.parentNamesByEmail[contact.Email] = cmp.Or(plan.parentNamesByEmail[contact.Email], contact.Name)
		}
	}
	for batch := range slices.Chunk(emails, emailsPerQuery) {
		var users []model.User
		if err := s.queryAccounts().Where("users.email IN ?", batch).Find(&users).Error; err != nil {
			return err
		}
		for _, user := range users {
			plan.usersByEmail[user.Email] = user
		}
	}
	return nil
}

func (plan *rosterPlan) addRow(row roster.Row, idColumn string) {
	change := RosterChange{RowNumber: row.Number, Fields: []RosterFieldChange{}, Links: []RosterLinkChange{}}
	stored, isEnrolled := plan.studentsByExternalID[row.ExternalID]
	if !isEnrolled {
		if similarID, isSimilar := plan.externalIDsByUnpaddedID[strings.TrimLeft(row.ExternalID, "0")]; isSimilar {
			plan.addProblem(row, idColumn, roster.CodeIDLeadingZeros, similarID)
		}
		stored = model.Student{ID: model.NewID(), SessionID: plan.sessionID, ExternalID: &row.ExternalID, CreatedAt: plan.now}
	}
	// A blank cell, like an absent column, keeps the stored value.
	input := StudentInput{Name: row.Name, EnglishName: convertEmptyToNil(row.EnglishName), Grade: convertEmptyToNil(row.Grade)}
	if stored.ConsentSetByParent {
		change.ConsentKept = row.PhotoConsent != nil && *row.PhotoConsent != stored.PhotoConsent
	} else {
		input.PhotoConsent = row.PhotoConsent
	}
	student := input.applyTo(stored)
	if !isEnrolled {
		plan.writes = append(plan.writes, func(tx *transaction) error { return tx.insertStudent(student) })
	} else if change.Fields = compareRosterFields(stored, student); len(change.Fields) > 0 {
		plan.writes = append(plan.writes, func(tx *transaction) error { return tx.updateStudent(stored, student) })
	}
	newParentLinkCount := plan.addLinks(&change, row, student.ID, parentLink, row.Parents)
	newTeacherLinkCount := plan.addLinks(&change, row, student.ID, teacherLink, row.Teachers)

	switch {
	case !isEnrolled:
		change.Action = "create"
		plan.summary.NewStudentCount++
		if newParentLinkCount == 0 {
			plan.summary.StudentWithoutParentCount++
		}
	case len(change.Fields)+newParentLinkCount+newTeacherLinkCount > 0:
		change.Action = "update"
		plan.summary.UpdatedStudentCount++
	default:
		change.Action = "unchanged"
		plan.summary.UnchangedStudentCount++
	}
	plan.changes = append(plan.changes, change)
}

// addLinks plans the links between a student and contacts, and returns how many are new.
func (plan *rosterPlan) addLinks(change *RosterChange, row roster.Row, studentID string, kind *linkKind, contacts []roster.Contact) int {
	newLinkCount := 0
	for _, contact := range contacts {
		member, hasAccount := plan.usersByEmail[contact.Email]
		isActive, wasLinked := plan.linkStates[[2]string{studentID, member.ID}]
		link := RosterLinkChange{Email: contact.Email, Kind: kind.name, Outcome: "linked"}
		switch {
		case hasAccount && !slices.Contains(kind.roles, member.Role):
			plan.addProblem(row, contact.Column, roster.CodeRoleConflict, contact.Email)
			continue
		case isActive:
			continue
		case wasLinked || plan.linkedEmailDigests[digestLinkedEmail(studentID, contact.Email)]:
			link.Outcome = "skipped_removed"
			plan.summary.SkippedLinkCount++
		case member.DeactivatedAt != nil:
			link.Outcome = "skipped_deactivated"
			plan.summary.SkippedLinkCount++
		case !hasAccount && kind == teacherLink:
			plan.addProblem(row, contact.Column, roster.CodeUnknownTeacher, contact.Email)
			continue
		default:
			if !hasAccount {
				member, link.Outcome = plan.addParent(contact.Email), "new_account"
			}
			plan.writes = append(plan.writes, func(tx *transaction) error { return tx.insertLink(kind, member, studentID) })
			newLinkCount++
		}
		change.Links = append(change.Links, link)
	}
	plan.summary.NewLinkCount += newLinkCount
	return newLinkCount
}

// addParent plans an account. If no row names the parent, the name is the email's local part.
func (plan *rosterPlan) addParent(email string) model.User {
	localPart, _, _ := strings.Cut(email, "@")
	name := cmp.Or(plan.parentNamesByEmail[email], fmt.Sprintf("%.*s", rosterLimits.ParentName, localPart))
	parent := model.NewUser(email, name, model.RoleParent, plan.now)
	plan.usersByEmail[email] = parent
	plan.summary.NewParentCount++
	plan.writes = append(plan.writes, func(tx *transaction) error { return tx.createUser(parent) })
	return parent
}

func (plan *rosterPlan) addProblem(row roster.Row, column string, code roster.Code, value string) {
	plan.problems = append(plan.problems, roster.Problem{RowNumber: row.Number, Column: column, Code: code, Values: []string{value}})
}

func compareRosterFields(stored, edited model.Student) []RosterFieldChange {
	return slices.DeleteFunc([]RosterFieldChange{
		{"name", stored.Name, edited.Name},
		{"englishName", stored.EnglishName, edited.EnglishName},
		{"grade", stored.Grade, edited.Grade},
		{"photoConsent", strconv.FormatBool(stored.PhotoConsent), strconv.FormatBool(edited.PhotoConsent)},
	}, func(change RosterFieldChange) bool { return change.OldValue == change.NewValue })
}
