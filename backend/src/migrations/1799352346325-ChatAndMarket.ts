import { MigrationInterface, QueryRunner } from 'typeorm';

export class ChatAndMarket1799352346325 implements MigrationInterface {
  name = 'ChatAndMarket1799352346325';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "conversations" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "first_id" uuid,
                "second_id" uuid,
                "listing_id" uuid,
                "listing_title" text,
                "seller_id" uuid,
                "names_at_block" jsonb NOT NULL DEFAULT '{}',
                "last_message_at" TIMESTAMP(3) WITH TIME ZONE,
                "last_deletion_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "CHK_062e5f3cace5e9283a0b147150" CHECK (first_id < second_id),
                CONSTRAINT "PK_ee34f4f7ced4ec8681f26bf04ef" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9cecbb6717835889c22999446c" ON "conversations" ("seller_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a392628efaf4acdb928572c443" ON "conversations" ("second_id", "last_message_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_83e0fd7ce15281e707fc0b9959" ON "conversations" ("first_id", "last_message_at", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "conversations_one_direct" ON "conversations" ("first_id", "second_id")
            WHERE listing_id IS NULL
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "conversations_one_per_listing" ON "conversations" ("first_id", "second_id", "listing_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "messages" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "conversation_id" uuid NOT NULL,
                "sender_id" uuid,
                "client_id" text NOT NULL,
                "text" text NOT NULL,
                "photos" jsonb NOT NULL DEFAULT '[]',
                "unread_by" uuid,
                "deleted" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "messages_unread" ON "messages" ("unread_by", "conversation_id")
            WHERE unread_by IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d585da3d991e15ae4a174e2882" ON "messages" ("sender_id", "created_at")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_8584a1974e1ca95f4861d975ff" ON "messages" ("conversation_id", "created_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "listings" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "seller_id" uuid NOT NULL,
                "title" text NOT NULL,
                "category" text NOT NULL,
                "condition" text NOT NULL,
                "price_minor" bigint NOT NULL,
                "currency" text NOT NULL,
                "photos" jsonb NOT NULL DEFAULT '[]',
                "description" text NOT NULL DEFAULT '',
                "status" text NOT NULL DEFAULT 'active',
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "spot" cube NOT NULL,
                "deleted_at" TIMESTAMP(3) WITH TIME ZONE,
                "taken_down" boolean NOT NULL DEFAULT false,
                CONSTRAINT "CHK_538c78df917c966c0a58a967da" CHECK (price_minor >= 0),
                CONSTRAINT "PK_520ecac6c99ec90bcf5a603cdcb" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "listings_on_sale" ON "listings" USING gist ("spot")
            WHERE deleted_at IS NULL
                AND status IN ('active', 'reserved')
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_95f245935c2fb55cf1ddd1d3be" ON "listings" ("deleted_at")
            WHERE deleted_at IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6cb6ac8735e9381983c7c08eda" ON "listings" ("seller_id", "created_at", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "conversations"
            ADD CONSTRAINT "FK_f2647bad55c46bdf81781fc90a4" FOREIGN KEY ("first_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "conversations"
            ADD CONSTRAINT "FK_c01ab17511765c03c5b32eb1213" FOREIGN KEY ("second_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "conversations"
            ADD CONSTRAINT "FK_9cecbb6717835889c22999446cd" FOREIGN KEY ("seller_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_3bc55a7c3f9ed54b520bb5cfe23" FOREIGN KEY ("conversation_id") REFERENCES "conversations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_22133395bd13b970ccd0c34ab22" FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_d4c451af6e0032f302578b613af" FOREIGN KEY ("unread_by") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "listings"
            ADD CONSTRAINT "FK_6d2846ee6b337ce5225c8c7286b" FOREIGN KEY ("seller_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "listings" DROP CONSTRAINT "FK_6d2846ee6b337ce5225c8c7286b"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_d4c451af6e0032f302578b613af"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_22133395bd13b970ccd0c34ab22"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_3bc55a7c3f9ed54b520bb5cfe23"
        `);
    await queryRunner.query(`
            ALTER TABLE "conversations" DROP CONSTRAINT "FK_9cecbb6717835889c22999446cd"
        `);
    await queryRunner.query(`
            ALTER TABLE "conversations" DROP CONSTRAINT "FK_c01ab17511765c03c5b32eb1213"
        `);
    await queryRunner.query(`
            ALTER TABLE "conversations" DROP CONSTRAINT "FK_f2647bad55c46bdf81781fc90a4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6cb6ac8735e9381983c7c08eda"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_95f245935c2fb55cf1ddd1d3be"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."listings_on_sale"
        `);
    await queryRunner.query(`
            DROP TABLE "listings"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8584a1974e1ca95f4861d975ff"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d585da3d991e15ae4a174e2882"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."messages_unread"
        `);
    await queryRunner.query(`
            DROP TABLE "messages"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."conversations_one_per_listing"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."conversations_one_direct"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_83e0fd7ce15281e707fc0b9959"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a392628efaf4acdb928572c443"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9cecbb6717835889c22999446c"
        `);
    await queryRunner.query(`
            DROP TABLE "conversations"
        `);
  }
}
