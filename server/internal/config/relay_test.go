package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRelaySettingsAreOptional(t *testing.T) {
	config, err := Load(buildEnvironment("ANBU_TURN_PUBLIC_IP", ""))

	require.NoError(t, err)
	assert.Equal(t, RelayConfig{Addr: "0.0.0.0:3478"}, config.Relay)
}

func TestErrorNamesAnInvalidRelaySetting(t *testing.T) {
	for name, value := range map[string]string{
		"ANBU_TURN_PUBLIC_IP": "0.0.0.0", "ANBU_TURN_HOST": "turn:example.com", "ANBU_TURN_ADDR": "3478",
	} {
		_, err := Load(buildEnvironment(name, value))
		assert.ErrorContains(t, err, name)
	}
}
