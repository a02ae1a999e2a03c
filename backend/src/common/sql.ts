import { countCharacters } from '@cuetown/contract';
import sql, { join, type Sql } from 'sql-template-tag';

/** Joins the conditions that are present with AND, so an optional filter reads `value && sql`…``. */
export function allOf(...conditions: (Sql | false | '' | null | undefined)[]): Sql {
  return join([sql`TRUE`, ...conditions.filter(Boolean).map((condition) => sql`(${condition})`)], ' AND ');
}

/** A Han character, digit, symbol or punctuation mark. Unlike a letter of an alphabet, few names in any city have it. */
const RARE_CHARACTER = /\p{Script=Han}|[^\p{L}\p{M}]/u;

/**
 * Whether `column` contains `foldedText`, with LIKE's wildcards taken literally. A trigram index cannot find one or two
 * characters inside a word, so such a text is handled by its kind:
 *
 * - Latin letters match only the start of a word.
 * - A rare character is looked up in the indexes of the `NameCharacterIndexes` migration.
 * - Letters of another alphabet use no index. Where it is the local alphabet, a scan fills a page at once, and an index
 *   would return most of the city.
 */
export function matchesName(column: Sql, foldedText: string): Sql {
  if (/^[a-z]{1,2}$/.test(foldedText))
    return sql`(${column} LIKE ${`${foldedText}%`} OR ${column} LIKE ${`% ${foldedText}%`})`;
  const containsText = sql`${column} LIKE ${`%${foldedText.replace(/[\\%_]/g, '\\$&')}%`}`;
  if (countCharacters(foldedText) > 2 || !RARE_CHARACTER.test(foldedText)) return containsText;
  return sql`(${containsText} AND extract_non_latin_characters(${column}) @> extract_non_latin_characters(${foldedText}))`;
}
