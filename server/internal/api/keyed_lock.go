package api

import (
	"context"
	"sync"
)

// keyedLock is one mutex per key, which uses memory only while it is held.
type keyedLock[K comparable] struct {
	holders sync.Map
}

func (l *keyedLock[K]) acquire(ctx context.Context, key K) (release func(), err error) {
	released := make(chan struct{})
	for {
		holder, isHeld := l.holders.LoadOrStore(key, released)
		if !isHeld {
			return func() {
				l.holders.Delete(key)
				close(released)
			}, nil
		}
		select {
		case <-holder.(chan struct{}):
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
}
