package domain

import (
	"regexp"
	"slices"
	"strconv"
)

// MaxFieldCount limits the fields of one service.
const MaxFieldCount = 40

const (
	maxOptionCount       = 200
	maxOptionValueLength = 100
	maxFieldLabelLength  = 200
	maxFieldHintLength   = 500
	maxAnswerLength      = 4000
)

// Codes of a field definition.
const (
	CodeInvalidFieldName      Code = "invalid_field_name"
	CodeInvalidConditionField Code = "invalid_condition_field"
)

var fieldNamePattern = regexp.MustCompile(`^[a-z][a-z0-9_]{0,39}$`)

// reservedFieldNames are JavaScript object properties, which the app's form state cannot hold.
var reservedFieldNames = []string{"constructor", "prototype"}

// IsValidFieldName reports whether name can be an answer key and a CSV column name.
func IsValidFieldName(name string) bool {
	return fieldNamePattern.MatchString(name)
}

// ValidateFields validates normalized field definitions. The paths of the
// failures are relative to the service's config: "fields", "fields.2.pattern".
func ValidateFields(fields []Field) FieldErrors {
	failures := FieldErrors{}
	switch {
	case len(fields) == 0:
		failures.Add("fields", CodeRequired, nil)
	case len(fields) > MaxFieldCount:
		failures.Add("fields", CodeTooMany, Params{"max": MaxFieldCount})
	default:
		for index, field := range fields {
			failures.Merge("fields."+strconv.Itoa(index), validateField(field, fields[:index]))
		}
	}
	return failures
}

func validateField(field Field, earlierFields []Field) FieldErrors {
	failures := FieldErrors{}
	if !IsValidFieldName(field.Name) {
		failures.Add("name", CodeInvalidFieldName, nil)
	} else if slices.Contains(reservedFieldNames, field.Name) || findFieldIndex(earlierFields, field.Name) >= 0 {
		failures.Add("name", CodeAlreadyExists, nil)
	}
	failures.checkLocalizedText("label", field.Label, maxFieldLabelLength)
	if field.Hint != nil {
		failures.checkLocalizedText("hint", *field.Hint, maxFieldHintLength)
	}
	if field.VisibleWhen != nil {
		checkFieldCondition(failures, *field.VisibleWhen, earlierFields)
	}
	if _, isKnownType := fieldTypes[field.Type]; !isKnownType {
		failures.Add("type", CodeInvalidOption, nil)
		return failures
	}
	checkFieldConstraints(failures, field)
	checkFieldOptions(failures, field)
	return failures
}

func checkFieldCondition(failures FieldErrors, condition FieldCondition, earlierFields []Field) {
	index := findFieldIndex(earlierFields, condition.Field)
	if index < 0 || fieldTypes[earlierFields[index].Type].canEqual == nil {
		failures.Add("visible_when.field", CodeInvalidConditionField, nil)
		return
	}
	if controllingField := earlierFields[index]; !fieldTypes[controllingField.Type].canEqual(controllingField, condition.Equals) {
		failures.Add("visible_when.equals", CodeInvalidOption, nil)
	}
}

func checkFieldConstraints(failures FieldErrors, field Field) {
	if fieldTypes[field.Type].defaultMaxLength == 0 {
		isSetByPath := map[string]bool{
			"min_length": field.MinLength != 0, "max_length": field.MaxLength != 0, "pattern": field.Pattern != "",
		}
		for path, isSet := range isSetByPath {
			if isSet {
				failures.Add(path, CodeNotAllowed, nil)
			}
		}
		return
	}
	if field.MaxLength < 0 || field.MaxLength > maxAnswerLength {
		failures.Add("max_length", CodeOutOfRange, Params{"min": 1, "max": maxAnswerLength})
		return
	}
	failures.checkRange("min_length", field.MinLength, 0, field.getMaxLength())
	if failure := ValidatePattern(field.Pattern, field.getMaxLength()); failure != nil {
		failures["pattern"] = failure
	}
}

func checkFieldOptions(failures FieldErrors, field Field) {
	switch hasOptions := fieldTypes[field.Type].hasOptions; {
	case !hasOptions && len(field.Options) > 0:
		failures.Add("options", CodeNotAllowed, nil)
	case hasOptions && len(field.Options) == 0:
		failures.Add("options", CodeRequired, nil)
	case len(field.Options) > maxOptionCount:
		failures.Add("options", CodeTooMany, Params{"max": maxOptionCount})
	default:
		for index, option := range field.Options {
			path := "options." + strconv.Itoa(index)
			failures.CheckLength(path+".value", option.Value, 1, maxOptionValueLength)
			if findOptionIndex(field, option.Value) < index {
				failures.Add(path+".value", CodeAlreadyExists, nil)
			}
			failures.checkLocalizedText(path+".label", option.Label, maxFieldLabelLength)
		}
	}
}

func findFieldIndex(fields []Field, name string) int {
	return slices.IndexFunc(fields, func(field Field) bool { return field.Name == name })
}
