-- Tables whose rows refer to a record of any type, by target_id.

-- +goose Up
CREATE TABLE media (
  key         TEXT PRIMARY KEY,
  uploaded_by TEXT NOT NULL REFERENCES users,
  mime        TEXT NOT NULL,
  file_name   TEXT NOT NULL,
  byte_count  INTEGER NOT NULL,
  width       INTEGER NOT NULL,
  height      INTEGER NOT NULL,
  created_at  INTEGER NOT NULL
) STRICT;
CREATE INDEX media_by_uploader ON media (uploaded_by);

CREATE TABLE attachments (
  media_key   TEXT NOT NULL REFERENCES media,
  target_type TEXT NOT NULL,
  target_id   TEXT NOT NULL,
  PRIMARY KEY (media_key, target_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX attachments_by_target ON attachments (target_id);

-- Keys whose media row is gone and whose files are not yet deleted.
CREATE TABLE file_deletions (media_key TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE comments (
  id          TEXT PRIMARY KEY,
  target_type TEXT NOT NULL,
  target_id   TEXT NOT NULL,
  author_id   TEXT NOT NULL REFERENCES users,
  body        TEXT NOT NULL,
  translation TEXT,
  created_at  INTEGER NOT NULL,
  edited_at   INTEGER
) STRICT;
CREATE INDEX comments_by_target ON comments (target_id, created_at, id);
CREATE INDEX comments_by_author ON comments (author_id);

CREATE TABLE alerts (
  id             TEXT PRIMARY KEY,
  user_id        TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id       TEXT REFERENCES users,
  type           TEXT NOT NULL,
  section        TEXT NOT NULL,
  target_type    TEXT NOT NULL,
  target_id      TEXT NOT NULL,
  comment_id     TEXT REFERENCES comments ON DELETE CASCADE,
  student_id     TEXT REFERENCES students ON DELETE CASCADE,
  session_id     TEXT REFERENCES sessions ON DELETE CASCADE,
  title_korean   TEXT NOT NULL,
  title_english  TEXT NOT NULL,
  detail_korean  TEXT NOT NULL,
  detail_english TEXT NOT NULL,
  urgent         INTEGER NOT NULL,
  read           INTEGER NOT NULL,
  created_at     INTEGER NOT NULL
) STRICT;
CREATE INDEX alerts_by_user ON alerts (user_id, created_at, id);
CREATE INDEX alerts_unread ON alerts (user_id, section, student_id, session_id) WHERE read = 0;
CREATE INDEX alerts_by_target ON alerts (target_id, user_id);
CREATE INDEX alerts_by_comment ON alerts (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX alerts_by_student ON alerts (student_id) WHERE student_id IS NOT NULL;
CREATE INDEX alerts_by_session ON alerts (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX alerts_by_actor ON alerts (actor_id) WHERE actor_id IS NOT NULL;

CREATE TABLE queued_pushes (
  alert_id      TEXT PRIMARY KEY REFERENCES alerts ON DELETE CASCADE,
  due_at        INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX queued_pushes_by_due_time ON queued_pushes (due_at);

CREATE TABLE receipts (
  target_id       TEXT NOT NULL,
  user_id         TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  opened_at       INTEGER NOT NULL,
  last_opened_at  INTEGER NOT NULL,
  acknowledged_at INTEGER,
  PRIMARY KEY (target_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX receipts_by_user ON receipts (user_id);

-- SQLite has no procedures. Inserting an id into this view deletes the rows that refer to it; each
-- target table does so from an AFTER DELETE trigger, which foreign key cascades also fire.
CREATE VIEW deleted_targets (id) AS SELECT NULL WHERE 0;

-- +goose StatementBegin
CREATE TRIGGER delete_target_references INSTEAD OF INSERT ON deleted_targets BEGIN
  DELETE FROM alerts WHERE target_id = new.id;
  DELETE FROM comments WHERE target_id = new.id;
  DELETE FROM attachments WHERE target_id = new.id;
  DELETE FROM receipts WHERE target_id = new.id;
END;

CREATE TRIGGER delete_detached_media AFTER DELETE ON attachments
WHEN NOT EXISTS (SELECT 1 FROM attachments WHERE media_key = old.media_key) BEGIN
  DELETE FROM media WHERE key = old.media_key;
END;

CREATE TRIGGER queue_file_deletion AFTER DELETE ON media BEGIN
  INSERT INTO file_deletions VALUES (old.key);
END;

CREATE TRIGGER students_deleted AFTER DELETE ON students BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
