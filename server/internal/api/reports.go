package api

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"net/http"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

type reportReceipt struct {
	Reference string `json:"reference"`
}

// createReport tries to store the report first and looks for an earlier copy only after a
// failure, so that a new text report costs one database round trip.
func (s *Server) createReport(w http.ResponseWriter, r *http.Request) error {
	var upload reportUpload
	defer upload.close()
	if err := upload.read(w, r, s.files); err != nil {
		return err
	}
	localIDHash, ok := domain.HashLocalID(upload.submission.LocalID)
	if !ok {
		return domain.NewFieldError("local_id", domain.CodeInvalidFormat, nil)
	}
	// Concurrent copies of one report are serialized, so that they do not exhaust the quota together.
	release, err := s.reportLocks.acquire(r.Context(), localIDHash)
	if err != nil {
		return err
	}
	defer release()

	reference, storeErr := s.storeReport(r, localIDHash, &upload)
	if storeErr == nil {
		return writeJSON(w, http.StatusCreated, reportReceipt{Reference: reference})
	}
	reference, contentHash, err := s.store.GetReportReceipt(r.Context(), localIDHash)
	switch {
	case errors.Is(err, domain.ErrNotFound):
		return storeErr
	case err != nil:
		return err
	case !bytes.Equal(contentHash, upload.contentHash):
		return domain.ErrReportConflict
	default:
		return writeJSON(w, http.StatusOK, reportReceipt{Reference: reference})
	}
}

// storeReport uses one unit of quota only when it succeeds.
func (s *Server) storeReport(r *http.Request, localIDHash domain.LocalIDHash, upload *reportUpload) (reference string, err error) {
	submission, err := s.validateSubmission(r.Context(), upload)
	if err != nil {
		return "", err
	}
	refund, err := s.reserveInstallQuota(r, s.limiters.reports)
	if err != nil {
		return "", err
	}
	defer func() {
		if err != nil {
			refund()
		}
	}()
	photoNames, err := s.writeReportPhotos(r.Context(), localIDHash, upload.photos)
	if err != nil {
		return "", err
	}

	// A client that disconnects now must not leave the outcome of the commit unknown.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(r.Context()), defaultTimeout)
	defer cancel()
	receivedAt := s.now().In(s.config.TimeZone)
	reference, err = s.store.CreateReport(ctx, domain.NewReport{
		ReportSubmission: submission,
		LocalIDHash:      localIDHash,
		ContentHash:      upload.contentHash,
		PhotoNames:       photoNames,
		ReceivedAt:       receivedAt,
		AlertRecipient:   s.getMailbox(submission.SelectInbox()),
	}, func() string { return domain.GenerateReference(receivedAt.Year()) })
	if len(photoNames) > 0 && postgres.IsRolledBack(err) {
		err = errors.Join(err, s.discardReportPhotos(ctx, photoNames))
	}
	return reference, err
}

// validateSubmission returns the normalized submission. A form's answers are checked against
// the version that the citizen filled in, whatever has become of the service since.
func (s *Server) validateSubmission(ctx context.Context, upload *reportUpload) (domain.ReportSubmission, error) {
	submission := upload.submission.Normalize()
	if err := cmp.Or(submission.Validate(upload.photoCount), upload.photoErr); err != nil {
		return submission, err
	}
	if submission.Kind != domain.ReportService {
		return submission, nil
	}
	form, err := s.store.GetFormVersion(ctx, *submission.ServiceID, *submission.ServiceVersion)
	if errors.Is(err, domain.ErrNotFound) {
		return submission, domain.NewFieldError("service_id", domain.CodeUnknownForm, nil)
	}
	if err != nil {
		return submission, err
	}
	submission.Answers, err = domain.NormalizeAnswers(form.Fields, submission.Answers)
	return submission, err
}
