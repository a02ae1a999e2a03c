import { MigrationInterface, QueryRunner } from 'typeorm';

export class SuspendedAccounts1799352504837 implements MigrationInterface {
  name = 'SuspendedAccounts1799352504837';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "accounts_suspended" ON "accounts" ("id")
            WHERE 'suspended' IN (status, status_if_kept)
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."accounts_suspended"
        `);
  }
}
