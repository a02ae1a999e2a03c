import sql, { join, type Sql } from 'sql-template-tag';

/** Joins the conditions that are present with AND, so an optional filter reads `value && sql`…``. */
export function allOf(...conditions: (Sql | false | '' | null | undefined)[]): Sql {
  return join([sql`TRUE`, ...conditions.filter(Boolean).map((condition) => sql`(${condition})`)], ' AND ');
}

/** Whether a column of folded text holds the folded words, with LIKE's own signs taken literally. */
export function contains(column: Sql, folded: string): Sql {
  return sql`${column} LIKE ${`%${folded.replace(/[\\%_]/g, '\\$&')}%`}`;
}
