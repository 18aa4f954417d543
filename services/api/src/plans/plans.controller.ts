import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, type SessionUser } from '../common/access.js';
import { EntitlementDto, VerifyReceiptDto } from './dto/entitlement.dto.js';
import { PlanCatalogDto } from './dto/plan-catalog.dto.js';
import { EntitlementsService } from './entitlements.service.js';
import { PlanCatalogService } from './plan-catalog.service.js';

@ApiTags('plans')
@Controller()
export class PlansController {
  constructor(
    private readonly entitlementsService: EntitlementsService,
    private readonly planCatalogService: PlanCatalogService,
  ) {}

  @Get('plans')
  @ApiOkResponse({ type: PlanCatalogDto })
  getPlanCatalog(@CurrentUser() user: SessionUser): Promise<PlanCatalogDto> {
    return this.planCatalogService.getCatalog(user);
  }

  @Get('me/entitlement')
  @ApiOkResponse({ type: EntitlementDto })
  getEntitlement(@CurrentUser() user: SessionUser): Promise<EntitlementDto> {
    return this.entitlementsService.getEntitlement(user.id);
  }

  @Post('entitlements/verify')
  @HttpCode(200)
  @ApiOkResponse({ type: EntitlementDto })
  verifyReceipt(@CurrentUser() user: SessionUser, @Body() body: VerifyReceiptDto): Promise<EntitlementDto> {
    return this.entitlementsService.verifyReceipt(user, body);
  }
}
