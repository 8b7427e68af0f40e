-- Bundled and imported rows may be written only while this table has a row. The server and the
-- importer add one inside their own transaction, so a console never sees it.
CREATE TABLE bulk_load (active INTEGER NOT NULL) STRICT;

-- The checksum of the data files that the bundled tables were filled from.
CREATE TABLE seeded_data (checksum TEXT NOT NULL) STRICT;

CREATE TABLE categories (id TEXT PRIMARY KEY, requires_dropoff INTEGER NOT NULL) STRICT;

CREATE TABLE countries (
  code TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  region_label TEXT NOT NULL
) STRICT;

CREATE TABLE regions (
  id TEXT PRIMARY KEY,
  country_code TEXT NOT NULL REFERENCES countries (code) DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL,
  aliases TEXT NOT NULL, -- separated by |
  language TEXT, -- NULL where the local language is not one of the app's
  centroid_lat REAL NOT NULL,
  centroid_lng REAL NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL
) STRICT;

CREATE INDEX regions_by_country ON regions (country_code);

-- A direct edit of a bundled row would be lost at the next release, so it is refused.

CREATE TRIGGER categories_no_insert BEFORE INSERT ON categories WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in common/src/contracts/category.ts.'); END;
CREATE TRIGGER categories_no_update BEFORE UPDATE ON categories WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in common/src/contracts/category.ts.'); END;
CREATE TRIGGER categories_no_delete BEFORE DELETE ON categories WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in common/src/contracts/category.ts.'); END;

CREATE TRIGGER countries_no_insert BEFORE INSERT ON countries WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/regions.'); END;
CREATE TRIGGER countries_no_update BEFORE UPDATE ON countries WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/regions.'); END;
CREATE TRIGGER countries_no_delete BEFORE DELETE ON countries WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/regions.'); END;

CREATE TRIGGER regions_no_insert BEFORE INSERT ON regions WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/regions.'); END;
CREATE TRIGGER regions_no_update BEFORE UPDATE ON regions WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/regions.'); END;
CREATE TRIGGER regions_no_delete BEFORE DELETE ON regions WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/regions.'); END;
