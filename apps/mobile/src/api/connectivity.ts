import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { httpClient } from './http-client';

const PROBE_INTERVAL_MS = 3000;

let hasNetwork = true;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

function setApiReachable(isReachable: boolean): void {
  clearTimeout(probeTimer);
  onlineManager.setOnline(hasNetwork && isReachable);
  if (hasNetwork && !isReachable) probeTimer = setTimeout(probeApi, PROBE_INTERVAL_MS);
}

/** Any response counts as reachable: a failing server is an error state, not the offline state. */
export function probeApi(): void {
  httpClient.get('/health', { validateStatus: null }).then(reportApiReachable, reportApiUnreachable);
}

export function reportApiReachable(): void {
  setApiReachable(true);
}

/** Shows the offline state until a probe gets a response. */
export function reportApiUnreachable(): void {
  setApiReachable(false);
}

/** Connects TanStack Query to the device's network and foreground state. Returns the function that disconnects it. */
export function monitorConnectivity(): () => void {
  // The default reachability check calls a Google URL, and says nothing about this API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Replaces the manager's own listener, which knows only the browser's network events.
  onlineManager.setEventListener(() => undefined);

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) reportApiUnreachable();
    else if (!onlineManager.isOnline()) probeApi();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // Requests fail while the system suspends the app, so the offline state may be out of date.
    if (state === 'active' && !onlineManager.isOnline()) probeApi();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    hasNetwork = true;
    reportApiReachable();
  };
}
