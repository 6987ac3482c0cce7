package domain

// Limits of an uploaded image.
const (
	MaxImageBytes  = 10 << 20
	MaxImagePixels = 50_000_000
	// MaxImageEdge is JPEG's own limit. A wider PNG would need row buffers as large as the image.
	MaxImageEdge = 65_535
)

// Codes of an uploaded image.
const (
	CodeUnsupportedImage Code = "unsupported_image"
	CodeHEICImage        Code = "heic_image"
	CodeCorruptImage     Code = "corrupt_image"
	CodeTooManyPixels    Code = "too_many_pixels"     // Params: max, in megapixels.
	CodeImageEdgeTooLong Code = "image_edge_too_long" // Params: max.
)

// NewTooLargeError returns the failure of input that is longer than maxBytes.
func NewTooLargeError(maxBytes int64) *Error {
	if maxBytes < 1<<20 {
		return NewError(CodeTooLarge, Params{"max": maxBytes >> 10, "unit": "KB"})
	}
	return NewError(CodeTooLarge, Params{"max": maxBytes >> 20, "unit": "MB"})
}
