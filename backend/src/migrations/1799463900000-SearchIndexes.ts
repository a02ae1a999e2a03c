import type { MigrationInterface, QueryRunner } from 'typeorm';

const FINDABLE = `discoverable AND status = 'active'`;
const ON_SALE = `deleted_at IS NULL AND status IN ('active', 'reserved')`;
const GENERATED_VENUE_INDEX = '"IDX_d7e82508be71b1916cfdd64e8a"';

/**
 * Adds trigram indexes for name search, and puts a Morton code in front of each nearest-first index. No query names
 * the code. GiST splits pages on its first column, so each page covers one compact area, and a nearest-first scan in a
 * dense city reads less than half as many index pages.
 */
export class SearchIndexes1799463900000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    // Scales `fraction` (0 to 1) to 24 bits, and inserts a zero bit before each of them.
    await runner.query(`
      CREATE FUNCTION spread_bits(fraction float8) RETURNS bigint LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN replace(replace(floor(fraction * (2 ^ 24 - 1))::int::bit(24)::text, '0', '00'), '1', '01')::bit(48)::bigint`);
    await runner.query(`
      CREATE FUNCTION morton_code(lat float8, lon float8) RETURNS bigint LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN spread_bits((lat + 90) / 360) * 2 + spread_bits((lon + 180) / 360)`);
    await runner.query(`
      DROP INDEX users_nearby, users_up_for_game, listings_on_sale, ${GENERATED_VENUE_INDEX};
      CREATE INDEX users_nearby ON users USING gist (morton_code(lat, lon), spot, skill) WHERE ${FINDABLE};
      CREATE INDEX users_up_for_game ON users USING gist (morton_code(lat, lon), spot) WHERE up_until IS NOT NULL;
      CREATE INDEX listings_on_sale ON listings USING gist (morton_code(lat, lon), spot, category) WHERE ${ON_SALE};
      CREATE INDEX venues_nearby ON venues USING gist (morton_code(lat, lon), spot);
      CREATE INDEX users_by_name ON users USING gin (name_key gin_trgm_ops) WITH (fastupdate = off) WHERE ${FINDABLE};
      CREATE INDEX venues_by_name ON venues USING gin (name_key gin_trgm_ops) WITH (fastupdate = off)`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX users_by_name, venues_by_name;
      DROP FUNCTION spread_bits CASCADE;
      CREATE INDEX users_nearby ON users USING gist (spot) WHERE ${FINDABLE};
      CREATE INDEX users_up_for_game ON users USING gist (spot) WHERE up_until IS NOT NULL;
      CREATE INDEX listings_on_sale ON listings USING gist (spot) WHERE ${ON_SALE};
      CREATE INDEX ${GENERATED_VENUE_INDEX} ON venues USING gist (spot)`);
  }
}
