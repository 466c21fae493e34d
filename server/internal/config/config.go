// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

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
	if err := errors.Join(configErr, urlsErr); err != nil {
		return config, err
	}
	urlsErr = config.parseURLs(urls)
	return config, errors.Join(urlsErr, config.validate(), config.Relay.validate())
}

func (c *Config) parseURLs(urls urlSettings) error {
	var problems []error
	smtpURL, err := url.Parse(urls.SMTP)
	if err != nil || (smtpURL.Scheme != "smtp" && smtpURL.Scheme != "smtps") || smtpURL.Port() == "" {
		problems = append(problems, errors.New("ANBU_SMTP_URL must be smtp://host:port or smtps://host:port"))
	} else {
		c.SMTPURL = *smtpURL
	}
	if urls.PushRelay != "" {
		c.PushRelayURL, err = url.Parse(urls.PushRelay)
		if err != nil || !isSecureURL(c.PushRelayURL) {
			problems = append(problems, errors.New("ANBU_PUSH_RELAY_URL must be an https URL, or http on loopback"))
		}
	}
	return errors.Join(problems...)
}

func (c *Config) validate() error {
	var problems []error
	if _, _, err := net.SplitHostPort(c.Addr); err != nil {
		problems = append(problems, fmt.Errorf("ANBU_ADDR must be host:port: %w", err))
	}
	if len(c.JWTSecret) < minSecretLength {
		problems = append(problems, fmt.Errorf("ANBU_JWT_SECRET must have at least %d characters", minSecretLength))
	}
	if _, err := mail.ParseAddress(c.MailFrom); err != nil {
		problems = append(problems, fmt.Errorf("ANBU_MAIL_FROM must be an email address: %w", err))
	}
	return errors.Join(problems...)
}

func isSecureURL(address *url.URL) bool {
	return address.Host != "" && (address.Scheme == "https" || (address.Scheme == "http" && IsLoopback(address.Hostname())))
}

// IsLoopback reports whether host names this machine's loopback interface.
func IsLoopback(host string) bool { return host == "localhost" || net.ParseIP(host).IsLoopback() }
