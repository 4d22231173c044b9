import { aReport, post } from './client';
import { startServer } from './startServer';

let server;
afterEach(() => server.stop());

async function statusesFrom(addresses) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await post(server, aReport(), { 'x-forwarded-for': address })).status);
  }
  return statuses;
}

test('an address gets 300 posts a minute, then 429', async () => {
  server = await startServer();
  const report = aReport();
  for (let count = 0; count < 300; count++) expect((await post(server, report)).status).toBeLessThan(300);

  const { status, headers } = await post(server, aReport());
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(server.reports()).toEqual([report]);
});

test('the limit is a setting, and X-Forwarded-For does not get round it', async () => {
  server = await startServer({ FEEDBACK_RATE_LIMIT: '2' });
  expect(await statusesFrom(['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([201, 201, 429]);
});

test('behind a trusted proxy, each client counts under the address that the proxy saw', async () => {
  server = await startServer({ FEEDBACK_RATE_LIMIT: '1', FEEDBACK_TRUSTED_PROXIES: '127.0.0.0/8, ::1' });
  expect(await statusesFrom(['192.0.2.1', '192.0.2.2', '192.0.2.1', '192.0.2.9, 192.0.2.1'])).toEqual([
    201, 201, 429, 429,
  ]);
});
