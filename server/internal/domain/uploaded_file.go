package domain

import (
	"regexp"
	"strings"
	"time"
)

// Codes of uploaded files.
const (
	CodeUnknownFile     Code = "unknown_file"
	CodeImageRequired   Code = "image_required"
	CodeUnsupportedFile Code = "unsupported_file"
)

const (
	// MaxAttachmentBytes limits an uploaded document.
	MaxAttachmentBytes = 25 << 20
	// FileURLPrefix precedes the name of an uploaded file in its public URL.
	FileURLPrefix = "/v1/files/"
	// ImageExtension ends the name of every uploaded image, since each is re-encoded as JPEG.
	ImageExtension = ".jpg"

	thumbnailSuffix = ".thumbnail" + ImageExtension
)

var fileURLPattern = regexp.MustCompile(`^` + FileURLPrefix + `[A-Za-z0-9_-]{1,100}\.[a-z]{3,4}$`)

// FileReference is one use of an uploaded file.
type FileReference struct {
	// Path is the property that holds the file's URL.
	Path string
	Name string
}

// FileUsage lists the files of a record.
type FileUsage struct {
	References []FileReference
	// PublicFrom is when citizens may first read the files. It is nil while the record is not published.
	PublicFrom *time.Time
}

func (u *FileUsage) addURL(path, fileURL string) {
	u.References = append(u.References, FileReference{Path: path, Name: strings.TrimPrefix(fileURL, FileURLPrefix)})
}

func (u *FileUsage) addHTMLImages(path string, body LocalizedText) {
	for _, imageURL := range extractImageURLs(body.Sr) {
		u.addURL(path+".sr", imageURL)
	}
	for _, imageURL := range extractImageURLs(body.En) {
		u.addURL(path+".en", imageURL)
	}
}

// FormatThumbnailName returns the name or URL of the thumbnail of an image, given the image's own.
func FormatThumbnailName(imageName string) string {
	return strings.TrimSuffix(imageName, ImageExtension) + thumbnailSuffix
}

// ParseOriginalName returns the name of the image that a thumbnail was made from. Any other name is unchanged.
func ParseOriginalName(name string) string {
	if stem, isThumbnail := strings.CutSuffix(name, thumbnailSuffix); isThumbnail {
		return stem + ImageExtension
	}
	return name
}

func (f FieldErrors) checkFileURL(path, fileURL string) {
	if !fileURLPattern.MatchString(fileURL) {
		f.Add(path, CodeUnknownFile, nil)
	}
}

func (f FieldErrors) checkImageURL(path, imageURL string) {
	f.checkFileURL(path, imageURL)
	if !strings.HasSuffix(imageURL, ImageExtension) {
		f.Add(path, CodeImageRequired, nil)
	}
}
