import { ApiProperty } from '@nestjs/swagger';

export class CompanySummaryDto {
  @ApiProperty()
  id: string;

  @ApiProperty()
  name: string;

  @ApiProperty({ type: String, nullable: true, description: "Relative to the API's origin." })
  logoUrl: string | null;
}
