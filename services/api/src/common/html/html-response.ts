import { applyDecorators, Header } from '@nestjs/common';
import { ApiExcludeEndpoint } from '@nestjs/swagger';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

/** Declares a route that returns a page for a browser, and is no part of the API's description. */
export function HtmlResponse(): MethodDecorator {
  return applyDecorators(Header('Content-Type', HTML_CONTENT_TYPE), ApiExcludeEndpoint());
}
