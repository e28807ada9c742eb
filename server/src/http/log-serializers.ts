import type { FastifyRequest } from 'fastify';
import { databaseErrorOf } from '../db/errors';

export const logSerializers = {
  // The route's pattern stands in for the address, which can hold a secret, a position or a map tile.
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  // A failed query's own message lists its parameters.
  err(error: Error) {
    const cause = databaseErrorOf(error) ?? error;
    return { type: cause.name, message: cause.message, stack: cause.stack ?? '' };
  },
};
