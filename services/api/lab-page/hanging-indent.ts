import { Decoration, EditorView } from '@codemirror/view';

const CONTINUATION_INDENT = 2;
// Relative to the screen, so that a deeply indented line keeps room at any text size.
const MAX_INDENT = '40vw';

/** Indents the wrapped part of a long line past the line's own indentation, which matters in Python and YAML. */
export const hangingIndent = EditorView.decorations.compute(['doc'], ({ doc }) => {
  const lines = Array.from({ length: doc.lines }, (_, index) => doc.line(index + 1));
  return Decoration.set(
    lines.map(({ text, from }) => {
      const indent = `min(${text.search(/\S|$/) + CONTINUATION_INDENT}ch, ${MAX_INDENT})`;
      const style = `margin-left: ${indent}; text-indent: calc(-1 * ${indent})`;
      return Decoration.line({ attributes: { style } }).range(from);
    }),
  );
});
