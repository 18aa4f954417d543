import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { AssessmentsService } from './assessments.service.js';
import { AssessmentDto, AssessmentSubmissionDto, SaveAssessmentAnswersDto } from './dto/assessment.dto.js';

@ApiTags('assessment')
@RequireRole('candidate')
@Controller('assessment')
export class AssessmentsController {
  constructor(private readonly assessmentsService: AssessmentsService) {}

  @Get()
  @ApiOkResponse({ type: AssessmentDto })
  getAssessment(@CurrentUser() user: SessionUser): Promise<AssessmentDto> {
    return this.assessmentsService.getAssessment(user.id);
  }

  @Patch('answers')
  @HttpCode(204)
  @ApiNoContentResponse()
  saveAssessmentAnswers(@CurrentUser() user: SessionUser, @Body() body: SaveAssessmentAnswersDto): Promise<void> {
    return this.assessmentsService.saveAnswers(user.id, body.answers);
  }

  @Post('submit')
  @HttpCode(200)
  @ApiOkResponse({ type: AssessmentSubmissionDto })
  submitAssessment(@CurrentUser() user: SessionUser): Promise<AssessmentSubmissionDto> {
    return this.assessmentsService.submitAssessment(user.id);
  }
}
