/** Packs a folder that runs with no Node, npm or network, on machines of this kind. */
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { run } from './run.ts';

const LAUNCHER = `#!/bin/sh
home=$(dirname "$(readlink -f "$0")")/..
exec "$home/bin/node" "$home/server/dist/cli/main.js" "$@"
`;

const { version, files } = JSON.parse(readFileSync('package.json', 'utf8')) as {
  version: string;
  files: string[];
};
const archive = resolve(`bulkhead-${version}-${process.platform}-${process.arch}.tar.gz`);

await import('./build.ts');
const staging = mkdtempSync(join(tmpdir(), 'bulkhead-archive-'));
const home = join(staging, 'bulkhead');
for (const path of [...files, 'package.json', 'node_modules/better-sqlite3']) {
  cpSync(path, join(home, path), { recursive: true });
}
cpSync(process.execPath, join(home, 'bin/node'));
writeFileSync(join(home, 'bin/bulkhead'), LAUNCHER, { mode: 0o755 });
run('tar', ['-czf', archive, '-C', staging, 'bulkhead']);
rmSync(staging, { recursive: true });
console.log(archive);
