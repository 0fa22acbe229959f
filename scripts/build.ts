/** Builds the browser app, and the server as one file with its libraries at their locked versions. */
import { build } from 'vite';

const license = { fileName: 'licenses.md' };

await build({ configFile: 'app/web/vite.config.mts', logLevel: 'error', build: { license } });
await build({
  configFile: false,
  logLevel: 'error',
  ssr: { noExternal: true, external: ['better-sqlite3'] },
  build: {
    ssr: 'server/src/cli/main.ts',
    // As deep as the source, so that both find the browser app by the same path.
    outDir: 'server/dist/cli',
    target: 'node24',
    license,
    rolldownOptions: { output: { codeSplitting: false } },
  },
});
