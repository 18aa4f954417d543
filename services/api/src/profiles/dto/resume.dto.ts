import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

export class ResumeDto {
  @ApiProperty()
  fileName: string;

  @ApiProperty()
  sizeBytes: number;
}

/** A field is absent when the résumé does not state it clearly. */
export class ResumeSuggestionsDto {
  @ApiPropertyOptional()
  name?: string;

  @ApiPropertyOptional()
  degree?: string;

  @ApiPropertyOptional()
  college?: string;

  @ApiPropertyOptional({ description: 'As the résumé states it; it may be outside gradYearOptions.' })
  gradYear?: number;

  @ApiProperty({ type: [String] })
  skills: string[];
}

export class UploadedResumeDto extends ResumeDto {
  @ApiProperty()
  suggestions: ResumeSuggestionsDto;
}
