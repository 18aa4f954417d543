import { Command, CommandRunner, Option, SubCommand } from 'nest-commander';
import { parseChoice, parseInteger } from '../common/console/arguments.js';
import { CommandGroup } from '../common/console/command-group.js';
import { type Plan, type Role, ROLES } from '../common/enums.js';
import { ActivationCodesService } from '../plans/receipts/activation-codes.service.js';

const PAID_PLANS: Plan[] = ['premium', 'pro'];
const MAX_DURATION_DAYS = 3650;
const MAX_CODE_COUNT = 5000;

interface IssueOptions {
  plan: Plan;
  days: number;
  count?: number;
  role?: Role;
  label?: string;
}

@SubCommand({ name: 'issue', description: 'Print new single-use codes, one a line. They cannot be shown again.' })
class IssueCodesCommand extends CommandRunner {
  constructor(private readonly activationCodesService: ActivationCodesService) {
    super();
  }

  async run(_arguments: string[], { plan, days, count = 1, role, label = '' }: IssueOptions): Promise<void> {
    const codes = await this.activationCodesService.issueCodes(
      { plan, durationDays: days, role: role ?? null, label },
      count,
    );
    console.log(codes.join('\n'));
  }

  @Option({ flags: '--plan <plan>', description: 'premium or pro.', required: true })
  parsePlan(text: string): Plan {
    return parseChoice('--plan', text, PAID_PLANS);
  }

  @Option({ flags: '--days <days>', description: 'How long the plan lasts once redeemed.', required: true })
  parseDays(text: string): number {
    return parseInteger('--days', text, 1, MAX_DURATION_DAYS);
  }

  @Option({ flags: '--count <count>', description: 'How many codes to issue. The default is 1.' })
  parseCount(text: string): number {
    return parseInteger('--count', text, 1, MAX_CODE_COUNT);
  }

  @Option({ flags: '--role <role>', description: 'Restrict the codes to candidate or recruiter accounts.' })
  parseRole(text: string): Role {
    return parseChoice('--role', text, ROLES);
  }

  @Option({ flags: '--label <label>', description: 'A name for the batch, such as a college or an invoice number.' })
  parseLabel(text: string): string {
    return text;
  }
}

@SubCommand({ name: 'list', description: 'Show how many codes of each batch were redeemed.' })
class ListCodesCommand extends CommandRunner {
  constructor(private readonly activationCodesService: ActivationCodesService) {
    super();
  }

  async run(): Promise<void> {
    const batches = await this.activationCodesService.listBatches();
    if (batches.length === 0) console.log('No codes have been issued.');
    for (const { label, plan, durationDays, role, redeemedCount, issuedCount } of batches) {
      console.log(
        `${label || '(no label)'}: ${plan}, ${durationDays} days, ${role ?? 'any role'}, ${redeemedCount} of ${issuedCount} redeemed`,
      );
    }
  }
}

@Command({
  name: 'codes',
  description: 'Manage plan activation codes.',
  subCommands: [IssueCodesCommand, ListCodesCommand],
})
export class CodesCommand extends CommandGroup {}
