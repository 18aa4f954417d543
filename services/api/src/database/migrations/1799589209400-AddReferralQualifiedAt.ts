import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReferralQualifiedAt1799589209400 implements MigrationInterface {
  name = 'AddReferralQualifiedAt1799589209400';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "referrals" ADD "qualified_at" TIMESTAMP WITH TIME ZONE`);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "referrals" DROP COLUMN "qualified_at"`);
  }
}
