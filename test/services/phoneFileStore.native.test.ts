import { createPhoneFileStore } from '@/services/files/phoneFileStore';

const fileStore = createPhoneFileStore('user-1');

afterEach(() => fileStore.deleteDirectory(''));

it('appends to a file in a directory that did not exist', async () => {
  await fileStore.appendBytes('recordings/a.pcm', Uint8Array.of(1, 2));
  await fileStore.appendBytes('recordings/a.pcm', Uint8Array.of(3));

  expect(await fileStore.readBytes('recordings/a.pcm')).toEqual(Uint8Array.of(1, 2, 3));
});

it('replaces a longer file completely', async () => {
  await fileStore.writeBytes('playback.wav', Uint8Array.of(1, 2, 3));
  await fileStore.writeBytes('playback.wav', Uint8Array.of(4));

  expect(await fileStore.readBytes('playback.wav')).toEqual(Uint8Array.of(4));
});

it('lists the files of subdirectories by their relative paths', async () => {
  await fileStore.writeBytes('recordings/session-1/a.pcm', Uint8Array.of(1, 2));

  expect(await fileStore.listFiles('recordings')).toMatchObject([
    { path: 'recordings/session-1/a.pcm', sizeBytes: 2 },
  ]);
});

it('deletes every file of the account for the empty path', async () => {
  await fileStore.writeBytes('recordings/a.pcm', Uint8Array.of(1));

  await fileStore.deleteDirectory('');

  expect(await fileStore.hasFile('recordings/a.pcm')).toBe(false);
});
