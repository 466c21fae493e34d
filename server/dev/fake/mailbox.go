package fake

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"

	"anbu/server/internal/mail"
)

// Mailbox is an SMTP server on loopback that keeps what it receives in memory.
type Mailbox struct {
	// URL is the value for ANBU_SMTP_URL.
	URL string

	listener  net.Listener
	onMessage func(mail.Message)
	mutex     sync.Mutex
	messages  []mail.Message
}

// StartMailbox listens on a free port. It calls onMessage for each message that arrives.
func StartMailbox(onMessage func(mail.Message)) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{URL: "smtp://" + listener.Addr().String(), listener: listener, onMessage: onMessage}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{mailbox}, nil }))
	go func() { _ = server.Serve(listener) }() // Serve returns when Close closes the listener.
	return mailbox, nil
}

// Close stops accepting connections.
func (m *Mailbox) Close() { _ = m.listener.Close() }

// ListMessages returns the received messages, newest first.
func (m *Mailbox) ListMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]mail.Message{}, m.messages...)
}

type smtpSession struct {
	mailbox *Mailbox
}

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }

// Rcpt refuses the reserved top-level domain .invalid, so that a failed delivery can be tried.
func (smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(address, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "the recipient's domain does not exist"}
	}
	return nil
}

func (s smtpSession) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	message := mail.Message{To: parsed.Header.Get("To"), Subject: subject, Body: string(body)}
	s.mailbox.mutex.Lock()
	s.mailbox.messages = slices.Insert(s.mailbox.messages, 0, message)
	s.mailbox.mutex.Unlock()
	s.mailbox.onMessage(message)
	return nil
}
