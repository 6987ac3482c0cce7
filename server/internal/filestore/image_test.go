package filestore

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/testimage"
)

// EXIF segments with one entry, whose orientation is the %c.
const (
	bigEndianEXIF    = "Exif\x00\x00MM\x00*\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00%c\x00\x00"
	littleEndianEXIF = "Exif\x00\x00II*\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00%c\x00\x00\x00"
)

func reencodeFile(t *testing.T, file []byte, maxEdge int) image.Image {
	t.Helper()
	encoded, err := openStore(t).ReencodeImage(t.Context(), bytes.NewReader(file), maxEdge)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	return decoded
}

func getBrightness(picture image.Image, point image.Point) int {
	return int(color.GrayModel.Convert(picture.At(point.X, point.Y)).(color.Gray).Y)
}

func TestInspectImage_LimitsPixelsTo50Million(t *testing.T) {
	_, insideErr := InspectImage(bytes.NewReader(testimage.BuildPNGHeader(10_000, 5000)))
	_, outsideErr := InspectImage(bytes.NewReader(testimage.BuildPNGHeader(10_000, 5001)))

	assert.NoError(t, insideErr)
	assert.ErrorIs(t, outsideErr, domain.NewError(domain.CodeTooManyPixels, nil))
}

func TestInspectImage_LimitsEdgeTo65535Pixels(t *testing.T) {
	_, insideErr := InspectImage(bytes.NewReader(testimage.BuildPNGHeader(65_535, 1)))
	_, outsideErr := InspectImage(bytes.NewReader(testimage.BuildPNGHeader(65_536, 1)))

	assert.NoError(t, insideErr)
	assert.ErrorIs(t, outsideErr, domain.NewError(domain.CodeImageEdgeTooLong, nil))
}

func TestReencodeImage_LimitsJPEGScanCount(t *testing.T) {
	file := testimage.EncodeJPEG(t, 8, 8)
	scanStart, scanEnd := bytes.Index(file, []byte{markerPrefix, markerStartOfScan}), len(file)-2
	repeatScan := func(count int) []byte {
		return slices.Concat(file[:scanStart], bytes.Repeat(file[scanStart:scanEnd], count), file[scanEnd:])
	}

	_, insideErr := openStore(t).ReencodeImage(t.Context(), bytes.NewReader(repeatScan(maxJPEGScanCount)), 8)
	_, outsideErr := openStore(t).ReencodeImage(t.Context(), bytes.NewReader(repeatScan(maxJPEGScanCount+1)), 8)

	assert.NoError(t, insideErr)
	assert.ErrorIs(t, outsideErr, errCorruptImage)
}

func TestReencodeImage_AppliesOrientation(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	for orientation, expected := range map[rune]struct{ size, whiteCorner image.Point }{
		1: {landscape, image.Pt(0, 0)},
		2: {landscape, image.Pt(63, 0)},
		3: {landscape, image.Pt(63, 31)},
		4: {landscape, image.Pt(0, 31)},
		5: {portrait, image.Pt(0, 0)},
		6: {portrait, image.Pt(31, 0)},
		7: {portrait, image.Pt(31, 63)},
		8: {portrait, image.Pt(0, 63)},
	} {
		for _, format := range []string{bigEndianEXIF, littleEndianEXIF} {
			file := testimage.InsertMetadata(testimage.EncodeJPEG(t, 64, 32), fmt.Sprintf(format, orientation))

			actual := reencodeFile(t, file, 64)

			assert.Equal(t, expected.size, actual.Bounds().Size(), "orientation %d", orientation)
			assert.Greater(t, getBrightness(actual, expected.whiteCorner), 240, "orientation %d", orientation)
		}
	}
}

func TestReencodeImage_ScalesDownOnly(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{
		{1000, 500}: {100, 50},
		{1, 1000}:   {1, 100},
		{40, 20}:    {40, 20},
	} {
		assert.Equal(t, expected, reencodeFile(t, testimage.EncodePNG(t, size.X, size.Y), 100).Bounds().Size())
	}
}

func TestReencodeImage_MakesTransparencyWhite(t *testing.T) {
	var transparent bytes.Buffer
	require.NoError(t, png.Encode(&transparent, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, 255, getBrightness(reencodeFile(t, transparent.Bytes(), 100), image.Point{}))
}

func TestReencodeImage_WaitsWhileDecodersAreBusy(t *testing.T) {
	store := openStore(t)
	require.True(t, store.decodedPixels.TryAcquire(domain.MaxImagePixels))
	ctx, cancel := context.WithCancel(t.Context())
	go cancel()

	_, err := store.ReencodeImage(ctx, bytes.NewReader(testimage.EncodePNG(t, 8, 8)), 100)

	assert.ErrorIs(t, err, context.Canceled)
}

func FuzzParseOrientation(f *testing.F) {
	segment := fmt.Sprintf(bigEndianEXIF, 6)
	for length := range len(segment) {
		f.Add(testimage.InsertMetadata([]byte("\xFF\xD8"), segment[:length]))
	}
	f.Fuzz(func(t *testing.T, header []byte) {
		assert.NotPanics(t, func() { parseOrientation(header) })
	})
}
