import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { StartupError } from '../src/common/startup-error.js';
import { databaseUrlSchema } from '../src/config/config.js';
import { loadEnvironment, parseEnvironment } from '../src/config/environment.js';
import { connectDatabase } from '../src/database/data-source.js';

/** Only these names are ever created or dropped, so demo and test data cannot reach a real database. */
export type DatabaseName = 'firstrung_dev' | `firstrung_bench${string}` | `firstrung_test_${string}`;

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const DUPLICATE_DATABASE_CODE = '42P04';

export function getDatabaseUrl(name: DatabaseName | 'postgres'): string {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema.default(DEFAULT_SERVER_URL) });
  const url = new URL(parseEnvironment(schema, loadEnvironment()).DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export function generateTestDatabaseName(): DatabaseName {
  return `firstrung_test_${randomBytes(6).toString('hex')}`;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const dataSource = await connectDatabase(getDatabaseUrl('postgres'));
  try {
    await dataSource.query(statement);
  } finally {
    await dataSource.destroy();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function createDatabase(name: DatabaseName, templateName?: DatabaseName): Promise<string> {
  try {
    await runMaintenanceStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName ?? 'template0'} ENCODING 'UTF8'`);
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const { code, message } = error as Error & { code?: string };
    if (code !== DUPLICATE_DATABASE_CODE) {
      throw new StartupError(
        `Cannot create database "${name}" (${message}). Set DATABASE_URL to a role with CREATEDB.`,
      );
    }
  }
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: DatabaseName): Promise<void> {
  await runMaintenanceStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
