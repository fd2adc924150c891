-- +goose Up
CREATE TABLE profiles (
    id               uuid PRIMARY KEY,
    account_id       uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    display_name     text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 30),
    name_by_language jsonb NOT NULL,
    age_band         text NOT NULL,
    language         text NOT NULL,
    pronoun          text NOT NULL,
    appearance       text NOT NULL CHECK (char_length(appearance) <= 200),
    avatar           jsonb NOT NULL,
    default_moral_id text NOT NULL,
    default_language text NOT NULL,
    is_active        boolean NOT NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX ON profiles (account_id);
CREATE UNIQUE INDEX ON profiles (account_id) WHERE is_active;

CREATE TABLE familiar_items (
    id                uuid PRIMARY KEY,
    profile_id        uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    kind              text NOT NULL,
    label             text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 40),
    label_by_language jsonb NOT NULL,
    relation          text NOT NULL CHECK (char_length(relation) <= 40),
    avatar            jsonb,
    created_at        timestamptz NOT NULL
);
CREATE INDEX ON familiar_items (profile_id);

-- +goose Down
DROP TABLE familiar_items, profiles;
