package roster

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"io/fs"
	"path"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

const (
	// maxExpandedBytes is several times the size of MaxRows rows in every known column.
	maxExpandedBytes = 24 << 20
	maxSheets        = 30
	maxMergedRanges  = 4 * MaxRows
)

// readWorkbook returns the visible worksheets. A formula gives its stored result.
func readWorkbook(content []byte) (tables []table, err error) {
	defer func() {
		// excelize panics on some malformed workbooks.
		if recover() != nil {
			tables, err = nil, errUnreadable
		}
	}()
	archive, err := openArchive(content)
	if err != nil {
		return nil, err
	}
	file, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxExpandedBytes, UnzipXMLSizeLimit: maxExpandedBytes})
	if err != nil {
		return nil, errUnreadable
	}
	defer file.Close()
	switch sheetCount := len(file.GetSheetList()); {
	case sheetCount == 0:
		return nil, errUnreadable
	case sheetCount > maxSheets:
		return nil, errTooComplex
	}
	for _, sheet := range file.WorkBook.Sheets.Sheet {
		if sheet.State != "" && sheet.State != "visible" {
			continue
		}
		parsed, err := readWorksheet(file, sheet.Name)
		if parsed.findHeaderIndex() < 0 {
			// The size of a sheet that holds no roster does not matter, and its rows are not kept.
			parsed.records = slices.Clone(parsed.records[:min(len(parsed.records), 1)])
		} else if err != nil {
			return nil, err
		} else if err := parsed.fillMergedCells(archive, sheet.ID); err != nil {
			return nil, err
		}
		tables = append(tables, parsed)
	}
	return tables, nil
}

// openArchive checks the declared sizes, beyond which archive/zip does not decompress.
func openArchive(content []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, errUnreadable
	}
	remainingBytes := uint64(maxExpandedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return nil, errTooComplex
		}
		remainingBytes -= part.UncompressedSize64
	}
	return archive, nil
}

// readWorksheet returns, with any error, the records that precede it.
func readWorksheet(file *excelize.File, name string) (table, error) {
	parsed := table{name: name}
	rows, err := file.Rows(name)
	if err != nil {
		return parsed, errUnreadable
	}
	defer rows.Close()
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns()
		if err != nil {
			return parsed, errUnreadable
		}
		if len(cells) > maxColumns {
			return parsed, errTooComplex
		}
		if err := parsed.addRecord(number, cells); err != nil {
			return parsed, err
		}
	}
	if rows.Error() != nil {
		return parsed, errUnreadable
	}
	return parsed, nil
}

// fillMergedCells copies the value of a vertically merged cell, such as the parent of two
// siblings, to each of its rows.
func (t *table) fillMergedCells(archive *zip.Reader, relationshipID string) error {
	ranges, err := readMergedRanges(archive, relationshipID)
	if err != nil {
		return err
	}
	for _, merged := range ranges {
		firstCell, lastCell, _ := strings.Cut(merged.Reference, ":")
		columnNumber, firstRow, firstErr := excelize.CellNameToCoordinates(firstCell)
		_, lastRow, lastErr := excelize.CellNameToCoordinates(lastCell)
		firstIndex, isFound := slices.BinarySearchFunc(t.records, firstRow, func(r record, number int) int { return r.number - number })
		if firstErr != nil || lastErr != nil || !isFound {
			continue
		}
		value := t.records[firstIndex].getCell(columnNumber - 1)
		for index := firstIndex + 1; value != "" && index < len(t.records) && t.records[index].number <= lastRow; index++ {
			cells := t.records[index].cells
			cells = append(cells, make([]string, max(columnNumber-len(cells), 0))...)
			cells[columnNumber-1] = value
			t.records[index].cells = cells
		}
	}
	return nil
}

type mergedRange struct {
	Reference string `xml:"ref,attr"`
}

// readMergedRanges replaces excelize's GetMergeCells, which allocates every cell up to the last
// one that a sheet mentions. It also finds malformed XML, at which excelize's rows end silently.
func readMergedRanges(archive *zip.Reader, relationshipID string) ([]mergedRange, error) {
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := decodePart(archive, "xl/_rels/workbook.xml.rels", &relationships); err != nil {
		return nil, err
	}
	var partName string
	for _, relationship := range relationships.Items {
		if relationship.ID == relationshipID {
			partName = path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/"))
		}
	}
	var worksheet struct {
		Ranges []mergedRange `xml:"mergeCells>mergeCell"`
	}
	if err := decodePart(archive, partName, &worksheet); err != nil {
		return nil, err
	}
	if len(worksheet.Ranges) > maxMergedRanges {
		return nil, errTooComplex
	}
	return worksheet.Ranges, nil
}

func decodePart(archive *zip.Reader, name string, destination any) error {
	content, err := fs.ReadFile(archive, name)
	if err != nil || xml.Unmarshal(content, destination) != nil {
		return errUnreadable
	}
	return nil
}
