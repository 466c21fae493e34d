package media

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"runtime"
	"slices"

	"github.com/disintegration/imaging"
	"github.com/gen2brain/heic"

	"anbu/server/internal/model"
)

const (
	// maxPixelCount limits one image, and also the pixels that are being decoded at one time.
	maxPixelCount = 52_000_000
	// minPixelWeight bounds the number of concurrent conversions of small images.
	minPixelWeight = maxPixelCount / 4

	maxImageEdge     = 2048
	imageQuality     = 85
	maxThumbnailEdge = 640
	thumbnailQuality = 70
)

var acceptedImageFormats = []string{"jpeg", "png", "heic"}

// The heic package registers only the "heic" brand. Phones also write these.
func init() {
	for _, brand := range []string{"heix", "mif1"} {
		image.RegisterFormat("heic", "????ftyp"+brand, heic.Decode, heic.DecodeConfig)
	}
}

type convertedImage struct {
	full      []byte
	thumbnail []byte
	size      image.Point
}

// convertImage re-encodes an upload as an upright JPEG, which drops all of its metadata.
func (s *Store) convertImage(ctx context.Context, upload Upload) (convertedImage, error) {
	if upload.ByteCount > MaxImageBytes {
		return convertedImage{}, NewTooLargeError(upload.ByteCount, MaxImageBytes)
	}
	header, format, err := image.DecodeConfig(upload.NewReader())
	if err != nil || !slices.Contains(acceptedImageFormats, format) {
		return convertedImage{}, errUnsupportedType
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > maxPixelCount {
		return convertedImage{}, model.NewError(model.KindTooLarge, "image_too_large",
			"image is %d×%d pixels; the limit is %d pixels", header.Width, header.Height, maxPixelCount)
	}
	// Resizing takes about as much memory again as decoding.
	weight := min(max(2*pixelCount, minPixelWeight), maxPixelCount)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return convertedImage{}, err
	}
	defer s.pixelBudget.Release(weight)
	if pixelCount > maxImageEdge*maxImageEdge {
		// An image of this size leaves tens of megabytes of garbage. Without a collection, a burst of them
		// doubles the heap that pixelBudget allows. The app resizes its images, so they never come here.
		runtime.GC()
	}

	decoded, err := imaging.Decode(upload.NewReader(), imaging.AutoOrientation(true))
	if err != nil {
		return convertedImage{}, errUnsupportedType
	}
	full := fitWithin(decoded, maxImageEdge)
	if format == "png" {
		full = imaging.OverlayCenter(imaging.New(full.Bounds().Dx(), full.Bounds().Dy(), color.White), full, 1)
	}
	converted := convertedImage{size: full.Bounds().Size()}
	if converted.full, err = encodeJPEG(full, imageQuality); err != nil {
		return convertedImage{}, err
	}
	converted.thumbnail, err = encodeJPEG(fitWithin(full, maxThumbnailEdge), thumbnailQuality)
	return converted, err
}

func fitWithin(source image.Image, maxEdge int) image.Image {
	size := source.Bounds().Size()
	switch {
	case max(size.X, size.Y) <= maxEdge:
		return source
	case size.X >= size.Y:
		return imaging.Resize(source, maxEdge, 0, imaging.Linear)
	default:
		return imaging.Resize(source, 0, maxEdge, imaging.Linear)
	}
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var encoded bytes.Buffer
	err := imaging.Encode(&encoded, source, imaging.JPEG, imaging.JPEGQuality(quality))
	return encoded.Bytes(), err
}
