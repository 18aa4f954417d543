import { EmailField, TextField } from '../../common/validation/fields.js';

export class RequestDeletionDto {
  @EmailField()
  email: string;
}

export class ConfirmDeletionDto {
  @TextField({ maxLength: 500 })
  token: string;
}
