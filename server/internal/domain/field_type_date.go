package domain

import (
	"fmt"
	"time"
)

const displayDateLayout = "02.01.2006."

var dateRules = fieldTypeRules{parse: newFormatParser(isCalendarDate, CodeInvalidDate), format: formatDateAnswer}

func isCalendarDate(text string) bool {
	_, err := time.Parse(time.DateOnly, text)
	return err == nil
}

func formatDateAnswer(_ Field, answer any, _ Locale) string {
	text := fmt.Sprint(answer)
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return text
	}
	return date.Format(displayDateLayout)
}
