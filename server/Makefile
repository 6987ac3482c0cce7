# tools/go.mod pins the linter, which keeps its dependencies out of go.mod.
GOLANGCI_LINT = go tool -modfile=tools/go.mod golangci-lint

.PHONY: build test lint

build:
	CGO_ENABLED=0 go build -trimpath -o bin/pozornik ./cmd/pozornik

# Each parallel test holds connections, and PostgreSQL allows 100 by default.
test:
	go test -parallel 8 ./...

lint:
	@unformatted="$$(gofmt -l .)"; test -z "$$unformatted" || { echo "Run gofmt -w on: $$unformatted"; exit 1; }
	$(GOLANGCI_LINT) run ./...
