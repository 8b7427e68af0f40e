import { requireRegion } from '../../server/controllers/guards.ts';
import { loadBundledRulebook } from '../support/bundledRulebook.ts';

// Prints regions' bins and the kinds that go in each, to check a change to the rule files.

const regionIds = process.argv.slice(2);
if (regionIds.length === 0) console.log('Usage: npm run rules:show -- REGION_ID...');

const rulebook = loadBundledRulebook();
for (const regionId of regionIds) {
  const region = requireRegion(rulebook, regionId);
  const { coverage, bins, itemRules } = rulebook.getRuleSet(region, 'en');
  console.log(`\n${region.name} (${coverage}), ${region.authority?.name ?? 'no authority'}`);

  for (const bin of bins) {
    const facts = [
      bin.id,
      bin.colourHex ?? 'no colour',
      bin.requiresDropoff ? 'brought' : 'collected',
      bin.confirmed ? 'confirmed' : 'national',
    ];
    const kinds = itemRules
      .filter(({ binId }) => binId === bin.id)
      .map(
        ({ kindId, exceptions }) =>
          kindId + exceptions.map(({ when, binId }) => ` [${when} → ${binId}]`).join(''),
      );
    console.log(`\n  ${bin.localName} (${facts.join(', ')})`);
    if (bin.note) console.log(`    Note: ${bin.note}`);
    console.log(`    ${[...new Set(kinds)].join(', ')}`);
  }
}
