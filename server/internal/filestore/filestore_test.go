package filestore

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

const areaSample Area = "sample"

func openStore(t *testing.T) *Store {
	t.Helper()
	store, err := Open(t.TempDir())
	require.NoError(t, err)
	return store
}

func listFiles(t *testing.T, store *Store) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(store.directory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestOpen_NamesUnwritableDirectory(t *testing.T) {
	// A file in the path stops root too, unlike a permission.
	parent := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(parent, nil, 0o600))

	_, err := Open(filepath.Join(parent, "data"))

	assert.ErrorContains(t, err, "DATA_DIR")
}

func TestWrite_StoresFileForOwnerOnly(t *testing.T) {
	store := openStore(t)

	_, err := store.Write(areaSample, "a.jpg", strings.NewReader("photo"))

	require.NoError(t, err)
	info, err := os.Stat(filepath.Join(store.getAreaPath(areaSample), "a.jpg"))
	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode())
}

func TestWrite_LeavesNoFileAfterReadFailure(t *testing.T) {
	store := openStore(t)

	_, err := store.Write(areaSample, "a.jpg", io.MultiReader(strings.NewReader("part"), iotest.ErrReader(io.ErrUnexpectedEOF)))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Empty(t, listFiles(t, store))
}

func TestOpenFile_StaysInsideItsArea(t *testing.T) {
	store := openStore(t)
	_, err := store.Write(areaSample, "a.jpg", strings.NewReader("photo"))
	require.NoError(t, err)

	for _, name := range []string{"../sample/a.jpg", "..", "", "a.jpg"} {
		_, err := store.Open(areaTemporary, name)

		assert.ErrorIs(t, err, domain.ErrNotFound, name)
	}
}

func TestSpool_LeavesNoNamedFile(t *testing.T) {
	store := openStore(t)

	upload, err := store.Spool(strings.NewReader("photo"), 5)

	require.NoError(t, err)
	assert.Empty(t, listFiles(t, store))
	assert.NoError(t, upload.Close())
}

func TestRemoveTemporaryFiles_RemovesOnlyFilesBeforeCutoff(t *testing.T) {
	store := openStore(t)
	require.NoError(t, os.WriteFile(filepath.Join(store.getAreaPath(areaTemporary), "123"), nil, 0o600))

	require.NoError(t, store.RemoveTemporaryFiles(time.Now().Add(-time.Hour)))
	assert.Len(t, listFiles(t, store), 1)

	require.NoError(t, store.RemoveTemporaryFiles(time.Now().Add(time.Hour)))
	assert.Empty(t, listFiles(t, store))
}
