import { Inject, Injectable } from '@nestjs/common';
import { addDays, max } from 'date-fns';
import { DataSource, type EntityManager, IsNull, MoreThan, Or } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import { PLANS } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { Entitlement, RedeemedReceipt } from '../database/entities/index.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import type { EntitlementDto, VerifyReceiptDto } from './dto/entitlement.dto.js';
import { ActivationCodesService } from './receipts/activation-codes.service.js';
import { type Purchase, type ReceiptVerifier, STORE_RECEIPT_VERIFIERS } from './receipts/receipt-verifier.js';

const FREE_ENTITLEMENT: EntitlementDto = { plan: 'free', expiresAt: null, source: 'none' };

@Injectable()
export class EntitlementsService {
  private readonly verifiers: ReceiptVerifier[];

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly rateLimitsService: RateLimitsService,
    private readonly usersService: UsersService,
    activationCodesService: ActivationCodesService,
    @Inject(STORE_RECEIPT_VERIFIERS) storeReceiptVerifiers: ReceiptVerifier[],
  ) {
    this.verifiers = [activationCodesService, ...storeReceiptVerifiers];
  }

  /** Returns the user's highest plan with its latest expiry. */
  async getEntitlement(userId: string): Promise<EntitlementDto> {
    const entitlements = await this.findActiveEntitlements(this.dataSource.manager, userId);
    const [current] = entitlements.toSorted((first, second) => PLANS.indexOf(second.plan) - PLANS.indexOf(first.plan));
    return current ? { plan: current.plan, expiresAt: current.expiresAt, source: current.source } : FREE_ENTITLEMENT;
  }

  /** Sending a receipt again from the same account changes nothing, so restoring and retrying are safe. */
  async verifyReceipt(user: SessionUser, { source, receipt }: VerifyReceiptDto): Promise<EntitlementDto> {
    await this.rateLimitsService.countRequest('receiptsPerUser', user.id);
    const purchase = await this.verifiers.find((verifier) => verifier.source === source)?.verifyReceipt(receipt);
    if (!purchase) throw new ApiError('invalid_receipt', `The receipt is not valid for source "${source}"`);
    if (purchase.role && purchase.role !== user.role) {
      throw new ApiError('receipt_for_other_role', `The receipt requires role "${purchase.role}"`);
    }

    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, user.id);
      const isFirstUse = await this.claimReceipt(manager, user.id, source, purchase.receiptId);
      if (isFirstUse) await this.grantPurchase(manager, user.id, source, purchase);
    });
    return this.getEntitlement(user.id);
  }

  /** Returns false if the user has already claimed the receipt, and throws if another account has. */
  private async claimReceipt(
    manager: EntityManager,
    userId: string,
    source: string,
    receiptId: string,
  ): Promise<boolean> {
    const insertedRows = await manager.query<unknown[]>(
      'INSERT INTO redeemed_receipts (source, receipt_id, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING 1',
      [source, receiptId, userId],
    );
    if (insertedRows.length > 0) return true;
    if (await manager.existsBy(RedeemedReceipt, { source, receiptId, userId })) return false;
    throw new ApiError('receipt_already_used', `Another account has redeemed this receipt of source "${source}"`);
  }

  /** No paid day is lost: the purchase starts after equal and higher plans end, and postpones lower ones. */
  private async grantPurchase(
    manager: EntityManager,
    userId: string,
    source: string,
    { plan, durationDays }: Purchase,
  ): Promise<void> {
    const now = this.clock.now();
    let startsAt = now;
    for (const { id, plan: heldPlan, expiresAt } of await this.findActiveEntitlements(manager, userId)) {
      if (!expiresAt) continue;
      if (PLANS.indexOf(heldPlan) >= PLANS.indexOf(plan)) startsAt = max([startsAt, expiresAt]);
      else await manager.update(Entitlement, id, { expiresAt: addDays(expiresAt, durationDays) });
    }
    await manager.insert(Entitlement, {
      userId,
      plan,
      source,
      expiresAt: addDays(startsAt, durationDays),
      createdAt: now,
    });
  }

  /** Latest expiry first. */
  private findActiveEntitlements(manager: EntityManager, userId: string): Promise<Entitlement[]> {
    return manager.find(Entitlement, {
      where: { userId, expiresAt: Or(IsNull(), MoreThan(this.clock.now())) },
      order: { expiresAt: { direction: 'DESC', nulls: 'FIRST' } },
    });
  }
}
