package api

import (
	"bytes"
	"context"
	"errors"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
)

const (
	// maxReportPhotoEdge is the size that the app sends.
	maxReportPhotoEdge = 2048
	// minOrphanAge is far longer than any request, so that no running upload loses its files.
	minOrphanAge = 6 * uploadTimeout
)

// writeReportPhotos re-encodes photos and writes them as pending files, which
// Store.CreateReport confirms. It does none of that for a report that is already stored.
func (s *Server) writeReportPhotos(ctx context.Context, localIDHash domain.LocalIDHash, photos []*filestore.Upload) ([]string, error) {
	if len(photos) == 0 {
		return nil, nil
	}
	if err := s.store.CheckLocalIDUnused(ctx, localIDHash); err != nil {
		return nil, err
	}
	names := make([]string, len(photos))
	for index := range names {
		names[index] = filestore.NewName(domain.ImageExtension)
	}
	if err := s.store.AddPendingPhotos(ctx, names, s.now()); err != nil {
		return nil, err
	}
	for index, photo := range photos {
		if err := s.writeReportPhoto(ctx, names[index], photo); err != nil {
			return nil, errors.Join(err, s.discardReportPhotos(ctx, names))
		}
	}
	return names, nil
}

func (s *Server) writeReportPhoto(ctx context.Context, name string, photo *filestore.Upload) error {
	encoded, err := s.files.ReencodeImage(ctx, photo, maxReportPhotoEdge)
	if err != nil {
		return err
	}
	_, err = s.files.Write(filestore.AreaReportPhotos, name, bytes.NewReader(encoded))
	return err
}

// discardReportPhotos also runs after the request was canceled.
func (s *Server) discardReportPhotos(ctx context.Context, names []string) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), defaultTimeout)
	defer cancel()
	return s.store.DiscardPendingPhotos(ctx, names, func(name string) error {
		return s.files.Remove(filestore.AreaReportPhotos, name)
	})
}

// RemoveOrphanFiles deletes the partial files and report photos that a crash or a lost database
// connection left behind. It deletes only photos that the database lists as pending, so a
// restored or wrong database costs no photo.
func (s *Server) RemoveOrphanFiles(ctx context.Context) error {
	cutoff := s.now().Add(-minOrphanAge)
	names, err := s.store.ListPendingPhotos(ctx, cutoff)
	if err != nil {
		return err
	}
	return errors.Join(s.discardReportPhotos(ctx, names), s.files.RemoveTemporaryFiles(cutoff))
}
