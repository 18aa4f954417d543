import type { INestApplication } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UsersService } from '../../src/users/users.service.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import { TEST_LOGINS } from '../test-logins.js';

export async function seedDemo(app: INestApplication, _clock: AdjustableClock): Promise<void> {
  for (const { email } of TEST_LOGINS) await app.get(UsersService).findOrCreateUser(app.get(DataSource).manager, email);
}
