import { MigrationInterface, QueryRunner } from 'typeorm';

export class VenueDetails1799351940843 implements MigrationInterface {
  name = 'VenueDetails1799351940843';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "venue_regulars" (
                "user_id" uuid NOT NULL,
                "venue_id" uuid NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_76904562f9a24fcb9d1ea18d747" PRIMARY KEY ("user_id", "venue_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_11bfee3b29ef00d7258b74160b" ON "venue_regulars" ("venue_id", "created_at", "user_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "venues"
            ADD "tables" jsonb NOT NULL DEFAULT '{}'
        `);
    await queryRunner.query(`
            ALTER TABLE "venues"
            ADD "rate_note" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            ALTER TABLE "venues"
            ADD "hours" jsonb NOT NULL DEFAULT '{}'
        `);
    await queryRunner.query(`
            ALTER TABLE "venues"
            ADD "open_minutes" int4multirange NOT NULL DEFAULT '{}'
        `);
    await queryRunner.query(`
            ALTER TABLE "venues"
            ADD "confirmed_at" TIMESTAMP(3) WITH TIME ZONE
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f909ca854d1fd25fa468e61b8f" ON "venues" ("name_key", "lat")
        `);
    await queryRunner.query(`
            ALTER TABLE "venue_regulars"
            ADD CONSTRAINT "FK_6c18e277ca41c1a609ce4da3942" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "venue_regulars"
            ADD CONSTRAINT "FK_da2d0f1f0bd09ba099e34cb4fd9" FOREIGN KEY ("venue_id") REFERENCES "venues"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "venue_regulars" DROP CONSTRAINT "FK_da2d0f1f0bd09ba099e34cb4fd9"
        `);
    await queryRunner.query(`
            ALTER TABLE "venue_regulars" DROP CONSTRAINT "FK_6c18e277ca41c1a609ce4da3942"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f909ca854d1fd25fa468e61b8f"
        `);
    await queryRunner.query(`
            ALTER TABLE "venues" DROP COLUMN "confirmed_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "venues" DROP COLUMN "open_minutes"
        `);
    await queryRunner.query(`
            ALTER TABLE "venues" DROP COLUMN "hours"
        `);
    await queryRunner.query(`
            ALTER TABLE "venues" DROP COLUMN "rate_note"
        `);
    await queryRunner.query(`
            ALTER TABLE "venues" DROP COLUMN "tables"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_11bfee3b29ef00d7258b74160b"
        `);
    await queryRunner.query(`
            DROP TABLE "venue_regulars"
        `);
  }
}
