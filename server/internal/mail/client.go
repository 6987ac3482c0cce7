package mail

import (
	"cmp"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// errInvalidURL does not quote the value, which may hold a password.
var errInvalidURL = errors.New("SMTP_URL must be smtp://[USER:PASSWORD@]HOST[:PORT] or the same with smtps")

// newClient never sends a password to another host without TLS.
func newClient(smtpURL string) (*gomail.Client, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || defaultPorts[parsed.Scheme] == "" {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(cmp.Or(parsed.Port(), defaultPorts[parsed.Scheme]))
	if err != nil {
		return nil, errInvalidURL
	}

	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(sendTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case parsed.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case isLoopback(parsed.Hostname()):
		options, authType = append(options, gomail.WithTLSPolicy(gomail.NoTLS)), gomail.SMTPAuthPlain
	case parsed.User == nil:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(parsed.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL host %q: %w", parsed.Host, err)
	}
	return client, nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
