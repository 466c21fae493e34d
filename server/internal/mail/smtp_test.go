package mail_test

import (
	"net"
	"net/url"
	"strings"
	"testing"
	"time"

	gomail "github.com/go-mail/mail/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/dev/fake"
	"anbu/server/internal/mail"
)

func TestRemoteServerWithoutSTARTTLSGetsNoMessage(t *testing.T) {
	mailbox, err := fake.StartMailbox(func(mail.Message) {})
	require.NoError(t, err)
	t.Cleanup(mailbox.Close)
	// The sender sees a remote name, but every connection goes to the mailbox, which has no TLS.
	gomail.NetDialTimeout = func(network, _ string, timeout time.Duration) (net.Conn, error) {
		return net.DialTimeout(network, strings.TrimPrefix(mailbox.URL, "smtp://"), timeout)
	}
	t.Cleanup(func() { gomail.NetDialTimeout = net.DialTimeout })
	sender, err := mail.NewSender(url.URL{Scheme: "smtp", Host: "mail.invalid:587"}, "office@example.com")
	require.NoError(t, err)

	err = sender.Send(mail.Message{To: "parent@example.com", Subject: "Code", Body: "123456"})

	assert.ErrorAs(t, err, &gomail.StartTLSUnsupportedError{})
	assert.Empty(t, mailbox.ListMessages())
}
