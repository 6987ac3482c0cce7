package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/domain"
)

func TestCreateArticle_StoresPublicationTimeWithAnyOffset(t *testing.T) {
	t.Parallel()
	editor := newTestServer(t).signIn(domain.RoleEditor)

	response := editor.post("/v1/staff/articles", object{
		"category": "news", "status": "published", "title": object{"sr": "Наслов"}, "body_html": object{"sr": "<p>Текст</p>"},
		"published_at": "2026-03-12T23:00:00+23:00",
	})

	assert.Equal(t, "2026-03-12T00:00:00Z", decodeBody[object](response.requireStatus(http.StatusCreated))["published_at"])
}

func TestCheckViolation_DoesNotDependOnDatabaseTimeZone(t *testing.T) {
	t.Setenv("PGTZ", "Africa/Monrovia")
	ts := newTestServer(t)
	file := "ref,plate,occurred_at,location_text,speed_kmh,limit_kmh\nRK0001,A12E345,1970-03-12 10:00,Фоча,70,50"
	ts.signIn(domain.RoleAdmin).send(http.MethodPost, "/v1/staff/datasets/violations/imports", "text/csv", strings.NewReader(file)).
		requireStatus(http.StatusOK)

	response := ts.newCitizen().post("/v1/checks/violation", object{"ref": "RK0001", "plate": "A12E345"})

	assert.Equal(t, "1970-03-12T10:00:00+01:00", decodeBody[object](response.requireStatus(http.StatusOK))["occurred_at"])
}
