import { type ValidationError as PropertyError, ValidationPipe } from '@nestjs/common';
import { type FieldErrors, ValidationError } from '../errors/api-error.js';

function collectFieldErrors(errors: PropertyError[], pathPrefix: string): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const { property, constraints = {}, children = [] } of errors) {
    const path = `${pathPrefix}${property ?? 'body'}`;
    const [message] = Object.values(constraints);
    Object.assign(fieldErrors, message ? { [path]: message } : collectFieldErrors(children, `${path}.`));
  }
  return fieldErrors;
}

export function createValidationPipe(): ValidationPipe {
  return new ValidationPipe({
    transform: true,
    whitelist: true,
    forbidNonWhitelisted: true,
    forbidUnknownValues: true,
    stopAtFirstError: true,
    exceptionFactory: (errors) => new ValidationError(collectFieldErrors(errors, '')),
  });
}
