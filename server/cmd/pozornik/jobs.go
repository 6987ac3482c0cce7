package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-co-op/gocron/v2"

	"pozornik/server/internal/api"
	"pozornik/server/internal/config"
	"pozornik/server/internal/logging"
	"pozornik/server/internal/mail"
	"pozornik/server/internal/postgres"
)

const (
	mailInterval    = 5 * time.Second
	cleanupInterval = time.Hour
)

// job runs at start and then at each interval. It must be safe to run on several replicas at once.
type job struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

func buildJobs(cfg config.Config, store *postgres.Store, server *api.Server, logger *slog.Logger) ([]job, error) {
	jobs := []job{
		{name: "remove orphan files", interval: cleanupInterval, run: server.RemoveOrphanFiles},
		{name: "remove unused uploads", interval: cleanupInterval, run: server.RemoveUnusedUploads},
		{name: "remove unused violation photos", interval: cleanupInterval, run: server.RemoveUnusedViolationPhotos},
	}
	if cfg.SMTPURL == "" {
		return jobs, nil
	}
	sender, err := mail.NewSender(cfg.SMTPURL, cfg.MailFrom, store, logger)
	if err != nil {
		return nil, err
	}
	sendMail := func(ctx context.Context) error { return sender.SendDue(ctx, time.Now) }
	return append(jobs, job{name: "send mail", interval: mailInterval, run: sendMail}), nil
}

// startJobs returns a function that cancels the running jobs and waits for them.
func startJobs(jobs []job, logger *slog.Logger) (stop func() error, err error) {
	scheduler, err := gocron.NewScheduler()
	if err != nil {
		return nil, fmt.Errorf("create scheduler: %w", err)
	}
	for _, scheduled := range jobs {
		task := gocron.NewTask(func(ctx context.Context) {
			if err := scheduled.run(ctx); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", scheduled.name, logging.RedactError(err))
			}
		})
		_, err := scheduler.NewJob(gocron.DurationJob(scheduled.interval), task,
			gocron.WithSingletonMode(gocron.LimitModeReschedule), gocron.WithStartAt(gocron.WithStartImmediately()))
		if err != nil {
			return nil, fmt.Errorf("schedule job %q: %w", scheduled.name, err)
		}
	}
	scheduler.Start()
	return scheduler.Shutdown, nil
}
