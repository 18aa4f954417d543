import { useEffect, useRef, type ReactElement } from 'react';
import type { LabBrowserProps } from '@/adapters/lab-browser';

export function IframeLabBrowser({ url, onMessage }: LabBrowserProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} title="Lab" src={url} style={{ flex: 1, border: 0 }} />;
}
