import { existsSync } from 'node:fs';
import path from 'node:path';

type Evaluation = { evaluate: (target: string, options: string[]) => Promise<void> };

/** A labelled set is known by its files. */
function loadEvaluation(target: string): Promise<Evaluation> {
  if (existsSync(path.join(target, 'labels.csv'))) return import('./photos/evaluate.ts');
  if (existsSync(path.join(target, 'points.csv'))) return import('./places/evaluate.ts');
  if (existsSync(path.join(target, 'INDEX.csv'))) return import('./dropoff/evaluate.ts');
  return import('./terms/evaluate.ts');
}

const [target, ...options] = process.argv.slice(2);
if (!target || !existsSync(target)) {
  console.error(
    'Usage: npm run evaluate -- PATH, where PATH holds labelled photos, places, terms or drop-off files.',
  );
  process.exit(1);
}

const { evaluate } = await loadEvaluation(target);
await evaluate(target, options);
