import { ApiProperty } from '@nestjs/swagger';

export class QuotaDto {
  @ApiProperty()
  used: number;

  @ApiProperty({ type: Number, nullable: true, description: 'Null when unlimited.' })
  limit: number | null;

  @ApiProperty({ type: Number, nullable: true, description: 'Null when unlimited.' })
  remaining: number | null;

  @ApiProperty({ type: Date, nullable: true, description: 'Null when the limit is not per period.' })
  resetsAt: Date | null;
}
