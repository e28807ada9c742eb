import { invalidInput, Refusal } from '@bringsel/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseErrorOf, refusalForBadData } from '../db/errors';

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    return invalidInput(
      error.validation.map(({ instancePath, message = '' }) => ({
        path: instancePath.split('/').slice(1),
        message,
      })),
    );
  }
  const status = error.statusCode ?? 500;
  if (status < 500) return new Refusal(CODE_BY_STATUS[status] ?? 'invalid_input', error.message, { status });
  return refusalForBadData(error);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  let refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({ err: error }, 'request failed');
    const status = databaseErrorOf(error) ? 503 : 500;
    refusal = new Refusal('server_error', 'The server could not do that. Try again.', { status });
  }
  return reply.status(refusal.status).type('application/json').send(refusal.toJSON());
}
