import { MigrationInterface, QueryRunner } from 'typeorm';

export class Tables1799000001000 implements MigrationInterface {
  name = 'Tables1799000001000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "accounts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "email" text NOT NULL,
                "email_proven_at" TIMESTAMP(3) WITH TIME ZONE,
                "password_hash" text,
                "is_moderator" boolean NOT NULL DEFAULT false,
                "status" text NOT NULL DEFAULT 'active',
                "deletion_requested_at" TIMESTAMP(3) WITH TIME ZONE,
                "status_if_kept" text,
                "erase_messages" boolean NOT NULL DEFAULT false,
                CONSTRAINT "UQ_ee66de6cdc53993296d1ceb8aa0" UNIQUE ("email"),
                CONSTRAINT "UQ_fb12727802e98a52ac7a840d8c4" UNIQUE ("id", "status"),
                CONSTRAINT "PK_5a7a02c20412299d198e097a8fe" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "accounts_deleting" ON "accounts" ("id")
            WHERE status = 'deleting'
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "account_id" uuid NOT NULL,
                "refresh_hash" text NOT NULL,
                "refreshed_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "device_name" text NOT NULL,
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_da0cf19646ff5c6e3c0284468e" ON "sessions" ("account_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_cf08d28a9b906525e0c02c136b" ON "sessions" ("refreshed_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "email_codes" (
                "email" text NOT NULL,
                "purpose" text NOT NULL,
                "account_id" uuid,
                "token_hash" text NOT NULL,
                "code_hash" text NOT NULL,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "wrong_tries" integer NOT NULL DEFAULT '0',
                "last_wrong_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "PK_a10c794a3685c05c85465cabe7a" PRIMARY KEY ("email", "purpose")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2796226b8e28d97902b3a688b2" ON "email_codes" ("account_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d42d8cd0138f7797c7bc064f77" ON "email_codes" ("token_hash")
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "status" text NOT NULL DEFAULT 'active',
                "display_name" text NOT NULL,
                "name_key" text NOT NULL,
                "photo" jsonb,
                "game_types" text array NOT NULL,
                "skill" text NOT NULL,
                "bio" text NOT NULL DEFAULT '',
                "rating" text NOT NULL DEFAULT '',
                "play_days" text array NOT NULL DEFAULT '{}',
                "muted_notices" text array NOT NULL DEFAULT '{}',
                "discoverable" boolean NOT NULL DEFAULT false,
                "home_lat" double precision NOT NULL,
                "home_lon" double precision NOT NULL,
                "home_label" text NOT NULL DEFAULT '',
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "spot" cube NOT NULL,
                "up_until" TIMESTAMP(3) WITH TIME ZONE,
                "up_note" text NOT NULL DEFAULT '',
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6925b4010362987f5e7a56332d" ON "users" ("up_until")
            WHERE up_until IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "venues" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "name" text NOT NULL,
                "name_key" text NOT NULL,
                "type" text NOT NULL,
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "spot" cube NOT NULL,
                "time_zone" text NOT NULL,
                "address" text NOT NULL DEFAULT '',
                "tables_count" integer,
                "game_types" text array NOT NULL DEFAULT '{}',
                "source_osm_id" text,
                "created_by" uuid,
                CONSTRAINT "PK_cb0f885278d12384eb7a81818be" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d7e82508be71b1916cfdd64e8a" ON "venues" USING gist ("spot")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4a8772a6b48fe07fb62d7b4a02" ON "venues" ("source_osm_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_89b83af8a279e5106ea445ecdb" ON "venues" ("created_by")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e692a94e84d4c4455a6ee7f36e" ON "venues" ("lat", "lon")
        `);
    await queryRunner.query(`
            CREATE TABLE "businesses" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "owner_id" uuid NOT NULL,
                "name" text NOT NULL,
                "category" text NOT NULL,
                "description" text NOT NULL DEFAULT '',
                "venue_id" uuid,
                "contact_note" text NOT NULL DEFAULT '',
                CONSTRAINT "PK_bc1bf63498dd2368ce3dc8686e8" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8881b96819252080592fe1592e" ON "businesses" ("owner_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0751f2fc6c9a069747e122a8ce" ON "businesses" ("venue_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "uploads" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "owner_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "width" integer NOT NULL,
                "height" integer NOT NULL,
                "duration_sec" double precision,
                "attached_to" uuid,
                "reader_ids" uuid array,
                "hidden_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "PK_d1781d1eedd7459314f60f39bd3" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4dfa98b9e12204ea0f0f712f30" ON "uploads" ("owner_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dc798e62da77f45e57f6e3672d" ON "uploads" ("attached_to")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_579efca2d991535be99cb22ca1" ON "uploads" ("hidden_at")
            WHERE hidden_at IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "uploads_unattached" ON "uploads" ("created_at")
            WHERE attached_to IS NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "blocks" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "blocker_id" uuid NOT NULL,
                "blocked_id" uuid NOT NULL,
                "blocked_name" text NOT NULL,
                CONSTRAINT "UQ_806f6a5d38d031cdd868fd5e37e" UNIQUE ("blocker_id", "blocked_id"),
                CONSTRAINT "CHK_6135c69d42b72b1cf336d42a46" CHECK (blocker_id <> blocked_id),
                CONSTRAINT "PK_8244fa1495c4e9222a01059244b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_806f6a5d38d031cdd868fd5e37" ON "blocks" ("blocked_id", "blocker_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "connections" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "from_user_id" uuid NOT NULL,
                "to_user_id" uuid NOT NULL,
                "status" text NOT NULL,
                CONSTRAINT "CHK_2fc7477b4e31eb774b459f28d3" CHECK (from_user_id <> to_user_id),
                CONSTRAINT "PK_0a1f844af3122354cbd487a8d03" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "connections_to" ON "connections" ("to_user_id", "status", "from_user_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "connections_from" ON "connections" ("from_user_id", "status", "to_user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "notices" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "user_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "actor_id" uuid,
                "subject_id" uuid NOT NULL,
                "cause_id" uuid,
                "title" text,
                "read" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_3eb18c29da25d6935fcbe584237" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f07bb4f8f0c8e1bb3220e5b6e5" ON "notices" ("actor_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5c3593f8a7df85ecb31d78ce71" ON "notices" ("subject_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5fea021eb5dd547bbe26731b57" ON "notices" ("cause_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_103e501b527773b64f77993dc9" ON "notices" ("user_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "events" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "organizer_user_id" uuid,
                "business_id" uuid,
                "title" text NOT NULL,
                "game_type" text NOT NULL,
                "starts_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "ends_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "venue_id" uuid NOT NULL,
                "spot" cube NOT NULL,
                "capacity" integer,
                "entry_note" text NOT NULL DEFAULT '',
                "description" text NOT NULL DEFAULT '',
                "status" text NOT NULL DEFAULT 'scheduled',
                "participant_count" integer NOT NULL DEFAULT '0',
                "deleted_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "CHK_fb85db3b7ea87d63cbac06471c" CHECK (
                    participant_count BETWEEN 0 AND coalesce(capacity, participant_count)
                ),
                CONSTRAINT "CHK_8c44409412c6cff24b4464ae82" CHECK (ends_at > starts_at),
                CONSTRAINT "PK_40731c7151fe4be3116e45ddf73" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c9f87609673b0bdf667fd07157" ON "events" ("organizer_user_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_556f3323b528ab5e46ca000c1f" ON "events" ("business_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fa5f607674a3256f05c3f3ed7e" ON "events" ("venue_id", "starts_at")
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_da0cf19646ff5c6e3c0284468e5" FOREIGN KEY ("account_id") REFERENCES "accounts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "email_codes"
            ADD CONSTRAINT "FK_2796226b8e28d97902b3a688b2b" FOREIGN KEY ("account_id") REFERENCES "accounts"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_b5b6bbcd8846e78a24799d3f9c0" FOREIGN KEY ("id", "status") REFERENCES "accounts"("id", "status") ON DELETE CASCADE ON UPDATE CASCADE
        `);
    await queryRunner.query(`
            ALTER TABLE "venues"
            ADD CONSTRAINT "FK_89b83af8a279e5106ea445ecdb0" FOREIGN KEY ("created_by") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "businesses"
            ADD CONSTRAINT "FK_8881b96819252080592fe1592ea" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "businesses"
            ADD CONSTRAINT "FK_0751f2fc6c9a069747e122a8ce0" FOREIGN KEY ("venue_id") REFERENCES "venues"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "uploads"
            ADD CONSTRAINT "FK_4dfa98b9e12204ea0f0f712f30c" FOREIGN KEY ("owner_id") REFERENCES "accounts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks"
            ADD CONSTRAINT "FK_74f530c6fbffc357047b263818d" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks"
            ADD CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "connections"
            ADD CONSTRAINT "FK_f4074fab22792a9f475468ed50a" FOREIGN KEY ("from_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "connections"
            ADD CONSTRAINT "FK_6d5f81e21721ba6be913d3cb848" FOREIGN KEY ("to_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD CONSTRAINT "FK_b63e8dcd3d13a55e8099bfee902" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD CONSTRAINT "FK_f07bb4f8f0c8e1bb3220e5b6e59" FOREIGN KEY ("actor_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD CONSTRAINT "FK_c9f87609673b0bdf667fd07157f" FOREIGN KEY ("organizer_user_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD CONSTRAINT "FK_556f3323b528ab5e46ca000c1f4" FOREIGN KEY ("business_id") REFERENCES "businesses"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD CONSTRAINT "FK_26e10dc1ae5cdd5a20279e08b4a" FOREIGN KEY ("venue_id") REFERENCES "venues"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "events" DROP CONSTRAINT "FK_26e10dc1ae5cdd5a20279e08b4a"
        `);
    await queryRunner.query(`
            ALTER TABLE "events" DROP CONSTRAINT "FK_556f3323b528ab5e46ca000c1f4"
        `);
    await queryRunner.query(`
            ALTER TABLE "events" DROP CONSTRAINT "FK_c9f87609673b0bdf667fd07157f"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP CONSTRAINT "FK_f07bb4f8f0c8e1bb3220e5b6e59"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP CONSTRAINT "FK_b63e8dcd3d13a55e8099bfee902"
        `);
    await queryRunner.query(`
            ALTER TABLE "connections" DROP CONSTRAINT "FK_6d5f81e21721ba6be913d3cb848"
        `);
    await queryRunner.query(`
            ALTER TABLE "connections" DROP CONSTRAINT "FK_f4074fab22792a9f475468ed50a"
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks" DROP CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0"
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks" DROP CONSTRAINT "FK_74f530c6fbffc357047b263818d"
        `);
    await queryRunner.query(`
            ALTER TABLE "uploads" DROP CONSTRAINT "FK_4dfa98b9e12204ea0f0f712f30c"
        `);
    await queryRunner.query(`
            ALTER TABLE "businesses" DROP CONSTRAINT "FK_0751f2fc6c9a069747e122a8ce0"
        `);
    await queryRunner.query(`
            ALTER TABLE "businesses" DROP CONSTRAINT "FK_8881b96819252080592fe1592ea"
        `);
    await queryRunner.query(`
            ALTER TABLE "venues" DROP CONSTRAINT "FK_89b83af8a279e5106ea445ecdb0"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_b5b6bbcd8846e78a24799d3f9c0"
        `);
    await queryRunner.query(`
            ALTER TABLE "email_codes" DROP CONSTRAINT "FK_2796226b8e28d97902b3a688b2b"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_da0cf19646ff5c6e3c0284468e5"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fa5f607674a3256f05c3f3ed7e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_556f3323b528ab5e46ca000c1f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c9f87609673b0bdf667fd07157"
        `);
    await queryRunner.query(`
            DROP TABLE "events"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_103e501b527773b64f77993dc9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5fea021eb5dd547bbe26731b57"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5c3593f8a7df85ecb31d78ce71"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f07bb4f8f0c8e1bb3220e5b6e5"
        `);
    await queryRunner.query(`
            DROP TABLE "notices"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1447792be48148b97df4101d92"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1447792be48148b97df4101d92"
        `);
    await queryRunner.query(`
            DROP TABLE "connections"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_806f6a5d38d031cdd868fd5e37"
        `);
    await queryRunner.query(`
            DROP TABLE "blocks"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."uploads_unattached"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_579efca2d991535be99cb22ca1"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dc798e62da77f45e57f6e3672d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4dfa98b9e12204ea0f0f712f30"
        `);
    await queryRunner.query(`
            DROP TABLE "uploads"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0751f2fc6c9a069747e122a8ce"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8881b96819252080592fe1592e"
        `);
    await queryRunner.query(`
            DROP TABLE "businesses"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e692a94e84d4c4455a6ee7f36e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_89b83af8a279e5106ea445ecdb"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4a8772a6b48fe07fb62d7b4a02"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d7e82508be71b1916cfdd64e8a"
        `);
    await queryRunner.query(`
            DROP TABLE "venues"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6925b4010362987f5e7a56332d"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d42d8cd0138f7797c7bc064f77"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2796226b8e28d97902b3a688b2"
        `);
    await queryRunner.query(`
            DROP TABLE "email_codes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cf08d28a9b906525e0c02c136b"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_da0cf19646ff5c6e3c0284468e"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."accounts_deleting"
        `);
    await queryRunner.query(`
            DROP TABLE "accounts"
        `);
  }
}
