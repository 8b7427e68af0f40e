-- Each editable thing has three names: bundled_things, which a release replaces; thing_overrides,
-- which the maintainer writes; and the view things, in which an override wins.
-- Lists are separated by |, and pairs in a list are written key:value.

CREATE TABLE kinds (
  id TEXT PRIMARY KEY,
  made_of TEXT,
  packaging INTEGER NOT NULL,
  material TEXT,
  mistaken_for TEXT REFERENCES kinds (id) DEFERRABLE INITIALLY DEFERRED,
  states TEXT NOT NULL, -- state:item pairs
  tips TEXT NOT NULL,
  covers TEXT NOT NULL
) STRICT;

-- A tip that is listed here is given only with these categories.
CREATE TABLE tip_categories (
  tip_id TEXT NOT NULL,
  category_id TEXT NOT NULL REFERENCES categories (id) DEFERRABLE INITIALLY DEFERRED,
  PRIMARY KEY (tip_id, category_id)
) STRICT;

CREATE TABLE bundled_items (
  item_key TEXT PRIMARY KEY,
  kind_id TEXT NOT NULL REFERENCES kinds (id) DEFERRABLE INITIALLY DEFERRED,
  rank INTEGER NOT NULL,
  states TEXT NOT NULL
) STRICT;

CREATE TABLE item_overrides (
  item_key TEXT PRIMARY KEY
    CONSTRAINT "item_key is lower-case letters, digits and underscores"
    CHECK (item_key NOT IN ('', 'none') AND item_key NOT GLOB '*[^a-z0-9_]*'),
  kind_id TEXT,
  rank INTEGER CHECK (rank BETWEEN 1 AND 5), -- NULL keeps the bundled rank
  removed INTEGER NOT NULL DEFAULT 0 CHECK (removed IN (0, 1)),
  CONSTRAINT "an item needs a kind_id" CHECK (removed OR kind_id IS NOT NULL)
) STRICT;

CREATE VIEW items AS
SELECT item_key, kind_id, rank, states FROM bundled_items
WHERE item_key NOT IN (SELECT item_key FROM item_overrides)
UNION ALL
SELECT item_key, edit.kind_id, coalesce(edit.rank, bundled.rank, 3), coalesce(bundled.states, '')
FROM item_overrides AS edit LEFT JOIN bundled_items AS bundled USING (item_key)
WHERE NOT removed;

CREATE TABLE bundled_item_tips (
  item_key TEXT NOT NULL,
  tip_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (item_key, tip_id)
) STRICT;

CREATE TABLE item_tip_overrides (
  item_key TEXT NOT NULL,
  tip_id TEXT NOT NULL,
  position INTEGER NOT NULL DEFAULT 0,
  removed INTEGER NOT NULL DEFAULT 0 CHECK (removed IN (0, 1)),
  PRIMARY KEY (item_key, tip_id)
) STRICT;

CREATE VIEW item_tips AS
SELECT item_key, tip_id, position FROM bundled_item_tips
WHERE (item_key, tip_id) NOT IN (SELECT item_key, tip_id FROM item_tip_overrides)
UNION ALL
SELECT item_key, tip_id, position FROM item_tip_overrides WHERE NOT removed;

CREATE TABLE bundled_item_names (
  item_key TEXT NOT NULL REFERENCES bundled_items (item_key) DEFERRABLE INITIALLY DEFERRED,
  language TEXT NOT NULL,
  name TEXT NOT NULL,
  terms TEXT NOT NULL,
  broad_terms TEXT NOT NULL,
  PRIMARY KEY (item_key, language)
) STRICT;

CREATE TABLE item_name_overrides (
  item_key TEXT NOT NULL,
  language TEXT NOT NULL CHECK (language IN ('en', 'lt', 'de', 'fi', 'sv', 'da', 'et', 'lv')),
  name TEXT NOT NULL CHECK (trim(name) <> ''),
  terms TEXT, -- NULL keeps the bundled terms
  broad_terms TEXT,
  PRIMARY KEY (item_key, language)
) STRICT;

CREATE VIEW item_names AS
SELECT item_key, language, name, terms, broad_terms FROM bundled_item_names
WHERE (item_key, language) NOT IN (SELECT item_key, language FROM item_name_overrides)
UNION ALL
SELECT item_key, language, edit.name,
  coalesce(edit.terms, bundled.terms, ''), coalesce(edit.broad_terms, bundled.broad_terms, '')
FROM item_name_overrides AS edit LEFT JOIN bundled_item_names AS bundled USING (item_key, language);

-- Ids are reason.KIND.CATEGORY, category_reason.CATEGORY, tip.ID, condition.ID and note.ID.
CREATE TABLE bundled_sentences (
  id TEXT NOT NULL,
  language TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (id, language)
) STRICT;

CREATE TABLE sentence_overrides (
  id TEXT NOT NULL,
  language TEXT NOT NULL CHECK (language IN ('en', 'lt', 'de', 'fi', 'sv', 'da', 'et', 'lv')),
  text TEXT NOT NULL CHECK (trim(text) <> ''),
  PRIMARY KEY (id, language)
) STRICT;

CREATE VIEW sentences AS
SELECT id, language, text FROM bundled_sentences
WHERE (id, language) NOT IN (SELECT id, language FROM sentence_overrides)
UNION ALL
SELECT id, language, text FROM sentence_overrides;

-- A direct edit of a bundled row would be lost at the next release, so it is refused.

CREATE TRIGGER kinds_no_insert BEFORE INSERT ON kinds WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/items.'); END;
CREATE TRIGGER kinds_no_update BEFORE UPDATE ON kinds WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/items.'); END;
CREATE TRIGGER kinds_no_delete BEFORE DELETE ON kinds WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/items.'); END;

CREATE TRIGGER tip_categories_no_insert BEFORE INSERT ON tip_categories WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/items.'); END;
CREATE TRIGGER tip_categories_no_update BEFORE UPDATE ON tip_categories WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/items.'); END;
CREATE TRIGGER tip_categories_no_delete BEFORE DELETE ON tip_categories WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in server/data/items.'); END;

CREATE TRIGGER bundled_items_no_insert BEFORE INSERT ON bundled_items WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_overrides.'); END;
CREATE TRIGGER bundled_items_no_update BEFORE UPDATE ON bundled_items WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_overrides.'); END;
CREATE TRIGGER bundled_items_no_delete BEFORE DELETE ON bundled_items WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_overrides.'); END;

CREATE TRIGGER bundled_item_tips_no_insert BEFORE INSERT ON bundled_item_tips WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_tip_overrides.'); END;
CREATE TRIGGER bundled_item_tips_no_update BEFORE UPDATE ON bundled_item_tips WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_tip_overrides.'); END;
CREATE TRIGGER bundled_item_tips_no_delete BEFORE DELETE ON bundled_item_tips WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_tip_overrides.'); END;

CREATE TRIGGER bundled_item_names_no_insert BEFORE INSERT ON bundled_item_names WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_name_overrides.'); END;
CREATE TRIGGER bundled_item_names_no_update BEFORE UPDATE ON bundled_item_names WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_name_overrides.'); END;
CREATE TRIGGER bundled_item_names_no_delete BEFORE DELETE ON bundled_item_names WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in item_name_overrides.'); END;

CREATE TRIGGER bundled_sentences_no_insert BEFORE INSERT ON bundled_sentences WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in sentence_overrides.'); END;
CREATE TRIGGER bundled_sentences_no_update BEFORE UPDATE ON bundled_sentences WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in sentence_overrides.'); END;
CREATE TRIGGER bundled_sentences_no_delete BEFORE DELETE ON bundled_sentences WHEN NOT EXISTS (SELECT 1 FROM bulk_load)
BEGIN SELECT RAISE(ABORT, 'A release replaces this table. Make the change in sentence_overrides.'); END;
