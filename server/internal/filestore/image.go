package filestore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"io"
	"net/http"
	"regexp"

	"golang.org/x/image/draw"

	"pozornik/server/internal/domain"
)

const (
	jpegQuality          = 85
	sniffByteCount       = 512
	maxConcurrentDecodes = 4
	// maxJPEGScanCount bounds decoding time: a scan of a few bytes costs a pass over all pixels.
	// Encoders write about ten.
	maxJPEGScanCount = 500
)

var (
	errCorruptImage = domain.NewError(domain.CodeCorruptImage, nil)
	imageExtensions = map[string]string{"image/jpeg": ".jpg", "image/png": ".png"}
	heicPattern     = regexp.MustCompile(`^(?s:.{4})ftyp(?:hei[cmsx]|hev[cx]|m[is]f1)`)
)

// ImageInfo describes a JPEG or PNG image.
type ImageInfo struct {
	ContentType string
	Extension   string
	Width       int
	Height      int
}

// InspectImage checks the format and pixel count from the header alone, and rewinds source.
func InspectImage(source io.ReadSeeker) (ImageInfo, error) {
	header, err := readPrefix(source, sniffByteCount)
	if err != nil {
		return ImageInfo{}, err
	}
	if heicPattern.Match(header) {
		return ImageInfo{}, domain.NewError(domain.CodeHEICImage, nil)
	}
	contentType := http.DetectContentType(header)
	extension, ok := imageExtensions[contentType]
	if !ok {
		return ImageInfo{}, domain.NewError(domain.CodeUnsupportedImage, nil)
	}
	size, _, err := image.DecodeConfig(source)
	if err != nil || size.Width == 0 || size.Height == 0 {
		return ImageInfo{}, errCorruptImage
	}
	if max(size.Width, size.Height) > domain.MaxImageEdge {
		return ImageInfo{}, domain.NewError(domain.CodeImageEdgeTooLong, domain.Params{"max": domain.MaxImageEdge})
	}
	if size.Width*size.Height > domain.MaxImagePixels {
		return ImageInfo{}, domain.NewError(domain.CodeTooManyPixels, domain.Params{"max": domain.MaxImagePixels / 1_000_000})
	}
	_, err = source.Seek(0, io.SeekStart)
	return ImageInfo{ContentType: contentType, Extension: extension, Width: size.Width, Height: size.Height}, err
}

// ReencodeImage returns source as an upright JPEG without metadata, scaled down to maxEdge
// pixels. It waits until the images being decoded total at most domain.MaxImagePixels.
func (s *Store) ReencodeImage(ctx context.Context, source io.ReadSeeker, maxEdge int) ([]byte, error) {
	info, err := InspectImage(source)
	if err != nil {
		return nil, err
	}
	weight := int64(max(info.Width*info.Height, domain.MaxImagePixels/maxConcurrentDecodes))
	if err := s.decodedPixels.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for image decoder: %w", err)
	}
	defer s.decodedPixels.Release(weight)

	file, err := readPrefix(source, domain.MaxImageBytes)
	if err != nil {
		return nil, err
	}
	if info.ContentType == "image/jpeg" && bytes.Count(file, []byte{markerPrefix, markerStartOfScan}) > maxJPEGScanCount {
		return nil, errCorruptImage
	}
	decoded, _, err := image.Decode(source)
	if err != nil {
		return nil, errCorruptImage
	}
	upright := applyOrientation(scaleDown(decoded, maxEdge), parseOrientation(file))
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, upright, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

// readPrefix returns the first maxBytes of source, and rewinds it.
func readPrefix(source io.ReadSeeker, maxBytes int64) ([]byte, error) {
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	prefix, readErr := io.ReadAll(io.LimitReader(source, maxBytes))
	_, seekErr := source.Seek(0, io.SeekStart)
	return prefix, errors.Join(readErr, seekErr)
}

// scaleDown returns source on a white background, at most maxEdge pixels wide and high. It at
// most halves per step: a larger bilinear step skips pixels, and the kernel scalers allocate
// hundreds of megabytes for a large image.
func scaleDown(source image.Image, maxEdge int) *image.RGBA {
	size := source.Bounds().Size()
	edge := max(size.X, size.Y)
	for nextEdge := edge; ; {
		nextEdge = min(nextEdge, max(maxEdge, nextEdge/2))
		scaled := image.NewRGBA(image.Rect(0, 0, max(1, size.X*nextEdge/edge), max(1, size.Y*nextEdge/edge)))
		draw.Draw(scaled, scaled.Bounds(), image.White, image.Point{}, draw.Src)
		draw.ApproxBiLinear.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Over, nil)
		if nextEdge <= maxEdge {
			return scaled
		}
		source = scaled
	}
}
