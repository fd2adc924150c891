-- +goose Up
CREATE TABLE pdf_exports (
    story_id   uuid PRIMARY KEY REFERENCES stories ON DELETE CASCADE,
    file_key   text NOT NULL,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE pdf_exports;
