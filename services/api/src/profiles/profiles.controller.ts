import { Body, Controller, Get, Header, Put, type StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { AcceptUpload, Upload, type UploadedContent } from '../storage/uploads.js';
import { ProfileDto, SaveProfileDto } from './dto/profile.dto.js';
import { UploadedResumeDto } from './dto/resume.dto.js';
import { ProfilesService } from './profiles.service.js';
import { MAX_RESUME_BYTES, ResumesService } from './resumes.service.js';

@ApiTags('profiles')
@RequireRole('candidate')
@Controller('me')
export class ProfilesController {
  constructor(
    private readonly profilesService: ProfilesService,
    private readonly resumesService: ResumesService,
  ) {}

  @Get('profile')
  @ApiOkResponse({ type: ProfileDto })
  getProfile(@CurrentUser() user: SessionUser): Promise<ProfileDto> {
    return this.profilesService.getProfile(user.id);
  }

  @Put('profile')
  @ApiOkResponse({ type: ProfileDto })
  saveProfile(@CurrentUser() user: SessionUser, @Body() body: SaveProfileDto): Promise<ProfileDto> {
    return this.profilesService.saveProfile(user.id, body);
  }

  @Put('resume')
  @AcceptUpload(MAX_RESUME_BYTES)
  @ApiOkResponse({ type: UploadedResumeDto })
  uploadResume(@CurrentUser() user: SessionUser, @Upload() file: UploadedContent): Promise<UploadedResumeDto> {
    return this.resumesService.uploadResume(user.id, file);
  }

  @Get('resume')
  @Header('Cache-Control', 'no-store')
  @ApiProduces('application/pdf')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  downloadOwnResume(@CurrentUser() user: SessionUser): Promise<StreamableFile> {
    return this.resumesService.downloadResume(user.id);
  }
}
