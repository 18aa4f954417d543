import { ApiProperty } from '@nestjs/swagger';
import { type ApplicationStatus, type Track, TRACKS } from '../../common/enums.js';
import { createPageDto } from '../../common/pagination.js';
import { TextField } from '../../common/validation/fields.js';
import { ResumeDto } from '../../profiles/dto/resume.dto.js';
import { ApplicationEventDto, ApplicationStatusDto, StatusCountDto, StatusProperty } from './status-change.dto.js';

export class BestTestDto {
  @ApiProperty({ enum: TRACKS, enumName: 'Track' })
  track: Track;

  @ApiProperty()
  bestScore: number;
}

export class ApplicantTestDto extends BestTestDto {
  @ApiProperty()
  firstScore: number;

  @ApiProperty()
  attemptCount: number;
}

export class ApplicantTraitsDto {
  @ApiProperty()
  teamwork: number;

  @ApiProperty()
  communication: number;

  @ApiProperty()
  adaptability: number;

  @ApiProperty()
  ownership: number;

  @ApiProperty()
  problemSolving: number;
}

export class ApplicantCandidateDto {
  @ApiProperty()
  name: string;

  @ApiProperty()
  degree: string;

  @ApiProperty({ type: Number, nullable: true })
  gradYear: number | null;

  @ApiProperty()
  city: string;

  @ApiProperty({ type: Number, nullable: true, description: 'The overall rank; null when unranked.' })
  rank: number | null;

  @ApiProperty({ type: BestTestDto, nullable: true })
  bestTest: BestTestDto | null;

  @ApiProperty({ description: 'The candidate has the Pro plan.' })
  highlighted: boolean;
}

export class ApplicantDto {
  @ApiProperty({ description: 'The id of the application.' })
  id: string;

  @StatusProperty()
  status: ApplicationStatus;

  @ApiProperty({ type: Number, nullable: true })
  matchScore: number | null;

  @ApiProperty({ type: ApplicantCandidateDto, nullable: true, description: 'Null once the account is deleted.' })
  candidate: ApplicantCandidateDto | null;

  @ApiProperty()
  createdAt: Date;
}

export class ApplicantStatusCountDto extends StatusCountDto {
  @StatusProperty({ isArray: true, description: 'The statuses to which a bulk change can move these applicants.' })
  nextStatuses: ApplicationStatus[];
}

export class ApplicantPageDto extends createPageDto(ApplicantDto) {
  @ApiProperty()
  jobTitle: string;

  @ApiProperty({ type: [String] })
  jobSkills: string[];

  @ApiProperty({
    type: [ApplicantStatusCountDto],
    description: 'Follows every filter except status. A status with no applicant is absent.',
  })
  statusCounts: ApplicantStatusCountDto[];

  @ApiProperty()
  listedAt: Date;
}

export class ApplicantProfileDto extends ApplicantCandidateDto {
  @ApiProperty()
  college: string;

  @ApiProperty()
  bio: string;

  @ApiProperty({ type: [String] })
  skills: string[];

  @ApiProperty({ type: [ApplicantTestDto], description: 'Best score first.' })
  tests: ApplicantTestDto[];

  @ApiProperty({ type: ApplicantTraitsDto, nullable: true, description: 'From the latest finished assessment.' })
  traits: ApplicantTraitsDto | null;

  @ApiProperty({ type: String, nullable: true, description: 'Null after a withdrawal or a takedown.' })
  email: string | null;

  @ApiProperty({ type: ResumeDto, nullable: true, description: 'Null after a withdrawal or a takedown.' })
  resume: ResumeDto | null;
}

export class ApplicantMatchDto {
  @ApiProperty()
  score: number;

  @ApiProperty()
  reason: string;

  @ApiProperty({ type: [String] })
  sharedSkills: string[];

  @ApiProperty({ type: [String] })
  missingSkills: string[];
}

export class ApplicantDetailDto extends ApplicationStatusDto {
  @ApiProperty()
  jobId: string;

  @ApiProperty()
  jobTitle: string;

  @ApiProperty({ type: ApplicantProfileDto, nullable: true, description: 'Null once the account is deleted.' })
  candidate: ApplicantProfileDto | null;

  @ApiProperty({ type: ApplicantMatchDto, nullable: true })
  match: ApplicantMatchDto | null;

  @ApiProperty({ type: String, nullable: true })
  coverNote: string | null;

  @ApiProperty({ description: 'Private to the recruiter.' })
  note: string;

  @ApiProperty({ type: [ApplicationEventDto], description: 'Oldest first.' })
  history: ApplicationEventDto[];
}

export class ApplicantNoteDto {
  @TextField({ maxLength: 2000, description: 'Empty text removes the note.' })
  note: string;
}
