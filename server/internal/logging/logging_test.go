package logging

import (
	"errors"
	"fmt"
	"io"
	"net"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestRedactError(t *testing.T) {
	for expected, cause := range map[string]error{
		"store: SQLSTATE 23505 accounts_email_key": &pgconn.PgError{Code: "23505", ConstraintName: "accounts_email_key", Message: "ana@example.org"},
		"store: read: unexpected EOF":              &net.OpError{Op: "read", Addr: &net.TCPAddr{IP: net.IPv4(203, 0, 113, 7)}, Err: io.ErrUnexpectedEOF},
		"store: args[0]: unable to encode":         errors.New(`args[0]: unable to encode "A12K345" into binary format`),
		"store: disk full":                         errors.New("disk full"),
	} {
		assert.Equal(t, expected, RedactError(fmt.Errorf("store: %w", cause)).Value.String())
	}
}
