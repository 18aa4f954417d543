import Constants from 'expo-constants';
import { NativeModules, Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

/** Only Expo Go has a `hostUri`. A debug build knows the URL that it loaded its bundle from. */
function getMetroUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? `http://${hostUri}` : NativeModules.SourceCode.getConstants().scriptURL;
}

/** The API runs on the computer that serves Metro. An exported web build is served by the API itself. */
export function getDevApiUrl(): string {
  if (Platform.OS !== 'web') return `http://${new URL(getMetroUrl()).hostname}:${API_PORT}`;
  return __DEV__ ? `http://${window.location.hostname}:${API_PORT}` : window.location.origin;
}
