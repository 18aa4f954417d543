import { type ArgumentMetadata, type ValidationError as PropertyError, ValidationPipe } from '@nestjs/common';
import { ApiError, type FieldErrors, ValidationError } from '../errors/api-error.js';

const MAX_NESTING_DEPTH = 8;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** ValidationPipe recurses without a limit, so a small body of nested arrays would overflow the stack. */
class DepthLimitedValidationPipe extends ValidationPipe {
  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    // ValidationPipe would read it as an empty object.
    if (metadata.type === 'body' && value === null) throw new ApiError('invalid_request', 'The body is null');
    if (metadata.type === 'body' && exceedsDepth(value, MAX_NESTING_DEPTH)) {
      throw new ApiError('invalid_request', `The body is nested more than ${MAX_NESTING_DEPTH} levels deep`);
    }
    return super.transform(value, metadata);
  }
}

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
  return new DepthLimitedValidationPipe({
    transform: true,
    whitelist: true,
    forbidNonWhitelisted: true,
    forbidUnknownValues: true,
    stopAtFirstError: true,
    exceptionFactory: (errors) => new ValidationError(collectFieldErrors(errors, '')),
  });
}
