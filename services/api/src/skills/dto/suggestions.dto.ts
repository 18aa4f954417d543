import { ApiProperty } from '@nestjs/swagger';
import { TextField, TextListField } from '../../common/validation/fields.js';

export class PrefixQueryDto {
  @TextField({ maxLength: 100 })
  prefix: string;
}

export class SkillTextDto {
  @TextField({ maxLength: 6000, description: "Free text, such as a job's title and description." })
  text: string;
}

export class SkillListDto {
  @TextListField({ maxItems: 50, maxLength: 1000, description: 'An entry may be a pasted list.' })
  skills: string[];
}

export class NameListDto {
  @ApiProperty({ type: [String] })
  items: string[];
}
