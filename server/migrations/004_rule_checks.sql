-- A console starts with foreign keys off, so references are checked by triggers. Every edit of an
-- override table is reported to rule_edits, whose trigger raises the version and refuses faults.

CREATE TABLE rules_version (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version INTEGER NOT NULL
) STRICT;

INSERT INTO rules_version (id, version) VALUES (1, 0);

CREATE VIEW rule_faults (fault, value) AS
WITH
  exceptions AS (SELECT key AS condition_id, value AS stream_id FROM rules, json_each(exceptions)),
  last_streams AS (SELECT id FROM streams WHERE fallback_id IS NULL),
  chain_bins AS (SELECT id, bin_id FROM chains JOIN bins USING (layer_id))
SELECT 'category', category_id FROM bins WHERE category_id NOT IN (SELECT id FROM categories)
UNION
SELECT 'layer', layer_id FROM (
  SELECT layer_id FROM bin_overrides
  UNION SELECT layer_id FROM route_overrides
  UNION SELECT layer_id FROM rule_overrides
  UNION SELECT coalesce(parent_id, id || ' has no parent') FROM layers WHERE id <> 'europe'
  EXCEPT SELECT id FROM layers
)
UNION
-- Only a system layer can be added, and its id is in lower case.
SELECT 'layer', id FROM layer_overrides WHERE id <> lower(id) AND id NOT IN (SELECT id FROM bundled_layers)
UNION
SELECT 'chain', id FROM (
  SELECT id, country_code FROM regions
  UNION SELECT id, 'europe' FROM layers
  EXCEPT SELECT id, layer_id FROM chains
  UNION SELECT id, layer_id FROM chains WHERE id = layer_id AND distance > 0
)
UNION
SELECT 'stream', stream_id FROM (
  SELECT stream_id FROM routes
  UNION SELECT stream_id FROM rules
  UNION SELECT stream_id FROM exceptions
  EXCEPT SELECT id FROM streams
)
UNION
SELECT 'bin', layer_id || ' ' || bin_id FROM (
  SELECT layer_id, bin_id FROM routes WHERE bin_id IS NOT NULL
  UNION SELECT layer_id, unless_bin_id FROM bins WHERE unless_bin_id IS NOT NULL
  EXCEPT SELECT id, bin_id FROM chain_bins
)
UNION
SELECT 'kind', kind_id FROM (
  SELECT kind_id FROM items
  UNION SELECT subject_id FROM rules WHERE subject = 'kind'
  EXCEPT SELECT id FROM kinds
)
UNION
SELECT 'item', item_key FROM (
  SELECT item_key FROM item_name_overrides
  UNION SELECT item_key FROM item_tip_overrides
  UNION SELECT item_key FROM item_overrides WHERE removed
  UNION SELECT subject_id FROM rules WHERE subject = 'item'
  EXCEPT SELECT item_key FROM items
  EXCEPT SELECT item_key FROM bundled_items
)
UNION
SELECT 'sentence', id FROM (
  SELECT 'note.' || note_id AS id FROM bins WHERE note_id IS NOT NULL
  UNION SELECT 'condition.' || unless_condition_id FROM bins WHERE unless_condition_id IS NOT NULL
  UNION SELECT 'condition.' || condition_id FROM exceptions
  UNION SELECT 'tip.' || tip_id FROM item_tips
  EXCEPT SELECT id FROM sentences WHERE language = 'en'
)
UNION
SELECT 'sentence_id', id FROM (
  SELECT id FROM sentence_overrides WHERE NOT (id GLOB 'tip.?*' OR id GLOB 'condition.?*' OR id GLOB 'note.?*')
  EXCEPT SELECT 'reason.' || kinds.id || '.' || categories.id FROM kinds, categories
  EXCEPT SELECT 'category_reason.' || id FROM categories
)
UNION
SELECT 'removal', layer_id || ' ' || name FROM (
  SELECT layer_id, 'bin ' || bin_id AS name FROM bin_overrides WHERE removed
  UNION SELECT layer_id, 'route ' || stream_id FROM route_overrides WHERE removed
  UNION SELECT layer_id, subject || ' ' || subject_id FROM rule_overrides WHERE removed
  UNION SELECT item_key, 'tip ' || tip_id FROM item_tip_overrides WHERE removed
  EXCEPT SELECT layer_id, 'bin ' || bin_id FROM bundled_bins
  EXCEPT SELECT layer_id, 'route ' || stream_id FROM bundled_routes
  EXCEPT SELECT layer_id, subject || ' ' || subject_id FROM bundled_rules
  EXCEPT SELECT item_key, 'tip ' || tip_id FROM bundled_item_tips
)
UNION
SELECT 'no_bin', code || ' ' || id FROM (
  SELECT code, last_streams.id FROM countries, last_streams
  EXCEPT SELECT layer_id, stream_id FROM routes
  UNION SELECT layer_id, stream_id FROM routes WHERE bin_id IS NULL AND stream_id IN last_streams
)
UNION
SELECT 'no_bin', id FROM kinds
WHERE id NOT IN (SELECT subject_id FROM rules WHERE layer_id = 'europe' AND subject = 'kind');

-- Faults that a release caused by dropping what an override names. They block no later edit.
CREATE TABLE inherited_faults (fault TEXT NOT NULL, value TEXT) STRICT;

CREATE VIEW rule_edits (table_name) AS SELECT NULL WHERE false;

CREATE TRIGGER rules_edited INSTEAD OF INSERT ON rule_edits
BEGIN
  UPDATE rules_version SET version = max(version + 1, unixepoch());

  DELETE FROM chains WHERE NEW.table_name IN ('bundled_layers', 'layer_overrides');
  INSERT INTO chains (id, layer_id, distance)
  SELECT id, layer_id, distance FROM traced_chains
  WHERE NEW.table_name IN ('bundled_layers', 'layer_overrides');

  SELECT CASE fault
    WHEN 'category' THEN RAISE(ABORT, 'Unknown category. The table categories lists them.')
    WHEN 'layer' THEN RAISE(ABORT, 'Unknown layer. The view layers lists them.')
    WHEN 'chain' THEN RAISE(ABORT, 'A layer''s parents must exist and lead through its country to europe.')
    WHEN 'stream' THEN RAISE(ABORT, 'Unknown stream. The table streams lists them.')
    WHEN 'bin' THEN RAISE(ABORT, 'A route or bin would name a bin that its layer lacks. See region_bins.')
    WHEN 'kind' THEN RAISE(ABORT, 'Unknown kind. The table kinds lists them.')
    WHEN 'item' THEN RAISE(ABORT, 'A row would name an unknown item. The view items lists them.')
    WHEN 'sentence' THEN RAISE(ABORT, 'A note, condition or tip would have no English text. See sentence_overrides.')
    WHEN 'sentence_id' THEN RAISE(ABORT, 'A sentence''s id is reason.KIND.CATEGORY, category_reason.CATEGORY, tip.ID, condition.ID or note.ID.')
    WHEN 'removal' THEN RAISE(ABORT, 'That layer or item has no such bundled row to remove. Delete your own override instead.')
    WHEN 'no_bin' THEN RAISE(ABORT, 'That would leave some items with no bin.')
  END
  FROM (SELECT fault, value FROM rule_faults EXCEPT SELECT fault, value FROM inherited_faults)
  WHERE NOT EXISTS (SELECT 1 FROM bulk_load);
END;

CREATE TRIGGER item_overrides_insert AFTER INSERT ON item_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_overrides'); END;
CREATE TRIGGER item_overrides_update AFTER UPDATE ON item_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_overrides'); END;
CREATE TRIGGER item_overrides_delete AFTER DELETE ON item_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_overrides'); END;

CREATE TRIGGER item_tip_overrides_insert AFTER INSERT ON item_tip_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_tip_overrides'); END;
CREATE TRIGGER item_tip_overrides_update AFTER UPDATE ON item_tip_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_tip_overrides'); END;
CREATE TRIGGER item_tip_overrides_delete AFTER DELETE ON item_tip_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_tip_overrides'); END;

CREATE TRIGGER item_name_overrides_insert AFTER INSERT ON item_name_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_name_overrides'); END;
CREATE TRIGGER item_name_overrides_update AFTER UPDATE ON item_name_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_name_overrides'); END;
CREATE TRIGGER item_name_overrides_delete AFTER DELETE ON item_name_overrides
BEGIN INSERT INTO rule_edits VALUES ('item_name_overrides'); END;

CREATE TRIGGER sentence_overrides_insert AFTER INSERT ON sentence_overrides
BEGIN INSERT INTO rule_edits VALUES ('sentence_overrides'); END;
CREATE TRIGGER sentence_overrides_update AFTER UPDATE ON sentence_overrides
BEGIN INSERT INTO rule_edits VALUES ('sentence_overrides'); END;
CREATE TRIGGER sentence_overrides_delete AFTER DELETE ON sentence_overrides
BEGIN INSERT INTO rule_edits VALUES ('sentence_overrides'); END;

CREATE TRIGGER layer_overrides_insert AFTER INSERT ON layer_overrides
BEGIN INSERT INTO rule_edits VALUES ('layer_overrides'); END;
CREATE TRIGGER layer_overrides_update AFTER UPDATE ON layer_overrides
BEGIN INSERT INTO rule_edits VALUES ('layer_overrides'); END;
CREATE TRIGGER layer_overrides_delete AFTER DELETE ON layer_overrides
BEGIN INSERT INTO rule_edits VALUES ('layer_overrides'); END;

CREATE TRIGGER bin_overrides_insert AFTER INSERT ON bin_overrides
BEGIN INSERT INTO rule_edits VALUES ('bin_overrides'); END;
CREATE TRIGGER bin_overrides_update AFTER UPDATE ON bin_overrides
BEGIN INSERT INTO rule_edits VALUES ('bin_overrides'); END;
CREATE TRIGGER bin_overrides_delete AFTER DELETE ON bin_overrides
BEGIN INSERT INTO rule_edits VALUES ('bin_overrides'); END;

CREATE TRIGGER route_overrides_insert AFTER INSERT ON route_overrides
BEGIN INSERT INTO rule_edits VALUES ('route_overrides'); END;
CREATE TRIGGER route_overrides_update AFTER UPDATE ON route_overrides
BEGIN INSERT INTO rule_edits VALUES ('route_overrides'); END;
CREATE TRIGGER route_overrides_delete AFTER DELETE ON route_overrides
BEGIN INSERT INTO rule_edits VALUES ('route_overrides'); END;

CREATE TRIGGER rule_overrides_insert AFTER INSERT ON rule_overrides
BEGIN INSERT INTO rule_edits VALUES ('rule_overrides'); END;
CREATE TRIGGER rule_overrides_update AFTER UPDATE ON rule_overrides
BEGIN INSERT INTO rule_edits VALUES ('rule_overrides'); END;
CREATE TRIGGER rule_overrides_delete AFTER DELETE ON rule_overrides
BEGIN INSERT INTO rule_edits VALUES ('rule_overrides'); END;
