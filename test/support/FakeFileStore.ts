import { calculateSum } from '@/domain/statistics';
import type { FileStore } from '@/services/files/FileStore';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, { chunks: Uint8Array[]; modifiedAtMs: number }>();

  async appendBytes(path, bytes) {
    const chunks = this.files.get(path)?.chunks ?? [];
    chunks.push(bytes.slice());
    this.files.set(path, { chunks, modifiedAtMs: Date.now() });
  }

  async writeBytes(path, bytes) {
    this.files.set(path, { chunks: [bytes.slice()], modifiedAtMs: Date.now() });
  }

  async readBytes(path) {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file at path ${path}`);
    return new Uint8Array(Buffer.concat(file.chunks));
  }

  async hasFile(path) {
    return this.files.has(path);
  }

  async listFiles(directoryPath) {
    return [...this.files]
      .filter(([path]) => directoryPath === '' || path.startsWith(`${directoryPath}/`))
      .map(([path, { chunks, modifiedAtMs }]) => ({
        path,
        modifiedAtMs,
        sizeBytes: calculateSum(chunks.map((chunk) => chunk.length)),
      }));
  }

  async deleteFile(path) {
    this.files.delete(path);
  }

  async deleteDirectory(directoryPath) {
    for (const { path } of await this.listFiles(directoryPath)) this.files.delete(path);
  }

  async getUri(path) {
    return `file:///${path}`;
  }
}
