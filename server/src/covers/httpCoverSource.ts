import sharp from 'sharp';
import type { CoverImage, CoverSource } from './coverSource';

const DEFAULT_TIMEOUT_MS = 7_000;
const MAX_COVER_BYTES = 2 * 1024 * 1024;
/** An image with a shorter side is a placeholder. Open Library's is a 1x1 GIF. */
const MIN_COVER_SIDE_PIXELS = 10;
const RASTER_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);
/** Open Library answers 429 above 400 requests a minute from one address. */
const DEFAULT_REQUESTS_PER_MINUTE = 360;

interface HttpCoverSourceOptions {
  /** Base URL of a service with the path layout of the Open Library Covers API. */
  baseUrl: string;
  timeoutMs?: number;
  requestsPerMinute?: number;
}

async function readImage(body: AsyncIterable<Uint8Array>): Promise<CoverImage | null> {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_COVER_BYTES) throw new Error(`Cover exceeds ${MAX_COVER_BYTES} bytes`);
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  const { format, width, height } = await sharp(bytes).metadata();
  if (!RASTER_FORMATS.has(format)) throw new Error(`Cover has the unsupported format ${format}`);
  if (Math.min(width, height) < MIN_COVER_SIDE_PIXELS) return null;
  return { bytes, contentType: `image/${format}` };
}

export function createHttpCoverSource({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
}: HttpCoverSourceOptions): CoverSource {
  let requestTimes: number[] = [];
  return {
    async fetchCover(coverId) {
      const now = performance.now();
      requestTimes = requestTimes.filter((time) => now - time < 60_000);
      if (requestTimes.length >= requestsPerMinute) {
        throw new Error(`Reached the limit of ${requestsPerMinute} cover fetches per minute`);
      }
      requestTimes.push(now);

      const url = new URL(baseUrl);
      url.pathname = `${url.pathname.replace(/\/+$/, '')}/b/id/${coverId}-L.jpg`;
      url.searchParams.set('default', 'false');
      const response = await fetch(url, {
        headers: { 'user-agent': 'Hushleaf' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.ok && response.body) return readImage(response.body);
      await response.body?.cancel();
      if (response.status === 404) return null;
      throw new Error(`Cover source answered with status ${response.status}`);
    },
  };
}
