-- +goose Up
CREATE TABLE lessons (
  id            TEXT PRIMARY KEY,
  student_id    TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  teacher_id    TEXT NOT NULL REFERENCES users,
  start_at      INTEGER NOT NULL,
  duration_min  INTEGER NOT NULL,
  room_name     TEXT NOT NULL UNIQUE,
  status        TEXT NOT NULL CHECK (status IN ('scheduled', 'live', 'done', 'cancelled')),
  recording_key TEXT,
  reminded_at   INTEGER,
  created_at    INTEGER NOT NULL
) STRICT;
CREATE INDEX lessons_by_student ON lessons (student_id, start_at, id);
CREATE INDEX lessons_by_teacher ON lessons (teacher_id, start_at, id);
CREATE INDEX lessons_by_start ON lessons (start_at, id);
CREATE INDEX lessons_pending ON lessons (start_at) WHERE status IN ('scheduled', 'live');

-- +goose StatementBegin
CREATE TRIGGER lessons_deleted AFTER DELETE ON lessons BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
