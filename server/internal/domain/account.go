package domain

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
)

// Role grants access to a set of staff routes.
type Role string

// The staff roles.
const (
	RoleEditor          Role = "editor"
	RoleTriage          Role = "triage"
	RoleInternalAffairs Role = "internal_affairs"
	RoleAdmin           Role = "admin"
)

// Roles lists every role.
var Roles = []Role{RoleEditor, RoleTriage, RoleInternalAffairs, RoleAdmin}

// Limits of a password. bcrypt reads no more than MaxPasswordBytes.
const (
	MinPasswordLength = 12
	MaxPasswordBytes  = 72
)

// Codes of accounts and sessions.
const (
	CodeInvalidCredentials Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	CodeLastAdmin          Code = "last_admin"
	CodeTooManyBytes       Code = "too_many_bytes" // Params: max.
)

// Account is a staff member's login.
type Account struct {
	ID           string    `json:"id"`
	Email        string    `json:"email"`
	Roles        []Role    `json:"roles"`
	Disabled     bool      `json:"disabled"`
	Revision     int       `json:"revision"`
	UpdatedAt    time.Time `json:"updated_at"`
	PasswordHash string    `json:"-"`
	// TokenVersion increases to revoke every token issued so far.
	TokenVersion int `json:"-"`
}

// HasAnyRole reports whether the account holds at least one of roles.
func (a Account) HasAnyRole(roles ...Role) bool {
	return slices.ContainsFunc(a.Roles, func(role Role) bool { return slices.Contains(roles, role) })
}

// MatchesPassword reports whether password is the account's.
func (a Account) MatchesPassword(password string) bool {
	err := bcrypt.CompareHashAndPassword([]byte(a.PasswordHash), []byte(password))
	return err == nil && len(password) <= MaxPasswordBytes
}

// AccountFilter selects accounts. A zero field matches every account.
type AccountFilter struct {
	Search   string
	Role     Role
	Disabled *bool
}

// AccountInput is the content of a request that creates or replaces an account.
type AccountInput struct {
	Email    string `json:"email"`
	Roles    []Role `json:"roles"`
	Disabled bool   `json:"disabled"`
	Password string `json:"password"`
	Revision int    `json:"revision"`
}

// BuildNewAccount validates the input of a new account and hashes its password.
func (input AccountInput) BuildNewAccount() (Account, error) {
	failures := FieldErrors{}
	if input.Password == "" {
		failures.Add("password", CodeRequired, nil)
	}
	return input.buildAccount(failures)
}

// BuildReplacement validates the input that replaces account id. The result's PasswordHash is
// empty when the input keeps the current password.
func (input AccountInput) BuildReplacement(id string) (Account, error) {
	failures := FieldErrors{}
	if input.Revision == 0 {
		failures.Add("revision", CodeRequired, nil)
	}
	account, err := input.buildAccount(failures)
	account.ID = id
	return account, err
}

func (input AccountInput) buildAccount(failures FieldErrors) (Account, error) {
	account := Account{
		Email:    NormalizeAccountEmail(input.Email),
		Roles:    slices.Compact(slices.Sorted(slices.Values(input.Roles))),
		Disabled: input.Disabled,
		Revision: input.Revision,
	}
	if !IsValidEmail(account.Email) {
		failures.Add("email", CodeInvalidEmail, nil)
	}
	if len(account.Roles) == 0 {
		failures.Add("roles", CodeRequired, nil)
	}
	for _, role := range account.Roles {
		checkOption(failures, "roles", role, Roles...)
	}
	if input.Password != "" && CountCharacters(input.Password) < MinPasswordLength {
		failures.Add("password", CodeTooShort, Params{"min": MinPasswordLength})
	}
	if len(input.Password) > MaxPasswordBytes {
		failures.Add("password", CodeTooManyBytes, Params{"max": MaxPasswordBytes})
	}
	if err := failures.Err(); err != nil || input.Password == "" {
		return account, err
	}
	var err error
	account.PasswordHash, err = HashPassword(input.Password)
	return account, err
}

// HashPassword returns the bcrypt hash of password.
func HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// NormalizeAccountEmail returns the form in which account emails are stored and compared.
func NormalizeAccountEmail(email string) string {
	return strings.ToLower(NormalizeText(email))
}
