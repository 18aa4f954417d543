import { openLink } from '@/lib/open-link';
import { httpClient } from './http-client';

/** Opens one of the API's public web pages, such as `/terms`, in the browser. */
export function openApiPage(path: string): void {
  openLink(httpClient.getUri({ url: path }));
}
