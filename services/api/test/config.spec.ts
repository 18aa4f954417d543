import { expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../dev/dev-environment.js';
import { parseConfig } from '../src/config/config.js';

it('names a required setting that is empty', () => {
  expect(() => parseConfig({ ...DEV_ENVIRONMENT, SECRET_KEY: '' })).toThrow('Invalid configuration: SECRET_KEY');
});

it("refuses to share the API's secret key with the lab server", () => {
  const environment = { ...DEV_ENVIRONMENT, LAB_SECRET_KEY: DEV_ENVIRONMENT.SECRET_KEY };

  expect(() => parseConfig(environment)).toThrow('LAB_SECRET_KEY (Must differ from SECRET_KEY)');
});
