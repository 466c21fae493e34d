-- +goose Up
CREATE TABLE missions (
  id              TEXT PRIMARY KEY,
  session_id      TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  week_no         INTEGER NOT NULL CHECK (week_no BETWEEN 1 AND 17),
  title           TEXT NOT NULL,
  body            TEXT NOT NULL,
  attachment_keys TEXT NOT NULL,
  opens_at        INTEGER NOT NULL,
  due_at          INTEGER NOT NULL,
  created_by      TEXT NOT NULL REFERENCES users,
  created_at      INTEGER NOT NULL,
  UNIQUE (session_id, week_no)
) STRICT;

CREATE TABLE submissions (
  id           TEXT PRIMARY KEY,
  mission_id   TEXT NOT NULL REFERENCES missions ON DELETE CASCADE,
  student_id   TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  answer       TEXT NOT NULL,
  image_keys   TEXT NOT NULL,
  status       TEXT NOT NULL CHECK (status IN ('not_started', 'submitted', 'reviewed')),
  score        INTEGER CHECK (score BETWEEN 0 AND 100),
  feedback     TEXT,
  submitted_at INTEGER,
  reviewed_at  INTEGER,
  UNIQUE (mission_id, student_id)
) STRICT;
CREATE INDEX submissions_by_student ON submissions (student_id, status);

-- +goose StatementBegin
CREATE TRIGGER missions_deleted AFTER DELETE ON missions BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER submissions_deleted AFTER DELETE ON submissions BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
