package model

// PhotoBatch groups the photos of one upload, which share one alert.
type PhotoBatch struct {
	ID         string  `json:"id"`
	SessionID  string  `json:"sessionId"`
	UploadedBy string  `json:"uploadedBy"`
	CreatedAt  Instant `json:"createdAt"`
}

// Photo is one image in a Session's gallery.
type Photo struct {
	ID         string  `json:"id"`
	SessionID  string  `json:"sessionId"`
	BatchID    string  `json:"batchId"`
	ImageKey   string  `json:"imageKey"`
	Caption    *string `json:"caption,omitempty"`
	TakenAt    Date    `json:"takenAt"`
	UploadedBy string  `json:"uploadedBy"`
	CreatedAt  Instant `json:"createdAt"`
}

// PhotoTag states that a Photo shows a Student.
type PhotoTag struct {
	PhotoID   string `gorm:"primaryKey"`
	StudentID string `gorm:"primaryKey"`
}
