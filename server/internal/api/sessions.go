package api

import (
	"context"
	"errors"
	"net/http"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/ratelimit"
)

type credentials struct {
	Email    string `json:"email"`
	Password string `json:"password"`
}

type sessionResponse struct {
	Token   string         `json:"token"`
	Account domain.Account `json:"account"`
}

var errInvalidCredentials = domain.NewError(domain.CodeInvalidCredentials, nil)

func (s *Server) createSession(w http.ResponseWriter, r *http.Request) error {
	var input credentials
	if err := decodeJSON(w, r, maxCitizenBodyBytes, &input); err != nil {
		return err
	}
	email, addressKey := domain.NormalizeAccountEmail(input.Email), s.getAddressKey(r)
	refund, err := ratelimit.Reserve(append(
		s.limiters.signIns.buildClaims(addressKey, addressKey+" "+email),
		ratelimit.Claim{Limiter: s.limiters.accountSignIns, Key: email},
	)...)
	if err != nil {
		return err
	}
	account, err := s.verifyCredentials(r.Context(), email, input.Password)
	if !errors.Is(err, errInvalidCredentials) {
		refund()
	}
	if err != nil {
		return err
	}

	event := domain.AuditEvent{AccountID: account.ID, Action: domain.AuditSignIn, Resource: getStaffResource(r), ResourceID: account.ID}
	if err := s.store.RecordAuditEvent(r.Context(), event); err != nil {
		return err
	}
	token, err := s.issueToken(account)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, sessionResponse{Token: token, Account: account})
}

func (s *Server) verifyCredentials(ctx context.Context, email, password string) (domain.Account, error) {
	account, err := s.store.GetAccountByEmail(ctx, email)
	if errors.Is(err, domain.ErrNotFound) {
		// Hashing takes as long as comparing, so the response time does not reveal which emails exist.
		_, _ = domain.HashPassword("")
		return domain.Account{}, errInvalidCredentials
	}
	if err != nil {
		return domain.Account{}, err
	}
	if !account.MatchesPassword(password) || account.Disabled {
		return domain.Account{}, errInvalidCredentials
	}
	return account, nil
}

func (s *Server) getCurrentAccount(w http.ResponseWriter, r *http.Request) error {
	return writeJSON(w, http.StatusOK, getAccount(r))
}
