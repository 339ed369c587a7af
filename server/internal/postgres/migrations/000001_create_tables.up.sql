CREATE TABLE datasets (
    name text PRIMARY KEY,
    checksum text NOT NULL
);

-- The keys are computed by the server and compared byte by byte, so no lookup depends on the database's locale.
-- The dataset columns have no foreign key: its trigger would run once for each imported row.
CREATE TABLE dictionary_records (
    dataset text NOT NULL,
    position integer NOT NULL,
    source text NOT NULL,
    language text COLLATE "C" NOT NULL,
    lookup_key text COLLATE "C" NOT NULL,
    sound_key text COLLATE "C" NOT NULL,
    headword text NOT NULL,
    frequency integer NOT NULL,
    entry json NOT NULL
);
CREATE INDEX ON dictionary_records (lookup_key);
CREATE INDEX ON dictionary_records (sound_key);

CREATE TABLE dictionary_inflections (
    dataset text NOT NULL,
    language text COLLATE "C" NOT NULL,
    form_key text COLLATE "C" NOT NULL,
    lemma_key text COLLATE "C" NOT NULL,
    part_of_speech text NOT NULL
);
CREATE INDEX ON dictionary_inflections (form_key);

CREATE TABLE phrases (
    dataset text NOT NULL,
    position integer NOT NULL,
    english text[] NOT NULL,
    written text NOT NULL,
    spoken text NOT NULL,
    variants text[],
    match text NOT NULL,
    note_english text NOT NULL,
    note_persian text NOT NULL,
    PRIMARY KEY (dataset, position)
);
