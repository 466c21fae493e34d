package roster

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"strconv"
	"strings"

	"github.com/wlynxg/chardet"
	"github.com/wlynxg/chardet/consts"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/unicode"

	"anbu/server/internal/model"
)

var errUnbalancedQuote = model.NewError(model.KindInvalid, "roster_unbalanced_quote", "a quoted CSV field is not closed correctly")

// encodingsByName holds the answers of chardet that are accepted. It reports a Latin
// encoding for CP949 with very little Korean, and decoding by that answer would garble the names.
var encodingsByName = map[string]encoding.Encoding{
	consts.Ascii:   unicode.UTF8,
	consts.UTF8:    unicode.UTF8,
	consts.UTF8SIG: unicode.UTF8BOM,
	consts.UTF16Le: unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
	consts.UTF16Be: unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
	consts.EucKr:   korean.EUCKR,
	consts.CP949:   korean.EUCKR,
}

var lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// readDelimited reads a text file with the first separator that gives it a header row.
func readDelimited(content []byte) (table, error) {
	detector := chardet.NewUniversalDetector(consts.KoreanLangFilter)
	detector.Feed(content)
	detected, isAccepted := encodingsByName[detector.GetResult().Encoding]
	if !isAccepted {
		return table{}, errEncoding
	}
	decoded, err := detected.NewDecoder().Bytes(content)
	if err != nil || bytes.ContainsRune(decoded, '\ufffd') {
		return table{}, errEncoding
	}
	text := lineEndNormalizer.Replace(string(decoded))
	if strings.TrimSpace(text) == "" {
		return table{}, errEmpty
	}
	for _, separator := range ",;\t" {
		if parsed, err := splitRecords(text, separator); parsed.findHeaderIndex() >= 0 {
			return parsed, err
		}
	}
	return table{}, errNoHeader
}

// splitRecords returns, with any error, the records that precede it.
func splitRecords(text string, separator rune) (table, error) {
	parsed := table{isDelimited: true}
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = separator, -1, separator != '\t'
	// A line break inside a quoted field starts a line of the file but not a row of the spreadsheet.
	quotedLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return parsed, nil
		}
		if malformed, ok := errors.AsType[*csv.ParseError](err); ok {
			if parsed.findHeaderIndex() < 0 && malformed.StartLine < maxPreambleRows {
				continue // A title above the header need not be valid CSV.
			}
			rowNumber := strconv.Itoa(malformed.StartLine - quotedLineBreakCount)
			return parsed, errUnbalancedQuote.WithParams(map[string]string{"rowNumber": rowNumber})
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - quotedLineBreakCount
		for _, cell := range cells {
			quotedLineBreakCount += strings.Count(cell, "\n")
		}
		if err := parsed.addRecord(rowNumber, cells); err != nil {
			return parsed, err
		}
	}
}
