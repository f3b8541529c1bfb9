import { Directory, File, FileMode, Paths } from 'expo-file-system';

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

/** On iOS, appending with `File.write` crashes the app when the disk is full. A handle throws. */
function writeFile(file: File, bytes: Uint8Array, mode: FileMode): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(mode);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createPhoneFileStore(userId: string): FileStore {
  // Neither iOS nor Android includes the cache directory in backups.
  const rootDirectory = new Directory(Paths.cache, 'accounts', userId);
  const getFile = (path: string): File => new File(rootDirectory, path);
  const getDirectory = (path: string): Directory => new Directory(rootDirectory, path);

  return {
    appendBytes: async (path, bytes) => writeFile(getFile(path), bytes, FileMode.Append),
    writeBytes: async (path, bytes) => writeFile(getFile(path), bytes, FileMode.Truncate),
    readBytes: (path) => getFile(path).bytes(),
    hasFile: async (path) => getFile(path).exists,
    listFiles: async (path) => listFilesRecursively(getDirectory(path), path),
    deleteFile: async (path) => deleteEntry(getFile(path)),
    deleteDirectory: async (path) => deleteEntry(getDirectory(path)),
    getUri: async (path) => getFile(path).uri,
  };
}
