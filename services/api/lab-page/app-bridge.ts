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
const parameters = new URLSearchParams(location.hash.slice(1));

export const launchOptions = {
  token: parameters.get('token') ?? '',
  theme: parameters.get('theme') ?? 'light',
  draft: parameters.get('draft'),
};

export function postToApp(message: AppMessage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}
