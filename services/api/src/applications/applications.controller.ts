import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import { ApplicationsService } from './applications.service.js';
import { ApplicationDto, ApplicationPageDto, ApplicationsQueryDto, ApplyDto } from './dto/application.dto.js';
import { ApplicationStatusDto, ChangeStatusDto } from './dto/status-change.dto.js';
import { StatusChangesService } from './status-changes.service.js';

@ApiTags('applications')
@Controller()
export class ApplicationsController {
  constructor(
    private readonly applicationsService: ApplicationsService,
    private readonly statusChangesService: StatusChangesService,
  ) {}

  @Post('jobs/:id/applications')
  @RequireRole('candidate')
  @ApiCreatedResponse({ type: ApplicationDto })
  applyToJob(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') jobId: string,
    @Body() body: ApplyDto,
  ): Promise<ApplicationDto> {
    return this.applicationsService.applyToJob(user, jobId, body);
  }

  @Get('applications')
  @RequireRole('candidate')
  @ApiOkResponse({ type: ApplicationPageDto })
  listApplications(
    @CurrentUser() user: SessionUser,
    @Query() query: ApplicationsQueryDto,
  ): Promise<ApplicationPageDto> {
    return this.applicationsService.listApplications(user.id, query);
  }

  @Get('applications/:id')
  @RequireRole('candidate')
  @ApiOkResponse({ type: ApplicationDto })
  getApplication(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<ApplicationDto> {
    return this.applicationsService.getApplication(user.id, id);
  }

  @Put('applications/:id/status')
  @ApiOkResponse({ type: ApplicationStatusDto })
  changeApplicationStatus(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: ChangeStatusDto,
  ): Promise<ApplicationStatusDto> {
    return this.statusChangesService.changeStatus(user, id, body);
  }
}
