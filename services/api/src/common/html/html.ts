import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = string | number | Html | Html[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value instanceof Html ? value.markup : escapeHtml(String(value));
}

/** Template tag that escapes every interpolated value except `Html`, so users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
}
