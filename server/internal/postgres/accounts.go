package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// accountColumns is in the order of domain.Account's fields.
const accountColumns = ` id, email, roles, disabled, revision, updated_at, password_hash, token_version `

// CreateAccount stores account under a new id.
func (s *Store) CreateAccount(ctx context.Context, account domain.Account) (domain.Account, error) {
	return s.queryAccount(ctx, `
		INSERT INTO accounts (email, password_hash, roles, disabled) VALUES ($1, $2, $3, $4)
		RETURNING`+accountColumns,
		account.Email, account.PasswordHash, account.Roles, account.Disabled)
}

// GetAccount returns the account with the given id.
func (s *Store) GetAccount(ctx context.Context, id string) (domain.Account, error) {
	return s.queryAccount(ctx, `SELECT`+accountColumns+`FROM accounts WHERE id = $1`, id)
}

// GetAccountByEmail returns the account with the given normalized email.
func (s *Store) GetAccountByEmail(ctx context.Context, email string) (domain.Account, error) {
	return s.queryAccount(ctx, `SELECT`+accountColumns+`FROM accounts WHERE email = $1`, email)
}

// ReplaceAccount overwrites the account at account.Revision, unless no enabled admin would
// remain. An empty PasswordHash keeps the password. A new password or disabling revokes the
// account's tokens.
func (s *Store) ReplaceAccount(ctx context.Context, account domain.Account) (replaced domain.Account, err error) {
	err = s.InTransaction(ctx, func(tx *Store) error {
		// Without the lock, two admins who demote each other would each see the other remain.
		if _, err := tx.db.Exec(ctx, `LOCK TABLE accounts IN SHARE ROW EXCLUSIVE MODE`); err != nil {
			return fmt.Errorf("lock accounts: %w", err)
		}
		current, err := tx.GetAccount(ctx, account.ID)
		if err != nil {
			return err
		}
		if current.Revision != account.Revision {
			return domain.ErrStaleRevision
		}
		replaced, err = tx.queryAccount(ctx, `
			UPDATE accounts
			SET email = $2, roles = $3, disabled = $4,
				password_hash = coalesce(nullif($5, ''), password_hash),
				token_version = token_version + ($4 OR $5 <> '')::int,
				revision = revision + 1, updated_at = now()
			WHERE id = $1
			RETURNING`+accountColumns,
			account.ID, account.Email, account.Roles, account.Disabled, account.PasswordHash)
		if err != nil {
			return err
		}
		return tx.checkAdminRemains(ctx)
	})
	return replaced, err
}

func (s *Store) checkAdminRemains(ctx context.Context) error {
	var exists bool
	err := s.db.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM accounts WHERE $1 = ANY (roles) AND NOT disabled)`,
		domain.RoleAdmin).Scan(&exists)
	if err != nil {
		return fmt.Errorf("find enabled admin: %w", err)
	}
	if !exists {
		return domain.NewError(domain.CodeLastAdmin, nil)
	}
	return nil
}

// ListAccounts returns one page of the matching accounts, ordered by email, and their total.
func (s *Store) ListAccounts(ctx context.Context, filter domain.AccountFilter, page domain.Page) ([]domain.Account, int, error) {
	const matchingAccounts = `
		FROM accounts
		WHERE strpos(email, $1) > 0 AND ($2 = '' OR $2 = ANY (roles)) AND disabled = coalesce($3, disabled)`
	args := []any{filter.Search, filter.Role, filter.Disabled}

	var total int
	if err := s.db.QueryRow(ctx, `SELECT count(*)`+matchingAccounts, args...).Scan(&total); err != nil {
		return nil, 0, fmt.Errorf("count accounts: %w", err)
	}
	rows, _ := s.db.Query(ctx, `SELECT`+accountColumns+matchingAccounts+` ORDER BY email LIMIT $4 OFFSET $5`,
		append(args, page.Size, page.Offset())...)
	accounts, err := pgx.CollectRows(rows, pgx.RowToStructByPos[domain.Account])
	if err != nil {
		return nil, 0, fmt.Errorf("list accounts: %w", err)
	}
	return accounts, total, nil
}

func (s *Store) queryAccount(ctx context.Context, sql string, args ...any) (domain.Account, error) {
	rows, _ := s.db.Query(ctx, sql, args...)
	account, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[domain.Account])
	if isUniqueViolation(err, "accounts_email_key") {
		return domain.Account{}, domain.NewFieldError("email", domain.CodeAlreadyExists, nil)
	}
	if err != nil {
		return domain.Account{}, fmt.Errorf("query account: %w", mapNotFound(err))
	}
	return account, nil
}
