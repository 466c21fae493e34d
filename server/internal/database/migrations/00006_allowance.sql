-- +goose Up
CREATE TABLE allowance_entries (
  id          TEXT PRIMARY KEY,
  student_id  TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  week_start  TEXT NOT NULL,
  paid        INTEGER NOT NULL CHECK (paid >= 0),
  spent       INTEGER NOT NULL CHECK (spent >= 0),
  balance     INTEGER NOT NULL CHECK (balance >= 0),
  note        TEXT,
  recorded_by TEXT NOT NULL REFERENCES users,
  created_at  INTEGER NOT NULL,
  UNIQUE (student_id, week_start)
) STRICT;

-- +goose StatementBegin
CREATE TRIGGER allowance_entries_deleted AFTER DELETE ON allowance_entries BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
