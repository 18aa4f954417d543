import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { CandidateProfile } from '../../src/database/entities/index.js';

export function renderResumePdf({
  name,
  city,
  bio,
  degree,
  college,
  gradYear,
  skills,
}: Pick<CandidateProfile, 'name' | 'city' | 'bio' | 'degree' | 'college' | 'gradYear' | 'skills'>): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', margin: 56 });
  document.font('Helvetica-Bold').fontSize(24).text(name).font('Helvetica').fontSize(11).text(city);
  const sections = { Summary: bio, Education: `${degree}, ${gradYear}\n${college}`, Skills: skills.join(', ') };
  for (const [heading, text] of Object.entries(sections)) {
    document.moveDown(1.5).font('Helvetica-Bold').fontSize(13).text(heading).font('Helvetica').fontSize(11).text(text);
  }
  document.end();
  return buffer(document);
}
