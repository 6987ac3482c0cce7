package api

import (
	"math"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"pozornik/server/internal/config"
	"pozornik/server/internal/domain"
	"pozornik/server/internal/ratelimit"
)

const (
	messagesPerHour       = 20
	signInFailuresPerHour = 10
	// accountSignInFailuresPerHour counts all addresses. It is higher than one address can
	// reach, so that one client cannot lock a staff member out.
	accountSignInFailuresPerHour = 100
	// limiterSlotCount keeps all limiters together under 20 MB.
	limiterSlotCount = 10_000
	// accountLimiterSlotCount is higher, because an eviction there admits more password guesses.
	accountLimiterSlotCount = 40_000
	// ipv6PrefixLength is the smallest network that a subscriber is given.
	ipv6PrefixLength = 64
)

// quota limits one kind of request per client, and per address by ADDRESS_LIMIT_FACTOR times as much.
type quota struct {
	perClient  *ratelimit.Limiter
	perAddress *ratelimit.Limiter
}

type limiters struct {
	checks         quota
	reports        quota
	messages       quota
	signIns        quota
	accountSignIns *ratelimit.Limiter
}

func newLimiters(cfg config.Config, now func() time.Time) limiters {
	newQuota := func(limit int) quota {
		addressLimit := min(limit, math.MaxInt/cfg.AddressLimitFactor) * cfg.AddressLimitFactor
		return quota{
			perClient:  ratelimit.New(limit, limiterSlotCount, now),
			perAddress: ratelimit.New(addressLimit, limiterSlotCount, now),
		}
	}
	return limiters{
		checks:         newQuota(cfg.ChecksPerHour),
		reports:        newQuota(cfg.ReportsPerHour),
		messages:       newQuota(messagesPerHour),
		signIns:        newQuota(signInFailuresPerHour),
		accountSignIns: ratelimit.New(accountSignInFailuresPerHour, accountLimiterSlotCount, now),
	}
}

// buildClaims puts the address first, so that an exhausted address cannot evict other clients' keys.
func (q quota) buildClaims(addressKey, clientKey string) []ratelimit.Claim {
	return []ratelimit.Claim{{Limiter: q.perAddress, Key: addressKey}, {Limiter: q.perClient, Key: clientKey}}
}

// reserveCheckQuota uses one unit of the caller's quota of checks and lookups.
func (s *Server) reserveCheckQuota(r *http.Request) error {
	_, err := s.reserveInstallQuota(r, s.limiters.checks)
	return err
}

func (s *Server) reserveInstallQuota(r *http.Request, q quota) (refund func(), err error) {
	installID, err := uuid.Parse(r.Header.Get("X-Install-Id"))
	if err != nil {
		return nil, domain.NewError(codeInvalidInstallID, nil)
	}
	return ratelimit.Reserve(q.buildClaims(s.getAddressKey(r), installID.String())...)
}

// getAddressKey returns the client's IPv4 address or IPv6 network. It reads X-Forwarded-For from
// the right, and only across trusted proxies, because the client writes whatever is further left.
func (s *Server) getAddressKey(r *http.Request) string {
	address, _ := parseAddress(r.RemoteAddr)
	for _, hop := range slices.Backward(strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")) {
		forwarded, ok := parseAddress(strings.TrimSpace(hop))
		if !ok || !s.isTrustedProxy(address) {
			break
		}
		address = forwarded
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return address.String()
}

func (s *Server) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(s.config.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// parseAddress accepts an IP address with or without a port.
func parseAddress(text string) (netip.Addr, bool) {
	if addressPort, err := netip.ParseAddrPort(text); err == nil {
		text = addressPort.Addr().String()
	}
	address, err := netip.ParseAddr(text)
	return address.Unmap().WithZone(""), err == nil
}
