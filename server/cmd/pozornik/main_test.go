package main

import (
	"bytes"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
)

var createAdminArgs = []string{"create-account", "--email", "Admin@example.org", "--roles", "admin, editor"}

// setEnvironment also clears the optional settings that would reach outside the test.
func setEnvironment(t *testing.T, databaseURL string) {
	t.Helper()
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("DATA_DIR", t.TempDir())
	t.Setenv("SECRET_KEY", rand.Text()+rand.Text())
	t.Setenv("HTTP_ADDR", "127.0.0.1:0")
	t.Setenv("SMTP_URL", "")
	t.Setenv("BACKOFFICE_DIR", "")
}

// runForOutput returns what the command wrote to standard output.
func runForOutput(t *testing.T, stdin string, args ...string) (string, error) {
	t.Helper()
	var stdout bytes.Buffer
	err := runCommand(t.Context(), args, console{stdin: strings.NewReader(stdin), stdout: &stdout, stderr: t.Output()})
	return stdout.String(), err
}

func TestRunCommand_NamesUnknownCommand(t *testing.T) {
	_, err := runForOutput(t, "", "start")

	assert.ErrorContains(t, err, `unknown command "start"`)
}

func TestCreateAccount_RefusesOutdatedSchemaUntilMigrated(t *testing.T) {
	setEnvironment(t, pgtest.CreateEmptyDatabase(t))

	_, err := runForOutput(t, "a long password\n", createAdminArgs...)
	require.ErrorContains(t, err, "run `pozornik migrate`")

	_, err = runForOutput(t, "", "migrate")
	require.NoError(t, err)
	_, err = runForOutput(t, "a long password\n", createAdminArgs...)
	assert.NoError(t, err)
}

func TestCreateAccount_ReadsPasswordWithoutLineEnding(t *testing.T) {
	databaseURL := pgtest.CreateDatabase(t)
	setEnvironment(t, databaseURL)

	output, err := runForOutput(t, "a long password\r\n", createAdminArgs...)

	require.NoError(t, err)
	assert.Equal(t, "Created admin@example.org with roles [admin editor].\n", output)
	account := domain.Account{PasswordHash: pgtest.QueryValue[string](t, databaseURL, `SELECT password_hash FROM accounts`)}
	assert.True(t, account.MatchesPassword("a long password"))
}

func TestCreateAccount_NamesMinimumPasswordLength(t *testing.T) {
	setEnvironment(t, pgtest.CreateDatabase(t))

	_, err := runForOutput(t, "short\n", createAdminArgs...)

	assert.ErrorContains(t, err, "password: too_short min=12")
}
