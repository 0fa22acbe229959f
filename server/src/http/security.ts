/** Transport and browser protections that apply to every reply. */
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config/config.ts';
import { requireTlsAtProxy } from './proxy.ts';

const LOOPBACK_HOSTS = ['localhost:*', '*.localhost:*', '127.0.0.1:*'];
const PREFLIGHT_SECONDS = 7200;

/** The servers that the page may talk to. A provider's page follows pointers to its customers'. */
function otherServers({ isLocal, deploymentMode }: Config, scheme: 'http' | 'ws'): string[] {
  return [
    ...(deploymentMode === 'hosted' ? [`${scheme}s:`] : []),
    ...(isLocal ? LOOPBACK_HOSTS.map((host) => `${scheme}://${host}`) : []),
  ];
}

export async function registerSecurity(app: FastifyInstance, config: Config): Promise<void> {
  const servers = otherServers(config, 'http');
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The app lock's scrypt is WebAssembly. JavaScript's eval stays forbidden.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and Reanimated write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...servers],
        connectSrc: ["'self'", 'blob:', ...servers, ...otherServers(config, 'ws')],
        fontSrc: ["'self'"],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        mediaSrc: ["'self'", 'blob:'],
        frameSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: config.isLocal ? false : { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  // There are no cookies, so another origin can do nothing here without a token of its own.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: PREFLIGHT_SECONDS,
  });

  if (config.trustedProxies.length > 0) requireTlsAtProxy(app, config.trustedProxies);
}
