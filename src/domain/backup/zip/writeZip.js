import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

// Compression blocks the JavaScript thread, and higher levels save little on this JSON.
const DEFLATE_OPTIONS = { level: 1 };

/**
 * Yields the chunks of a zip file. It requests an entry only after the chunks of the previous one
 * were consumed, so it holds the bytes of one entry at a time.
 *
 * @param {AsyncIterable<{ name: string, bytes: Uint8Array, isCompressible?: boolean }>} entries
 * @param {string} modifiedAt ISO timestamp of every entry.
 */
export async function* writeZip(entries, modifiedAt) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  for await (const { name, bytes, isCompressible } of entries) {
    const stream = isCompressible
      ? new ZipDeflate(name, DEFLATE_OPTIONS)
      : new ZipPassThrough(name);
    stream.mtime = modifiedAt;
    zip.add(stream);
    stream.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}
