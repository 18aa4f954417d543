import { Body, Controller, Delete, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import { CloseAndRejectDto, JobClosureDto } from './dto/job-closure.dto.js';
import { JobDeletionService } from './job-deletion.service.js';

@ApiTags('jobs')
@RequireRole('recruiter')
@Controller('jobs/:id')
export class JobDeletionController {
  constructor(private readonly jobDeletionService: JobDeletionService) {}

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteJob(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<void> {
    return this.jobDeletionService.deleteJob(user.id, id);
  }

  @Post('close-and-reject')
  @HttpCode(200)
  @ApiOkResponse({ type: JobClosureDto })
  closeJobAndRejectApplicants(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: CloseAndRejectDto,
  ): Promise<JobClosureDto> {
    return this.jobDeletionService.closeAndReject(user.id, id, body.message);
  }
}
