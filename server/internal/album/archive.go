package album

import (
	"archive/zip"
	"compress/flate"
	"fmt"
	"io"
	"path"
	"strings"

	"anbu/server/internal/model"
)

const (
	pageEntryName   = "index.html"
	copyBufferBytes = 64 << 10
)

// FileOpener returns the content of the file that has a media key.
type FileOpener func(key string) (io.ReadCloser, error)

// Archive is a Record whose files have entry names. A file that several records hold has one entry.
type Archive struct {
	record           Record
	files            []model.Media
	entryNamesByKey  map[string]string
	usedNames        nameSet
	photoCountByDate map[model.Date]int
}

// NewArchive names the files of record. It reads none of them.
func NewArchive(record Record) *Archive {
	a := &Archive{record: record, entryNamesByKey: map[string]string{}, usedNames: nameSet{}, photoCountByDate: map[model.Date]int{}}
	for _, document := range record.Documents {
		// A photographed document has only the camera's file name.
		if document.Mime == model.MimeJPEG {
			a.addFile(document.FileKey, "documents", document.Title)
		} else {
			a.addFile(document.FileKey, "documents", a.getBaseName(document.FileKey))
		}
	}
	for _, photo := range record.Photos {
		a.addPhotos(photo.TakenAt, photo.ImageKey)
	}
	for _, update := range record.Updates {
		a.addPhotos(record.Session.DateAt(update.CreatedAt), update.ImageKeys...)
	}
	for _, mission := range record.Missions {
		for _, key := range mission.AttachmentKeys {
			a.addFile(key, fmt.Sprintf("missions/week-%02d", mission.WeekNo), a.getBaseName(key))
		}
		if submittedAt := mission.Submission.SubmittedAt; submittedAt != nil {
			a.addPhotos(record.Session.DateAt(*submittedAt), mission.Submission.ImageKeys...)
		}
	}
	return a
}

func (a *Archive) getBaseName(key string) string {
	fileName := a.record.MediaByKey[key].FileName
	return strings.TrimSuffix(fileName, path.Ext(fileName))
}

func (a *Archive) addPhotos(date model.Date, keys ...string) {
	for _, key := range keys {
		if a.entryNamesByKey[key] == "" {
			a.photoCountByDate[date]++
			a.addFile(key, "photos", fmt.Sprintf("%s_%03d", date, a.photoCountByDate[date]))
		}
	}
}

func (a *Archive) addFile(key, directory, baseName string) {
	if a.entryNamesByKey[key] == "" {
		file := a.record.MediaByKey[key]
		a.entryNamesByKey[key] = a.usedNames.reserveName(directory, baseName, path.Ext(file.FileName))
		a.files = append(a.files, file)
	}
}

// GetFileName returns the name under which the archive is saved.
func (a *Archive) GetFileName() string {
	return sanitizeBaseName(fmt.Sprintf("Anbu %s %s", a.record.Student.Name, a.record.Session.CampStart)) + ".zip"
}

// CountPhotos returns the number of entries in the photos directory.
func (a *Archive) CountPhotos() int {
	photoCount := 0
	for _, count := range a.photoCountByDate {
		photoCount += count
	}
	return photoCount
}

// CountBytes returns the exact number of bytes that Write produces, without reading a file.
// Entries are not compressed, so the size does not depend on the files' content.
func (a *Archive) CountBytes() (int64, error) {
	var counter byteCounter
	zeros := make([]byte, copyBufferBytes)
	// Writing to deflater skips the checksum, which takes most of the time and has a fixed size.
	err := a.writeEntries(&counter, func(file model.Media, _, deflater io.Writer) error {
		for remainingCount := file.ByteCount; remainingCount > 0; remainingCount -= copyBufferBytes {
			if _, err := deflater.Write(zeros[:min(remainingCount, copyBufferBytes)]); err != nil {
				return err
			}
		}
		return nil
	})
	return int64(counter), err
}

// Write streams the archive, one file at a time. After an error the output has no central
// directory, so it is not a valid archive.
func (a *Archive) Write(output io.Writer, openFile FileOpener) error {
	buffer := make([]byte, copyBufferBytes)
	return a.writeEntries(output, func(file model.Media, entry, _ io.Writer) error { return copyFile(entry, file, openFile, buffer) })
}

// writeEntries calls writeContent for each file. What it writes to entry is added to the checksum
// and passed on to deflater.
func (a *Archive) writeEntries(output io.Writer, writeContent func(file model.Media, entry, deflater io.Writer) error) error {
	// Deflate without compression replaces zip.Store, whose entries have no end marker: a streaming
	// extractor refuses them when their size follows the data.
	deflater, err := flate.NewWriter(output, flate.NoCompression)
	if err != nil {
		return err
	}
	writer := zip.NewWriter(output)
	writer.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) {
		deflater.Reset(entry)
		return deflater, nil
	})
	page, err := a.createEntry(writer, pageEntryName, a.record.ExportedAt)
	if err != nil {
		return err
	}
	if err := a.writePage(page); err != nil {
		return err
	}
	for _, file := range a.files {
		entry, err := a.createEntry(writer, a.entryNamesByKey[file.Key], file.CreatedAt)
		if err != nil {
			return err
		}
		if err := writeContent(file, entry, deflater); err != nil {
			return err
		}
	}
	return writer.Close()
}

func copyFile(entry io.Writer, file model.Media, openFile FileOpener, buffer []byte) error {
	content, err := openFile(file.Key)
	if err != nil {
		return err
	}
	defer content.Close()
	byteCount, err := io.CopyBuffer(entry, io.LimitReader(content, file.ByteCount), buffer)
	if err == nil && byteCount != file.ByteCount {
		return fmt.Errorf("a media file has %d bytes; expected %d", byteCount, file.ByteCount)
	}
	return err
}

func (a *Archive) createEntry(writer *zip.Writer, name string, modifiedAt model.Instant) (io.Writer, error) {
	return writer.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: modifiedAt.Time().In(a.record.Session.Location())})
}

type byteCounter int64

func (c *byteCounter) Write(data []byte) (int, error) {
	*c += byteCounter(len(data))
	return len(data), nil
}
