package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"pozornik/server/internal/api"
	"pozornik/server/internal/config"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/logging"
	"pozornik/server/internal/postgres"
)

// Each route sets its own read and write deadlines; these apply before a request is routed.
const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	shutdownTimeout   = 30 * time.Second
)

func runServe(ctx context.Context, args []string, console console) error {
	if err := refuseArguments(args); err != nil {
		return err
	}
	cfg, err := config.Load()
	if err != nil {
		return err
	}
	if err := checkBackofficeDir(cfg.BackofficeDir); err != nil {
		return err
	}
	files, err := filestore.Open(cfg.DataDir)
	if err != nil {
		return err
	}
	if err := postgres.Migrate(cfg.DatabaseURL); err != nil {
		return err
	}
	store, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	if err := store.InsertDefaultRegistry(ctx, time.Now()); err != nil {
		return err
	}

	logWriter := logging.NewBufferedWriter(console.stderr)
	defer logWriter.Flush()
	logger := slog.New(slog.NewJSONHandler(logWriter, nil))
	server := api.NewServer(api.Dependencies{Config: cfg, Store: store, Files: files, Logger: logger, Now: time.Now})
	jobs, err := buildJobs(cfg, store, server, logger)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR %q: %w", cfg.HTTPAddr, err)
	}
	stopJobs, err := startJobs(jobs, logger)
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	serveErr := serveUntilCanceled(ctx, listener, server, logger)
	return errors.Join(serveErr, stopJobs())
}

func checkBackofficeDir(directory string) error {
	if _, err := os.Stat(filepath.Join(directory, "index.html")); directory != "" && err != nil {
		return fmt.Errorf("BACKOFFICE_DIR %q holds no built back office: %w", directory, err)
	}
	return nil
}

// serveUntilCanceled gives running requests shutdownTimeout to finish after ctx ends.
func serveUntilCanceled(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := httpServer.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		logger.Warn("closing requests that outlasted the shutdown timeout", "timeout", shutdownTimeout.String())
		return httpServer.Close()
	}
	return err
}
