import { MigrationInterface, QueryRunner } from 'typeorm';

export class Posts1799351860850 implements MigrationInterface {
  name = 'Posts1799351860850';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "posts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "author_id" uuid NOT NULL,
                "text" text NOT NULL,
                "deleted_at" TIMESTAMP(3) WITH TIME ZONE,
                "deleted_by_author" boolean NOT NULL DEFAULT false,
                "business_id" uuid,
                "media" jsonb NOT NULL DEFAULT '[]',
                "venue_id" uuid,
                "lat" double precision,
                "lon" double precision,
                "spot" cube,
                "cell" integer,
                CONSTRAINT "PK_2829ac61eff60fcec60d7274b9e" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ace39cce9112b52d8b53276c51" ON "posts" ("deleted_at")
            WHERE deleted_at IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "posts_by_venue" ON "posts" ("venue_id")
            WHERE venue_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "posts_by_business" ON "posts" ("business_id", "created_at", "id")
            WHERE business_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "posts_by_cell" ON "posts" ("cell", "created_at", "id", "author_id", "spot")
            WHERE cell IS NOT NULL
                AND deleted_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "posts_by_author" ON "posts" (
                "author_id",
                "created_at",
                "id",
                "business_id",
                "deleted_at"
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "likes" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "post_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                CONSTRAINT "UQ_723da61de46f65bb3e3096750d2" UNIQUE ("post_id", "user_id"),
                CONSTRAINT "PK_a9323de3f8bced7539a794b4a37" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ae3a28e1daedc3d977dd790727" ON "likes" ("user_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "comments" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "author_id" uuid NOT NULL,
                "text" text NOT NULL,
                "deleted_at" TIMESTAMP(3) WITH TIME ZONE,
                "deleted_by_author" boolean NOT NULL DEFAULT false,
                "post_id" uuid NOT NULL,
                CONSTRAINT "PK_8bf68bc960f2b69e818bdb90dcb" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_361ee3f57592c68fbec74c4702" ON "comments" ("deleted_at")
            WHERE deleted_at IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "comments_by_author" ON "comments" ("author_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "comments_by_post" ON "comments" (
                "post_id",
                "created_at",
                "id",
                "author_id",
                "deleted_at"
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "posts"
            ADD CONSTRAINT "FK_312c63be865c81b922e39c2475e" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "posts"
            ADD CONSTRAINT "FK_5dd3f2b12aabf19b41e1d7ec45d" FOREIGN KEY ("business_id") REFERENCES "businesses"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "posts"
            ADD CONSTRAINT "FK_b11b7963fe67cce2c674b115890" FOREIGN KEY ("venue_id") REFERENCES "venues"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "likes"
            ADD CONSTRAINT "FK_741df9b9b72f328a6d6f63e79ff" FOREIGN KEY ("post_id") REFERENCES "posts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "likes"
            ADD CONSTRAINT "FK_3f519ed95f775c781a254089171" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "comments"
            ADD CONSTRAINT "FK_e6d38899c31997c45d128a8973b" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "comments"
            ADD CONSTRAINT "FK_259bf9825d9d198608d1b46b0b5" FOREIGN KEY ("post_id") REFERENCES "posts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "comments" DROP CONSTRAINT "FK_259bf9825d9d198608d1b46b0b5"
        `);
    await queryRunner.query(`
            ALTER TABLE "comments" DROP CONSTRAINT "FK_e6d38899c31997c45d128a8973b"
        `);
    await queryRunner.query(`
            ALTER TABLE "likes" DROP CONSTRAINT "FK_3f519ed95f775c781a254089171"
        `);
    await queryRunner.query(`
            ALTER TABLE "likes" DROP CONSTRAINT "FK_741df9b9b72f328a6d6f63e79ff"
        `);
    await queryRunner.query(`
            ALTER TABLE "posts" DROP CONSTRAINT "FK_b11b7963fe67cce2c674b115890"
        `);
    await queryRunner.query(`
            ALTER TABLE "posts" DROP CONSTRAINT "FK_5dd3f2b12aabf19b41e1d7ec45d"
        `);
    await queryRunner.query(`
            ALTER TABLE "posts" DROP CONSTRAINT "FK_312c63be865c81b922e39c2475e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."comments_by_post"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."comments_by_author"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_361ee3f57592c68fbec74c4702"
        `);
    await queryRunner.query(`
            DROP TABLE "comments"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ae3a28e1daedc3d977dd790727"
        `);
    await queryRunner.query(`
            DROP TABLE "likes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."posts_by_author"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."posts_by_cell"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."posts_by_business"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."posts_by_venue"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ace39cce9112b52d8b53276c51"
        `);
    await queryRunner.query(`
            DROP TABLE "posts"
        `);
  }
}
