// Package mailer sends sign-in codes by SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/wneessen/go-mail"

	"toposcope/server/internal/auth"
	"toposcope/server/internal/config"
)

// sendTimeout is shorter than the app's request timeout, so that the app receives the failure.
const sendTimeout = 8 * time.Second

const minPermanentReplyCode = 500

const bodyFormat = `Your Toposcope sign-in code is %s

It works once and expires in %.0f minutes.
If you did not ask for it, you can ignore this email.
`

// Mailer opens a connection for each message.
type Mailer struct {
	client *mail.Client
	from   string
}

// New checks settings without connecting.
func New(settings config.SMTP) (*Mailer, error) {
	if err := mail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("read SMTP_FROM: %w", err)
	}
	encryption, isKnown := map[string]mail.Option{
		"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
		"tls":      mail.WithSSL(),
		"none":     mail.WithTLSPolicy(mail.NoTLS),
	}[settings.Encryption]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_ENCRYPTION is %q, expected starttls, tls or none", settings.Encryption)
	}
	options := []mail.Option{encryption, mail.WithPort(int(settings.Port)), mail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("read the SMTP_ settings: %w", err)
	}
	return &Mailer{client: client, from: settings.From}, nil
}

// SendSignInCode returns when the SMTP server has accepted the message.
func (m *Mailer) SendSignInCode(ctx context.Context, email, code string) error {
	message := mail.NewMsg()
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(email); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(code + " is your Toposcope sign-in code")
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(bodyFormat, code, auth.CodeLifetime.Minutes()))
	err := m.client.DialAndSendWithContext(ctx, message)
	if sendErr, isSendError := errors.AsType[*mail.SendError](err); isSendError && isRecipientRefused(sendErr) {
		slog.WarnContext(ctx, "SMTP server refused a recipient", "reply_code", sendErr.ErrorCode())
		return auth.ErrRecipientRefused
	}
	if err != nil {
		return fmt.Errorf("send sign-in code through %s: %w", m.client.ServerAddr(), err)
	}
	return nil
}

// isRecipientRefused excludes status class 5.7, such as "relay access denied", whose cause is the
// SMTP_ settings and not the address.
func isRecipientRefused(err *mail.SendError) bool {
	return err.Reason == mail.ErrSMTPRcptTo && err.ErrorCode() >= minPermanentReplyCode &&
		!strings.HasPrefix(err.EnhancedStatusCode(), "5.7.")
}
