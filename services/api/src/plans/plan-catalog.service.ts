import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { type Plan, PLANS, type Role } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import { HIGHLIGHTED_PLAN } from '../users/user-plan.js';
import type { PlanCatalogDto, PlanOfferDto, PlanUsageDto } from './dto/plan-catalog.dto.js';
import { PLAN_LIMIT_NAMES_BY_ROLE, PLAN_LIMITS } from './plan-limits.js';
import { QuotasService } from './quotas.service.js';

@Injectable()
export class PlanCatalogService {
  private readonly monthlyPrices: Record<Role, Record<Plan, number>>;

  constructor(
    private readonly dataSource: DataSource,
    private readonly quotasService: QuotasService,
    @InjectConfig() config: Config,
  ) {
    this.monthlyPrices = {
      candidate: { free: 0, premium: config.CANDIDATE_PREMIUM_PRICE, pro: config.CANDIDATE_PRO_PRICE },
      recruiter: { free: 0, premium: config.RECRUITER_PREMIUM_PRICE, pro: config.RECRUITER_PRO_PRICE },
    };
  }

  async getCatalog(user: SessionUser): Promise<PlanCatalogDto> {
    const { role } = user;
    if (!role) throw new ApiError('role_required', 'Plans depend on the role, which is not set');
    return { offers: PLANS.map((plan) => this.createOffer(role, plan)), usage: await this.getUsage(user) };
  }

  private createOffer(role: Role, plan: Plan): PlanOfferDto {
    const limits = PLAN_LIMIT_NAMES_BY_ROLE[role].map((name) => {
      const limit = PLAN_LIMITS[name][plan];
      return { name, value: limit === Infinity ? null : limit };
    });
    return {
      plan,
      monthlyPrice: this.monthlyPrices[role][plan],
      limits,
      highlighted: role === 'candidate' && plan === HIGHLIGHTED_PLAN,
    };
  }

  private async getUsage(user: SessionUser): Promise<PlanUsageDto[]> {
    const { manager } = this.dataSource;
    if (user.role === 'recruiter')
      return [{ name: 'openJobs', ...(await this.quotasService.getOpenJobQuota(manager, user)) }];

    const applicationQuota = await this.quotasService.getApplicationQuota(manager, user);
    const testQuotas = Object.values(await this.quotasService.getTestQuotas(manager, user));
    const [mostUsedTestQuota] = testQuotas.toSorted((first, second) => second.used - first.used);
    return [
      { name: 'applications', ...applicationQuota },
      { name: 'testAttempts', ...mostUsedTestQuota },
    ];
  }
}
