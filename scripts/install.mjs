// Plain JavaScript, because it runs on the machine's own Node before the project's Node is there.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed-lock-hash';

const lockHash = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
const isCurrent = existsSync(STAMP) && readFileSync(STAMP, 'utf8') === lockHash;

if (!isCurrent) {
  console.error('Installing dependencies…');
  const npm = [
    process.env.npm_execpath,
    'install',
    '--no-save',
    '--include=dev',
    '--loglevel=error',
  ];
  // To standard error, so that a command's own output can still be piped.
  const { status } = spawnSync(process.execPath, npm, { stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
  if (!existsSync('node_modules/node/bin/node')) {
    console.error('Node 24 was not installed. Run `npm install` without `--ignore-scripts`.');
    process.exit(1);
  }
  writeFileSync(STAMP, lockHash);
}
