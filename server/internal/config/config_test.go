package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment(name, value string) map[string]string {
	environment := map[string]string{
		"ANBU_ADDR":       "127.0.0.1:8080",
		"ANBU_DATA_DIR":   "data",
		"ANBU_JWT_SECRET": "kq3Zr8Xw1Lm5Tv9Bn2Yc6Hd0Pf4Sj7Ga",
		"ANBU_MAIL_FROM":  "office@example.com",
		"ANBU_SMTP_URL":   "smtps://mail.example.com:465",
	}
	environment[name] = value
	return environment
}

func TestErrorNamesEveryMissingSetting(t *testing.T) {
	_, err := Load(map[string]string{})

	for _, name := range []string{"ANBU_ADDR", "ANBU_DATA_DIR", "ANBU_JWT_SECRET", "ANBU_MAIL_FROM", "ANBU_SMTP_URL"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesAnUnsafeSetting(t *testing.T) {
	for name, value := range map[string]string{
		"ANBU_JWT_SECRET": "secret", "ANBU_SMTP_URL": "mail.example.com", "ANBU_PUSH_RELAY_URL": "http://relay.example.com",
	} {
		_, err := Load(buildEnvironment(name, value))
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorDoesNotRepeatSMTPCredentials(t *testing.T) {
	_, err := Load(buildEnvironment("ANBU_SMTP_URL", "smtp://user:hunter2%@mail.example.com:587"))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
