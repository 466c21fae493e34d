package roster

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"anbu/server/internal/model"
)

const (
	headerLine = "학생번호,이름,영문 이름,학년,보호자 이름,보호자 이메일\n"
	cleanCSV   = headerLine + "7001,한지민,Jimin Han,4,오세라,sera@example.com\n7002,한똠비,Tom Han,2,오세라,sera@example.com\n"
)

var (
	testLimits = Limits{ExternalID: 40, Name: 50, EnglishName: 50, Grade: 20, ParentName: 50}
	cleanRows  = []string{"7001|한지민|Jimin Han|4|오세라 sera@example.com", "7002|한똠비|Tom Han|2|오세라 sera@example.com"}
)

func formatRows(rows []Row) []string {
	var lines []string
	for _, row := range rows {
		fields := []string{row.ExternalID, row.Name, row.EnglishName, row.Grade}
		for _, parent := range row.Parents {
			fields = append(fields, parent.Name+" "+parent.Email)
		}
		lines = append(lines, strings.Join(fields, "|"))
	}
	return lines
}

func replaceInCleanCSV(pairs ...string) []byte {
	return []byte(strings.NewReplacer(pairs...).Replace(cleanCSV))
}

func encodeText(t testing.TB, target encoding.Encoding, text string) []byte {
	encoded, err := target.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return encoded
}

func writeCleanRows(t testing.TB, file *excelize.File, sheet string) {
	for index, line := range strings.Split(strings.TrimSpace(cleanCSV), "\n") {
		require.NoError(t, file.SetSheetRow(sheet, fmt.Sprint("A", index+1), new(strings.Split(line, ","))))
	}
}

// buildWorkbook returns cleanCSV as the sheet Sheet1, after edit.
func buildWorkbook(t testing.TB, edit func(*excelize.File) error) []byte {
	file := excelize.NewFile()
	defer file.Close()
	writeCleanRows(t, file, "Sheet1")
	require.NoError(t, edit(file))
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func addRosterSheet(t testing.TB, file *excelize.File) error {
	_, err := file.NewSheet("Summer")
	writeCleanRows(t, file, "Summer")
	return err
}

func requireRefusal(t *testing.T, content []byte, code string) {
	t.Helper()
	_, err := Read(content, testLimits)
	refusal, isCoded := errors.AsType[*model.Error](err)
	require.True(t, isCoded, "error: %v", err)
	require.Equal(t, code, refusal.Code)
}

func TestSavedFormsGiveTheCleanRows(t *testing.T) {
	for name, content := range map[string][]byte{
		"UTF-8":              []byte(cleanCSV),
		"UTF-8 with BOM":     []byte("\ufeff" + cleanCSV),
		"CP949":              encodeText(t, korean.EUCKR, cleanCSV),
		"UTF-16 with tabs":   encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), strings.ReplaceAll(cleanCSV, ",", "\t")),
		"NFD":                norm.NFD.Bytes([]byte(cleanCSV)),
		"CR":                 replaceInCleanCSV("\n", "\r"),
		"semicolons":         replaceInCleanCSV(",", ";"),
		"title row":          []byte("겨울 캠프 명단,,\n,,\n" + cleanCSV + ",,,,,\n"),
		"quote in the title": []byte("2027 \"겨울\" 캠프\n" + cleanCSV),
		"repeated header":    replaceInCleanCSV("7002", headerLine+"7002"),
		"English header":     replaceInCleanCSV(headerLine, "student_id,NAME*,English Name,Grade (optional),Parent 1 name,Parent E-mail\n"),
		"typed values":       replaceInCleanCSV("7001", "７００１", "7002", "7002.0", ",4,", ",4학년,", "sera@", " Sera@", "Tom ", "Tom\u00a0\u200b"),
		"exponents":          replaceInCleanCSV("7001", "7.001E+03", ",4,", ",4.00E+00,"),
		"numeric cells":      buildWorkbook(t, func(file *excelize.File) error { return file.SetCellValue("Sheet1", "A2", 7001) }),
		"merged parent": buildWorkbook(t, func(file *excelize.File) error {
			return errors.Join(file.MergeCell("Sheet1", "E2", "E3"), file.MergeCell("Sheet1", "F2", "F3"))
		}),
		"hidden sheet": buildWorkbook(t, func(file *excelize.File) error {
			return errors.Join(addRosterSheet(t, file), file.SetSheetVisible("Summer", false))
		}),
	} {
		t.Run(name, func(t *testing.T) {
			parsed, err := Read(content, testLimits)

			require.NoError(t, err)
			assert.Empty(t, parsed.Problems)
			assert.Equal(t, cleanRows, formatRows(parsed.Rows))
		})
	}
}

func TestLargeFileWithKoreanOnlyInItsLastRowIsRead(t *testing.T) {
	content := "Student ID,Name\n"
	for id := range 3000 {
		content += fmt.Sprintf("%d,Student name\n", id)
	}
	parsed, err := Read([]byte(content+"9999,한지민\n"), testLimits)

	require.NoError(t, err)
	assert.Equal(t, "한지민", parsed.Rows[3000].Name)
}

func TestAccentedNameInUTF8IsRead(t *testing.T) {
	parsed, err := Read([]byte("Student ID,Name\n1,Zoë\n"), testLimits)

	require.NoError(t, err)
	assert.Equal(t, "Zoë", parsed.Rows[0].Name)
}

func TestProblemNamesItsRowAndColumn(t *testing.T) {
	for expected, content := range map[string][]byte{
		"1|학생번호 / Student ID|missing_column": replaceInCleanCSV("학생번호", "순번"),
		"1|성명|duplicate_column":              replaceInCleanCSV("영문 이름", "성명"),
		"1|연락처|unknown_email_column":         replaceInCleanCSV("보호자 이메일", "연락처"),
		"2||extra_cells":                     replaceInCleanCSV("Jimin Han", "Han, Jimin"),
		"2|이름|missing_value":                 replaceInCleanCSV("한지민", ""),
		"2|이름|too_long":                      replaceInCleanCSV("한지민", strings.Repeat("한", 51)),
		"2|이름|damaged_text":                  replaceInCleanCSV("한지민", "한?민"),
		"2|학년|formula_error":                 replaceInCleanCSV(",4,", ",#REF!,"),
		"2|학생번호|id_number_format":            replaceInCleanCSV("7001", "2.02701E+11"),
		"3|학생번호|id_number_format":            replaceInCleanCSV("7002", `"7,002"`),
		"4|학생번호|duplicate_id":                replaceInCleanCSV("7002", "\n7001", "Jimin Han", "\"Jimin\nHan\""),
		"2|보호자 이메일|invalid_email":            []byte(headerLine + "1,한지민,,,,sera@naver\n"),
		"2|사진 동의|invalid_consent":            []byte("학생번호,이름,사진 동의\n1,한지민,보류\n"),
	} {
		t.Run(expected, func(t *testing.T) {
			parsed, err := Read(content, testLimits)

			require.NoError(t, err)
			require.Len(t, parsed.Problems, 1)
			problem := parsed.Problems[0]
			assert.Equal(t, expected, fmt.Sprintf("%d|%s|%s", problem.RowNumber, problem.Column, problem.Code))
			assert.NotContains(t, problem.FormatMessage(model.LocaleKorean)+problem.FormatMessage(model.LocaleEnglish), "%!")
		})
	}
}

func TestRefusalNamesItsCause(t *testing.T) {
	for code, content := range map[string][]byte{
		"roster_empty":            []byte(headerLine),
		"roster_no_header":        []byte("7001,Jimin\n"),
		"roster_encoding":         encodeText(t, korean.EUCKR, "Student ID,Name,Grade,Parent emails\n1,이서연,4,lee@example.com\n"),
		"roster_unbalanced_quote": replaceInCleanCSV("Jimin", `"Jimin`),
		"roster_xls_or_password":  append(bytes.Clone(oleSignature), make([]byte, 512)...),
		"roster_unreadable":       buildWorkbook(t, func(*excelize.File) error { return nil })[:1000],
		"roster_multiple_sheets":  buildWorkbook(t, func(file *excelize.File) error { return addRosterSheet(t, file) }),
		"roster_too_many_rows":    []byte(headerLine + strings.Repeat("1,Jimin\n", MaxRows+1)),
	} {
		t.Run(code, func(t *testing.T) { requireRefusal(t, content, code) })
	}
}

func measureAllocatedBytes(run func()) uint64 {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	run()
	runtime.ReadMemStats(&after)
	return after.TotalAlloc - before.TotalAlloc
}

func TestOverExpandingWorkbookIsRefusedInBoundedMemory(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	part, err := archive.Create("xl/sharedStrings.xml")
	require.NoError(t, err)
	padding := bytes.Repeat([]byte(" "), 1<<20)
	for range 100 {
		_, err := part.Write(padding)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())

	allocatedBytes := measureAllocatedBytes(func() { requireRefusal(t, content.Bytes(), "roster_too_complex") })

	assert.Less(t, allocatedBytes, uint64(1<<20))
}

func TestLongTextRepeatedInManyCellsIsRefused(t *testing.T) {
	content := buildWorkbook(t, func(file *excelize.File) (err error) {
		for rowNumber := 4; rowNumber < 1000; rowNumber++ {
			err = errors.Join(err, file.SetCellStr("Sheet1", fmt.Sprint("G", rowNumber), strings.Repeat("a ", 15000)))
		}
		return err
	})

	requireRefusal(t, content, "roster_too_complex")
}

func FuzzRead(f *testing.F) {
	f.Add([]byte(cleanCSV))
	f.Add([]byte("Student ID;Name;Teacher emails;Photo consent\r\n1;\"A\nB\";a@example.com, b@example.com;Y\r\n"))
	f.Add(encodeText(f, korean.EUCKR, cleanCSV))
	f.Add(buildWorkbook(f, func(file *excelize.File) error { return file.MergeCell("Sheet1", "F2", "F3") }))
	f.Fuzz(func(t *testing.T, content []byte) {
		parsed, err := Read(content, testLimits)
		if err != nil {
			require.IsType(t, &model.Error{}, err)
			return
		}
		require.NotZero(t, len(parsed.Rows)+len(parsed.Problems))
		seenIDs := map[string]bool{"": true}
		for _, row := range parsed.Rows {
			require.False(t, seenIDs[row.ExternalID], "id %q is empty or repeated", row.ExternalID)
			seenIDs[row.ExternalID] = true
			require.NotEmpty(t, row.Name)
			for _, contact := range append(row.Parents, row.Teachers...) {
				require.True(t, model.IsValidEmail(contact.Email))
			}
		}
	})
}
