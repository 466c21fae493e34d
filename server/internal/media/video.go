package media

import (
	"encoding/binary"
	"errors"
	"io"
	"slices"

	"anbu/server/internal/model"
)

// MaxVideoBytes is the size limit of a lesson recording.
const MaxVideoBytes = 1024 * Megabyte

const (
	boxHeaderBytes      = 8
	largeBoxHeaderBytes = 16
	// maxBoxCount bounds the work for one file. A fragmented file has two boxes per fragment.
	maxBoxCount = 1 << 20
)

var (
	errUnsupportedVideo = model.NewError(model.KindUnsupportedType, "unsupported_video_type", "file must be a complete MP4 video")

	// The major brands of MP4 begin with these. QuickTime and HEIC share the container format only.
	mp4BrandPrefixes = []string{"iso", "mp4", "avc", "M4V", "das", "MSN", "XAV"}
)

// SaveVideo streams an MP4 to disk. The content, not the file name, determines the type.
func (s *Store) SaveVideo(upload Upload) (model.Media, error) {
	if upload.ByteCount > MaxVideoBytes {
		return model.Media{}, NewTooLargeError(upload.ByteCount, MaxVideoBytes)
	}
	err := checkMP4(upload.NewReader())
	if errors.Is(err, io.EOF) {
		err = errUnsupportedVideo
	}
	if err != nil {
		return model.Media{}, err
	}
	return s.SaveVerbatim(upload, model.MimeMP4, ".mp4")
}

// checkMP4 requires an MP4 brand, and top-level boxes that fill the file exactly and include the
// index and the samples. A truncated file, which no player can open, fails.
func checkMP4(content *io.SectionReader) error {
	var start [boxHeaderBytes + 3]byte
	if _, err := content.ReadAt(start[:], 0); err != nil {
		return err
	}
	if string(start[4:boxHeaderBytes]) != "ftyp" || !slices.Contains(mp4BrandPrefixes, string(start[boxHeaderBytes:])) {
		return errUnsupportedVideo
	}
	var offset int64
	var hasIndex, hasSamples bool
	for boxCount := 0; offset < content.Size() && boxCount < maxBoxCount; boxCount++ {
		boxType, byteCount, err := readBoxHeader(content, offset)
		if err != nil {
			return err
		}
		hasIndex, hasSamples = hasIndex || boxType == "moov", hasSamples || boxType == "mdat"
		offset += byteCount
	}
	if offset != content.Size() || !hasIndex || !hasSamples {
		return errUnsupportedVideo
	}
	return nil
}

// readBoxHeader returns the type and the size, header included, of the box at offset.
func readBoxHeader(content *io.SectionReader, offset int64) (boxType string, byteCount int64, err error) {
	var header [largeBoxHeaderBytes]byte
	if _, err := content.ReadAt(header[:boxHeaderBytes], offset); err != nil {
		return "", 0, err
	}
	remainingBytes := content.Size() - offset
	switch byteCount = int64(binary.BigEndian.Uint32(header[:])); byteCount {
	case 0: // The box extends to the end of the file.
		byteCount = remainingBytes
	case 1: // A 64-bit size follows the type.
		if _, err := content.ReadAt(header[:], offset); err != nil {
			return "", 0, err
		}
		byteCount = int64(binary.BigEndian.Uint64(header[boxHeaderBytes:]))
	}
	if byteCount < boxHeaderBytes || byteCount > remainingBytes {
		return "", 0, errUnsupportedVideo
	}
	return string(header[4:boxHeaderBytes]), byteCount, nil
}
