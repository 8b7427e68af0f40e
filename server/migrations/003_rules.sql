CREATE TABLE streams (
  id TEXT PRIMARY KEY,
  category_id TEXT NOT NULL REFERENCES categories (id) DEFERRABLE INITIALLY DEFERRED,
  fallback_id TEXT REFERENCES streams (id) DEFERRABLE INITIALLY DEFERRED
) STRICT;

-- A layer is europe, a country, a system or a region. A region's layer has the region's id.
CREATE TABLE bundled_layers (
  id TEXT PRIMARY KEY,
  parent_id TEXT,
  checked_on TEXT,
  authority_name TEXT,
  authority_url TEXT
) STRICT;

-- A NULL keeps the bundled value.
CREATE TABLE layer_overrides (
  id TEXT PRIMARY KEY,
  parent_id TEXT,
  checked_on TEXT
    CONSTRAINT "checked_on is a date such as 2027-01-31"
    CHECK (checked_on IS date(checked_on, '+0 days')),
  authority_name TEXT CHECK (trim(authority_name) <> ''),
  authority_url TEXT
    CONSTRAINT "authority_url starts with https:// or http://"
    CHECK (authority_url LIKE 'https://_%' OR authority_url LIKE 'http://_%'),
  CONSTRAINT "an authority needs both a name and an address"
    CHECK ((authority_name IS NULL) = (authority_url IS NULL))
) STRICT;

CREATE VIEW layers AS
SELECT id,
  coalesce(edit.parent_id, bundled.parent_id) AS parent_id,
  coalesce(edit.checked_on, bundled.checked_on) AS checked_on,
  coalesce(edit.authority_name, bundled.authority_name) AS authority_name,
  coalesce(edit.authority_url, bundled.authority_url) AS authority_url
FROM bundled_layers AS bundled LEFT JOIN layer_overrides AS edit USING (id)
UNION ALL
SELECT id, parent_id, checked_on, authority_name, authority_url FROM layer_overrides
WHERE id NOT IN (SELECT id FROM bundled_layers);

CREATE TABLE bundled_bins (
  layer_id TEXT NOT NULL,
  bin_id TEXT NOT NULL,
  category_id TEXT NOT NULL,
  local_name TEXT NOT NULL,
  colour_hex TEXT,
  requires_dropoff INTEGER, -- NULL follows the category
  note_id TEXT,
  source_url TEXT, -- a bin with a source is confirmed
  unless_condition_id TEXT, -- where this holds, everything goes to unless_bin_id instead
  unless_bin_id TEXT,
  PRIMARY KEY (layer_id, bin_id)
) STRICT;

CREATE TABLE bin_overrides (
  layer_id TEXT NOT NULL,
  bin_id TEXT NOT NULL CHECK (length(bin_id) BETWEEN 1 AND 64),
  category_id TEXT,
  local_name TEXT CHECK (trim(local_name) <> ''),
  colour_hex TEXT
    CONSTRAINT "colour_hex is written #RRGGBB, or NULL when unknown"
    CHECK (upper(colour_hex) GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
  requires_dropoff INTEGER CHECK (requires_dropoff IN (0, 1)),
  note_id TEXT,
  source_url TEXT
    CONSTRAINT "source_url starts with https:// or http://"
    CHECK (source_url LIKE 'https://_%' OR source_url LIKE 'http://_%'),
  unless_condition_id TEXT,
  unless_bin_id TEXT,
  removed INTEGER NOT NULL DEFAULT 0 CHECK (removed IN (0, 1)),
  PRIMARY KEY (layer_id, bin_id),
  CONSTRAINT "a bin needs a category_id and a local_name"
    CHECK (removed OR (category_id IS NOT NULL AND local_name IS NOT NULL)),
  CONSTRAINT "unless_condition_id and unless_bin_id go together"
    CHECK ((unless_condition_id IS NULL) = (unless_bin_id IS NULL))
) STRICT;

CREATE VIEW bins AS
SELECT layer_id, bin_id, category_id, local_name, colour_hex, requires_dropoff, note_id, source_url,
  unless_condition_id, unless_bin_id
FROM bundled_bins WHERE (layer_id, bin_id) NOT IN (SELECT layer_id, bin_id FROM bin_overrides)
UNION ALL
SELECT layer_id, bin_id, category_id, local_name, colour_hex, requires_dropoff, note_id, source_url,
  unless_condition_id, unless_bin_id
FROM bin_overrides WHERE NOT removed;

-- A route names the bin that takes a stream. With a NULL bin the stream is not collected, and its
-- fallback applies.
CREATE TABLE bundled_routes (
  layer_id TEXT NOT NULL,
  stream_id TEXT NOT NULL,
  bin_id TEXT,
  PRIMARY KEY (layer_id, stream_id)
) STRICT;

CREATE TABLE route_overrides (
  layer_id TEXT NOT NULL,
  stream_id TEXT NOT NULL,
  bin_id TEXT,
  removed INTEGER NOT NULL DEFAULT 0 CHECK (removed IN (0, 1)),
  PRIMARY KEY (layer_id, stream_id)
) STRICT;

CREATE VIEW routes AS
SELECT layer_id, stream_id, bin_id FROM bundled_routes
WHERE (layer_id, stream_id) NOT IN (SELECT layer_id, stream_id FROM route_overrides)
  AND NOT EXISTS ( -- a removed bin takes its routes with it
    SELECT 1 FROM bin_overrides AS edit
    WHERE removed AND edit.layer_id = bundled_routes.layer_id AND edit.bin_id = bundled_routes.bin_id
  )
UNION ALL
SELECT layer_id, stream_id, bin_id FROM route_overrides WHERE NOT removed;

-- A rule names the stream of a kind or of one item.
CREATE TABLE bundled_rules (
  layer_id TEXT NOT NULL,
  subject TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  stream_id TEXT NOT NULL,
  exceptions TEXT NOT NULL, -- JSON: {"condition": "stream"}
  PRIMARY KEY (layer_id, subject, subject_id)
) STRICT;

CREATE TABLE rule_overrides (
  layer_id TEXT NOT NULL,
  subject TEXT NOT NULL CHECK (subject IN ('kind', 'item')),
  subject_id TEXT NOT NULL,
  stream_id TEXT,
  exceptions TEXT NOT NULL DEFAULT '{}'
    CONSTRAINT "exceptions is a JSON object of conditions and their streams"
    CHECK (json_valid(exceptions) AND json_type(exceptions) = 'object'),
  removed INTEGER NOT NULL DEFAULT 0 CHECK (removed IN (0, 1)),
  PRIMARY KEY (layer_id, subject, subject_id),
  CONSTRAINT "a rule needs a stream_id" CHECK (removed OR stream_id IS NOT NULL)
) STRICT;

CREATE VIEW rules AS
SELECT layer_id, subject, subject_id, stream_id, exceptions FROM bundled_rules
WHERE (layer_id, subject, subject_id) NOT IN (SELECT layer_id, subject, subject_id FROM rule_overrides)
UNION ALL
SELECT layer_id, subject, subject_id, stream_id, exceptions FROM rule_overrides WHERE NOT removed;

-- Each layer with itself and its ancestors. The distance limit ends a loop of parents.
CREATE VIEW traced_chains AS
WITH RECURSIVE chain (id, layer_id, distance) AS (
  SELECT id, id, 0 FROM layers
  UNION ALL
  SELECT chain.id, (SELECT parent_id FROM layers WHERE layers.id = chain.layer_id), distance + 1
  FROM chain WHERE layer_id IS NOT NULL AND distance < 8
)
SELECT id, layer_id, distance FROM chain WHERE layer_id IS NOT NULL;

-- A stored copy of traced_chains, so that one region's chain is an index look-up.
CREATE TABLE chains (
  id TEXT NOT NULL,
  layer_id TEXT NOT NULL,
  distance INTEGER NOT NULL,
  PRIMARY KEY (id, distance)
) STRICT, WITHOUT ROWID;

-- The views below hold what applies in a region. Grouping this one would read every layer's bins.
CREATE VIEW region_bins AS
SELECT chains.id AS region_id, bin_id, category_id, local_name, colour_hex,
  coalesce(bins.requires_dropoff, categories.requires_dropoff) AS requires_dropoff,
  note_id, source_url, unless_condition_id, unless_bin_id, layer_id, distance
FROM chains JOIN bins USING (layer_id) JOIN categories ON categories.id = category_id
WHERE NOT EXISTS (
  SELECT 1 FROM chains AS nearer JOIN bins AS rival USING (layer_id)
  WHERE nearer.id = chains.id AND nearer.distance < chains.distance AND rival.bin_id = bins.bin_id
);

-- Beside min(), SQLite gives the nearest layer's row.
CREATE VIEW region_routes AS
SELECT id AS region_id, stream_id, bin_id, layer_id, min(distance) AS distance
FROM chains JOIN routes USING (layer_id)
GROUP BY id, stream_id;

CREATE VIEW region_rules AS
SELECT id AS region_id, subject, subject_id, stream_id, exceptions, layer_id, min(distance) AS distance
FROM chains JOIN rules USING (layer_id)
GROUP BY id, subject, subject_id;

CREATE VIEW region_authorities AS
SELECT chains.id AS region_id, authority_name, authority_url, layer_id, min(distance) AS distance
FROM chains JOIN layers ON layers.id = layer_id
WHERE authority_name IS NOT NULL
GROUP BY chains.id;

-- A direct edit of a bundled row would be lost at the next release, so it is refused.

CREATE TRIGGER streams_no_insert BEFORE INSERT ON streams WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/rules.'); END;
CREATE TRIGGER streams_no_update BEFORE UPDATE ON streams WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/rules.'); END;
CREATE TRIGGER streams_no_delete BEFORE DELETE ON streams WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/rules.'); END;

CREATE TRIGGER bundled_layers_no_insert BEFORE INSERT ON bundled_layers WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in layer_overrides.'); END;
CREATE TRIGGER bundled_layers_no_update BEFORE UPDATE ON bundled_layers WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in layer_overrides.'); END;
CREATE TRIGGER bundled_layers_no_delete BEFORE DELETE ON bundled_layers WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in layer_overrides.'); END;

CREATE TRIGGER bundled_bins_no_insert BEFORE INSERT ON bundled_bins WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in bin_overrides.'); END;
CREATE TRIGGER bundled_bins_no_update BEFORE UPDATE ON bundled_bins WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in bin_overrides.'); END;
CREATE TRIGGER bundled_bins_no_delete BEFORE DELETE ON bundled_bins WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in bin_overrides.'); END;

CREATE TRIGGER bundled_routes_no_insert BEFORE INSERT ON bundled_routes WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in route_overrides.'); END;
CREATE TRIGGER bundled_routes_no_update BEFORE UPDATE ON bundled_routes WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in route_overrides.'); END;
CREATE TRIGGER bundled_routes_no_delete BEFORE DELETE ON bundled_routes WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in route_overrides.'); END;

CREATE TRIGGER bundled_rules_no_insert BEFORE INSERT ON bundled_rules WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in rule_overrides.'); END;
CREATE TRIGGER bundled_rules_no_update BEFORE UPDATE ON bundled_rules WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in rule_overrides.'); END;
CREATE TRIGGER bundled_rules_no_delete BEFORE DELETE ON bundled_rules WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in rule_overrides.'); END;
