import { createBackupDecoder } from '@/domain/backup/backupDecoder';
import { createBackupEncoder, MEDIA_CHUNK_BYTES } from '@/domain/backup/backupEncoder';
import { type LibrarySnapshot, RECORD_SECTIONS } from '@/domain/backup/backupSchema';
import { collectMediaPaths } from '@/domain/backup/librarySnapshot';
import { normalizeRecords } from '@/domain/backup/normalizeRecords';
import { splitIntoBatches } from '@/domain/collections';
import { sumValues } from '@/domain/numbers';
import type { FileStore, FileWriter } from '@/platform/files';
import type { Checkpoint } from '../cooperativeScheduling';
import { MEDIA_DIRECTORY } from '../mediaService';
import { STAGING_DIRECTORY } from './backupSettings';

const RECORDS_PER_WRITE = 200;
const READ_BLOCK_BYTES = 64 * 1024;

/** A validated backup whose media files are in the staging directory. */
export interface StagedBackup extends LibrarySnapshot {
  mediaPaths: string[];
}

export function toStagedPath(mediaPath: string): string {
  return STAGING_DIRECTORY + mediaPath.slice(MEDIA_DIRECTORY.length);
}

/** Passes each block of a file to `handleBlock`. An empty file has one empty block. */
async function forEachBlock(
  files: FileStore,
  path: string,
  blockBytes: number,
  handleBlock: (bytes: Uint8Array, offset: number) => Promise<void>,
): Promise<void> {
  const reader = await files.openReader(path);
  try {
    let offset = 0;
    let bytes = await reader.read(blockBytes);
    do {
      await handleBlock(bytes, offset);
      offset += bytes.length;
      bytes = await reader.read(blockBytes);
    } while (bytes.length > 0);
  } finally {
    await reader.close();
  }
}

/**
 * Streams `snapshot` and those of its media files that exist to `targetPath`.
 * @returns The number of media files written.
 */
export async function writeBackupFile(
  files: FileStore,
  snapshot: LibrarySnapshot,
  targetPath: string,
  checkpoint: Checkpoint,
): Promise<number> {
  const sections = RECORD_SECTIONS.map((name) => ({
    name,
    batches: splitIntoBatches<object>(snapshot.records[name], RECORDS_PER_WRITE),
  }));
  const mediaPaths = collectMediaPaths(snapshot);
  const stepCount = sumValues(sections.map(({ batches }) => batches.length)) + mediaPaths.size;
  let stepIndex = 0;
  let mediaCount = 0;

  const encoder = createBackupEncoder();
  const writer = await files.openWriter(targetPath);
  try {
    await writer.write(encoder.encodeHeader(snapshot));
    for (const { name, batches } of sections) {
      await writer.write(encoder.encodeSectionStart(name));
      for (const batch of batches) {
        await writer.write(encoder.encodeRecords(batch));
        await checkpoint(++stepIndex / stepCount);
      }
      await writer.write(encoder.encodeSectionEnd());
    }
    await writer.write(encoder.encodeSectionStart('media'));
    for (const path of mediaPaths) {
      const byteCount = await files.getSize(path);
      if (byteCount === null) continue;
      await forEachBlock(files, path, MEDIA_CHUNK_BYTES, async (bytes, offset) => {
        await writer.write(encoder.encodeMediaChunk({ path, offset, bytes }));
        await checkpoint((stepIndex + offset / (byteCount || 1)) / stepCount);
      });
      stepIndex++;
      mediaCount++;
    }
    await writer.write(encoder.encodeSectionEnd());
    await writer.write(encoder.encodeTrailer());
    return mediaCount;
  } finally {
    await writer.close();
  }
}

/**
 * Validates the whole backup at `sourcePath` and extracts its media to the staging directory.
 * @throws AppError with a code that names what is wrong with the file.
 */
export async function stageBackupFile(
  files: FileStore,
  sourcePath: string,
  checkpoint: Checkpoint,
): Promise<StagedBackup> {
  const byteCount = (await files.getSize(sourcePath)) || 1;
  const decoder = createBackupDecoder();
  const extractedPaths = new Set<string>();
  let writer: FileWriter | undefined;
  async function closeWriter() {
    const openWriter = writer;
    writer = undefined;
    await openWriter?.close();
  }

  await forEachBlock(files, sourcePath, READ_BLOCK_BYTES, async (block, blockOffset) => {
    for (const { path, offset, bytes } of decoder.decodeBytes(block)) {
      if (offset === 0) await closeWriter();
      writer ??= await files.openWriter(toStagedPath(path));
      await writer.write(bytes);
      extractedPaths.add(path);
    }
    await checkpoint(blockOffset / byteCount);
  }).finally(closeWriter);

  const snapshot = decoder.finish();
  return {
    ...snapshot,
    records: normalizeRecords(snapshot),
    mediaPaths: [...collectMediaPaths(snapshot)].filter((path) => extractedPaths.has(path)),
  };
}
