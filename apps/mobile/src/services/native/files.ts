import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../types';

const PERSISTED_DIRECTORY_NAME = 'pending-uploads';

function locatePersistedFile(key: string): File {
  return new File(Paths.document, PERSISTED_DIRECTORY_NAME, key);
}

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export const files: FileService = {
  async persistFile({ uri }) {
    const sourceFile = new File(uri);
    const key = `${randomUUID()}${sourceFile.extension}`;
    new Directory(Paths.document, PERSISTED_DIRECTORY_NAME).create({ idempotent: true });
    await sourceFile.move(locatePersistedFile(key));
    return key;
  },

  async getPersistedFile(key) {
    const file = locatePersistedFile(key);
    return file.exists ? { uri: file.uri, name: key, mimeType: file.type } : null;
  },

  deletePersistedFile: async (key) => deleteIfPresent(locatePersistedFile(key)),

  deleteFile: async ({ uri }) => deleteIfPresent(new File(uri)),

  // React Native's FormData streams a `{ uri, name, type }` part from disk, where the generated client expects a Blob.
  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }) as unknown as Blob,
};
