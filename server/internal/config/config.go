// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength             = 32
	minDistinctSecretCharacters = 8
	// minProxyPrefixLength admits the widest private range, fc00::/7.
	minProxyPrefixLength = 7
)

var placeholderPattern = regexp.MustCompile(`(?i)(change|replace).?(me|this)|your.?(jwt.?)?secret|placeholder|example`)

// Config holds every setting.
type Config struct {
	Addr          string  `env:"ANBU_ADDR,required,notEmpty"`
	DataDirectory string  `env:"ANBU_DATA_DIR,required,notEmpty"`
	JWTSecret     string  `env:"ANBU_JWT_SECRET,required,notEmpty"`
	MailFrom      string  `env:"ANBU_MAIL_FROM,required,notEmpty"`
	SMTPURL       url.URL `env:"-"`

	PushRelayURL   *url.URL `env:"-"`
	PushTopic      string   `env:"ANBU_PUSH_TOPIC" envDefault:"app.anbu.mobile"`
	TrustedProxies []string `env:"ANBU_TRUSTED_PROXIES"`
	PrivacyURL     string   `env:"ANBU_PRIVACY_URL"`
	ContactEmail   string   `env:"ANBU_CONTACT_EMAIL"`

	Relay RelayConfig
}

// urlSettings are parsed apart from Config, because a URL parse error repeats the credentials.
type urlSettings struct {
	SMTP      string `env:"ANBU_SMTP_URL,required,notEmpty"`
	PushRelay string `env:"ANBU_PUSH_RELAY_URL"`
}

// Load reads and validates the settings in environment. Its error names each invalid setting.
func Load(environment map[string]string) (Config, error) {
	options := env.Options{Environment: environment}
	config, configErr := env.ParseAsWithOptions[Config](options)
	urls, urlsErr := env.ParseAsWithOptions[urlSettings](options)
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	urlsErr = errors.Join(urlsErr, config.parseURLs(urls))
	return config, errors.Join(configErr, urlsErr, config.validate(), config.Relay.validate())
}

// LoadDataDirectory reads ANBU_DATA_DIR alone, for the commands that need no other setting.
func LoadDataDirectory(environment map[string]string) (string, error) {
	if environment["ANBU_DATA_DIR"] == "" {
		return "", errors.New("ANBU_DATA_DIR is not set")
	}
	return environment["ANBU_DATA_DIR"], nil
}

func (c *Config) parseURLs(urls urlSettings) error {
	return errors.Join(
		checkSetting("ANBU_SMTP_URL", urls.SMTP, c.parseSMTPURL),
		checkSetting("ANBU_PUSH_RELAY_URL", urls.PushRelay, func(value string) (err error) {
			c.PushRelayURL, err = parseSecureURL(value)
			return err
		}),
	)
}

func (c *Config) parseSMTPURL(value string) error {
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") || parsed.Hostname() == "" || parsed.Port() == "" {
		return errors.New("must be smtp://host:port or smtps://host:port")
	}
	c.SMTPURL = *parsed
	return nil
}

func (c *Config) validate() error {
	return errors.Join(
		checkSetting("ANBU_ADDR", c.Addr, checkListenAddress),
		checkSetting("ANBU_JWT_SECRET", c.JWTSecret, checkSigningSecret),
		checkSetting("ANBU_MAIL_FROM", c.MailFrom, checkSenderAddress),
		checkSetting("ANBU_CONTACT_EMAIL", c.ContactEmail, checkBareEmail),
		checkSetting("ANBU_PRIVACY_URL", c.PrivacyURL, func(value string) error {
			_, err := parseSecureURL(value)
			return err
		}),
		checkTrustedProxies(c.TrustedProxies),
	)
}

// checkSetting puts name before the error of check. It skips an empty value, which the parser has
// already reported if the setting is required.
func checkSetting(name, value string, check func(string) error) error {
	if value == "" {
		return nil
	}
	if err := check(value); err != nil {
		return fmt.Errorf("%s %w", name, err)
	}
	return nil
}

func checkListenAddress(value string) error {
	if _, _, err := net.SplitHostPort(value); err != nil {
		return fmt.Errorf("must be host:port: %w", err)
	}
	return nil
}

func checkSigningSecret(secret string) error {
	if len(secret) < minSecretLength {
		return fmt.Errorf("must have at least %d characters", minSecretLength)
	}
	characters := []rune(secret)
	slices.Sort(characters)
	hasFewCharacters := len(slices.Compact(characters)) < minDistinctSecretCharacters
	// A string occurs inside its own doubling only if it is a shorter string repeated.
	isRepetition := strings.Contains((secret + secret)[1:2*len(secret)-1], secret)
	if hasFewCharacters || isRepetition || placeholderPattern.MatchString(secret) {
		return errors.New("is a placeholder or a simple pattern; generate one with: openssl rand -hex 32")
	}
	return nil
}

func checkSenderAddress(value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return fmt.Errorf("must be an email address: %w", err)
	}
	return nil
}

func checkBareEmail(value string) error {
	if parsed, err := mail.ParseAddress(value); err != nil || parsed.Address != value {
		return errors.New("must be an email address without a display name")
	}
	return nil
}

func checkTrustedProxies(proxies []string) error {
	for _, proxy := range proxies {
		if net.ParseIP(proxy) != nil {
			continue
		}
		_, network, err := net.ParseCIDR(proxy)
		if err != nil {
			return fmt.Errorf("ANBU_TRUSTED_PROXIES entry %q must be an IP address or a CIDR range", proxy)
		}
		if prefixLength, _ := network.Mask.Size(); prefixLength < minProxyPrefixLength {
			return fmt.Errorf("ANBU_TRUSTED_PROXIES entry %q is so wide that clients could forge their address", proxy)
		}
	}
	return nil
}

func parseSecureURL(value string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || !isSecureURL(parsed) {
		return nil, errors.New("must be an https URL, or http on loopback")
	}
	return parsed, nil
}

func isSecureURL(address *url.URL) bool {
	return address.Host != "" && (address.Scheme == "https" || (address.Scheme == "http" && IsLoopback(address.Hostname())))
}

// IsLoopback reports whether host names this machine's loopback interface.
func IsLoopback(host string) bool { return host == "localhost" || net.ParseIP(host).IsLoopback() }
