import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

/** The API runs on the computer that serves Metro. An exported web build is served by the API itself. */
export function getDevApiUrl(): string {
  if (Platform.OS !== 'web') return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${API_PORT}`;
  return __DEV__ ? `http://${window.location.hostname}:${API_PORT}` : window.location.origin;
}
