import { Body, Controller, Get, Header, Put, Query, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import { ApplicantDetailService } from './applicant-detail.service.js';
import { ApplicantListService } from './applicant-list.service.js';
import {
  ApplicantsQueryDto,
  BulkStatusChangeDto,
  BulkStatusResultDto,
  SortedApplicantFilterDto,
} from './dto/applicant-filter.dto.js';
import { ApplicantDetailDto, ApplicantNoteDto, ApplicantPageDto } from './dto/applicant.dto.js';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } };

@ApiTags('applicants')
@RequireRole('recruiter')
@Controller()
export class ApplicantsController {
  constructor(
    private readonly detailService: ApplicantDetailService,
    private readonly listService: ApplicantListService,
  ) {}

  @Get('jobs/:id/applications')
  @ApiOkResponse({ type: ApplicantPageDto })
  listApplicants(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') jobId: string,
    @Query() query: ApplicantsQueryDto,
  ): Promise<ApplicantPageDto> {
    return this.listService.listApplicants(user.id, jobId, query);
  }

  @Get('jobs/:id/applications/export')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ content: { 'text/csv': BINARY_CONTENT } })
  async exportApplicants(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') jobId: string,
    @Query() query: SortedApplicantFilterDto,
  ): Promise<StreamableFile> {
    const csv = await this.listService.exportApplicants(user.id, jobId, query);
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="applicants.csv"',
    });
  }

  @Put('jobs/:id/applications/status')
  @ApiOkResponse({ type: BulkStatusResultDto })
  changeApplicantStatuses(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') jobId: string,
    @Body() body: BulkStatusChangeDto,
  ): Promise<BulkStatusResultDto> {
    return this.listService.changeStatuses(user.id, jobId, body);
  }

  @Get('applications/:id/applicant')
  @ApiOkResponse({ type: ApplicantDetailDto, description: 'Moves a new application to viewed.' })
  openApplicant(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<ApplicantDetailDto> {
    return this.detailService.openApplicant(user.id, id);
  }

  @Put('applications/:id/note')
  @ApiOkResponse({ type: ApplicantNoteDto })
  saveApplicantNote(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: ApplicantNoteDto,
  ): Promise<ApplicantNoteDto> {
    return this.detailService.saveNote(user.id, id, body);
  }

  @Get('applications/:id/resume')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ content: { 'application/pdf': BINARY_CONTENT } })
  downloadApplicantResume(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<StreamableFile> {
    return this.detailService.downloadResume(user.id, id);
  }
}
