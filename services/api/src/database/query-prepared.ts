import type { PoolClient } from 'pg';
import { type EntityManager, QueryRunnerAlreadyReleasedError } from 'typeorm';

const namesByStatement = new Map<string, string>();

function getStatementName(statement: string): string {
  const name = namesByStatement.get(statement) ?? `statement_${namesByStatement.size}`;
  namesByStatement.set(statement, name);
  return name;
}

/**
 * Runs `statement` like `manager.query`, in the same transaction, but as a named prepared statement, and returns its
 * rows. PostgreSQL then parses and plans it once for each connection, which takes longer than most hot statements run.
 * Each distinct text stays prepared until its connection closes, so `statement` must come from a small set.
 */
export async function queryPrepared<Row>(manager: EntityManager, statement: string, values: unknown[]): Promise<Row[]> {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  // TypeORM releases a transaction's connection when it is lost.
  if (queryRunner.isReleased) throw new QueryRunnerAlreadyReleasedError();
  try {
    const client: PoolClient = await queryRunner.connect();
    const { rows } = await client.query({ name: getStatementName(statement), text: statement, values });
    return rows;
  } finally {
    if (!manager.queryRunner) await queryRunner.release();
  }
}
