package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

const selectLookupServices = "SELECT id, title, status, config FROM services WHERE kind = 'lookup'"

// GetLookupService returns a lookup of any status, or domain.ErrNotFound.
func (s *Store) GetLookupService(ctx context.Context, id string) (domain.LookupService, error) {
	rows, _ := s.db.Query(ctx, selectLookupServices+" AND id = $1", id)
	service, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[domain.LookupService])
	if err != nil {
		return domain.LookupService{}, fmt.Errorf("select lookup service %q: %w", id, mapNotFound(err))
	}
	return service, nil
}

// ListLookupServices returns the lookups of every status, by id.
func (s *Store) ListLookupServices(ctx context.Context) ([]domain.LookupService, error) {
	rows, _ := s.db.Query(ctx, selectLookupServices+" ORDER BY id")
	services, err := pgx.CollectRows(rows, pgx.RowToStructByName[domain.LookupService])
	if err != nil {
		return nil, fmt.Errorf("select lookup services: %w", err)
	}
	return services, nil
}

// freezeLookupKey must run in the transaction of an import. It keeps editors from changing the
// key fields, and returns domain.ErrStaleRevision if one did so after service was read.
func (s *Store) freezeLookupKey(ctx context.Context, service domain.LookupService) error {
	// A frozen key cannot change, so later imports match no row and do not lock the service.
	_, err := s.db.Exec(ctx,
		"UPDATE services SET is_lookup_key_frozen = true WHERE id = $1 AND NOT is_lookup_key_frozen", service.ID)
	if err != nil {
		return fmt.Errorf("freeze key of lookup service %q: %w", service.ID, err)
	}
	current, err := s.GetLookupService(ctx, service.ID)
	if err != nil {
		return err
	}
	if service.Config.CheckKeyUnchanged(current.Config) != nil {
		return domain.ErrStaleRevision
	}
	return nil
}

func (s *Store) checkFrozenLookupKey(ctx context.Context, service *domain.Service) error {
	var frozen, config domain.LookupConfig
	err := s.db.QueryRow(ctx, "SELECT config FROM services WHERE id = $1 AND is_lookup_key_frozen", service.ID).Scan(&frozen)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("select frozen key of lookup service %q: %w", service.ID, err)
	}
	if err := json.Unmarshal(service.Config, &config); err != nil {
		return fmt.Errorf("decode config of lookup service %q: %w", service.ID, err)
	}
	return config.CheckKeyUnchanged(frozen)
}
