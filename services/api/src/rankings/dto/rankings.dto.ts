import { ApiProperty } from '@nestjs/swagger';
import { RANK_TRACKS, type RankTrack, type Track, TRACKS } from '../../common/enums.js';
import { EnumField } from '../../common/validation/fields.js';
import { type NextStep, POINT_SOURCES, type PointSource } from '../rank-points.js';

export class RankTrackQueryDto {
  @EnumField(RANK_TRACKS, 'RankTrack', { optional: true })
  track: RankTrack = 'overall';
}

export class StandingDto {
  @ApiProperty()
  rank: number;

  @ApiProperty()
  points: number;
}

export class LeaderboardEntryDto extends StandingDto {
  @ApiProperty({ description: 'First name and last initial.' })
  name: string;

  @ApiProperty()
  highlighted: boolean;

  @ApiProperty()
  isOwn: boolean;
}

export class LeaderboardDto {
  @ApiProperty({ type: [LeaderboardEntryDto], description: 'The top 100.' })
  items: LeaderboardEntryDto[];

  @ApiProperty({ type: StandingDto, nullable: true })
  ownEntry: StandingDto | null;
}

export class RankHistoryEntryDto extends StandingDto {
  @ApiProperty({ format: 'date' })
  date: string;
}

export class PointSourceTotalDto {
  @ApiProperty({ enum: POINT_SOURCES, enumName: 'PointSource' })
  source: PointSource;

  @ApiProperty()
  points: number;
}

export class NextStepDto implements NextStep {
  @ApiProperty({ enum: ['tests', 'assessment', 'labs'] })
  source: NextStep['source'];

  @ApiProperty({ enum: TRACKS, enumName: 'Track', nullable: true })
  track: Track | null;

  @ApiProperty({ description: 'The most that the step can add.' })
  points: number;
}

export class RankSummaryDto {
  @ApiProperty({ type: StandingDto, nullable: true, description: 'Null while the candidate has no points.' })
  standing: StandingDto | null;

  @ApiProperty({
    type: [RankHistoryEntryDto],
    description: "Up to 30 days, oldest first, ending with today's live rank.",
  })
  history: RankHistoryEntryDto[];

  @ApiProperty({ type: [PointSourceTotalDto] })
  breakdown: PointSourceTotalDto[];

  @ApiProperty({ type: NextStepDto, nullable: true })
  nextStep: NextStepDto | null;
}
