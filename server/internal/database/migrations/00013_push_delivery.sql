-- +goose Up
ALTER TABLE queued_pushes ADD COLUMN expires_at INTEGER;
-- A JSON array of the devices that a retry skips.
ALTER TABLE queued_pushes ADD COLUMN delivered_device_ids TEXT;
