import { Gunzip, Unzip, UnzipInflate, unzipSync } from 'fflate';

import { ActivityFileError, createDamagedFileError } from '../activity-file-error';
import { assertDecompressedSize, assertFileSize } from '../limits';
import { yieldToEventLoop } from '../parse-progress';
import type { ActivityFile, ParseOptions } from '../parsed-activity';

/** Deflate expands at most about 1,000 times, so one chunk overshoots a limit by 4 MB at most. */
const INPUT_CHUNK_BYTES = 4096;
const BYTES_PER_YIELD = 128 * 1024;
const MAX_GZIP_OVERHEAD_BYTES = 128 * 1024;

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function concatChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Streams `bytes`, since an archive's declared sizes can be false. `pushChunk` returns total output. */
async function pushChunks(
  bytes: Uint8Array,
  pushChunk: (chunk: Uint8Array, isFinal: boolean, offset: number) => number,
  options: ParseOptions,
): Promise<void> {
  let nextYieldByteCount = BYTES_PER_YIELD;
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const endOffset = offset + INPUT_CHUNK_BYTES;
    const isFinal = endOffset >= bytes.length;
    const byteCount = offset + pushChunk(bytes.subarray(offset, endOffset), isFinal, offset);
    if (byteCount >= nextYieldByteCount) {
      nextYieldByteCount = byteCount + BYTES_PER_YIELD;
      await yieldToEventLoop(options);
    }
  }
}

function readTrailerSize(gzipBytes: Uint8Array): number {
  return gzipBytes.subarray(-4).reduceRight((size, byte) => size * 256 + byte, 0);
}

export async function decompressGzip(
  bytes: Uint8Array,
  maxByteCount: number,
  options: ParseOptions,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    if (chunk.length > 0) chunks.push(chunk);
    byteCount += chunk.length;
    assertDecompressedSize(byteCount, maxByteCount);
    assertFileSize(chunks[0] ?? chunk, byteCount);
  });
  let lastMemberOffset = 0;
  stream.onmember = () => {
    lastMemberOffset = byteCount;
  };
  const pushChunk = (chunk: Uint8Array, isFinal: boolean, offset: number): number => {
    // fflate copies all pending input on each push, which is quadratic for an endless header.
    if (offset > 2 * byteCount + MAX_GZIP_OVERHEAD_BYTES) throw createDamagedFileError('gzip');
    stream.push(chunk, isFinal);
    return byteCount;
  };
  try {
    await pushChunks(bytes, pushChunk, options);
  } catch (error) {
    throw error instanceof ActivityFileError ? error : createDamagedFileError('gzip');
  }
  // fflate accepts some truncated streams. A whole one ends with the size of its last member.
  if (readTrailerSize(bytes) !== byteCount - lastMemberOffset) throw createDamagedFileError('gzip');
  return concatChunks(chunks);
}

/** Reads only the central directory, so that an oversized or truncated zip fails at once. */
function assertDeclaredSize(bytes: Uint8Array): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      assertDecompressedSize(byteCount);
      return false;
    },
  });
}

export async function decompressZip(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ActivityFile[]> {
  const entries: { name: string; chunks: Uint8Array[] }[] = [];
  let byteCount = 0;
  const stream = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    entries.push({ name: file.name, chunks });
    file.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
      byteCount += chunk.length;
      assertDecompressedSize(byteCount);
    };
    file.start();
  });
  stream.register(UnzipInflate);
  const pushChunk = (chunk: Uint8Array, isFinal: boolean): number => {
    stream.push(chunk, isFinal);
    return byteCount;
  };
  try {
    assertDeclaredSize(bytes);
    await pushChunks(bytes, pushChunk, options);
  } catch (error) {
    throw error instanceof ActivityFileError ? error : createDamagedFileError('zip');
  }
  return entries.map(({ name, chunks }) => ({ name, bytes: concatChunks(chunks) }));
}
