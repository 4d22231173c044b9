import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { reportBodySchema } from '../src/domain/reportSchema';
import type { ReportStore } from './reportStore';
import type { Settings } from './settings';

const PATH = '/feedback';
const BODY_LIMIT_BYTES = 8 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function sendError(error: FastifyError | ValidationError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof ValidationError) {
    return reply.code(400).send({ field: error.path || 'body', message: error.message });
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 400) return reply.code(400).send({ field: 'body', message });
  if (statusCode < 500) return reply.code(statusCode).send({ message });
  request.log.error(error);
  return reply.code(500).send({ message: 'The report was not stored. Try again later.' });
}

export async function buildApp(store: ReportStore, settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    logger: { level: 'error', stream: process.stderr },
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);

  await app.register(rateLimit, { max: settings.postsPerMinute, timeWindow: '1 minute' });
  // The plugin answers preflight on every path unless it is told otherwise for each request.
  await app.register(cors, {
    delegator: async (request: FastifyRequest) => ({
      origin: request.url.split('?')[0] === PATH ? '*' : false,
      methods: ['POST'],
    }),
  });

  app.post(PATH, async (request, reply) => {
    const report = await reportBodySchema.validate(request.body);
    const isNew = store.add({ ...report, comment: report.comment ?? '' });
    return reply.code(isNew ? 201 : 200).send({ id: report.id });
  });

  return app;
}
