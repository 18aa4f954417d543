import { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexReplyStatistics1799590092878 implements MigrationInterface {
  name = 'IndexReplyStatistics1799590092878';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`CREATE INDEX "IDX_f530f3d89dd90986f85ddfe7d4" ON "jobs"  ("company_id", "created_at") `);
    await queryRunner.query(
      `CREATE INDEX "applications_reply_statistics" ON "applications"  ("job_id", "created_at", "first_reply_at", "status", "updated_at") `,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."applications_reply_statistics"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_f530f3d89dd90986f85ddfe7d4"`);
  }
}
