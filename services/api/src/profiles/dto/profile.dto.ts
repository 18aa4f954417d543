import { ApiProperty } from '@nestjs/swagger';
import { BooleanField, IntegerField, TextField } from '../../common/validation/fields.js';
import { SkillsField } from '../../skills/skills-field.js';
import {
  MAX_COLLEGE_LENGTH,
  MAX_DEGREE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SKILL_COUNT,
  REQUIRED_PROFILE_FIELDS,
  type RequiredProfileField,
} from '../profile-rules.js';
import { ResumeDto } from './resume.dto.js';

/** An absent field keeps its value. */
export class SaveProfileDto {
  @TextField({ minLength: 1, maxLength: MAX_NAME_LENGTH, optional: true })
  name?: string;

  @IntegerField({ min: 1900, max: 2200, optional: true, nullable: true, description: 'One of gradYearOptions.' })
  gradYear?: number | null;

  @TextField({ maxLength: MAX_DEGREE_LENGTH, optional: true })
  degree?: string;

  @TextField({ maxLength: MAX_COLLEGE_LENGTH, optional: true })
  college?: string;

  @TextField({ maxLength: 80, optional: true })
  city?: string;

  @SkillsField({ maxItems: MAX_SKILL_COUNT, optional: true })
  skills?: string[];

  @TextField({ maxLength: 500, optional: true })
  bio?: string;

  @BooleanField({ optional: true, description: 'Whether the candidate appears in Candidate Search.' })
  searchable?: boolean;
}

export class ProfileDto {
  @ApiProperty()
  name: string;

  @ApiProperty({ type: Number, nullable: true })
  gradYear: number | null;

  @ApiProperty({ type: [Number] })
  gradYearOptions: number[];

  @ApiProperty()
  degree: string;

  @ApiProperty()
  college: string;

  @ApiProperty()
  city: string;

  @ApiProperty({ type: [String] })
  skills: string[];

  @ApiProperty()
  bio: string;

  @ApiProperty()
  searchable: boolean;

  @ApiProperty({ type: ResumeDto, nullable: true })
  resume: ResumeDto | null;

  @ApiProperty()
  complete: boolean;

  @ApiProperty()
  completionPercent: number;

  @ApiProperty({ enum: REQUIRED_PROFILE_FIELDS, enumName: 'RequiredProfileField', isArray: true })
  missingFields: RequiredProfileField[];
}
