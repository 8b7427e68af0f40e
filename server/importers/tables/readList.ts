import type { Entry, Reading } from '../reading.ts';
import { roundPosition, takesSomething } from '../site.ts';
import { findHours } from './hours.ts';
import { findNames } from './names.ts';
import { findPositions } from './positions.ts';
import type { Row, Table, TableContext } from './table.ts';
import { findTakes } from './takes.ts';

/** Turns the rows of a council's or an operator's list into sites. */
export function readList(table: Table, context: TableContext): Omit<Reading, 'ending'> {
  const positions = findPositions(table, context);
  const names = findNames(table, context.options.name);
  const taken = findTakes(table, context);
  const hours = findHours(table, context.options.hours);

  function toEntry(row: Row): Entry {
    const { label } = row;
    const position = positions.read(row);
    if (!position) return { label, reason: 'unplaced' };
    const takes = taken.read(row);
    if (takes === 'litterBin') return { label, reason: takes };
    if (!takesSomething(takes)) return { label, reason: 'silent' };

    const name = names.read(row);
    const openingHours = hours.read(row);
    return {
      label,
      site: { name, ...roundPosition(position), ...takes, openingHours, credit: null },
    };
  }

  return {
    entries: table.rows.map(toEntry),
    understood: {
      Position: positions.from,
      Name: names.from,
      Takes: taken.from,
      Hours: hours.from,
    },
  };
}
