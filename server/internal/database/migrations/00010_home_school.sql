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
  -- Set once the alert was sent, or skipped as obsolete.
  opening_alert_done INTEGER NOT NULL DEFAULT 0,
  reminder_done      INTEGER NOT NULL DEFAULT 0,
  UNIQUE (session_id, week_no)
) STRICT;
CREATE INDEX missions_with_pending_alerts ON missions (opens_at) WHERE reminder_done = 0;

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
  reviewed_by  TEXT REFERENCES users,
  revision     INTEGER NOT NULL DEFAULT 0,
  UNIQUE (mission_id, student_id)
) STRICT;
CREATE INDEX submissions_by_student ON submissions (student_id, status);
CREATE INDEX submissions_by_mission ON submissions (mission_id, status, student_id);
CREATE INDEX submissions_to_review ON submissions (submitted_at, id) WHERE status = 'submitted';

-- Every student has a submission for every mission of the session, so that comments and alerts have
-- a target before an answer exists. A new mission and a new student insert their rows of this view.
CREATE VIEW blank_submissions AS
SELECT lower(hex(randomblob(16))) AS id, missions.id AS mission_id, students.id AS student_id,
  '' AS answer, '[]' AS image_keys, 'not_started' AS status, NULL AS score, NULL AS feedback,
  NULL AS submitted_at, NULL AS reviewed_at, NULL AS reviewed_by, 0 AS revision
FROM missions JOIN students ON students.session_id = missions.session_id;

-- +goose StatementBegin
CREATE TRIGGER create_student_submissions AFTER INSERT ON students BEGIN
  INSERT INTO submissions SELECT * FROM blank_submissions WHERE student_id = new.id;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER missions_deleted AFTER DELETE ON missions BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER submissions_deleted AFTER DELETE ON submissions BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
