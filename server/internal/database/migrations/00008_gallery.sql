-- +goose Up
-- The photos of one upload, which share one alert.
CREATE TABLE photo_batches (
  id          TEXT PRIMARY KEY,
  session_id  TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  uploaded_by TEXT NOT NULL REFERENCES users,
  created_at  INTEGER NOT NULL
) STRICT;
CREATE INDEX photo_batches_by_session ON photo_batches (session_id);

CREATE TABLE photos (
  id          TEXT PRIMARY KEY,
  session_id  TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  batch_id    TEXT NOT NULL REFERENCES photo_batches ON DELETE CASCADE,
  image_key   TEXT NOT NULL,
  caption     TEXT,
  taken_at    TEXT NOT NULL,
  uploaded_by TEXT NOT NULL REFERENCES users,
  created_at  INTEGER NOT NULL
) STRICT;
CREATE INDEX photos_by_session ON photos (session_id, taken_at, id);
CREATE INDEX photos_by_batch ON photos (batch_id);

CREATE TABLE photo_tags (
  photo_id   TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
  student_id TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  PRIMARY KEY (photo_id, student_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX photo_tags_by_student ON photo_tags (student_id);

-- +goose StatementBegin
CREATE TRIGGER photo_batches_deleted AFTER DELETE ON photo_batches BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER photos_deleted AFTER DELETE ON photos BEGIN INSERT INTO deleted_targets VALUES (old.id); END;
-- +goose StatementEnd
