import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/text';

/** Text in a column of fixed width. It keeps its size, because the table drops these columns when text is large. */
export function CellText(props: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" numberOfLines={1} allowFontScaling={false} {...props} />;
}
