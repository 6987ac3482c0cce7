CREATE TABLE articles (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    category text NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'published')),
    published_at timestamptz CHECK (status = 'draft' OR published_at IS NOT NULL),
    title jsonb NOT NULL,
    body_html jsonb NOT NULL,
    image_urls text[] NOT NULL,
    attachments jsonb NOT NULL
);

-- Both cover every filter of a list, so that a deep page or a count reads no table row that it skips.
CREATE INDEX articles_published_at_idx ON articles (published_at DESC, id DESC) INCLUDE (status);
CREATE INDEX articles_category_idx ON articles (category, published_at DESC, id DESC) INCLUDE (status);
CREATE INDEX articles_status_idx ON articles (status, category);
CREATE INDEX articles_search_words_idx ON articles USING gin (search_words);

CREATE TABLE wanted_notices (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    kind text NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'resolved')),
    full_name jsonb NOT NULL,
    birth_year integer,
    photo_url text,
    description jsonb NOT NULL,
    last_seen_text jsonb,
    issued_at date NOT NULL
);

CREATE TABLE faq_items (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    topic jsonb NOT NULL,
    question jsonb NOT NULL,
    answer_html jsonb NOT NULL,
    sort integer NOT NULL
);

CREATE TABLE units (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    type text NOT NULL CHECK (type IN ('directorate', 'station')),
    name jsonb NOT NULL,
    address jsonb NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    phone text NOT NULL,
    parent_id text,
    hours jsonb,
    -- Lets the foreign key guarantee that a parent is, and stays, a directorate.
    parent_type text NOT NULL GENERATED ALWAYS AS ('directorate') STORED,
    UNIQUE (id, type),
    CONSTRAINT units_parent_fkey FOREIGN KEY (parent_id, parent_type) REFERENCES units (id, type)
);

CREATE TABLE media_contacts (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    role jsonb NOT NULL,
    person_title jsonb NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    sort integer NOT NULL
);

CREATE TABLE live_views (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    title jsonb NOT NULL,
    stream_url text NOT NULL,
    kind text NOT NULL,
    refresh_s integer NOT NULL,
    sort integer NOT NULL
);

CREATE TABLE emergency_numbers (
    id text PRIMARY KEY,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    search_words tsvector NOT NULL,
    label jsonb NOT NULL,
    number text NOT NULL,
    icon text NOT NULL,
    color text NOT NULL,
    sort integer NOT NULL
);
