export type StoredFile = { path: string; sizeBytes: number; modifiedAtMs: number };

/**
 * One account's files. Paths are relative, with `/` separators. Writes create missing directories,
 * and deleting a missing path does nothing. The files are not backed up, and the operating system
 * may remove them when storage runs low.
 */
export type FileStore = {
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Includes the files of subdirectories. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  deleteFile(path: string): Promise<void>;
  /** The empty path deletes every file of the account. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** A URI that the audio player and the share sheet can open. */
  getUri(path: string): Promise<string>;
};
