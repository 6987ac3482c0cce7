// Package ratelimit counts requests per key in a sliding window, in bounded memory. A token
// bucket would admit up to twice the limit in one window.
package ratelimit

import (
	"hash/maphash"
	"slices"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
)

const (
	window = time.Hour
	// slotDuration bounds a key's memory: requests of one slot share an entry.
	slotDuration = time.Minute
)

// slot counts requests until a whole window has passed since the last of them.
// Its times are offsets from the limiter's epoch.
type slot struct {
	index        int64
	expiresAt    time.Duration
	requestCount int
}

// Limiter admits at most limit requests per key in any hour. It keeps only hashes of the keys.
type Limiter struct {
	limit        int
	maxSlotCount int
	now          func() time.Time
	epoch        time.Time
	seed         maphash.Seed

	mutex     sync.Mutex
	slots     *simplelru.LRU[uint64, []slot]
	slotCount int
}

// New returns a Limiter that reads the time from now. Beyond maxSlotCount slots of all keys
// together, each at most 150 bytes, it evicts the least recently used key. limit and
// maxSlotCount must be positive.
func New(limit, maxSlotCount int, now func() time.Time) *Limiter {
	l := &Limiter{limit: limit, maxSlotCount: maxSlotCount, now: now, epoch: now(), seed: maphash.MakeSeed()}
	// NewLRU fails only for a size below 1.
	l.slots, _ = simplelru.NewLRU(maxSlotCount, func(_ uint64, removed []slot) { l.slotCount -= len(removed) })
	return l
}

// Claim names one unit of a key's quota.
type Claim struct {
	Limiter *Limiter
	Key     string
}

// ExceededError reports that a key has no quota left.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return "rate limit exceeded, retry after " + e.RetryAfter.String()
}

// Reserve takes every claim, or takes none and returns an *ExceededError. Calling refund, at
// most once, gives the claims back.
func Reserve(claims ...Claim) (refund func(), err error) {
	refunds := make([]func(), 0, len(claims))
	refundAll := func() {
		for _, refundOne := range refunds {
			refundOne()
		}
	}
	for _, claim := range claims {
		refundOne, err := claim.Limiter.reserve(claim.Key)
		if err != nil {
			refundAll()
			return nil, err
		}
		refunds = append(refunds, refundOne)
	}
	return refundAll, nil
}

func (l *Limiter) reserve(key string) (refund func(), err error) {
	keyHash := maphash.String(l.seed, key)
	l.mutex.Lock()
	defer l.mutex.Unlock()

	elapsed := l.now().Sub(l.epoch)
	slots, _ := l.slots.Get(keyHash)
	for len(slots) > 0 && slots[0].expiresAt <= elapsed {
		slots = slots[1:]
	}
	requestCount := 0
	for _, activeSlot := range slots {
		requestCount += activeSlot.requestCount
	}
	if requestCount >= l.limit {
		return nil, &ExceededError{RetryAfter: slots[0].expiresAt - elapsed}
	}

	index := int64(elapsed / slotDuration)
	if len(slots) == 0 || slots[len(slots)-1].index != index {
		slots = append(slots, slot{index: index})
	}
	currentSlot := &slots[len(slots)-1]
	currentSlot.requestCount++
	currentSlot.expiresAt = elapsed + window
	l.storeSlots(keyHash, slots)
	return func() { l.refund(keyHash, index) }, nil
}

func (l *Limiter) storeSlots(keyHash uint64, slots []slot) {
	previousSlots, _ := l.slots.Peek(keyHash)
	l.slotCount += len(slots) - len(previousSlots)
	l.slots.Add(keyHash, slots)
	for l.slotCount > l.maxSlotCount {
		l.slots.RemoveOldest()
	}
}

func (l *Limiter) refund(keyHash uint64, index int64) {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	slots, _ := l.slots.Peek(keyHash)
	position := slices.IndexFunc(slots, func(candidate slot) bool { return candidate.index == index })
	if position < 0 {
		return
	}
	slots[position].requestCount--
	switch {
	case slots[position].requestCount > 0:
	case len(slots) == 1:
		l.slots.Remove(keyHash)
	default:
		l.storeSlots(keyHash, slices.Delete(slots, position, position+1))
	}
}
