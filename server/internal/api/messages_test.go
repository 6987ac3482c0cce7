package api

import (
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

var (
	codeDeclarationPattern = regexp.MustCompile(`\b[cC]ode\w+ +(?:domain\.)?Code = "(\w+)"`)
	placeholderPattern     = regexp.MustCompile(`\{\w+\}`)
)

// listDeclaredCodes reads the source, because Go cannot enumerate the constants of a type.
func listDeclaredCodes(t *testing.T) []domain.Code {
	t.Helper()
	paths, err := filepath.Glob("../*/*.go")
	require.NoError(t, err)
	var codes []domain.Code
	for _, path := range paths {
		source, err := os.ReadFile(path)
		require.NoError(t, err)
		for _, match := range codeDeclarationPattern.FindAllSubmatch(source, -1) {
			codes = append(codes, domain.Code(match[1]))
		}
	}
	return codes
}

func TestMessages_CoverEachCodeExactlyOnce(t *testing.T) {
	var translatedCodes []domain.Code
	for _, table := range messageTables {
		translatedCodes = slices.AppendSeq(translatedCodes, maps.Keys(table))
	}

	assert.ElementsMatch(t, listDeclaredCodes(t), translatedCodes)
}

func TestMessages_HaveSamePlaceholdersInBothLanguages(t *testing.T) {
	for _, table := range messageTables {
		for code, text := range table {
			assert.ElementsMatch(t, placeholderPattern.FindAllString(text.sr, -1), placeholderPattern.FindAllString(text.en, -1), code)
		}
	}
}
