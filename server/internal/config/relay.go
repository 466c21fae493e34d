package config

// RelayConfig holds the settings of the TURN relay for video lessons.
type RelayConfig struct{}

func (RelayConfig) validate() error { return nil }
