import { toByteArray } from 'base64-js';
import { buf as computeCrc32 } from 'crc-32';
import { AppError } from '../appError';
import { createEmptyRecords } from '../libraryRecords';
import {
  formatSectionStart,
  formatTrailer,
  MAX_LINE_LENGTH,
  type MediaChunk,
  SECTION_END,
  type SectionName,
} from './backupEncoder';
import {
  FORMAT_NAME,
  headerSchema,
  type LibrarySnapshot,
  mediaChunkSchema,
  RECORD_SECTIONS,
  recordSchemas,
  SCHEMA_VERSION,
} from './backupSchema';

const SIGNATURE_PATTERN = new RegExp(
  `^\\s*\\{\\s*"format"\\s*:\\s*"${FORMAT_NAME}"(?:\\s*,\\s*"schemaVersion"\\s*:\\s*(\\d+))?`,
);
const TRAILER_PATTERN = /"checksum"\s*:\s*"\w*"\s*\}\s*$/;
const TAIL_LENGTH = 64;

function assertSupportedSignature(text: string): void {
  const match = SIGNATURE_PATTERN.exec(text);
  if (!match) throw new AppError('backupForeign');
  if (Number(match[1]) > SCHEMA_VERSION) throw new AppError('backupTooNew');
}

/** Parses the lines before the trailer. `parseLine` throws at the first invalid one. */
function createLineParser() {
  const remainingSections: SectionName[] = [...RECORD_SECTIONS, 'media'];
  let snapshot: LibrarySnapshot | undefined;
  let section: SectionName | undefined;
  let mediaEnd = { path: '', offset: 0 };

  function parseMediaChunk(value: unknown): MediaChunk {
    const { path, offset, data } = mediaChunkSchema.parse(value);
    if (offset !== (path === mediaEnd.path ? mediaEnd.offset : 0)) {
      throw new Error(`Unexpected offset ${offset} in "${path}"`);
    }
    const bytes = toByteArray(data);
    mediaEnd = { path, offset: offset + bytes.length };
    return { path, offset, bytes };
  }

  return {
    parseLine(line: string): MediaChunk | undefined {
      if (!snapshot) {
        const header = headerSchema.parse(JSON.parse(`${line.slice(0, -1)}}`));
        snapshot = { ...header, records: createEmptyRecords() };
      } else if (!section) {
        section = remainingSections.shift();
        if (!section || line !== formatSectionStart(section)) {
          throw new Error(`Expected ${section ?? 'the checksum'}`);
        }
      } else if (line === SECTION_END) {
        section = undefined;
      } else {
        const value: unknown = JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line);
        if (section === 'media') return parseMediaChunk(value);
        (snapshot.records[section] as unknown[]).push(recordSchemas[section].parse(value));
      }
      return undefined;
    },
    /** Returns undefined unless every section was read. */
    getSnapshot: () => (section || remainingSections.length > 0 ? undefined : snapshot),
  };
}

/**
 * Decodes a backup from consecutive blocks of its bytes; the first must hold the format name and
 * version. Methods throw an `AppError` whose code names what is wrong with the file.
 */
export function createBackupDecoder() {
  const textDecoder = new TextDecoder();
  const textEncoder = new TextEncoder();
  const parser = createLineParser();
  let partialLine = '';
  let tail = '';
  let lineNumber = 0;
  let checksum = 0;
  let isVerified = false;
  // Reported only once the checksum has ruled out damage and truncation as its cause.
  let lineError: AppError | undefined;

  function decodeLine(rawLine: string): MediaChunk | undefined {
    const line = rawLine.trim();
    lineNumber++;
    if (line === '') return undefined;
    if (isVerified) throw new AppError('backupEdited');
    isVerified = line === formatTrailer(checksum);
    checksum = computeCrc32(textEncoder.encode(`${line}\n`), checksum);
    try {
      return isVerified || lineError ? undefined : parser.parseLine(line);
    } catch (cause) {
      lineError = new AppError('backupInvalid', { lineNumber }, { cause });
      return undefined;
    }
  }

  return {
    /** Returns the media chunks that `bytes` complete. They are unverified until `finish` returns. */
    decodeBytes(bytes: Uint8Array): MediaChunk[] {
      const text = textDecoder.decode(bytes, { stream: true });
      if (tail === '') assertSupportedSignature(text);
      tail = (tail + text.slice(-TAIL_LENGTH)).slice(-TAIL_LENGTH);
      const lines = text.split('\n');
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop() ?? '';
      if (partialLine.length > MAX_LINE_LENGTH) throw new AppError('backupEdited');
      return lines.flatMap((line) => decodeLine(line) ?? []);
    },

    finish(): LibrarySnapshot {
      decodeLine(partialLine);
      if (!isVerified) {
        throw new AppError(TRAILER_PATTERN.test(tail) ? 'backupEdited' : 'backupTruncated');
      }
      const snapshot = parser.getSnapshot();
      if (lineError || !snapshot) throw lineError ?? new AppError('backupInvalid', { lineNumber });
      return snapshot;
    },
  };
}
