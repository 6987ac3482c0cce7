package api

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/testimage"
)

// failReportInserts makes each insert into reports run a PL/pgSQL statement first.
func (f reportFixture) failReportInserts(statement string) {
	f.t.Helper()
	pgtest.Exec(f.t, f.databaseURL, `
		CREATE FUNCTION fail_insert() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN `+statement+`; RETURN NEW; END $$;
		CREATE TRIGGER fail_insert BEFORE INSERT ON reports FOR EACH ROW EXECUTE FUNCTION fail_insert()`)
}

const dropOwnConnection = `PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(10)`

// blockDirectory replaces a directory by a file. Unlike a permission, that also stops root.
func blockDirectory(t *testing.T, path string) {
	t.Helper()
	require.NoError(t, os.RemoveAll(path))
	require.NoError(t, os.WriteFile(path, nil, 0o600))
}

func TestCreateReport_AcceptsThreePhotosOf10MB(t *testing.T) {
	f := newReportFixture(t)
	jpegFile, pngFile := testimage.Pad(f.buildPhoto(), 10<<20), testimage.Pad(testimage.EncodePNG(t, 8, 8), 10<<20)

	f.sendReport(buildCrimeReport(nil), jpegFile, pngFile, jpegFile)

	assert.Len(t, f.listDataFiles(), 3)
}

func TestCreateReport_RefusesFourthPhoto(t *testing.T) {
	f := newReportFixture(t)
	photo := f.buildPhoto()

	response := f.citizen.postReport(buildCrimeReport(nil), photo, photo, photo, photo)

	assert.Equal(t, []string{"photos"}, listInvalidPaths(response))
}

func TestCreateReport_RefusesPhotoOnCorruptionReport(t *testing.T) {
	f := newReportFixture(t)

	assert.Equal(t, []string{"photos"}, listInvalidPaths(f.citizen.postReport(buildCorruptionReport(), f.buildPhoto())))
}

func TestCreateReport_ExplainsBadPhotoAndKeepsNoFile(t *testing.T) {
	photo := testimage.EncodeJPEG(t, 256, 256)
	for name, testCase := range map[string]struct {
		photo           []byte
		expectedStatus  int
		expectedMessage string
	}{
		"HEIC":               {testimage.HEIC, http.StatusUnprocessableEntity, "HEIC images are not supported. Save the image as JPEG or PNG."},
		"SVG":                {[]byte("<svg/>"), http.StatusUnprocessableEntity, "The image must be a JPEG or PNG file."},
		"empty":              {nil, http.StatusUnprocessableEntity, "The image must be a JPEG or PNG file."},
		"truncated":          {photo[:len(photo)-100], http.StatusUnprocessableEntity, "The image is damaged and cannot be opened."},
		"over 10 MB":         {testimage.Pad(photo, 10<<20+1), http.StatusRequestEntityTooLarge, "The content is over the limit of 10 MB."},
		"over 50 megapixels": {testimage.BuildPNGHeader(10_000, 5001), http.StatusRequestEntityTooLarge, "The image has more than 50 megapixels."},
	} {
		t.Run(name, func(t *testing.T) {
			f := newReportFixture(t)

			response := f.citizen.postReport(buildCrimeReport(nil), photo, testCase.photo)

			assert.Equal(t, testCase.expectedMessage, response.requireStatus(testCase.expectedStatus).decodeError().Message)
			assert.Empty(t, f.listDataFiles())
		})
	}
}

func TestCreateReport_StoresPhotoWithoutMetadata(t *testing.T) {
	f := newReportFixture(t)
	photo := testimage.InsertMetadata(f.buildPhoto(), "Exif\x00\x00MM\x00*GPSLatitude Artist")
	photo = testimage.InsertMetadata(photo, "http://ns.adobe.com/xap/1.0/\x00<x:xmpmeta/>")

	f.sendReport(buildCrimeReport(nil), append(photo, "trailer"...))

	stored, err := os.ReadFile(f.listDataFiles()[0])
	require.NoError(t, err)
	assert.NotRegexp(t, "Exif|GPSLatitude|Artist|xmpmeta|trailer", string(stored))
}

func TestCreateReport_SucceedsOnRetryAfterUnwritableDataDirectory(t *testing.T) {
	f := newReportFixture(t, limitReportsTo(1))
	submission, photoDirectory := buildCrimeReport(nil), filepath.Join(f.dataDir, string(filestore.AreaReportPhotos))
	blockDirectory(t, photoDirectory)

	f.citizen.postReport(submission, f.buildPhoto()).requireStatus(http.StatusInternalServerError)

	require.NoError(t, os.Remove(photoDirectory))
	assert.Empty(t, f.listDataFiles())
	f.citizen.postReport(submission, f.buildPhoto()).requireStatus(http.StatusCreated)
}

func TestCreateReport_FailsAsServerErrorWhenPhotoCannotBeSpooled(t *testing.T) {
	f := newReportFixture(t)
	blockDirectory(t, f.dataDir)

	f.citizen.postReport(buildCrimeReport(nil), f.buildPhoto()).requireStatus(http.StatusInternalServerError)

	assert.Zero(t, f.countReports())
}

func TestCreateReport_RemovesPhotosAfterRollback(t *testing.T) {
	f := newReportFixture(t)
	f.failReportInserts(`RAISE 'refused'`)

	f.citizen.postReport(buildCrimeReport(nil), f.buildPhoto()).requireStatus(http.StatusInternalServerError)

	assert.Empty(t, f.listDataFiles())
}

func TestCreateReport_HidesDatabaseErrorTextFromCallerAndLog(t *testing.T) {
	f := newReportFixture(t)
	f.failReportInserts(`RAISE 'invalid value %', NEW.text`)

	response := f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusInternalServerError)

	assert.Contains(t, f.logs.String(), "SQLSTATE P0001")
	assert.NotContains(t, f.logs.String()+string(response.body), "invalid value")
}

func TestRemoveOrphanFiles_WaitsUntilCommitOutcomeIsKnown(t *testing.T) {
	f := newReportFixture(t)
	f.failReportInserts(dropOwnConnection)
	f.citizen.postReport(buildCrimeReport(nil), f.buildPhoto()).requireStatus(http.StatusInternalServerError)

	require.NoError(t, f.server.RemoveOrphanFiles(t.Context()))
	assert.Len(t, f.listDataFiles(), 1)

	f.clock.advance(minOrphanAge + time.Minute)
	require.NoError(t, f.server.RemoveOrphanFiles(t.Context()))
	assert.Empty(t, f.listDataFiles())
}

func TestRemoveOrphanFiles_KeepsPhotosOfStoredAndUnknownReports(t *testing.T) {
	f := newReportFixture(t)
	f.sendReport(buildCrimeReport(nil), f.buildPhoto())
	_, err := f.server.files.Write(filestore.AreaReportPhotos, "newer-than-backup.jpg", strings.NewReader("photo"))
	require.NoError(t, err)
	f.clock.advance(minOrphanAge + time.Minute)

	require.NoError(t, f.server.RemoveOrphanFiles(t.Context()))

	assert.Len(t, f.listDataFiles(), 2)
}

func TestGetStaffReportPhoto_ServesUncachedJPEG(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil), testimage.EncodePNG(t, 8, 8))
	photoURLs := decodeBody[staffReportResponse](f.triage.get(report.staffPath)).PhotoURLs

	response := f.triage.get(photoURLs[0]).requireStatus(http.StatusOK)

	assert.Equal(t, "image/jpeg", response.header.Get("Content-Type"))
	assert.Equal(t, "no-store", response.header.Get("Cache-Control"))
}

func TestGetStaffReportPhoto_RefusesIndexOutOfRange(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil), f.buildPhoto())

	for _, index := range []string{"1", "-1", "first"} {
		assert.Equal(t, domain.CodeNotFound, f.triage.get(report.staffPath+"/photos/"+index).decodeError().Code)
	}
}
