package api

import (
	"net/http"
	"time"

	"pozornik/server/internal/filestore"
)

// serveFile sends a stored file. Its content type comes from the extension unless already set.
func (s *Server) serveFile(w http.ResponseWriter, r *http.Request, area filestore.Area, name string) error {
	file, err := s.files.Open(area, name)
	if err != nil {
		return err
	}
	http.ServeContent(w, r, name, time.Time{}, file)
	return file.Close()
}
