import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { type Environment, logLevelSchema, parseEnvironment, portSchema, secretSchema } from '../config/environment.js';

const labConfigSchema = z.object({
  LAB_PORT: portSchema.default(3001),
  LAB_SECRET_KEY: secretSchema,
  LAB_CONCURRENCY: z.coerce.number().int().min(1).default(availableParallelism()),
  LAB_QUEUE_SIZE: z.coerce.number().int().min(0).default(16),
  LAB_RUNS_PER_MINUTE: z.coerce.number().int().min(1).default(12),
  LOG_LEVEL: logLevelSchema,
});

export type LabConfig = z.infer<typeof labConfigSchema>;

export function parseLabConfig(environment: Environment): LabConfig {
  return parseEnvironment(labConfigSchema, environment);
}
