import { Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { PageQueryDto } from '../common/pagination.js';
import { UuidParam } from '../common/validation/params.js';
import { SavedJobPageDto } from './dto/match.dto.js';
import { SavedJobsService } from './saved-jobs.service.js';

@ApiTags('saved-jobs')
@Controller('me/saved-jobs')
@RequireRole('candidate')
export class SavedJobsController {
  constructor(private readonly savedJobsService: SavedJobsService) {}

  @Get()
  @ApiOkResponse({ type: SavedJobPageDto })
  listSavedJobs(@CurrentUser() user: SessionUser, @Query() query: PageQueryDto): Promise<SavedJobPageDto> {
    return this.savedJobsService.listSavedJobs(user.id, query);
  }

  @Put(':jobId')
  @HttpCode(204)
  @ApiNoContentResponse()
  saveJob(@CurrentUser() user: SessionUser, @UuidParam('jobId') jobId: string): Promise<void> {
    return this.savedJobsService.saveJob(user.id, jobId);
  }

  @Delete(':jobId')
  @HttpCode(204)
  @ApiNoContentResponse()
  unsaveJob(@CurrentUser() user: SessionUser, @UuidParam('jobId') jobId: string): Promise<void> {
    return this.savedJobsService.unsaveJob(user.id, jobId);
  }
}
