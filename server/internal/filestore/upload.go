package filestore

import (
	"errors"
	"fmt"
	"io"
	"os"

	"pozornik/server/internal/domain"
)

// Upload is received content that waits on disk, not in memory, to be checked.
// Close releases it.
type Upload struct {
	*os.File
	Size int64
}

// Spool copies content to an Upload, or fails with too_large after maxBytes. The file is
// unlinked before it is written, so that a crash leaves no unchecked content behind.
func (s *Store) Spool(content io.Reader, maxBytes int64) (*Upload, error) {
	file, err := s.createTemporaryFile()
	if err != nil {
		return nil, fmt.Errorf("spool upload: %w", err)
	}
	upload := &Upload{File: file}
	if err := upload.fill(content, maxBytes); err != nil {
		return nil, errors.Join(fmt.Errorf("spool upload: %w", err), file.Close())
	}
	return upload, nil
}

func (u *Upload) fill(content io.Reader, maxBytes int64) (err error) {
	if err := os.Remove(u.Name()); err != nil {
		return err
	}
	if u.Size, err = io.Copy(u.File, io.LimitReader(content, maxBytes+1)); err != nil {
		return err
	}
	if u.Size > maxBytes {
		return domain.NewTooLargeError(maxBytes)
	}
	_, err = u.Seek(0, io.SeekStart)
	return err
}
