import { randomUUID } from 'node:crypto';

export function aReport(changes = {}) {
  return {
    id: randomUUID(),
    questionId: 'signs-001',
    reason: 'TYPO',
    comment: 'The second option is misspelt.',
    createdAt: '2027-01-06T09:30:00.000Z',
    bankVersion: 1,
    ...changes,
  };
}

export async function postText(server, text, headers = {}) {
  const response = await fetch(`${server.url}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: text,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function post(server, report, headers = {}) {
  return postText(server, JSON.stringify(report), headers);
}
