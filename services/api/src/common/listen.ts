import type { INestApplication } from '@nestjs/common';
import { StartupError } from './startup-error.js';

export async function listenOnPort(app: INestApplication, port: number, settingName: string): Promise<void> {
  try {
    await app.listen(port);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
      throw new StartupError(`Port ${port} is in use. Stop the program that holds it, or set ${settingName}.`);
    }
    throw error;
  }
}
