package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"pozornik/server/internal/domain"
)

const (
	tokenLifetime = 12 * time.Hour
	tokenAudience = "staff"
)

// access says who may call a route. The zero value admits nobody.
type access struct {
	isPublic bool
	roles    []domain.Role
}

var public = access{isPublic: true}

func allowRoles(roles ...domain.Role) access {
	return access{roles: roles}
}

// tokenClaims holds no roles: they are read on each request, so a change takes effect at once.
type tokenClaims struct {
	jwt.RegisteredClaims
	TokenVersion int `json:"ver"`
}

type accountContextKey struct{}

// getAccount returns the signed-in account of a staff route.
func getAccount(r *http.Request) domain.Account {
	account, _ := r.Context().Value(accountContextKey{}).(domain.Account)
	return account
}

// authorize returns r with the account that getAccount reads.
func (s *Server) authorize(required access, r *http.Request) (*http.Request, error) {
	if required.isPublic {
		return r, nil
	}
	account, err := s.authenticate(r)
	if err != nil {
		return nil, err
	}
	if !account.HasAnyRole(required.roles...) {
		return nil, domain.ErrForbidden
	}
	return r.WithContext(context.WithValue(r.Context(), accountContextKey{}, account)), nil
}

func (s *Server) authenticate(r *http.Request) (domain.Account, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(getBearerToken(r), &claims,
		func(*jwt.Token) (any, error) { return []byte(s.config.SecretKey), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(tokenAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now))
	if err != nil {
		return domain.Account{}, domain.ErrUnauthorized
	}
	account, err := s.store.GetAccount(r.Context(), claims.Subject)
	if err != nil && !errors.Is(err, domain.ErrNotFound) {
		return domain.Account{}, err
	}
	if err != nil || account.Disabled || account.TokenVersion != claims.TokenVersion {
		return domain.Account{}, domain.ErrUnauthorized
	}
	return account, nil
}

func (s *Server) issueToken(account domain.Account) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   account.ID,
			Audience:  jwt.ClaimStrings{tokenAudience},
			ExpiresAt: jwt.NewNumericDate(s.now().Add(tokenLifetime)),
		},
		TokenVersion: account.TokenVersion,
	}).SignedString([]byte(s.config.SecretKey))
}
