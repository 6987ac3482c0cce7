package api

import (
	"net/http"

	"pozornik/server/internal/domain"
)

var datasetMessages = messageTable{
	domain.CodeDatasetNotImported: {
		status: http.StatusServiceUnavailable,
		sr:     "Ова евиденција још није учитана, па провјера тренутно није могућа.",
		en:     "This list has not been loaded yet, so the check is not possible right now.",
	},

	codeInvalidCSV: {
		sr: "Датотека није исправна и ништа није промијењено. Прва грешка: {problem}",
		en: "The file is not valid, so nothing changed. First error: {problem}",
	},
	domain.CodeNoRows: {sr: "Датотека нема ниједан ред с подацима. Ништа није промијењено.", en: "The file has no data rows. Nothing changed."},
	domain.CodeUnknownEncoding: {
		sr: "Кодирање „{name}“ није познато. Наведите, на примјер, windows-1250 или windows-1251.",
		en: "The encoding “{name}” is unknown. Name one such as windows-1250 or windows-1251.",
	},
	domain.CodeTooManyRemovals: {
		status: http.StatusConflict,
		sr:     "Са листе {list} било би уклоњено {removed_count} од {row_count} редова, више од {max_percent}%. Ако је датотека потпуна, поновите увоз с опцијом force.",
		en:     "This would remove {removed_count} of the {row_count} rows of {list}, over {max_percent}%. If the file is complete, repeat the import with the force option.",
	},
	domain.CodeInvalidEncoding: {
		sr: "Текст није у кодирању UTF-8 или UTF-16. Сачувајте датотеку као „CSV UTF-8“ или наведите кодирање, на примјер windows-1250 или windows-1251.",
		en: "The text is not UTF-8 or UTF-16. Save the file as “CSV UTF-8”, or set the encoding option, such as windows-1250 or windows-1251.",
	},
	domain.CodeBinaryFile: {
		sr: "Датотека садржи нулте бајтове, као радна свеска или UTF-16 без ознаке BOM. Сачувајте је као „CSV UTF-8“.",
		en: "The file has NUL bytes, like a workbook or UTF-16 without a byte order mark. Save it as “CSV UTF-8”.",
	},
	domain.CodeInvalidQuotes: {
		sr: "Наводник није затворен или је на погрешном мјесту. Ставите цијелу ћелију под наводнике и удвостручите оне у њој.",
		en: "A quotation mark is unclosed or misplaced. Quote the whole cell, and double each quotation mark inside it.",
	},
	domain.CodeRowTooLong: {
		sr: "Ред је дужи од {max} MB. Провјерите да ли је неки наводник остао незатворен.",
		en: "The row is longer than {max} MB. Look for an unclosed quotation mark.",
	},
	domain.CodeTooManyCells: {
		sr: "Ред има више ћелија него заглавље. Ћелију која садржи знак за раздвајање колона ставите под наводнике.",
		en: "The row has more cells than the header. Quote each cell that contains the delimiter.",
	},
	domain.CodeMissingColumn: {
		sr: "Ова колона недостаје у заглављу. Обавезне колоне, раздвојене зарезом, тачка-зарезом или табулатором: {columns}.",
		en: "The header lacks this column. Required columns, separated by commas, semicolons or tabs: {columns}.",
	},
	domain.CodeDuplicateColumn: {sr: "Ова колона се понавља у заглављу. Задржите једну.", en: "The header has this column more than once. Keep one."},
	domain.CodeConflictingRows: {
		sr: "Ред {first_line} има исти кључ, а другачије вриједности. Задржите један од та два реда.",
		en: "Line {first_line} has the same key with other values. Keep one of the two rows.",
	},
	domain.CodeEmptyCell:    {sr: "Ћелија је празна, а вриједност је обавезна.", en: "The cell is empty, but a value is required."},
	domain.CodeUnknownValue: {sr: "Дозвољене вриједности: {values}.", en: "Allowed values: {values}."},
	domain.CodeAmbiguousDate: {
		sr: "У овом облику први може бити и дан и мјесец. Упишите датум као 2026-03-12 или 12.03.2026.",
		en: "In this format either the day or the month may come first. Write the date as 2026-03-12 or 12.03.2026.",
	},
	domain.CodeUnreadableDate: {
		sr: "Датум или вријеме не постоји, или је облик непознат. Упишите 2026-03-12 или 12.03.2026, а вријеме као 14:30.",
		en: "The date or time does not exist, or its format is unknown. Write 2026-03-12 or 12.03.2026, and a time as 14:30.",
	},
	domain.CodeAmbiguousNumber: {
		sr: "Тачка или зарез овдје могу одвајати и хиљаде и децимале. Упишите број без одвајања хиљада, на примјер 1234 или 1,23.",
		en: "The separator may mark thousands or decimals. Write the number without a thousands separator, such as 1234 or 1.23.",
	},
	domain.CodeTooManyDecimals: {sr: "Највећи број децимала је {max}.", en: "Use at most {max} decimal places."},
	domain.CodeFormattedAsNumber: {
		sr: "Табеларни програм је ову вриједност претворио у број, па цифре могу бити погрешне. Форматирајте колону као текст и поново извезите податке.",
		en: "A spreadsheet turned this value into a number, so its digits may be wrong. Format the column as text and export the data again.",
	},
	domain.CodePhotoDirectoryMissing: {
		sr: "Фотографије увози само команда pozornik import с опцијом --photos. Употријебите њу или уклоните ову колону.",
		en: "Only the command pozornik import with --photos can import photos. Use it, or remove this column.",
	},
	domain.CodePhotoNotFound: {sr: "У директоријуму с фотографијама нема датотеке с овим именом.", en: "The photo directory has no file of this name."},
	domain.CodePhotoTooLarge: {sr: "Фотографија је већа од {max} MB.", en: "The photo is larger than {max} MB."},
}
