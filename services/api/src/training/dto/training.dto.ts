import { ApiProperty } from '@nestjs/swagger';
import { ENROLLMENT_STATES, type EnrollmentState, type Track, TRACKS } from '../../common/enums.js';
import { createPageDto } from '../../common/pagination.js';
import { IntegerField, TextField, UuidField } from '../../common/validation/fields.js';
import { WEEKS_PER_PATH } from '../../rankings/rank-points.js';

export class EnrollmentDto {
  @ApiProperty({ enum: ENROLLMENT_STATES, enumName: 'EnrollmentState' })
  state: EnrollmentState;

  @ApiProperty()
  startedAt: Date;

  @ApiProperty({ type: [Number], description: 'Week numbers, ascending.' })
  labsDone: number[];
}

export class TrainingModuleDto {
  @ApiProperty()
  week: number;

  @ApiProperty()
  title: string;

  @ApiProperty()
  minutes: number;

  @ApiProperty({ type: [String] })
  skills: string[];

  @ApiProperty()
  done: boolean;

  @ApiProperty({ description: "The candidate's plan does not include this week." })
  locked: boolean;

  @ApiProperty({ type: String, format: 'date', nullable: true, description: 'Null unless the enrollment is active.' })
  targetDate: string | null;
}

export class TrainingPathDto {
  @ApiProperty()
  id: string;

  @ApiProperty({ enum: TRACKS, enumName: 'Track' })
  track: Track;

  @ApiProperty()
  title: string;

  @ApiProperty()
  description: string;

  @ApiProperty({ type: [String] })
  monthTitles: string[];

  @ApiProperty({ type: [TrainingModuleDto] })
  modules: TrainingModuleDto[];

  @ApiProperty({ type: EnrollmentDto, nullable: true })
  enrollment: EnrollmentDto | null;

  @ApiProperty({ type: Number, nullable: true, description: 'The first week that is not done.' })
  nextWeek: number | null;

  @ApiProperty({ description: 'Rank points for each lab.' })
  labPoints: number;

  @ApiProperty({ description: 'Rank points for completing the path.' })
  completionPoints: number;
}

export class TrainingPathPageDto extends createPageDto(TrainingPathDto) {}

export class ModuleParamsDto {
  @UuidField()
  id: string;

  @IntegerField({ min: 1, max: WEEKS_PER_PATH })
  week: number;
}

export class LabSessionDto {
  @ApiProperty({ description: 'The absolute address of the lab page.' })
  url: string;

  @ApiProperty({ description: 'Opens this lab for this candidate, and nothing else.' })
  token: string;
}

export class CompleteLabDto {
  @TextField({ minLength: 1, maxLength: 2000, description: 'Signed by the lab server when every check passes.' })
  completion: string;
}

export class LabCompletionDto {
  @ApiProperty()
  path: TrainingPathDto;

  @ApiProperty({ description: 'Zero when the lab was already done.' })
  pointsGained: number;

  @ApiProperty({ type: Number, nullable: true })
  previousRank: number | null;

  @ApiProperty({ type: Number, nullable: true })
  rank: number | null;
}
