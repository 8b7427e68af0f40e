import { readFileSync } from 'node:fs';

/** The SQL under each heading of a docs page, by heading. */
export function readRecipes(page) {
  const sections = readFileSync(new URL(`../../../docs/${page}`, import.meta.url), 'utf8').split(
    /^#+ /m,
  );
  return new Map(
    sections
      .map((section) => [section.split('\n')[0], /```sql\n(.*?)```/s.exec(section)?.[1]])
      .filter(([, sql]) => sql),
  );
}
