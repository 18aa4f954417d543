import { MigrationInterface, QueryRunner } from 'typeorm';

export class EnrollmentScheduleOffset1799589021639 implements MigrationInterface {
  name = 'EnrollmentScheduleOffset1799589021639';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "enrollments" ADD "schedule_offset_days" integer NOT NULL DEFAULT '0'`);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "enrollments" DROP COLUMN "schedule_offset_days"`);
  }
}
