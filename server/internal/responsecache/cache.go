// Package responsecache keeps encoded JSON responses in memory for a short time.
package responsecache

import (
	"container/list"
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

const (
	// loadTimeout replaces the request's own deadline, since other requests wait for the same load.
	loadTimeout = 10 * time.Second
	// maxConcurrentLoads keeps a burst of misses from taking every database connection, and
	// bounds its memory: a load holds its records and a gzip writer of about 1 MB.
	maxConcurrentLoads = 4
	// entryOverheadBytes approximates the bookkeeping of one entry, so that small responses are bounded too.
	entryOverheadBytes = 512
)

var errLoadPanicked = errors.New("response load panicked")

// Key identifies a response. It must hold everything that the response depends on.
type Key struct {
	Path     string
	Query    string
	Language string
}

// LoadFunc returns the value whose JSON encoding is the response body.
type LoadFunc func(ctx context.Context) (any, error)

type entry struct {
	key       Key
	expiresAt time.Time
	sizeBytes int
	// loaded is closed once response or err is final.
	loaded   chan struct{}
	response *Response
	err      error
}

// Cache is bounded by bytes and safe for concurrent use.
type Cache struct {
	maxBytes   int
	timeToLive time.Duration
	now        func() time.Time
	loads      *semaphore.Weighted

	mutex   sync.RWMutex
	entries map[Key]*entry
	// evictionQueue holds loaded entries, oldest first. All share one time to live, so the oldest expires first.
	evictionQueue list.List
	sizeBytes     int
}

// New returns an empty cache that holds at most maxBytes.
func New(maxBytes int, timeToLive time.Duration, now func() time.Time) *Cache {
	return &Cache{
		maxBytes: maxBytes, timeToLive: timeToLive, now: now,
		loads: semaphore.NewWeighted(maxConcurrentLoads), entries: map[Key]*entry{},
	}
}

// Get returns the response for key. Concurrent misses share one call of load. Errors are not cached.
func (c *Cache) Get(ctx context.Context, key Key, load LoadFunc) (*Response, error) {
	now := c.now()
	c.mutex.RLock()
	current := c.entries[key]
	c.mutex.RUnlock()

	if !current.isFresh(now) {
		var created bool
		if current, created = c.getOrCreateEntry(key, now); created {
			c.loadEntry(ctx, current, load)
		}
	}
	<-current.loaded
	return current.response, current.err
}

// Clear drops every entry. A load in progress still answers the requests that
// already wait for it, but is neither stored nor shared with a later request.
func (c *Cache) Clear() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	clear(c.entries)
	c.evictionQueue.Init()
	c.sizeBytes = 0
}

func (e *entry) isFresh(now time.Time) bool {
	return e != nil && now.Before(e.expiresAt)
}

func (c *Cache) getOrCreateEntry(key Key, now time.Time) (current *entry, created bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if current = c.entries[key]; current.isFresh(now) {
		return current, false
	}
	// err is preset so that a panic in load releases the waiting requests with an error.
	current = &entry{key: key, expiresAt: now.Add(c.timeToLive), loaded: make(chan struct{}), err: errLoadPanicked}
	c.entries[key] = current
	return current, true
}

func (c *Cache) loadEntry(ctx context.Context, pending *entry, load LoadFunc) {
	defer close(pending.loaded)
	defer c.storeEntry(pending)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
	defer cancel()
	if err := c.loads.Acquire(ctx, 1); err != nil {
		pending.err = fmt.Errorf("wait for one of %d concurrent loads: %w", maxConcurrentLoads, err)
		return
	}
	defer c.loads.Release(1)

	value, err := load(ctx)
	if err != nil {
		pending.err = err
		return
	}
	pending.response, pending.err = encodeResponse(value)
}

func (c *Cache) storeEntry(loaded *entry) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.entries[loaded.key] != loaded {
		return
	}
	if loaded.err != nil {
		delete(c.entries, loaded.key)
		return
	}
	loaded.sizeBytes = entryOverheadBytes + len(loaded.key.Path) + len(loaded.key.Query) + loaded.response.countBytes()
	c.sizeBytes += loaded.sizeBytes
	c.evictionQueue.PushBack(loaded)
	c.evictEntries()
}

func (c *Cache) evictEntries() {
	now := c.now()
	for element := c.evictionQueue.Front(); element != nil; element = c.evictionQueue.Front() {
		oldest, _ := element.Value.(*entry)
		if c.sizeBytes <= c.maxBytes && oldest.isFresh(now) {
			return
		}
		c.evictionQueue.Remove(element)
		c.sizeBytes -= oldest.sizeBytes
		if c.entries[oldest.key] == oldest {
			delete(c.entries, oldest.key)
		}
	}
}
