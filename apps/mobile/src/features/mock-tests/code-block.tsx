import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/text';
import type { Track } from '@/lib/labels';
import { createStyles, radii, spacing, type ColorName } from '@/theme';
import { tokenizeCode, type CodeToken } from './tokenize-code';

const TOKEN_COLORS: Record<CodeToken['kind'], ColorName> = {
  text: 'codeText',
  keyword: 'codeKeyword',
  literal: 'codeLiteral',
  comment: 'codeComment',
};

interface CodeBlockProps {
  code: string;
  track: Track;
  /** Uses the smaller padding and radius of a panel inside a card. */
  compact?: boolean;
}

/** Highlighted code. Long lines scroll sideways, because wrapping would change what indentation means. */
export function CodeBlock({ code, track, compact }: CodeBlockProps): ReactElement {
  const styles = useStyles();
  const lines = tokenizeCode(code, track);
  return (
    <View style={[styles.block, compact && styles.compactBlock]}>
      <Text variant="code" color="codeComment" aria-hidden style={styles.gutter}>
        {lines.map((_, index) => index + 1).join('\n')}
      </Text>
      <ScrollView horizontal persistentScrollbar indicatorStyle="white" contentContainerStyle={styles.code}>
        <Text variant="code" color="codeText" style={styles.lines}>
          {lines.map((tokens, lineIndex) => [
            lineIndex > 0 && '\n',
            tokens.map(({ text, kind }, index) => (
              <Text key={index} variant="code" color={TOKEN_COLORS[kind]}>
                {text}
              </Text>
            )),
          ])}
        </Text>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  block: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    boxShadow: shadows.outline,
    backgroundColor: colors.codeBackground,
  },
  compactBlock: { paddingLeft: spacing.md, paddingVertical: 0, borderRadius: radii.medium },
  gutter: { flexShrink: 0, minWidth: 24, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  code: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  lines: { flexShrink: 0 },
}));
