import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddAccountTables1799588872500 implements MigrationInterface {
  name = 'AddAccountTables1799588872500';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "activation_codes" ("code_hash" text NOT NULL, "plan" text NOT NULL, "role" text, "duration_days" integer NOT NULL, "label" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_3364f74b8f222fd8fc477f06eb" CHECK ("role" IN ('candidate', 'recruiter')), CONSTRAINT "CHK_9936432177e1f5895aa1b433b2" CHECK ("plan" IN ('free', 'premium', 'pro')), CONSTRAINT "PK_e89a4feda833804437f812cb563" PRIMARY KEY ("code_hash"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "devices" ("token" text NOT NULL, "session_id" uuid NOT NULL, "platform" text NOT NULL, CONSTRAINT "CHK_1b4db1bdbcaa6bdd109cd44228" CHECK ("platform" IN ('ios', 'android')), CONSTRAINT "PK_653b03d2083d8c66240b8df066e" PRIMARY KEY ("token"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_01296a0d363815d2044c6bdff0" ON "devices"  ("session_id") `);
    await queryRunner.query(
      `CREATE TABLE "muted_push_categories" ("user_id" uuid NOT NULL, "category" text NOT NULL, CONSTRAINT "CHK_2eb7c210ee8a352c29713209fc" CHECK ("category" IN ('applicationUpdates', 'invitations', 'referrals', 'newApplicants')), CONSTRAINT "PK_b9a9ac367cf4494a4336bef0c9a" PRIMARY KEY ("user_id", "category"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "notifications" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "type" text NOT NULL, "application_id" uuid, "job_id" uuid, "status" text, "points" integer, "event_count" integer NOT NULL DEFAULT '1', "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "read_at" TIMESTAMP WITH TIME ZONE, "pushed_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "CHK_8eb916a3de73906c48632ab8ca" CHECK ("type" IN ('application_status', 'interview_rescheduled', 'job_deleted', 'invitation', 'new_applicants', 'referral_qualified')), CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_3acab6afd7c76b155924bf4abf" ON "notifications"  ("user_id", "job_id") WHERE "type" = 'new_applicants' AND "read_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_b5c507a714f85109572c2c0f48" ON "notifications"  ("user_id") WHERE "read_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_dc31b33b2a539bc9e96d9b28b3" ON "notifications"  ("user_id", "created_at", "id") `,
    );
    await queryRunner.query(
      `CREATE TABLE "redeemed_receipts" ("source" text NOT NULL, "receipt_id" text NOT NULL, "user_id" uuid, CONSTRAINT "PK_fb520a5adaeea0d8246642b8b0d" PRIMARY KEY ("source", "receipt_id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_284b96338ae2321e2c55664c32" ON "redeemed_receipts"  ("user_id") `);
    await queryRunner.query(
      `CREATE TABLE "referrals" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "referrer_id" uuid NOT NULL, "referee_id" uuid NOT NULL, "mailbox_hash" text NOT NULL, "state" text NOT NULL, "reward_points" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_3703ae83894cb2e054d405b9273" UNIQUE ("referee_id"), CONSTRAINT "CHK_138a6f53603b42c14feff0e963" CHECK ("state" IN ('pending', 'qualified')), CONSTRAINT "PK_ea9980e34f738b6252817326c08" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_8b676cd7ceedb77ee0d9cf2f86" ON "referrals"  ("referrer_id", "created_at", "id") `,
    );
    await queryRunner.query(
      `CREATE TABLE "reward_settings" ("id" smallint NOT NULL, "referral_points" integer NOT NULL, CONSTRAINT "CHK_a5e5325ab6f1e7a1bb0c379aec" CHECK ("id" = 1), CONSTRAINT "PK_cb3071ebb6489476a0582a2d345" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "rewarded_mailboxes" ("mailbox_hash" text NOT NULL, CONSTRAINT "PK_b99f038f4f2ce7d7342aaf05554" PRIMARY KEY ("mailbox_hash"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "devices" ADD CONSTRAINT "FK_01296a0d363815d2044c6bdff09" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "muted_push_categories" ADD CONSTRAINT "FK_a2e5ab2d91efbc6435bf2c8c568" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_dd75186e413a1f6e0d1ef8e1214" FOREIGN KEY ("application_id") REFERENCES "applications"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_d4203bc1e34c01fe1fb2e12e22c" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "redeemed_receipts" ADD CONSTRAINT "FK_284b96338ae2321e2c55664c324" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "referrals" ADD CONSTRAINT "FK_18af9fcaffac6d6d3b28130e149" FOREIGN KEY ("referrer_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "referrals" ADD CONSTRAINT "FK_3703ae83894cb2e054d405b9273" FOREIGN KEY ("referee_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "referrals" DROP CONSTRAINT "FK_3703ae83894cb2e054d405b9273"`);
    await queryRunner.query(`ALTER TABLE "referrals" DROP CONSTRAINT "FK_18af9fcaffac6d6d3b28130e149"`);
    await queryRunner.query(`ALTER TABLE "redeemed_receipts" DROP CONSTRAINT "FK_284b96338ae2321e2c55664c324"`);
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_d4203bc1e34c01fe1fb2e12e22c"`);
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_dd75186e413a1f6e0d1ef8e1214"`);
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_9a8a82462cab47c73d25f49261f"`);
    await queryRunner.query(`ALTER TABLE "muted_push_categories" DROP CONSTRAINT "FK_a2e5ab2d91efbc6435bf2c8c568"`);
    await queryRunner.query(`ALTER TABLE "devices" DROP CONSTRAINT "FK_01296a0d363815d2044c6bdff09"`);
    await queryRunner.query(`DROP TABLE "rewarded_mailboxes"`);
    await queryRunner.query(`DROP TABLE "reward_settings"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8b676cd7ceedb77ee0d9cf2f86"`);
    await queryRunner.query(`DROP TABLE "referrals"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_284b96338ae2321e2c55664c32"`);
    await queryRunner.query(`DROP TABLE "redeemed_receipts"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_dc31b33b2a539bc9e96d9b28b3"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_b5c507a714f85109572c2c0f48"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3acab6afd7c76b155924bf4abf"`);
    await queryRunner.query(`DROP TABLE "notifications"`);
    await queryRunner.query(`DROP TABLE "muted_push_categories"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_01296a0d363815d2044c6bdff0"`);
    await queryRunner.query(`DROP TABLE "devices"`);
    await queryRunner.query(`DROP TABLE "activation_codes"`);
  }
}
