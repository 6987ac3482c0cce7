// Package filestore keeps uploaded files under DATA_DIR, and checks and re-encodes images.
package filestore

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"

	"pozornik/server/internal/domain"
)

// Area is a subdirectory of the data directory.
type Area string

// The areas.
const (
	AreaReportPhotos Area = "report-photos"
	// AreaViolationPhotos holds evidence, which is stored unchanged. A file is named by its
	// SHA-256, so a repeated import copies nothing.
	AreaViolationPhotos Area = "violation-photos"
	// AreaViolationPhotoMarkers has an empty file for each violation photo that may be unused.
	AreaViolationPhotoMarkers Area = "violation-photo-markers"
	// AreaUploads holds the images and attachments of editors.
	AreaUploads Area = "uploads"
	// areaTemporary holds files that are still being written.
	areaTemporary Area = "tmp"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

var namePattern = regexp.MustCompile(`^[A-Za-z0-9_-][A-Za-z0-9._-]{0,199}$`)

// Store reads and writes the files of one data directory.
type Store struct {
	directory     string
	decodedPixels *semaphore.Weighted
}

// Open creates directory if it is missing, and fails unless it is writable.
func Open(directory string) (*Store, error) {
	store := &Store{directory: directory, decodedPixels: semaphore.NewWeighted(domain.MaxImagePixels)}
	if err := os.MkdirAll(store.getAreaPath(areaTemporary), directoryMode); err != nil {
		return nil, fmt.Errorf("create DATA_DIR %q: %w", directory, err)
	}
	return store, store.CheckWritable()
}

// CheckWritable fails unless a file can be written to the data directory.
func (s *Store) CheckWritable() error {
	const probe = "probe"
	upload, err := s.Spool(strings.NewReader(probe), int64(len(probe)))
	if err != nil {
		return fmt.Errorf("write to DATA_DIR %q: %w", s.directory, err)
	}
	return upload.Close()
}

// NewName returns a random file name that ends in extension.
func NewName(extension string) string {
	return strings.ToLower(rand.Text()) + extension
}

// Write stores content under name and returns its size. The file appears whole or not at all,
// and is on disk when Write returns.
func (s *Store) Write(area Area, name string, content io.Reader) (int64, error) {
	path, err := s.preparePath(area, name)
	if err != nil {
		return 0, err
	}
	file, err := s.createTemporaryFile()
	if err != nil {
		return 0, err
	}
	size, err := io.Copy(file, content)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), path)
	}
	if err != nil {
		return 0, errors.Join(fmt.Errorf("write file to %s: %w", area, err), os.Remove(file.Name()))
	}
	return size, syncDirectory(filepath.Dir(path))
}

// CreateMarker creates an empty file. It is not synced, so it survives a killed process but
// not always a power failure.
func (s *Store) CreateMarker(area Area, name string) error {
	path, err := s.preparePath(area, name)
	if err != nil {
		return err
	}
	return os.WriteFile(path, nil, fileMode)
}

// Open returns the file for reading, or domain.ErrNotFound.
func (s *Store) Open(area Area, name string) (*os.File, error) {
	if !namePattern.MatchString(name) {
		return nil, domain.ErrNotFound
	}
	file, err := os.OpenInRoot(s.getAreaPath(area), name)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, domain.ErrNotFound
	}
	return file, err
}

// Remove deletes the named files. A missing file is not an error.
func (s *Store) Remove(area Area, names ...string) error {
	var failures []error
	for _, name := range names {
		if !namePattern.MatchString(name) {
			continue
		}
		if err := os.Remove(filepath.Join(s.getAreaPath(area), name)); !errors.Is(err, fs.ErrNotExist) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

// List returns the sorted names of the files in area.
func (s *Store) List(area Area) ([]string, error) {
	entries, err := os.ReadDir(s.getAreaPath(area))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names, nil
}

// RemoveTemporaryFiles deletes the partial files that a crash left before cutoff.
func (s *Store) RemoveTemporaryFiles(cutoff time.Time) error {
	names, err := s.List(areaTemporary)
	for _, name := range names {
		// Stat fails for a file that was renamed after the directory was read.
		info, statErr := os.Stat(filepath.Join(s.getAreaPath(areaTemporary), name))
		if statErr == nil && info.ModTime().Before(cutoff) {
			err = errors.Join(err, s.Remove(areaTemporary, name))
		}
	}
	return err
}

// preparePath returns the path of a file that is about to be created, and creates its area.
func (s *Store) preparePath(area Area, name string) (string, error) {
	if !namePattern.MatchString(name) {
		return "", fmt.Errorf("file name %q does not match %s", name, namePattern)
	}
	return filepath.Join(s.getAreaPath(area), name), createDirectory(s.getAreaPath(area))
}

func (s *Store) getAreaPath(area Area) string {
	return filepath.Join(s.directory, string(area))
}

func (s *Store) createTemporaryFile() (*os.File, error) {
	return os.CreateTemp(s.getAreaPath(areaTemporary), "")
}

func createDirectory(path string) error {
	err := os.Mkdir(path, directoryMode)
	if errors.Is(err, fs.ErrExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(path))
}

// syncDirectory makes the directory's entries survive a power failure.
func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
