package testvectors

import (
	"flag"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const defaultPropertySeed = "20270110"

// CheckProperty runs rapid.Check with a fixed seed, unless -rapid.seed names another.
func CheckProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if seed := flag.Lookup("rapid.seed"); seed.Value.String() == seed.DefValue {
		require.NoError(t, seed.Value.Set(defaultPropertySeed))
	}
	rapid.Check(t, property)
}
