package api

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
)

const violationPhotoURLLifetime = 10 * time.Minute

// buildViolationPhotoURL returns a signed URL that holds neither the violation's number nor its plate.
func (s *Server) buildViolationPhotoURL(name string) string {
	expires := s.now().Add(violationPhotoURLLifetime).Unix()
	return fmt.Sprintf("/v1/violation-photos/%s?expires=%d&signature=%s", name, expires, s.signViolationPhoto(name, expires))
}

// signViolationPhoto prefixes its input, because the same key signs staff tokens.
func (s *Server) signViolationPhoto(name string, expires int64) string {
	mac := hmac.New(sha256.New, []byte(s.config.SecretKey))
	mac.Write(fmt.Appendf(nil, "violation-photo:%d:%s", expires, name))
	return hex.EncodeToString(mac.Sum(nil))
}

// RemoveUnusedViolationPhotos deletes the photos that a killed import left behind.
func (s *Server) RemoveUnusedViolationPhotos(ctx context.Context) error {
	return s.newImporter().RemoveUnusedPhotos(ctx)
}

func (s *Server) getViolationPhoto(w http.ResponseWriter, r *http.Request) error {
	name, query := r.PathValue("name"), r.URL.Query()
	expires, err := strconv.ParseInt(query.Get("expires"), 10, 64)
	if err != nil || s.now().Unix() > expires ||
		!hmac.Equal([]byte(query.Get("signature")), []byte(s.signViolationPhoto(name, expires))) {
		return domain.ErrNotFound
	}
	return s.serveFile(w, r, filestore.AreaViolationPhotos, name)
}

func (s *Server) replaceViolationPhoto(w http.ResponseWriter, r *http.Request) error {
	ref, isLatin := domain.NormalizeIdentifier(r.PathValue("ref"))
	if !isLatin {
		return domain.ErrNotFound
	}
	upload, err := s.spoolBody(r, domain.MaxImageBytes)
	if err != nil {
		return err
	}
	defer func() { _ = upload.Close() }()
	if err := s.newImporter().SetViolationPhoto(r.Context(), ref, upload, newAuditEvent(r, domain.AuditUpload, ref)); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}
