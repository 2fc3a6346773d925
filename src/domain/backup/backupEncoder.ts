import { fromByteArray } from 'base64-js';
import { buf as computeCrc32 } from 'crc-32';
import { AppError } from '../appError';
import type { LibraryRecords } from '../libraryRecords';
import { FORMAT_NAME, type LibrarySnapshot, SCHEMA_VERSION } from './backupSchema';

/** A multiple of 3, so that a full chunk has no base64 padding. */
export const MEDIA_CHUNK_BYTES = 48 * 1024;
/** In UTF-16 code units. It bounds the memory that reading one record takes. */
export const MAX_LINE_LENGTH = 64 * 1024 * 1024;

export type SectionName = keyof LibraryRecords | 'media';

export interface MediaChunk {
  path: string;
  offset: number;
  bytes: Uint8Array;
}

export const formatSectionStart = (section: SectionName) => `"${section}":[`;
export const SECTION_END = '],';

export function formatTrailer(checksum: number): string {
  return `"checksum":"${(checksum >>> 0).toString(16).padStart(8, '0')}"}`;
}

/**
 * Encodes a backup: one JSON object with one record per line, as docs/backup-format.md specifies.
 * Each method returns the next bytes of the file.
 */
export function createBackupEncoder() {
  const textEncoder = new TextEncoder();
  let checksum = 0;
  let separator = '';

  function encodeText(text: string): Uint8Array {
    const bytes = textEncoder.encode(text);
    checksum = computeCrc32(bytes, checksum);
    return bytes;
  }

  function encodeRecords(records: object[]): Uint8Array {
    const lines = records.map((record) => JSON.stringify(record));
    if (lines.some((line) => line.length >= MAX_LINE_LENGTH)) {
      throw new AppError('backupRecordTooLarge');
    }
    const bytes = encodeText(separator + lines.join(',\n'));
    separator = ',\n';
    return bytes;
  }

  return {
    encodeHeader({ createdAt, background }: LibrarySnapshot) {
      const header = { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION, createdAt, background };
      return encodeText(`${JSON.stringify(header).slice(0, -1)},\n`);
    },
    encodeSectionStart(section: SectionName) {
      separator = '\n';
      return encodeText(formatSectionStart(section));
    },
    /** `records` must not be empty. */
    encodeRecords,
    encodeMediaChunk: ({ path, offset, bytes }: MediaChunk) =>
      encodeRecords([{ path, offset, data: fromByteArray(bytes) }]),
    encodeSectionEnd: () => encodeText(`\n${SECTION_END}\n`),
    encodeTrailer: () => textEncoder.encode(`${formatTrailer(checksum)}\n`),
  };
}
