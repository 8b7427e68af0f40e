-- A source is an imported file, and a listing is what one source says about one site. The listings
-- of a site add up to one imported point. The maintainer writes dropoff_overrides, and the view
-- dropoff_points joins the two. Lists are separated by |.

-- The same list as MATERIAL_IDS in common/src/contracts/dropoff.ts.
CREATE TABLE materials (id TEXT PRIMARY KEY) STRICT;

INSERT INTO materials (id) VALUES
  ('glass'), ('paper'), ('cardboard'), ('drink_cartons'), ('plastic'), ('cans'), ('deposit'),
  ('clothes'), ('shoes'), ('food'), ('garden'), ('general'), ('hazardous_waste'), ('batteries'),
  ('car_batteries'), ('bulbs'), ('medicines'), ('paint'), ('chemicals'), ('engine_oil'),
  ('cooking_oil'), ('electricals'), ('small_appliances'), ('large_appliances'), ('scrap_metal'),
  ('wood'), ('rubble'), ('bulky'), ('tyres');

CREATE TABLE dropoff_sources (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  file TEXT NOT NULL,
  imported_at TEXT NOT NULL
) STRICT;

-- A point that no source lists any more keeps its row, so that it has the same id, and with it the
-- same override, if a later file lists it again.
CREATE TABLE imported_dropoff_points (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  categories TEXT NOT NULL,
  materials TEXT NOT NULL,
  opening_hours TEXT,
  credit TEXT,
  listed INTEGER NOT NULL
) STRICT;

-- By bands of latitude about a kilometre high, then from west to east. It holds every column, so a
-- search reads a short run of each band and never the table.
CREATE INDEX imported_dropoff_points_by_band ON imported_dropoff_points (
  CAST(lat * 100 AS INTEGER), lng, lat, categories, listed, id, name, materials, opening_hours, credit
);

CREATE TABLE dropoff_listings (
  point_id TEXT NOT NULL REFERENCES imported_dropoff_points (id) DEFERRABLE INITIALLY DEFERRED,
  source_id INTEGER NOT NULL REFERENCES dropoff_sources (id),
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  categories TEXT NOT NULL,
  materials TEXT NOT NULL,
  opening_hours TEXT,
  credit TEXT,
  PRIMARY KEY (point_id, source_id)
) STRICT, WITHOUT ROWID;

-- With the id of an imported point, a row changes that point, and a NULL keeps the imported value.
-- With any other id it adds a point.
CREATE TABLE dropoff_overrides (
  id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(8)))) CHECK (trim(id) <> ''),
  name TEXT,
  lat REAL CONSTRAINT "lat is a latitude in Europe, 34 to 72" CHECK (lat BETWEEN 34 AND 72),
  lng REAL CONSTRAINT "lng is a longitude in Europe, -25 to 33" CHECK (lng BETWEEN -25 AND 33),
  categories TEXT,
  materials TEXT,
  opening_hours TEXT,
  credit TEXT,
  source TEXT NOT NULL DEFAULT 'curated' CHECK (source IN ('curated', 'places')),
  removed INTEGER NOT NULL DEFAULT 0 CHECK (removed IN (0, 1)),
  CONSTRAINT "lat and lng go together" CHECK ((lat IS NULL) = (lng IS NULL))
) STRICT;

CREATE INDEX dropoff_overrides_by_position ON dropoff_overrides (lat, lng);

-- Points that are edited in place, then those that are added or moved.
CREATE VIEW edited_dropoff_points
  (id, name, lat, lng, categories, materials, opening_hours, credit, source) AS
SELECT id, coalesce(edit.name, imported.name), imported.lat, imported.lng,
  coalesce(edit.categories, imported.categories),
  coalesce(edit.materials, imported.materials),
  nullif(coalesce(edit.opening_hours, imported.opening_hours), ''),
  nullif(coalesce(edit.credit, imported.credit), ''),
  source
FROM dropoff_overrides AS edit CROSS JOIN imported_dropoff_points AS imported USING (id)
WHERE NOT removed AND edit.lat IS NULL
UNION ALL
SELECT id, coalesce(edit.name, imported.name, ''), edit.lat, edit.lng,
  coalesce(edit.categories, imported.categories),
  coalesce(edit.materials, imported.materials, ''),
  nullif(coalesce(edit.opening_hours, imported.opening_hours), ''),
  nullif(coalesce(edit.credit, imported.credit), ''),
  source
FROM dropoff_overrides AS edit LEFT JOIN imported_dropoff_points AS imported USING (id)
WHERE NOT removed AND edit.lat IS NOT NULL;

CREATE VIEW unedited_dropoff_points AS
SELECT id, name, lat, lng, categories, materials, opening_hours, credit, 'curated' AS source
FROM imported_dropoff_points AS imported
WHERE listed AND NOT EXISTS (SELECT 1 FROM dropoff_overrides WHERE id = imported.id);

CREATE VIEW dropoff_points AS
SELECT * FROM unedited_dropoff_points UNION ALL SELECT * FROM edited_dropoff_points;

-- A console starts with foreign keys off, so every override is passed through this view's trigger.
CREATE VIEW dropoff_edits (id, lat, categories, materials) AS SELECT NULL, NULL, NULL, NULL WHERE false;

CREATE TRIGGER dropoff_edited INSTEAD OF INSERT ON dropoff_edits
BEGIN
  SELECT RAISE(ABORT, 'No imported point has that id, and a new point needs lat, lng and categories.')
  WHERE (NEW.lat IS NULL OR NEW.categories IS NULL)
    AND NEW.id NOT IN (SELECT id FROM imported_dropoff_points);

  SELECT RAISE(ABORT, 'Unknown category. The table categories lists them; separate them with |.')
  FROM json_each('[' || replace(json_quote(NEW.categories), '|', '","') || ']')
  WHERE value NOT IN (SELECT id FROM categories);

  SELECT RAISE(ABORT, 'Unknown material. The table materials lists them; separate them with |.')
  FROM json_each('[' || replace(json_quote(NEW.materials), '|', '","') || ']')
  WHERE NEW.materials <> '' AND value NOT IN (SELECT id FROM materials);
END;

CREATE TRIGGER dropoff_overrides_insert AFTER INSERT ON dropoff_overrides
BEGIN INSERT INTO dropoff_edits VALUES (NEW.id, NEW.lat, NEW.categories, NEW.materials); END;
CREATE TRIGGER dropoff_overrides_update AFTER UPDATE ON dropoff_overrides
BEGIN INSERT INTO dropoff_edits VALUES (NEW.id, NEW.lat, NEW.categories, NEW.materials); END;

-- A direct edit of these rows would be lost at the next release or import, so it is refused.

CREATE TRIGGER materials_no_insert BEFORE INSERT ON materials WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'The app knows only these materials. A new one needs a release.'); END;
CREATE TRIGGER materials_no_update BEFORE UPDATE ON materials WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'The app knows only these materials. A new one needs a release.'); END;
CREATE TRIGGER materials_no_delete BEFORE DELETE ON materials WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'The app knows only these materials. A new one needs a release.'); END;

CREATE TRIGGER dropoff_sources_no_insert BEFORE INSERT ON dropoff_sources WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'The importer writes this table. See npm run import:dropoff -- --help.'); END;
CREATE TRIGGER dropoff_sources_no_update BEFORE UPDATE ON dropoff_sources WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'The importer writes this table. See npm run import:dropoff -- --help.'); END;
CREATE TRIGGER dropoff_sources_no_delete BEFORE DELETE ON dropoff_sources WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'The importer writes this table. See npm run import:dropoff -- --help.'); END;

CREATE TRIGGER dropoff_listings_no_insert BEFORE INSERT ON dropoff_listings WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'An import replaces this table. Make the change in dropoff_overrides.'); END;
CREATE TRIGGER dropoff_listings_no_update BEFORE UPDATE ON dropoff_listings WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'An import replaces this table. Make the change in dropoff_overrides.'); END;
CREATE TRIGGER dropoff_listings_no_delete BEFORE DELETE ON dropoff_listings WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'An import replaces this table. Make the change in dropoff_overrides.'); END;

CREATE TRIGGER imported_dropoff_points_no_insert BEFORE INSERT ON imported_dropoff_points WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'An import replaces this table. Make the change in dropoff_overrides.'); END;
CREATE TRIGGER imported_dropoff_points_no_update BEFORE UPDATE ON imported_dropoff_points WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'An import replaces this table. Make the change in dropoff_overrides.'); END;
CREATE TRIGGER imported_dropoff_points_no_delete BEFORE DELETE ON imported_dropoff_points WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'An import replaces this table. Make the change in dropoff_overrides.'); END;

CREATE TRIGGER dropoff_points_no_insert INSTEAD OF INSERT ON dropoff_points
BEGIN SELECT RAISE(ABORT, 'This view is for reading. Make the change in dropoff_overrides.'); END;
CREATE TRIGGER dropoff_points_no_update INSTEAD OF UPDATE ON dropoff_points
BEGIN SELECT RAISE(ABORT, 'This view is for reading. Make the change in dropoff_overrides.'); END;
CREATE TRIGGER dropoff_points_no_delete INSTEAD OF DELETE ON dropoff_points
BEGIN SELECT RAISE(ABORT, 'This view is for reading. Make the change in dropoff_overrides.'); END;
