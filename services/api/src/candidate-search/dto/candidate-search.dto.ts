import { ApiProperty } from '@nestjs/swagger';
import { type Track, TRACKS } from '../../common/enums.js';
import { createPageDto, PageQueryDto } from '../../common/pagination.js';
import { IntegerField, TextField, UuidField } from '../../common/validation/fields.js';

export class CandidateSearchQueryDto extends PageQueryDto {
  @TextField({
    maxLength: 300,
    optional: true,
    description: 'One skill, or a comma-separated list of which a candidate must have all.',
  })
  skill?: string;

  @TextField({ maxLength: 100, optional: true })
  city?: string;

  @IntegerField({
    min: 1,
    max: 10_000,
    optional: true,
    description: 'Keeps the candidates with this overall rank or a better one.',
  })
  maxRank?: number;

  @UuidField({ optional: true, description: "Sorts by match to this job of the recruiter's, instead of by rank." })
  jobId?: string;
}

export class CandidateTestScoreDto {
  @ApiProperty({ enum: TRACKS, enumName: 'Track' })
  track: Track;

  @ApiProperty()
  bestScore: number;
}

export class CandidateMatchDto {
  @ApiProperty()
  score: number;

  @ApiProperty()
  reason: string;
}

export class CandidateResultDto {
  @ApiProperty()
  id: string;

  @ApiProperty()
  name: string;

  @ApiProperty()
  degree: string;

  @ApiProperty()
  college: string;

  @ApiProperty({ type: Number, nullable: true })
  gradYear: number | null;

  @ApiProperty()
  city: string;

  @ApiProperty({ type: [String] })
  skills: string[];

  @ApiProperty({ type: Number, nullable: true })
  rank: number | null;

  @ApiProperty()
  highlighted: boolean;

  @ApiProperty({ type: [CandidateTestScoreDto], description: 'Highest score first.' })
  testScores: CandidateTestScoreDto[];

  @ApiProperty({ type: CandidateMatchDto, nullable: true, description: 'Null without `jobId`.' })
  match: CandidateMatchDto | null;

  @ApiProperty({ type: [String], description: "The recruiter's jobs to which the candidate was invited." })
  invitedJobIds: string[];

  @ApiProperty({ type: [String], description: "The recruiter's jobs to which the candidate has applied." })
  appliedJobIds: string[];
}

export class CandidateResultPageDto extends createPageDto(CandidateResultDto) {}

export class InviteCandidateDto {
  @UuidField()
  candidateId: string;
}
