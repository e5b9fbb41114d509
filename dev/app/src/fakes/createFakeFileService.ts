import type { FileService } from '@crewfold/mobile/src/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_PREFIX = 'fake-files/';

/** A fake file's URI is a base64 data URL, so storing the URI stores its content. */
export function createFakeFileService(): FileService {
  return {
    async persistFile(file) {
      const key = `${Math.random().toString(36).slice(2)}-${file.name}`;
      await AsyncStorage.setItem(STORAGE_PREFIX + key, JSON.stringify(file));
      return key;
    },
    getPersistedFile: async (key) => JSON.parse((await AsyncStorage.getItem(STORAGE_PREFIX + key)) ?? 'null'),
    deletePersistedFile: (key) => AsyncStorage.removeItem(STORAGE_PREFIX + key),
    deleteFile: async () => undefined,
    async createUploadPart({ uri, name, mimeType }) {
      const content = atob(uri.slice(uri.indexOf(',') + 1));
      return new File([Uint8Array.from(content, (character) => character.charCodeAt(0))], name, { type: mimeType });
    },
  };
}
