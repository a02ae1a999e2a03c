import type { MigrationInterface, QueryRunner } from 'typeorm';

/**
 * Indexes each name by its characters other than a to z and the space, for a search text that is too short to have a
 * trigram (see `matchesName`). The indexes are not partial, because the planner ignores a partial index's statistics.
 */
export class NameCharacterIndexes1799474401000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE FUNCTION extract_non_latin_characters(folded_text text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN string_to_array(translate(folded_text, 'abcdefghijklmnopqrstuvwxyz ', ''), NULL)`);
    await runner.query(`
      CREATE INDEX users_by_character ON users USING gin (extract_non_latin_characters(name_key)) WITH (fastupdate = off);
      CREATE INDEX venues_by_character ON venues USING gin (extract_non_latin_characters(name_key)) WITH (fastupdate = off);
      ANALYZE users, venues`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP FUNCTION extract_non_latin_characters CASCADE');
  }
}
