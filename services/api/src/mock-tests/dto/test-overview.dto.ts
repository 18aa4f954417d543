import { ApiProperty } from '@nestjs/swagger';
import { type Track, TRACKS } from '../../common/enums.js';
import { createPageDto, PageQueryDto } from '../../common/pagination.js';
import { EnumField } from '../../common/validation/fields.js';
import { QuotaDto } from '../../plans/dto/quota.dto.js';

export class TrackTestDto {
  @ApiProperty({ enum: TRACKS, enumName: 'Track' })
  track: Track;

  @ApiProperty({ type: Number, nullable: true })
  bestScore: number | null;

  @ApiProperty({ description: 'Submitted attempts.' })
  attemptCount: number;

  @ApiProperty({ type: QuotaDto, description: "Today's attempts on the track." })
  quota: QuotaDto;

  @ApiProperty({ type: String, nullable: true })
  openAttemptId: string | null;
}

export class TestOverviewDto {
  @ApiProperty({ type: [TrackTestDto] })
  items: TrackTestDto[];

  @ApiProperty()
  questionCount: number;

  @ApiProperty()
  pointsPerQuestion: number;

  @ApiProperty()
  durationMinutes: number;

  @ApiProperty({ type: Number, nullable: true, description: "Premium's daily attempts, if that is more than now." })
  upgradeLimit: number | null;
}

export class TestResultsQueryDto extends PageQueryDto {
  @EnumField(TRACKS, 'Track')
  track: Track;
}

export class TestResultDto {
  @ApiProperty({ format: 'uuid', description: 'The id of the attempt.' })
  id: string;

  @ApiProperty()
  score: number;

  @ApiProperty()
  pointsGained: number;

  @ApiProperty()
  submittedAt: Date;
}

export class TestResultPageDto extends createPageDto(TestResultDto) {}
