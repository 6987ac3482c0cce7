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
	"pozornik/server/internal/postgres"
)

// PhotoArea holds the violation photos. They are evidence, so they are stored
// unchanged, and are named by their SHA-256, so a repeated import copies nothing.
const PhotoArea filestore.Area = "violation-photos"

// SetViolationPhoto replaces the photo of the violation whose normalized number is ref.
func (i Importer) SetViolationPhoto(ctx context.Context, ref string, image io.ReadSeeker, event domain.AuditEvent) error {
	photos := &photoBatch{importer: i}
	defer photos.removeUnused(ctx)
	return i.Store.InDatasetTransaction(ctx, domain.DatasetViolations, func(tx *postgres.Store) error {
		name, err := photos.write(image)
		if err != nil {
			return err
		}
		releasedNames, err := tx.SetViolationPhoto(ctx, ref, name)
		if err != nil {
			return err
		}
		photos.release(releasedNames)
		return tx.RecordAuditEvent(ctx, event)
	})
}

// photoBatch tracks the files that one transaction wrote or stopped referring
// to. Files are written and removed only under the dataset's lock, because two
// violations can share one file.
type photoBatch struct {
	importer       Importer
	candidateNames []string
}

// importCell stores the file that the current row names, and returns its stored name.
func (b *photoBatch) importCell(t *table, directory *os.Root) (*string, error) {
	path := t.getText("photo")
	if path == "" {
		return nil, nil
	}
	name, err := b.importFile(directory, path)
	if failure, isInvalidPhoto := errors.AsType[*domain.Error](err); isInvalidPhoto {
		t.addProblem("photo", failure)
		return nil, nil
	}
	return &name, err
}

// importFile relies on os.Root, which refuses a path or a symbolic link that leaves directory.
func (b *photoBatch) importFile(directory *os.Root, path string) (string, error) {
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
	return b.write(bytes.NewReader(content))
}

func (b *photoBatch) write(image io.ReadSeeker) (string, error) {
	info, err := filestore.InspectImage(image)
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	if _, err := io.Copy(hash, image); err != nil {
		return "", fmt.Errorf("hash photo: %w", err)
	}
	name := hex.EncodeToString(hash.Sum(nil)) + info.Extension
	if stored, err := b.importer.Files.Open(PhotoArea, name); err == nil {
		return name, stored.Close()
	}
	if _, err := image.Seek(0, io.SeekStart); err != nil {
		return "", fmt.Errorf("rewind photo: %w", err)
	}
	b.candidateNames = append(b.candidateNames, name)
	_, err = b.importer.Files.Write(PhotoArea, name, image)
	return name, err
}

func (b *photoBatch) release(names []string) {
	b.candidateNames = append(b.candidateNames, names...)
}

// removeUnused runs after the transaction, also a cancelled one. It asks the
// database what is in use, so it is right after a commit and after a rollback.
// Its failure is only logged, since the transaction's outcome stands.
func (b *photoBatch) removeUnused(ctx context.Context) {
	if len(b.candidateNames) == 0 {
		return
	}
	ctx = context.WithoutCancel(ctx)
	err := b.importer.Store.InDatasetTransaction(ctx, domain.DatasetViolations, func(tx *postgres.Store) error {
		unusedNames, err := tx.ListUnusedViolationPhotos(ctx, b.candidateNames)
		for _, name := range unusedNames {
			err = errors.Join(err, b.importer.Files.Remove(PhotoArea, name))
		}
		return err
	})
	if err != nil {
		b.importer.Logger.ErrorContext(ctx, "remove unused violation photos", "error", err)
	}
}
