import { ApiProperty, OmitType } from '@nestjs/swagger';
import { APPLICATION_STATUSES, type ApplicationStatus } from '../../common/enums.js';
import { CompanyDto } from '../../companies/dto/company.dto.js';
import { JobDto } from '../../jobs/dto/job.dto.js';
import { QuotaDto } from '../../plans/dto/quota.dto.js';
import { MatchDto } from './match.dto.js';
import { MissingSkillDto } from './missing-skill.dto.js';

export class JobMatchDto extends MatchDto {
  @ApiProperty({ type: [String] })
  sharedSkills: string[];

  @ApiProperty({ type: [MissingSkillDto] })
  missingSkills: MissingSkillDto[];
}

export class OwnApplicationDto {
  @ApiProperty()
  id: string;

  @ApiProperty({ enum: APPLICATION_STATUSES, enumName: 'ApplicationStatus' })
  status: ApplicationStatus;
}

export class JobDetailDto extends OmitType(JobDto, ['company']) {
  @ApiProperty({ type: CompanyDto })
  company: CompanyDto;

  @ApiProperty({ type: JobMatchDto, nullable: true, description: 'Null for the recruiter.' })
  match: JobMatchDto | null;

  @ApiProperty()
  saved: boolean;

  @ApiProperty({ type: OwnApplicationDto, nullable: true })
  application: OwnApplicationDto | null;

  @ApiProperty({ type: QuotaDto, nullable: true, description: 'Null for the recruiter.' })
  applicationQuota: QuotaDto | null;
}
