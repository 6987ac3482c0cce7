package api

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"runtime/debug"
	"time"

	"pozornik/server/internal/logging"
)

const (
	// errorWriteTimeout is the time left to send an error after the route's timeout.
	errorWriteTimeout = 5 * time.Second
	// statusClientClosedRequest is nginx's status for a request that the client abandoned.
	statusClientClosedRequest = 499
)

// wrapRoute adds what every route shares: deadlines, default headers, access control, error
// mapping and one log record. The record names the route's pattern, because a URL, a header or
// an address can identify a citizen.
func (s *Server) wrapRoute(route route) http.Handler {
	timeout := cmp.Or(route.timeout, defaultTimeout)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		setDefaultHeaders(w.Header())
		recorder := &statusRecorder{ResponseWriter: w}

		err := setDeadlines(w, startTime.Add(timeout))
		if err == nil {
			err = s.callHandler(route, recorder, r.WithContext(ctx))
		}
		switch {
		case err == nil || recorder.status != 0:
		// The read deadline also cancels the context, and that is the server's failure.
		case errors.Is(err, context.Canceled) && time.Since(startTime) < timeout:
			recorder.WriteHeader(statusClientClosedRequest)
		default:
			writeError(recorder, r, err)
		}

		level, attributes := slog.LevelInfo, []slog.Attr{
			slog.String("route", route.pattern),
			slog.Int("status", recorder.status),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		if err != nil && recorder.status == http.StatusInternalServerError {
			level, attributes = slog.LevelError, append(attributes, logging.RedactError(err))
		}
		s.logger.LogAttrs(ctx, level, "request", attributes...)
	})
}

func (s *Server) callHandler(route route, w http.ResponseWriter, r *http.Request) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = describePanic(value)
		}
	}()
	if err := validateURL(r); err != nil {
		return err
	}
	r, err = s.authorize(route.access, r)
	if err != nil {
		return err
	}
	return route.handle(w, r)
}

// describePanic prints only runtime errors, because another value may hold request data.
func describePanic(value any) error {
	if runtimeError, ok := value.(runtime.Error); ok {
		return fmt.Errorf("panic: %w\n%s", runtimeError, debug.Stack())
	}
	return fmt.Errorf("panic with a value of type %T\n%s", value, debug.Stack())
}

func setDefaultHeaders(header http.Header) {
	header.Set("Cache-Control", "no-store")
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Referrer-Policy", "no-referrer")
}

func setDeadlines(w http.ResponseWriter, deadline time.Time) error {
	controller := http.NewResponseController(w)
	return errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline.Add(errorWriteTimeout)))
}

// statusRecorder keeps the status of the response, which is 0 until the header is written.
type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

func (r *statusRecorder) Write(body []byte) (int, error) {
	r.status = cmp.Or(r.status, http.StatusOK)
	return r.ResponseWriter.Write(body)
}

// Unwrap serves http.ResponseController.
func (r *statusRecorder) Unwrap() http.ResponseWriter {
	return r.ResponseWriter
}
