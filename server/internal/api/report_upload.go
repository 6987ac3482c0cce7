package api

import (
	"cmp"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
)

const (
	maxMultipartOverheadBytes = 64 << 10
	maxReportUploadBytes      = maxCitizenBodyBytes + domain.MaxReportPhotoCount*domain.MaxImageBytes + maxMultipartOverheadBytes
)

// reportUpload is a received, unvalidated report.
type reportUpload struct {
	submission  domain.ReportSubmission
	contentHash []byte
	photos      []*filestore.Upload
	// photoCount includes the photos that were not kept.
	photoCount int
	// photoErr waits for validation, because a repeated report is acknowledged whatever its photos are.
	photoErr error
}

// read consumes the whole body even after a failure: a client that is still sending sees a
// closed connection instead of the reply, and would retry for ever.
func (u *reportUpload) read(w http.ResponseWriter, r *http.Request, files *filestore.Store) error {
	if r.ContentLength > maxReportUploadBytes {
		return domain.NewTooLargeError(maxReportUploadBytes)
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxReportUploadBytes)
	defer func() { _, _ = io.Copy(io.Discard, r.Body) }()

	parts, err := r.MultipartReader()
	if err != nil {
		return errMalformedRequest
	}
	for {
		part, err := parts.NextPart()
		// A wrapped io.EOF is a body that ends before its closing boundary.
		if err == io.EOF {
			break
		}
		if err != nil {
			return wrapReadError(err)
		}
		if err := u.readPart(part, files); err != nil {
			return err
		}
	}
	if u.contentHash == nil {
		return newMalformedFieldError("report", domain.CodeRequired)
	}
	return nil
}

func (u *reportUpload) readPart(part *multipart.Part, files *filestore.Store) error {
	switch name := part.FormName(); {
	case name == "report" && u.contentHash == nil:
		return u.readSubmission(requestReader{part})
	case name == "photos":
		u.readPhoto(requestReader{part}, files)
		return nil
	default:
		return newMalformedFieldError(name, domain.CodeNotAllowed)
	}
}

func (u *reportUpload) readSubmission(part io.Reader) error {
	content, err := io.ReadAll(io.LimitReader(part, maxCitizenBodyBytes+1))
	if err != nil {
		return err
	}
	if len(content) > maxCitizenBodyBytes {
		return domain.NewTooLargeError(maxCitizenBodyBytes)
	}
	if err := unmarshalJSON(content, &u.submission); err != nil {
		return err
	}
	u.contentHash, err = hashCanonicalJSON(content)
	return err
}

func (u *reportUpload) readPhoto(part io.Reader, files *filestore.Store) {
	u.photoCount++
	if u.photoCount > domain.MaxReportPhotoCount {
		return
	}
	photo, err := files.Spool(part, domain.MaxImageBytes)
	if err == nil {
		u.photos = append(u.photos, photo)
	}
	u.photoErr = cmp.Or(u.photoErr, err)
}

func (u *reportUpload) close() {
	for _, photo := range u.photos {
		_ = photo.Close() // The file is unlinked, so a failed close loses nothing.
	}
}

// hashCanonicalJSON returns a hash that does not depend on white space or key order.
func hashCanonicalJSON(content []byte) ([]byte, error) {
	var value any
	decodeErr := json.Unmarshal(content, &value)
	canonical, encodeErr := json.Marshal(value)
	if errors.Join(decodeErr, encodeErr) != nil {
		return nil, errMalformedRequest
	}
	hash := sha256.Sum256(canonical)
	return hash[:], nil
}
