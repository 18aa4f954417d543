import { Body, Controller, Delete, Get, Param, Post, Put } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import {
  CompleteLabDto,
  LabCompletionDto,
  LabSessionDto,
  ModuleParamsDto,
  TrainingPathDto,
  TrainingPathPageDto,
} from './dto/training.dto.js';
import { EnrollmentsService } from './enrollments.service.js';
import { LabSessionsService } from './lab-sessions.service.js';
import { TrainingPathsService } from './training-paths.service.js';

@ApiTags('training')
@Controller('training-paths')
@RequireRole('candidate')
export class TrainingController {
  constructor(
    private readonly pathsService: TrainingPathsService,
    private readonly enrollmentsService: EnrollmentsService,
    private readonly labSessionsService: LabSessionsService,
  ) {}

  @Get()
  @ApiOkResponse({ type: TrainingPathPageDto })
  listTrainingPaths(@CurrentUser() user: SessionUser): Promise<TrainingPathPageDto> {
    return this.pathsService.listPaths(user);
  }

  @Get(':id')
  @ApiOkResponse({ type: TrainingPathDto })
  getTrainingPath(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<TrainingPathDto> {
    return this.pathsService.describePath(user, id);
  }

  @Put(':id/enrollment')
  @ApiOkResponse({ type: TrainingPathDto })
  enrollInPath(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<TrainingPathDto> {
    return this.enrollmentsService.enrollInPath(user, id);
  }

  @Delete(':id/enrollment')
  @ApiOkResponse({ type: TrainingPathDto })
  dropPath(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<TrainingPathDto> {
    return this.enrollmentsService.dropPath(user, id);
  }

  @Post(':id/modules/:week/lab-session')
  @ApiCreatedResponse({ type: LabSessionDto })
  createLabSession(@CurrentUser() user: SessionUser, @Param() params: ModuleParamsDto): Promise<LabSessionDto> {
    return this.labSessionsService.createSession(user, params);
  }

  @Put(':id/modules/:week/completion')
  @ApiOkResponse({ type: LabCompletionDto })
  completeLab(
    @CurrentUser() user: SessionUser,
    @Param() params: ModuleParamsDto,
    @Body() body: CompleteLabDto,
  ): Promise<LabCompletionDto> {
    return this.labSessionsService.completeLab(user, params, body.completion);
  }
}
