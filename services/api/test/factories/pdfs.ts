import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** Returns a PDF whose content `draw` writes. */
export function createPdf(draw: (document: PDFKit.PDFDocument) => void, options: PDFKit.PDFDocumentOptions = {}) {
  const document = new PDFDocument({ size: 'A4', margin: 40, ...options });
  draw(document);
  document.end();
  return buffer(document);
}

export function createResumePdf(name = 'Ananya Rao', options: PDFKit.PDFDocumentOptions = {}) {
  return createPdf((document) => {
    document.fontSize(22).text(name).fontSize(11).moveDown();
    document.text('EDUCATION\nB.Tech in Computer Science, 2026\nKaveri Institute of Technology').moveDown();
    document.text('SKILLS\nJava, SQL, ReactJS');
  }, options);
}
