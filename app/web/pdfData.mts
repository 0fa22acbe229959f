import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Plugin } from 'vite';

const PACKAGE = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const NEEDED = ['cmaps/*', 'standard_fonts/*', 'wasm/*_nowasm_fallback.js', 'wasm/LICENSE_*'];

/** PDF.js fetches character maps, fonts and the decoders for scans by name, when a document needs one. */
export const pdfData = (): Plugin => ({
  name: 'pdf-data',
  generateBundle() {
    for (const path of globSync(NEEDED, { cwd: PACKAGE })) {
      const source = readFileSync(join(PACKAGE, path));
      this.emitFile({ type: 'asset', fileName: `pdfjs/${path.replaceAll('\\', '/')}`, source });
    }
  },
});
