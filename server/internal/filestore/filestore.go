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

// areaTemporary holds files that are still being written.
const areaTemporary Area = "tmp"

const directoryMode = 0o700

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
	if !namePattern.MatchString(name) {
		return 0, fmt.Errorf("file name %q does not match %s", name, namePattern)
	}
	areaPath := s.getAreaPath(area)
	if err := createDirectory(areaPath); err != nil {
		return 0, err
	}
	file, err := s.createTemporaryFile()
	if err != nil {
		return 0, err
	}
	size, err := io.Copy(file, content)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), filepath.Join(areaPath, name))
	}
	if err != nil {
		return 0, errors.Join(fmt.Errorf("write file to %s: %w", area, err), os.Remove(file.Name()))
	}
	return size, syncDirectory(areaPath)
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

// Remove deletes the file. A missing file is not an error.
func (s *Store) Remove(area Area, name string) error {
	if !namePattern.MatchString(name) {
		return nil
	}
	if err := os.Remove(filepath.Join(s.getAreaPath(area), name)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// ListOlderThan returns the names of the files in area that were written before cutoff.
func (s *Store) ListOlderThan(area Area, cutoff time.Time) ([]string, error) {
	entries, err := os.ReadDir(s.getAreaPath(area))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var names []string
	for _, entry := range entries {
		// Info fails for a file that was deleted after the directory was read.
		if info, err := entry.Info(); err == nil && info.ModTime().Before(cutoff) {
			names = append(names, entry.Name())
		}
	}
	return names, nil
}

// RemoveTemporaryFiles deletes the partial files that a crash left before cutoff.
func (s *Store) RemoveTemporaryFiles(cutoff time.Time) error {
	names, err := s.ListOlderThan(areaTemporary, cutoff)
	for _, name := range names {
		err = errors.Join(err, s.Remove(areaTemporary, name))
	}
	return err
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
