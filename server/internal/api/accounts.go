package api

import (
	"cmp"
	"net/http"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

func (s *Server) listAccounts(w http.ResponseWriter, r *http.Request) error {
	page, pageErr := parseStaffPage(r)
	search, searchErr := parseSearch(r)
	role, roleErr := parseEnumQuery(r, "role", domain.Roles...)
	disabled, disabledErr := parseBoolQuery(r, "disabled")
	if err := cmp.Or(pageErr, searchErr, roleErr, disabledErr); err != nil {
		return err
	}
	filter := domain.AccountFilter{Search: domain.NormalizeAccountEmail(search), Role: role, Disabled: disabled}
	accounts, total, err := s.store.ListAccounts(r.Context(), filter, page)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newPage(accounts, total))
}

func (s *Server) getAccountByID(w http.ResponseWriter, r *http.Request) error {
	account, err := s.store.GetAccount(r.Context(), r.PathValue("id"))
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, account)
}

func (s *Server) createAccount(w http.ResponseWriter, r *http.Request) error {
	var input domain.AccountInput
	if err := decodeJSON(w, r, maxStaffBodyBytes, &input); err != nil {
		return err
	}
	account, err := input.BuildNewAccount()
	if err != nil {
		return err
	}
	err = s.store.InTransaction(r.Context(), func(tx *postgres.Store) (err error) {
		if account, err = tx.CreateAccount(r.Context(), account); err != nil {
			return err
		}
		return tx.RecordAuditEvent(r.Context(), newAuditEvent(r, domain.AuditCreate, account.ID))
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, account)
}

func (s *Server) replaceAccount(w http.ResponseWriter, r *http.Request) error {
	var input domain.AccountInput
	if err := decodeJSON(w, r, maxStaffBodyBytes, &input); err != nil {
		return err
	}
	account, err := input.BuildReplacement(r.PathValue("id"))
	if err != nil {
		return err
	}
	err = s.store.WriteAudited(r.Context(), newAuditEvent(r, domain.AuditUpdate, account.ID), func(tx *postgres.Store) (err error) {
		account, err = tx.ReplaceAccount(r.Context(), account)
		return err
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, account)
}
