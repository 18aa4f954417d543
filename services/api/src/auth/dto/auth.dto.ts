import { ApiProperty } from '@nestjs/swagger';
import { EmailField, TextField } from '../../common/validation/fields.js';
import { UserDto } from './user.dto.js';

export class RequestLoginLinkDto {
  @EmailField()
  email: string;
}

/** Holds either `token`, or `email` and `code`. */
export class VerifyLoginDto {
  @TextField({ maxLength: 200, optional: true })
  token?: string;

  @EmailField({ optional: true })
  email?: string;

  @TextField({ maxLength: 20, optional: true })
  code?: string;
}

export class SessionDto {
  @ApiProperty()
  sessionToken: string;

  @ApiProperty()
  user: UserDto;
}
