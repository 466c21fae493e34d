-- Instants are INTEGER milliseconds since the Unix epoch. Dates are TEXT, YYYY-MM-DD.

-- +goose Up
CREATE TABLE users (
  id              TEXT PRIMARY KEY,
  auth_id         TEXT NOT NULL UNIQUE,
  email           TEXT NOT NULL UNIQUE,
  role            TEXT NOT NULL CHECK (role IN ('parent', 'korean_teacher', 'foreign_teacher', 'admin')),
  display_name    TEXT NOT NULL,
  avatar_url      TEXT,
  locale          TEXT NOT NULL,
  push_enabled    TEXT NOT NULL,
  quiet_hours     TEXT,
  created_at      INTEGER NOT NULL,
  invited_at      INTEGER,
  last_sign_in_at INTEGER,
  deactivated_at  INTEGER,
  erased_at       INTEGER
) STRICT;
CREATE INDEX users_by_role ON users (role, display_name, id);
CREATE INDEX users_by_name ON users (display_name, id);

CREATE TABLE one_time_codes (
  id            TEXT PRIMARY KEY,
  user_id       TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose       TEXT NOT NULL,
  code_hash     TEXT NOT NULL,
  attempt_count INTEGER NOT NULL,
  created_at    INTEGER NOT NULL
) STRICT;
CREATE INDEX one_time_codes_by_user ON one_time_codes (user_id, purpose, created_at);

CREATE TABLE logins (
  id           TEXT PRIMARY KEY,
  user_id      TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at   INTEGER NOT NULL,
  last_used_at INTEGER NOT NULL
) STRICT;
CREATE INDEX logins_by_user ON logins (user_id);

CREATE TABLE device_tokens (
  id            TEXT PRIMARY KEY,
  user_id       TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  login_id      TEXT NOT NULL REFERENCES logins ON DELETE CASCADE,
  token         TEXT NOT NULL UNIQUE,
  platform      TEXT NOT NULL,
  registered_at INTEGER NOT NULL
) STRICT;
CREATE INDEX device_tokens_by_user ON device_tokens (user_id);
CREATE INDEX device_tokens_by_login ON device_tokens (login_id);

-- result holds record ids only, so no user text outlives its record.
CREATE TABLE idempotency_keys (
  user_id      TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  key          TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  result       TEXT NOT NULL,
  created_at   INTEGER NOT NULL,
  PRIMARY KEY (user_id, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE audit_entries (
  id          TEXT PRIMARY KEY,
  actor_id    TEXT NOT NULL REFERENCES users,
  action      TEXT NOT NULL,
  target_type TEXT NOT NULL,
  target_id   TEXT NOT NULL,
  related_id  TEXT,
  created_at  INTEGER NOT NULL
) STRICT;
CREATE INDEX audit_entries_by_time ON audit_entries (created_at, id);
CREATE INDEX audit_entries_by_target ON audit_entries (target_id);
CREATE INDEX audit_entries_by_related ON audit_entries (related_id) WHERE related_id IS NOT NULL;
