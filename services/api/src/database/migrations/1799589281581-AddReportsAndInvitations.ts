import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReportsAndInvitations1799589281581 implements MigrationInterface {
  name = 'AddReportsAndInvitations1799589281581';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "invitations" ("candidate_id" uuid NOT NULL, "job_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_7cdf2aa8274fcde0b23e76437c0" PRIMARY KEY ("candidate_id", "job_id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_4d1c465f72653fe1a0986bda4b" ON "invitations"  ("job_id", "created_at") `,
    );
    await queryRunner.query(
      `CREATE TABLE "job_reports" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "job_id" uuid NOT NULL, "reporter_id" uuid NOT NULL, "reason" text NOT NULL, "details" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "resolved_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "UQ_ffb70373f39929e07a3aca0f713" UNIQUE ("reporter_id", "job_id"), CONSTRAINT "CHK_56e4e14771f39608e77558260a" CHECK ("reason" IN ('asks_for_money', 'fake_company', 'misleading', 'offensive', 'other')), CONSTRAINT "PK_473b95d2edd59348f7ea1f4e992" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_3c55aa196b831f6f7ff3bc92bb" ON "job_reports"  ("job_id") WHERE "resolved_at" IS NULL`,
    );
    await queryRunner.query(`ALTER TABLE "jobs" ADD "takedown_reason" text`);
    await queryRunner.query(
      `ALTER TABLE "jobs" ADD CONSTRAINT "CHK_c2822442659f5f98d337ee9ae2" CHECK ("state" = 'closed' OR "takedown_reason" IS NULL)`,
    );
    await queryRunner.query(
      `ALTER TABLE "invitations" ADD CONSTRAINT "FK_c123e6e03db3349e519e5e1a850" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "invitations" ADD CONSTRAINT "FK_f81d0850afda56005b6bacc6381" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "job_reports" ADD CONSTRAINT "FK_75df0d9bd5a2d360eb564f3dfed" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "job_reports" ADD CONSTRAINT "FK_8be6ae71508b440911c342a214c" FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `CREATE INDEX "candidate_profiles_search_skills" ON "candidate_profiles" USING gin ("skill_keys") WHERE "searchable"`,
    );
    await queryRunner.query(
      `CREATE INDEX "candidate_profiles_search_cities" ON "candidate_profiles" USING gin ("city_keys") WHERE "searchable"`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "candidate_profiles_search_cities"`);
    await queryRunner.query(`DROP INDEX "candidate_profiles_search_skills"`);
    await queryRunner.query(`ALTER TABLE "job_reports" DROP CONSTRAINT "FK_8be6ae71508b440911c342a214c"`);
    await queryRunner.query(`ALTER TABLE "job_reports" DROP CONSTRAINT "FK_75df0d9bd5a2d360eb564f3dfed"`);
    await queryRunner.query(`ALTER TABLE "invitations" DROP CONSTRAINT "FK_f81d0850afda56005b6bacc6381"`);
    await queryRunner.query(`ALTER TABLE "invitations" DROP CONSTRAINT "FK_c123e6e03db3349e519e5e1a850"`);
    await queryRunner.query(`ALTER TABLE "jobs" DROP CONSTRAINT "CHK_c2822442659f5f98d337ee9ae2"`);
    await queryRunner.query(`ALTER TABLE "jobs" DROP COLUMN "takedown_reason"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3c55aa196b831f6f7ff3bc92bb"`);
    await queryRunner.query(`DROP TABLE "job_reports"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_4d1c465f72653fe1a0986bda4b"`);
    await queryRunner.query(`DROP TABLE "invitations"`);
  }
}
