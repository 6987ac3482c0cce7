package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"

	"pozornik/server/internal/api"
	"pozornik/server/internal/config"
	"pozornik/server/internal/csvimport"
	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
)

func runImport(ctx context.Context, args []string, console console) error {
	request := csvimport.Request{ReportProgress: func(rowCount int) {
		_, _ = fmt.Fprintf(console.stderr, "Read %d rows.\n", rowCount)
	}}
	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	flags.SetOutput(console.stderr)
	flags.BoolVar(&request.Options.Replace, "replace", false, "remove the rows that FILE lacks")
	flags.BoolVar(&request.Options.Force, "force", false, fmt.Sprintf("let --replace remove over %d%% of a list", domain.MaxRemovalPercent))
	flags.StringVar(&request.Encoding, "encoding", "", "encoding of a FILE that is not UTF-8 or UTF-16, such as windows-1250")
	photoDirectory := flags.String("photos", "", "directory of the files that the photo column names")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() != 2 {
		return fmt.Errorf("expected DATASET and FILE after the options, received %q\n\n%s", flags.Args(), usage)
	}
	request.Dataset = flags.Arg(0)

	file, err := openCSVFile(flags.Arg(1))
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	request.File = file
	if *photoDirectory != "" {
		if request.PhotoDirectory, err = os.OpenRoot(*photoDirectory); err != nil {
			return fmt.Errorf("open --photos: %w", err)
		}
		defer func() { _ = request.PhotoDirectory.Close() }()
	}

	result, err := importFile(ctx, request, console)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(console.stdout, "Imported %d rows into %s: %d added, %d updated, %d unchanged, %d removed.\n",
		result.RowCount, request.Dataset, result.AddedCount, result.UpdatedCount, result.UnchangedCount, result.RemovedCount)
	return err
}

func openCSVFile(path string) (*os.File, error) {
	info, err := os.Stat(path)
	if err != nil {
		return nil, fmt.Errorf("open FILE: %w", err)
	}
	if info.Size() > domain.MaxCSVBytes {
		return nil, fmt.Errorf("FILE %q has %d bytes, over the limit of %d MiB", path, info.Size(), domain.MaxCSVBytes>>20)
	}
	return os.Open(path) //nolint:gosec // The operator names the file.
}

func importFile(ctx context.Context, request csvimport.Request, console console) (domain.ImportResult, error) {
	cfg, err := config.Load()
	if err != nil {
		return domain.ImportResult{}, err
	}
	files, err := filestore.Open(cfg.DataDir)
	if err != nil {
		return domain.ImportResult{}, err
	}
	store, err := openCurrentStore(ctx, cfg)
	if err != nil {
		return domain.ImportResult{}, err
	}
	defer store.Close()

	logger := slog.New(slog.NewTextHandler(console.stderr, nil))
	result, err := csvimport.Importer{Store: store, Files: files, Logger: logger, TimeZone: cfg.TimeZone}.Import(ctx, request)
	if errors.Is(err, domain.ErrNotFound) {
		return result, fmt.Errorf("unknown DATASET %q: expected %s, %s or the id of a lookup service",
			request.Dataset, domain.DatasetInvalidDocuments, domain.DatasetViolations)
	}
	if err != nil {
		return result, fmt.Errorf("import %s: %s", request.Dataset, api.DescribeImportError(err))
	}
	return result, nil
}
