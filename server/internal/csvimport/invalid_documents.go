package csvimport

import (
	"context"
	"slices"
	"strings"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

var invalidDocumentSchema = Schema{
	Dataset:    domain.DatasetInvalidDocuments,
	Title:      domain.LocalizedText{Sr: "Неважећа документа", En: "Invalid documents"},
	Columns:    []string{"doc_type", "doc_number", "invalid_since"},
	keyColumns: []string{"doc_number"},
}

var parseDocumentNumber = newIdentifierParser(domain.DocumentNumberValidator)

func (i Importer) importInvalidDocuments(ctx context.Context, request Request) (domain.ImportResult, error) {
	source, err := openSource(request, invalidDocumentSchema, parseInvalidDocument)
	if err != nil {
		return domain.ImportResult{}, err
	}
	return i.runImport(ctx, request, func(tx *postgres.Store) (domain.ImportResult, error) {
		return tx.ImportInvalidDocuments(ctx, source, request.Options)
	})
}

func parseInvalidDocument(t *table) (domain.InvalidDocument, error) {
	return domain.InvalidDocument{
		DocType:      readRequired(t, "doc_type", parseDocumentType),
		DocNumber:    readRequired(t, "doc_number", parseDocumentNumber),
		InvalidSince: readRequired(t, "invalid_since", parseDate),
	}, nil
}

func parseDocumentType(text string) (domain.DocumentType, *domain.Error) {
	if docType := domain.DocumentType(normalizeName(text)); slices.Contains(domain.DocumentTypes, docType) {
		return docType, nil
	}
	var names []string
	for _, docType := range domain.DocumentTypes {
		names = append(names, string(docType))
	}
	return "", newUnknownValueError(names)
}

func newUnknownValueError(allowedValues []string) *domain.Error {
	return domain.NewError(domain.CodeUnknownValue, domain.Params{"values": strings.Join(allowedValues, ", ")})
}
