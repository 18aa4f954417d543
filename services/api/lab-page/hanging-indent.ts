import { Decoration, EditorView } from '@codemirror/view';

const CONTINUATION_INDENT = 2;
const MAX_INDENT = 20;

/** Indents the wrapped part of a long line past the line's own indentation, which matters in Python and YAML. */
export const hangingIndent = EditorView.decorations.compute(['doc'], ({ doc }) => {
  const lines = Array.from({ length: doc.lines }, (_, index) => doc.line(index + 1));
  return Decoration.set(
    lines.map(({ text, from }) => {
      const indent = Math.min(text.search(/\S|$/) + CONTINUATION_INDENT, MAX_INDENT);
      const style = `margin-left: ${indent}ch; text-indent: -${indent}ch`;
      return Decoration.line({ attributes: { style } }).range(from);
    }),
  );
});
