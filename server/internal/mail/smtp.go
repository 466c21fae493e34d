// Package mail sends email over SMTP.
package mail

import (
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/go-mail/mail/v2"

	"anbu/server/internal/config"
	"anbu/server/internal/model"
)

const smtpTimeout = 10 * time.Second

// Message is a plain-text email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender sends messages through one SMTP server.
type Sender struct {
	dialer gomail.Dialer
	from   *netmail.Address
}

// NewSender returns a Sender for serverURL. TLS is mandatory unless the host is loopback.
func NewSender(serverURL url.URL, from string) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse sender address: %w", err)
	}
	port, err := strconv.Atoi(serverURL.Port())
	if err != nil {
		return nil, fmt.Errorf("parse SMTP port: %w", err)
	}
	password, _ := serverURL.User.Password()
	dialer := gomail.Dialer{
		Host:           serverURL.Hostname(),
		Port:           port,
		Username:       serverURL.User.Username(),
		Password:       password,
		SSL:            serverURL.Scheme == "smtps",
		StartTLSPolicy: gomail.MandatoryStartTLS,
		Timeout:        smtpTimeout,
	}
	if config.IsLoopback(dialer.Host) {
		dialer.StartTLSPolicy = gomail.NoStartTLS
	}
	return &Sender{dialer: dialer, from: fromAddress}, nil
}

// Send delivers message to the SMTP server, or returns why it could not.
func (s *Sender) Send(message Message) error {
	domain := s.from.Address[strings.LastIndex(s.from.Address, "@")+1:]
	envelope := gomail.NewMessage()
	envelope.SetAddressHeader("From", s.from.Address, s.from.Name)
	envelope.SetHeader("To", message.To)
	envelope.SetHeader("Subject", message.Subject)
	envelope.SetHeader("Message-ID", "<"+model.NewID()+"@"+domain+">")
	envelope.SetBody("text/plain", message.Body)
	dialer := s.dialer // Dial writes to the Dialer, so concurrent sends each need a copy.
	return dialer.DialAndSend(envelope)
}

// ErrUnavailable is the client-facing error for a failed Send.
var ErrUnavailable = model.NewError(model.KindUnavailable, "mail_unavailable", "the SMTP server did not accept the message")
