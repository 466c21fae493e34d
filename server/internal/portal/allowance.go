package portal

import (
	"cmp"
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// AllowanceEditView is an AllowanceEdit with the teacher who made it.
type AllowanceEditView struct {
	model.AllowanceEdit
	Editor model.Author `json:"editor" gorm:"embedded;embeddedPrefix:author_"`
}

// AllowanceWeekView is an AllowanceEntry with what its ledger row shows.
type AllowanceWeekView struct {
	model.AllowanceEntry
	WeekNo   int                 `json:"weekNo" doc:"The week of the camp, from 1." gorm:"-"`
	Recorder model.Author        `json:"recorder" gorm:"embedded;embeddedPrefix:author_"`
	Edits    []AllowanceEditView `json:"edits" doc:"Newest first." gorm:"-"`
}

// AllowanceLedger is everything that the Allowance screen shows for one child.
type AllowanceLedger struct {
	model.AllowancePeriod
	Student    StudentView         `json:"student"`
	Balance    int                 `json:"balance"`
	TotalPaid  int                 `json:"totalPaid"`
	TotalSpent int                 `json:"totalSpent"`
	Entries    []AllowanceWeekView `json:"entries" doc:"Newest week first."`
}

// AllowanceSheetFilter holds the query parameters of GetAllowanceSheet.
type AllowanceSheetFilter struct {
	SessionID string     `query:"sessionId" maxLength:"64" required:"true"`
	WeekStart model.Date `query:"weekStart" doc:"A Monday. The default is the camp week nearest to today."`
}

// AllowanceSheetRow is one child's line on the sheet.
type AllowanceSheetRow struct {
	Student         model.Student         `json:"student"`
	PreviousBalance int                   `json:"previousBalance" doc:"The balance before this week."`
	Entry           *model.AllowanceEntry `json:"entry,omitempty" doc:"Present if this week is already recorded."`
}

// AllowanceSheet is one week of the ledgers of a teacher's children in one session.
type AllowanceSheet struct {
	model.AllowancePeriod
	Session   SessionView         `json:"session"`
	WeekStart model.Date          `json:"weekStart"`
	WeekNo    int                 `json:"weekNo"`
	Rows      []AllowanceSheetRow `json:"rows" doc:"By name."`
}

// GetAllowanceLedger returns a child's whole ledger with its edit history.
func (p *Portal) GetAllowanceLedger(ctx context.Context, user model.User, studentID string) (AllowanceLedger, error) {
	s := p.openReader(ctx, user)
	if !s.viewer.Can(access.ViewAllowance) {
		return AllowanceLedger{}, model.ErrNotFound
	}
	student, err := s.findStudentView(studentID)
	if err != nil {
		return AllowanceLedger{}, err
	}
	ledger := AllowanceLedger{
		AllowancePeriod: model.NewAllowancePeriod(student.Session.Session), Student: student, Entries: []AllowanceWeekView{},
	}
	err = s.queryAllowanceEntries(studentID).
		Select("allowance_entries.*, " + authorColumns).
		Joins("JOIN users author ON author.id = allowance_entries.recorded_by").
		Order("allowance_entries.week_start DESC").Find(&ledger.Entries).Error
	if err != nil {
		return AllowanceLedger{}, err
	}
	editsByEntryID, err := s.findAllowanceEdits(studentID)
	for index := range ledger.Entries {
		entry := &ledger.Entries[index]
		entry.WeekNo = ledger.GetWeekNumber(entry.WeekStart)
		entry.Edits = append([]AllowanceEditView{}, editsByEntryID[entry.ID]...)
		ledger.TotalPaid += entry.Paid
		ledger.TotalSpent += entry.Spent
	}
	ledger.Balance = ledger.TotalPaid - ledger.TotalSpent
	return ledger, err
}

func (s scope) queryAllowanceEntries(studentID string) *gorm.DB {
	return s.queryReadable(model.TargetAllowance).Where("allowance_entries.student_id = ?", studentID)
}

// findAllowanceEdits returns the edits of a child's ledger by entry id, newest first.
func (s scope) findAllowanceEdits(studentID string) (map[string][]AllowanceEditView, error) {
	var edits []AllowanceEditView
	err := s.queryAllowanceEntries(studentID).
		Select("edit.*, " + authorColumns).
		Joins("JOIN allowance_edits edit ON edit.entry_id = allowance_entries.id").
		Joins("JOIN users author ON author.id = edit.edited_by").
		Order("edit.edited_at DESC, edit.id DESC").Find(&edits).Error
	editsByEntryID := map[string][]AllowanceEditView{}
	for _, edit := range edits {
		editsByEntryID[edit.EntryID] = append(editsByEntryID[edit.EntryID], edit)
	}
	return editsByEntryID, err
}

// GetAllowanceSheet returns what a Korean teacher needs to enter one week for all of her children.
func (p *Portal) GetAllowanceSheet(ctx context.Context, user model.User, filter AllowanceSheetFilter) (AllowanceSheet, error) {
	s := p.openReader(ctx, user)
	if err := s.viewer.Require(access.RecordAllowance); err != nil {
		return AllowanceSheet{}, err
	}
	session, err := findReadable[model.Session](s, model.TargetSession.WithID(filter.SessionID))
	if err != nil {
		return AllowanceSheet{}, err
	}
	sheet := AllowanceSheet{AllowancePeriod: model.NewAllowancePeriod(session), Session: newSessionView(session, s.viewer.Now)}
	nearestCampDay := min(max(sheet.Session.Today, session.CampStart), session.CampEnd)
	sheet.WeekStart = cmp.Or(filter.WeekStart, nearestCampDay.WeekStart())
	if err := sheet.ValidateWeekStart(sheet.WeekStart); err != nil {
		return AllowanceSheet{}, err
	}
	sheet.WeekNo = sheet.GetWeekNumber(sheet.WeekStart)
	sheet.Rows, err = s.findAllowanceSheetRows(session.ID, sheet.WeekStart)
	return sheet, err
}

func (s scope) findAllowanceSheetRows(sessionID string, weekStart model.Date) ([]AllowanceSheetRow, error) {
	var students []model.Student
	err := s.queryReadable(model.TargetStudent).Where("session_id = ?", sessionID).Order("name, id").Find(&students).Error
	if err != nil {
		return nil, err
	}
	var entries []model.AllowanceEntry
	err = s.queryReadable(model.TargetAllowance).
		Where("student_id IN (SELECT id FROM students WHERE session_id = ?) AND week_start <= ?", sessionID, weekStart).
		Order("week_start").Find(&entries).Error

	previousBalances, weekEntries := map[string]int{}, map[string]*model.AllowanceEntry{}
	for _, entry := range entries {
		if entry.WeekStart == weekStart {
			weekEntries[entry.StudentID] = &entry
		} else {
			previousBalances[entry.StudentID] = entry.Balance
		}
	}
	rows := make([]AllowanceSheetRow, len(students))
	for index, student := range students {
		rows[index] = AllowanceSheetRow{Student: student, PreviousBalance: previousBalances[student.ID], Entry: weekEntries[student.ID]}
	}
	return rows, err
}
