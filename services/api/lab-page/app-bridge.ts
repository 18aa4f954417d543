type AppMessage =
  | { type: 'ready'; checkCount: number }
  | { type: 'draft'; code: string }
  | { type: 'passed'; completion: string }
  | { type: 'reload' }
  | { type: 'failed' };

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

// The app passes these in the URL fragment, which is never sent to a server or written to its logs.
export function getLaunchOption(name: 'token' | 'theme' | 'draft'): string | null {
  return new URLSearchParams(location.hash.slice(1)).get(name);
}

export function postToApp(message: AppMessage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}
