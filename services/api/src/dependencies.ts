import type { DynamicModule } from '@nestjs/common';
import { Clock, SystemClock } from './common/clock.js';
import { CONFIG, type Config } from './config/config.js';
import { Mailer } from './mail/mailer.js';
import { SmtpMailer } from './mail/smtp-mailer.js';

/** What an entry point hands to the application. The dev entry point and the tests replace some with stand-ins. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
}

export function createDependencies(config: Config): Dependencies {
  return {
    config,
    clock: new SystemClock(),
    mailer: new SmtpMailer(config),
  };
}

export class DependenciesModule {
  static register(dependencies: Dependencies): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: Clock, useValue: dependencies.clock },
      { provide: Mailer, useValue: dependencies.mailer },
    ];
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
