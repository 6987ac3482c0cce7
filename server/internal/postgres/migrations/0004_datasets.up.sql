-- A list has a row here only after its first import.
CREATE TABLE dataset_lists (
    dataset text NOT NULL,
    name text NOT NULL,
    row_count integer NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (dataset, name)
);

-- Keys are only compared for equality, so they use the fastest collation.
CREATE TABLE invalid_documents (
    doc_type text COLLATE "C" NOT NULL,
    doc_number text COLLATE "C" NOT NULL,
    invalid_since date NOT NULL,
    PRIMARY KEY (doc_type, doc_number)
);

CREATE TABLE violations (
    ref text COLLATE "C" PRIMARY KEY,
    plate text NOT NULL,
    normalized_plate text NOT NULL,
    occurred_at timestamptz NOT NULL,
    location_text text NOT NULL,
    speed_kmh integer NOT NULL,
    limit_kmh integer NOT NULL,
    fine_amount numeric(12, 2),
    penalty_points integer,
    photo_name text COLLATE "C"
);

CREATE INDEX violations_photo_name_index ON violations (photo_name) WHERE photo_name IS NOT NULL;

-- service_id has no foreign key: a service is never deleted, and the key would be checked once per imported row.
CREATE TABLE lookup_rows (
    service_id text COLLATE "C" NOT NULL,
    key_hash bytea NOT NULL,
    result_values jsonb NOT NULL,
    PRIMARY KEY (service_id, key_hash)
);
