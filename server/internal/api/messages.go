package api

import (
	"fmt"
	"net/http"
	"strings"

	"pozornik/server/internal/domain"
)

// message is the reply to an error code. Serbian Latin is derived from sr. {name} stands for
// the error's parameter of that name.
type message struct {
	// status is 422 when omitted.
	status int
	sr     string
	en     string
}

type messageTable map[domain.Code]message

var messageTables = []messageTable{requestMessages, propertyMessages, imageMessages, accountMessages, reportMessages, datasetMessages, contentMessages}

func findMessage(code domain.Code) message {
	for _, table := range messageTables {
		if found, ok := table[code]; ok {
			return found
		}
	}
	return propertyMessages[domain.CodeInvalidFormat]
}

// localize returns the failure's message. Parameter values are never transliterated.
func localize(failure *domain.Error, locale domain.Locale) string {
	found := findMessage(failure.Code)
	var replacements []string
	for name, value := range failure.Params {
		replacements = append(replacements, "{"+name+"}", fmt.Sprint(value))
	}
	return strings.NewReplacer(replacements...).Replace(domain.LocalizedText{Sr: found.sr, En: found.en}.Resolve(locale))
}

var requestMessages = messageTable{
	domain.CodeMalformedRequest: {status: http.StatusBadRequest, sr: "Захтјев није исправан.", en: "The request is malformed."},
	codeInvalidInstallID:        {status: http.StatusBadRequest, sr: "Заглавље X-Install-Id мора бити UUID.", en: "The X-Install-Id header must be a UUID."},
	codeRawBodyRequired:         {status: http.StatusBadRequest, sr: "Пошаљите датотеку као тијело захтјева, а не као multipart.", en: "Send the file as the request body, not as multipart."},
	domain.CodeUnauthorized:     {status: http.StatusUnauthorized, sr: "Пријавите се да бисте наставили.", en: "Sign in to continue."},
	domain.CodeForbidden:        {status: http.StatusForbidden, sr: "Ваш налог нема овлашћење за ову радњу.", en: "Your account is not allowed to do this."},
	domain.CodeNotFound:         {status: http.StatusNotFound, sr: "Није пронађено.", en: "Not found."},
	codeMethodNotAllowed:        {status: http.StatusMethodNotAllowed, sr: "Ова адреса не подржава ту HTTP методу.", en: "This URL does not support that HTTP method."},
	codeRequestTimeout:          {status: http.StatusRequestTimeout, sr: "Слање је трајало предуго. Покушајте поново.", en: "Sending took too long. Try again."},
	domain.CodeStaleRevision:    {status: http.StatusConflict, sr: "Неко је у међувремену измијенио овај запис. Учитајте га поново.", en: "Someone else has changed this record. Reload it."},
	domain.CodeTooLarge:         {status: http.StatusRequestEntityTooLarge, sr: "Садржај је већи од дозвољених {max} {unit}.", en: "The content is over the limit of {max} {unit}."},
	domain.CodeValidationFailed: {sr: "Неки подаци нису исправни. Провјерите унос.", en: "Some details are not valid. Check what you entered."},
	codeRateLimited:             {status: http.StatusTooManyRequests, sr: "Превише захтјева, покушајте касније.", en: "Too many requests, try later."},
	codeInternal:                {status: http.StatusInternalServerError, sr: "Дошло је до грешке на серверу. Покушајте касније.", en: "Something went wrong on the server. Try later."},
	codeUnavailable:             {status: http.StatusServiceUnavailable, sr: "Услуга тренутно није доступна.", en: "The service is unavailable right now."},
}

var propertyMessages = messageTable{
	domain.CodeRequired:          {sr: "Ово поље је обавезно.", en: "This field is required."},
	domain.CodeNotAllowed:        {sr: "Ово поље овдје није дозвољено.", en: "This field is not allowed here."},
	domain.CodeAlreadyExists:     {sr: "Ова вриједност се већ користи.", en: "This value is already in use."},
	domain.CodeInvalidType:       {sr: "Вриједност је погрешног типа.", en: "The value has the wrong type."},
	domain.CodeInvalidFormat:     {sr: "Вриједност није у исправном облику.", en: "The value is not in a valid format."},
	domain.CodeInvalidOption:     {sr: "Изаберите једну од понуђених вриједности.", en: "Choose one of the available values."},
	domain.CodeInvalidDate:       {sr: "Унесите исправан датум.", en: "Enter a valid date."},
	domain.CodeInvalidPhone:      {sr: "Унесите исправан број телефона.", en: "Enter a valid phone number."},
	domain.CodeInvalidEmail:      {sr: "Унесите исправну адресу е-поште.", en: "Enter a valid email address."},
	domain.CodeLatinRequired:     {sr: "Користите латинична слова.", en: "Use Latin letters."},
	domain.CodeInvalidIdentifier: {sr: "Користите само слова и цифре.", en: "Use only letters and digits."},
	domain.CodeInvalidNumber:     {sr: "Унесите број, на примјер 12 или 12,5.", en: "Enter a number, such as 12 or 12.5."},
	domain.CodeTooShort:          {sr: "Најмањи број знакова је {min}.", en: "Enter at least {min} characters."},
	domain.CodeTooLong:           {sr: "Највећи број знакова је {max}.", en: "Enter at most {max} characters."},
	domain.CodeTooMany:           {sr: "Највећи број ставки је {max}.", en: "At most {max} items are allowed."},
	domain.CodeOutOfRange:        {sr: "Вриједност мора бити од {min} до {max}.", en: "The value must be from {min} to {max}."},
}

var imageMessages = messageTable{
	domain.CodeUnsupportedImage: {sr: "Слика мора бити у формату JPEG или PNG.", en: "The image must be a JPEG or PNG file."},
	domain.CodeHEICImage:        {sr: "Формат HEIC није подржан. Сачувајте слику као JPEG или PNG.", en: "HEIC images are not supported. Save the image as JPEG or PNG."},
	domain.CodeCorruptImage:     {sr: "Слика је оштећена и не може се отворити.", en: "The image is damaged and cannot be opened."},
	domain.CodeTooManyPixels:    {status: http.StatusRequestEntityTooLarge, sr: "Слика има више од {max} мегапиксела.", en: "The image has more than {max} megapixels."},
	domain.CodeImageEdgeTooLong: {status: http.StatusRequestEntityTooLarge, sr: "Ширина или висина слике прелази {max} пиксела.", en: "The image is over {max} pixels wide or high."},
}

var accountMessages = messageTable{
	domain.CodeInvalidCredentials: {status: http.StatusUnauthorized, sr: "Погрешна адреса е-поште или лозинка.", en: "Wrong email or password."},
	domain.CodeLastAdmin:          {status: http.StatusConflict, sr: "Мора остати бар један активан администратор.", en: "At least one enabled admin must remain."},
	domain.CodeTooManyBytes:       {sr: "Највећи број бајтова је {max}; ћирилично слово заузима два.", en: "Use at most {max} bytes; a Cyrillic letter takes two."},
}

var reportMessages = messageTable{
	domain.CodeReportConflict:   {status: http.StatusConflict, sr: "Ранија верзија ове пријаве је већ примљена. Измјене пошаљите као нову пријаву.", en: "An earlier version of this report has already arrived. Send the changes as a new report."},
	domain.CodeMessageConflict:  {status: http.StatusConflict, sr: "Ранија верзија ове поруке је већ примљена. Измјене пошаљите као нову поруку.", en: "An earlier version of this message has already arrived. Send the changes as a new message."},
	domain.CodeContactRequired:  {sr: "Унесите број телефона или адресу е-поште.", en: "Enter a phone number or an email address."},
	domain.CodeEmptyPatch:       {sr: "Наведите review_status, assigned_to_me или inbox.", en: "Set review_status, assigned_to_me or inbox."},
	domain.CodeIrreversibleMove: {sr: "Пријава се не може вратити из унутрашње контроле.", en: "A report cannot be moved out of internal affairs."},
	domain.CodeUnknownForm:      {sr: "Ова верзија обрасца не постоји.", en: "This version of the form does not exist."},
}
