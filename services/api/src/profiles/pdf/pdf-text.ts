/** A run of text in one font. Lengths are in points, from the page's top left corner to the start of the baseline. */
export interface TextItem {
  text: string;
  pageNumber: number;
  x: number;
  y: number;
  width: number;
  fontSize: number;
}

/** What the worker thread reports. */
export type PdfReadResult = { status: 'read'; items: TextItem[] } | { status: 'password-protected' | 'damaged' };
