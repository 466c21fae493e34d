-- +goose Up
CREATE TABLE updates (
  id          TEXT PRIMARY KEY,
  student_id  TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  kind        TEXT NOT NULL CHECK (kind IN ('academic', 'life')),
  author_id   TEXT NOT NULL REFERENCES users,
  body        TEXT NOT NULL,
  translation TEXT,
  image_keys  TEXT NOT NULL,
  urgent      INTEGER NOT NULL,
  mood        TEXT,
  meals       TEXT,
  sleep       TEXT,
  health      TEXT,
  speaking    INTEGER,
  listening   INTEGER,
  reading     INTEGER,
  writing     INTEGER,
  created_at  INTEGER NOT NULL,
  edited_at   INTEGER
) STRICT;
CREATE INDEX updates_by_student ON updates (student_id, kind, created_at, id);
CREATE INDEX updates_by_kind ON updates (kind, created_at, id);

-- +goose StatementBegin
CREATE TRIGGER updates_deleted AFTER DELETE ON updates BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
