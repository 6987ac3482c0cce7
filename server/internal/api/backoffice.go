package api

import (
	"io/fs"
	"net/http"
	"os"
	"path"
	"strings"

	"pozornik/server/internal/domain"
)

const backofficePrefix = "/backoffice/"

// Inline styles are allowed because emotion injects them. Protected images are fetched with the token and shown as blob: URLs.
const backofficeContentSecurityPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; " +
	"img-src 'self' blob: data:; font-src 'self' data:; object-src 'none'; base-uri 'none'; " +
	"form-action 'self'; frame-ancestors 'none'"

// serveBackoffice needs no fallback to index.html, because the back office keeps its routes in the URL fragment.
func (s *Server) serveBackoffice(w http.ResponseWriter, r *http.Request) error {
	name := strings.TrimPrefix(r.URL.Path, backofficePrefix)
	if name == "" {
		name = "index.html"
	}
	// DirFS refuses a name that leaves the directory.
	files := os.DirFS(s.config.BackofficeDir)
	if info, err := fs.Stat(files, name); err != nil || info.IsDir() || strings.Contains("/"+name, "/.") {
		return domain.ErrNotFound
	}

	header := w.Header()
	header.Set("Content-Security-Policy", backofficeContentSecurityPolicy)
	header.Set("Cross-Origin-Opener-Policy", "same-origin")
	header.Set("X-Frame-Options", "DENY")
	header.Set("Cache-Control", "no-cache")
	if path.Dir(name) == "assets" {
		// Vite puts a hash of the content in these names.
		header.Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	http.StripPrefix(backofficePrefix, http.FileServerFS(files)).ServeHTTP(w, r)
	return nil
}
