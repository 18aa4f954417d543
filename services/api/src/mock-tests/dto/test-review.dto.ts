import { ApiProperty } from '@nestjs/swagger';
import { type Track, TRACKS } from '../../common/enums.js';
import { TestQuestionDto } from './test-attempt.dto.js';
import { TestResultDto } from './test-overview.dto.js';

export class ReviewedQuestionDto extends TestQuestionDto {
  @ApiProperty({ description: 'The index of the correct option.' })
  correct: number;

  @ApiProperty()
  explanation: string;

  @ApiProperty({ type: Number, nullable: true, description: 'The answer that was scored.' })
  answer: number | null;

  @ApiProperty({ type: Number, nullable: true, description: 'An answer that arrived too late to be scored.' })
  lateAnswer: number | null;
}

export class TopicResultDto {
  @ApiProperty()
  topic: string;

  @ApiProperty()
  correctCount: number;

  @ApiProperty()
  questionCount: number;
}

export class TestReviewDto extends TestResultDto {
  @ApiProperty({ enum: TRACKS, enumName: 'Track' })
  track: Track;

  @ApiProperty()
  correctCount: number;

  @ApiProperty({ type: Number, nullable: true, description: 'Null for the first attempt on the track.' })
  previousBestScore: number | null;

  @ApiProperty({
    type: Number,
    nullable: true,
    description: 'The overall rank just after a submission that set a best score.',
  })
  rank: number | null;

  @ApiProperty()
  rankGain: number;

  @ApiProperty()
  durationSeconds: number;

  @ApiProperty()
  timedOut: boolean;

  @ApiProperty({ type: [TopicResultDto], description: 'Strongest first.' })
  topics: TopicResultDto[];

  @ApiProperty({ type: [ReviewedQuestionDto] })
  questions: ReviewedQuestionDto[];
}
