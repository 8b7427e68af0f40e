import { countEach } from './countEach.ts';
import { SKIP_REASONS, type Reading, type Skipped } from './reading.ts';
import type { Site } from './site.ts';

export type Report = {
  source: string;
  understood: Reading['understood'];
  regionNames: string[];
  records: number;
  skipped: Skipped[];
  sites: Site[];
  added: number;
  /** Sites that are new to this source and share a pin with another. */
  joined: number;
  changed: number;
  unchanged: number;
  removed: number;
  /** Points that the file lacks, kept because it may be incomplete. */
  spared: number;
  sharedWith: Map<string, number>;
  overridden: number;
};

const MAX_EXAMPLES = 3;

const count = (number: number): string => number.toLocaleString('en');
const line = (title: string, text: string): string => `${title.padEnd(10)} ${text}`;

function listSome(items: string[]): string {
  const more = items.length - MAX_EXAMPLES;
  return items.slice(0, MAX_EXAMPLES).join(', ') + (more > 0 ? ` and ${count(more)} more` : '');
}

const listCounts = (counts: Map<string, number>): string =>
  [...counts].map(([name, number]) => `${name} ${count(number)}`).join(', ');

export function describeSkipped(skipped: Skipped[]): string[] {
  return [...countEach(skipped.map(({ reason }) => reason))].map(([reason, number]) => {
    const labels = skipped.filter((entry) => entry.reason === reason).map(({ label }) => label);
    return line('Skipped', `${count(number)}: ${SKIP_REASONS[reason]} (${listSome(labels)})`);
  });
}

export function describeReport(report: Report): string {
  const { understood, regionNames, sites, records, skipped } = report;
  const merged = records - skipped.length - sites.length;
  const example = sites.find(({ name }) => /[^ -~]/.test(name)) ?? sites[0];
  return [
    line('Source', report.source),
    ...Object.entries(understood).map(([title, from]) =>
      line(title, from ? `from ${from}` : 'none'),
    ),
    line(
      'Where',
      regionNames.slice(0, MAX_EXAMPLES).join(', ') +
        (regionNames.length > MAX_EXAMPLES ? ' and others' : ''),
    ),
    line('Example', `${example?.name || 'No name'}, at ${example?.lat}, ${example?.lng}`),
    line('Categories', listCounts(countEach(sites.flatMap(({ categories }) => categories)))),
    '',
    line('Records', count(records)),
    ...describeSkipped(skipped),
    line('Merged', `${count(merged)} into a container on the same site`),
    line('Added', count(report.added)),
    line('Changed', count(report.changed)),
    line('Removed', count(report.removed)),
    line('Unchanged', count(report.unchanged)),
    ...describeCautions(report),
  ].join('\n');
}

function describeCautions({ joined, sharedWith, overridden, spared }: Report): string[] {
  const cautions: [number, string, string][] = [
    [
      joined,
      'Joined',
      `to the pins of other sources (${listCounts(sharedWith)}). If this file replaces one, run --forget with its name.`,
    ],
    [overridden, 'Edited', 'in the console. Those edits stay and win.'],
    [
      spared,
      'Kept',
      'that the file no longer lists, since it may be incomplete. If they are gone, run again with --prune.',
    ],
  ];
  return cautions
    .filter(([number]) => number > 0)
    .map(([number, title, text]) => line(title, `${count(number)} ${text}`));
}
