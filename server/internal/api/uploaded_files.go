package api

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"path"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
)

const (
	maxUploadedImageEdge = 2048
	maxThumbnailEdge     = 480
	// maxUploadBodyBytes leaves room for the multipart framing.
	maxUploadBodyBytes = domain.MaxAttachmentBytes + 64<<10
	// unusedFileRetention gives an editor time to save the record that a file was uploaded for.
	unusedFileRetention = 7 * 24 * time.Hour
)

type storedFileResponse struct {
	URL          string  `json:"url"`
	ThumbnailURL *string `json:"thumbnail_url"`
	ContentType  string  `json:"content_type"`
	SizeBytes    int64   `json:"size_bytes"`
}

func (s *Server) uploadFile(w http.ResponseWriter, r *http.Request) error {
	upload, err := s.spoolFilePart(w, r)
	if err != nil {
		return err
	}
	defer func() { _ = upload.Close() }()
	fileType, err := filestore.DetectFileType(upload)
	if err != nil {
		return err
	}
	name := filestore.NewName(fileType.Extension)
	if fileType.IsImage() {
		name = filestore.NewName(domain.ImageExtension)
	}
	// The row precedes the files, so that RemoveUnusedUploads finds them after a crash.
	if err := s.store.CreateUploadedFile(r.Context(), name, s.now()); err != nil {
		return err
	}
	response, err := s.writeUploadedFile(r.Context(), name, fileType, upload)
	if err == nil {
		err = s.store.RecordAuditEvent(r.Context(), newAuditEvent(r, domain.AuditUpload, name))
	}
	if err != nil {
		return errors.Join(err, s.removeUploadedFile(name))
	}
	return writeJSON(w, http.StatusCreated, response)
}

func (s *Server) writeUploadedFile(
	ctx context.Context, name string, fileType filestore.FileType, upload *filestore.Upload,
) (response storedFileResponse, err error) {
	response = storedFileResponse{URL: domain.FileURLPrefix + name, ContentType: fileType.ContentType}
	if !fileType.IsImage() {
		response.SizeBytes, err = s.files.Write(filestore.AreaUploads, name, upload)
		return response, err
	}
	response.ContentType, response.ThumbnailURL = "image/jpeg", new(domain.FormatThumbnailName(response.URL))
	response.SizeBytes, err = s.writeUploadedImage(ctx, name, upload)
	return response, err
}

func (s *Server) spoolFilePart(w http.ResponseWriter, r *http.Request) (*filestore.Upload, error) {
	if r.ContentLength > maxUploadBodyBytes {
		return nil, domain.NewTooLargeError(domain.MaxAttachmentBytes)
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
	reader, err := r.MultipartReader()
	if err != nil {
		return nil, wrapReadError(err)
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, domain.NewFieldError("file", domain.CodeRequired, nil)
		}
		if err != nil {
			return nil, wrapReadError(err)
		}
		if part.FormName() == "file" {
			return s.files.Spool(requestReader{part}, domain.MaxAttachmentBytes)
		}
	}
}

// writeUploadedImage stores the image and its thumbnail, both without metadata.
func (s *Server) writeUploadedImage(ctx context.Context, name string, upload *filestore.Upload) (sizeBytes int64, err error) {
	if upload.Size > domain.MaxImageBytes {
		return 0, domain.NewTooLargeError(domain.MaxImageBytes)
	}
	image, err := s.files.ReencodeImage(ctx, upload, maxUploadedImageEdge)
	if err != nil {
		return 0, err
	}
	thumbnail, err := s.files.ReencodeImage(ctx, bytes.NewReader(image), maxThumbnailEdge)
	if err != nil {
		return 0, err
	}
	if _, err := s.files.Write(filestore.AreaUploads, domain.FormatThumbnailName(name), bytes.NewReader(thumbnail)); err != nil {
		return 0, err
	}
	return s.files.Write(filestore.AreaUploads, name, bytes.NewReader(image))
}

func (s *Server) getStaffFile(w http.ResponseWriter, r *http.Request) error {
	return s.serveUploadedFile(w, r, r.PathValue("name"))
}

func (s *Server) getPublicFile(w http.ResponseWriter, r *http.Request) error {
	name := r.PathValue("name")
	isPublic, err := s.store.IsFilePublic(r.Context(), domain.ParseOriginalName(name), s.now())
	if err != nil {
		return err
	}
	if !isPublic {
		return domain.ErrNotFound
	}
	// A file never changes, but clients must revalidate so that it disappears with its record.
	w.Header().Set("Cache-Control", "no-cache")
	w.Header().Set("ETag", `"`+name+`"`)
	return s.serveUploadedFile(w, r, name)
}

func (s *Server) serveUploadedFile(w http.ResponseWriter, r *http.Request, name string) error {
	if contentType, isDocument := filestore.DocumentContentTypes[path.Ext(name)]; isDocument {
		w.Header().Set("Content-Type", contentType)
	}
	return s.serveFile(w, r, filestore.AreaUploads, name)
}

// RemoveUnusedUploads deletes the files that no record has referred to for unusedFileRetention.
func (s *Server) RemoveUnusedUploads(ctx context.Context) error {
	names, err := s.store.DeleteUnusedFiles(ctx, s.now().Add(-unusedFileRetention))
	for _, name := range names {
		err = errors.Join(err, s.removeUploadedFile(name))
	}
	return err
}

func (s *Server) removeUploadedFile(name string) error {
	return s.files.Remove(filestore.AreaUploads, name, domain.FormatThumbnailName(name))
}
