import type { LabView, RunResponse } from '../src/lab-server/lab-responses.js';
import { getLaunchOption } from './app-bridge.js';

// Long enough for a full queue ahead of the run.
const REQUEST_TIMEOUT_MS = 60_000;

const CODE_TOO_LONG_MESSAGE = 'Your file is too long. Keep it under 20,000 characters.';

const ERROR_MESSAGES: Record<string, string> = {
  unauthenticated: 'This lab has been open for a while. Reload it to carry on; your code is saved.',
  rate_limited: "That's a lot of runs. Take a minute to read your code, then run again.",
  lab_queue_full: 'Many people are running code right now. Try again in a few seconds.',
  validation_failed: CODE_TOO_LONG_MESSAGE,
  payload_too_large: CODE_TOO_LONG_MESSAGE,
  network_error: "We couldn't reach the lab. Check your connection and try again; your code is saved.",
};

export class LabRequestError extends Error {
  constructor(readonly code: string) {
    super(ERROR_MESSAGES[code] ?? 'Something went wrong on our side. Try again; your code is saved.');
  }
}

async function sendRequest<Body>(path: string, options: RequestInit = {}): Promise<Body> {
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(path, {
      ...options,
      headers: { Authorization: `Bearer ${getLaunchOption('token')}`, 'Content-Type': 'application/json' },
      signal: abortController.signal,
    });
    const body = await response.json();
    if (!response.ok) throw new LabRequestError(body.code);
    return body;
  } catch (error) {
    throw error instanceof LabRequestError ? error : new LabRequestError('network_error');
  }
}

export function fetchLab(): Promise<LabView> {
  return sendRequest('/api/lab');
}

export function runCode(code: string): Promise<RunResponse> {
  return sendRequest('/api/runs', { method: 'POST', body: JSON.stringify({ code }) });
}
