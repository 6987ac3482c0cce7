import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

interface Attachment {
  title: string;
  rows: string[];
}

const MARGIN = 56;
const ROW_HEIGHT = 48;

// The standard PDF fonts encode only Windows-1252, so the text is Latin and avoids č, ć and đ.
export const attachments: Record<string, Attachment> = {
  'application-form': {
    title: 'Prijavni obrazac / Application form',
    rows: [
      'Ime i prezime / Full name',
      'Adresa / Address',
      'Telefon / Phone',
      'Naziv konkursa / Vacancy or tender',
      'Obrazovanje / Education',
      'Datum i potpis / Date and signature',
    ],
  },
  'document-checklist': {
    title: 'Potrebni dokumenti / Document checklist',
    rows: [
      '1. Popunjen zahtjev / Completed application',
      '2. Dokaz identiteta / Proof of identity',
      '3. Dokaz o uplati / Proof of payment',
      '4. Isprava koja se mijenja / The document being replaced',
    ],
  },
};

export async function renderAttachment({ title, rows }: Attachment): Promise<Uint8Array> {
  // Without metadata timestamps, repeated renders are byte-identical.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage();
  const { width, height } = page.getSize();
  page.drawRectangle({ x: 0, y: height - 110, width, height: 110, color: rgb(0.08, 0.19, 0.42) });
  page.drawText(title, {
    x: MARGIN,
    y: height - 66,
    size: 20,
    color: rgb(1, 1, 1),
    font: await pdf.embedFont(StandardFonts.HelveticaBold),
  });
  rows.forEach((row, index) => {
    const y = height - 170 - index * ROW_HEIGHT;
    page.drawText(row, { x: MARGIN, y, size: 12 });
    page.drawLine({
      start: { x: MARGIN, y: y - 14 },
      end: { x: width - MARGIN, y: y - 14 },
      color: rgb(0.8, 0.84, 0.9),
    });
  });
  page.drawText('Demo dokument / Demo document', { x: MARGIN, y: MARGIN, size: 9 });
  return pdf.save();
}
