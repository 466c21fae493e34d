-- +goose Up
CREATE TABLE threads (
  id                TEXT PRIMARY KEY,
  student_id        TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  category          TEXT NOT NULL CHECK (category IN ('question', 'request')),
  title             TEXT NOT NULL,
  body              TEXT NOT NULL,
  image_key         TEXT,
  status            TEXT NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
  created_by        TEXT NOT NULL REFERENCES users,
  created_at        INTEGER NOT NULL,
  edited_at         INTEGER,
  last_activity_at  INTEGER NOT NULL,
  -- The time at which the thread last became open, or first got a parent's message.
  opened_at         INTEGER NOT NULL,
  -- NULL while only staff have written.
  parent_message_at INTEGER
) STRICT;
CREATE INDEX threads_by_student ON threads (student_id, last_activity_at, id);
CREATE INDEX threads_by_status ON threads (status, opened_at, id);
CREATE INDEX threads_by_activity ON threads (last_activity_at, id);
CREATE INDEX threads_by_status_activity ON threads (status, last_activity_at, id);
-- The expression is the sort key of a thread that needs an answer, as the inbox query spells it.
CREATE INDEX threads_by_wait ON threads (status, CAST(9223372036854775807 - opened_at AS INTEGER), id);

-- +goose StatementBegin
CREATE TRIGGER threads_deleted AFTER DELETE ON threads BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
