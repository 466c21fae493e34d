package roster

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/width"

	"anbu/server/internal/model"
)

// field is the meaning of a column.
type field int

const (
	fieldExternalID field = iota
	fieldName
	fieldEnglishName
	fieldGrade
	fieldParentName
	fieldParentEmail
	fieldSecondParentName
	fieldSecondParentEmail
	fieldTeacherEmails
	fieldPhotoConsent
)

// fieldSpecs holds the template's title of each field, and the folded titles that mean it.
var fieldSpecs = []struct {
	title   model.LocalizedText
	pattern *regexp.Regexp
}{
	fieldExternalID:        {newText("학생번호", "Student ID"), compileTitle(`학생(번호|id)|학번|student(id|no|number)|externalid`)},
	fieldName:              {newText("이름", "Name"), compileTitle(`(학생|한글)?(이름|성명)|학생명|(student|korean)?name`)},
	fieldEnglishName:       {newText("영문 이름", "English name"), compileTitle(`(영문|영어)(이름|성명|명)|englishname`)},
	fieldGrade:             {newText("학년", "Grade"), compileTitle(`학년|grade`)},
	fieldParentName:        {newText("보호자 이름", "Parent name"), compileTitle(parentWords + `(1?` + nameWords + `?|` + nameWords + `1)`)},
	fieldParentEmail:       {newText("보호자 이메일", "Parent email"), compileTitle(parentWords + `(1?` + emailWords + `|` + emailWords + `1)`)},
	fieldSecondParentName:  {newText("보호자2 이름", "Parent 2 name"), compileTitle(parentWords + `(2` + nameWords + `?|` + nameWords + `2)`)},
	fieldSecondParentEmail: {newText("보호자2 이메일", "Parent 2 email"), compileTitle(parentWords + `(2` + emailWords + `|` + emailWords + `2)`)},
	fieldTeacherEmails:     {newText("담당 선생님 이메일", "Teacher emails"), compileTitle(`((담당)?(선생님|교사)|teachers?)` + emailWords)},
	fieldPhotoConsent:      {newText("사진 동의", "Photo consent"), compileTitle(`사진동의(여부)?|photoconsent`)},
}

const (
	parentWords = `(보호자|학부모|parents?|guardian)`
	nameWords   = `(이름|성명|명|name)`
	emailWords  = `(이메일|메일|emails?)(주소|address)?`

	// minHeaderFields is the number of known titles that makes a row the header.
	minHeaderFields = 2
	maxTitleBytes   = 100
)

// titleNotePattern matches a note that does not change the meaning of a title.
var titleNotePattern = regexp.MustCompile(`\((필수|선택|required|optional|y/n|o/x)\)`)

func newText(korean, english string) model.LocalizedText {
	return model.LocalizedText{Korean: korean, English: english}
}

func compileTitle(pattern string) *regexp.Regexp { return regexp.MustCompile(`^(` + pattern + `)$`) }

// findField returns the field that title names, whatever its case, spacing and punctuation.
func findField(title string) (field, bool) {
	if title == "" || len(title) > maxTitleBytes {
		return 0, false
	}
	folded := strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, titleNotePattern.ReplaceAllString(strings.ToLower(width.Fold.String(title)), ""))
	for index, spec := range fieldSpecs {
		if spec.pattern.MatchString(folded) {
			return field(index), true
		}
	}
	return 0, false
}

// findHeaderIndex returns the index of the first record with the most known titles, or -1.
func (t table) findHeaderIndex() int {
	headerIndex, highestCount := -1, minHeaderFields-1
	for index, candidate := range t.records[:min(len(t.records), maxPreambleRows)] {
		fieldCount := 0
		for _, title := range candidate.cells {
			if _, isKnown := findField(title); isKnown {
				fieldCount++
			}
		}
		if fieldCount > highestCount {
			headerIndex, highestCount = index, fieldCount
		}
	}
	return headerIndex
}

// parseHeader maps the header's titles to fields. rows are the records below it.
func (p *parser) parseHeader(rows []record) {
	var ignoredIndexes []int
	for index, title := range p.header.cells {
		known, isKnown := findField(title)
		_, isRepeated := p.indexesByField[known]
		switch {
		case !isKnown && title != "":
			ignoredIndexes = append(ignoredIndexes, index)
			p.roster.IgnoredColumns = append(p.roster.IgnoredColumns, truncateValue(title))
		case isKnown && isRepeated:
			p.addProblem(p.header.number, title, CodeDuplicateColumn)
		case isKnown:
			p.indexesByField[known] = index
		}
	}
	for _, required := range []field{fieldExternalID, fieldName} {
		if _, isPresent := p.indexesByField[required]; !isPresent {
			title := fieldSpecs[required].title
			p.addProblem(p.header.number, title.Korean+" / "+title.English, CodeMissingColumn)
		}
	}
	// Without a parent column, an unknown column of addresses is probably that column, misnamed.
	if _, isPresent := p.indexesByField[fieldParentEmail]; isPresent {
		return
	}
	for _, index := range ignoredIndexes {
		for _, row := range rows {
			if strings.Contains(row.getCell(index), "@") {
				p.addProblem(p.header.number, truncateValue(p.header.cells[index]), CodeUnknownEmailColumn)
				break
			}
		}
	}
}
