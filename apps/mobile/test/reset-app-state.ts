import 'react-native-worklets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { endSession } from '@/api/session';
import { useSessionStore } from '@/api/session-store';
import { createFakeAdapters } from './fake-adapters';
import { mockApi } from './mock-api';

configure({ asyncUtilTimeout: 20_000 });

// Query updates arrive from timers, outside the test's own act() calls.
notifyManager.setNotifyFunction((notify) => act(notify));

// So do FlashList's, from animation frames. The mock of react-native-worklets sets this global when it is imported.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) => requestFrame((time) => void act(() => void callback(time)));

// A finite gcTime leaves a timer that keeps Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await endSession(createFakeAdapters());
  useSessionStore.setState({ isRestored: false });
  await AsyncStorage.clear();
  mockApi.reset();
});
