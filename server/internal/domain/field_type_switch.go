package domain

var switchRules = fieldTypeRules{
	parse:    parseSwitchAnswer,
	canEqual: func(_ Field, value any) bool { return value == true || value == false },
	format:   formatSwitchAnswer,
}

// parseSwitchAnswer treats a required switch as a consent, which must be on.
func parseSwitchAnswer(field Field, value any) (any, Code) {
	isOn, isBool := value.(bool)
	switch {
	case value != nil && !isBool:
		return nil, CodeInvalidType
	case field.Required && !isOn:
		return nil, CodeRequired
	default:
		return isOn, ""
	}
}

func formatSwitchAnswer(_ Field, answer any, locale Locale) string {
	if answer == true {
		return LocalizedText{Sr: "Да", En: "Yes"}.Resolve(locale)
	}
	return LocalizedText{Sr: "Не", En: "No"}.Resolve(locale)
}
