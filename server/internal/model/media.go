package model

// The MIME types of stored files. Every image is stored as JPEG.
const (
	MimeJPEG = "image/jpeg"
	MimePDF  = "application/pdf"
	MimeMP4  = "video/mp4"
)

// Media describes one stored file. Width and Height are 0 unless it is an image.
type Media struct {
	Key        string  `json:"key" gorm:"primaryKey"`
	UploadedBy string  `json:"-"`
	Mime       string  `json:"mime"`
	FileName   string  `json:"fileName"`
	ByteCount  int64   `json:"byteCount"`
	Width      int     `json:"width"`
	Height     int     `json:"height"`
	CreatedAt  Instant `json:"createdAt"`
}

// TableName implements GORM's Tabler.
func (Media) TableName() string { return "media" }

// Attachment makes a Media readable by the readers of a target.
type Attachment struct {
	MediaKey   string
	TargetType TargetType
	TargetID   string
}
