import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from './FileStore';

function listFilesRecursively(directory: Directory, directoryPath: string): StoredFile[] {
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = directoryPath ? `${directoryPath}/${entry.name}` : entry.name;
    return entry instanceof Directory
      ? listFilesRecursively(entry, path)
      : [{ path, sizeBytes: entry.size, modifiedAtMs: entry.lastModified ?? 0 }];
  });
}

export function createPhoneFileStore(userId: string): FileStore {
  // Neither iOS nor Android includes the cache directory in backups.
  const rootDirectory = new Directory(Paths.cache, 'accounts', userId);
  const getFile = (path: string): File => new File(rootDirectory, path);
  const getDirectory = (path: string): Directory => new Directory(rootDirectory, path);

  function writeFile(path: string, bytes: Uint8Array, append: boolean): void {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    file.write(bytes, { append });
  }

  function deleteEntry(entry: File | Directory): void {
    if (entry.exists) entry.delete();
  }

  return {
    appendBytes: async (path, bytes) => writeFile(path, bytes, true),
    writeBytes: async (path, bytes) => writeFile(path, bytes, false),
    readBytes: (path) => getFile(path).bytes(),
    hasFile: async (path) => getFile(path).exists,
    listFiles: async (path) => listFilesRecursively(getDirectory(path), path),
    deleteFile: async (path) => deleteEntry(getFile(path)),
    deleteDirectory: async (path) => deleteEntry(getDirectory(path)),
    getUri: async (path) => getFile(path).uri,
  };
}
