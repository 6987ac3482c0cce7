package csvimport

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/testimage"
)

const violationCells = ",A12-E-345,2026-03-12 10:00,Фоча,70,50"

func createPhotoDirectory(t *testing.T) *os.Root {
	t.Helper()
	directory, err := os.OpenRoot(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, directory.Close()) })
	require.NoError(t, directory.WriteFile("a.jpg", testimage.InsertMetadata(testimage.EncodeJPEG(t, 8, 8), "radar 7"), 0o600))
	require.NoError(t, directory.WriteFile("b.png", testimage.EncodePNG(t, 8, 8), 0o600))
	return directory
}

// buildPhotoFile returns a file with the violations RK0000, RK0001 and so on, one per photo.
func buildPhotoFile(photos ...string) string {
	content := violationHeader + ",fine_amount,photo\n"
	for index, photo := range photos {
		content += "RK000" + string(rune('0'+index)) + violationCells + ",100," + photo + "\n"
	}
	return content
}

func (i testImporter) importViolationFile(content string, directory *os.Root) error {
	_, err := i.Import(i.t.Context(), Request{
		Dataset: domain.DatasetViolations, File: strings.NewReader(content), PhotoDirectory: directory,
		Options: domain.ImportOptions{Replace: true, Force: true},
	})
	return err
}

func (i testImporter) findFirstViolation() domain.Violation {
	i.t.Helper()
	violation, err := i.Store.FindViolation(i.t.Context(), domain.ViolationQuery{Ref: "RK0000", Plate: "A12E345"})
	require.NoError(i.t, err)
	return violation
}

func (i testImporter) listStoredPhotos() []string {
	i.t.Helper()
	names, err := i.Files.List(filestore.AreaViolationPhotos)
	require.NoError(i.t, err)
	return names
}

func TestImport_StoresPhotoUnchanged(t *testing.T) {
	importer, directory := newTestImporter(t), createPhotoDirectory(t)
	expected, err := directory.ReadFile("a.jpg")
	require.NoError(t, err)

	require.NoError(t, importer.importViolationFile(buildPhotoFile("a.jpg"), directory))

	file, err := importer.Files.Open(filestore.AreaViolationPhotos, *importer.findFirstViolation().PhotoName)
	require.NoError(t, err)
	defer func() { _ = file.Close() }()
	actual, err := io.ReadAll(file)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestImport_KeepsValuesOfAbsentOptionalColumns(t *testing.T) {
	importer := newTestImporter(t)
	require.NoError(t, importer.importViolationFile(buildPhotoFile("a.jpg"), createPhotoDirectory(t)))
	expected := importer.findFirstViolation()
	expected.LimitKmh = 60

	require.NoError(t, importer.importViolationFile(violationHeader+"\nRK0000,A12-E-345,2026-03-12 10:00,Фоча,70,60", nil))

	assert.Equal(t, expected, importer.findFirstViolation())
	assert.Equal(t, []string{*expected.PhotoName}, importer.listStoredPhotos())
}

func TestImport_ClearsFineButNotPhotoForEmptyCells(t *testing.T) {
	importer := newTestImporter(t)
	require.NoError(t, importer.importViolationFile(buildPhotoFile("a.jpg"), createPhotoDirectory(t)))

	require.NoError(t, importer.importViolationFile(buildPhotoFile()+"RK0000"+violationCells+",,", nil))

	assert.Nil(t, importer.findFirstViolation().FineAmount)
	assert.NotNil(t, importer.findFirstViolation().PhotoName)
}

func TestImport_RemovesOnlyPhotosThatNoRowUses(t *testing.T) {
	for name, testCase := range map[string]struct{ before, after []string }{
		"replaced photo": {[]string{"a.jpg"}, []string{"b.png"}},
		"removed row":    {[]string{"a.jpg", "b.png"}, []string{"a.jpg"}},
		"shared photo":   {[]string{"a.jpg", "a.jpg"}, []string{"a.jpg"}},
	} {
		t.Run(name, func(t *testing.T) {
			importer, directory := newTestImporter(t), createPhotoDirectory(t)
			require.NoError(t, importer.importViolationFile(buildPhotoFile(testCase.before...), directory))

			require.NoError(t, importer.importViolationFile(buildPhotoFile(testCase.after...), directory))

			assert.Equal(t, []string{*importer.findFirstViolation().PhotoName}, importer.listStoredPhotos())
		})
	}
}

func TestImport_LeavesPhotosAsTheyWereAfterFailure(t *testing.T) {
	importer, directory := newTestImporter(t), createPhotoDirectory(t)
	require.NoError(t, importer.importViolationFile(buildPhotoFile("a.jpg"), directory))
	expected := importer.listStoredPhotos()

	require.Error(t, importer.importViolationFile(buildPhotoFile("b.png", "a.jpg", "missing.jpg"), directory))

	assert.Equal(t, expected, importer.listStoredPhotos())
}

func TestImport_RefusesPhotoOutsideDirectory(t *testing.T) {
	importer, directory := newTestImporter(t), createPhotoDirectory(t)
	absolutePath := filepath.Join(createPhotoDirectory(t).Name(), "a.jpg")
	relativePath, err := filepath.Rel(directory.Name(), absolutePath)
	require.NoError(t, err)
	require.NoError(t, directory.Symlink(absolutePath, "link.jpg"))
	for _, path := range []string{absolutePath, relativePath, strings.ReplaceAll(relativePath, "/", `\`), "link.jpg", "."} {
		err := importer.importViolationFile(buildPhotoFile(path), directory)

		assert.Equal(t, domain.CodePhotoNotFound, summarizeProblems(t, err)[0].code, path)
	}
}

func TestImport_RefusesPhotoThatIsNoImageOrPastSizeLimit(t *testing.T) {
	importer, directory := newTestImporter(t), createPhotoDirectory(t)
	image := testimage.EncodeJPEG(t, 8, 8)
	require.NoError(t, directory.WriteFile("text.jpg", []byte("text"), 0o600))
	require.NoError(t, directory.WriteFile("limit.jpg", testimage.Pad(image, domain.MaxImageBytes), 0o600))
	require.NoError(t, directory.WriteFile("large.jpg", testimage.Pad(image, domain.MaxImageBytes+1), 0o600))

	err := importer.importViolationFile(buildPhotoFile("text.jpg", "limit.jpg", "large.jpg"), directory)

	assert.Equal(t, []problemSummary{
		{2, "photo", "text.jpg", domain.CodeUnsupportedImage}, {4, "photo", "large.jpg", domain.CodePhotoTooLarge},
	}, summarizeProblems(t, err))
}

func TestImport_RefusesPhotoNameWithoutDirectory(t *testing.T) {
	err := newTestImporter(t).importViolationFile(buildPhotoFile("a.jpg"), nil)

	assert.Equal(t, []problemSummary{{2, "photo", "a.jpg", domain.CodePhotoDirectoryMissing}}, summarizeProblems(t, err))
}

func TestRemoveUnusedPhotos_RemovesPhotoOfKilledImport(t *testing.T) {
	importer := newTestImporter(t)
	_, err := importer.writePhoto(bytes.NewReader(testimage.EncodeJPEG(t, 8, 8)))
	require.NoError(t, err)

	require.NoError(t, importer.RemoveUnusedPhotos(t.Context()))

	assert.Empty(t, importer.listStoredPhotos())
}

func TestRemoveUnusedPhotos_KeepsPhotosThatAnotherDatabaseRefersTo(t *testing.T) {
	importer := newTestImporter(t)
	require.NoError(t, importer.importViolationFile(buildPhotoFile("a.jpg"), createPhotoDirectory(t)))
	importer.Store = pgtest.OpenStore(t)

	require.NoError(t, importer.RemoveUnusedPhotos(t.Context()))

	assert.Len(t, importer.listStoredPhotos(), 1)
}
