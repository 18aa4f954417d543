import { existsSync } from 'node:fs';
import { z, type ZodType } from 'zod';
import { resolvePackagePath } from '../common/package-path.js';
import { StartupError } from '../common/startup-error.js';

export type Environment = Record<string, string | undefined>;

export const portSchema = z.coerce.number().int().min(0).max(65_535);
export const secretSchema = z.string().min(32);
export const logLevelSchema = z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info');

/** Returns the process environment, completed from the package's optional `.env` file. */
export function loadEnvironment(): Environment {
  const filePath = resolvePackagePath('.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
  return process.env;
}

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Values>(schema: ZodType<Values>, environment: Environment): Values {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
}
