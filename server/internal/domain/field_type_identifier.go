package domain

// Codes of an identifier.
const (
	CodeLatinRequired     Code = "latin_required"
	CodeInvalidIdentifier Code = "invalid_identifier"
)

var identifierRules = fieldTypeRules{parse: newStringParser(parseIdentifierAnswer), defaultMaxLength: 64}

func parseIdentifierAnswer(_ Field, text string) (string, Code) {
	identifier, isLatin := NormalizeIdentifier(text)
	switch {
	case !isLatin:
		return "", CodeLatinRequired
	case !isLatinAlphanumeric(identifier):
		return "", CodeInvalidIdentifier
	default:
		return identifier, ""
	}
}
