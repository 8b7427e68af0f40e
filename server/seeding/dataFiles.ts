import { readFileSync } from 'node:fs';
import yaml from 'js-yaml';
import Papa from 'papaparse';
import { z } from 'zod';

/** An empty cell means "none". */
export const blankAsNull = z.string().transform((cell) => cell || null);

export function readCsv<Row>(file: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data, errors } = Papa.parse(readText(file), {
    header: true,
    skipEmptyLines: 'greedy',
    delimitersToGuess: [',', ';', '\t'],
    transform: (cell) => cell.trim(),
  });
  const place = (row = 0): string => `${file}, row ${row + 2}`;
  if (errors[0]) throw new Error(`${place(errors[0].row)}: ${errors[0].message}`);
  return data.map((row, index) => check(row, rowSchema, place(index)));
}

export function readYaml<Content>(file: string, schema: z.ZodType<Content>): Content {
  const content = yaml.load(readText(file), { filename: file, schema: yaml.CORE_SCHEMA });
  return check(content, schema, file);
}

function readText(file: string): string {
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`${file} must be saved as UTF-8.`, { cause });
  }
}

function check<Value>(value: unknown, schema: z.ZodType<Value>, place: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${place}:\n${z.prettifyError(result.error)}`);
  return result.data;
}
