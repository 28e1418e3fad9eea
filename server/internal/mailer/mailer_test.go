package mailer_test

import (
	"errors"
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/auth"
	"toposcope/server/internal/config"
	"toposcope/server/internal/mailer"
)

var refusalsByRecipient = map[string]error{
	"unknown@example.org":  &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "user unknown"},
	"deferred@example.org": &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "try again later"},
	"relayed@example.org":  &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay access denied"},
}

type message struct {
	sender, recipient, content string
}

// recordingSession implements smtp.Session.
type recordingSession struct {
	current  message
	messages chan<- message
}

func (s *recordingSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.current.sender = sender
	return nil
}

func (s *recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.current.recipient = recipient
	return refusalsByRecipient[recipient]
}

func (s *recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.current.content = string(content)
	s.messages <- s.current
	return err
}

func (s *recordingSession) Reset() {}

func (s *recordingSession) Logout() error { return nil }

// startSMTPServer returns the settings of a loopback server without TLS, and the messages that it receives.
func startSMTPServer(t *testing.T) (config.SMTP, <-chan message) {
	t.Helper()
	messages := make(chan message, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &recordingSession{messages: messages}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	port := listener.Addr().(*net.TCPAddr).AddrPort().Port()
	return config.SMTP{Host: "127.0.0.1", Port: port, Encryption: "none", From: "Toposcope <codes@example.org>"}, messages
}

func TestCodeIsDelivered(t *testing.T) {
	settings, messages := startSMTPServer(t)
	smtpMailer, err := mailer.New(settings)
	require.NoError(t, err)

	require.NoError(t, smtpMailer.SendSignInCode(t.Context(), "anna@example.org", "012345"))

	received := <-messages
	assert.Equal(t, "codes@example.org", received.sender)
	assert.Equal(t, "anna@example.org", received.recipient)
	assert.Contains(t, received.content, "Subject: 012345 is your Toposcope sign-in code")
	assert.Contains(t, received.content, "expires in 10 minutes")
}

func TestOnlyAPermanentAddressFailureIsARefusedRecipient(t *testing.T) {
	settings, _ := startSMTPServer(t)
	smtpMailer, err := mailer.New(settings)
	require.NoError(t, err)

	for email, isRefused := range map[string]bool{"unknown@example.org": true, "deferred@example.org": false, "relayed@example.org": false} {
		err := smtpMailer.SendSignInCode(t.Context(), email, "012345")

		require.Error(t, err, email)
		assert.Equal(t, isRefused, errors.Is(err, auth.ErrRecipientRefused), email)
	}
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	settings, messages := startSMTPServer(t)
	settings.Encryption = "starttls"
	smtpMailer, err := mailer.New(settings)
	require.NoError(t, err)

	assert.ErrorContains(t, smtpMailer.SendSignInCode(t.Context(), "anna@example.org", "012345"), "STARTTLS")
	assert.Empty(t, messages)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, settings := range map[string]config.SMTP{
		"SMTP_FROM":       {Host: "127.0.0.1", Port: 587, Encryption: "tls", From: "codes"},
		"SMTP_ENCRYPTION": {Host: "127.0.0.1", Port: 587, Encryption: "ssl", From: "codes@example.org"},
	} {
		_, err := mailer.New(settings)

		assert.ErrorContains(t, err, name)
	}
}
