import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage';
import { createMemoryState } from '../../dev/fakes/state';

async function createClient(status, body) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (status === null) request.socket.destroy();
    else response.writeHead(status).end(body);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const api = createHttpApiClient(`http://127.0.0.1:${server.address().port}`, {
    createId: () => crypto.randomUUID(),
    secureStorage: createFakeKeyValueStorage(createMemoryState, 'phone:secureStorage'),
  });
  return { api, requests };
}

test('concurrent first requests share one anonymous ID and keep the query as text', async () => {
  const { api, requests } = await createClient(200, '{"books":[]}');
  const query = 'c++ & #1 100%/é?q=x';
  await Promise.all([api.searchBooks(query), api.searchBooks(query)]);
  expect(requests[0].headers.authorization).toMatch(/^Bearer [\da-f-]{36}$/);
  expect(requests[1].headers.authorization).toBe(requests[0].headers.authorization);
  expect([...new URL(requests[0].url, 'http://localhost').searchParams]).toEqual([['q', query]]);
});

test.each([
  [429, '{"error":{"code":"monthlyLimitReached","message":""}}', 'monthlyLimitReached'],
  [502, '<html>Bad gateway</html>', 'internalError'],
  [200, '<html>Captive portal</html>', 'internalError'],
  [null, '', 'offline'],
])('status %j with body %j rejects with %s', async (status, body, code) => {
  const { api } = await createClient(status, body);
  await expect(api.searchBooks('emma')).rejects.toMatchObject({ code });
});

test('a network error after the request timeout has elapsed rejects with timeout', async () => {
  const { api } = await createClient(null, '');
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const request = api.fetchCover('/covers/1');
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});
