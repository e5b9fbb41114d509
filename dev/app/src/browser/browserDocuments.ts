import type { DocumentService, LocalFile } from '@crewfold/mobile/src/services/types';

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function toLocalFile(file: File): Promise<LocalFile> {
  return { uri: await readAsDataUrl(file), name: file.name, mimeType: file.type };
}

/** Opens the browser's file chooser, which Playwright sees as a `filechooser` event. */
export function chooseFile(accept: string): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? toLocalFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Returns the text of `html` as PDF string literals, one per printed line. Characters outside ASCII become "?". */
function listPdfLines(html: string): string[] {
  const text = new DOMParser().parseFromString(html, 'text/html').body.textContent ?? '';
  const lines = text.match(/\S.{0,85}(?=\s|$)/g) ?? [];
  return lines.map((line) => `(${line.replace(/[^ -~]/g, '?').replace(/[()\\]/g, '\\$&')})`);
}

/** A valid PDF of one A4 page with the unstyled text of `html`. */
function createTextPdf(html: string): string {
  const content = `BT /F1 11 Tf 16 TL 56 790 Td ${listPdfLines(html)
    .map((line) => `${line} '`)
    .join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F1 4 0 R>>>>/Contents 5 0 R>>',
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = 'xref\n0 6\n0000000000 65535 f \n';
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${crossReferences}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
}

/** A page cannot print to a file, so a printed document uploads as a PDF of its text and downloads as its HTML. */
export function createBrowserDocuments(): DocumentService {
  const htmlFileByPdfName = new Map<string, LocalFile>();
  return {
    pickSpreadsheet: () => chooseFile('.xlsx,.csv'),
    async printToPdf({ html, name }) {
      htmlFileByPdfName.set(name, await toLocalFile(new File([html], `${name}.html`, { type: 'text/html' })));
      return toLocalFile(new File([createTextPdf(html)], name, { type: 'application/pdf' }));
    },
    saveBytes({ bytes, name, mimeType }) {
      htmlFileByPdfName.delete(name);
      return toLocalFile(new File([new Uint8Array(bytes)], name, { type: mimeType }));
    },
    async shareFile(file) {
      const { uri, name } = htmlFileByPdfName.get(file.name) ?? file;
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
  };
}
