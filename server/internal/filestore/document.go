package filestore

import (
	"fmt"
	"io"
	"strings"
	"sync"

	"github.com/gabriel-vasile/mimetype"

	"pozornik/server/internal/domain"
)

// DocumentContentTypes maps the extension of each accepted document format to its
// content type. Package mime knows most of them only if the host has a MIME database.
var DocumentContentTypes = map[string]string{
	".pdf":  "application/pdf",
	".doc":  "application/msword",
	".xls":  "application/vnd.ms-excel",
	".ppt":  "application/vnd.ms-powerpoint",
	".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
	".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
	".odt":  "application/vnd.oasis.opendocument.text",
	".ods":  "application/vnd.oasis.opendocument.spreadsheet",
	".odp":  "application/vnd.oasis.opendocument.presentation",
}

// The entry that identifies an Office document can be anywhere in its container,
// far past the few kilobytes that mimetype reads by default.
var removeDetectionLimit = sync.OnceFunc(func() { mimetype.SetLimit(0) })

// FileType is what the content of an upload shows it to be.
type FileType struct {
	ContentType string
	Extension   string
}

// IsImage reports whether the content is an image of any format, supported or not.
func (t FileType) IsImage() bool {
	return strings.HasPrefix(t.ContentType, "image/")
}

// DetectFileType identifies an image, a PDF or an Office document by its content, and refuses anything else.
func DetectFileType(upload *Upload) (FileType, error) {
	removeDetectionLimit()
	detected, err := mimetype.DetectReader(io.NewSectionReader(upload, 0, upload.Size))
	if err != nil {
		return FileType{}, fmt.Errorf("detect type of %d-byte upload: %w", upload.Size, err)
	}
	fileType := FileType{ContentType: detected.String(), Extension: detected.Extension()}
	if _, isDocument := DocumentContentTypes[fileType.Extension]; !isDocument && !fileType.IsImage() {
		return FileType{}, domain.NewError(domain.CodeUnsupportedFile, nil)
	}
	return fileType, nil
}
