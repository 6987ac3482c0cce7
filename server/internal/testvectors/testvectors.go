// Package testvectors loads the files in server/testdata, which the app's tests run too.
package testvectors

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// Load decodes a vector file for a test of a package directly under internal/.
func Load[Vector any](t *testing.T, fileName string) []Vector {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "testdata", fileName)) //nolint:gosec // A test names the file.
	require.NoError(t, err)
	var vectors []Vector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}
