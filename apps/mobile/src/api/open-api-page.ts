import { openURL } from 'expo-linking';
import { httpClient } from './http-client';

/** Opens one of the API's public web pages, such as `/terms`, in the browser. */
export function openApiPage(path: string): void {
  void openURL(httpClient.getUri({ url: path }));
}
