/** Serves the browser build. Its screens have addresses of their own, which all get the one page. */
import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import { Refusal } from '@bulkhead/protocol/errors';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PAGE = 'index.html';

export async function registerBrowserApp(app: FastifyInstance, directory: string): Promise<void> {
  const isBuilt = existsSync(join(directory, PAGE));
  if (isBuilt) {
    await app.register(staticFiles, {
      root: directory,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders(reply, path) {
        // Vite puts a hash of its content in the name of each file under assets/.
        const neverChanges = path.startsWith(join(directory, 'assets') + sep);
        reply.header('cache-control', neverChanges ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  } else {
    app.log.warn('The browser app has not been built, so only the API is served');
  }

  app.setNotFoundHandler(async ({ method, headers }, reply) => {
    const opensPage = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    if (isBuilt && opensPage) return reply.sendFile(PAGE);
    throw new Refusal('not_found', 'There is nothing at this address');
  });
}
