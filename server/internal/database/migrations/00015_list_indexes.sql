-- +goose Up

-- The columns after id let a list skip a row that its filter rejects without reading the table.
DROP INDEX threads_by_student;
CREATE INDEX threads_by_student ON threads (student_id, last_activity_at, id, status, opened_at, parent_message_at);
DROP INDEX threads_by_status_activity;
CREATE INDEX threads_by_status_activity ON threads (status, last_activity_at, id, student_id, parent_message_at);
DROP INDEX threads_by_wait;
CREATE INDEX threads_by_wait ON threads (status, CAST(9223372036854775807 - opened_at AS INTEGER), id, student_id, parent_message_at);
DROP INDEX users_by_name;
CREATE INDEX users_by_name ON users (display_name, id, email, erased_at);
DROP INDEX students_by_name;
CREATE INDEX students_by_name ON students (name, id, english_name, external_id);

CREATE INDEX student_links_by_student ON student_links (student_id, removed_at, user_id);
CREATE INDEX users_never_signed_in ON users (role, display_name, id) WHERE last_sign_in_at IS NULL;

-- DROP INDEX deleted these rows of 00014_planner_statistics.sql.
INSERT INTO sqlite_stat1 (tbl, idx, stat) VALUES
  ('threads', 'threads_by_status_activity', '1000000 300000 1 1 1 1 noskipscan'),
  ('threads', 'threads_by_wait', '1000000 300000 1 1 1 1 noskipscan');
ANALYZE sqlite_schema;
