-- +goose Up
CREATE TABLE documents (
  id          TEXT PRIMARY KEY,
  student_id  TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  type        TEXT NOT NULL,
  title       TEXT NOT NULL,
  file_key    TEXT NOT NULL,
  mime        TEXT NOT NULL,
  uploaded_by TEXT NOT NULL REFERENCES users,
  created_at  INTEGER NOT NULL
) STRICT;
CREATE INDEX documents_by_student ON documents (student_id, created_at, id);
CREATE INDEX documents_by_time ON documents (created_at, id);

-- +goose StatementBegin
CREATE TRIGGER documents_deleted AFTER DELETE ON documents BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
