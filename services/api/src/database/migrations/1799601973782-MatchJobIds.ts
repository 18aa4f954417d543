import type { MigrationInterface, QueryRunner } from 'typeorm';

export class MatchJobIds1799601973782 implements MigrationInterface {
  name = 'MatchJobIds1799601973782';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."matches_scores"`);
    await queryRunner.query(`ALTER TABLE "matches" ADD "job_id" uuid`);
    await queryRunner.query(
      `UPDATE "matches" SET "job_id" = "applications"."job_id" FROM "applications" WHERE "applications"."id" = "application_id"`,
    );
    await queryRunner.query(`ALTER TABLE "matches" ALTER COLUMN "job_id" SET NOT NULL`);
    await queryRunner.query(`CREATE INDEX "matches_scores" ON "matches"  ("job_id", "application_id", "score") `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."matches_scores"`);
    await queryRunner.query(`ALTER TABLE "matches" DROP COLUMN "job_id"`);
    await queryRunner.query(`CREATE INDEX "matches_scores" ON "matches" USING btree ("application_id", "score") `);
  }
}
