import { ApiProperty, PickType } from '@nestjs/swagger';
import { ChangeStatusDto } from '../../applications/dto/status-change.dto.js';

export class CloseAndRejectDto extends PickType(ChangeStatusDto, ['message']) {}

export class JobClosureDto {
  @ApiProperty()
  rejectedCount: number;
}
