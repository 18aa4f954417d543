import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../common/clock.js';
import { generateCode, hashWithKey, normalizeCode } from '../../common/tokens.js';
import { type Config, InjectConfig } from '../../config/config.js';
import { ActivationCode } from '../../database/entities/index.js';
import type { Purchase, ReceiptVerifier } from './receipt-verifier.js';

const CODE_GROUP_COUNT = 3;
const CODE_GROUP_LENGTH = 4;

export type CodeTerms = Pick<ActivationCode, 'plan' | 'role' | 'durationDays' | 'label'>;

export interface CodeBatch extends CodeTerms {
  issuedCount: number;
  redeemedCount: number;
}

@Injectable()
export class ActivationCodesService implements ReceiptVerifier {
  readonly source = 'activation-code';

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
  ) {}

  /** Returns the new codes. Only their hashes are stored, so they cannot be shown again. */
  async issueCodes(terms: CodeTerms, count: number): Promise<string[]> {
    const codes = Array.from({ length: count }, () =>
      Array.from({ length: CODE_GROUP_COUNT }, () => generateCode(CODE_GROUP_LENGTH)).join('-'),
    );
    const createdAt = this.clock.now();
    await this.dataSource.manager.insert(
      ActivationCode,
      codes.map((code) => ({ ...terms, codeHash: this.hashCode(code), createdAt })),
    );
    return codes;
  }

  listBatches(): Promise<CodeBatch[]> {
    return this.dataSource.query<CodeBatch[]>(
      `SELECT label, plan, role, duration_days AS "durationDays",
         count(*)::int AS "issuedCount", count(receipt_id)::int AS "redeemedCount"
       FROM activation_codes LEFT JOIN redeemed_receipts ON source = $1 AND receipt_id = code_hash
       GROUP BY label, plan, role, duration_days ORDER BY min(created_at)`,
      [this.source],
    );
  }

  async verifyReceipt(typedCode: string): Promise<Purchase | undefined> {
    const code = await this.dataSource.manager.findOneBy(ActivationCode, { codeHash: this.hashCode(typedCode) });
    return code
      ? { receiptId: code.codeHash, plan: code.plan, durationDays: code.durationDays, role: code.role }
      : undefined;
  }

  private hashCode(code: string): string {
    return hashWithKey(normalizeCode(code), this.config.SECRET_KEY);
  }
}
