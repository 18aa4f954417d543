import type { DynamicModule } from '@nestjs/common';
import { Clock, SystemClock } from './common/clock.js';
import { CONFIG, type Config } from './config/config.js';
import { Mailer } from './mail/mailer.js';
import { SmtpMailer } from './mail/smtp-mailer.js';
import { GorushGateway } from './notifications/push/gorush-gateway.js';
import { DisabledPushGateway, PushGateway } from './notifications/push/push-gateway.js';
import { type ReceiptVerifier, STORE_RECEIPT_VERIFIERS } from './plans/receipts/receipt-verifier.js';

/** What an entry point hands to the application. The dev entry point and the tests replace some with stand-ins. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway;
  /** Receipt sources other than the built-in activation codes. */
  storeReceiptVerifiers: ReceiptVerifier[];
}

export function createDependencies(config: Config): Dependencies {
  return {
    config,
    clock: new SystemClock(),
    mailer: new SmtpMailer(config),
    pushGateway: config.PUSH_GATEWAY_URL
      ? new GorushGateway(config.PUSH_GATEWAY_URL, config.IOS_BUNDLE_ID)
      : new DisabledPushGateway(),
    storeReceiptVerifiers: [],
  };
}

export class DependenciesModule {
  static register(dependencies: Dependencies): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: Clock, useValue: dependencies.clock },
      { provide: Mailer, useValue: dependencies.mailer },
      { provide: PushGateway, useValue: dependencies.pushGateway },
      { provide: STORE_RECEIPT_VERIFIERS, useValue: dependencies.storeReceiptVerifiers },
    ];
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
