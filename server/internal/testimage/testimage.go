// Package testimage builds image files for tests.
package testimage

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// HEIC is the start of a HEIC file.
var HEIC = []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

// EncodeJPEG returns a black JPEG whose top left quarter is white.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, drawImage(width, height), nil))
	return encoded.Bytes()
}

// EncodePNG returns a black PNG whose top left quarter is white.
func EncodePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, drawImage(width, height)))
	return encoded.Bytes()
}

// BuildPNGHeader returns a PNG that declares a size and has no pixel data.
func BuildPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = append(binary.BigEndian.AppendUint32(chunk, height), 8, 2, 0, 0, 0)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...)
}

// InsertMetadata returns jpegFile with an APP1 segment, the kind that holds EXIF and XMP.
func InsertMetadata(jpegFile []byte, payload string) []byte {
	length := binary.BigEndian.AppendUint16(nil, uint16(len(payload)+2)) //nolint:gosec // Payloads are short literals.
	return slices.Concat(jpegFile[:2], []byte{0xFF, 0xE1}, length, []byte(payload), jpegFile[2:])
}

// Pad returns file followed by zero bytes, size bytes in all. Decoders ignore the padding.
func Pad(file []byte, size int) []byte {
	return slices.Concat(file, make([]byte, size-len(file)))
}

func drawImage(width, height int) image.Image {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.White), image.Point{}, draw.Src)
	return canvas
}
