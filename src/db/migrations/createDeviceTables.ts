export const CREATE_DEVICE_TABLES = `
-- One row per record that this device has seen. A row with deleted = 1 is a tombstone.
CREATE TABLE record_versions (
  type TEXT NOT NULL, id TEXT NOT NULL, edited_at INTEGER NOT NULL, base_edited_at INTEGER, deleted INTEGER NOT NULL,
  PRIMARY KEY (type, id)
) WITHOUT ROWID;

-- One row per record with a change that the server has not accepted.
CREATE TABLE sync_queue (
  type TEXT NOT NULL, id TEXT NOT NULL, rejection_code TEXT, rejection_message TEXT, PRIMARY KEY (type, id)
) WITHOUT ROWID;

CREATE TABLE sync_state (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1), device_id TEXT NOT NULL, owner_user_id TEXT,
  cursor INTEGER NOT NULL DEFAULT 0, epoch TEXT, clock_offset_ms INTEGER NOT NULL DEFAULT 0, last_synced_at INTEGER,
  replaced_revision INTEGER NOT NULL DEFAULT 0
);

-- A copy of the server's list, so that it can be read offline.
CREATE TABLE replaced_versions (
  version_id TEXT PRIMARY KEY, type TEXT NOT NULL, id TEXT NOT NULL, edited_at INTEGER NOT NULL, reason TEXT NOT NULL,
  epoch TEXT, dismissed INTEGER NOT NULL DEFAULT 0, data TEXT NOT NULL
);

CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL);

CREATE TABLE upload_jobs (id TEXT PRIMARY KEY, is_pending INTEGER NOT NULL, failure_code TEXT, reading TEXT);
`;
