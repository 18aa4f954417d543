import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexRankEntryDate1799588901900 implements MigrationInterface {
  name = 'IndexRankEntryDate1799588901900';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`CREATE INDEX "IDX_1aae88629624902f81dae6908c" ON "rank_entries"  ("date") `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_1aae88629624902f81dae6908c"`);
  }
}
