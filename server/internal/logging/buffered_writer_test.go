package logging

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// recordingWriter hands each write to the test, and then returns err.
type recordingWriter struct {
	writes chan string
	err    error
}

func newRecordingWriter() *recordingWriter {
	return &recordingWriter{writes: make(chan string, 10)}
}

func (w *recordingWriter) Write(content []byte) (int, error) {
	w.writes <- string(content)
	return len(content), w.err
}

func writeRecords(t *testing.T, writer io.Writer, records ...string) {
	t.Helper()
	for _, record := range records {
		_, err := io.WriteString(writer, record)
		require.NoError(t, err)
	}
}

func TestBufferedWriter_JoinsRecordsAndFlushesUnasked(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		destination := newRecordingWriter()

		writeRecords(t, NewBufferedWriter(destination), "first\n", "second\n")

		assert.Equal(t, "first\nsecond\n", <-destination.writes)
	})
}

func TestBufferedWriter_KeepsRecordWholeWhenBufferFills(t *testing.T) {
	destination := newRecordingWriter()
	longRecord := strings.Repeat("a", bufferBytes-1)

	writeRecords(t, NewBufferedWriter(destination), longRecord, "second\n")

	assert.Equal(t, longRecord, <-destination.writes)
	assert.Equal(t, "second\n", <-destination.writes)
}

func TestBufferedWriter_ResumesAfterFailedWrite(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		destination := newRecordingWriter()
		writer := NewBufferedWriter(destination)
		destination.err = errors.New("no space left on device")
		writeRecords(t, writer, "first\n")
		writer.Flush()
		<-destination.writes

		writeRecords(t, writer, "second\n")

		assert.Equal(t, "second\n", <-destination.writes)
	})
}
