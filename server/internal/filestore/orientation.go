package filestore

import (
	"bytes"
	"encoding/binary"
	"image"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

const (
	markerPrefix      = 0xFF
	markerStartOfScan = 0xDA
	markerAPP1        = 0xE1
	exifPrefix        = "Exif\x00\x00"
	tagOrientation    = 0x0112
	tiffHeaderBytes   = 8
	tiffEntryBytes    = 12
)

// parseOrientation returns the EXIF orientation of the JPEG that starts with header, or 0.
func parseOrientation(header []byte) uint16 {
	for offset := 2; offset+4 <= len(header) && header[offset] == markerPrefix; {
		marker := header[offset+1]
		end := offset + 2 + int(binary.BigEndian.Uint16(header[offset+2:]))
		if marker == markerStartOfScan || end < offset+4 || end > len(header) {
			break
		}
		if tiff, ok := bytes.CutPrefix(header[offset+4:end], []byte(exifPrefix)); ok && marker == markerAPP1 {
			return parseTIFFOrientation(tiff)
		}
		offset = end
	}
	return 0
}

func parseTIFFOrientation(tiff []byte) uint16 {
	if len(tiff) < tiffHeaderBytes {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}
	entryCount, entries := order.Uint16(tiff[directoryOffset:]), tiff[directoryOffset+2:]
	for ; entryCount > 0 && len(entries) >= tiffEntryBytes; entryCount-- {
		if order.Uint16(entries) == tagOrientation {
			return order.Uint16(entries[8:])
		}
		entries = entries[tiffEntryBytes:]
	}
	return 0
}

// applyOrientation rotates and mirrors source as the EXIF orientation 2 to 8 prescribes.
func applyOrientation(source *image.RGBA, orientation uint16) *image.RGBA {
	size := source.Bounds().Size()
	width, height := float64(size.X), float64(size.Y)
	transform, ok := map[uint16]f64.Aff3{
		2: {-1, 0, width, 0, 1, 0},
		3: {-1, 0, width, 0, -1, height},
		4: {1, 0, 0, 0, -1, height},
		5: {0, 1, 0, 1, 0, 0},
		6: {0, -1, height, 1, 0, 0},
		7: {0, -1, height, -1, 0, width},
		8: {0, 1, 0, -1, 0, width},
	}[orientation]
	if !ok {
		return source
	}
	if swapsAxes := transform[0] == 0; swapsAxes {
		size = image.Pt(size.Y, size.X)
	}
	upright := image.NewRGBA(image.Rectangle{Max: size})
	draw.NearestNeighbor.Transform(upright, transform, source, source.Bounds(), draw.Src, nil)
	return upright
}
