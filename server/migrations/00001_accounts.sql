-- +goose Up
CREATE TABLE accounts (
    id                uuid PRIMARY KEY,
    auth_subject      text NOT NULL UNIQUE,
    email             text NOT NULL,
    free_stories_used integer NOT NULL DEFAULT 0 CHECK (free_stories_used BETWEEN 0 AND 3),
    free_talk_used    integer NOT NULL DEFAULT 0 CHECK (free_talk_used BETWEEN 0 AND 3),
    created_at        timestamptz NOT NULL
);

CREATE TABLE provider_identities (
    issuer     text NOT NULL,
    subject    text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX ON provider_identities (account_id);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

-- One row per address: its latest code and its rate limit window.
CREATE TABLE sign_in_codes (
    email_hash     text PRIMARY KEY,
    code_hash      text NOT NULL,
    attempt_count  integer NOT NULL DEFAULT 0,
    expires_at     timestamptz NOT NULL,
    request_count  integer NOT NULL DEFAULT 1,
    window_ends_at timestamptz NOT NULL
);

CREATE TABLE nonces (
    value      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE nonces, sign_in_codes, sessions, provider_identities, accounts;
