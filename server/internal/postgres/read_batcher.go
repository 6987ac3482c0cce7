package postgres

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// maxConcurrentBatches is above 1, so that one stalled connection does not stall every read.
	maxConcurrentBatches = 3
	// batchTimeout replaces the requests' own deadlines, since they share the round trip.
	batchTimeout = 10 * time.Second
)

// readBatcher pipelines concurrent single-row reads, whose round trip costs more than their
// query. A read waits only while maxConcurrentBatches are in flight.
type readBatcher struct {
	pool *pgxpool.Pool

	mutex       sync.Mutex
	queue       []*batchedRead
	senderCount int
}

// batchedRead is a pgx.Row whose query runs when it is scanned.
type batchedRead struct {
	batcher         *readBatcher
	getContextError func() error
	sql             string
	args            []any
	destinations    []any
	result          chan error
}

// queryRow is for a query that no argument can make fail, because an error fails its whole batch.
// The end of ctx withdraws only a read that is still queued.
func (b *readBatcher) queryRow(ctx context.Context, sql string, args ...any) pgx.Row {
	return &batchedRead{batcher: b, getContextError: ctx.Err, sql: sql, args: args, result: make(chan error, 1)}
}

func (r *batchedRead) Scan(destinations ...any) error {
	r.destinations = destinations
	r.batcher.enqueueRead(r)
	return <-r.result
}

func (b *readBatcher) enqueueRead(read *batchedRead) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.queue = append(b.queue, read)
	if b.senderCount < maxConcurrentBatches {
		b.senderCount++
		go b.sendUntilQueueIsEmpty()
	}
}

func (b *readBatcher) sendUntilQueueIsEmpty() {
	for {
		b.mutex.Lock()
		reads := b.queue
		b.queue = nil
		if len(reads) == 0 {
			b.senderCount--
			b.mutex.Unlock()
			return
		}
		b.mutex.Unlock()
		b.sendBatch(reads)
	}
}

func (b *readBatcher) sendBatch(reads []*batchedRead) {
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	var batch pgx.Batch
	sentReads := make([]*batchedRead, 0, len(reads))
	for _, read := range reads {
		if err := read.getContextError(); err != nil {
			read.result <- err
			continue
		}
		batch.Queue(read.sql, read.args...)
		sentReads = append(sentReads, read)
	}
	results := b.pool.SendBatch(ctx, &batch)
	for _, read := range sentReads {
		read.result <- results.QueryRow().Scan(read.destinations...)
	}
	_ = results.Close() // Each read has received its own error.
}
