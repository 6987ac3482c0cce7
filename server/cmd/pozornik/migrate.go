package main

import (
	"context"
	"fmt"

	"pozornik/server/internal/config"
	"pozornik/server/internal/postgres"
)

func runMigrate(_ context.Context, args []string, console console) error {
	if err := refuseArguments(args); err != nil {
		return err
	}
	cfg, err := config.Load()
	if err != nil {
		return err
	}
	if err := postgres.Migrate(cfg.DatabaseURL); err != nil {
		return err
	}
	_, err = fmt.Fprintln(console.stdout, "The schema is up to date.")
	return err
}
