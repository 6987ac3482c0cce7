CREATE TABLE reports (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    reference        text COLLATE "C" NOT NULL UNIQUE,
    local_id_hash    bytea NOT NULL UNIQUE,
    content_hash     bytea NOT NULL,
    kind             text NOT NULL,
    subkind          text,
    inbox            text NOT NULL CHECK (inbox IN ('triage', 'internal_affairs')),
    review_status    text NOT NULL DEFAULT 'received'
                     CHECK (review_status IN ('received', 'in_review', 'closed')),
    assignee_id      text REFERENCES accounts,
    awaiting_reply   boolean NOT NULL DEFAULT false,
    received_at      timestamptz NOT NULL,
    search_terms     tsvector NOT NULL,
    text             text NOT NULL,
    place_text       text,
    lat              double precision,
    lon              double precision,
    event_at         timestamptz,
    created_at       timestamptz,
    contact          jsonb,
    -- No foreign keys: a queued report may name a notice or unit that was deleted since.
    linked_notice_id text,
    unit_id          text,
    service_id       text,
    service_version  integer,
    answers          jsonb,
    photo_names      text[] NOT NULL
);

-- Covers the inbox's filters, so that paging and counting read no table rows.
CREATE INDEX reports_inbox_index ON reports (received_at, id) INCLUDE (inbox, kind, review_status);
CREATE INDEX reports_filter_index ON reports (inbox, review_status, kind);
CREATE INDEX reports_assignee_index ON reports (assignee_id, received_at, id) INCLUDE (inbox, kind, review_status)
    WHERE assignee_id IS NOT NULL;
CREATE INDEX reports_search_index ON reports USING gin (search_terms);

-- Changes after receipt. The first entry of a status history is reports.received_at.
CREATE TABLE report_status_changes (
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    report_id       bigint NOT NULL REFERENCES reports ON DELETE CASCADE,
    status          text NOT NULL,
    changed_at      timestamptz NOT NULL,
    PRIMARY KEY (report_id, sequence_number)
);

-- A message without an author_id is the citizen's.
CREATE TABLE report_messages (
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    report_id       bigint NOT NULL REFERENCES reports ON DELETE CASCADE,
    id              uuid NOT NULL,
    author_id       text REFERENCES accounts,
    text            text NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (report_id, id)
);

CREATE TABLE report_notes (
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    report_id       bigint NOT NULL REFERENCES reports ON DELETE CASCADE,
    id              uuid NOT NULL,
    author_id       text NOT NULL REFERENCES accounts,
    text            text NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (report_id, id)
);

-- A row is written before its file, and deleted by the statement that inserts the report.
-- An old row therefore names a file that no report refers to.
CREATE TABLE pending_report_photos (
    name       text PRIMARY KEY,
    created_at timestamptz NOT NULL
);
