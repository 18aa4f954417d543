import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const API_DIRECTORY = join(ROOT_DIRECTORY, 'services/api');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const WEB_BUILD_DIRECTORY = join(APP_DIRECTORY, 'dev/.build/web');
