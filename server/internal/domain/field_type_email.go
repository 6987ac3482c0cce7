package domain

import "strings"

var emailRules = fieldTypeRules{parse: newFormatParser(IsValidEmail, CodeInvalidEmail), foldKey: strings.ToLower}
