CREATE TABLE feedback_reports (
  id TEXT PRIMARY KEY,
  device_id TEXT NOT NULL,
  region_id TEXT NOT NULL,
  item_key TEXT NOT NULL,
  shown_bin_id TEXT,
  suggested_bin_id TEXT,
  suggested_category_id TEXT,
  note TEXT,
  rules_version INTEGER,
  created_at TEXT NOT NULL,
  resolved_at TEXT
) STRICT;

-- Ranked by devices, so that one person's repeats do not outrank several people.
CREATE VIEW open_reports AS
SELECT region_id, regions.name AS region, item_key,
  count(DISTINCT device_id) AS devices,
  count(*) AS reports,
  group_concat(DISTINCT shown_bin_id) AS shown,
  group_concat(DISTINCT coalesce(suggested_bin_id, suggested_category_id)) AS suggested,
  max(created_at) AS latest
FROM feedback_reports LEFT JOIN regions ON regions.id = region_id
WHERE resolved_at IS NULL
GROUP BY region_id, item_key
ORDER BY devices DESC, reports DESC, latest DESC;
