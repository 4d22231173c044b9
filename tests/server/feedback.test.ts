import { reportFormSchema } from '../../src/domain/reportSchema';
import { aReport, post, postText } from './client';
import { startServer } from './startServer';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const stored = ({ id }) => server.reports().filter((report) => report.id.toLowerCase() === id);

describe('a valid report', () => {
  test.each([
    ['an ordinary report', {}],
    ['Hangul, composed and not', { comment: '정답이 틀렸습니다 \u1112\u1161\u11ab' }],
    ['emoji', { comment: '🚗👨‍👩‍👧🇰🇷' }],
    ['quotes and SQL', { comment: `"a" \\ '); DROP TABLE reports; --` }],
    ['line breaks and outer spaces', { comment: ' one\r\ntwo\n\t' }],
    ['NUL', { comment: '\0before\0after', questionId: 'a\0b' }],
    ['a leading byte order mark', { comment: '\ufefftext' }],
    ['digits as text', { comment: '007', questionId: '0012' }],
    ['an empty comment', { comment: '' }],
    ['500 emoji', { comment: '🚗'.repeat(500) }],
    ['500 characters that JSON escapes', { comment: '\u0001'.repeat(500) }],
    ['the id of a licensed question', { questionId: '1·2종 문제 17/B' }],
    ['a time with an offset', { createdAt: '2028-02-29T00:30:00+09:00' }],
    ['a wrong answer', { reason: 'WRONG_ANSWER' }],
    ['an outdated law', { reason: 'OUTDATED_LAW' }],
    ['another reason', { reason: 'OTHER' }],
  ])('is stored exactly: %s', async (_, changes) => {
    const report = aReport(changes);
    expect(await post(server, report)).toMatchObject({ status: 201, body: { id: report.id } });
    expect(stored(report)).toEqual([report]);
    expect(reportFormSchema.isValidSync({ reason: report.reason, comment: report.comment })).toBe(true);
  });

  test('may leave the comment out', async () => {
    const report = aReport({ comment: undefined });
    expect((await post(server, report)).status).toBe(201);
    expect(stored(report)).toEqual([{ ...report, comment: '' }]);
  });

  test('has half a surrogate pair replaced', async () => {
    const report = aReport({ comment: 'a\ud83db' });
    await post(server, report);
    expect(stored(report)[0].comment).toBe('a\ufffdb');
  });
});

describe('a repeated id', () => {
  test('succeeds and changes nothing, in either letter case', async () => {
    const report = aReport();
    await post(server, report);
    expect((await post(server, { ...report, comment: 'Changed' })).status).toBe(200);
    expect((await post(server, { ...report, id: report.id.toUpperCase() })).status).toBe(200);
    expect(stored(report)).toEqual([report]);
  });

  test('leaves one row after twenty simultaneous posts', async () => {
    const report = aReport();
    const responses = await Promise.all(Array.from({ length: 20 }, () => post(server, report)));
    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
    expect(stored(report)).toEqual([report]);
  });
});

describe('bad input', () => {
  let before;
  beforeEach(() => {
    before = server.reports();
  });
  afterEach(() => expect(server.reports()).toEqual(before));

  test.each([
    ['id', [undefined, null, '', 'not-a-uuid', 7]],
    ['questionId', [undefined, null, '', 17, ['signs-001'], 'x'.repeat(201)]],
    ['reason', [undefined, null, '', 'typo', ['TYPO']]],
    ['comment', [null, 5, true, {}, 'x'.repeat(501), '🚗'.repeat(501)]],
    ['createdAt', [undefined, null, '', 1799227800000, 'today', '2027-01-06', '2027-01-06T09:30:00']],
    ['createdAt', ['2027-02-30T09:30:00Z', '2027-13-01T09:30:00Z', '2027-01-06T09:30:00+99:00']],
    ['bankVersion', [undefined, null, '1', true, 0, -1, 1.5, 1e30]],
  ])('gets 400 naming %s', async (field, values) => {
    for (const value of values) {
      const response = await post(server, aReport({ [field]: value }));
      expect({ value, ...response }).toMatchObject({
        value,
        status: 400,
        body: { field, message: expect.stringContaining(field) },
      });
    }
  });

  test.each([{ reason: undefined }, { reason: 'typo' }, { reason: 'TYPO', comment: '가'.repeat(501) }])(
    'is refused by the form in the same words (%#)',
    async (values) => {
      const { body } = await post(server, aReport(values));
      expect(() => reportFormSchema.validateSync(values)).toThrow(body.message);
    },
  );

  test('gets 400 naming an unknown field', async () => {
    expect(await post(server, aReport({ status: 'QUEUED' }))).toMatchObject({
      status: 400,
      body: { field: 'body', message: 'a report has no such field: status' },
    });
  });

  test.each(['', '{"id":', 'null', '[]', '"text"', '5', '{"__proto__":{}}'])(
    'gets 400 for the body %j',
    async (text) => {
      expect(await postText(server, text)).toMatchObject({ status: 400, body: { field: 'body' } });
    },
  );

  test('gets 415 unless it is JSON', async () => {
    expect((await post(server, aReport(), { 'content-type': 'text/plain' })).status).toBe(415);
  });
});

test('a body may fill 8 KB, and one byte more gets 413', async () => {
  const report = aReport();
  expect((await postText(server, JSON.stringify(report).padEnd(8193))).status).toBe(413);
  expect(stored(report)).toEqual([]);
  expect((await postText(server, JSON.stringify(report).padEnd(8192))).status).toBe(201);
});

describe('routes', () => {
  const origin = 'https://app.example.com';
  const preflight = {
    origin,
    'access-control-request-method': 'POST',
    'access-control-request-headers': 'content-type',
  };

  test('a page on any origin may post and read the answer', async () => {
    const response = await fetch(`${server.url}/feedback`, { method: 'OPTIONS', headers: preflight });
    expect(response.status).toBe(204);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'POST',
      'access-control-allow-headers': 'content-type',
    });
    for (const body of [aReport(), {}]) {
      expect((await post(server, body, { origin })).headers.get('access-control-allow-origin')).toBe('*');
    }
  });

  test.each([
    ['GET', '/'],
    ['GET', '/feedback'],
    ['PUT', '/feedback'],
    ['DELETE', '/feedback'],
    ['GET', '/feedback.db'],
    ['POST', '/reports'],
    ['OPTIONS', '/reports'],
  ])('%s %s gets 404', async (method, path) => {
    expect((await fetch(server.url + path, { method, headers: preflight })).status).toBe(404);
  });
});
