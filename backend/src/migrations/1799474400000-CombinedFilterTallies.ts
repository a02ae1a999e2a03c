import type { MigrationInterface, QueryRunner } from 'typeorm';

const SINGLE_TRAITS = `
  VALUES (''), ('type:' || type)
  UNION ALL SELECT 'gameType:' || unnest(game_types)
  UNION ALL SELECT 'tableKind:' || jsonb_object_keys(tables)`;

/** NULL stands for a filter that is not set, which `concat_ws` skips. */
const COMBINED_TRAITS = `
  SELECT concat_ws(' ', 'type:' || venue_type, 'gameType:' || game_type, 'tableKind:' || table_kind)
  FROM (SELECT type UNION ALL SELECT NULL) venue_types (venue_type),
    (SELECT unnest(game_types) UNION ALL SELECT NULL) games (game_type),
    (SELECT jsonb_object_keys(tables) UNION ALL SELECT NULL) table_kinds (table_kind)`;

/** `venueRows` selects venues, each with a `sign` of 1 to add it to the tallies or -1 to subtract it. */
const buildTallyStatement = (traits: string, venueRows: string) => `
  INSERT INTO venue_cells AS cell
  SELECT trait, level, floor(lat / (360 / 2 ^ level)), floor(lon / (360 / 2 ^ level)),
    sum(sign), sum(sign * (lat * 1e9)::bigint), sum(sign * (lon * 1e9)::bigint)
  FROM (
    SELECT lat, lon, type, game_types, tables, sum(sign) AS sign FROM (${venueRows}) touched
    GROUP BY 1, 2, 3, 4, 5 HAVING sum(sign) <> 0
  ) changed, LATERAL (${traits}) traits (trait), generate_series(4, 14, 2) level
  GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
  ON CONFLICT (trait, level, y, x) DO UPDATE SET count = cell.count + excluded.count,
    lat_sum = cell.lat_sum + excluded.lat_sum, lon_sum = cell.lon_sum + excluded.lon_sum`;

async function rebuildTallies(runner: QueryRunner, traits: string): Promise<void> {
  // Blocks venue writes by other instances, which would still run the previous trigger function.
  await runner.query('LOCK venues IN SHARE MODE');
  await runner.query(`
    CREATE OR REPLACE FUNCTION tally_venues() RETURNS trigger LANGUAGE plpgsql AS $function$ BEGIN
      EXECUTE format($$${buildTallyStatement(traits, '%s')}$$, TG_ARGV[0]);
      RETURN NULL;
    END $function$`);
  await runner.query('TRUNCATE venue_cells');
  await runner.query(buildTallyStatement(traits, 'SELECT *, 1 AS sign FROM venues'));
  await runner.query('ANALYZE venue_cells');
}

/** Extends `venue_cells` from single filters to every combination of type, game type and table kind. */
export class CombinedFilterTallies1799474400000 implements MigrationInterface {
  up(runner: QueryRunner): Promise<void> {
    return rebuildTallies(runner, COMBINED_TRAITS);
  }

  down(runner: QueryRunner): Promise<void> {
    return rebuildTallies(runner, SINGLE_TRAITS);
  }
}
