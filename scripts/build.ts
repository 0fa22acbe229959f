/** Builds the browser app, and the server's programs with their libraries at the locked versions. */
import { build } from 'vite';

const license = { fileName: 'licenses.md' };

/** One file each. The first empties the folder, and the others are its worker threads. */
const SERVER_PROGRAMS = ['server/src/cli/main.ts', 'server/src/database/sqliteVacuum.ts'];

await build({ configFile: 'app/web/vite.config.mts', logLevel: 'error', build: { license } });
for (const [index, program] of SERVER_PROGRAMS.entries()) {
  await build({
    configFile: false,
    logLevel: 'error',
    ssr: { noExternal: true, external: ['better-sqlite3'] },
    build: {
      ssr: program,
      // As deep as the source, so that both find the browser app by the same path.
      outDir: 'server/dist/cli',
      emptyOutDir: index === 0,
      target: 'node24',
      license: index === 0 && license,
      rolldownOptions: { output: { codeSplitting: false } },
    },
  });
}
