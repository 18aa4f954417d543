import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddTakedownNotifications1799589716868 implements MigrationInterface {
  name = 'AddTakedownNotifications1799589716868';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "CHK_8eb916a3de73906c48632ab8ca"`);
    await queryRunner.query(
      `CREATE INDEX "IDX_a0442f31d05fc87fff6d9b9cb7" ON "users"  ("id") WHERE "deleted_at" IS NOT NULL OR "suspended_at" IS NOT NULL`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_0e77b85593c2404a094a2846c0" ON "hidden_companies"  ("company_id") `);
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "CHK_ad31150d72e9d2c328050fcefc" CHECK ("type" IN ('application_status', 'interview_rescheduled', 'job_deleted', 'job_taken_down', 'invitation', 'new_applicants', 'referral_qualified'))`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "CHK_ad31150d72e9d2c328050fcefc"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0e77b85593c2404a094a2846c0"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a0442f31d05fc87fff6d9b9cb7"`);
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "CHK_8eb916a3de73906c48632ab8ca" CHECK ((type = ANY (ARRAY['application_status'::text, 'interview_rescheduled'::text, 'job_deleted'::text, 'invitation'::text, 'new_applicants'::text, 'referral_qualified'::text])))`,
    );
  }
}
