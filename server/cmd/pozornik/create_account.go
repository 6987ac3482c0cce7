package main

import (
	"bufio"
	"context"
	"flag"
	"fmt"
	"os"
	"strings"

	"golang.org/x/term"

	"pozornik/server/internal/config"
	"pozornik/server/internal/domain"
)

func runCreateAccount(ctx context.Context, args []string, console console) error {
	flags := flag.NewFlagSet("create-account", flag.ContinueOnError)
	flags.SetOutput(console.stderr)
	email := flags.String("email", "", "email address that signs in")
	roles := flags.String("roles", "", fmt.Sprintf("comma-separated roles from %v", domain.Roles))
	if err := flags.Parse(args); err != nil {
		return err
	}
	if err := refuseArguments(flags.Args()); err != nil {
		return err
	}
	cfg, err := config.Load()
	if err != nil {
		return err
	}
	store, err := openCurrentStore(ctx, cfg)
	if err != nil {
		return err
	}
	defer store.Close()

	password, err := readPassword(console)
	if err != nil {
		return fmt.Errorf("read password from standard input: %w", err)
	}
	account, err := domain.AccountInput{Email: *email, Roles: splitRoles(*roles), Password: password}.BuildNewAccount()
	if err != nil {
		return fmt.Errorf("check --email %q, --roles %q (allowed: %v) and the password: %w", *email, *roles, domain.Roles, err)
	}
	if _, err := store.CreateAccount(ctx, account); err != nil {
		return fmt.Errorf("create account %q: %w", account.Email, err)
	}
	_, err = fmt.Fprintf(console.stdout, "Created %s with roles %v.\n", account.Email, account.Roles)
	return err
}

func splitRoles(list string) []domain.Role {
	var roles []domain.Role
	for name := range strings.SplitSeq(list, ",") {
		roles = append(roles, domain.Role(strings.TrimSpace(name)))
	}
	return roles
}

// readPassword reads one line, without echo when standard input is a terminal.
func readPassword(console console) (string, error) {
	if file, ok := console.stdin.(*os.File); ok && term.IsTerminal(int(file.Fd())) {
		_, _ = fmt.Fprint(console.stderr, "Password: ")
		password, err := term.ReadPassword(int(file.Fd()))
		_, _ = fmt.Fprintln(console.stderr)
		return string(password), err
	}
	scanner := bufio.NewScanner(console.stdin)
	scanner.Scan()
	return scanner.Text(), scanner.Err()
}
