-- +goose Up
CREATE TABLE sessions (
  id               TEXT PRIMARY KEY,
  name             TEXT NOT NULL,
  camp_start       TEXT NOT NULL,
  camp_end         TEXT NOT NULL,
  home_school_end  TEXT NOT NULL,
  camp_lat         REAL NOT NULL,
  camp_lng         REAL NOT NULL,
  time_zone        TEXT NOT NULL,
  address          TEXT NOT NULL,
  emergency_phone  TEXT NOT NULL,
  weekly_allowance INTEGER NOT NULL,
  created_at       INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_start ON sessions (camp_start, id);

CREATE TABLE students (
  id            TEXT PRIMARY KEY,
  session_id    TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  external_id   TEXT,
  name          TEXT NOT NULL,
  english_name  TEXT NOT NULL,
  grade         TEXT NOT NULL,
  avatar_url    TEXT,
  photo_consent INTEGER NOT NULL,
  created_at    INTEGER NOT NULL,
  -- Once true, neither the office nor a roster import changes photo_consent.
  consent_set_by_parent INTEGER NOT NULL DEFAULT 0,
  UNIQUE (session_id, external_id)
) STRICT;
CREATE INDEX students_by_name ON students (name, id);
CREATE INDEX students_by_session ON students (session_id, name, id);

-- Links a parent or a teacher to a student. A removed link keeps its row, so that a roster
-- import does not restore it.
CREATE TABLE student_links (
  id         TEXT PRIMARY KEY,
  student_id TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  user_id    TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  removed_at INTEGER,
  UNIQUE (student_id, user_id)
) STRICT;
CREATE INDEX student_links_by_user ON student_links (user_id, removed_at, student_id);

CREATE VIEW active_links AS SELECT student_id, user_id FROM student_links WHERE removed_at IS NULL;

-- A digest of each email that has been linked to a student. It outlives a change of email and the
-- deletion of the account, so that importing an old roster does not give that address access again.
CREATE TABLE linked_email_digests (
  student_id TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  digest     TEXT NOT NULL,
  PRIMARY KEY (student_id, digest)
) STRICT, WITHOUT ROWID;

-- Any write of photo_consent counts as the parent's choice. The office clears the flag after its own.
-- +goose StatementBegin
CREATE TRIGGER students_consent_set AFTER UPDATE OF photo_consent ON students BEGIN
  UPDATE students SET consent_set_by_parent = 1 WHERE id = new.id;
END;
-- +goose StatementEnd
