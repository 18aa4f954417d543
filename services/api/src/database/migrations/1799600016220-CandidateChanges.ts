import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CandidateChanges1799600016220 implements MigrationInterface {
  name = 'CandidateChanges1799600016220';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."candidate_profiles_search_skills"`);
    await queryRunner.query(`DROP INDEX "public"."candidate_profiles_search_cities"`);
    await queryRunner.query(
      `CREATE TABLE "candidate_changes" ("candidate_id" uuid NOT NULL, "transaction_id" bigint NOT NULL, CONSTRAINT "PK_51d6b2966a26aab34eefd82ec45" PRIMARY KEY ("candidate_id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_433a8b25e965fff27077f092d8" ON "candidate_changes"  ("transaction_id") `,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_433a8b25e965fff27077f092d8"`);
    await queryRunner.query(`DROP TABLE "candidate_changes"`);
    await queryRunner.query(
      `CREATE INDEX "candidate_profiles_search_cities" ON "candidate_profiles" USING gin ("city_keys") WHERE searchable`,
    );
    await queryRunner.query(
      `CREATE INDEX "candidate_profiles_search_skills" ON "candidate_profiles" USING gin ("skill_keys") WHERE searchable`,
    );
  }
}
