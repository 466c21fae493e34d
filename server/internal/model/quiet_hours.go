package model

// QuietHours is a daily period, in TimeZone, during which pushes are delayed.
type QuietHours struct {
	Start    string `json:"start" pattern:"^([01][0-9]|2[0-3]):[0-5][0-9]$"`
	End      string `json:"end" pattern:"^([01][0-9]|2[0-3]):[0-5][0-9]$"`
	TimeZone string `json:"timeZone" minLength:"1" maxLength:"64"`
}
