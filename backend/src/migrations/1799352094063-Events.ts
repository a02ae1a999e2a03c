import { MigrationInterface, QueryRunner } from 'typeorm';

export class Events1799352094063 implements MigrationInterface {
  name = 'Events1799352094063';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c9f87609673b0bdf667fd07157"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_556f3323b528ab5e46ca000c1f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fa5f607674a3256f05c3f3ed7e"
        `);
    await queryRunner.query(`
            CREATE TABLE "event_participants" (
                "event_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "attendance" text NOT NULL,
                "turn" BIGSERIAL NOT NULL,
                "joined_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_badb99ed7e07532bba1315a8af5" PRIMARY KEY ("event_id", "user_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ce3f433e47fdd8f072964293c8" ON "event_participants" ("user_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD "first_day" date NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD "last_day" date NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD "series_id" uuid
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f80a83f4e6b926f512500d5e2f" ON "events" ("ends_at")
            WHERE status = 'scheduled'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0b5014c8d0bd33401866079ac0" ON "events" ("series_id")
            WHERE series_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_64ac94d8fa4a4272a74d7be75e" ON "events" ("deleted_at")
            WHERE deleted_at IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fd2618332fbe6a7b420f981cb3" ON "events" ("business_id", "ends_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c3074814fb380e62f866535d0e" ON "events" ("organizer_user_id", "ends_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7d84bd0bfcfdd20d0ea4c385a5" ON "events" ("venue_id", "ends_at")
        `);
    await queryRunner.query(`
            ALTER TABLE "event_participants"
            ADD CONSTRAINT "FK_b5349807aae71193d0cc0f52e35" FOREIGN KEY ("event_id") REFERENCES "events"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "event_participants"
            ADD CONSTRAINT "FK_ce3f433e47fdd8f072964293c8d" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "event_participants" DROP CONSTRAINT "FK_ce3f433e47fdd8f072964293c8d"
        `);
    await queryRunner.query(`
            ALTER TABLE "event_participants" DROP CONSTRAINT "FK_b5349807aae71193d0cc0f52e35"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7d84bd0bfcfdd20d0ea4c385a5"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c3074814fb380e62f866535d0e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fd2618332fbe6a7b420f981cb3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_64ac94d8fa4a4272a74d7be75e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0b5014c8d0bd33401866079ac0"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f80a83f4e6b926f512500d5e2f"
        `);
    await queryRunner.query(`
            ALTER TABLE "events" DROP COLUMN "series_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "events" DROP COLUMN "last_day"
        `);
    await queryRunner.query(`
            ALTER TABLE "events" DROP COLUMN "first_day"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ce3f433e47fdd8f072964293c8"
        `);
    await queryRunner.query(`
            DROP TABLE "event_participants"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fa5f607674a3256f05c3f3ed7e" ON "events" USING btree ("starts_at", "venue_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_556f3323b528ab5e46ca000c1f" ON "events" USING btree ("business_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c9f87609673b0bdf667fd07157" ON "events" USING btree ("organizer_user_id")
        `);
  }
}
