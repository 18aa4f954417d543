import { ApiProperty } from '@nestjs/swagger';
import { type Track, TRACKS } from '../../common/enums.js';

export class SkillTrainingWeekDto {
  @ApiProperty()
  pathId: string;

  @ApiProperty({ enum: TRACKS, enumName: 'Track' })
  track: Track;

  @ApiProperty()
  pathTitle: string;

  @ApiProperty()
  week: number;

  @ApiProperty()
  title: string;
}

export class MissingSkillDto {
  @ApiProperty()
  name: string;

  @ApiProperty({ type: SkillTrainingWeekDto, nullable: true, description: 'Null when no path teaches the skill.' })
  trainingWeek: SkillTrainingWeekDto | null;
}

export class SkillGapDto extends MissingSkillDto {
  @ApiProperty({ description: "How many of the candidate's best matches ask for the skill." })
  jobCount: number;

  @ApiProperty({ description: 'The average rise in the score of those matches.' })
  scoreGain: number;
}

export class SkillGapListDto {
  @ApiProperty({ type: [SkillGapDto] })
  items: SkillGapDto[];
}
