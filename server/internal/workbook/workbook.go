// Package workbook writes tables as .xlsx files.
package workbook

import (
	"errors"

	"github.com/xuri/excelize/v2"
)

// ContentType is the media type of an .xlsx file.
const ContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// textNumberFormat is Excel's built-in "@" format. With it, a cell keeps its leading zeros and
// does not become a formula when it is edited.
const textNumberFormat = 49

// Column describes one column of a Sheet. Width is in characters.
type Column struct {
	Title    string
	Width    float64
	IsNumber bool
}

// Sheet is a table under a frozen header row. A string is always written as text, and nil as an
// empty cell.
type Sheet struct {
	Name    string
	Columns []Column
	Rows    [][]any
}

// Encode returns an .xlsx file that holds sheets.
func Encode(sheets ...Sheet) ([]byte, error) {
	file := excelize.NewFile()
	defer file.Close()
	if err := file.SetSheetName(file.GetSheetName(0), sheets[0].Name); err != nil {
		return nil, err
	}
	for _, sheet := range sheets {
		if err := writeSheet(file, sheet); err != nil {
			return nil, err
		}
	}
	buffer, err := file.WriteToBuffer()
	if err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

func writeSheet(file *excelize.File, sheet Sheet) error {
	if _, err := file.NewSheet(sheet.Name); err != nil {
		return err
	}
	if err := formatSheet(file, sheet); err != nil {
		return err
	}
	titles := make([]any, len(sheet.Columns))
	for index, column := range sheet.Columns {
		titles[index] = column.Title
	}
	for index, row := range append([][]any{titles}, sheet.Rows...) {
		firstCell, err := excelize.CoordinatesToCellName(1, index+1)
		if err != nil {
			return err
		}
		if err := file.SetSheetRow(sheet.Name, firstCell, &row); err != nil {
			return err
		}
	}
	return nil
}

func formatSheet(file *excelize.File, sheet Sheet) error {
	textStyle, textErr := file.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	headerStyle, headerErr := file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	problems := []error{textErr, headerErr}
	for index, column := range sheet.Columns {
		name, err := excelize.ColumnNumberToName(index + 1)
		problems = append(problems, err, file.SetColWidth(sheet.Name, name, name, column.Width))
		if !column.IsNumber {
			problems = append(problems, file.SetColStyle(sheet.Name, name, textStyle))
		}
	}
	return errors.Join(append(problems,
		file.SetRowStyle(sheet.Name, 1, 1, headerStyle),
		file.SetPanes(sheet.Name, &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
	)...)
}
