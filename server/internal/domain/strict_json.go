package domain

import (
	"bytes"
	"encoding/json"
	"reflect"
	"strconv"
	"strings"
)

// maxSchemaErrorCount keeps the reply to a body full of unknown properties small.
const maxSchemaErrorCount = 100

// decodeStrictJSON decodes data into the struct that target points to, and reports whether it could.
// encoding/json alone would stop at the first unknown property or wrong type, and not name its path.
func (f FieldErrors) decodeStrictJSON(path string, data json.RawMessage, target any) bool {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil || value == nil {
		f.Add(path, CodeRequired, nil)
		return false
	}

	previousErrorCount := len(f)
	f.checkSchema(path, value, reflect.TypeOf(target))
	if len(f) > previousErrorCount {
		return false
	}
	if err := json.Unmarshal(data, target); err != nil {
		f.Add(path, CodeInvalidType, nil)
		return false
	}
	return true
}

// checkSchema compares a decoded JSON value with a Go type. null stands for an absent property.
func (f FieldErrors) checkSchema(path string, value any, expected reflect.Type) {
	if expected.Kind() == reflect.Pointer {
		expected = expected.Elem()
	}
	if value == nil || expected.Kind() == reflect.Interface {
		return
	}
	if !isAssignable(value, expected.Kind()) {
		f.addSchemaError(path, CodeInvalidType)
		return
	}
	switch container := value.(type) {
	case []any:
		for index, item := range container {
			f.checkSchema(path+"."+strconv.Itoa(index), item, expected.Elem())
		}
	case map[string]any:
		for name, property := range container {
			if propertyType := findPropertyType(expected, name); propertyType != nil {
				f.checkSchema(path+"."+name, property, propertyType)
			} else {
				f.addSchemaError(path+"."+name, CodeUnknownProperty)
			}
		}
	}
}

func (f FieldErrors) addSchemaError(path string, code Code) {
	if len(f) < maxSchemaErrorCount {
		f.Add(path, code, nil)
	}
}

func isAssignable(value any, kind reflect.Kind) bool {
	switch typed := value.(type) {
	case json.Number:
		_, err := strconv.Atoi(typed.String())
		return kind == reflect.Float64 || (kind == reflect.Int && err == nil)
	case map[string]any:
		return kind == reflect.Struct || kind == reflect.Map
	default:
		return kind == reflect.TypeOf(value).Kind()
	}
}

// findPropertyType returns nil when objectType has no property called name.
func findPropertyType(objectType reflect.Type, name string) reflect.Type {
	if objectType.Kind() == reflect.Map {
		return objectType.Elem()
	}
	for field := range objectType.Fields() {
		if tagName, _, _ := strings.Cut(field.Tag.Get("json"), ","); tagName == name {
			return field.Type
		}
	}
	return nil
}
