import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { App, Services } from '../context';
import type { Settings } from '../settings';
import { answerError } from './errors';
import { logSerializers } from './log-serializers';
import { securityHeaders } from './security-headers';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

export async function createHttpApp(settings: Settings, log: Services['log']): Promise<App> {
  const app: App = Fastify({
    logger: { ...log, serializers: logSerializers },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  }).withTypeProvider();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  await app.register(helmet, securityHeaders(settings));
  // Requests carry a bearer token and no cookie, so a page on another origin gains nothing by calling.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['content-disposition', 'content-range', 'etag'],
    maxAge: 86_400,
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    errorHandler(error: NodeJS.ErrnoException, socket, request) {
      // An oversized or malformed frame is the client's fault, and ws closes with the matching code.
      if (error.code?.startsWith('WS_ERR_')) return;
      request.log.error({ err: error }, 'socket failed');
      socket.terminate();
    },
  });
  await app.register(swagger, {
    openapi: { info: { title: 'Bringsel API', version: manifest.version } },
    transform: jsonSchemaTransform,
  });
  return app;
}
