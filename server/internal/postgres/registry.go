package postgres

import (
	"context"
	"fmt"
	"time"

	"pozornik/server/internal/domain"
)

// ServiceGroups is in the order of Home.
var ServiceGroups = &Table[*domain.ServiceGroup]{
	name:    "service_groups",
	columns: "title, sort",
	order:   "sort, id",
}

// Services is in the order of Home. Deleting a service hides it, since drafts and reports refer to its versions.
var Services = &Table[*domain.Service]{
	name: "services",
	columns: "group_id, kind, title, description, icon, color, layout, sort, status, status_message, " +
		"min_app_version, version, config",
	order:         "(SELECT sort FROM service_groups WHERE service_groups.id = group_id), group_id, sort, id",
	beforeWrite:   prepareService,
	afterWrite:    insertFormVersion,
	mapWriteError: mapServiceError,
	retire:        func(service *domain.Service) { service.Status = domain.ServiceHidden },
}

// GetRegistry returns every group and service, hidden ones included.
func (s *Store) GetRegistry(ctx context.Context) (domain.Registry, error) {
	groups, err := ServiceGroups.ListAll(ctx, s, RecordFilter{})
	if err != nil {
		return domain.Registry{}, err
	}
	services, err := Services.ListAll(ctx, s, RecordFilter{})
	return domain.Registry{Groups: groups, Services: services}, err
}

// InsertDefaultRegistry adds the default groups and services whose ids the database
// lacks, and leaves the rest as editors saved them. Replicas may run it concurrently.
func (s *Store) InsertDefaultRegistry(ctx context.Context, now time.Time) error {
	registry, err := domain.ParseDefaultRegistry()
	if err != nil {
		return err
	}
	if err := insertMissingRecords(ctx, s, ServiceGroups, registry.Groups, now); err != nil {
		return err
	}
	return insertMissingRecords(ctx, s, Services, registry.Services, now)
}

// GetFormVersion returns a past or current definition of a form, whatever the
// service's status, or domain.ErrNotFound.
func (s *Store) GetFormVersion(ctx context.Context, serviceID string, version int) (domain.FormConfig, error) {
	var form domain.FormConfig
	// As a bigint, a version that the column cannot hold is not found instead of an error.
	err := s.db.QueryRow(ctx, `SELECT config FROM form_versions WHERE service_id = $1 AND version = $2::bigint`, serviceID, version).Scan(&form)
	if err != nil {
		return domain.FormConfig{}, fmt.Errorf("select version %d of form %q: %w", version, serviceID, mapNotFound(err))
	}
	return form, nil
}

func insertMissingRecords[R domain.Record](ctx context.Context, store *Store, table *Table[R], records []R, now time.Time) error {
	for _, record := range records {
		setRevision(record, 1, now)
		if _, err := table.insertIfAbsent(ctx, store, record); err != nil {
			return err
		}
	}
	return nil
}

func prepareService(ctx context.Context, tx *Store, service, previous *domain.Service) error {
	if err := service.SetVersion(previous); err != nil {
		return err
	}
	if previous != nil && service.Kind == domain.ServiceKindLookup {
		return tx.checkFrozenLookupKey(ctx, service)
	}
	return nil
}

func insertFormVersion(ctx context.Context, tx *Store, service *domain.Service) error {
	if service.Kind != domain.ServiceKindForm {
		return nil
	}
	// The version exists already when the save left the config unchanged.
	_, err := tx.db.Exec(ctx, `
		INSERT INTO form_versions (service_id, version, config, created_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT DO NOTHING`, service.ID, service.Version, service.Config, service.UpdatedAt)
	if err != nil {
		return fmt.Errorf("insert version %d of form %q: %w", service.Version, service.ID, err)
	}
	return nil
}

func mapServiceError(_ *domain.Service, err error) error {
	if isForeignKeyViolation(err, "services_group_fkey") {
		return domain.NewFieldError("group_id", domain.CodeUnknownReference, nil)
	}
	return err
}
