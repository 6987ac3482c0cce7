package postgres

import (
	"context"
	"embed"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
)

// Migrations holds the numbered SQL files, in the directory "migrations".
//
//go:embed migrations/*.sql
var Migrations embed.FS

// Migrate applies the pending migrations. It accepts a schema that is newer than the binary,
// because migrations are additive.
func Migrate(databaseURL string) (err error) {
	poolConfig, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	latestVersion, err := getLatestVersion()
	if err != nil {
		return err
	}
	files, err := iofs.New(Migrations, "migrations")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	db := stdlib.OpenDB(*poolConfig.ConnConfig)
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), db.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", files, "pgx", driver)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if version, _, err := migrator.Version(); err == nil && version > latestVersion {
		return nil
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema fails unless the database is reachable and has every migration of this binary.
func (s *Store) CheckSchema(ctx context.Context) error {
	latestVersion, err := getLatestVersion()
	if err != nil {
		return err
	}
	// A dirty version has started and not finished.
	var version uint
	err = s.db.QueryRow(ctx, `SELECT version - dirty::int FROM schema_migrations`).Scan(&version)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) && !isViolation(err, pgerrcode.UndefinedTable, "") {
		return fmt.Errorf("read schema version: %w", err)
	}
	if version < latestVersion {
		return fmt.Errorf("schema version is %d, expected %d: run `pozornik migrate`", version, latestVersion)
	}
	return nil
}

func getLatestVersion() (uint, error) {
	entries, err := Migrations.ReadDir("migrations")
	if err != nil {
		return 0, fmt.Errorf("read migrations: %w", err)
	}
	name := entries[len(entries)-1].Name()
	migration, err := source.Parse(name)
	if err != nil {
		return 0, fmt.Errorf("parse migration name %q: %w", name, err)
	}
	return migration.Version, nil
}
