// Package config reads and checks the server's settings.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"os"
	"reflect"
	"strings"
	"time"
	_ "time/tzdata" // TIME_ZONE must resolve on hosts without a zoneinfo database.
	"unicode/utf8"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretKeyLength = 32
	loopbackPrefixes   = "127.0.0.0/8,::1"
)

// Config holds the settings, each named by its environment variable.
type Config struct {
	DatabaseURL    string         `env:"DATABASE_URL,notEmpty"`
	DataDir        string         `env:"DATA_DIR,notEmpty"`
	SecretKey      string         `env:"SECRET_KEY,notEmpty"`
	HTTPAddr       string         `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	TrustedProxies []netip.Prefix `env:"-"`
	TimeZone       *time.Location `env:"TIME_ZONE" envDefault:"Europe/Sarajevo"`
	BackofficeDir  string         `env:"BACKOFFICE_DIR"`

	ReportsPerHour     int `env:"REPORTS_PER_HOUR" envDefault:"5"`
	ChecksPerHour      int `env:"CHECKS_PER_HOUR" envDefault:"30"`
	AddressLimitFactor int `env:"ADDRESS_LIMIT_FACTOR" envDefault:"100"`

	SMTPURL              string `env:"SMTP_URL"`
	MailFrom             string `env:"MAIL_FROM"`
	TriageEmail          string `env:"TRIAGE_EMAIL"`
	InternalAffairsEmail string `env:"INTERNAL_AFFAIRS_EMAIL"`
}

// Load reads the settings from the process environment.
func Load() (Config, error) {
	return Parse(env.ToMap(os.Environ()))
}

// Parse reads the settings from environment. Its error names every invalid variable.
func Parse(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, describeParseErrors(err, environment)
	}
	cfg.TrustedProxies, err = parseTrustedProxies(cmp.Or(environment["TRUSTED_PROXIES"], loopbackPrefixes))
	return cfg, errors.Join(err, cfg.validate())
}

// describeParseErrors names variables where package env names struct fields.
func describeParseErrors(err error, environment map[string]string) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var failures []error
	for _, failure := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](failure); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			name := field.Tag.Get("env")
			failure = fmt.Errorf("parse %s %q: %w", name, environment[name], parseError.Err)
		}
		failures = append(failures, failure)
	}
	return errors.Join(failures...)
}

func parseTrustedProxies(list string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for entry := range strings.SplitSeq(list, ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or CIDR prefix", entry)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

func (c Config) validate() error {
	var failures []error
	if length := utf8.RuneCountInString(c.SecretKey); length < minSecretKeyLength {
		failures = append(failures, fmt.Errorf("SECRET_KEY has %d characters; the minimum is %d", length, minSecretKeyLength))
	}
	if _, _, err := net.SplitHostPort(c.HTTPAddr); err != nil {
		failures = append(failures, fmt.Errorf("HTTP_ADDR %q is not HOST:PORT", c.HTTPAddr))
	}
	if c.SMTPURL != "" && c.MailFrom == "" {
		failures = append(failures, errors.New("MAIL_FROM is required when SMTP_URL is set"))
	}
	return errors.Join(append(failures,
		checkLimit("REPORTS_PER_HOUR", c.ReportsPerHour),
		checkLimit("CHECKS_PER_HOUR", c.ChecksPerHour),
		checkLimit("ADDRESS_LIMIT_FACTOR", c.AddressLimitFactor),
		checkOptionalEmail("MAIL_FROM", c.MailFrom),
		checkOptionalEmail("TRIAGE_EMAIL", c.TriageEmail),
		checkOptionalEmail("INTERNAL_AFFAIRS_EMAIL", c.InternalAffairsEmail),
	)...)
}

func checkLimit(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s is %d; the minimum is 1", name, value)
	}
	return nil
}

func checkOptionalEmail(name, value string) error {
	if _, err := mail.ParseAddress(value); value != "" && err != nil {
		return fmt.Errorf("parse %s %q: %w", name, value, err)
	}
	return nil
}
