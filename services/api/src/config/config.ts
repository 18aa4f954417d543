import { Inject } from '@nestjs/common';
import { z } from 'zod';
import { type Environment, logLevelSchema, parseEnvironment, portSchema, secretSchema } from './environment.js';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });
const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const priceSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema,
  APP_URL: z.string().endsWith('/').default('firstrung://'),
  SECRET_KEY: secretSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  TIME_ZONE: z.string().refine(isTimeZone, 'Expected an IANA time zone').default('Asia/Kolkata'),
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(12_000),
  LOG_LEVEL: logLevelSchema,
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),

  LAB_PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  LAB_SECRET_KEY: secretSchema,

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SUPPORT_EMAIL: z.email(),

  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  IOS_BUNDLE_ID: z.string().default('app.firstrung.mobile'),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  APP_STORE_URL: httpUrlSchema.optional(),

  CANDIDATE_PREMIUM_PRICE: priceSchema.default(199),
  CANDIDATE_PRO_PRICE: priceSchema.default(399),
  RECRUITER_PREMIUM_PRICE: priceSchema.default(1499),
  RECRUITER_PRO_PRICE: priceSchema.default(3999),

  STORAGE_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

export const CONFIG = Symbol('CONFIG');

export function InjectConfig(): ParameterDecorator {
  return Inject(CONFIG);
}

export function parseConfig(environment: Environment): Config {
  // The lab server runs candidates' code, so it must not hold the key that signs account deletion links.
  const schema = configSchema.refine((config) => config.LAB_SECRET_KEY !== config.SECRET_KEY, {
    path: ['LAB_SECRET_KEY'],
    error: 'Must differ from SECRET_KEY',
  });
  return parseEnvironment(schema, environment);
}
