-- +goose Up
-- id is the Idempotency-Key of the start. A row identifies no child and no story.
CREATE TABLE talk_uses (
    id          uuid NOT NULL,
    account_id  uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    activity_id text NOT NULL,
    started_at  timestamptz NOT NULL,
    PRIMARY KEY (account_id, id)
);

-- +goose Down
DROP TABLE talk_uses;
