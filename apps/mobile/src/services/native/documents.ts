import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '../types';

const A4_SIZE_PT = { width: 595, height: 842 };
// iOS takes its margins from this option, and Android from the document's `@page` rule. Both are 18 mm.
const MARGINS_PT = { top: 51, right: 51, bottom: 51, left: 51 };

// Android file providers label a CSV file with any of the last four.
const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
];

/** The recipient sees the file's name, so each file gets a directory of its own in place of a unique name. */
function allocateTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, 'documents', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(/[\\/:*?"<>|#%]/g, '-'));
}

export const documents: DocumentService = {
  async pickSpreadsheet() {
    const result = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? 'application/octet-stream' } : null;
  },

  async printToPdf({ html, name }) {
    const printedFile = await printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT });
    const namedFile = allocateTemporaryFile(name);
    await new File(printedFile.uri).move(namedFile);
    return { uri: namedFile.uri, name, mimeType: 'application/pdf' };
  },

  async saveBytes({ bytes, name, mimeType }) {
    const file = allocateTemporaryFile(name);
    file.create();
    file.write(new Uint8Array(bytes));
    return { uri: file.uri, name, mimeType };
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
