import Database from 'libsql';
import { aReport, post } from './client';
import { startServer } from './startServer';

let server;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

test('every acknowledged report survives SIGKILL in the middle of a burst', async () => {
  const acknowledged = [];
  async function postUntilKilled() {
    for (;;) {
      const report = aReport();
      const response = await post(server, report).catch(() => null);
      if (response?.status !== 201) return;
      if (acknowledged.push(report) === 40) await server.kill();
    }
  }
  await Promise.all(Array.from({ length: 8 }, postUntilKilled));
  expect(acknowledged.length).toBeGreaterThanOrEqual(40);

  const restarted = await startServer({ FEEDBACK_DB: server.dbFile });
  try {
    expect(restarted.reports()).toEqual(expect.arrayContaining(acknowledged));
    expect((await post(restarted, acknowledged[0])).status).toBe(200);
  } finally {
    await restarted.stop();
  }
});

test('a report that cannot be written gets 500, and later ones are stored', async () => {
  const [refused, next] = [aReport(), aReport()];
  const other = new Database(server.dbFile);
  other.exec('BEGIN IMMEDIATE');
  expect(await post(server, refused)).toMatchObject({
    status: 500,
    body: { message: 'The report was not stored. Try again later.' },
  });
  other.exec('ROLLBACK');
  other.close();

  expect((await post(server, next)).status).toBe(201);
  await server.kill();
  expect(server.reports()).toEqual([next]);
});
