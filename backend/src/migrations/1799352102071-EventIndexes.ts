import type { MigrationInterface, QueryRunner } from 'typeorm';

/**
 * Indexes `spot` with the event's days as a fourth axis; `NearbyEventsService` queries the same expression. The leading
 * `first_day` column makes GiST keep each day's events on the same pages.
 */
export class EventIndexes1799352102071 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('CREATE EXTENSION IF NOT EXISTS btree_gist');
    await runner.query(`
      CREATE INDEX events_nearby ON events USING gist (first_day, cube(
        spot, (first_day - date '1970-01-01')::float8 * 1e5, (last_day - date '1970-01-01')::float8 * 1e5 + 5e4
      ), game_type) WHERE status = 'scheduled'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX events_nearby');
  }
}
