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

CREATE TABLE allowance_edits (
  id        TEXT PRIMARY KEY,
  entry_id  TEXT NOT NULL REFERENCES allowance_entries ON DELETE CASCADE,
  old_paid  INTEGER NOT NULL,
  old_spent INTEGER NOT NULL,
  old_note  TEXT,
  new_paid  INTEGER NOT NULL,
  new_spent INTEGER NOT NULL,
  new_note  TEXT,
  edited_by TEXT NOT NULL REFERENCES users,
  edited_at INTEGER NOT NULL
) STRICT;
CREATE INDEX allowance_edits_by_entry ON allowance_edits (entry_id);

-- +goose StatementBegin
CREATE TRIGGER allowance_entries_deleted AFTER DELETE ON allowance_entries BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
