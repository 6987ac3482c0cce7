CREATE TABLE accounts (
    id            text PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    roles         text[] NOT NULL,
    disabled      boolean NOT NULL,
    token_version integer NOT NULL DEFAULT 1,
    revision      bigint NOT NULL DEFAULT 1,
    updated_at    timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE audit_events (
    sequence_number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- Random, because gaps in a sequence would reveal the number of restricted events.
    public_id       bigint NOT NULL DEFAULT floor(random() * 2 ^ 52),
    occurred_at     timestamptz NOT NULL DEFAULT now(),
    account_id      text NOT NULL REFERENCES accounts,
    -- The email at the time of the event, so that editing an account does not rewrite the log.
    account_email   text NOT NULL,
    action          text NOT NULL,
    resource        text NOT NULL,
    resource_id     text NOT NULL,
    restricted      boolean NOT NULL
);

CREATE INDEX audit_events_resource_index ON audit_events (resource, resource_id);
