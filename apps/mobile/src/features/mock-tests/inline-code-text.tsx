import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/text';
import { typography } from '@/theme';

const CODE_FONT_SCALE = typography.code.fontSize / typography.body.fontSize;

export function removeCodeMarks(text: string): string {
  return text.replace(/`([^`]+)`/g, '$1');
}

/** Shows the parts of `children` that are between backticks in the code font. */
export function InlineCodeText({
  children,
  variant = 'body',
  codeColor,
  ...props
}: TextProps & { children: string; codeColor?: TextProps['color'] }): ReactElement {
  const codeStyle = {
    fontFamily: typography.code.fontFamily,
    fontSize: Math.round(typography[variant].fontSize * CODE_FONT_SCALE),
    letterSpacing: 0,
  };
  return (
    <Text variant={variant} {...props}>
      {children.split(/`([^`]+)`/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} color={codeColor ?? props.color} style={codeStyle}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
