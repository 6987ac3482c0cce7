package csvimport

import (
	"context"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

const (
	maxPlateTextLength = 40
	maxLocationLength  = 300
	maxSpeedKmh        = 500
	maxFineAmount      = 1_000_000_000
	fineDecimalCount   = 2
	maxPenaltyPoints   = 100
)

var violationSchema = Schema{
	Dataset:         domain.DatasetViolations,
	Title:           domain.LocalizedText{Sr: "Радарски прекршаји", En: "Radar violations"},
	Columns:         []string{"ref", "plate", "occurred_at", "location_text", "speed_kmh", "limit_kmh"},
	OptionalColumns: []string{"photo", "fine_amount", "penalty_points"},
	keyColumns:      []string{"ref"},
}

var (
	parseViolationRef  = newIdentifierParser(domain.ViolationRefValidator)
	parsePlate         = chainParsers(newTextParser(maxPlateTextLength), newIdentifierParser(domain.PlateValidator))
	parseLocation      = newTextParser(maxLocationLength)
	parseSpeed         = newIntegerParser(maxSpeedKmh)
	parseFineAmount    = newDecimalParser(maxFineAmount, fineDecimalCount)
	parsePenaltyPoints = newIntegerParser(maxPenaltyPoints)
)

func (i Importer) importViolations(ctx context.Context, request Request) (domain.ImportResult, error) {
	source, err := openSource(request, violationSchema, func(t *table) (violation domain.Violation, err error) {
		violation = parseViolation(t, i.TimeZone)
		violation.PhotoName, err = i.importPhotoCell(t, request.PhotoDirectory)
		return violation, err
	})
	if err != nil {
		return domain.ImportResult{}, err
	}
	defer i.cleanUpPhotos(ctx)
	return i.runImport(ctx, request, func(tx *postgres.Store) (domain.ImportResult, error) {
		result, releasedNames, err := tx.ImportViolations(ctx, source, request.Options)
		if err != nil {
			return result, err
		}
		return result, i.markPhotos(releasedNames...)
	})
}

func parseViolation(t *table, location *time.Location) domain.Violation {
	parseOccurredAt := func(text string) (time.Time, *domain.Error) { return parseTimestamp(text, location) }
	return domain.Violation{
		Ref:             readRequired(t, "ref", parseViolationRef),
		Plate:           t.getText("plate"),
		NormalizedPlate: readRequired(t, "plate", parsePlate),
		OccurredAt:      readRequired(t, "occurred_at", parseOccurredAt),
		LocationText:    readRequired(t, "location_text", parseLocation),
		SpeedKmh:        readRequired(t, "speed_kmh", parseSpeed),
		LimitKmh:        readRequired(t, "limit_kmh", parseSpeed),
		FineAmount:      readOptional(t, "fine_amount", parseFineAmount),
		PenaltyPoints:   readOptional(t, "penalty_points", parsePenaltyPoints),
	}
}
