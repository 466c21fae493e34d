package portal

import (
	"context"
	"io"
	"slices"

	"anbu/server/internal/media"
	"anbu/server/internal/model"
	"anbu/server/internal/roster"
)

const maxListedRosterErrors = 200

var rosterLimits = roster.Limits{
	ExternalID:  getMaxLength[StudentInput]("ExternalID"),
	Name:        getMaxLength[StudentInput]("Name"),
	EnglishName: getMaxLength[StudentInput]("EnglishName"),
	Grade:       getMaxLength[StudentInput]("Grade"),
	ParentName:  getMaxLength[AccountInput]("DisplayName"),
}

// RosterResult describes what an import did or, for a dry run, would do.
type RosterResult struct {
	Applied        bool           `json:"applied" doc:"False for a dry run, and for a file with errors, which imports nothing."`
	Rows           []RosterRow    `json:"rows" doc:"The rows that could be read."`
	Changes        []RosterChange `json:"changes" doc:"One for each of rows, in the same order."`
	Summary        RosterSummary  `json:"summary"`
	Errors         []RosterError  `json:"errors" doc:"The first 200, by row."`
	ErrorCount     int            `json:"errorCount"`
	IgnoredColumns []string       `json:"ignoredColumns" doc:"The titles that name no known column."`
}

// RosterRow is one student as the file gives it.
type RosterRow struct {
	ExternalID   string   `json:"externalId"`
	Name         string   `json:"name"`
	EnglishName  string   `json:"englishName"`
	Grade        string   `json:"grade"`
	ParentEmails []string `json:"parentEmails"`
}

// RosterChange is the effect of one row.
type RosterChange struct {
	RowNumber   int                 `json:"rowNumber"`
	Action      string              `json:"action" enum:"create,update,unchanged"`
	Fields      []RosterFieldChange `json:"fields" doc:"The changed fields of an enrolled student."`
	Links       []RosterLinkChange  `json:"links" doc:"The row's parents and teachers who are not linked already."`
	ConsentKept bool                `json:"consentKept" doc:"The row's consent differs from a parent's own choice, which stays."`
}

// RosterFieldChange is one changed field. The values of photoConsent are "true" and "false".
type RosterFieldChange struct {
	Field    string `json:"field" enum:"name,englishName,grade,photoConsent"`
	OldValue string `json:"oldValue"`
	NewValue string `json:"newValue"`
}

// RosterLinkChange is the outcome for one email of a row.
type RosterLinkChange struct {
	Email   string `json:"email"`
	Kind    string `json:"kind" enum:"parent,teacher"`
	Outcome string `json:"outcome" enum:"new_account,linked,skipped_removed,skipped_deactivated"`
}

// RosterSummary counts the changes.
type RosterSummary struct {
	NewStudentCount           int `json:"newStudentCount"`
	UpdatedStudentCount       int `json:"updatedStudentCount"`
	UnchangedStudentCount     int `json:"unchangedStudentCount"`
	NewParentCount            int `json:"newParentCount"`
	NewLinkCount              int `json:"newLinkCount"`
	SkippedLinkCount          int `json:"skippedLinkCount"`
	StudentWithoutParentCount int `json:"studentWithoutParentCount" doc:"New students whose row links no parent."`
}

// RosterError is a problem in one row.
type RosterError struct {
	RowNumber int         `json:"rowNumber" doc:"As a spreadsheet numbers it."`
	Column    string      `json:"column" doc:"The title in the file, or empty for the whole row."`
	Message   string      `json:"message" doc:"In the user's language."`
	Code      roster.Code `json:"code" enum:"missing_column,duplicate_column,unknown_email_column,extra_cells,missing_value,too_long,formula_error,damaged_text,id_number_format,duplicate_id,invalid_email,too_many_emails,invalid_consent,id_leading_zeros,role_conflict,unknown_teacher"`
}

// GetRosterTemplate returns an empty roster in the user's language.
func (p *Portal) GetRosterTemplate(ctx context.Context, user model.User) (WorkbookFile, error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return WorkbookFile{}, err
	}
	content, err := roster.EncodeTemplate(user.Locale)
	return WorkbookFile{FileName: s.selectExportText("명단-양식.xlsx", "roster-template.xlsx"), Content: content}, err
}

// ImportRoster enrolls the students of file in a session, in one transaction. It writes nothing if
// isDryRun is true or the file has an error.
func (p *Portal) ImportRoster(ctx context.Context, user model.User, sessionID string, file media.Upload, isDryRun bool) (RosterResult, error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return RosterResult{}, err
	}
	content, err := io.ReadAll(file.NewReader())
	if err != nil {
		return RosterResult{}, err
	}
	parsed, err := roster.Read(content, rosterLimits)
	if err != nil {
		return RosterResult{}, err
	}
	var plan *rosterPlan
	if isDryRun {
		plan, err = s.planRoster(sessionID, parsed)
	} else {
		err = p.runTransaction(ctx, user, func(tx *transaction) (err error) {
			if plan, err = tx.planRoster(sessionID, parsed); err != nil || len(plan.problems) > 0 {
				return err
			}
			return tx.applyRoster(plan)
		})
	}
	if err != nil {
		return RosterResult{}, err
	}
	return RosterResult{
		Applied:        !isDryRun && len(plan.problems) == 0,
		Rows:           convertRosterRows(parsed.Rows),
		Changes:        plan.changes,
		Summary:        plan.summary,
		Errors:         convertRosterProblems(plan.problems, user.Locale),
		ErrorCount:     len(plan.problems),
		IgnoredColumns: append([]string{}, parsed.IgnoredColumns...),
	}, nil
}

func (tx *transaction) applyRoster(plan *rosterPlan) error {
	if plan.summary.NewStudentCount+plan.summary.UpdatedStudentCount == 0 {
		return nil
	}
	for _, write := range plan.writes {
		if err := write(tx); err != nil {
			return err
		}
	}
	if err := tx.revalidateSessionMembers(plan.sessionID); err != nil {
		return err
	}
	return tx.logAudit("import_roster", model.TargetSession.WithID(plan.sessionID), nil)
}

func convertRosterRows(rows []roster.Row) []RosterRow {
	converted := make([]RosterRow, len(rows))
	for index, row := range rows {
		emails := make([]string, len(row.Parents))
		for parentIndex, parent := range row.Parents {
			emails[parentIndex] = parent.Email
		}
		converted[index] = RosterRow{ExternalID: row.ExternalID, Name: row.Name, EnglishName: row.EnglishName, Grade: row.Grade, ParentEmails: emails}
	}
	return converted
}

func convertRosterProblems(problems []roster.Problem, locale model.Locale) []RosterError {
	slices.SortStableFunc(problems, func(first, second roster.Problem) int { return first.RowNumber - second.RowNumber })
	converted := []RosterError{}
	for _, problem := range problems[:min(len(problems), maxListedRosterErrors)] {
		converted = append(converted,
			RosterError{RowNumber: problem.RowNumber, Column: problem.Column, Message: problem.FormatMessage(locale), Code: problem.Code})
	}
	return converted
}
