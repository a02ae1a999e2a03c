import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Finds a team by any part of its name. An entity cannot declare this index. */
export class TeamNameIndex1799351886000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
    await runner.query('CREATE INDEX teams_by_name ON teams USING gin (name_key gin_trgm_ops)');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX teams_by_name');
  }
}
