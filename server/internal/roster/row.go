package roster

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/width"

	"anbu/server/internal/model"
)

const maxEmailsPerCell = 10

var (
	spreadsheetErrorPattern = regexp.MustCompile(`^#(N/A|[A-Z/0]+[!?]|#+)$`)
	// Saving as CSV replaces each character that the code page lacks with a question mark.
	lostCharacterPattern = regexp.MustCompile(`[?\x{fffd}\p{Cc}]`)
	// An id such as 2.02701E+11 has lost digits, and 1.001 may mean 1001.
	formattedNumberPattern = regexp.MustCompile(`^(\d{1,3}([,. ]\d{3})+([.,]\d+)?|\d([.,]\d+)?[eE]\+\d+|\d[.,]\d+[eE]\d+)$`)
	wholeNumberPattern     = regexp.MustCompile(`^(\d+)\.0{1,2}$`)
	exponentPattern        = regexp.MustCompile(`^(\d)(?:\.(\d+))?[eE]\+(\d\d?)$`)
	koreanGradePattern     = regexp.MustCompile(`^(\d+) ?학년$`)
)

var consentsByWord = map[string]bool{
	"y": true, "yes": true, "true": true, "1": true, "o": true, "○": true, "예": true, "네": true, "동의": true, "동의함": true,
	"n": false, "no": false, "false": false, "0": false, "x": false, "×": false, "아니오": false, "아니요": false,
	"미동의": false, "비동의": false, "거부": false, "동의안함": false, "동의하지않음": false,
}

type parser struct {
	limits         Limits
	header         record
	indexesByField map[field]int
	rowNumbersByID map[string]int
	roster         Roster
}

func parseTable(source table, limits Limits) (Roster, error) {
	headerIndex := source.findHeaderIndex()
	p := parser{limits: limits, header: source.records[headerIndex], indexesByField: map[field]int{}, rowNumbersByID: map[string]int{}}
	// A list that is laid out for printing repeats its header on each page.
	records := slices.DeleteFunc(source.records[headerIndex+1:], func(r record) bool { return slices.Equal(r.cells, p.header.cells) })
	switch {
	case len(records) == 0:
		return Roster{}, errEmpty
	case len(records) > MaxRows:
		return Roster{}, errTooManyRows
	}
	if p.parseHeader(records); len(p.roster.Problems) > 0 {
		return p.roster, nil
	}
	p.roster.IDColumn = p.getTitle(fieldExternalID)
	for _, current := range records {
		if source.isDelimited && strings.Join(current.cells[min(len(p.header.cells), len(current.cells)):], "") != "" {
			p.addProblem(current.number, "", CodeExtraCells)
		} else if p.hasKnownValue(current) {
			p.parseRow(current)
		}
	}
	if len(p.roster.Rows)+len(p.roster.Problems) == 0 {
		return Roster{}, errEmpty
	}
	return p.roster, nil
}

// hasKnownValue is false for a row that holds only a running number or a note in another column.
func (p *parser) hasKnownValue(r record) bool {
	for _, index := range p.indexesByField {
		if r.getCell(index) != "" {
			return true
		}
	}
	return false
}

func (p *parser) parseRow(r record) {
	earlierProblemCount := len(p.roster.Problems)
	row := Row{
		Number:      r.number,
		ExternalID:  p.parseExternalID(r),
		Name:        p.parseText(r, fieldName, p.limits.Name),
		EnglishName: p.parseText(r, fieldEnglishName, p.limits.EnglishName),
		Grade:       koreanGradePattern.ReplaceAllString(normalizeNumber(p.parseText(r, fieldGrade, p.limits.Grade)), "$1"),
	}
	row.Parents = p.appendParents(row.Parents, r, fieldParentName, fieldParentEmail)
	row.Parents = p.appendParents(row.Parents, r, fieldSecondParentName, fieldSecondParentEmail)
	row.Teachers = p.appendContacts(nil, r, fieldTeacherEmails)
	row.PhotoConsent = p.parseConsent(r)
	for _, required := range []field{fieldExternalID, fieldName} {
		if p.getValue(r, required) == "" {
			p.addProblem(r.number, p.getTitle(required), CodeMissingValue)
		}
	}
	if len(p.roster.Problems) == earlierProblemCount {
		p.roster.Rows = append(p.roster.Rows, row)
	}
}

// parseText returns the cell's text, or the empty string if it has a problem.
func (p *parser) parseText(r record, column field, maxLength int) string {
	text := p.getValue(r, column)
	switch {
	case spreadsheetErrorPattern.MatchString(text):
		p.addProblem(r.number, p.getTitle(column), CodeFormulaError, text)
	case lostCharacterPattern.MatchString(text):
		p.addProblem(r.number, p.getTitle(column), CodeDamagedText)
	case utf8.RuneCountInString(text) > maxLength:
		p.addProblem(r.number, p.getTitle(column), CodeTooLong, strconv.Itoa(maxLength))
	default:
		return text
	}
	return ""
}

func (p *parser) parseExternalID(r record) string {
	id := normalizeNumber(p.parseText(r, fieldExternalID, p.limits.ExternalID))
	firstRowNumber, isRepeated := p.rowNumbersByID[id]
	switch {
	case formattedNumberPattern.MatchString(id):
		p.addProblem(r.number, p.getTitle(fieldExternalID), CodeIDNumberFormat, id)
	case isRepeated:
		p.addProblem(r.number, p.getTitle(fieldExternalID), CodeDuplicateID, id, strconv.Itoa(firstRowNumber))
	case id != "":
		p.rowNumbersByID[id] = r.number
	}
	return id
}

// normalizeNumber writes a whole number as plain digits, if text shows every one of them.
func normalizeNumber(text string) string {
	text = width.Fold.String(text)
	if match := exponentPattern.FindStringSubmatch(text); match != nil {
		exponent, _ := strconv.Atoi(match[3])
		if fraction := match[2]; len(fraction) >= exponent && strings.Trim(fraction[exponent:], "0") == "" {
			return match[1] + fraction[:exponent]
		}
	}
	return wholeNumberPattern.ReplaceAllString(text, "$1")
}

// appendParents gives the name to the first address of the email cell.
func (p *parser) appendParents(parents []Contact, r record, nameColumn, emailColumn field) []Contact {
	name, firstIndex := p.parseText(r, nameColumn, p.limits.ParentName), len(parents)
	if parents = p.appendContacts(parents, r, emailColumn); len(parents) > firstIndex {
		parents[firstIndex].Name = name
	}
	return parents
}

// appendContacts appends the cell's addresses that contacts does not yet hold.
func (p *parser) appendContacts(contacts []Contact, r record, column field) []Contact {
	cell := p.getValue(r, column)
	if cell == "" || cell == "-" {
		return contacts
	}
	emails := strings.FieldsFunc(width.Fold.String(cell), func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(",;/", character)
	})
	if len(emails) > maxEmailsPerCell {
		p.addProblem(r.number, p.getTitle(column), CodeTooManyEmails, strconv.Itoa(maxEmailsPerCell))
		return contacts
	}
	for _, email := range emails {
		email = strings.TrimPrefix(model.NormalizeEmail(email), "mailto:")
		if !model.IsValidEmail(email) {
			p.addProblem(r.number, p.getTitle(column), CodeInvalidEmail, cell)
			break
		}
		if !slices.ContainsFunc(contacts, func(contact Contact) bool { return contact.Email == email }) {
			contacts = append(contacts, Contact{Email: email, Column: p.getTitle(column)})
		}
	}
	return contacts
}

func (p *parser) parseConsent(r record) *bool {
	cell := p.getValue(r, fieldPhotoConsent)
	if cell == "" {
		return nil
	}
	consent, isKnown := consentsByWord[strings.ReplaceAll(strings.ToLower(width.Fold.String(cell)), " ", "")]
	if !isKnown {
		p.addProblem(r.number, p.getTitle(fieldPhotoConsent), CodeInvalidConsent, cell)
	}
	return &consent
}

func (p *parser) getValue(r record, column field) string {
	if index, isPresent := p.indexesByField[column]; isPresent {
		return r.getCell(index)
	}
	return ""
}

func (p *parser) getTitle(column field) string { return p.getValue(p.header, column) }

func (p *parser) addProblem(rowNumber int, column string, code Code, values ...string) {
	p.roster.Problems = append(p.roster.Problems, Problem{RowNumber: rowNumber, Column: column, Code: code, Values: values})
}
