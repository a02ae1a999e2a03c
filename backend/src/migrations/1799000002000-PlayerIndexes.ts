import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Indexes that an entity cannot declare. Each is named on its entity with `synchronize: false`. */
export class PlayerIndexes1799000002000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE INDEX users_nearby ON users USING gist (spot) WHERE discoverable AND status = 'active'`,
    );
    await runner.query(
      'CREATE INDEX users_up_for_game ON users USING gist (spot) WHERE up_until IS NOT NULL',
    );
    await runner.query(`
      CREATE UNIQUE INDEX connections_one_per_pair
      ON connections (least(from_user_id, to_user_id), greatest(from_user_id, to_user_id))`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX users_nearby, users_up_for_game, connections_one_per_pair');
  }
}
