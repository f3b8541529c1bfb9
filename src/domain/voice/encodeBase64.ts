/** Stays well below the engine's limit on the number of call arguments. */
const CHUNK_SIZE_BYTES = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)));
  }
  return btoa(chunks.join(''));
}
