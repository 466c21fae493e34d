-- +goose Up
CREATE TABLE notices (
  id         TEXT PRIMARY KEY,
  session_id TEXT REFERENCES sessions ON DELETE CASCADE,
  title      TEXT NOT NULL,
  body       TEXT NOT NULL,
  pinned     INTEGER NOT NULL,
  urgent     INTEGER NOT NULL,
  created_by TEXT NOT NULL REFERENCES users,
  created_at INTEGER NOT NULL,
  edited_at  INTEGER
) STRICT;
CREATE INDEX notices_by_session ON notices (session_id, created_at, id);
CREATE INDEX notices_pinned_first ON notices (pinned, created_at, id);

-- The latest reminder to a parent about an update or a notice.
CREATE TABLE receipt_reminders (
  target_id   TEXT NOT NULL,
  user_id     TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  reminded_at INTEGER NOT NULL,
  PRIMARY KEY (target_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX receipt_reminders_by_user ON receipt_reminders (user_id);

-- +goose StatementBegin
CREATE TRIGGER delete_target_reminders INSTEAD OF INSERT ON deleted_targets BEGIN
  DELETE FROM receipt_reminders WHERE target_id = new.id;
END;

CREATE TRIGGER notices_deleted AFTER DELETE ON notices BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
