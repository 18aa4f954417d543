import { MigrationInterface, QueryRunner } from 'typeorm';

export class CountRankTiesByWeek1799592300000 implements MigrationInterface {
  name = 'CountRankTiesByWeek1799592300000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "rank_point_counts" ADD "week" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT 'infinity'`,
    );
    await queryRunner.query(
      `ALTER TABLE "rank_point_counts" ALTER "week" DROP DEFAULT, DROP CONSTRAINT "PK_0bcdd09c1e1a9fa38465859c4fe", ADD CONSTRAINT "PK_5899d72c1d0ae4bdfcca0ea42bb" PRIMARY KEY ("track", "points", "week")`,
    );
    await queryRunner.query(
      `CREATE INDEX "rank_point_counts_all_weeks" ON "rank_point_counts" ("track", "points") WHERE "week" = 'infinity'`,
    );
    await queryRunner.query(
      `INSERT INTO "rank_point_counts" ("track", "points", "week", "candidate_count")
       SELECT "track", "points", date_trunc('week', "reached_at", 'UTC'), count(*) FROM "rank_standings" GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DELETE FROM "rank_point_counts" WHERE "week" <> 'infinity'`);
    await queryRunner.query(
      `ALTER TABLE "rank_point_counts" DROP COLUMN "week", ADD CONSTRAINT "PK_0bcdd09c1e1a9fa38465859c4fe" PRIMARY KEY ("track", "points")`,
    );
  }
}
