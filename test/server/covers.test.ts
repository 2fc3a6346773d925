import { createHttpCoverSource } from '@hushleaf/server/covers/httpCoverSource';
import { Pool } from 'pg';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { startLocalEndpoint } from './support/startLocalEndpoint';
import { buildTestServer } from './support/testServer';

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

let jpeg;
let requestedUrls;
let handleRequest;
let upstream;

/** Cover routes run no query, so the pool never connects. */
async function createCoverClient(coverSource) {
  const server = await buildTestServer({ pool: new Pool(), coverSource });
  return (id) => server.inject(`/covers/${id}`);
}

const createHttpCoverClient = (options = {}) =>
  createCoverClient(
    createHttpCoverSource({
      baseUrl: `${upstream.url}/base/`,
      timeoutMs: 100_000,
      ...options,
    }),
  );

beforeAll(async () => {
  jpeg = await createImage(40, 60).jpeg().toBuffer();
  upstream = await startLocalEndpoint((request, response) => {
    requestedUrls.push(request.url);
    handleRequest(response, request.url);
  });
});

beforeEach(() => {
  requestedUrls = [];
  handleRequest = (response) => response.end(jpeg);
});

afterAll(() => upstream.close());

it('fetches a cover once and serves it with long-lived cache headers and no bearer token', async () => {
  const requestCover = await createHttpCoverClient();
  const responses = [
    ...(await Promise.all([requestCover(7), requestCover(7)])),
    await requestCover(7),
  ];
  for (const response of responses) {
    expect(response.rawPayload).toEqual(jpeg);
    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  }
  expect(requestedUrls).toEqual(['/base/b/id/7-L.jpg?default=false']);
});

it('follows a redirect from the source', async () => {
  handleRequest = (response, url) =>
    url === '/archive'
      ? response.end(jpeg)
      : response.writeHead(302, { location: '/archive' }).end();
  expect((await (await createHttpCoverClient())(7)).rawPayload).toEqual(jpeg);
});

it.each([
  ['a 404', (response) => response.writeHead(404).end()],
  ['a 1x1 placeholder', (response) => createImage(1, 1).gif().pipe(response)],
])('treats %s as a missing cover and remembers it', async (_name, handler) => {
  handleRequest = handler;
  const requestCover = await createHttpCoverClient();
  expect([(await requestCover(7)).statusCode, (await requestCover(7)).statusCode]).toEqual([
    404, 404,
  ]);
  expect(requestedUrls).toHaveLength(1);
});

it.each([
  ['a 429', (response) => response.writeHead(429).end()],
  ['a reset connection', (response) => response.destroy()],
  ['an HTML page', (response) => response.end('<html>Maintenance</html>')],
  [
    'an SVG image',
    (response) => response.end('<svg xmlns="http://www.w3.org/2000/svg" width="40" height="60"/>'),
  ],
  ['an oversized image', (response) => response.end(Buffer.concat([jpeg], 3_000_000))],
])('answers 503 for %s and does not cache the failure', async (_name, handler) => {
  handleRequest = handler;
  const requestCover = await createHttpCoverClient();
  const response = await requestCover(7);
  expect([response.statusCode, response.json().error.code]).toEqual([503, 'upstreamUnavailable']);
  expect(response.headers['cache-control'] ?? '').not.toContain('immutable');
  handleRequest = (next) => next.end(jpeg);
  expect((await requestCover(7)).statusCode).toBe(200);
});

it('answers 503 when the source stalls', async () => {
  handleRequest = (response) => response.write(jpeg);
  const requestCover = await createHttpCoverClient({ timeoutMs: 50 });
  expect((await requestCover(7)).json().error.code).toBe('upstreamUnavailable');
});

it('stays within the request rate of the source, and still serves cached covers', async () => {
  const requestCover = await createHttpCoverClient({ requestsPerMinute: 2 });
  const statuses = [];
  for (const id of [1, 2, 3, 1]) statuses.push((await requestCover(id)).statusCode);
  expect(statuses).toEqual([200, 200, 503, 200]);
});

function createRecordingSource(bytes) {
  const fetchedIds = [];
  const fetchCover = async (id) => {
    fetchedIds.push(id);
    return { bytes, contentType: 'image/png' };
  };
  return { fetchedIds, fetchCover };
}

it('passes only positive integers to the source', async () => {
  const source = createRecordingSource(jpeg);
  const requestCover = await createCoverClient(source);
  for (const id of ['0', '-1', '1e3', '..%2F7', '7%3Fa=b', '12345678901']) {
    expect((await requestCover(id)).statusCode).toBe(400);
  }
  expect(source.fetchedIds).toEqual([]);
});

it('evicts the least recently used cover when the cache is full', async () => {
  const source = createRecordingSource(Buffer.alloc(22 * 1024 * 1024));
  const requestCover = await createCoverClient(source);
  for (const id of [1, 2, 3, 2, 1]) await requestCover(id);
  expect(source.fetchedIds).toEqual([1, 2, 3, 1]);
});

it('answers notConfigured without a cover source', async () => {
  expect((await (await createCoverClient(null))(7)).json().error.code).toBe('notConfigured');
});
