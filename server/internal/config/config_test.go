package config

import (
	"maps"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseWith(changes map[string]string) (Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres:///pozornik", "DATA_DIR": "data", "SECRET_KEY": strings.Repeat("k", 32)}
	maps.Copy(environment, changes)
	return Parse(environment)
}

func TestParse_AppliesDefaults(t *testing.T) {
	cfg, err := parseWith(nil)

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", cfg.HTTPAddr)
	assert.Equal(t, "Europe/Sarajevo", cfg.TimeZone.String())
	assert.Equal(t, []int{5, 30, 100}, []int{cfg.ReportsPerHour, cfg.ChecksPerHour, cfg.AddressLimitFactor})
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8"), netip.MustParsePrefix("::1/128")}, cfg.TrustedProxies)
}

func TestParse_AcceptsProxyAddressesAndPrefixes(t *testing.T) {
	cfg, err := parseWith(map[string]string{"TRUSTED_PROXIES": "192.0.2.1, 2001:db8::/32"})

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("192.0.2.1/32"), netip.MustParsePrefix("2001:db8::/32")}, cfg.TrustedProxies)
}

func TestParse_NamesEveryMissingVariable(t *testing.T) {
	_, err := Parse(map[string]string{"DATA_DIR": ""})

	assert.Regexp(t, `(?s)DATABASE_URL.*DATA_DIR.*SECRET_KEY`, err)
}

func TestParse_NamesInvalidVariableAndValue(t *testing.T) {
	for name, value := range map[string]string{
		"HTTP_ADDR": "8080", "TRUSTED_PROXIES": "proxy", "TIME_ZONE": "Europe/Nowhere", "REPORTS_PER_HOUR": "five",
		"CHECKS_PER_HOUR": "0", "ADDRESS_LIMIT_FACTOR": "-1", "MAIL_FROM": "police", "TRIAGE_EMAIL": "triage",
	} {
		_, err := parseWith(map[string]string{name: value})

		assert.Regexp(t, name+".*"+value, err)
	}
}

func TestParse_RefusesShortSecretKeyWithoutPrintingIt(t *testing.T) {
	_, err := parseWith(map[string]string{"SECRET_KEY": strings.Repeat("k", 31)})

	assert.EqualError(t, err, "SECRET_KEY has 31 characters; the minimum is 32")
}

func TestParse_RequiresSenderWithSMTPServer(t *testing.T) {
	_, err := parseWith(map[string]string{"SMTP_URL": "smtp://mail.invalid"})

	assert.ErrorContains(t, err, "MAIL_FROM")
}
