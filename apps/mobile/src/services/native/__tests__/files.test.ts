import { File, Paths } from 'expo-file-system';

import { files } from '../files';

let mockUuidCount = 0;
jest.mock('expo-crypto', () => ({ randomUUID: () => `uuid-${(mockUuidCount += 1)}` }));

function createCachedSelfie() {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write('selfie');
  return { uri: file.uri, name: 'selfie.jpg', mimeType: 'image/jpeg' };
}

it('persists a file in the document directory', async () => {
  const key = await files.persistFile(createCachedSelfie());

  const { uri = '' } = (await files.getPersistedFile(key)) ?? {};

  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe('selfie');
});

it('leaves no copy in the cache directory', async () => {
  const selfie = createCachedSelfie();

  await files.persistFile(selfie);

  expect(new File(selfie.uri).exists).toBe(false);
});

it('deletes a persisted file, also when asked twice', async () => {
  const key = await files.persistFile(createCachedSelfie());

  await files.deletePersistedFile(key);
  await files.deletePersistedFile(key);

  expect(await files.getPersistedFile(key)).toBeNull();
});

it("creates the multipart part that React Native's FormData takes", async () => {
  const part = await files.createUploadPart({ uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' });

  expect(part).toEqual({ uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' });
});
