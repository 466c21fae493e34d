-- +goose Up
CREATE TABLE health_notes (
  student_id TEXT PRIMARY KEY REFERENCES students ON DELETE CASCADE,
  allergies  TEXT NOT NULL,
  medication TEXT NOT NULL,
  revision   INTEGER NOT NULL,
  edited_by  TEXT NOT NULL REFERENCES users,
  edited_at  INTEGER NOT NULL
) STRICT;
