-- +goose Up
-- One row per paid period, keyed by the store's transaction, so that a restore or a replay never
-- resets stories_used_in_period.
CREATE TABLE entitlements (
    id                     uuid PRIMARY KEY,
    account_id             uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    store                  text NOT NULL,
    transaction_id         text NOT NULL,
    tier                   text NOT NULL CHECK (tier IN ('t15', 't30', 't60')),
    period_start           timestamptz NOT NULL,
    period_end             timestamptz NOT NULL,
    stories_used_in_period integer NOT NULL DEFAULT 0 CHECK (stories_used_in_period >= 0),
    UNIQUE (store, transaction_id)
);
CREATE INDEX ON entitlements (account_id, period_end);

-- +goose Down
DROP TABLE entitlements;
