package api

import (
	"bytes"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/testimage"
)

func (ts *testServer) putViolationPhoto(ref string, photo []byte) *testResponse {
	ts.t.Helper()
	return ts.signIn(domain.RoleAdmin).send(http.MethodPut, "/v1/staff/violations/"+ref+"/photo", "image/jpeg", bytes.NewReader(photo))
}

// setViolationPhoto returns the signed URL that a check then gives.
func (ts *testServer) setViolationPhoto(photo []byte) string {
	ts.t.Helper()
	ts.putViolationPhoto("0012345678", photo).requireStatus(http.StatusNoContent)
	return *decodeBody[violationResponse](ts.newCitizen().post(violationCheckPath, sampleViolationQuery)).PhotoURL
}

func (ts *testServer) listViolationPhotos() []string {
	ts.t.Helper()
	names, err := ts.server.files.List(filestore.AreaViolationPhotos)
	require.NoError(ts.t, err)
	return names
}

func TestViolationPhoto_IsServedUnchangedUntilURLExpires(t *testing.T) {
	ts, expected := newServerWithDatasets(t), testimage.InsertMetadata(testimage.EncodeJPEG(t, 8, 8), "radar 7")
	photoURL := ts.setViolationPhoto(expected)
	ts.clock.advance(10 * time.Minute)

	response := ts.newCitizen().get(photoURL).requireStatus(http.StatusOK)

	assert.Equal(t, expected, response.body)
	assert.Equal(t, "image/jpeg", response.header.Get("Content-Type"))
	assert.Equal(t, "no-store", response.header.Get("Cache-Control"))
}

func TestViolationPhoto_RefusesExpiredURL(t *testing.T) {
	ts := newServerWithDatasets(t)
	photoURL := ts.setViolationPhoto(testimage.EncodeJPEG(t, 8, 8))
	ts.clock.advance(10*time.Minute + time.Second)

	ts.newCitizen().get(photoURL).requireStatus(http.StatusNotFound)
}

func TestViolationPhoto_RefusesAlteredURL(t *testing.T) {
	ts := newServerWithDatasets(t)
	photoURL := ts.setViolationPhoto(testimage.EncodeJPEG(t, 8, 8))
	path, _, _ := strings.Cut(photoURL, "?")
	_, otherQuery, _ := strings.Cut(ts.server.buildViolationPhotoURL("other.jpg"), "?")
	for _, alteredURL := range []string{path, path + "?" + otherQuery, strings.Replace(photoURL, "expires=", "expires=9", 1)} {
		ts.newCitizen().get(alteredURL).requireStatus(http.StatusNotFound)
	}
}

func TestReplaceViolationPhoto_RemovesPreviousFile(t *testing.T) {
	ts := newServerWithDatasets(t)
	ts.setViolationPhoto(testimage.EncodeJPEG(t, 8, 8))

	photoURL := ts.setViolationPhoto(testimage.EncodePNG(t, 8, 8))

	require.Len(t, ts.listViolationPhotos(), 1)
	assert.Contains(t, photoURL, ts.listViolationPhotos()[0])
}

func TestReplaceViolationPhoto_LeavesNoFileForUnknownRef(t *testing.T) {
	ts := newServerWithDatasets(t)

	ts.putViolationPhoto("RK9999", testimage.EncodeJPEG(t, 8, 8)).requireStatus(http.StatusNotFound)

	assert.Empty(t, ts.listViolationPhotos())
}

func TestReplaceViolationPhoto_RefusesFileThatIsNoImage(t *testing.T) {
	newServerWithDatasets(t).putViolationPhoto("RK0001", []byte("<svg/>")).requireStatus(http.StatusUnprocessableEntity)
}

func TestReplaceViolationPhoto_IsAudited(t *testing.T) {
	ts := newServerWithDatasets(t)

	ts.putViolationPhoto("rk-0001", testimage.EncodeJPEG(t, 8, 8)).requireStatus(http.StatusNoContent)

	events := decodeBody[listResponse[object]](ts.signIn(domain.RoleAdmin).get("/v1/staff/audit-events?resource=violations"))
	assert.Subset(t, events.Items[0], object{"action": "upload", "resource_id": "RK0001"})
}
