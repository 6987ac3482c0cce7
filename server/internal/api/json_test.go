package api

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMalformedProperty_IsNamedByItsJSONPath(t *testing.T) {
	f := newReportFixture(t)

	for expected, changes := range map[string]object{
		"text":            {"text": 5},
		"contact.name":    {"contact": object{"name": 5}},
		"service_version": {"service_version": "1"},
		"event_at":        {"event_at": "2026-03-12"},
	} {
		response := f.citizen.postReport(buildCrimeReport(changes)).requireStatus(http.StatusBadRequest)

		assert.Equal(t, []string{expected}, slices.Collect(maps.Keys(response.decodeError().Fields)))
	}
}
