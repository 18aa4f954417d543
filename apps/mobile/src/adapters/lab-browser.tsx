import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface LabBrowserProps {
  /** The browser loads nothing outside this URL's origin. */
  url: string;
  onMessage: (data: string) => void;
  onFailure: () => void;
}

export function DeviceLabBrowser({ url, onMessage, onFailure }: LabBrowserProps): ReactElement {
  const { origin } = new URL(url);
  return (
    <WebView
      source={{ uri: url }}
      // A URL outside originWhitelist would open in the system browser, so the callback does the filtering.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(`${origin}/`)}
      onOpenWindow={() => undefined}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onHttpError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      thirdPartyCookiesEnabled={false}
      keyboardDisplayRequiresUserAction={false}
      setBuiltInZoomControls={false}
    />
  );
}
