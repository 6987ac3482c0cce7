package api

import (
	"bytes"
	"io"
	"math"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/testimage"
)

// deadlineRecorder keeps the read deadline that a route sets through http.ResponseController.
type deadlineRecorder struct {
	*httptest.ResponseRecorder
	readDeadline time.Time
}

func (r *deadlineRecorder) SetReadDeadline(deadline time.Time) error {
	r.readDeadline = deadline
	return nil
}

func (r *deadlineRecorder) SetWriteDeadline(time.Time) error {
	return nil
}

// TestStalledBody_EndsAtRouteTimeout covers what happens at the deadline.
func TestRouteTimeout_Is10MinutesForUploadsAnd30SecondsOtherwise(t *testing.T) {
	t.Parallel()
	ts := newTestServer(t)
	for path, expected := range map[string]time.Duration{
		reportsPath:                             10 * time.Minute,
		"/v1/staff/files":                       10 * time.Minute,
		"/v1/staff/datasets/violations/imports": 10 * time.Minute,
		citizenMessagesPath:                     30 * time.Second,
	} {
		recorder, startTime := &deadlineRecorder{ResponseRecorder: httptest.NewRecorder()}, time.Now()

		ts.server.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, nil))

		assert.WithinRange(t, recorder.readDeadline.Add(-expected), startTime, time.Now(), path)
	}
}

func TestReplaceViolationPhoto_LimitsSizeTo10MB(t *testing.T) {
	ts, photo := newServerWithDatasets(t), testimage.EncodeJPEG(t, 8, 8)

	ts.putViolationPhoto("RK0001", testimage.Pad(photo, 10<<20)).requireStatus(http.StatusNoContent)
	ts.putViolationPhoto("RK0001", testimage.Pad(photo, 10<<20+1)).requireStatus(http.StatusRequestEntityTooLarge)
}

func TestReplaceViolationPhoto_LimitsBodyWithoutContentLength(t *testing.T) {
	admin, photo := newServerWithDatasets(t).signIn(domain.RoleAdmin), testimage.EncodeJPEG(t, 8, 8)
	for byteCount, expected := range map[int]int{10 << 20: http.StatusNoContent, 10<<20 + 1: http.StatusRequestEntityTooLarge} {
		// MultiReader hides the length, so the request is chunked.
		body := io.MultiReader(bytes.NewReader(testimage.Pad(photo, byteCount)))

		admin.send(http.MethodPut, "/v1/staff/violations/RK0001/photo", "image/jpeg", body).requireStatus(expected)
	}
}

func TestReplaceViolationPhoto_LimitsPixelsTo50Million(t *testing.T) {
	ts := newServerWithDatasets(t)

	ts.putViolationPhoto("RK0001", testimage.BuildPNGHeader(10_000, 5000)).requireStatus(http.StatusNoContent)
	assert.Equal(t, domain.CodeTooManyPixels, ts.putViolationPhoto("RK0001", testimage.BuildPNGHeader(10_000, 5001)).decodeError().Code)
}

func TestUploadFile_RefusesImageOver50Megapixels(t *testing.T) {
	f := newContentFixture(t)

	assert.Equal(t, domain.CodeTooManyPixels, f.uploadFile(testimage.BuildPNGHeader(10_000, 5001)).decodeError().Code)
}

func TestCreateReport_RefusesImageThatDeclaresHugeDimensions(t *testing.T) {
	f := newReportFixture(t)
	jpegFile := f.buildPhoto()
	// The frame header's marker, length and precision are followed by its height and width.
	copy(jpegFile[bytes.Index(jpegFile, []byte("\xFF\xC0"))+5:], "\xFF\xFF\xFF\xFF")

	for _, testCase := range []struct {
		photo    []byte
		expected domain.Code
	}{
		{jpegFile, domain.CodeTooManyPixels},
		{testimage.BuildPNGHeader(math.MaxUint16, math.MaxUint16), domain.CodeTooManyPixels},
		{testimage.BuildPNGHeader(math.MaxInt32, 1), domain.CodeImageEdgeTooLong},
		{testimage.BuildPNGHeader(math.MaxInt32, math.MaxInt32), domain.CodeCorruptImage},
	} {
		assert.Equal(t, testCase.expected, f.citizen.postReport(buildCrimeReport(nil), testCase.photo).decodeError().Code)
	}
}
