import type { MigrationInterface, QueryRunner } from 'typeorm';

const CHANGES = {
  insert: { tables: 'NEW TABLE AS added', rows: 'SELECT *, 1 AS sign FROM added' },
  delete: { tables: 'OLD TABLE AS removed', rows: 'SELECT *, -1 AS sign FROM removed' },
  update: {
    tables: 'OLD TABLE AS removed NEW TABLE AS added',
    rows: 'SELECT *, 1 AS sign FROM added UNION ALL SELECT *, -1 FROM removed',
  },
};

/**
 * The tallies behind the map's wide views (see `venue-map.service.ts`): for each grid cell, all its venues (the empty
 * trait) and those that pass each single filter. Cells are written in key order, so two writers cannot deadlock.
 */
export class VenueCells1799351950000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE venue_cells (
        trait text COLLATE "C", level int, y int, x int,
        count int NOT NULL, lat_sum bigint NOT NULL, lon_sum bigint NOT NULL,
        PRIMARY KEY (trait, level, y, x))`);
    await runner.query(`
      CREATE FUNCTION tally_venues() RETURNS trigger LANGUAGE plpgsql AS $function$ BEGIN
        EXECUTE format($$
          INSERT INTO venue_cells AS cell
          SELECT trait, level, floor(lat / (360 / 2 ^ level)), floor(lon / (360 / 2 ^ level)),
            sum(sign), sum(sign * (lat * 1e9)::bigint), sum(sign * (lon * 1e9)::bigint)
          FROM (
            SELECT lat, lon, type, game_types, tables, sum(sign) AS sign FROM (%s) touched
            GROUP BY 1, 2, 3, 4, 5 HAVING sum(sign) <> 0
          ) changed, LATERAL (
            VALUES (''), ('type:' || type)
            UNION ALL SELECT 'gameType:' || unnest(game_types)
            UNION ALL SELECT 'tableKind:' || jsonb_object_keys(tables)
          ) traits (trait), generate_series(4, 14, 2) level
          GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
          ON CONFLICT (trait, level, y, x) DO UPDATE SET count = cell.count + excluded.count,
            lat_sum = cell.lat_sum + excluded.lat_sum, lon_sum = cell.lon_sum + excluded.lon_sum
        $$, TG_ARGV[0]);
        RETURN NULL;
      END $function$`);
    for (const [change, { tables, rows }] of Object.entries(CHANGES)) {
      await runner.query(`
        CREATE TRIGGER tally_on_${change} AFTER ${change} ON venues REFERENCING ${tables}
        EXECUTE FUNCTION tally_venues('${rows}')`);
    }
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP FUNCTION tally_venues CASCADE');
    await runner.query('DROP TABLE venue_cells');
  }
}
