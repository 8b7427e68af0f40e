import { openBundledDatabase } from '../../server/database/open.ts';
import { listInheritedFaults } from '../../server/models/bundledModel.ts';
import { loadRulebook, type Rulebook } from '../../server/rules/rulebook.ts';

/** The rulebook that the data files give, with no server and no console edits. */
export function loadBundledRulebook(): Rulebook {
  const database = openBundledDatabase();
  for (const { fault, value } of listInheritedFaults(database))
    console.warn(`Fault in the data files (${fault}): ${value}`);
  return loadRulebook(database);
}
