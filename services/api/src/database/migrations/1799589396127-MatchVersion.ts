import type { MigrationInterface, QueryRunner } from 'typeorm';

export class MatchVersion1799589396127 implements MigrationInterface {
  name = 'MatchVersion1799589396127';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "match_version" ("id" smallint NOT NULL, "version" text NOT NULL, CONSTRAINT "CHK_1ad8cdae211a97a01da0b796a8" CHECK ("id" = 1), CONSTRAINT "PK_f48672f02d2f047770a431bb7eb" PRIMARY KEY ("id"))`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "match_version"`);
  }
}
