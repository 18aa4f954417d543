import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useAdapters } from '@/adapters/adapters';
import type { LabSessionDto } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { Skeleton } from '@/components/skeleton';
import { createStyles, radii, spacing, useTheme, type Theme } from '@/theme';
import { getLabDraft, saveLabDraft } from './lab-drafts';

const LOAD_TIMEOUT_MS = 45_000;

const MESSAGE_SCHEMA = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), checkCount: z.number() }),
  z.object({ type: z.literal('draft'), code: z.string() }),
  z.object({ type: z.literal('passed'), completion: z.string() }),
  z.object({ type: z.literal('reload') }),
  z.object({ type: z.literal('failed') }),
]);

function buildPageUrl({ url, token }: LabSessionDto, theme: Theme['scheme']): string {
  const draft = getLabDraft(url);
  return `${url}#${new URLSearchParams({ token, theme, ...(draft !== undefined && { draft }) })}`;
}

export function LabSkeleton(): ReactElement {
  return (
    <Column gap="md" style={useStyles().skeleton}>
      <Skeleton height={68} radius={radii.card} />
      <Skeleton height={20} width="60%" />
      <Skeleton height={14} />
      <Skeleton height={220} radius={radii.card} />
    </Column>
  );
}

interface LabPageProps {
  session: LabSessionDto;
  onReady: (checkCount: number) => void;
  onPassed: (completion: string) => void;
  onReload: () => void;
}

export function LabPage({ session, onReady, onPassed, onReload }: LabPageProps): ReactElement {
  const styles = useStyles();
  const { LabBrowser } = useAdapters();
  const { scheme } = useTheme();
  // Not rebuilt as the draft changes: each new URL is a navigation.
  const url = useMemo(() => buildPageUrl(session, scheme), [session, scheme]);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timeout = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  function handleMessage(data: string): void {
    const message = MESSAGE_SCHEMA.safeParse(JSON.parse(data)).data;
    switch (message?.type) {
      case 'ready':
        setStatus('ready');
        return onReady(message.checkCount);
      case 'draft':
        return saveLabDraft(session.url, message.code);
      case 'passed':
        return onPassed(message.completion);
      case 'reload':
        return onReload();
      case 'failed':
        return setStatus('failed');
    }
  }

  if (status === 'failed') {
    return (
      <EmptyState
        compact
        muted
        icon="code-slash"
        title="The lab didn’t open"
        message="Check your connection and try again. Your code is saved."
        action={{ label: 'Try again', onPress: onReload }}
      />
    );
  }
  return (
    <>
      <LabBrowser url={url} onMessage={handleMessage} onFailure={() => setStatus('failed')} />
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading" style={[StyleSheet.absoluteFill, styles.cover]}>
          <LabSkeleton />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: { padding: spacing.lg },
  cover: { backgroundColor: colors.surface },
}));
