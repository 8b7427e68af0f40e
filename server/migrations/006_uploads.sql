CREATE TABLE uploads (
  object_key TEXT PRIMARY KEY,
  created_at TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;

CREATE INDEX uploads_by_expiry ON uploads (expires_at);
