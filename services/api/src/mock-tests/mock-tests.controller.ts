import { Body, Controller, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, RequireRole, type SessionUser } from '../common/access.js';
import { UuidParam } from '../common/validation/params.js';
import {
  SaveTestAnswersDto,
  ServerTimeDto,
  StartTestDto,
  SubmitTestDto,
  TestAttemptDto,
} from './dto/test-attempt.dto.js';
import { TestOverviewDto, TestResultPageDto, TestResultsQueryDto } from './dto/test-overview.dto.js';
import { TestReviewDto } from './dto/test-review.dto.js';
import { TestAttemptsService } from './test-attempts.service.js';
import { TestOverviewService } from './test-overview.service.js';
import { TestSubmissionsService } from './test-submissions.service.js';

@ApiTags('mock-tests')
@RequireRole('candidate')
@Controller()
export class MockTestsController {
  constructor(
    private readonly attemptsService: TestAttemptsService,
    private readonly overviewService: TestOverviewService,
    private readonly submissionsService: TestSubmissionsService,
  ) {}

  @Get('tests')
  @ApiOkResponse({ type: TestOverviewDto })
  getTestOverview(@CurrentUser() user: SessionUser): Promise<TestOverviewDto> {
    return this.overviewService.getOverview(user);
  }

  @Get('test-attempts')
  @ApiOkResponse({ type: TestResultPageDto })
  listTestResults(@CurrentUser() user: SessionUser, @Query() query: TestResultsQueryDto): Promise<TestResultPageDto> {
    return this.overviewService.listResults(user.id, query);
  }

  @Post('test-attempts')
  @ApiCreatedResponse({ type: TestAttemptDto })
  startTest(@CurrentUser() user: SessionUser, @Body() body: StartTestDto): Promise<TestAttemptDto> {
    return this.attemptsService.startAttempt(user, body.track);
  }

  @Get('test-attempts/:id')
  @ApiOkResponse({ type: TestAttemptDto })
  getTestAttempt(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<TestAttemptDto> {
    return this.attemptsService.getAttempt(user.id, id);
  }

  @Put('test-attempts/:id/answers')
  @ApiOkResponse({ type: ServerTimeDto })
  saveTestAnswers(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: SaveTestAnswersDto,
  ): Promise<ServerTimeDto> {
    return this.attemptsService.saveAnswers(user.id, id, body.answers);
  }

  @Post('test-attempts/:id/submit')
  @HttpCode(200)
  @ApiOkResponse({ type: TestReviewDto })
  submitTest(
    @CurrentUser() user: SessionUser,
    @UuidParam('id') id: string,
    @Body() body: SubmitTestDto,
  ): Promise<TestReviewDto> {
    return this.submissionsService.submitAttempt(user.id, id, body.answers);
  }

  @Get('test-attempts/:id/review')
  @ApiOkResponse({ type: TestReviewDto })
  getTestReview(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<TestReviewDto> {
    return this.submissionsService.getReview(user.id, id);
  }
}
