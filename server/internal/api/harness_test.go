package api

import (
	"bytes"
	"crypto/rand"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/config"
	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/postgres"
)

// testServer is the API on a loopback port, with its own database and data directory.
type testServer struct {
	t           *testing.T
	server      *Server
	httpServer  *httptest.Server
	store       *postgres.Store
	databaseURL string
	dataDir     string
	clock       *testClock
	logs        *logBuffer
}

func newTestServer(t *testing.T, options ...func(*config.Config)) *testServer {
	t.Helper()
	cfg, err := config.Parse(map[string]string{
		"DATABASE_URL": pgtest.CreateDatabase(t),
		"DATA_DIR":     t.TempDir(),
		"SECRET_KEY":   rand.Text() + rand.Text(),
	})
	require.NoError(t, err)
	for _, applyOption := range options {
		applyOption(&cfg)
	}
	store, err := postgres.Open(t.Context(), cfg.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	files, err := filestore.Open(cfg.DataDir)
	require.NoError(t, err)

	ts := &testServer{
		t:           t,
		store:       store,
		databaseURL: cfg.DatabaseURL,
		dataDir:     cfg.DataDir,
		clock:       &testClock{current: time.Now().Truncate(time.Second)},
		logs:        &logBuffer{},
	}
	ts.server = NewServer(Dependencies{
		Config: cfg,
		Store:  store,
		Files:  files,
		Logger: slog.New(slog.NewTextHandler(ts.logs, nil)),
		Now:    ts.clock.getTime,
	})
	ts.httpServer = httptest.NewServer(ts.server)
	t.Cleanup(func() {
		ts.httpServer.Close()
		if t.Failed() {
			t.Log(ts.logs.String())
		}
	})
	return ts
}

// newCitizen returns a client with its own install id, which asks for English.
func (ts *testServer) newCitizen() *testClient {
	return &testClient{ts: ts, header: http.Header{"Accept-Language": {"en"}, "X-Install-Id": {uuid.NewString()}}}
}

// signIn returns a client for a new account with the given roles and no usable password.
func (ts *testServer) signIn(roles ...domain.Role) *testClient {
	ts.t.Helper()
	email := strings.ToLower(rand.Text()) + "@example.org"
	account, err := ts.store.CreateAccount(ts.t.Context(), domain.Account{Email: email, Roles: roles})
	require.NoError(ts.t, err)
	token, err := ts.server.issueToken(account)
	require.NoError(ts.t, err)
	client := ts.newCitizen().withBearer(token)
	client.account = account
	return client
}

// testClock stands still until a test moves it.
type testClock struct {
	mutex   sync.Mutex
	current time.Time
}

func (c *testClock) getTime() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.current
}

func (c *testClock) set(current time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.current = current
}

func (c *testClock) advance(duration time.Duration) {
	c.set(c.getTime().Add(duration))
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(record)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
