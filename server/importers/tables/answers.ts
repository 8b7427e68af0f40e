import { VALUES } from '../words/vocabulary.ts';

/** Reads a yes-or-no cell: "X", "nein", "Yes (clear only)", a tick, or a count such as "2 x 1100 l". */
export function parseAnswer(cell: string): boolean | undefined {
  const answer = cell.replace(/\s*(\(|, | - ).*/, '');
  const count = /^\d+([.,]\d+)?(?=$| ?[x×]( |\d|$))/.exec(answer)?.[0];
  if (count) return /[1-9]/.test(count);
  if (/^[✓✔☑✅√+]\ufe0f?$/u.test(answer) || VALUES.yes.is(answer)) return true;
  return VALUES.no.is(answer) ? false : undefined;
}
