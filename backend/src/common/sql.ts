import sql, { join, type Sql } from 'sql-template-tag';

/** Joins the conditions that are present with AND, so an optional filter reads `value && sql`…``. */
export function allOf(...conditions: (Sql | false | '' | null | undefined)[]): Sql {
  return join([sql`TRUE`, ...conditions.filter(Boolean).map((condition) => sql`(${condition})`)], ' AND ');
}

/**
 * Whether `column` contains `foldedText`, with LIKE's wildcards taken literally. One or two Latin letters match only the
 * start of a word: they are inside most names, and a trigram index cannot find them there.
 */
export function matchesName(column: Sql, foldedText: string): Sql {
  if (/^[a-z]{1,2}$/.test(foldedText))
    return sql`(${column} LIKE ${`${foldedText}%`} OR ${column} LIKE ${`% ${foldedText}%`})`;
  return sql`${column} LIKE ${`%${foldedText.replace(/[\\%_]/g, '\\$&')}%`}`;
}
