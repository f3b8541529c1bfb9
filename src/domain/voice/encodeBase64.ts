/** Stays well below the engine's limit on the number of call arguments. */
const CHUNK_SIZE_BYTES = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    // Spreading a typed array is ten times slower on Hermes.
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk));
  }
  return btoa(chunks.join(''));
}
