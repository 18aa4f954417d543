import { Body, Controller, Get, Patch, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import {
  ChangeJobStateDto,
  CreateJobDto,
  OwnJobsQueryDto,
  SalaryPreviewQueryDto,
  UpdateJobDto,
} from './dto/job-input.dto.js';
import { OwnJobDto, OwnJobPageDto, SalaryRangeDto } from './dto/own-job.dto.js';
import { JobsService } from './jobs.service.js';
import { OwnJobsService } from './own-jobs.service.js';
import { parseSalaryRange } from './salary.js';

@ApiTags('jobs')
@RequireRole('recruiter')
@Controller()
export class JobsController {
  constructor(
    private readonly jobsService: JobsService,
    private readonly ownJobsService: OwnJobsService,
  ) {}

  @Post('jobs')
  @ApiCreatedResponse({ type: OwnJobDto })
  createJob(@CurrentUser() user: SessionUser, @Body() body: CreateJobDto): Promise<OwnJobDto> {
    return this.jobsService.createJob(user.id, body);
  }

  @Patch('jobs/:id')
  @ApiOkResponse({ type: OwnJobDto })
  updateJob(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: UpdateJobDto,
  ): Promise<OwnJobDto> {
    return this.jobsService.updateJob(user.id, id, body);
  }

  @Put('jobs/:id/state')
  @ApiOkResponse({ type: OwnJobDto })
  changeJobState(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: ChangeJobStateDto,
  ): Promise<OwnJobDto> {
    return this.jobsService.changeState(user, id, body.state);
  }

  @Get('me/jobs')
  @ApiOkResponse({ type: OwnJobPageDto })
  listOwnJobs(@CurrentUser() user: SessionUser, @Query() query: OwnJobsQueryDto): Promise<OwnJobPageDto> {
    return this.ownJobsService.listJobs(user, query);
  }

  @Get('me/jobs/:id')
  @ApiOkResponse({ type: OwnJobDto })
  getOwnJob(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<OwnJobDto> {
    return this.ownJobsService.getJob(user.id, id);
  }

  @Get('salary-preview')
  @ApiOkResponse({ type: SalaryRangeDto })
  previewSalary(@Query() query: SalaryPreviewQueryDto): SalaryRangeDto {
    return parseSalaryRange(query.type, query.salaryMin ?? null, query.salaryMax ?? null);
  }
}
