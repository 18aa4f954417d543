// JavaScript with checked types: a worker thread loads this file directly, also when the tests run from src/.
import { getDocumentProxy } from 'unpdf';

const MAX_PAGE_COUNT = 4;
// These bound the parsing that follows on the main thread.
const MAX_ITEM_COUNT = 5000;
const MAX_CHARACTER_COUNT = 30_000;

/**
 * @param {Awaited<ReturnType<typeof getDocumentProxy>>} document
 * @param {number} pageNumber
 * @returns {Promise<import('./pdf-text.js').TextItem[]>}
 */
async function readPage(document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  /** @type {{ items: { str: string, transform: number[], width: number, height: number }[] }} */
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (item.str === '') return [];
    const [x, y] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
    return { text: item.str, pageNumber, x, y, width: item.width, fontSize: item.height };
  });
}

/**
 * @param {Uint8Array} content
 * @returns {Promise<import('./pdf-text.js').PdfReadResult>}
 */
export default async function readPdf(content) {
  let document;
  try {
    document = await getDocumentProxy(content, { verbosity: 0 });
    const pageNumbers = Array.from({ length: Math.min(document.numPages, MAX_PAGE_COUNT) }, (_, index) => index + 1);
    const pages = [];
    for (const pageNumber of pageNumbers) pages.push(await readPage(document, pageNumber));
    let characterCount = 0;
    return {
      status: 'read',
      items: pages
        .flat()
        .slice(0, MAX_ITEM_COUNT)
        .filter((item) => (characterCount += item.text.length) <= MAX_CHARACTER_COUNT),
    };
  } catch (error) {
    return { status: error instanceof Error && error.name === 'PasswordException' ? 'password-protected' : 'damaged' };
  } finally {
    await document?.destroy();
  }
}
