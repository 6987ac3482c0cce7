-- In the tables that editors manage, each column is named after its property in the staff API.
-- Localized text is jsonb: {"sr": "...", "en": "..."}.

CREATE TABLE service_groups (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    title jsonb NOT NULL,
    sort integer NOT NULL
);

CREATE TABLE services (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    group_id text NOT NULL CONSTRAINT services_group_fkey REFERENCES service_groups,
    kind text NOT NULL,
    title jsonb NOT NULL,
    description jsonb,
    icon text NOT NULL,
    color text NOT NULL,
    layout text NOT NULL,
    sort integer NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'paused', 'hidden')),
    status_message jsonb,
    min_app_version text,
    version integer NOT NULL,
    config jsonb NOT NULL,
    is_lookup_key_frozen boolean NOT NULL DEFAULT false
);

-- Rows are only ever inserted: a draft on a phone may name any past version.
CREATE TABLE form_versions (
    service_id text NOT NULL REFERENCES services,
    version integer NOT NULL,
    config jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (service_id, version)
);

CREATE TABLE uploaded_files (
    name text PRIMARY KEY,
    -- The upload, or the last time that a record released the file.
    last_used_at timestamptz NOT NULL
);

CREATE TABLE file_references (
    record_table text NOT NULL,
    record_id text NOT NULL,
    file_name text NOT NULL REFERENCES uploaded_files,
    -- NULL while the record is a draft, resolved or hidden.
    public_from timestamptz,
    PRIMARY KEY (record_table, record_id, file_name)
);

CREATE INDEX file_references_file_name_idx ON file_references (file_name, public_from);
