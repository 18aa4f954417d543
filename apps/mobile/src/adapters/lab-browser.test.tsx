import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { DeviceLabBrowser } from './lab-browser';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

it.each([
  ['https://labs.firstrung.test/labs/java/02-conditions', true],
  ['https://labs.firstrung.test.example.com/', false],
  ['https://labs.firstrung.test@example.com/', false],
  ['https://labs.firstrung.test:8443/', false],
  ['http://labs.firstrung.test/', false],
  ['firstrung://settings', false],
])('decides whether to load %s: %s', (url, isAllowed) => {
  render(
    <DeviceLabBrowser
      url="https://labs.firstrung.test/labs/java/01-basics#token=a"
      onMessage={jest.fn()}
      onFailure={jest.fn()}
    />,
  );

  const [{ onShouldStartLoadWithRequest }] = jest.mocked(WebView).mock.lastCall;

  expect(onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
