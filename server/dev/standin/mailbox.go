// Package standin holds the local replacements for a mail server and an identity provider, and the
// fakes that make generation unsafe, slow or failing.
package standin

import (
	"io"
	"net"
	"net/mail"
	"regexp"
	"strconv"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// RejectedDomain is the domain whose addresses the Mailbox refuses, as unknown recipients.
const RejectedDomain = "rejected.invalid"

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Mailbox is an SMTP server on a free loopback port that keeps each recipient's latest sign-in code.
type Mailbox struct {
	server   *smtp.Server
	listener net.Listener

	mutex       sync.Mutex
	codeByEmail map[string]string
	onCode      func(email, code string)
}

// StartMailbox starts a Mailbox.
func StartMailbox() (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{listener: listener, codeByEmail: map[string]string{}, onCode: func(_, _ string) {}}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailSession{mailbox: mailbox}, nil
	}))
	go func() { _ = mailbox.server.Serve(listener) }()
	return mailbox, nil
}

// GetEnvironment returns the variables that make a server send its mail to the Mailbox.
func (m *Mailbox) GetEnvironment() map[string]string {
	return map[string]string{
		"SMTP_HOST":        "127.0.0.1",
		"SMTP_PORT":        strconv.Itoa(m.listener.Addr().(*net.TCPAddr).Port),
		"SMTP_FROM":        "Lullaleaf <hello@lullaleaf.test>",
		"SMTP_REQUIRE_TLS": "false",
	}
}

// GetCode returns the latest code that was sent to email, or an empty string.
func (m *Mailbox) GetCode(email string) string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.codeByEmail[strings.ToLower(strings.TrimSpace(email))]
}

// SetCodeListener makes the Mailbox call onCode for each further code.
func (m *Mailbox) SetCodeListener(onCode func(email, code string)) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.onCode = onCode
}

// Close stops the SMTP server.
func (m *Mailbox) Close() error {
	return m.server.Close()
}

// mailSession implements smtp.Session.
type mailSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: user unknown"}
	}
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	if err != nil {
		return err
	}
	code := string(codePattern.Find(body))

	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	s.mailbox.codeByEmail[s.recipient] = code
	s.mailbox.onCode(s.recipient, code)
	return nil
}

func (*mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*mailSession) Reset()                               {}
func (*mailSession) Logout() error                        { return nil }
