import type { INestApplication } from '@nestjs/common';
import { addYears } from 'date-fns';
import { DataSource } from 'typeorm';
import { MeService } from '../../src/auth/me.service.js';
import type { SessionUser } from '../../src/common/access.js';
import type { Plan, Role } from '../../src/common/enums.js';
import { Entitlement } from '../../src/database/entities/index.js';
import { UsersService } from '../../src/users/users.service.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import type { SeededRandom } from '../seeded-random.js';
import type { Timeline } from './timeline.js';

export interface DemoContext {
  app: INestApplication;
  clock: AdjustableClock;
  random: SeededRandom;
  timeline: Timeline;
}

export interface DemoUser extends SessionUser {
  referralCode: string;
}

export async function createDemoUser(
  { app, clock }: DemoContext,
  { email, role, plan, referrer }: { email: string; role: Role; plan: Plan; referrer?: DemoUser },
): Promise<DemoUser> {
  const { manager } = app.get(DataSource);
  const { id, referralCode } = await app.get(UsersService).findOrCreateUser(manager, email);
  await app.get(MeService).chooseRole(id, { role, referralCode: referrer?.referralCode });
  if (plan !== 'free') {
    const createdAt = clock.now();
    await manager.insert(Entitlement, {
      userId: id,
      plan,
      source: 'dev',
      createdAt,
      expiresAt: addYears(createdAt, 1),
    });
  }
  return { id, sessionId: '', role, plan, referralCode };
}
