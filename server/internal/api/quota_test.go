package api

import (
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/config"
	"pozornik/server/internal/testimage"
)

func TestReportQuota_AdmitsFiveConcurrentReportsPerInstall(t *testing.T) {
	f := newReportFixture(t)

	counts := countConcurrentStatuses(20, func(int) *testResponse { return f.citizen.postReport(buildCrimeReport(nil)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusTooManyRequests: 15}, counts)
}

func TestReportQuota_NamesTheWaitInRetryAfter(t *testing.T) {
	f := newReportFixture(t, limitReportsTo(1))
	f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusCreated)
	f.clock.advance(50 * time.Minute)

	response := f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusTooManyRequests)

	assert.Equal(t, "600", response.header.Get("Retry-After"))
	assert.Equal(t, "Too many requests, try later.", response.decodeError().Message)
}

func TestReportQuota_IgnoresInvalidRequests(t *testing.T) {
	f := newReportFixture(t, limitReportsTo(1))

	f.citizen.postReport(buildCrimeReport(object{"text": "кратко"})).requireStatus(http.StatusUnprocessableEntity)
	f.citizen.postReport(buildCrimeReport(nil), testimage.HEIC).requireStatus(http.StatusUnprocessableEntity)

	f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusCreated)
}

func TestReportQuota_IgnoresRetries(t *testing.T) {
	f := newReportFixture(t, limitReportsTo(2))
	submission := buildCrimeReport(nil)
	f.citizen.postReport(submission).requireStatus(http.StatusCreated)

	f.citizen.postReport(submission).requireStatus(http.StatusOK)

	f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusCreated)
}

func TestReportQuota_AcknowledgesRetryWhenExhausted(t *testing.T) {
	f := newReportFixture(t, limitReportsTo(1))
	submission := buildCrimeReport(nil)
	f.citizen.postReport(submission).requireStatus(http.StatusCreated)

	f.citizen.postReport(submission).requireStatus(http.StatusOK)
}

func TestReportQuota_LimitsAddressAcrossInstalls(t *testing.T) {
	f := newReportFixture(t, limitReportsTo(1), func(cfg *config.Config) { cfg.AddressLimitFactor = 2 })
	f.sendReport(buildCrimeReport(nil))
	f.sendReport(buildCrimeReport(nil))

	f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusTooManyRequests)
	f.citizen.withHeader("X-Forwarded-For", "203.0.113.7").postReport(buildCrimeReport(nil)).requireStatus(http.StatusCreated)
}

func TestReportQuota_RequiresInstallID(t *testing.T) {
	f := newReportFixture(t)

	response := f.citizen.withHeader("X-Install-Id", "phone-1").postReport(buildCrimeReport(nil))

	assert.Equal(t, codeInvalidInstallID, response.requireStatus(http.StatusBadRequest).decodeError().Code)
}

func TestGetAddressKey(t *testing.T) {
	server := &Server{config: config.Config{TrustedProxies: []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}}}
	for name, testCase := range map[string]struct {
		remoteAddr   string
		forwardedFor []string
		expected     string
	}{
		"ignores header of untrusted peer": {"198.51.100.1:1000", []string{"203.0.113.7"}, "198.51.100.1"},
		"ignores hops the client wrote":    {"192.0.2.1:1000", []string{"198.51.100.9, 203.0.113.7"}, "203.0.113.7"},
		"crosses a chain of proxies":       {"192.0.2.1:1000", []string{"203.0.113.7:4000", "192.0.2.2"}, "203.0.113.7"},
		"stops at a malformed hop":         {"192.0.2.1:1000", []string{"203.0.113.7, unknown"}, "192.0.2.1"},
		"groups IPv6 by network":           {"[2001:db8:1:2:3:4:5:6]:1000", nil, "2001:db8:1:2::/64"},
		"unmaps IPv4":                      {"[::ffff:203.0.113.7]:1000", nil, "203.0.113.7"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.remoteAddr, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}

			assert.Equal(t, testCase.expected, server.getAddressKey(request))
		})
	}
}
