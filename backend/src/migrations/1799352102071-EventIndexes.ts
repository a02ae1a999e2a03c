import type { MigrationInterface, QueryRunner } from 'typeorm';

/** An event's spot with its days as a fourth axis. `NearbyEventsService` queries this very expression. */
export class EventIndexes1799352102071 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('CREATE EXTENSION IF NOT EXISTS btree_gist');
    await runner.query(`
      CREATE INDEX events_nearby ON events USING gist (cube(
        spot, (first_day - date '1970-01-01')::float8 * 1e5, (last_day - date '1970-01-01')::float8 * 1e5 + 5e4
      ), game_type) WHERE status = 'scheduled'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX events_nearby');
  }
}
