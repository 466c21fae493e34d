-- Without statistics, SQLite assumes that a table has about a million rows and that an index's first
-- column selects ten of them. These rows correct that for the columns that have few values. They are
-- fixed, and ANALYZE never runs, so every deployment gets the query plans that the tests check.
-- See "Fixed Results Of ANALYZE" in https://sqlite.org/lang_analyze.html.

-- +goose Up
ANALYZE sqlite_schema;
INSERT INTO sqlite_stat1 (tbl, idx, stat) VALUES
  ('users', 'users_by_role', '1000000 250000 2 1 noskipscan'),
  ('updates', 'updates_by_kind', '1000000 500000 1 1 noskipscan'),
  ('threads', 'threads_by_status', '1000000 300000 1 1 noskipscan'),
  ('threads', 'threads_by_status_activity', '1000000 300000 1 1 noskipscan'),
  ('threads', 'threads_by_wait', '1000000 300000 1 1 noskipscan');
ANALYZE sqlite_schema;
