import { registerRootComponent } from 'expo';
import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app';
import { devAdapters } from './dev-adapters';
import { PhoneFrame } from './phone-frame';
import { TestLogins } from './test-logins';

const Frame = Platform.OS === 'web' ? PhoneFrame : Fragment;

function DevRoot(): ReactElement {
  return (
    <SafeAreaProvider>
      <Frame>
        <App adapters={devAdapters}>
          <TestLogins />
        </App>
      </Frame>
    </SafeAreaProvider>
  );
}

registerRootComponent(DevRoot);
