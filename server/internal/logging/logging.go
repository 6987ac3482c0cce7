// Package logging keeps personal data out of log records.
package logging

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// pgxEncodeFailure starts the part of a pgx error that prints a query argument.
const pgxEncodeFailure = "unable to encode"

// RedactError returns err as a log attribute, without the parts that can quote a stored value
// or a client address.
func RedactError(err error) slog.Attr {
	text := err.Error()
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		summary := strings.TrimSpace(fmt.Sprintf("SQLSTATE %s %s", pgError.Code, pgError.ConstraintName))
		text = strings.ReplaceAll(text, pgError.Error(), summary)
	}
	if opError, ok := errors.AsType[*net.OpError](err); ok {
		text = strings.ReplaceAll(text, opError.Error(), fmt.Sprintf("%s: %v", opError.Op, opError.Err))
	}
	if prefix, _, found := strings.Cut(text, pgxEncodeFailure); found {
		text = prefix + pgxEncodeFailure
	}
	return slog.String("error", text)
}
