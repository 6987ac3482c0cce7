package responsecache_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/responsecache"
)

const (
	maxBytes   = 64 << 10
	timeToLive = 5 * time.Second
)

var articlesKey = responsecache.Key{Path: "/v1/articles"}

func newCache() *responsecache.Cache {
	return responsecache.New(maxBytes, timeToLive, time.Now)
}

func loadValue(value any) responsecache.LoadFunc {
	return func(context.Context) (any, error) { return value, nil }
}

func loadAfter(release <-chan struct{}, value any) responsecache.LoadFunc {
	return func(context.Context) (any, error) {
		<-release
		return value, nil
	}
}

func getBody(t *testing.T, cache *responsecache.Cache, key responsecache.Key, load responsecache.LoadFunc) string {
	t.Helper()
	response, err := cache.Get(t.Context(), key, load)
	require.NoError(t, err)
	recorder := httptest.NewRecorder()
	response.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))
	return strings.TrimSpace(recorder.Body.String())
}

func TestGet_ReusesResponseUntilExpiry(t *testing.T) {
	now := time.Now()
	cache := responsecache.New(maxBytes, timeToLive, func() time.Time { return now })
	getBody(t, cache, articlesKey, loadValue(1))

	now = now.Add(timeToLive - time.Nanosecond)

	require.Equal(t, "1", getBody(t, cache, articlesKey, loadValue(2)))
}

func TestGet_ReloadsExpiredResponse(t *testing.T) {
	now := time.Now()
	cache := responsecache.New(maxBytes, timeToLive, func() time.Time { return now })
	getBody(t, cache, articlesKey, loadValue(1))

	now = now.Add(timeToLive)

	require.Equal(t, "2", getBody(t, cache, articlesKey, loadValue(2)))
}

func TestGet_BoundsConcurrentLoads(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, release := newCache(), make(chan struct{})
		defer close(release)
		var loadCount atomic.Int32
		load := func(context.Context) (any, error) {
			loadCount.Add(1)
			<-release
			return 1, nil
		}

		for page := range 10 {
			go func() { _, _ = cache.Get(t.Context(), responsecache.Key{Query: strconv.Itoa(page)}, load) }()
		}
		synctest.Wait()

		require.EqualValues(t, 4, loadCount.Load())
	})
}

func TestGet_CoalescesConcurrentMisses(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, release := newCache(), make(chan struct{})
		var loadCount atomic.Int32
		load := func(context.Context) (any, error) {
			loadCount.Add(1)
			return <-release, nil
		}

		for range 50 {
			go func() { _, _ = cache.Get(t.Context(), articlesKey, load) }()
		}
		synctest.Wait()
		close(release)

		require.EqualValues(t, 1, loadCount.Load())
	})
}

func TestGet_DoesNotCacheError(t *testing.T) {
	cache, loadError := newCache(), errors.New("connection refused")

	_, err := cache.Get(t.Context(), articlesKey, func(context.Context) (any, error) { return nil, loadError })

	require.ErrorIs(t, err, loadError)
	require.Equal(t, "2", getBody(t, cache, articlesKey, loadValue(2)))
}

func TestGet_ReloadsAfterPanic(t *testing.T) {
	cache := newCache()

	require.Panics(t, func() {
		_, _ = cache.Get(t.Context(), articlesKey, func(context.Context) (any, error) { panic("load") })
	})

	require.Equal(t, "2", getBody(t, cache, articlesKey, loadValue(2)))
}

func TestGet_LoadOutlivesCanceledRequest(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := newCache().Get(ctx, articlesKey, func(ctx context.Context) (any, error) { return 1, ctx.Err() })

	require.NoError(t, err)
}

func TestGet_EvictsOldestResponseOverByteLimit(t *testing.T) {
	cache := newCache()
	getBody(t, cache, articlesKey, loadValue(1))

	for page := range 8 {
		getBody(t, cache, responsecache.Key{Query: strconv.Itoa(page)}, loadValue(strings.Repeat("a", maxBytes/8)))
	}

	require.Equal(t, "2", getBody(t, cache, articlesKey, loadValue(2)))
	require.NotEqual(t, "2", getBody(t, cache, responsecache.Key{Query: "7"}, loadValue(2)))
}

func TestClear_DropsStoredResponse(t *testing.T) {
	cache := newCache()
	getBody(t, cache, articlesKey, loadValue(1))

	cache.Clear()

	require.Equal(t, "2", getBody(t, cache, articlesKey, loadValue(2)))
}

func TestClear_DiscardsLoadInProgress(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, release := newCache(), make(chan struct{})
		go func() { _, _ = cache.Get(t.Context(), articlesKey, loadAfter(release, 1)) }()
		synctest.Wait()

		cache.Clear()
		bodyDuringOldLoad := getBody(t, cache, articlesKey, loadValue(2))
		close(release)
		synctest.Wait()

		require.Equal(t, "2", bodyDuringOldLoad)
		require.Equal(t, "2", getBody(t, cache, articlesKey, loadValue(3)))
	})
}
