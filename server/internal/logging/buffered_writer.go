package logging

import (
	"bufio"
	"io"
	"sync"
	"time"
)

const (
	// flushDelay bounds how late a record appears, and how much of the log a crash can lose.
	flushDelay  = 50 * time.Millisecond
	bufferBytes = 64 << 10
)

// BufferedWriter saves each request the system call of its log record. It is safe for concurrent use.
type BufferedWriter struct {
	destination io.Writer

	mutex  sync.Mutex
	buffer *bufio.Writer
}

// NewBufferedWriter returns a writer whose records reach destination within flushDelay.
func NewBufferedWriter(destination io.Writer) *BufferedWriter {
	return &BufferedWriter{destination: destination, buffer: bufio.NewWriterSize(destination, bufferBytes)}
}

// Write never splits record between two writes to the destination.
func (w *BufferedWriter) Write(record []byte) (int, error) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if len(record) > w.buffer.Available() {
		w.flushLocked()
	}
	if w.buffer.Buffered() == 0 {
		time.AfterFunc(flushDelay, w.Flush)
	}
	return w.buffer.Write(record)
}

// Flush writes the buffered records. Call it before the process exits.
func (w *BufferedWriter) Flush() {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.flushLocked()
}

// flushLocked drops the records of a failed write, as slog does. Without the reset, bufio
// would keep the error, and one full disk would end logging for good.
func (w *BufferedWriter) flushLocked() {
	if err := w.buffer.Flush(); err != nil {
		w.buffer.Reset(w.destination)
	}
}
