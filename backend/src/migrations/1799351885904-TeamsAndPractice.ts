import { MigrationInterface, QueryRunner } from 'typeorm';

export class TeamsAndPractice1799351885904 implements MigrationInterface {
  name = 'TeamsAndPractice1799351885904';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "practice_sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "user_id" uuid NOT NULL,
                "date" date NOT NULL,
                "game_type" text NOT NULL,
                "minutes" integer NOT NULL,
                "drill_note" text NOT NULL DEFAULT '',
                "attempts" integer,
                "potted" integer,
                CONSTRAINT "CHK_3b60a568da8f172bbcd1c87b35" CHECK (potted <= attempts),
                CONSTRAINT "PK_70d97b1cdd66f9b01bd492b92fc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_943cf76e3fba342c0d806e17c7" ON "practice_sessions" ("user_id", "date", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "teams" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "name" text NOT NULL,
                "name_key" text NOT NULL,
                "game_types" text array NOT NULL DEFAULT '{}',
                "captain_id" uuid NOT NULL,
                "home_venue_id" uuid,
                "description" text NOT NULL DEFAULT '',
                CONSTRAINT "PK_7e5523774a38b08a6236d322403" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_059702b057a1973631377691b0" ON "teams" ("name_key")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_efa32c8850c6857db07943ae07" ON "teams" ("captain_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b97184d48cce8edc3b0921b5ff" ON "teams" ("home_venue_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "team_members" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "team_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "status" text NOT NULL,
                "since" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_ca3eae89dcf20c9fd95bf7460aa" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c2bf4967c8c2a6b845dadfbf3d" ON "team_members" ("user_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_1d3c06a8217a8785e2af0ec4ab" ON "team_members" ("team_id", "user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "team_events" (
                "team_id" uuid NOT NULL,
                "event_id" uuid NOT NULL,
                CONSTRAINT "PK_ed2f8a41400a73f9a52233753f3" PRIMARY KEY ("team_id", "event_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_19888bbdaee1ec1c871291b098" ON "team_events" ("event_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "practice_sessions"
            ADD CONSTRAINT "FK_df1dc0293865ac941d970b5f70e" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "teams"
            ADD CONSTRAINT "FK_efa32c8850c6857db07943ae07d" FOREIGN KEY ("captain_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "teams"
            ADD CONSTRAINT "FK_b97184d48cce8edc3b0921b5ffa" FOREIGN KEY ("home_venue_id") REFERENCES "venues"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "team_members"
            ADD CONSTRAINT "FK_fdad7d5768277e60c40e01cdcea" FOREIGN KEY ("team_id") REFERENCES "teams"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "team_members"
            ADD CONSTRAINT "FK_c2bf4967c8c2a6b845dadfbf3d4" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "team_events"
            ADD CONSTRAINT "FK_6017d115d2827a79a7fa9c929a6" FOREIGN KEY ("team_id") REFERENCES "teams"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "team_events"
            ADD CONSTRAINT "FK_19888bbdaee1ec1c871291b098b" FOREIGN KEY ("event_id") REFERENCES "events"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "team_events" DROP CONSTRAINT "FK_19888bbdaee1ec1c871291b098b"
        `);
    await queryRunner.query(`
            ALTER TABLE "team_events" DROP CONSTRAINT "FK_6017d115d2827a79a7fa9c929a6"
        `);
    await queryRunner.query(`
            ALTER TABLE "team_members" DROP CONSTRAINT "FK_c2bf4967c8c2a6b845dadfbf3d4"
        `);
    await queryRunner.query(`
            ALTER TABLE "team_members" DROP CONSTRAINT "FK_fdad7d5768277e60c40e01cdcea"
        `);
    await queryRunner.query(`
            ALTER TABLE "teams" DROP CONSTRAINT "FK_b97184d48cce8edc3b0921b5ffa"
        `);
    await queryRunner.query(`
            ALTER TABLE "teams" DROP CONSTRAINT "FK_efa32c8850c6857db07943ae07d"
        `);
    await queryRunner.query(`
            ALTER TABLE "practice_sessions" DROP CONSTRAINT "FK_df1dc0293865ac941d970b5f70e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_19888bbdaee1ec1c871291b098"
        `);
    await queryRunner.query(`
            DROP TABLE "team_events"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1d3c06a8217a8785e2af0ec4ab"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c2bf4967c8c2a6b845dadfbf3d"
        `);
    await queryRunner.query(`
            DROP TABLE "team_members"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b97184d48cce8edc3b0921b5ff"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_efa32c8850c6857db07943ae07"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_059702b057a1973631377691b0"
        `);
    await queryRunner.query(`
            DROP TABLE "teams"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_943cf76e3fba342c0d806e17c7"
        `);
    await queryRunner.query(`
            DROP TABLE "practice_sessions"
        `);
  }
}
