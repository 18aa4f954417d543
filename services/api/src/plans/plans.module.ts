import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { EntitlementsService } from './entitlements.service.js';
import { PlanCatalogService } from './plan-catalog.service.js';
import { PlansController } from './plans.controller.js';
import { QuotasService } from './quotas.service.js';
import { ActivationCodesService } from './receipts/activation-codes.service.js';

@Module({
  imports: [UsersModule],
  controllers: [PlansController],
  providers: [ActivationCodesService, EntitlementsService, PlanCatalogService, QuotasService],
  exports: [ActivationCodesService, QuotasService],
})
export class PlansModule {}
