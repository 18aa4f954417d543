import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createDeviceAdapters } from '@/adapters/device-adapters';
import { devicePush } from '@/adapters/device-push';
import { App } from '@/app';
import { parseApiUrl } from '@/lib/parse-api-url';

const adapters = createDeviceAdapters(parseApiUrl(process.env.EXPO_PUBLIC_API_URL), devicePush);

function Root(): ReactElement {
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, createElement(App, { adapters }));
}

registerRootComponent(Root);
