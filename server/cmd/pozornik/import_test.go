package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/testimage"
)

const importHeader = "doc_type,doc_number,invalid_since\n"

func writeImportFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// runImportCommand runs the command on a new database, and returns its standard output.
func runImportCommand(t *testing.T, args ...string) (string, error) {
	t.Helper()
	setEnvironment(t, pgtest.CreateDatabase(t))
	return runForOutput(t, "", append([]string{"import"}, args...)...)
}

func TestImport_PrintsCounts(t *testing.T) {
	photoPath := writeImportFile(t, "a.jpg", string(testimage.EncodeJPEG(t, 8, 8)))
	path := writeImportFile(t, "violations.csv",
		"ref,plate,occurred_at,location_text,speed_kmh,limit_kmh,photo\nRK0001,A12,2026-03-12 10:00,Fo\xE8a,70,50,a.jpg")

	actual, err := runImportCommand(t, "--photos", filepath.Dir(photoPath), "--encoding", "windows-1250", "violations", path)

	require.NoError(t, err)
	assert.Equal(t, "Imported 1 rows into violations: 1 added, 0 updated, 0 unchanged, 0 removed.\n", actual)
}

func TestImport_NamesPositionAndRemedyOfProblem(t *testing.T) {
	_, err := runImportCommand(t, "invalid-documents", writeImportFile(t, "a.csv", importHeader+"id_card,12345,03/04/2026"))

	require.Error(t, err)
	assert.Regexp(t, `line 2, column invalid_since, value "03/04/2026": .* Write the date as 2026-03-12`, err.Error())
}

func TestImport_RefusesUnknownDataset(t *testing.T) {
	_, err := runImportCommand(t, "passports", writeImportFile(t, "a.csv", importHeader))

	assert.ErrorContains(t, err, `unknown DATASET "passports"`)
}

func TestImport_RefusesOptionAfterArguments(t *testing.T) {
	_, err := runImportCommand(t, "invalid-documents", writeImportFile(t, "a.csv", importHeader), "--replace")

	assert.ErrorContains(t, err, "expected DATASET and FILE after the options")
}

func TestOpenCSVFile_AcceptsSizeAtLimit(t *testing.T) {
	path := writeImportFile(t, "a.csv", "")
	require.NoError(t, os.Truncate(path, domain.MaxCSVBytes))

	file, err := openCSVFile(path)

	require.NoError(t, err)
	assert.NoError(t, file.Close())
}

func TestOpenCSVFile_RefusesSizePastLimit(t *testing.T) {
	path := writeImportFile(t, "a.csv", "")
	require.NoError(t, os.Truncate(path, domain.MaxCSVBytes+1))

	_, err := openCSVFile(path)

	assert.ErrorContains(t, err, "over the limit of 256 MiB")
}
