import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SuspendedMailboxes1799599119979 implements MigrationInterface {
  name = 'SuspendedMailboxes1799599119979';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "suspended_mailboxes" ("mailbox_hash" text NOT NULL, CONSTRAINT "PK_bf6ffb478e3aca967c127d62de5" PRIMARY KEY ("mailbox_hash"))`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "suspended_mailboxes"`);
  }
}
