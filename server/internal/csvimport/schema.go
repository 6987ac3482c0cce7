package csvimport

import (
	"context"
	"slices"

	"pozornik/server/internal/domain"
)

// Schema names a dataset and the columns of its file.
type Schema struct {
	Dataset         string
	Title           domain.LocalizedText
	Columns         []string
	OptionalColumns []string
	// keyColumns are quoted in the error about two rows with one key.
	keyColumns []string
}

// ListSchemas returns the built-in datasets, then those of the lookup services.
func (i Importer) ListSchemas(ctx context.Context) ([]Schema, error) {
	services, err := i.Store.ListLookupServices(ctx)
	if err != nil {
		return nil, err
	}
	schemas := []Schema{invalidDocumentSchema, violationSchema}
	for _, service := range services {
		schemas = append(schemas, newLookupSchema(service))
	}
	return schemas, nil
}

func (s Schema) listAllColumns() []string {
	return slices.Concat(s.Columns, s.OptionalColumns)
}
