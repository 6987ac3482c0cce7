// Pozornik is the API server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"pozornik/server/internal/config"
	"pozornik/server/internal/postgres"
)

const usage = `Usage:
  pozornik serve
  pozornik migrate
  pozornik import [--replace] [--force] [--photos DIR] [--encoding NAME] DATASET FILE
  pozornik create-account --email EMAIL --roles ROLE[,ROLE]   (password on standard input)

Settings are environment variables. DATABASE_URL, DATA_DIR and SECRET_KEY are required.`

// console holds a command's standard streams.
type console struct {
	stdin  io.Reader
	stdout io.Writer
	stderr io.Writer
}

var commands = map[string]func(ctx context.Context, args []string, console console) error{
	"serve":          runServe,
	"migrate":        runMigrate,
	"import":         runImport,
	"create-account": runCreateAccount,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	err := runCommand(ctx, os.Args[1:], console{stdin: os.Stdin, stdout: os.Stdout, stderr: os.Stderr})
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "pozornik:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, console console) error {
	if len(args) == 0 {
		return fmt.Errorf("missing command\n\n%s", usage)
	}
	if args[0] == "help" || args[0] == "--help" || args[0] == "-h" {
		_, err := fmt.Fprintln(console.stdout, usage)
		return err
	}
	run, ok := commands[args[0]]
	if !ok {
		return fmt.Errorf("unknown command %q\n\n%s", args[0], usage)
	}
	return run(ctx, args[1:], console)
}

func refuseArguments(args []string) error {
	if len(args) > 0 {
		return fmt.Errorf("unexpected argument %q\n\n%s", args[0], usage)
	}
	return nil
}

// openCurrentStore connects to the database, and refuses one with pending migrations.
func openCurrentStore(ctx context.Context, cfg config.Config) (*postgres.Store, error) {
	store, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if err := store.CheckSchema(ctx); err != nil {
		store.Close()
		return nil, err
	}
	return store, nil
}
