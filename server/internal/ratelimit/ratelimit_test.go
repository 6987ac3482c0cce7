package ratelimit

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pozornik/server/internal/testvectors"
)

const maxSlotCount = 100

// newLimiter returns a Limiter and the time that it reads, for the test to move.
func newLimiter(limit int) (*Limiter, *time.Time) {
	now := time.Unix(0, 0)
	return New(limit, maxSlotCount, func() time.Time { return now }), &now
}

func reserveKey(limiter *Limiter, key string) error {
	_, err := Reserve(Claim{Limiter: limiter, Key: key})
	return err
}

func TestReserve_RefusesUntilAnHourHasPassed(t *testing.T) {
	limiter, now := newLimiter(1)
	require.NoError(t, reserveKey(limiter, "a"))

	*now = now.Add(time.Hour - time.Second)
	assert.Equal(t, &ExceededError{RetryAfter: time.Second}, reserveKey(limiter, "a"))

	*now = now.Add(time.Second)
	assert.NoError(t, reserveKey(limiter, "a"))
}

func TestReserve_CountsKeysSeparately(t *testing.T) {
	limiter, _ := newLimiter(1)
	require.NoError(t, reserveKey(limiter, "a"))

	assert.NoError(t, reserveKey(limiter, "b"))
}

func TestReserve_TakesNoClaimWhenOneIsRefused(t *testing.T) {
	limiter, _ := newLimiter(1)
	require.NoError(t, reserveKey(limiter, "b"))

	_, err := Reserve(Claim{Limiter: limiter, Key: "a"}, Claim{Limiter: limiter, Key: "b"})

	require.Error(t, err)
	assert.NoError(t, reserveKey(limiter, "a"))
}

func TestRefund_DoesNotFreeLaterRequest(t *testing.T) {
	limiter, now := newLimiter(1)
	refund, err := Reserve(Claim{Limiter: limiter, Key: "a"})
	require.NoError(t, err)
	*now = now.Add(time.Hour)
	require.NoError(t, reserveKey(limiter, "a"))

	refund()

	assert.Error(t, reserveKey(limiter, "a"))
}

func TestReserve_NeverAdmitsMoreThanLimitInAnyHour(t *testing.T) {
	const limit = 5
	testvectors.CheckProperty(t, func(t *rapid.T) {
		limiter, now := newLimiter(limit)
		var admittedTimes []time.Time
		for _, gapSeconds := range rapid.SliceOfN(rapid.IntRange(0, 1200), 20, 100).Draw(t, "gaps") {
			*now = now.Add(time.Duration(gapSeconds) * time.Second)
			if reserveKey(limiter, "a") == nil {
				admittedTimes = append(admittedTimes, *now)
			}
		}
		for index := limit; index < len(admittedTimes); index++ {
			require.GreaterOrEqual(t, admittedTimes[index].Sub(admittedTimes[index-limit]), time.Hour)
		}
	})
}

func TestLimiter_BoundsKeyCount(t *testing.T) {
	limiter, _ := newLimiter(1)

	for index := range maxSlotCount + 10 {
		require.NoError(t, reserveKey(limiter, strconv.Itoa(index)))
	}

	assert.Equal(t, maxSlotCount, limiter.slots.Len())
}

func TestLimiter_BoundsSlotCountOfAllKeys(t *testing.T) {
	const slotsPerKey = 4
	limiter, now := newLimiter(slotsPerKey)

	for index := range maxSlotCount {
		for minute := range slotsPerKey {
			*now = time.Unix(int64(minute)*60, 0)
			require.NoError(t, reserveKey(limiter, strconv.Itoa(index)))
		}
	}

	assert.Equal(t, maxSlotCount/slotsPerKey, limiter.slots.Len())
}

func TestLimiter_BoundsSlotCountOfKey(t *testing.T) {
	limiter, now := newLimiter(1_000_000)

	for range 10_000 {
		*now = now.Add(time.Second)
		require.NoError(t, reserveKey(limiter, "a"))
	}

	assert.LessOrEqual(t, len(limiter.slots.Values()[0]), 61)
}
