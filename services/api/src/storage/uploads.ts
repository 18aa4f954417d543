import { applyDecorators, ParseFilePipe, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-fastify/multipart';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { ValidationError } from '../common/errors/api-error.js';

/** The value of an `Upload` parameter. */
export interface UploadedContent {
  originalname: string;
  buffer: Buffer;
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Declares a multipart body with one part, `file`. A file larger than `maxBytes` is a 413. */
export function AcceptUpload(maxBytes: number): MethodDecorator {
  return applyDecorators(
    UseInterceptors(
      FileInterceptor('file', { defParamCharset: 'utf8', limits: { fileSize: maxBytes, files: 1, fields: 0 } }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
    }),
  );
}

export function Upload(): ParameterDecorator {
  return UploadedFile(new ParseFilePipe({ exceptionFactory: () => new ValidationError({ file: 'Choose a file.' }) }));
}
