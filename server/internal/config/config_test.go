package config

import (
	"strings"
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
	for name, values := range map[string][]string{
		"ANBU_ADDR": {"8080"},
		"ANBU_JWT_SECRET": {
			"secret", strings.Repeat("a", 40) + "b", strings.Repeat("0123456789", 4), "please-CHANGE-ME-before-going-to-production",
		},
		"ANBU_MAIL_FROM":       {"office"},
		"ANBU_SMTP_URL":        {"mail.example.com", "smtp://:25"},
		"ANBU_PUSH_RELAY_URL":  {"http://relay.example.com"},
		"ANBU_TRUSTED_PROXIES": {"proxy.example.com", "127.0.0.1,10.0.0.0/33", "0.0.0.0/0", "::/0"},
		"ANBU_PRIVACY_URL":     {"http://example.com/privacy", "javascript:alert(1)"},
		"ANBU_CONTACT_EMAIL":   {"office", "Office <office@example.com>"},
	} {
		for _, value := range values {
			_, err := Load(buildEnvironment(name, value))
			assert.ErrorContains(t, err, name, value)
		}
	}
}

func TestErrorNamesMissingAndUnsafeSettingsTogether(t *testing.T) {
	_, err := Load(map[string]string{"ANBU_JWT_SECRET": "secret"})

	assert.ErrorContains(t, err, "ANBU_ADDR")
	assert.ErrorContains(t, err, "ANBU_JWT_SECRET")
}

func TestTrustedProxiesAreAddressesOrRanges(t *testing.T) {
	settings, err := Load(buildEnvironment("ANBU_TRUSTED_PROXIES", "127.0.0.1, ::1, 10.0.0.0/8"))

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "::1", "10.0.0.0/8"}, settings.TrustedProxies)
}

func TestErrorDoesNotRepeatSMTPCredentials(t *testing.T) {
	_, err := Load(buildEnvironment("ANBU_SMTP_URL", "smtp://user:hunter2%@mail.example.com:587"))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
