-- +goose Up
ALTER TABLE entitlements
    -- The store's identifier that every period of one subscription shares.
    ADD COLUMN subscription_id text NOT NULL DEFAULT '',
    -- True once a later transaction has replaced this one. It never becomes false again.
    ADD COLUMN is_superseded boolean NOT NULL DEFAULT false,
    -- When to query the store again. NULL means never.
    ADD COLUMN verify_at timestamptz;
CREATE INDEX ON entitlements (store, subscription_id);
CREATE INDEX ON entitlements (verify_at) WHERE verify_at IS NOT NULL;

-- +goose Down
ALTER TABLE entitlements DROP COLUMN subscription_id, DROP COLUMN is_superseded, DROP COLUMN verify_at;
