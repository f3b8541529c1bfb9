import type { FileStore, StoredFile } from '@/services/files/FileStore';
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

type Chunk = { path: string; bytes: Uint8Array<ArrayBuffer>; writtenAtMs: number };

interface FileSchema extends DBSchema {
  chunks: { key: number; value: Chunk; indexes: { path: string } };
}

function openFileDatabase(userId: string): Promise<IDBPDatabase<FileSchema>> {
  return openDB<FileSchema>(`aplomb.dev.files.${userId}`, 1, {
    upgrade(database) {
      database.createObjectStore('chunks', { autoIncrement: true }).createIndex('path', 'path');
    },
  });
}

function getDirectoryRange(directoryPath: string): IDBKeyRange {
  const prefix = directoryPath ? `${directoryPath}/` : '';
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** Stores each append as one IndexedDB row, so that appending never rewrites a file. */
export function createBrowserFileStore(userId: string): FileStore {
  const databasePromise = openFileDatabase(userId);

  async function readChunks(query: string | IDBKeyRange): Promise<Chunk[]> {
    return (await databasePromise).getAllFromIndex('chunks', 'path', query);
  }

  async function readBlob(path: string): Promise<Blob> {
    const chunks = await readChunks(path);
    if (chunks.length === 0) throw new Error(`No file at path ${path}`);
    return new Blob(chunks.map((chunk) => chunk.bytes));
  }

  async function deleteChunks(query: string | IDBKeyRange): Promise<void> {
    const { store } = (await databasePromise).transaction('chunks', 'readwrite');
    const keys = await store.index('path').getAllKeys(query);
    await Promise.all(keys.map((key) => store.delete(key)));
  }

  async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const chunk = { path, bytes: bytes.slice(), writtenAtMs: Date.now() };
    await (await databasePromise).add('chunks', chunk);
  }

  async function listFiles(directoryPath: string): Promise<StoredFile[]> {
    const filesByPath = new Map<string, StoredFile>();
    for (const { path, bytes, writtenAtMs } of await readChunks(getDirectoryRange(directoryPath))) {
      const sizeBytes = (filesByPath.get(path)?.sizeBytes ?? 0) + bytes.length;
      filesByPath.set(path, { path, sizeBytes, modifiedAtMs: writtenAtMs });
    }
    return [...filesByPath.values()];
  }

  return {
    appendBytes,
    listFiles,
    async writeBytes(path, bytes) {
      await deleteChunks(path);
      await appendBytes(path, bytes);
    },
    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    hasFile: async (path) =>
      (await (await databasePromise).countFromIndex('chunks', 'path', path)) > 0,
    deleteFile: deleteChunks,
    deleteDirectory: (directoryPath) => deleteChunks(getDirectoryRange(directoryPath)),
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  };
}
