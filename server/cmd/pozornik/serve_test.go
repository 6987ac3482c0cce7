package main

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"pozornik/server/internal/pgtest"
)

// logRecords is a log destination that hands each record to the test.
type logRecords chan []byte

func (l logRecords) Write(record []byte) (int, error) {
	l <- bytes.Clone(record)
	return len(record), nil
}

// closeSignalListener reports that the server has begun to shut down.
type closeSignalListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignalListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func getStatus(t *testing.T, url string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestServe_MigratesEmptyDatabaseAndStopsOnSignal(t *testing.T) {
	setEnvironment(t, pgtest.CreateEmptyDatabase(t))
	ctx, cancel := context.WithCancel(t.Context())
	records := make(logRecords, 10)
	var group errgroup.Group
	group.Go(func() error {
		defer close(records)
		return runCommand(ctx, []string{"serve"}, console{stdout: io.Discard, stderr: records})
	})
	var listening struct{ Address string }
	require.NoError(t, json.Unmarshal(<-records, &listening))

	status := getStatus(t, "http://"+listening.Address+"/readyz")
	cancel()

	assert.Equal(t, http.StatusOK, status)
	assert.NoError(t, group.Wait())
}

func TestServe_RefusesUnwritableDataDirectory(t *testing.T) {
	setEnvironment(t, pgtest.CreateDatabase(t))
	file := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(file, nil, 0o600))
	t.Setenv("DATA_DIR", file)

	_, err := runForOutput(t, "", "serve")

	assert.ErrorContains(t, err, "DATA_DIR")
}

func TestServe_RefusesBackofficeDirectoryWithoutBuild(t *testing.T) {
	setEnvironment(t, pgtest.CreateDatabase(t))
	t.Setenv("BACKOFFICE_DIR", t.TempDir())

	_, err := runForOutput(t, "", "serve")

	assert.ErrorContains(t, err, "BACKOFFICE_DIR")
}

func TestServeUntilCanceled_FinishesRunningRequest(t *testing.T) {
	tcpListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := closeSignalListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, cancel := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		cancel()
		<-listener.closed
		w.WriteHeader(http.StatusCreated)
	})
	var group errgroup.Group
	group.Go(func() error { return serveUntilCanceled(ctx, listener, handler, slog.New(slog.DiscardHandler)) })

	status := getStatus(t, "http://"+listener.Addr().String())

	assert.Equal(t, http.StatusCreated, status)
	assert.NoError(t, group.Wait())
}
