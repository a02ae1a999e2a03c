import { MigrationInterface, QueryRunner } from 'typeorm';

export class NoticeErasureAndBlockerName1799464992659 implements MigrationInterface {
  name = 'NoticeErasureAndBlockerName1799464992659';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD "subject_deleted_at" TIMESTAMP(3) WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks"
            ADD "blocker_name" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            UPDATE "blocks" SET "blocker_name" = (SELECT "display_name" FROM "users" WHERE "users"."id" = "blocker_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_687d2c61f03eab013e83a6a8a7" ON "notices" ("subject_deleted_at")
            WHERE subject_deleted_at IS NOT NULL
                AND title IS NOT NULL
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_687d2c61f03eab013e83a6a8a7"
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks" DROP COLUMN "blocker_name"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP COLUMN "subject_deleted_at"
        `);
  }
}
