package portal

import (
	"context"

	"anbu/server/internal/model"
	"anbu/server/internal/workbook"
)

const exportTimeLayout = "2006-01-02 15:04"

// WorkbookFile is an .xlsx file to download.
type WorkbookFile struct {
	FileName string
	Content  []byte
}

// exportedStudent holds the columns with which each exported row starts.
type exportedStudent struct {
	ExternalID, Name, EnglishName string
}

const exportedStudentColumns = "coalesce(students.external_id, '') AS external_id, students.name, students.english_name"

// ExportSession returns a session's allowance ledger and scores, titled in the user's language.
func (p *Portal) ExportSession(ctx context.Context, user model.User, id string) (WorkbookFile, error) {
	s, err := p.openOfficeReader(ctx, user)
	if err != nil {
		return WorkbookFile{}, err
	}
	session, err := findReadable[model.Session](s, model.TargetSession.WithID(id))
	if err != nil {
		return WorkbookFile{}, err
	}
	ledger, err := s.buildLedgerSheet(session)
	if err != nil {
		return WorkbookFile{}, err
	}
	scores, err := s.buildScoreSheet(session)
	if err != nil {
		return WorkbookFile{}, err
	}
	content, err := workbook.Encode(ledger, scores)
	fileName := s.selectExportText("용돈-점수-", "allowance-scores-") + string(session.CampStart) + ".xlsx"
	return WorkbookFile{FileName: fileName, Content: content}, err
}

func (s scope) buildLedgerSheet(session model.Session) (workbook.Sheet, error) {
	var entries []struct {
		Student              exportedStudent `gorm:"embedded"`
		WeekStart            string
		Paid, Spent, Balance int
		Note, RecorderName   string
	}
	err := s.db.Raw(`
		SELECT `+exportedStudentColumns+`, week_start, paid, spent, balance, coalesce(note, '') AS note, users.display_name AS recorder_name
		FROM allowance_entries JOIN students ON students.id = student_id JOIN users ON users.id = recorded_by
		WHERE students.session_id = ? ORDER BY students.name, students.id, week_start`, session.ID).Scan(&entries).Error
	sheet := s.newStudentSheet(s.selectExportText("용돈", "Allowance"),
		workbook.Column{Title: s.selectExportText("주 시작일", "Week of"), Width: 14},
		workbook.Column{Title: s.selectExportText("지급 (PHP)", "Paid (PHP)"), Width: 14, IsNumber: true},
		workbook.Column{Title: s.selectExportText("사용 (PHP)", "Spent (PHP)"), Width: 14, IsNumber: true},
		workbook.Column{Title: s.selectExportText("잔액 (PHP)", "Balance (PHP)"), Width: 14, IsNumber: true},
		workbook.Column{Title: s.selectExportText("메모", "Note"), Width: 40},
		workbook.Column{Title: s.selectExportText("기록한 선생님", "Recorded by"), Width: 16},
	)
	for _, entry := range entries {
		sheet.Rows = append(sheet.Rows,
			entry.Student.buildRow(entry.WeekStart, entry.Paid, entry.Spent, entry.Balance, entry.Note, entry.RecorderName))
	}
	return sheet, err
}

func (s scope) buildScoreSheet(session model.Session) (workbook.Sheet, error) {
	var submissions []struct {
		Student         exportedStudent `gorm:"embedded"`
		WeekNo          int
		Title, Feedback string
		Score           *int
		SubmittedAt     model.Instant
	}
	err := s.db.Raw(`
		SELECT `+exportedStudentColumns+`, week_no, missions.title, score, coalesce(feedback, '') AS feedback, submitted_at
		FROM submissions JOIN students ON students.id = student_id JOIN missions ON missions.id = mission_id
		WHERE students.session_id = ? AND submitted_at IS NOT NULL
		ORDER BY students.name, students.id, week_no`, session.ID).Scan(&submissions).Error
	sheet := s.newStudentSheet(s.selectExportText("점수", "Scores"),
		workbook.Column{Title: s.selectExportText("주차", "Week"), Width: 8, IsNumber: true},
		workbook.Column{Title: s.selectExportText("미션", "Mission"), Width: 32},
		workbook.Column{Title: s.selectExportText("제출 시각", "Submitted") + " (" + session.TimeZone + ")", Width: 26},
		workbook.Column{Title: s.selectExportText("점수", "Score"), Width: 8, IsNumber: true},
		workbook.Column{Title: s.selectExportText("피드백", "Feedback"), Width: 60},
	)
	for _, submission := range submissions {
		var score any
		if submission.Score != nil {
			score = *submission.Score
		}
		submittedAt := submission.SubmittedAt.Time().In(session.Location()).Format(exportTimeLayout)
		sheet.Rows = append(sheet.Rows, submission.Student.buildRow(submission.WeekNo, submission.Title, submittedAt, score, submission.Feedback))
	}
	return sheet, err
}

func (s scope) newStudentSheet(name string, columns ...workbook.Column) workbook.Sheet {
	return workbook.Sheet{Name: name, Columns: append([]workbook.Column{
		{Title: s.selectExportText("학생번호", "Student ID"), Width: 12},
		{Title: s.selectExportText("이름", "Name"), Width: 12},
		{Title: s.selectExportText("영문 이름", "English name"), Width: 18},
	}, columns...)}
}

func (student exportedStudent) buildRow(values ...any) []any {
	return append([]any{student.ExternalID, student.Name, student.EnglishName}, values...)
}

func (s scope) selectExportText(korean, english string) string {
	return model.LocalizedText{Korean: korean, English: english}.In(s.viewer.Locale)
}
