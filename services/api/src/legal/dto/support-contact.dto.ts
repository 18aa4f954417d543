import { ApiProperty } from '@nestjs/swagger';

export class SupportContactDto {
  @ApiProperty()
  email: string;
}
