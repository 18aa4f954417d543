import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { PageQueryDto } from '../common/pagination.js';
import { UuidParam } from '../common/validation/params.js';
import { HiddenCompanyPageDto, ReportJobDto } from './dto/moderation.dto.js';
import { HiddenCompaniesService } from './hidden-companies.service.js';
import { ReportsService } from './reports.service.js';

@ApiTags('moderation')
@RequireRole('candidate')
@Controller()
export class ModerationController {
  constructor(
    private readonly hiddenCompaniesService: HiddenCompaniesService,
    private readonly reportsService: ReportsService,
  ) {}

  @Post('jobs/:id/reports')
  @HttpCode(204)
  @ApiNoContentResponse()
  reportJob(@CurrentUser() user: SessionUser, @UuidParam('id') id: string, @Body() body: ReportJobDto): Promise<void> {
    return this.reportsService.reportJob(user.id, id, body);
  }

  @Get('me/hidden-companies')
  @ApiOkResponse({ type: HiddenCompanyPageDto })
  listHiddenCompanies(@CurrentUser() user: SessionUser, @Query() query: PageQueryDto): Promise<HiddenCompanyPageDto> {
    return this.hiddenCompaniesService.listCompanies(user.id, query);
  }

  @Put('me/hidden-companies/:id')
  @HttpCode(204)
  @ApiNoContentResponse()
  hideCompany(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<void> {
    return this.hiddenCompaniesService.hideCompany(user.id, id);
  }

  @Delete('me/hidden-companies/:id')
  @HttpCode(204)
  @ApiNoContentResponse()
  unhideCompany(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<void> {
    return this.hiddenCompaniesService.unhideCompany(user.id, id);
  }
}
