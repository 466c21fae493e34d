// Package roster reads a session's list of students from an .xlsx or .csv file.
package roster

import (
	"bytes"
	"slices"
	"strconv"
	"strings"

	"anbu/server/internal/model"
)

// The limits of one file.
const (
	MaxBytes = 5 << 20
	MaxRows  = 5000

	// maxPreambleRows bounds the non-empty rows above and including the header.
	maxPreambleRows = 30
	maxColumns      = 256
	// maxTextBytes bounds a sheet whose cells all refer to one long shared string.
	maxTextBytes = 2 * MaxBytes
)

var (
	zipSignature = []byte("PK\x03\x04")
	oleSignature = []byte("\xd0\xcf\x11\xe0")
)

// The errors that refuse a whole file.
var (
	errEmpty    = model.NewError(model.KindInvalid, "roster_empty", "the file has no student rows")
	errNoHeader = model.NewError(model.KindInvalid, "roster_no_header",
		"no header row was found; it must name the columns Student ID (학생번호) and Name (이름)")
	errEncoding = model.NewError(model.KindInvalid, "roster_encoding",
		"the text encoding is not recognized as Unicode or Korean; save the file as .xlsx or CSV UTF-8")
	errUnreadable = model.NewError(model.KindUnsupportedType, "roster_unreadable",
		"the file is damaged or is not an .xlsx or .csv file")
	errLegacyExcel = model.NewError(model.KindUnsupportedType, "roster_xls_or_password",
		"the file is an .xls workbook or has a password; save it as .xlsx without a password")
	errTooManyRows = model.NewError(model.KindTooLarge, "roster_too_many_rows", "the file has more than %d rows", MaxRows).
			WithParams(map[string]string{"maxRows": strconv.Itoa(MaxRows)})
	errTooComplex = model.NewError(model.KindTooLarge, "roster_too_complex",
		"the file expands to too much content or has more than %d columns; copy the roster into the template", maxColumns)
	errMultipleSheets = model.NewError(model.KindInvalid, "roster_multiple_sheets",
		"more than one sheet holds a roster; keep only this session's sheet")
)

// Roster is the content of a file. Rows holds the rows that have no Problem.
type Roster struct {
	Rows     []Row
	Problems []Problem
	// IDColumn is the file's title of the student id column.
	IDColumn string
	// IgnoredColumns holds the titles that name no known column.
	IgnoredColumns []string
}

// Row is one student. An empty field was blank or had no column.
type Row struct {
	Number                               int
	ExternalID, Name, EnglishName, Grade string
	Parents, Teachers                    []Contact
	PhotoConsent                         *bool
}

// Contact is a normalized email, the file's title of its column and, for a parent, an optional name.
type Contact struct {
	Email, Name, Column string
}

// Limits holds the maximum length of each field, in code points.
type Limits struct {
	ExternalID, Name, EnglishName, Grade, ParentName int
}

// record is a non-empty row of cleaned cells, with the number that a spreadsheet shows for it.
type record struct {
	number int
	cells  []string
}

// table is a CSV file or one worksheet.
type table struct {
	name          string
	records       []record
	textByteCount int
	// isDelimited is true if a stray separator can shift the cells of a record.
	isDelimited bool
}

// Read parses content, whose format it takes from the bytes. The error, a *model.Error, refuses
// the whole file.
func Read(content []byte, limits Limits) (Roster, error) {
	tables, err := readTables(content)
	if err != nil {
		return Roster{}, err
	}
	tables = slices.DeleteFunc(tables, func(t table) bool { return len(t.records) == 0 })
	if len(tables) == 0 {
		return Roster{}, errEmpty
	}
	tables = slices.DeleteFunc(tables, func(t table) bool { return t.findHeaderIndex() < 0 })
	if len(tables) == 0 {
		return Roster{}, errNoHeader
	}
	tables = slices.DeleteFunc(tables, func(t table) bool { return t.findHeaderIndex() == len(t.records)-1 })
	switch len(tables) {
	case 0:
		return Roster{}, errEmpty
	case 1:
		return parseTable(tables[0], limits)
	default:
		return Roster{}, errMultipleSheets.WithParams(map[string]string{"sheets": tables[0].name + ", " + tables[1].name})
	}
}

func readTables(content []byte) ([]table, error) {
	switch {
	case len(content) == 0:
		return nil, errEmpty
	case bytes.HasPrefix(content, oleSignature):
		return nil, errLegacyExcel
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	default:
		delimited, err := readDelimited(content)
		return []table{delimited}, err
	}
}

// addRecord cleans cells and appends them, unless all are blank.
func (t *table) addRecord(number int, cells []string) error {
	lastValueIndex := -1
	for index, cell := range cells {
		if cell == "" {
			continue
		}
		if t.textByteCount += len(cell); t.textByteCount > maxTextBytes {
			return errTooComplex
		}
		if cells[index] = cleanCell(cell); cells[index] != "" {
			lastValueIndex = index
		}
	}
	switch {
	case lastValueIndex < 0:
		return nil
	case lastValueIndex >= maxColumns:
		return errTooComplex
	case len(t.records) >= MaxRows+maxPreambleRows:
		return errTooManyRows
	}
	t.records = append(t.records, record{number: number, cells: slices.Clone(cells[:min(len(cells), maxColumns)])})
	return nil
}

// invisibleRemover drops the zero-width characters that text copied from a web page or a chat has.
var invisibleRemover = strings.NewReplacer("\u200b", "", "\ufeff", "", "\u200e", "", "\u200f", "", "\u2060", "")

// cleanCell turns each run of white space, line breaks included, into one space.
func cleanCell(cell string) string {
	return model.NormalizeText(strings.Join(strings.Fields(invisibleRemover.Replace(cell)), " "))
}

func (r record) getCell(index int) string {
	if index < len(r.cells) {
		return r.cells[index]
	}
	return ""
}
