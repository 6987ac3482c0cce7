package api

import (
	"net/http"

	"pozornik/server/internal/domain"
)

var contentMessages = messageTable{
	domain.CodeInUse: {
		status: http.StatusConflict,
		sr:     "Други записи зависе од овог. Прво их премјестите.",
		en:     "Other records depend on this one. Move them first.",
	},
	domain.CodeInvalidID: {
		sr: "Користите до 64 мала латинична слова, цифре, цртице и доње црте. Почните словом или цифром.",
		en: "Use up to 64 lower-case Latin letters, digits, dashes and underscores, starting with a letter or digit.",
	},
	domain.CodeReservedID: {
		sr: "Ова ознака припада уграђеном скупу података. Изаберите другу.",
		en: "This id belongs to a built-in dataset. Choose another.",
	},
	domain.CodeImmutable: {
		sr: "Ово се не може мијењати након креирања.",
		en: "This cannot be changed after creation.",
	},
	domain.CodeUnknownReference: {
		sr: "Изабрани запис не постоји.",
		en: "The chosen record does not exist.",
	},
	domain.CodeUnknownProperty: {
		sr: "Ово својство није познато. Провјерите назив или га уклоните.",
		en: "This property is unknown. Check its spelling or remove it.",
	},
	domain.CodeInvalidURL: {
		sr: "Унесите пуну HTTPS адресу, без корисничког имена и лозинке.",
		en: "Enter a full HTTPS address, without a user name or password.",
	},
	domain.CodeUnknownFile: {
		sr: "Датотека није пронађена. Отпремите је поново.",
		en: "The file was not found. Upload it again.",
	},
	domain.CodeImageRequired: {
		sr: "Овдје је дозвољена само слика.",
		en: "Only an image is allowed here.",
	},
	domain.CodeUnsupportedFile: {
		sr: "Отпремите JPEG или PNG слику, PDF или Office документ.",
		en: "Upload a JPEG or PNG image, a PDF or an Office document.",
	},
	domain.CodeInvalidParent: {
		sr: "Изаберите постојећу полицијску управу.",
		en: "Choose an existing directorate.",
	},
	domain.CodeServicePaused: {
		status: http.StatusConflict,
		sr:     "Услуга је привремено обустављена.",
		en:     "This service is paused.",
	},
	domain.CodeInvalidFieldName: {
		sr: "Назив почиње малим словом и садржи до 40 знакова: a–z, 0–9 и _.",
		en: "A name starts with a lower-case letter and has up to 40 characters: a–z, 0–9 and _.",
	},
	domain.CodeInvalidConditionField: {sr: "Наведите раније поље типа select или switch.", en: "Name an earlier select or switch field."},
	domain.CodeInvalidPattern: {
		sr: "Регуларни израз није исправан или користи неподржану синтаксу. Дозвољени су знакови, класе, групе, | и понављања; цртицу у класи ставите на крај.",
		en: "The pattern is malformed or uses unsupported syntax. Use characters, classes, groups, | and repetitions, and put a dash last in a class.",
	},
	domain.CodePatternTooComplex: {
		sr: "Регуларни израз би могао да блокира апликацију. Уклоните угнијежђена понављања или замијените * и + границом као што је {1,10}.",
		en: "The pattern could freeze a phone. Remove nested repetitions, or replace * and + with a bound such as {1,10}.",
	},
	domain.CodeInvalidLookupKey: {
		sr: "Прекидач не може бити поље за претрагу.",
		en: "A switch cannot be a search field.",
	},
	domain.CodeLookupKeyFrozen: {
		sr: "Подаци су већ увезени, па поља за претрагу морају остати: {fields}. За друга поља направите нову услугу.",
		en: "Data was already imported, so the search fields must stay: {fields}. Create a new service for other fields.",
	},
}
