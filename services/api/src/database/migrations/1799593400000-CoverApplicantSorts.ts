import { MigrationInterface, QueryRunner } from 'typeorm';

export class CoverApplicantSorts1799593400000 implements MigrationInterface {
  name = 'CoverApplicantSorts1799593400000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_8669c2e52c554fe8874e6a20b7"`);
    await queryRunner.query(
      `CREATE INDEX "applications_by_job_status" ON "applications" ("job_id", "status", "created_at", "candidate_id", "id")`,
    );
    await queryRunner.query(`CREATE INDEX "matches_scores" ON "matches" ("application_id", "score")`);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."matches_scores"`);
    await queryRunner.query(`DROP INDEX "public"."applications_by_job_status"`);
    await queryRunner.query(`CREATE INDEX "IDX_8669c2e52c554fe8874e6a20b7" ON "applications" ("job_id", "status")`);
  }
}
