/** Assembles the HTTP side: protections, the API, the socket and the browser app. */
import {
  MAX_BODY_BYTES,
  MAX_HEADER_BYTES,
  STALLED_REQUEST_MS,
} from '@bulkhead/protocol/limits/accounts';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { readCertificate } from './config/certificate.ts';
import { registerBrowserApp } from './http/browserApp.ts';
import { refuseConnection, sendRefusal } from './http/errors.ts';
import { acceptOnlyJson } from './http/jsonBody.ts';
import { registerOpenApi } from './http/openApi.ts';
import { registerRoutes } from './http/registerRoutes.ts';
import { ROUTES } from './http/routeTable.ts';
import { registerSecurity } from './http/security.ts';
import { drainOnClose } from './http/shutdown.ts';
import type { Services } from './services.ts';
import { registerSocket } from './socket/socket.ts';

export async function createApp(services: Services): Promise<FastifyInstance> {
  const { tls, trustedProxies, appDirectory } = services.config;
  const http = { maxHeaderSize: MAX_HEADER_BYTES };
  const https = tls && { ...http, ...readCertificate(tls), handshakeTimeout: STALLED_REQUEST_MS };
  const transport = { http, https };
  const app: FastifyInstance = Fastify({
    ...transport,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    return503OnClosing: false,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: STALLED_REQUEST_MS,
    frameworkErrors: sendRefusal,
    clientErrorHandler: refuseConnection,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);
  acceptOnlyJson(app);
  app.addHook('onResponse', async (req, { statusCode, elapsedTime }) => {
    req.log.debug({ req, statusCode, ms: Math.round(elapsedTime) }, 'Answered');
  });

  await registerSecurity(app, services.config);
  drainOnClose(app);
  await registerOpenApi(app);
  await registerRoutes(app, services, ROUTES);
  registerSocket(app, services);
  await registerBrowserApp(app, appDirectory);
  return app;
}
