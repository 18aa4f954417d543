import { Param, ParseUUIDPipe } from '@nestjs/common';
import { ValidationError } from '../errors/api-error.js';

export function UuidParam(name: string): ParameterDecorator {
  return Param(
    name,
    new ParseUUIDPipe({ exceptionFactory: () => new ValidationError({ [name]: 'This id is not valid.' }) }),
  );
}
