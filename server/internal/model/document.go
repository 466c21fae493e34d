package model

// Document is a file that belongs to one child.
type Document struct {
	ID         string  `json:"id"`
	StudentID  string  `json:"studentId"`
	Type       string  `json:"type" enum:"camp_contract,school_contract,e_ticket,enrollment_cert,other"`
	Title      string  `json:"title"`
	FileKey    string  `json:"fileKey"`
	Mime       string  `json:"mime"`
	UploadedBy string  `json:"uploadedBy"`
	CreatedAt  Instant `json:"createdAt"`
}
