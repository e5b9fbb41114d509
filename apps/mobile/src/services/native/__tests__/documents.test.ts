import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from '../documents';

let mockUuidCount = 0;
jest.mock('expo-crypto', () => ({ randomUUID: () => `uuid-${(mockUuidCount += 1)}` }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'print.pdf');
    file.write('%PDF');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('returns the picked spreadsheet', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'March.csv', mimeType: 'text/csv' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });

  expect(await documents.pickSpreadsheet()).toEqual(asset);
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickSpreadsheet()).toBeNull();
});

it('prints on A4', async () => {
  await documents.printToPdf({ html: '<p>Letter</p>', name: 'Letter.pdf' });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Letter</p>',
    width: 595,
    height: 842,
    margins: { top: 51, right: 51, bottom: 51, left: 51 },
  });
});

it('names the PDF without path separators', async () => {
  const { uri } = await documents.printToPdf({ html: '', name: 'HR/2027/14.pdf' });

  expect(new File(uri)).toMatchObject({ name: 'HR-2027-14.pdf', exists: true });
});

it('saves downloaded bytes', async () => {
  const bytes = new Uint8Array([80, 75, 3, 4]);

  const { uri } = await documents.saveBytes({ bytes: bytes.buffer, name: 'Export.xlsx', mimeType: 'application/zip' });

  expect([...(await new File(uri).bytes())]).toEqual([...bytes]);
});

it('shares a file with its MIME type', async () => {
  await documents.shareFile({ uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf', dialogTitle: 'a.pdf' });
});
