package csvimport

import (
	"errors"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/domain"
)

// FuzzReadViolations checks that any file gives either an error that staff can
// read, or rows that PostgreSQL can store and a citizen can look up.
func FuzzReadViolations(f *testing.F) {
	f.Add(violationHeader + ",fine_amount\nRK0001,A12-E-345,2026-03-12T10:00:00+01:00,\"М-16, Клашнице\",78,50,100.50\n")
	f.Add("\uFEFFTitle\r\n" + strings.ReplaceAll(violationHeader, ",", ";") + "\r\n0012345678;bg 123-šć;12. 3. 2026. 9:05;Фоча;78,0;50\r\n")
	f.Add(violationHeader + "\n\"=\"\"\",1E+11,03/04/2026,\xE8,1.234,\"")
	f.Fuzz(func(t *testing.T, content string) {
		violations, err := readViolations(Request{File: strings.NewReader(content)})

		_, isInvalidFile := errors.AsType[*domain.ImportError](err)
		assert.True(t, len(violations) > 0 || isInvalidFile || errors.Is(err, domain.NewError(domain.CodeNoRows, nil)), "error: %v", err)
		for _, violation := range violations {
			query, err := domain.ViolationQuery{Ref: violation.Ref, Plate: violation.Plate}.Normalize()
			assert.NoError(t, err)
			assert.Equal(t, domain.ViolationQuery{Ref: violation.Ref, Plate: violation.NormalizedPlate}, query)
			assert.True(t, utf8.ValidString(violation.Plate+violation.LocationText))
			assert.NotContains(t, violation.Plate+violation.LocationText, "\x00")
		}
	})
}
