import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** Loads one of this folder's packages. They are absent when the project is type-checked, so callers name the type. */
export const source = createRequire(import.meta.url) as <Module>(name: string) => Module;

/** Writes JSON with one row a line, so that a newer source gives a readable diff. */
export function writeTables(pathFromRoot: string, tables: Record<string, unknown[]>): void {
  const members = Object.entries(tables).map(
    ([name, rows]) => `"${name}":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`,
  );
  writeFileSync(new URL(`../../${pathFromRoot}`, import.meta.url), `{${members.join(',\n')}}\n`);
}
