package csvimport

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/logging"
	"pozornik/server/internal/postgres"
)

// Violation photos are written and removed only under the dataset's lock, because two violations
// can share one file. A photo gets a marker before it is written and before a row stops referring
// to it, so RemoveUnusedPhotos finds what a killed process left and never deletes any other photo.

// SetViolationPhoto replaces the photo of the violation whose normalized number is ref.
func (i Importer) SetViolationPhoto(ctx context.Context, ref string, image io.ReadSeeker, event domain.AuditEvent) error {
	defer i.cleanUpPhotos(ctx)
	return i.Store.InDatasetTransaction(ctx, domain.DatasetViolations, func(tx *postgres.Store) error {
		name, err := i.writePhoto(image)
		if err != nil {
			return err
		}
		releasedNames, err := tx.SetViolationPhoto(ctx, ref, name)
		if err != nil {
			return err
		}
		if err := i.markPhotos(releasedNames...); err != nil {
			return err
		}
		return tx.RecordAuditEvent(ctx, event)
	})
}

// RemoveUnusedPhotos deletes the marked photos that no violation refers to, and the markers.
func (i Importer) RemoveUnusedPhotos(ctx context.Context) error {
	markedNames, err := i.Files.List(filestore.AreaViolationPhotoMarkers)
	if err != nil || len(markedNames) == 0 {
		return err
	}
	return i.Store.InDatasetTransaction(ctx, domain.DatasetViolations, func(tx *postgres.Store) error {
		unusedNames, err := tx.ListUnusedViolationPhotos(ctx, markedNames)
		if err != nil {
			return err
		}
		if err := i.Files.Remove(filestore.AreaViolationPhotos, unusedNames...); err != nil {
			return err
		}
		return i.Files.Remove(filestore.AreaViolationPhotoMarkers, markedNames...)
	})
}

// cleanUpPhotos runs after a transaction, also a canceled one. Its failure is only logged, since
// the transaction's outcome stands and the markers remain.
func (i Importer) cleanUpPhotos(ctx context.Context) {
	if err := i.RemoveUnusedPhotos(context.WithoutCancel(ctx)); err != nil {
		i.Logger.ErrorContext(ctx, "remove unused violation photos", logging.RedactError(err))
	}
}

func (i Importer) markPhotos(names ...string) error {
	for _, name := range names {
		if err := i.Files.CreateMarker(filestore.AreaViolationPhotoMarkers, name); err != nil {
			return fmt.Errorf("mark photo %q: %w", name, err)
		}
	}
	return nil
}

// importPhotoCell stores the file that the current row names, and returns its stored name.
func (i Importer) importPhotoCell(t *table, directory *os.Root) (*string, error) {
	path := t.getText("photo")
	if path == "" {
		return nil, nil
	}
	name, err := i.importPhotoFile(directory, path)
	if failure, isInvalidPhoto := errors.AsType[*domain.Error](err); isInvalidPhoto {
		t.addProblem("photo", failure)
		return nil, nil
	}
	return &name, err
}

// importPhotoFile relies on os.Root, which refuses a path or a symbolic link that leaves directory.
func (i Importer) importPhotoFile(directory *os.Root, path string) (string, error) {
	if directory == nil {
		return "", domain.NewError(domain.CodePhotoDirectoryMissing, nil)
	}
	path = strings.ReplaceAll(path, `\`, "/")
	info, err := directory.Stat(path)
	if err != nil || !info.Mode().IsRegular() {
		return "", domain.NewError(domain.CodePhotoNotFound, nil)
	}
	if info.Size() > domain.MaxImageBytes {
		return "", domain.NewError(domain.CodePhotoTooLarge, domain.Params{"max": domain.MaxImageBytes >> 20})
	}
	content, err := directory.ReadFile(path)
	if err != nil {
		return "", fmt.Errorf("read photo: %w", err)
	}
	return i.writePhoto(bytes.NewReader(content))
}

func (i Importer) writePhoto(image io.ReadSeeker) (string, error) {
	info, err := filestore.InspectImage(image)
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	if _, err := io.Copy(hash, image); err != nil {
		return "", fmt.Errorf("hash photo: %w", err)
	}
	name := hex.EncodeToString(hash.Sum(nil)) + info.Extension
	if stored, err := i.Files.Open(filestore.AreaViolationPhotos, name); err == nil {
		return name, stored.Close()
	}
	if _, err := image.Seek(0, io.SeekStart); err != nil {
		return "", fmt.Errorf("rewind photo: %w", err)
	}
	if err := i.markPhotos(name); err != nil {
		return "", err
	}
	_, err = i.Files.Write(filestore.AreaViolationPhotos, name, image)
	return name, err
}
