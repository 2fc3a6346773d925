import { open } from 'node:fs/promises';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

const GZIP_MAGIC_NUMBER = 0x1f8b;
const MAX_LINE_LENGTH = 32 * 1024 * 1024;

interface LineBatch {
  lines: string[];
  /** False only for a last line that no newline follows. */
  isTerminated: boolean;
  /** The share of the file read so far, from 0 to 1. */
  progress: number;
}

/** Streams the lines of a gzip or plain UTF-8 file. Throws if a gzip stream is truncated. */
export async function* readDumpLines(filePath: string): AsyncGenerator<LineBatch> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const { buffer: header } = await file.read({ buffer: Buffer.alloc(2), position: 0 });
    const source = file.createReadStream({ start: 0 });
    const decoder =
      header.readUInt16BE() === GZIP_MAGIC_NUMBER
        ? createGunzip({ chunkSize: 64 * 1024 })
        : new PassThrough();
    // An error in either stream reaches the loop through `decoder`.
    const chunks: AsyncIterable<string> = pipeline(source, decoder, () => {}).setEncoding('utf8');
    let partialLine = '';
    for await (const chunk of chunks) {
      const lines = chunk.split('\n');
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop() ?? '';
      if (partialLine.length > MAX_LINE_LENGTH) {
        throw new Error(`a line exceeds ${MAX_LINE_LENGTH} characters`);
      }
      yield { lines, isTerminated: true, progress: source.bytesRead / size };
    }
    yield { lines: [partialLine], isTerminated: false, progress: 1 };
  } finally {
    await file.close();
  }
}
