import { resolvePackagePath } from '../src/common/package-path.js';
import type { Environment } from '../src/config/environment.js';

/** Settings for dev and tests. Production has no defaults for these. */
export const DEV_ENVIRONMENT: Environment = {
  DATABASE_URL: 'postgres://localhost/firstrung_dev',
  PUBLIC_URL: 'http://localhost:3000',
  SECRET_KEY: 'dev-only-secret-key-that-protects-nothing',
  LAB_PUBLIC_URL: 'http://localhost:3001',
  LAB_SECRET_KEY: 'dev-only-lab-key-that-protects-nothing',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Firstrung <no-reply@firstrung.example>',
  SUPPORT_EMAIL: 'support@firstrung.example',
  STORAGE_DIRECTORY: resolvePackagePath('.data', 'files'),
  LOG_LEVEL: 'warn',
};
