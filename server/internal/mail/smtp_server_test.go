package mail

import (
	"bytes"
	"io"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	smtpUsername = "pozornik"
	smtpPassword = "p@ss"
)

// smtpServer is a real SMTP server on loopback that keeps the messages it accepts.
type smtpServer struct {
	address string

	mutex            sync.Mutex
	refusedRecipient string
	messages         []*netmail.Message
}

func startSMTPServer(t *testing.T) *smtpServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	session := &smtpServer{address: listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	server.AllowInsecureAuth = true
	var serving sync.WaitGroup
	serving.Go(func() { _ = server.Serve(listener) })
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		serving.Wait()
	})
	return session
}

func (s *smtpServer) refuseRecipient(recipient string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.refusedRecipient = recipient
}

func (s *smtpServer) listMessages() []*netmail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

func (s *smtpServer) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpServer) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpServer) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if recipient == s.refusedRecipient {
		return &smtp.SMTPError{Code: 450, Message: "mailbox " + recipient + " is unavailable"}
	}
	return nil
}

func (s *smtpServer) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
	return err
}

func (s *smtpServer) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpServer) Reset()                               {}
func (s *smtpServer) Logout() error                        { return nil }
