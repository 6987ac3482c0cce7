package api

import (
	"archive/zip"
	"bytes"
	"crypto/rand"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/testimage"
)

var samplePDF = []byte("%PDF-1.7\n%%EOF\n")

func formatStaffFileURL(fileURL string) string {
	return strings.Replace(fileURL, "/v1/", "/v1/staff/", 1)
}

// buildZipArchive makes each entry larger than the header that a default content sniffer reads.
func buildZipArchive(t *testing.T, entryNames ...string) []byte {
	t.Helper()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for _, name := range entryNames {
		entry, err := writer.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Store})
		require.NoError(t, err)
		_, err = entry.Write([]byte(strings.Repeat(rand.Text(), 400)))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return archive.Bytes()
}

func TestUploadFile_RemovesImageMetadata(t *testing.T) {
	f := newContentFixture(t)

	stored := f.storeFile(testimage.InsertMetadata(testimage.EncodeJPEG(t, 16, 16), "Artist: Example"))

	require.NotContains(t, string(f.editor.get(formatStaffFileURL(stored.URL)).requireStatus(http.StatusOK).body), "Artist")
}

func TestUploadFile_MakesThumbnail(t *testing.T) {
	f := newContentFixture(t)
	stored := f.storeFile(testimage.EncodePNG(t, 2*maxThumbnailEdge, 100))

	size, err := jpeg.DecodeConfig(bytes.NewReader(f.editor.get(formatStaffFileURL(*stored.ThumbnailURL)).body))

	require.NoError(t, err)
	require.Equal(t, []int{maxThumbnailEdge, 50}, []int{size.Width, size.Height})
}

func TestUploadFile_IdentifiesDocumentByContent(t *testing.T) {
	f := newContentFixture(t)
	for extension, content := range map[string][]byte{
		".pdf":  samplePDF,
		".docx": buildZipArchive(t, "[Content_Types].xml", "_rels/.rels", "word/document.xml"),
		".xlsx": buildZipArchive(t, "[Content_Types].xml", "xl/workbook.xml"),
	} {
		response := f.editor.get(formatStaffFileURL(f.storeFile(content).URL))

		require.Equal(t, filestore.DocumentContentTypes[extension], response.header.Get("Content-Type"))
		require.Equal(t, content, response.body)
	}
}

func TestUploadFile_RefusesOtherContent(t *testing.T) {
	f := newContentFixture(t)
	for content, expected := range map[string]domain.Code{
		"":                                      domain.CodeUnsupportedFile,
		"<html><script></script></html>":        domain.CodeUnsupportedFile,
		string(buildZipArchive(t, "setup.exe")): domain.CodeUnsupportedFile,
		`<svg xmlns="http://www.w3.org/2000/svg"/>`:        domain.CodeUnsupportedImage,
		"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic": domain.CodeHEICImage,
	} {
		require.Equal(t, expected, f.uploadFile([]byte(content)).decodeError().Code)
	}
}

func TestUploadFile_LimitsSize(t *testing.T) {
	f := newContentFixture(t)
	for maxBytes, content := range map[int][]byte{domain.MaxImageBytes: testimage.EncodeJPEG(t, 16, 16), domain.MaxAttachmentBytes: samplePDF} {
		f.uploadFile(testimage.Pad(content, maxBytes)).requireStatus(http.StatusCreated)
		f.uploadFile(testimage.Pad(content, maxBytes+1)).requireStatus(http.StatusRequestEntityTooLarge)
	}
}

func TestCreateArticle_NamesFileThatWasNeverUploaded(t *testing.T) {
	f := newContentFixture(t)

	response := f.editor.post("/v1/staff/articles", buildArticle(object{"image_urls": []string{f.storeImage().URL, "/v1/files/absent.jpg"}}))

	require.Equal(t, []string{"image_urls.1"}, listInvalidPaths(response))
	require.Empty(t, listItems(f.editor.get("/v1/staff/articles")))
}

func TestGetFile_RequiresRevalidation(t *testing.T) {
	f := newContentFixture(t)
	document := f.storeFile(samplePDF)
	f.createRecord("articles", buildArticle(object{"attachments": []object{{"name": buildSerbianText("Образац"), "url": document.URL}}}))

	header := f.citizen.get(document.URL).requireStatus(http.StatusOK).header

	require.Equal(t, "no-cache", header.Get("Cache-Control"))
	f.citizen.withHeader("If-None-Match", header.Get("ETag")).get(document.URL).requireStatus(http.StatusNotModified)
}

func TestGetFile_StaysPublicUntilLastRecordIsWithdrawn(t *testing.T) {
	f := newContentFixture(t)
	image := f.storeImage()
	body := buildSerbianText(`<img src="` + image.URL + `">`)
	f.createRecord("faq", buildFAQItem(object{"id": "sample", "answer_html": body}))
	f.createRecord("services", buildService("page", object{"body_html": body}, nil))

	f.editor.delete("/v1/staff/faq/sample")
	f.citizen.get(image.URL).requireStatus(http.StatusOK)
	f.editor.delete("/v1/staff/services/sample")
	f.citizen.get(image.URL).requireStatus(http.StatusNotFound)
}

func TestRemoveUnusedUploads_RemovesOnlyFilesUnusedForRetentionPeriod(t *testing.T) {
	f := newContentFixture(t)
	unused, inDraft, released := f.storeImage(), f.storeImage(), f.storeImage()
	f.createRecord("articles", buildArticle(object{"status": "draft", "image_urls": []string{inDraft.URL}}))
	f.createRecord("articles", buildArticle(object{"id": "deleted", "image_urls": []string{released.URL}}))
	f.clock.advance(2 * unusedFileRetention)
	editor := f.signIn(domain.RoleEditor)
	editor.delete("/v1/staff/articles/deleted").requireStatus(http.StatusNoContent)

	require.NoError(t, f.server.RemoveUnusedUploads(t.Context()))

	editor.get(formatStaffFileURL(unused.URL)).requireStatus(http.StatusNotFound)
	editor.get(formatStaffFileURL(*unused.ThumbnailURL)).requireStatus(http.StatusNotFound)
	editor.get(formatStaffFileURL(inDraft.URL)).requireStatus(http.StatusOK)
	editor.get(formatStaffFileURL(released.URL)).requireStatus(http.StatusOK)
}

func TestUploadFile_RegistersFileForCleanupBeforeWritingIt(t *testing.T) {
	f := newContentFixture(t)
	require.NoError(t, os.WriteFile(filepath.Join(f.dataDir, string(filestore.AreaUploads)), nil, 0o600))

	f.uploadFile(samplePDF).requireStatus(http.StatusInternalServerError)

	require.Equal(t, 1, pgtest.QueryValue[int](t, f.databaseURL, `SELECT count(*) FROM uploaded_files`))
}
